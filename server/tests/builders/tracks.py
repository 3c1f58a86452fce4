from koleya.tracks.models import Track
from tests.builders.records import update_record
from tests.builders.users import KARELIA_ID

# 0.01 degrees of latitude are 1.112 km.
TWO_POINTS = [(61.0, 30.0), (61.01, 30.0)]


def build_points(points, tag="trkpt"):
    """Each of `points` is a latitude, a longitude and an optional elevation."""
    return "".join(
        f'<{tag} lat="{lat}" lon="{lng}">{"".join(f"<ele>{e}</ele>" for e in elevation)}</{tag}>'
        for lat, lng, *elevation in points
    )


def build_trk(*segments, name="Track"):
    content = "".join(f"<trkseg>{build_points(segment)}</trkseg>" for segment in segments)
    return f"<trk><name>{name}</name>{content}</trk>"


def build_rte(points):
    return f"<rte>{build_points(points, 'rtept')}</rte>"


def build_gpx(content=None, *, encoding="UTF-8"):
    return (
        f'<?xml version="1.0" encoding="{encoding}"?>\n'
        '<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">'
        f"{build_trk(TWO_POINTS) if content is None else content}</gpx>"
    ).encode(encoding)


async def upload_track(
    rider, gpx=None, *, file_name="track.gpx", content_type="application/gpx+xml", **overrides
):
    fields = {"title": "Ladoga loop", "regionId": KARELIA_ID, "vehicleTypes": ["atv"]} | overrides
    file = (file_name, build_gpx() if gpx is None else gpx, content_type)
    return await rider.post("/tracks", data=fields, files={"file": file})


async def create_track(rider, gpx=None, **overrides):
    """Return a pending track."""
    return (await upload_track(rider, gpx, **overrides)).raise_for_status().json()


async def create_approved_track(resources, rider, gpx=None, **overrides):
    track = await create_track(rider, gpx, **overrides)
    await update_record(resources, Track, track["id"], status="approved")
    return track
