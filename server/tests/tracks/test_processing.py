import gzip
import math
from io import BytesIO

import gpxpy
import pytest

from koleya.tracks.processing import process_gpx
from tests.builders.tracks import TWO_POINTS, build_gpx, build_rte, build_trk


def process_content(content, title="Ladoga loop"):
    return process_gpx(BytesIO(build_gpx(content)), title)


def measure_segments(*segments):
    return process_content(build_trk(*segments)).track_values


def write_download(content, title="Ladoga loop"):
    return gzip.decompress(process_content(content, title).compressed_gpx).decode()


def build_profile_points(elevations):
    return [(61 + index / 100, 30, elevation) for index, elevation in enumerate(elevations)]


def build_zigzag(point_count):
    return [(61 + index / 1e5, 30 + math.sin(index) / 100) for index in range(point_count)]


def test_length_excludes_gap_between_segments():
    assert measure_segments(TWO_POINTS, [(50, 30), (50.01, 30)])["length_km"] == 2.224


def test_length_takes_short_way_across_antimeridian():
    assert measure_segments([(0, 179.99), (0, -179.99)])["length_km"] == 2.224


def test_climb_sums_ascents():
    assert measure_segments(build_profile_points([100, 150, 120, 160]))["climb_meters"] == 90


def test_climb_ignores_jitter():
    assert measure_segments(build_profile_points([100, 103] * 20))["climb_meters"] == 0


def test_climb_excludes_gap_between_segments():
    segments = build_profile_points([100, 110]), build_profile_points([500, 510])
    assert measure_segments(*segments)["climb_meters"] == 20


@pytest.mark.parametrize("points", [TWO_POINTS, build_profile_points([0, 0])])
def test_climb_is_null_without_elevation_data(points):
    assert measure_segments(points)["climb_meters"] is None


def test_elevation_profile_is_sampled_by_distance():
    profile = measure_segments([(61, 30, 0), (61.01, 30, 10), (61.099, 30, 99)])
    assert profile["elevation_profile"] == list(range(100))


def test_preview_keeps_segments_apart():
    preview = measure_segments(TWO_POINTS, [(1, 2)], [(50, 179.5), (50, -179.5)])["preview"]
    assert [[point["lng"] for point in segment] for segment in preview] == [
        [30, 30],
        [179.5, -179.5],
    ]


@pytest.mark.parametrize(
    "segments", [[build_zigzag(30_000)], [build_zigzag(5)] * 2_000], ids=["points", "segments"]
)
def test_preview_has_at_most_1000_points(segments):
    assert 100 < sum(map(len, measure_segments(*segments)["preview"])) <= 1_000


def test_preview_of_stationary_recording_keeps_its_position():
    [segment] = measure_segments([(61, 30)] * 2_000)["preview"]
    assert segment == [{"lat": 61, "lng": 30}] * 2


def test_outline_is_north_up_and_centred():
    assert measure_segments(TWO_POINTS)["outline"] == "M50 100L50 0"


def test_download_keeps_every_point_and_elevation():
    points = [(61 + index / 1_000, 30.1234567, index / 4) for index in range(1_500)]
    [segment] = gpxpy.parse(write_download(build_trk(points))).tracks[0].segments
    written = [(point.latitude, point.longitude, point.elevation) for point in segment.points]
    assert written == [pytest.approx(point, abs=1e-9) for point in points]


def test_download_keeps_waypoint_labels():
    waypoint = '<wpt lat="1" lon="2"><sym>Flag</sym><name>Брод &amp; мост</name></wpt>'
    [written] = gpxpy.parse(write_download(waypoint + build_trk(TWO_POINTS))).waypoints
    assert (written.name, written.symbol) == ("Брод & мост", "Flag")


def test_download_omits_timestamps_and_sensor_data():
    extras = "<time>2026-07-12T08:00:00Z</time><extensions><hr>150</hr></extensions></trkpt>"
    content = build_trk(TWO_POINTS)
    assert write_download(content.replace("</trkpt>", extras)) == write_download(content)


def test_download_writes_measured_route_as_track():
    gpx = gpxpy.parse(write_download(build_rte(TWO_POINTS)))
    assert (len(gpx.routes), gpx.get_track_points_no()) == (0, 2)


def test_download_keeps_route_beside_track():
    gpx = gpxpy.parse(write_download(build_rte(TWO_POINTS) + build_trk(TWO_POINTS)))
    assert len(gpx.routes[0].points) == 2


def test_download_keeps_title_as_text():
    gpx = gpxpy.parse(write_download(build_trk(TWO_POINTS), "</name>\x01& <b>"))
    assert gpx.tracks[0].name == "</name> & <b>"


def test_download_writes_coordinates_within_schema():
    download = write_download(build_trk([(1e-6, 180), (0, 179)]))
    assert '<trkpt lat="0.0000010" lon="179.9999999">' in download
