import codecs
import math
from io import BytesIO

import pytest

from koleya.tracks.gpx import count_points
from koleya.tracks.gpx_reader import MAXIMUM_POINT_COUNT, GpxError, read_gpx
from tests.builders.tracks import TWO_POINTS, build_gpx, build_points, build_rte, build_trk

THREE_POINTS = [(60.0, 31.0), (60.1, 31.0), (60.2, 31.0)]
CYRILLIC_TRACK = build_trk(TWO_POINTS, name="Ладога")


def read_bytes(content):
    return read_gpx(BytesIO(content))


def list_segment_sizes(content):
    return [count_points(segment) for segment in read_bytes(content).segments]


def get_error_code(content):
    with pytest.raises(GpxError) as error:
        read_bytes(content)
    return error.value.code


def build_gpx_with_first_point(point):
    return build_gpx(f"<trk><trkseg>{point}{build_points(TWO_POINTS)}</trkseg></trk>")


@pytest.mark.parametrize("encoding", ["UTF-8", "UTF-16", "windows-1251", "KOI8-R"])
def test_read_gpx_decodes_declared_encoding(encoding):
    assert read_bytes(build_gpx(CYRILLIC_TRACK, encoding=encoding)).lines[0].name == "Ладога"


def test_read_gpx_accepts_byte_order_mark():
    assert list_segment_sizes(codecs.BOM_UTF8 + build_gpx()) == [2]


@pytest.mark.parametrize("namespace", ["", ' xmlns="http://www.topografix.com/GPX/1/0"'])
def test_read_gpx_accepts_other_namespaces(namespace):
    assert list_segment_sizes(f"<gpx{namespace}>{build_trk(TWO_POINTS)}</gpx>".encode()) == [2]


def test_read_gpx_accepts_prefixed_elements():
    content = (
        '<g:gpx xmlns:g="http://www.topografix.com/GPX/1/1"><g:rte>'
        f"{build_points(TWO_POINTS, 'g:rtept')}</g:rte></g:gpx>"
    )
    assert list_segment_sizes(content.encode()) == [2]


def test_read_gpx_accepts_extension_with_undeclared_prefix():
    point = '<trkpt lat="1" lon="2"><extensions><gpxtpx:hr>90</gpxtpx:hr></extensions></trkpt>'
    assert list_segment_sizes(build_gpx_with_first_point(point)) == [3]


def test_read_gpx_measures_tracks_when_routes_are_present():
    assert list_segment_sizes(build_gpx(build_rte(THREE_POINTS) + build_trk(TWO_POINTS))) == [2]


def test_read_gpx_measures_routes_when_no_track_has_two_points():
    assert list_segment_sizes(build_gpx(build_rte(THREE_POINTS) + build_trk([(1, 2)]))) == [3]


def test_read_gpx_drops_empty_segments_and_keeps_single_points():
    assert list_segment_sizes(build_gpx(build_trk([], [(1, 2)], TWO_POINTS))) == [1, 2]


@pytest.mark.parametrize("point", ["<trkpt/>", '<trkpt lat="61"/>', '<trkpt lat="" lon=""/>'])
def test_read_gpx_skips_point_without_coordinates(point):
    assert list_segment_sizes(build_gpx_with_first_point(point)) == [2]


def test_read_gpx_accepts_decimal_comma():
    gpx = read_bytes(build_gpx(build_trk([("61,5", "30,25", "12,5"), *TWO_POINTS])))
    assert list(gpx.segments[0][:3]) == [61.5, 30.25, 12.5]


@pytest.mark.parametrize("elevation", ["", "n/a", "inf", "1e25"])
def test_read_gpx_treats_unusable_elevation_as_missing(elevation):
    gpx = read_bytes(build_gpx(build_trk([(61, 30, elevation), *TWO_POINTS])))
    assert math.isnan(gpx.segments[0][2])


def test_read_gpx_ignores_known_names_inside_extensions():
    waypoint = (
        '<wpt lat="1" lon="2"><name>Ford</name><extensions><name>Icon</name></extensions></wpt>'
    )
    assert read_bytes(build_gpx(waypoint + build_trk(TWO_POINTS))).waypoints[0].name == "Ford"


@pytest.mark.parametrize(
    "content",
    [
        b"\xff\xd8\xff\xe0\x00\x10JFIF\x00",
        b"OziExplorer Track Point File Version 2.1\r\n",
        b"<kml><Document/></kml>",
        b"<!DOCTYPE html><html></html>",
    ],
)
def test_read_gpx_refuses_other_formats(content):
    assert get_error_code(content) == "gpx_not_gpx"


def test_read_gpx_reports_empty_file():
    assert get_error_code(b"") == "gpx_empty"


def test_read_gpx_reports_truncation_at_every_offset_after_root():
    content = build_gpx(CYRILLIC_TRACK)
    offsets = range(content.index(b"<trk>"), len(content))
    assert {get_error_code(content[:offset]) for offset in offsets} == {"gpx_truncated"}


@pytest.mark.parametrize("name", ["a</b>", "Mud & bolts", "&nbsp;"])
def test_read_gpx_reports_malformed_xml(name):
    assert get_error_code(build_gpx(build_trk(TWO_POINTS, name=name))) == "gpx_malformed"


@pytest.mark.parametrize("declared_encoding", [b"UTF-8", b"unknown"])
def test_read_gpx_reports_wrong_encoding(declared_encoding):
    content = build_gpx(CYRILLIC_TRACK, encoding="windows-1251")
    assert get_error_code(content.replace(b"windows-1251", declared_encoding)) == "gpx_encoding"


def test_read_gpx_refuses_doctype():
    content = f'<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>{build_trk(TWO_POINTS, name="&a;")}</gpx>'
    assert get_error_code(content.encode()) == "gpx_doctype"


@pytest.mark.parametrize("point", [(999, 30), (61, -181), ("nan", 30), ("north", 30)])
def test_read_gpx_refuses_invalid_coordinate(point):
    assert get_error_code(build_gpx(build_trk([point, *TWO_POINTS]))) == "gpx_invalid_coordinate"


@pytest.mark.parametrize(
    "content", ["", build_points(TWO_POINTS, "wpt"), build_trk([(1, 2)], [(3, 4)])]
)
def test_read_gpx_refuses_file_without_line(content):
    assert get_error_code(build_gpx(content)) == "gpx_no_line"


def test_read_gpx_refuses_one_point_over_limit():
    content = build_gpx_with_first_point("<trkpt/>" * (MAXIMUM_POINT_COUNT - 1))
    assert get_error_code(content) == "gpx_too_many_points"


def test_read_gpx_refuses_unbounded_nesting():
    assert get_error_code(build_gpx("<a>" * 1_000)) == "gpx_malformed"
