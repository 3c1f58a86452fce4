from datetime import date

import pytest

from koleya.trips.models import Trip
from tests.builders.records import update_record
from tests.builders.trips import create_completed_trip, create_joined_trip, get_date, get_trip


@pytest.fixture
async def trip(guide, rider):
    return await create_completed_trip(guide, [rider])


async def list_offers(viewer, trip):
    return (await get_trip(viewer, trip))["completionOffers"]


async def answer_offer(viewer, trip, offer="odometer"):
    return await viewer.delete(f"/trips/{trip['id']}/completion-offers/{offer}")


async def test_complete_trip_opens_offers_for_guide_and_participant(guide, rider, trip):
    assert [await list_offers(user, trip) for user in (guide, rider)] == [["odometer", "story"]] * 2


async def test_get_trip_has_no_offers_before_completion(guide, rider):
    assert await list_offers(rider, await create_joined_trip(guide, [rider])) == []


async def test_get_trip_has_no_offers_for_outsider(sign_up, trip):
    assert await list_offers(await sign_up(), trip) == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(30, 2), (31, 0)])
async def test_offers_expire_30_days_after_trip(resources, rider, trip, age_days, expected_count):
    day = date.fromisoformat(get_date(-age_days))
    await update_record(resources, Trip, trip["id"], start_date=day, end_date=day)
    assert len(await list_offers(rider, trip)) == expected_count


async def test_answer_offer_closes_only_that_offer(rider, trip):
    await answer_offer(rider, trip)
    assert await list_offers(rider, trip) == ["story"]


async def test_answer_offer_keeps_offers_of_other_riders(guide, rider, trip):
    await answer_offer(rider, trip)
    assert await list_offers(guide, trip) == ["odometer", "story"]


async def test_answer_offer_succeeds_when_repeated(rider, trip):
    assert [(await answer_offer(rider, trip)).status_code for _ in range(2)] == [204, 204]


async def test_answer_offer_returns_403_for_outsider(sign_up, trip):
    assert (await answer_offer(await sign_up(), trip)).status_code == 403


async def test_answer_offer_returns_409_before_completion(guide, rider):
    assert (await answer_offer(rider, await create_joined_trip(guide, [rider]))).status_code == 409
