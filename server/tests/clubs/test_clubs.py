from uuid import uuid4

from tests.builders.chats import create_message
from tests.builders.clubs import add_member, build_club, create_club, get_club, join_club
from tests.builders.media import upload_photo
from tests.builders.trips import create_trip, get_trip
from tests.builders.users import KAMCHATKA_ID


async def test_create_club_makes_founder_its_owner(club):
    assert (club["role"], club["memberCount"]) == ("owner", 1)


async def test_create_club_creates_one_club_when_repeated(owner):
    club_id = str(uuid4())
    await create_club(owner, id=club_id)
    assert (await create_club(owner, id=club_id))["memberCount"] == 1


async def test_create_club_returns_409_for_id_of_another_founder(club, rider):
    assert (await rider.post("/clubs", json=build_club(id=club["id"]))).status_code == 409


async def test_create_club_returns_422_for_unknown_region(owner):
    response = await owner.post("/clubs", json=build_club(regionId=str(uuid4())))
    assert response.json()["fields"] == {"regionId": "unknown"}


async def test_create_club_refuses_photo_of_another_user(owner, rider):
    body = build_club(photoUrl=await upload_photo(rider))
    assert (await owner.post("/clubs", json=body)).json()["code"] == "photo_not_found"


async def test_update_club_keeps_photo_that_another_admin_uploaded(owner, club, admin):
    body = {"photoUrl": await upload_photo(owner)}
    await owner.patch(f"/clubs/{club['id']}", json=body)
    response = await admin.patch(f"/clubs/{club['id']}", json=body | {"name": "Forest Quads"})
    assert response.json()["photoUrl"] == body["photoUrl"]


async def test_update_club_admits_applicants_when_opened(owner, club, rider):
    await join_club(rider, club)
    await owner.patch(f"/clubs/{club['id']}", json={"isClosed": False})
    assert (await get_club(rider, club))["membershipStatus"] == "member"


async def test_delete_club_removes_it_for_members(owner, club, member):
    await owner.delete(f"/clubs/{club['id']}")
    assert (await member.get(f"/clubs/{club['id']}")).status_code == 404


async def test_delete_club_returns_403_for_admin(club, admin):
    assert (await admin.delete(f"/clubs/{club['id']}")).status_code == 403


async def test_get_club_hides_photo_and_admins_of_closed_club_from_outsider(owner, rider):
    club = await get_club(rider, await create_club(owner, photoUrl=await upload_photo(owner)))
    assert (club["photoUrl"], club["adminIds"]) == (None, [])


async def test_get_club_counts_requests_for_admins_only(owner, club, member, rider):
    await join_club(rider, club)
    assert [(await get_club(user, club))["requestCount"] for user in (owner, member)] == [1, 0]


async def test_list_clubs_puts_own_clubs_before_larger_ones(club, member, rider):
    own_club = await create_club(rider, regionId=KAMCHATKA_ID)
    assert await rider.list_ids("/clubs") == [own_club["id"], club["id"]]


async def test_list_clubs_omits_other_regions(owner, rider):
    await create_club(owner, regionId=KAMCHATKA_ID)
    assert await rider.list_ids("/clubs") == []


async def test_list_clubs_searches_every_region(owner, club, rider):
    distant_club = await create_club(owner, name="Ёлки 4x4", regionId=KAMCHATKA_ID)
    assert await rider.list_ids("/clubs", query="елк") == [distant_club["id"]]


async def test_list_clubs_filters_administered_clubs(owner, club, admin):
    await add_member(owner, await create_club(owner), admin)
    assert await admin.list_ids("/clubs", scope="administered") == [club["id"]]


async def test_list_clubs_pages_across_own_and_other_clubs(owner, rider):
    for founder in (owner, owner, rider, rider):
        await create_club(founder)
    first_page = (await rider.get("/clubs", params={"limit": 1})).json()
    other_ids = await rider.list_ids("/clubs", cursor=first_page["nextCursor"])
    assert other_ids == (await rider.list_ids("/clubs"))[1:]


async def test_list_clubs_counts_unread_chat_messages(resources, owner, club, member):
    await create_message(resources, owner, club["id"])
    assert [item["unreadCount"] for item in await member.list_items("/clubs")] == [1]


async def test_delete_club_cancels_its_future_trips(owner, club):
    trip = await create_trip(owner, visibility="club", clubId=club["id"])
    await owner.delete(f"/clubs/{club['id']}")
    assert (await get_trip(owner, trip))["status"] == "cancelled"
