import pytest

from tests.builders.clubs import (
    add_member,
    ban_user,
    create_club,
    create_news,
    join_club,
    leave_club,
)
from tests.builders.trips import (
    build_trip,
    create_joined_trip,
    create_trip,
    get_trip,
    join_trip,
    list_notification_kinds,
    list_participant_ids,
)
from tests.builders.users import KAMCHATKA_ID


@pytest.fixture
async def club(guide):
    return await create_club(guide)


@pytest.fixture
async def member(guide, club, sign_up):
    return await add_member(guide, club, await sign_up())


@pytest.fixture
def club_fields(club):
    return {"visibility": "club", "clubId": club["id"]}


async def test_create_club_trip_refuses_plain_member(member, club_fields):
    response = await member.post("/trips", json=build_trip(**club_fields))
    assert response.json()["fields"] == {"clubId": "not_admin"}


async def test_update_trip_requires_club_id_for_club_visibility(guide):
    trip = await create_trip(guide)
    response = await guide.patch(f"/trips/{trip['id']}", json={"visibility": "club"})
    assert response.json()["fields"] == {"clubId": "missing"}


async def test_update_trip_clears_club_when_trip_opens(guide, club_fields):
    trip = await create_trip(guide, **club_fields)
    response = await guide.patch(f"/trips/{trip['id']}", json={"visibility": "open"})
    assert response.json()["club"] is None


async def test_club_trip_is_in_member_feed_from_any_region(guide, member, club_fields):
    await create_trip(guide, regionId=KAMCHATKA_ID, **club_fields)
    assert [item["visibility"] for item in await member.list_items("/trips")] == ["club"]


async def test_list_club_trips_lists_only_trips_of_club(guide, member, club, club_fields):
    trip = await create_trip(guide, **club_fields)
    await create_trip(guide)
    assert await member.list_ids(f"/clubs/{club['id']}/trips") == [trip["id"]]


@pytest.mark.parametrize("path", ["/trips", "/clubs/{club_id}/trips", "/users/{guide_id}/trips"])
async def test_club_trip_is_absent_for_applicant(guide, rider, club, club_fields, path):
    await join_club(rider, club)
    await create_trip(guide, **club_fields)
    assert await rider.list_ids(path.format(club_id=club["id"], guide_id=guide.id)) == []


async def test_join_club_trip_returns_404_for_outsider(guide, rider, club_fields):
    assert (await join_trip(rider, await create_trip(guide, **club_fields))).status_code == 404


async def test_club_trip_notifies_member(guide, member, club_fields):
    await create_trip(guide, **club_fields)
    assert "club_trip" in await list_notification_kinds(member)


async def test_club_trip_does_not_notify_outside_follower(guide, rider, club_fields):
    await rider.put(f"/users/{guide.id}/follow")
    await create_trip(guide, **club_fields)
    assert await list_notification_kinds(rider) == []


async def test_leaving_club_frees_seat(guide, member, club, club_fields):
    trip = await create_joined_trip(guide, [member], **club_fields)
    await leave_club(member, club)
    assert await list_participant_ids(guide, trip) == []


async def test_leaving_club_withdraws_trip_notification(guide, member, club, club_fields):
    await create_trip(guide, **club_fields)
    await leave_club(member, club)
    assert "club_trip" not in await list_notification_kinds(member)


async def test_deleting_club_cancels_future_trip(guide, member, club, club_fields):
    trip = await create_joined_trip(guide, [member], **club_fields)
    await guide.delete(f"/clubs/{club['id']}")
    assert (await get_trip(member, trip))["status"] == "cancelled"


async def test_deleting_club_withdraws_trip_notification(guide, member, club, club_fields):
    await create_trip(guide, **club_fields)
    await guide.delete(f"/clubs/{club['id']}")
    assert "club_trip" not in await list_notification_kinds(member)


@pytest.fixture(params=["left", "banned"])
async def former_admin(request, guide, club, club_fields, sign_up):
    """A guide who published "Own trip" as an admin, and then lost the membership."""
    admin = await add_member(guide, club, await sign_up(), role="admin")
    await create_trip(admin, title="Own trip", **club_fields)
    await create_trip(guide, title="Other trip", **club_fields)
    await create_news(guide, club)
    removal = leave_club(admin, club) if request.param == "left" else ban_user(guide, club, admin)
    (await removal).raise_for_status()
    return admin


@pytest.mark.parametrize("path", ["/trips", "/clubs/{club_id}/trips", "/chats"])
async def test_former_admin_keeps_only_own_club_trip(former_admin, club, path):
    items = await former_admin.list_items(path.format(club_id=club["id"]))
    assert [item["title"] for item in items if item.get("kind") != "region"] == ["Own trip"]


async def test_former_admin_cannot_read_club_content(former_admin, club):
    paths = [f"/clubs/{club['id']}/{name}" for name in ("news", "members", "requests", "bans")]
    paths.append(f"/chats/{club['id']}/messages")
    assert [path for path in paths if (await former_admin.get(path)).is_success] == []


async def test_former_admin_keeps_no_club_notification(former_admin):
    assert set(await list_notification_kinds(former_admin)) <= {"club_removed"}


async def test_former_admin_cannot_publish_another_club_trip(former_admin, club_fields):
    response = await former_admin.post("/trips", json=build_trip(**club_fields))
    assert response.json()["fields"] == {"clubId": "not_admin"}
