import gzip
import json
from io import BytesIO

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from koleya.tracks.gpx_reader import GpxError
from koleya.tracks.processing import process_gpx
from tests.builders.tracks import TWO_POINTS, build_gpx, build_rte, build_trk

VALID_GPX = build_gpx(
    '<wpt lat="61.2" lon="30.1"><ele>7</ele><name>Брод</name></wpt>'
    + build_rte(TWO_POINTS)
    + build_trk([(61, 30, 10), (61.1, 30.2, 40), (61.2, 30.1, 25)], TWO_POINTS)
)
FRAGMENTS = st.sampled_from(
    [
        *(b"", b"-", b"9", b"e308", b"nan", b",", b"&#0;", b"&#xD800;", b"<![CDATA[<]]>"),
        *(b"<trkseg/>", b"<trkpt/>", b"<ele/>", b"<name><ele>1</ele></name>", b"<gpx/>"),
        *(b"</trkseg><trkseg>", b"</trk><trk>", b'<trkpt lat="-90" lon="180"/>'),
    ]
) | st.binary(max_size=4)
MUTATIONS = st.lists(
    st.tuples(st.integers(0, len(VALID_GPX)), st.integers(0, 3), FRAGMENTS), min_size=1, max_size=3
)
POINTS = st.tuples(st.floats(-90, 90), st.floats(-180, 180), st.floats())
SEGMENTS = st.lists(st.lists(POINTS, min_size=2, max_size=8), min_size=1, max_size=4)


def mutate_gpx(mutations):
    content = VALID_GPX
    for offset, deleted_count, fragment in mutations:
        content = content[:offset] + fragment + content[offset + deleted_count :]
    return content


def assert_storable_and_readable(processed):
    values = processed.track_values
    assert "\\u0000" not in json.dumps(values, allow_nan=False)
    download = process_gpx(BytesIO(gzip.decompress(processed.compressed_gpx)), "Title")
    assert download.track_values["point_count"] == values["point_count"]
    assert download.track_values["length_km"] == pytest.approx(values["length_km"], abs=0.01)


@seed(7)
@settings(max_examples=500, deadline=None, database=None)
@given(MUTATIONS)
def test_process_gpx_refuses_or_round_trips_mutated_file(mutations):
    try:
        processed = process_gpx(BytesIO(mutate_gpx(mutations)), "Title")
    except GpxError:
        return
    assert_storable_and_readable(processed)


@seed(7)
@settings(deadline=None, database=None)
@given(SEGMENTS)
def test_process_gpx_round_trips_any_coordinates(segments):
    assert_storable_and_readable(process_gpx(BytesIO(build_gpx(build_trk(*segments))), "Title"))
