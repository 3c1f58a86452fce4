"""Streams a GPX 1.0 or 1.1 file through an lxml parser target, so that no tree is built."""

import math
from array import array
from collections.abc import Mapping
from enum import StrEnum
from io import BufferedIOBase
from typing import IO, Any

from lxml import etree

from koleya.tracks.gpx import Gpx, Line, Segment, Waypoint, count_points

MAXIMUM_POINT_COUNT = 500_000
MAXIMUM_ELEVATION_METERS = 20_000
MAXIMUM_DEPTH = 100
CHUNK_BYTES = 64 * 1024

# The children that are read, by parent. Any other element is skipped with its descendants,
# because extensions reuse names such as `name` and `ele`.
READ_CHILDREN: dict[str | None, set[str]] = {
    "gpx": {"wpt", "rte", "trk"},
    "trk": {"name", "trkseg"},
    "trkseg": {"trkpt"},
    "trkpt": {"ele"},
    "rte": {"name", "rtept"},
    "rtept": {"ele"},
    "wpt": {"ele", "name", "desc", "sym"},
}
POINT_TAGS = {"trkpt", "rtept", "wpt"}
TEXT_TAGS = {"ele", "name", "desc", "sym"}


class GpxErrorCode(StrEnum):
    EMPTY = "gpx_empty"
    NOT_GPX = "gpx_not_gpx"
    TRUNCATED = "gpx_truncated"
    MALFORMED = "gpx_malformed"
    ENCODING = "gpx_encoding"
    DOCTYPE = "gpx_doctype"
    INVALID_COORDINATE = "gpx_invalid_coordinate"
    TOO_MANY_POINTS = "gpx_too_many_points"
    NO_LINE = "gpx_no_line"


class GpxError(ValueError):
    def __init__(self, code: GpxErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code

    def __reduce__(self) -> tuple[type["GpxError"], tuple[GpxErrorCode, str]]:
        """Keep both arguments when a worker process pickles the error."""
        return GpxError, (self.code, str(self))


def parse_decimal(text: str) -> float:
    """Return NaN if `text` is not a number. Exporters in some locales write a decimal comma."""
    try:
        return float(text.replace(",", "."))
    except ValueError:
        return math.nan


def has_line(lines: list[Line]) -> bool:
    return any(count_points(segment) >= 2 for line in lines for segment in line.segments)


class GpxCollector:
    """The parser target. lxml calls `doctype`, `start`, `data`, `end` and `close`."""

    def __init__(self) -> None:
        self.tracks: list[Line] = []
        self.routes: list[Line] = []
        self.waypoints: list[Waypoint] = []
        self.has_root = False
        self._point_count = 0
        # Local names of the open elements, with None for a skipped one.
        self._open_tags: list[str | None] = []
        self._line = Line()
        self._segment: Segment = array("d")
        self._coordinates: tuple[float, float] | None = None
        self._point_texts: dict[str, str] = {}
        self._text_chunks: list[str] | None = None

    def doctype(self, name: str | None, _public_id: str | None, _system_id: str | None) -> None:
        if name != "gpx":
            raise GpxError(GpxErrorCode.NOT_GPX, f"The document type is {name!r:.40}, not 'gpx'")
        raise GpxError(GpxErrorCode.DOCTYPE, "A GPX file must not have a DOCTYPE declaration")

    def start(self, qualified_tag: str, attributes: Mapping[str, str]) -> None:
        tag = qualified_tag.rpartition("}")[2]
        if not self.has_root:
            if tag != "gpx":
                raise GpxError(GpxErrorCode.NOT_GPX, f"The root element is {tag[:40]!r}, not 'gpx'")
            self.has_root = True
        elif tag not in READ_CHILDREN.get(self._open_tags[-1], ()):
            if len(self._open_tags) >= MAXIMUM_DEPTH:
                raise GpxError(GpxErrorCode.MALFORMED, f"Nesting exceeds {MAXIMUM_DEPTH} levels")
            self._open_tags.append(None)
            return
        elif tag in POINT_TAGS:
            self._start_point(attributes.get("lat", ""), attributes.get("lon", ""))
        elif tag in TEXT_TAGS:
            self._text_chunks = []
        self._open_tags.append(tag)

    def data(self, text: str) -> None:
        if self._text_chunks is not None:
            self._text_chunks.append(text)

    def end(self, _qualified_tag: str) -> None:
        tag = self._open_tags.pop()
        if tag is None:
            return
        if tag in TEXT_TAGS:
            self._end_text(tag)
        elif tag in POINT_TAGS:
            self._end_point(tag)
        elif tag == "trkseg":
            self._end_segment()
        elif tag == "trk":
            self._end_line(self.tracks)
        elif tag == "rte":
            self._end_segment()
            self._end_line(self.routes)

    def close(self) -> None:
        """Required by lxml. The result stays in the attributes."""

    def _start_point(self, lat_text: str, lng_text: str) -> None:
        self._point_count += 1
        if self._point_count > MAXIMUM_POINT_COUNT:
            raise GpxError(
                GpxErrorCode.TOO_MANY_POINTS, f"The file has over {MAXIMUM_POINT_COUNT} points"
            )
        self._point_texts = {}
        lat, lng = parse_decimal(lat_text), parse_decimal(lng_text)
        if -90 <= lat <= 90 and -180 <= lng <= 180:
            self._coordinates = (lat, lng)
        elif not lat_text.strip() or not lng_text.strip():
            self._coordinates = None
        else:
            raise GpxError(
                GpxErrorCode.INVALID_COORDINATE,
                f"Point {self._point_count} has invalid coordinates: "
                f"lat={lat_text[:40]!r}, lon={lng_text[:40]!r}",
            )

    def _end_text(self, tag: str) -> None:
        text = "".join(self._text_chunks or ()).strip()
        self._text_chunks = None
        if self._open_tags[-1] in POINT_TAGS:
            self._point_texts[tag] = text
        else:
            self._line.name = text

    def _end_point(self, tag: str) -> None:
        if self._coordinates is None:
            return
        lat, lng = self._coordinates
        texts = self._point_texts
        elevation = parse_decimal(texts.get("ele", "nan"))
        # Some devices write a sentinel such as 1e25 when they have no fix.
        if abs(elevation) > MAXIMUM_ELEVATION_METERS:
            elevation = math.nan
        if tag == "wpt":
            labels = (texts.get(name, "") for name in ("name", "desc", "sym"))
            self.waypoints.append(Waypoint(lat, lng, elevation, *labels))
        else:
            self._segment.fromlist([lat, lng, elevation])

    def _end_segment(self) -> None:
        if self._segment:
            self._line.segments.append(self._segment)
            self._segment = array("d")

    def _end_line(self, lines: list[Line]) -> None:
        if self._line.segments:
            lines.append(self._line)
        self._line = Line()


def convert_syntax_error(error: etree.XMLSyntaxError, has_root: bool, is_cut_off: bool) -> GpxError:
    if error.code == etree.ErrorTypes.ERR_UNSUPPORTED_ENCODING:
        return GpxError(GpxErrorCode.ENCODING, f"The encoding is not supported: {error.msg}")
    if not has_root:
        return GpxError(GpxErrorCode.NOT_GPX, f"The file is not GPX: {error.msg}")
    if error.code == etree.ErrorTypes.ERR_INVALID_ENCODING and not is_cut_off:
        return GpxError(GpxErrorCode.ENCODING, f"The text is not in its encoding: {error.msg}")
    if is_cut_off:
        return GpxError(GpxErrorCode.TRUNCATED, f"The file ends before </gpx>: {error.msg}")
    return GpxError(GpxErrorCode.MALFORMED, f"The XML is not well-formed: {error.msg}")


def read_gpx(file: IO[bytes] | BufferedIOBase) -> Gpx:
    """Raise `GpxError` unless `file` is GPX with a segment or route of two or more points."""
    collector = GpxCollector()
    # lxml's type stubs require every optional callback of a target.
    target: Any = collector
    parser = etree.XMLParser(target=target, resolve_entities=False, no_network=True)
    is_cut_off = False
    tail = b""
    try:
        while chunk := file.read(CHUNK_BYTES):
            parser.feed(chunk)
            tail = tail[-CHUNK_BYTES:] + chunk
        if not tail:
            raise GpxError(GpxErrorCode.EMPTY, "The file has 0 bytes")
        # `close` reports a missing end, but also a bare "&" that no semicolon follows.
        is_cut_off = not tail.rstrip().endswith(b"gpx>")
        parser.close()
    except etree.XMLSyntaxError as error:
        raise convert_syntax_error(error, collector.has_root, is_cut_off) from error

    if has_line(collector.tracks):
        return Gpx(collector.tracks, collector.routes, collector.waypoints)
    if has_line(collector.routes):
        return Gpx(collector.routes, [], collector.waypoints)
    raise GpxError(GpxErrorCode.NO_LINE, "No track segment or route has two or more points")
