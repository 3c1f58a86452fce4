import pytest

from tests.builders.trips import (
    create_completed_trip,
    create_joined_trip,
    create_trip,
    get_trip,
    join_trip,
    list_notification_kinds,
    open_invite,
    review_trip,
)
from tests.builders.users import KAMCHATKA_ID


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("GET", "?inviteToken=wrong"),
        ("GET", "/forecast"),
        ("GET", "/event.ics"),
        ("GET", "/reviews"),
        ("GET", "/roster"),
        ("PUT", "/participation"),
        ("PUT", "/waitlist"),
        ("POST", "/complete"),
        ("POST", "/cancel"),
        ("POST", "/invite-token"),
        ("DELETE", ""),
    ],
)
async def test_link_trip_returns_404_without_grant(guide, rider, method, suffix):
    trip = await create_trip(guide, visibility="link")
    assert (await rider.request(method, f"/trips/{trip['id']}{suffix}")).status_code == 404


async def test_open_invite_adds_trip_to_feed_from_any_region(guide, rider):
    trip = await create_trip(guide, visibility="link", regionId=KAMCHATKA_ID)
    await open_invite(rider, trip)
    assert [item["visibility"] for item in await rider.list_items("/trips")] == ["link"]


async def test_open_invite_does_not_return_token(guide, rider):
    trip = await create_trip(guide, visibility="link")
    assert (await open_invite(rider, trip)).json()["inviteToken"] is None


async def test_open_invite_of_draft_grants_nothing(guide, rider):
    trip = await create_trip(guide, visibility="link", status="draft")
    await open_invite(rider, trip)
    await guide.patch(f"/trips/{trip['id']}", json={"status": "published"})
    assert await rider.list_ids("/trips") == []


@pytest.mark.parametrize("request_part", ["json", "params"])
async def test_join_trip_accepts_invite_token(guide, rider, request_part):
    trip = await create_trip(guide, visibility="link")
    options = {request_part: {"inviteToken": trip["inviteToken"]}}
    assert (await rider.put(f"/trips/{trip['id']}/participation", **options)).json()["isJoined"]


async def test_reset_invite_revokes_grant_and_old_token(guide, rider):
    trip = await create_trip(guide, visibility="link")
    await open_invite(rider, trip)
    await guide.post(f"/trips/{trip['id']}/invite-token")
    assert (await open_invite(rider, trip)).status_code == 404


async def test_reset_invite_keeps_access_of_participant(guide, rider):
    trip = await create_joined_trip(guide, [rider], visibility="link")
    await guide.post(f"/trips/{trip['id']}/invite-token")
    assert (await get_trip(rider, trip))["isJoined"]


async def test_reset_invite_returns_403_for_participant(guide, rider):
    trip = await create_joined_trip(guide, [rider], visibility="link")
    assert (await rider.post(f"/trips/{trip['id']}/invite-token")).status_code == 403


async def test_closing_trip_keeps_access_of_participant(guide, rider):
    trip = await create_trip(guide)
    await join_trip(rider, trip)
    await guide.patch(f"/trips/{trip['id']}", json={"visibility": "link"})
    assert (await get_trip(rider, trip))["visibility"] == "link"


async def test_closing_trip_withdraws_notification_of_follower(guide, rider):
    await rider.put(f"/users/{guide.id}/follow")
    trip = await create_trip(guide)
    await guide.patch(f"/trips/{trip['id']}", json={"visibility": "link"})
    assert await list_notification_kinds(rider) == []


async def test_list_user_trips_omits_link_trip(guide, rider):
    trip = await create_trip(guide)
    await create_trip(guide, visibility="link")
    assert await rider.list_ids(f"/users/{guide.id}/trips") == [trip["id"]]


async def test_list_guide_reviews_does_not_name_link_trip(guide, rider, sign_up):
    await review_trip(rider, await create_completed_trip(guide, [rider], visibility="link"))
    reviews = await (await sign_up()).list_items(f"/users/{guide.id}/reviews")
    assert [review["trip"] for review in reviews] == [None]
