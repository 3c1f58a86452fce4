from uuid import uuid4

import pytest

from koleya.tracks.models import Track
from tests.builders.records import update_record
from tests.builders.tracks import create_approved_track, create_track
from tests.builders.trips import build_trip, create_joined_trip, create_trip, get_trip


@pytest.fixture
async def outsider(sign_up):
    return await sign_up()


@pytest.fixture
async def pending_track_trip(guide, rider):
    return await create_joined_trip(guide, [rider], trackId=(await create_track(guide))["id"])


async def get_track_statuses(viewer, trip):
    """Return the status codes of the track's detail and of its file."""
    url = f"/trips/{trip['id']}/track"
    return [(await viewer.get(url + suffix)).status_code for suffix in ("", "/file")]


async def test_get_trip_track_returns_library_track_to_any_viewer(
    resources, guide, outsider, rider
):
    track = await create_approved_track(resources, rider)
    trip = await create_trip(guide, trackId=track["id"])
    response = await outsider.get(f"/trips/{trip['id']}/track")
    assert response.json()["lengthKm"] == track["lengthKm"]


async def test_get_trip_track_returns_file_url_that_participant_can_read(rider, pending_track_trip):
    track = (await rider.get(f"/trips/{pending_track_trip['id']}/track")).json()
    assert "<trkpt" in (await rider.get(track["fileUrl"])).text


async def test_get_trip_track_hides_pending_track_from_outsider(outsider, pending_track_trip):
    assert await get_track_statuses(outsider, pending_track_trip) == [404, 404]


async def test_get_trip_hides_id_of_pending_track_from_outsider(outsider, pending_track_trip):
    assert (await get_trip(outsider, pending_track_trip))["trackId"] is None


async def test_leave_trip_ends_access_to_pending_track(rider, pending_track_trip):
    await rider.delete(f"/trips/{pending_track_trip['id']}/participation")
    assert await get_track_statuses(rider, pending_track_trip) == [404, 404]


async def test_get_trip_track_hides_rejected_track(resources, rider, pending_track_trip):
    await update_record(resources, Track, pending_track_trip["trackId"], status="rejected")
    assert await get_track_statuses(rider, pending_track_trip) == [404, 404]


async def test_get_trip_track_hides_pending_track_of_other_author(
    resources, guide, rider, outsider
):
    track = await create_approved_track(resources, outsider)
    trip = await create_joined_trip(guide, [rider], trackId=track["id"])
    await outsider.patch(f"/tracks/{track['id']}", json={"title": "Unmoderated"})
    assert await get_track_statuses(rider, trip) == [404, 404]


async def test_get_trip_track_returns_404_for_hidden_trip(resources, guide, outsider):
    track = await create_approved_track(resources, guide)
    trip = await create_trip(guide, trackId=track["id"], visibility="link")
    assert await get_track_statuses(outsider, trip) == [404, 404]


async def test_get_trip_track_returns_404_without_track(guide):
    assert await get_track_statuses(guide, await create_trip(guide)) == [404, 404]


async def test_create_trip_refuses_pending_track_of_other_author(guide, rider):
    body = build_trip(trackId=(await create_track(rider))["id"])
    assert (await guide.post("/trips", json=body)).json()["fields"] == {"trackId": "unavailable"}


async def test_update_trip_refuses_unknown_track(guide):
    trip = await create_trip(guide)
    response = await guide.patch(f"/trips/{trip['id']}", json={"trackId": str(uuid4())})
    assert response.json()["fields"] == {"trackId": "unavailable"}


async def test_update_trip_detaches_track(guide, pending_track_trip):
    response = await guide.patch(f"/trips/{pending_track_trip['id']}", json={"trackId": None})
    assert response.json()["trackId"] is None


async def test_delete_track_keeps_trip(guide, pending_track_trip):
    await guide.delete(f"/tracks/{pending_track_trip['trackId']}")
    assert (await get_trip(guide, pending_track_trip))["trackId"] is None
