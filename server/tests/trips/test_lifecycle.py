from uuid import UUID

import pytest
from sqlalchemy import delete

from koleya.trips.cleanup import remove_user_from_trips
from koleya.trips.models import Trip
from koleya.users.models import User
from tests.builders.records import update_record
from tests.builders.trips import (
    create_completed_trip,
    create_joined_trip,
    create_trip,
    get_date,
    get_trip,
    review_trip,
)
from tests.builders.users import KARELIA_ID


async def delete_account(resources, user):
    async with resources.open_transaction() as session:
        await remove_user_from_trips(session, UUID(user.id))
        await session.execute(delete(User).where(User.id == UUID(user.id)))


@pytest.mark.parametrize("action", ["complete", "cancel"])
async def test_ending_trip_returns_403_for_participant(guide, rider, action):
    trip = await create_joined_trip(guide, [rider])
    assert (await rider.post(f"/trips/{trip['id']}/{action}")).status_code == 403


@pytest.mark.parametrize("action", ["complete", "cancel"])
async def test_ending_draft_returns_409(guide, action):
    trip = await create_trip(guide, status="draft")
    assert (await guide.post(f"/trips/{trip['id']}/{action}")).status_code == 409


async def test_cancel_trip_returns_409_after_completion(guide):
    trip = await create_completed_trip(guide)
    assert (await guide.post(f"/trips/{trip['id']}/cancel")).status_code == 409


async def test_cancelled_trip_leaves_feed(guide, rider):
    trip = await create_trip(guide)
    await guide.post(f"/trips/{trip['id']}/cancel")
    assert await rider.list_ids("/trips") == []


async def test_cancelled_trip_stays_in_my_trips_with_reason(guide, rider):
    trip = await create_joined_trip(guide, [rider])
    await guide.post(f"/trips/{trip['id']}/cancel", json={"reason": "Thin ice"})
    items = await rider.list_items("/trips/mine")
    assert [item["cancellationReason"] for item in items] == ["Thin ice"]


@pytest.mark.parametrize("scope", ["upcoming", "drafts", "past"])
async def test_list_my_trips_separates_scopes(guide, scope):
    trips = {
        "upcoming": await create_trip(guide),
        "drafts": await create_trip(guide, status="draft"),
        "past": await create_completed_trip(guide),
    }
    assert await guide.list_ids("/trips/mine", scope=scope) == [trips[scope]["id"]]


async def test_list_my_trips_orders_past_from_newest(guide, resources):
    trips = [await create_trip(guide) for _ in range(2)]
    for trip, day in zip(trips, [get_date(-9), get_date(-3)], strict=True):
        await update_record(resources, Trip, trip["id"], start_date=day, end_date=day)
    assert await guide.list_ids("/trips/mine", scope="past") == [trips[1]["id"], trips[0]["id"]]


async def test_deleting_guide_cancels_future_trip(guide, rider, resources):
    trip = await create_joined_trip(guide, [rider])
    await delete_account(resources, guide)
    assert (await get_trip(rider, trip))["status"] == "cancelled"


async def test_deleting_guide_promotes_next_guide(guide, rider, resources):
    for each_guide in (guide, rider):
        await create_completed_trip(each_guide)
    await delete_account(resources, guide)
    assert [item["rank"] for item in await rider.list_items(f"/regions/{KARELIA_ID}/guides")] == [1]


async def test_deleting_guide_leaves_only_trip_review_on_offer(guide, rider, resources):
    trip = await create_completed_trip(guide, [rider])
    await delete_account(resources, guide)
    assert (await get_trip(rider, trip))["reviewableTargets"] == ["trip"]


async def test_deleting_rider_frees_seat(guide, rider, resources):
    trip = await create_joined_trip(guide, [rider], seats=1)
    await delete_account(resources, rider)
    assert (await get_trip(guide, trip))["seatsLeft"] == 1


async def test_deleting_rider_leaves_review_anonymous(guide, rider, resources):
    await review_trip(rider, await create_completed_trip(guide, [rider]))
    await delete_account(resources, rider)
    reviews = await guide.list_items(f"/users/{guide.id}/reviews")
    assert [review["author"] for review in reviews] == [None]
