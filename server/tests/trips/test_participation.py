import asyncio

from koleya.trips.models import Trip
from tests.builders.records import update_record
from tests.builders.trips import create_trip, get_date, join_trip
from tests.builders.users import create_block


async def test_join_trip_adds_participant(guide, rider):
    trip = await create_trip(guide)
    response = await join_trip(rider, trip)
    assert [participant["id"] for participant in response.json()["participants"]] == [rider.id]


async def test_join_trip_returns_409_when_full(guide, rider, sign_up):
    trip = await create_trip(guide, seats=1)
    await join_trip(await sign_up(), trip)
    response = await join_trip(rider, trip)
    assert (response.status_code, response.json()["code"]) == (409, "trip_full")


async def test_join_trip_takes_one_seat_when_repeated_concurrently(guide, rider):
    trip = await create_trip(guide, seats=12)
    responses = await asyncio.gather(*(join_trip(rider, trip) for _ in range(3)))
    assert [response.json()["seatsLeft"] for response in responses] == [11, 11, 11]


async def test_join_trip_admits_one_of_five_concurrent_riders_to_last_seat(guide, sign_up):
    trip = await create_trip(guide, seats=12)
    for _ in range(11):
        await join_trip(await sign_up(), trip)
    riders = [await sign_up() for _ in range(5)]
    responses = await asyncio.gather(*(join_trip(rider, trip) for rider in riders))
    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


async def test_join_trip_returns_403_for_its_guide(guide):
    assert (await join_trip(guide, await create_trip(guide))).status_code == 403


async def test_join_trip_returns_403_when_blocked_by_guide(guide, rider, resources):
    trip = await create_trip(guide)
    await create_block(resources, blocker=guide, blocked=rider)
    assert (await join_trip(rider, trip)).status_code == 403


async def test_join_trip_returns_404_for_draft(guide, rider):
    assert (await join_trip(rider, await create_trip(guide, status="draft"))).status_code == 404


async def test_join_trip_returns_403_after_last_day(guide, rider, resources):
    trip = await create_trip(guide)
    await update_record(resources, Trip, trip["id"], start_date=get_date(-2), end_date=get_date(-1))
    assert (await join_trip(rider, trip)).status_code == 403


async def test_leave_trip_frees_one_seat_when_repeated(guide, rider):
    trip = await create_trip(guide, seats=2)
    await join_trip(rider, trip)
    for _ in range(2):
        await rider.delete(f"/trips/{trip['id']}/participation")
    assert (await rider.get(f"/trips/{trip['id']}")).json()["seatsLeft"] == 2
