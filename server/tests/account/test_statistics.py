from tests.builders.clubs import create_club, join_club
from tests.builders.trips import create_completed_trip, create_trip


async def test_statistics_count_guided_and_joined_trips_but_no_draft(rider, guide):
    await create_trip(rider)
    await create_trip(rider, status="draft")
    await create_completed_trip(guide, [rider])
    await create_trip(guide)
    assert (await rider.get("/me/statistics")).json()["tripCount"] == 2


async def test_statistics_count_no_pending_club_request(rider, guide):
    await create_club(rider)
    await join_club(rider, await create_club(guide))
    assert (await rider.get("/me/statistics")).json()["clubCount"] == 1
