from uuid import uuid4

import pytest

from koleya.trips.models import Trip
from tests.builders.media import upload_photo
from tests.builders.records import update_record
from tests.builders.trips import build_trip, create_trip, get_date, join_trip
from tests.builders.users import KAMCHATKA_ID


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"title": " ab "}, "title"),
        ({"title": "x" * 81}, "title"),
        ({"title": "abc\x00"}, "title"),
        ({"startDate": get_date(-1)}, "startDate"),
        ({"startDate": get_date(5), "endDate": get_date(4)}, "endDate"),
        ({"startDate": get_date(1), "endDate": get_date(61)}, "endDate"),
        ({"startDate": "9999-12-31", "endDate": get_date(1)}, "startDate"),
        ({"visibility": "club"}, "clubId"),
        ({"visibility": "club", "clubId": str(uuid4())}, "clubId"),
        ({"seats": 0}, "seats"),
        ({"seats": 51}, "seats"),
        ({"vehicleTypes": []}, "vehicleTypes"),
        ({"difficulty": 6}, "difficulty"),
        ({"price": -1}, "price"),
        ({"regionId": str(uuid4())}, "regionId"),
    ],
)
async def test_create_trip_names_invalid_field(guide, overrides, field_name):
    response = await guide.post("/trips", json=build_trip(**overrides))
    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


async def test_create_trip_uses_today_of_trip_region(guide):
    body = build_trip(regionId=KAMCHATKA_ID, startDate=get_date(-1, "Asia/Kamchatka"))
    assert (await guide.post("/trips", json=body)).json()["fields"] == {"startDate": "past"}


async def test_create_trip_makes_author_a_guide(rider):
    await create_trip(rider)
    assert (await rider.get("/me")).json()["isGuide"] is True


async def test_create_trip_stores_one_trip_when_repeated(guide):
    trip_id = str(uuid4())
    for _ in range(2):
        await create_trip(guide, id=trip_id)
    assert await guide.list_ids("/trips") == [trip_id]


async def test_create_trip_returns_409_for_id_of_another_user(guide, rider):
    trip = await create_trip(guide)
    assert (await rider.post("/trips", json=build_trip(id=trip["id"]))).status_code == 409


async def test_update_trip_returns_403_for_non_guide(guide, rider):
    trip = await create_trip(guide)
    assert (await rider.patch(f"/trips/{trip['id']}", json={"seats": 5})).status_code == 403


async def test_update_trip_refuses_fewer_seats_than_participants(guide, sign_up):
    trip = await create_trip(guide)
    for _ in range(2):
        await join_trip(await sign_up(), trip)
    response = await guide.patch(f"/trips/{trip['id']}", json={"seats": 1})
    assert response.json()["fields"] == {"seats": "below_participants"}


async def test_update_trip_accepts_unchanged_past_start_date(guide, resources):
    trip = await create_trip(guide)
    await update_record(resources, Trip, trip["id"], start_date=get_date(-1))
    body = {"title": "Renamed", "startDate": get_date(-1)}
    assert (await guide.patch(f"/trips/{trip['id']}", json=body)).json()["title"] == "Renamed"


async def test_create_trip_applies_values_edited_before_retry(guide):
    trip = await create_trip(guide, title="First title")
    retried_trip = await create_trip(guide, id=trip["id"], title="Second title", seats=3)
    assert (retried_trip["title"], retried_trip["seats"]) == ("Second title", 3)


async def test_create_trip_publishes_draft_when_retried_as_published(guide, rider):
    trip = await create_trip(guide, status="draft")
    await create_trip(guide, id=trip["id"], status="published")
    assert await rider.list_ids("/trips") == [trip["id"]]


async def test_create_trip_keeps_trip_published_when_retried_as_draft(guide):
    trip = await create_trip(guide)
    assert (await create_trip(guide, id=trip["id"], status="draft"))["status"] == "published"


async def test_create_trip_keeps_invite_token_when_repeated(guide):
    trip = await create_trip(guide, visibility="link")
    retried_trip = await create_trip(guide, id=trip["id"], visibility="link")
    assert retried_trip["inviteToken"] == trip["inviteToken"]


async def test_create_draft_does_not_make_author_a_guide(rider):
    await create_trip(rider, status="draft")
    assert (await rider.get("/me")).json()["isGuide"] is False


async def test_create_trip_stores_own_cover(guide):
    url = await upload_photo(guide)
    assert (await create_trip(guide, coverUrl=url))["coverUrl"] == url


async def test_create_trip_refuses_cover_of_another_user(guide, rider):
    body = build_trip(coverUrl=await upload_photo(rider))
    assert (await guide.post("/trips", json=body)).json()["code"] == "photo_not_found"


async def test_update_trip_clears_cover(guide):
    trip = await create_trip(guide, coverUrl=await upload_photo(guide))
    response = await guide.patch(f"/trips/{trip['id']}", json={"coverUrl": None})
    assert response.json()["coverUrl"] is None


async def test_delete_trip_removes_draft(guide):
    trip = await create_trip(guide, status="draft")
    await guide.delete(f"/trips/{trip['id']}")
    assert await guide.list_ids("/trips/mine", scope="drafts") == []


async def test_delete_trip_returns_409_for_published_trip(guide):
    trip = await create_trip(guide)
    assert (await guide.delete(f"/trips/{trip['id']}")).status_code == 409
