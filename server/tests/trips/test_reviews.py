import asyncio
from uuid import UUID

import pytest

from koleya.trips.models import TripReview
from koleya.trips.reviews import delete_review
from tests.builders.trips import create_completed_trip, create_joined_trip, get_trip, review_trip
from tests.builders.users import create_block


@pytest.fixture
async def trip(guide, rider):
    return await create_completed_trip(guide, [rider])


async def remove_review(resources, review_id):
    async with resources.open_transaction() as session:
        await delete_review(session, await session.get(TripReview, UUID(review_id)))


async def test_completed_trip_offers_both_reviews_to_participant(trip, rider):
    assert (await get_trip(rider, trip))["reviewableTargets"] == ["guide", "trip"]


async def test_completed_trip_offers_no_review_to_guide(trip, guide):
    assert (await get_trip(guide, trip))["reviewableTargets"] == []


async def test_guide_review_leaves_trip_review_on_offer(trip, rider):
    await review_trip(rider, trip, "guide")
    assert (await get_trip(rider, trip))["reviewableTargets"] == ["trip"]


async def test_create_review_returns_409_for_concurrent_duplicate(trip, rider):
    responses = await asyncio.gather(review_trip(rider, trip), review_trip(rider, trip))
    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_create_review_returns_409_after_first_was_removed(trip, rider, resources):
    await remove_review(resources, (await review_trip(rider, trip)).json()["id"])
    assert (await review_trip(rider, trip)).status_code == 409


async def test_create_review_returns_403_before_completion(guide, rider):
    assert (await review_trip(rider, await create_joined_trip(guide, [rider]))).status_code == 403


async def test_create_review_returns_403_for_non_participant(trip, sign_up):
    assert (await review_trip(await sign_up(), trip)).status_code == 403


async def test_create_review_returns_403_for_guide(trip, guide):
    assert (await review_trip(guide, trip)).status_code == 403


@pytest.mark.parametrize("stars", [0, 6])
async def test_create_review_refuses_stars_out_of_range(trip, rider, stars):
    assert (await review_trip(rider, trip, stars=stars)).status_code == 422


async def test_trip_review_does_not_count_towards_guide_rating(trip, guide, rider):
    await review_trip(rider, trip, "guide", stars=4)
    await review_trip(rider, trip, "trip", stars=1)
    assert (await get_trip(guide, trip))["guideRating"] == 4


async def test_delete_review_recomputes_rating(trip, guide, rider, resources):
    await remove_review(resources, (await review_trip(rider, trip)).json()["id"])
    assert (await get_trip(guide, trip))["guideRating"] is None


async def test_list_guide_reviews_omits_trip_reviews(trip, guide, rider):
    review = (await review_trip(rider, trip, "guide")).json()
    await review_trip(rider, trip, "trip")
    assert await rider.list_ids(f"/users/{guide.id}/reviews") == [review["id"]]


async def test_list_trip_reviews_omits_blocked_author(trip, guide, rider, resources):
    await review_trip(rider, trip)
    await create_block(resources, blocker=guide, blocked=rider)
    assert await guide.list_ids(f"/trips/{trip['id']}/reviews") == []


async def test_list_trip_reviews_pages_from_newest(trip, rider):
    first_review = (await review_trip(rider, trip, "guide")).json()
    await review_trip(rider, trip, "trip")
    url = f"/trips/{trip['id']}/reviews"
    cursor = (await rider.get(url, params={"limit": 1})).json()["nextCursor"]
    assert await rider.list_ids(url, cursor=cursor) == [first_review["id"]]
