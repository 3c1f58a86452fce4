import asyncio

import pytest

from tests.builders.trips import (
    create_joined_trip,
    create_trip,
    get_trip,
    list_notification_kinds,
    list_participant_ids,
)
from tests.builders.users import create_block


async def join_waitlist(rider, trip):
    return await rider.put(f"/trips/{trip['id']}/waitlist")


async def leave_trip(rider, trip):
    return await rider.delete(f"/trips/{trip['id']}/participation")


@pytest.fixture
async def seated_rider(sign_up):
    return await sign_up()


@pytest.fixture
async def full_trip(guide, seated_rider):
    return await create_joined_trip(guide, [seated_rider], seats=1)


async def test_join_waitlist_keeps_position_when_repeated(full_trip, rider, sign_up):
    await join_waitlist(await sign_up(), full_trip)
    await join_waitlist(rider, full_trip)
    await join_waitlist(await sign_up(), full_trip)
    assert (await join_waitlist(rider, full_trip)).json()["waitlistPosition"] == 2


async def test_join_waitlist_takes_seat_that_is_free(guide, rider):
    trip = (await join_waitlist(rider, await create_trip(guide))).json()
    assert (trip["isJoined"], trip["isWaitlisted"]) == (True, False)


async def test_join_waitlist_returns_403_when_blocked_by_guide(full_trip, guide, rider, resources):
    await create_block(resources, blocker=guide, blocked=rider)
    assert (await join_waitlist(rider, full_trip)).status_code == 403


async def test_leave_waitlist_removes_entry(full_trip, rider):
    await join_waitlist(rider, full_trip)
    await rider.delete(f"/trips/{full_trip['id']}/waitlist")
    assert (await get_trip(rider, full_trip))["waitlistCount"] == 0


async def test_leave_trip_notifies_first_in_line(full_trip, seated_rider, rider):
    await join_waitlist(rider, full_trip)
    await leave_trip(seated_rider, full_trip)
    assert await list_notification_kinds(rider) == ["trip_seat_granted"]


async def test_leave_trip_skips_rider_blocked_while_waiting(
    full_trip, guide, seated_rider, rider, sign_up, resources
):
    second_rider = await sign_up()
    for waiting_rider in (rider, second_rider):
        await join_waitlist(waiting_rider, full_trip)
    await create_block(resources, blocker=guide, blocked=rider)
    await leave_trip(seated_rider, full_trip)
    assert await list_participant_ids(guide, full_trip) == [second_rider.id]


async def test_concurrent_leaves_fill_seats_in_order(guide, sign_up):
    seated_riders = [await sign_up() for _ in range(3)]
    trip = await create_joined_trip(guide, seated_riders, seats=3)
    waiting_riders = [await sign_up() for _ in range(5)]
    for rider in waiting_riders:
        await join_waitlist(rider, trip)
    await asyncio.gather(*(leave_trip(rider, trip) for rider in seated_riders))
    assert await list_participant_ids(guide, trip) == [rider.id for rider in waiting_riders[:3]]


async def test_adding_seats_admits_waitlist(full_trip, guide, rider):
    await join_waitlist(rider, full_trip)
    await guide.patch(f"/trips/{full_trip['id']}", json={"seats": 2})
    assert (await get_trip(rider, full_trip))["isJoined"]


async def test_list_my_trips_includes_waitlisted_trip(full_trip, rider):
    await join_waitlist(rider, full_trip)
    assert [item["isWaitlisted"] for item in await rider.list_items("/trips/mine")] == [True]
