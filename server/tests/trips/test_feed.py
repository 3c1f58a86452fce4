from uuid import UUID

import pytest
from sqlalchemy import event

from koleya.trips.feed import TripFilters, list_feed
from koleya.trips.models import Trip
from tests.builders.records import update_record
from tests.builders.trips import create_trip, get_date
from tests.builders.users import KAMCHATKA_ID, KARELIA_ID, create_block


async def test_list_trips_omits_other_regions(guide, rider):
    trip = await create_trip(guide)
    await create_trip(guide, regionId=KAMCHATKA_ID)
    assert await rider.list_ids("/trips") == [trip["id"]]


@pytest.mark.parametrize("overrides", [{"status": "draft"}, {"visibility": "link"}])
async def test_list_trips_omits_hidden_trip(guide, rider, overrides):
    await create_trip(guide, **overrides)
    assert await rider.list_ids("/trips") == []


async def test_list_trips_omits_blocked_guide(guide, rider, resources):
    await create_trip(guide)
    await create_block(resources, blocker=rider, blocked=guide)
    assert await rider.list_ids("/trips") == []


async def test_list_trips_filters_by_vehicle_type(guide, rider):
    trip = await create_trip(guide, vehicleTypes=["suv", "enduro"])
    await create_trip(guide, vehicleTypes=["atv"])
    assert await rider.list_ids("/trips", vehicleTypes=["enduro", "snowmobile"]) == [trip["id"]]


async def test_list_trips_filters_by_difficulty(guide, rider):
    trip = await create_trip(guide, difficulty=5)
    await create_trip(guide, difficulty=1)
    assert await rider.list_ids("/trips", difficulties=[4, 5]) == [trip["id"]]


async def test_list_trips_pages_across_regions_in_date_order(guide, rider):
    region_ids = [KARELIA_ID, KAMCHATKA_ID]
    await rider.patch("/me", json={"regionIds": region_ids})
    trips = [
        await create_trip(guide, regionId=region_ids[index % 2], startDate=get_date(2 + index // 3))
        for index in range(7)
    ]
    listed_ids, params = [], {"limit": 2}
    while params.get("cursor", "") is not None:
        page = (await rider.get("/trips", params=params)).json()
        listed_ids += [item["id"] for item in page["items"]]
        params["cursor"] = page["nextCursor"]
    expected_trips = sorted(trips, key=lambda trip: (trip["startDate"], trip["id"]))
    assert listed_ids == [trip["id"] for trip in expected_trips]


async def test_list_trips_returns_422_for_malformed_cursor(rider):
    assert (await rider.get("/trips", params={"cursor": "щ"})).status_code == 422


async def test_list_trips_includes_followed_guide_from_any_region(guide, rider):
    trip = await create_trip(guide, regionId=KAMCHATKA_ID)
    await rider.put(f"/users/{guide.id}/follow")
    assert await rider.list_ids("/trips") == [trip["id"]]


async def test_list_trips_lists_followed_guide_in_own_region_once(guide, rider):
    trip = await create_trip(guide)
    await rider.put(f"/users/{guide.id}/follow")
    assert await rider.list_ids("/trips") == [trip["id"]]


async def test_list_trips_omits_link_trip_of_followed_guide(guide, rider):
    await create_trip(guide, visibility="link")
    await rider.put(f"/users/{guide.id}/follow")
    assert await rider.list_ids("/trips") == []


async def test_list_trips_filters_by_following(guide, rider, sign_up):
    trip = await create_trip(guide)
    await create_trip(await sign_up())
    await rider.put(f"/users/{guide.id}/follow")
    assert await rider.list_ids("/trips", isFollowingOnly=True) == [trip["id"]]


async def test_list_trips_omits_started_trip_of_followed_guide(guide, rider, resources):
    trip = await create_trip(guide)
    await update_record(resources, Trip, trip["id"], start_date=get_date(-1))
    await rider.put(f"/users/{guide.id}/follow")
    assert await rider.list_ids("/trips") == []


async def test_list_feed_executes_one_statement(guide, rider, resources):
    await create_trip(guide)
    statements = []
    async with resources.open_read_session() as session:
        connection = (await session.connection()).sync_connection
        event.listen(connection, "before_execute", lambda *arguments: statements.append(arguments))
        filters = TripFilters([], [], is_following_only=False)
        await list_feed(session, UUID(rider.id), filters, cursor=None, limit=20)
    assert len(statements) == 1
