import asyncio
from uuid import UUID, uuid4

import pytest

from koleya.trips.lifecycle import delete_trip
from koleya.trips.models import Trip
from tests.builders.trips import create_completed_trip, create_trip, review_trip
from tests.builders.users import KAMCHATKA_ID, KARELIA_ID

GUIDES_URL = f"/regions/{KARELIA_ID}/guides"


@pytest.fixture
async def later_guide(guide, sign_up):
    return await sign_up()


async def test_top_three_of_four_guides_have_top_badge_in_feed(rider, sign_up):
    guides = [await sign_up() for _ in range(4)]
    for trip_count, guide in enumerate(guides, start=1):
        await create_trip(guide)
        for _ in range(trip_count):
            await create_completed_trip(guide)
    badges = {item["guide"]["id"]: item["guideBadge"] for item in await rider.list_items("/trips")}
    assert [badges[guide.id] for guide in guides] == ["guide", *["top_guide"] * 3]


async def test_completed_trips_outrank_rating(guide, later_guide, rider):
    await review_trip(rider, await create_completed_trip(guide, [rider]))
    for _ in range(2):
        await create_completed_trip(later_guide)
    assert await rider.list_ids(GUIDES_URL) == [later_guide.id, guide.id]


async def test_rating_outranks_people_taken(guide, later_guide, rider, sign_up):
    await create_completed_trip(guide, [rider, await sign_up()])
    await review_trip(rider, await create_completed_trip(later_guide, [rider]), stars=1)
    assert await rider.list_ids(GUIDES_URL) == [later_guide.id, guide.id]


async def test_people_taken_outranks_account_age(guide, later_guide, rider):
    await create_completed_trip(guide)
    await create_completed_trip(later_guide, [rider])
    assert await rider.list_ids(GUIDES_URL) == [later_guide.id, guide.id]


async def test_tie_goes_to_earlier_account(guide, later_guide, rider):
    await create_completed_trip(later_guide)
    await create_completed_trip(guide)
    assert await rider.list_ids(GUIDES_URL) == [guide.id, later_guide.id]


async def test_concurrent_completions_give_distinct_ranks(rider, sign_up):
    guides = [await sign_up() for _ in range(4)]
    await asyncio.gather(*(create_completed_trip(guide) for guide in guides))
    assert [item["rank"] for item in await rider.list_items(GUIDES_URL)] == [1, 2, 3, 4]


async def test_badge_is_that_of_trip_region(guide):
    await create_completed_trip(guide, regionId=KAMCHATKA_ID)
    assert (await create_trip(guide))["guideBadge"] == "guide"


async def test_delete_trip_recomputes_ranks(guide, later_guide, resources):
    trip = await create_completed_trip(guide)
    await create_completed_trip(later_guide)
    async with resources.open_transaction() as session:
        await delete_trip(session, await session.get(Trip, UUID(trip["id"])))
    items = await guide.list_items(GUIDES_URL)
    assert [(item["id"], item["rank"]) for item in items] == [(later_guide.id, 1)]


async def test_list_region_guides_pages_by_rank(guide, later_guide):
    for each_guide in (guide, later_guide):
        await create_completed_trip(each_guide)
    cursor = (await guide.get(GUIDES_URL, params={"limit": 1})).json()["nextCursor"]
    assert await guide.list_ids(GUIDES_URL, cursor=cursor) == [later_guide.id]


async def test_get_guide_profile_totals_all_regions(guide, rider, sign_up):
    second_rider = await sign_up()
    trip = await create_completed_trip(guide, [rider, second_rider])
    for reviewer in (rider, second_rider):
        await review_trip(reviewer, trip, stars=5)
    far_trip = await create_completed_trip(guide, [rider], regionId=KAMCHATKA_ID)
    await review_trip(rider, far_trip, stars=2)
    profile = (await rider.get(f"/users/{guide.id}/guide-profile")).json()
    expected_totals = {"completedTrips": 2, "peopleTaken": 3, "avgRating": 4, "badge": "top_guide"}
    assert {name: profile[name] for name in expected_totals} == expected_totals


async def test_get_guide_profile_of_rider_has_no_badge(guide, rider):
    await create_completed_trip(guide, [rider])
    profile = (await guide.get(f"/users/{rider.id}/guide-profile")).json()
    assert (profile["badge"], profile["riddenTrips"]) == (None, 1)


async def test_get_guide_profile_returns_404_for_unknown_user(rider):
    assert (await rider.get(f"/users/{uuid4()}/guide-profile")).status_code == 404
