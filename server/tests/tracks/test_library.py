from uuid import UUID

import pytest

from koleya.tracks import queries, service
from koleya.tracks.models import Track
from tests.builders.tracks import create_approved_track, create_track
from tests.builders.users import KAMCHATKA_ID


async def decide_track(resources, track, decide, *arguments):
    async with resources.open_transaction() as session:
        await decide(session, await session.get(Track, UUID(track["id"])), *arguments)


async def test_list_tracks_omits_pending_track_even_for_its_author(rider):
    await create_track(rider)
    assert await rider.list_ids("/tracks") == []


async def test_list_tracks_includes_track_after_approval(resources, guide, rider):
    track = await create_track(guide)
    await decide_track(resources, track, service.approve_track)
    assert await rider.list_ids("/tracks") == [track["id"]]


async def test_list_own_tracks_shows_rejection_reason(resources, rider):
    await decide_track(resources, await create_track(rider), service.reject_track, "Private land")
    [track] = await rider.list_items("/tracks", scope="mine")
    assert (track["status"], track["rejectionReason"]) == ("rejected", "Private land")


@pytest.mark.parametrize(
    "parameters", [{"query": "ОЗЕРН"}, {"regionId": KAMCHATKA_ID}, {"vehicleTypes": ["enduro"]}]
)
async def test_list_tracks_applies_filter(resources, rider, parameters):
    await create_approved_track(resources, rider)
    expected = await create_approved_track(
        resources,
        rider,
        title="Озёрный круг",
        regionId=KAMCHATKA_ID,
        vehicleTypes=["suv", "enduro"],
    )
    assert await rider.list_ids("/tracks", **parameters) == [expected["id"]]


async def test_list_tracks_pages_newest_first(resources, rider):
    ids = [(await create_approved_track(resources, rider))["id"] for _ in range(3)]
    cursor = (await rider.get("/tracks", params={"limit": 1})).json()["nextCursor"]
    assert await rider.list_ids("/tracks", cursor=cursor) == [ids[1], ids[0]]


@pytest.mark.parametrize("suffix", ["", "/file"])
@pytest.mark.parametrize(("is_moderator", "status_code"), [(False, 404), (True, 200)])
async def test_get_pending_track_needs_moderator(guide, sign_up, suffix, is_moderator, status_code):
    track = await create_track(guide)
    viewer = await sign_up(is_moderator=is_moderator)
    assert (await viewer.get(f"/tracks/{track['id']}{suffix}")).status_code == status_code


async def test_get_track_detail_returns_pending_track_to_calling_domain(resources, guide, rider):
    track = await create_track(guide)
    async with resources.open_read_session() as session:
        row = await queries.get_track_detail(session, UUID(rider.id), UUID(track["id"]))
    assert (row["status"], row["can_edit"]) == ("pending", False)


@pytest.mark.parametrize(("title", "status"), [("New", "pending"), ("Ladoga loop", "approved")])
async def test_update_track_returns_to_moderation_only_when_changed(
    resources, rider, title, status
):
    track = await create_approved_track(resources, rider)
    response = await rider.patch(f"/tracks/{track['id']}", json={"title": title})
    assert response.json()["status"] == status


async def test_update_track_renames_track_inside_file(rider):
    track = await create_track(rider)
    await rider.patch(f"/tracks/{track['id']}", json={"title": "Onega"})
    assert "<trk><name>Onega</name>" in (await rider.get(track["fileUrl"])).text


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_change_track_returns_403_for_other_rider(resources, guide, rider, method):
    track = await create_approved_track(resources, guide)
    assert (await rider.request(method, f"/tracks/{track['id']}", json={})).status_code == 403


async def test_delete_track_succeeds_when_repeated(rider):
    path = f"/tracks/{(await create_track(rider))['id']}"
    responses = [await rider.delete(path), await rider.delete(path), await rider.get(path)]
    assert [response.status_code for response in responses] == [204, 204, 404]


async def test_delete_unapproved_tracks_keeps_approved_track(resources, rider):
    await create_track(rider)
    approved = await create_approved_track(resources, rider)
    async with resources.open_transaction() as session:
        await service.delete_unapproved_tracks(session, UUID(rider.id))
    assert await rider.list_ids("/tracks", scope="mine") == [approved["id"]]
