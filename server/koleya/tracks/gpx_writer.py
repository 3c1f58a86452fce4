"""Writes GPX 1.1 in the element order of its schema, which Garmin BaseCamp enforces."""

import gzip
import math
import re
from collections.abc import Iterator
from io import BytesIO
from xml.sax.saxutils import escape

from koleya.tracks.gpx import VALUES_PER_POINT, Gpx, Segment

HEADER = (
    '<?xml version="1.0" encoding="UTF-8"?>\n'
    '<gpx version="1.1" creator="Koleya" xmlns="http://www.topografix.com/GPX/1/1">\n'
)
# XML 1.0 cannot represent these, even as character references.
ILLEGAL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
LARGEST_LONGITUDE = 179.9999999


def format_text(tag: str, text: str) -> str:
    return f"<{tag}>{escape(ILLEGAL_CHARACTERS.sub(' ', text))}</{tag}>" if text else ""


def format_point(tag: str, lat: float, lng: float, elevation: float, children: str = "") -> str:
    # The schema excludes a longitude of 180 and exponent notation.
    lng = min(lng, LARGEST_LONGITUDE)
    ele = "" if math.isnan(elevation) else f"<ele>{elevation:.2f}</ele>"
    return f'<{tag} lat="{lat:.7f}" lon="{lng:.7f}">{ele}{children}</{tag}>\n'


def format_segment(tag: str, segment: Segment) -> Iterator[str]:
    for index in range(0, len(segment), VALUES_PER_POINT):
        yield format_point(tag, segment[index], segment[index + 1], segment[index + 2])


def format_gpx(gpx: Gpx, title: str) -> Iterator[str]:
    yield f"{HEADER}<metadata>{format_text('name', title)}</metadata>\n"
    for waypoint in gpx.waypoints:
        labels = {"name": waypoint.name, "desc": waypoint.description, "sym": waypoint.symbol}
        children = "".join(format_text(tag, text) for tag, text in labels.items())
        yield format_point("wpt", waypoint.lat, waypoint.lng, waypoint.elevation, children)
    for route in gpx.extra_routes:
        yield f"<rte>{format_text('name', route.name)}\n"
        yield from format_segment("rtept", route.segments[0])
        yield "</rte>\n"
    # A measured route becomes a track, because navigators recalculate routes along roads.
    for number, line in enumerate(gpx.lines, start=1):
        name = title if len(gpx.lines) == 1 else line.name or f"{title} {number}"
        yield f"<trk>{format_text('name', name)}\n"
        for segment in line.segments:
            yield "<trkseg>\n"
            yield from format_segment("trkpt", segment)
            yield "</trkseg>\n"
        yield "</trk>\n"
    yield "</gpx>\n"


def write_compressed_gpx(gpx: Gpx, title: str) -> bytes:
    """Return the file in UTF-8, compressed with gzip."""
    output = BytesIO()
    with gzip.open(output, "wt", compresslevel=3, encoding="utf-8", newline="\n") as file:
        file.writelines(format_gpx(gpx, title))
    return output.getvalue()
