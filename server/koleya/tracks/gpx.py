"""The content of a GPX file that Koleya keeps."""

from array import array
from dataclasses import dataclass, field
from typing import TypeAlias

# Latitude, longitude and elevation of each point in turn; a missing elevation is NaN.
# A flat array takes 24 bytes a point, a sixth of what a tuple of floats takes.
Segment: TypeAlias = "array[float]"
VALUES_PER_POINT = 3


def count_points(segment: Segment) -> int:
    return len(segment) // VALUES_PER_POINT


@dataclass(slots=True)
class Line:
    """A `trk`, or an `rte` as one segment. No segment is empty."""

    name: str = ""
    segments: list[Segment] = field(default_factory=list)


@dataclass(slots=True)
class Waypoint:
    lat: float
    lng: float
    elevation: float
    name: str
    description: str
    symbol: str


@dataclass(slots=True)
class Gpx:
    # The measured lines: the file's tracks, or its routes if no track has two points.
    lines: list[Line]
    # Routes that came beside the tracks. They are kept in the download and not measured.
    extra_routes: list[Line]
    waypoints: list[Waypoint]

    @property
    def segments(self) -> list[Segment]:
        return [segment for line in self.lines for segment in line.segments]
