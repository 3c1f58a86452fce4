import asyncio

import pytest

from koleya.trips.models import Trip
from koleya.trips.tasks import remind_guides, remind_riders
from tests.builders.records import update_record
from tests.builders.trips import (
    create_joined_trip,
    create_trip,
    get_date,
    list_notification_kinds,
)


async def run_task(resources, task):
    async with resources.open_transaction() as session:
        await task(session)


async def list_chat_events(viewer, trip):
    return [
        item["systemEvent"] for item in await viewer.list_items(f"/chats/{trip['id']}/messages")
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_kinds"),
    [({}, ["trip_published"]), ({"visibility": "link"}, []), ({"status": "draft"}, [])],
)
async def test_create_trip_notifies_follower_of_open_trip(guide, rider, overrides, expected_kinds):
    await rider.put(f"/users/{guide.id}/follow")
    await create_trip(guide, **overrides)
    assert await list_notification_kinds(rider) == expected_kinds


async def test_join_trip_notifies_guide(guide, rider):
    await create_joined_trip(guide, [rider])
    assert await list_notification_kinds(guide) == ["trip_joined"]


async def test_leave_trip_ends_access_to_chat(guide, rider):
    trip = await create_joined_trip(guide, [rider])
    await rider.delete(f"/trips/{trip['id']}/participation")
    assert (await rider.get(f"/chats/{trip['id']}/messages")).status_code == 404


@pytest.mark.parametrize(
    ("changes", "expected_events"),
    [
        ({"endDate": get_date(8)}, ["dates_changed"]),
        ({"meetTime": "00:00"}, ["time_changed"]),
        ({"meetLat": 62, "meetLng": 31}, ["meeting_point_changed"]),
        ({"price": 100}, ["price_changed"]),
        ({"title": "Renamed", "price": 0}, []),
    ],
)
async def test_update_trip_posts_change_in_chat(guide, rider, changes, expected_events):
    trip = await create_joined_trip(guide, [rider])
    await guide.patch(f"/trips/{trip['id']}", json=changes)
    assert await list_chat_events(rider, trip) == expected_events


async def test_update_trip_notifies_once_for_several_changes(guide, rider):
    trip = await create_joined_trip(guide, [rider])
    await guide.patch(f"/trips/{trip['id']}", json={"price": 100, "meetTime": "09:00"})
    assert await list_notification_kinds(rider) == ["trip_changed"]


@pytest.mark.parametrize(
    ("action", "kind"), [("cancel", "trip_cancelled"), ("complete", "trip_completed")]
)
async def test_ending_trip_is_announced_once_when_repeated(guide, rider, action, kind):
    trip = await create_joined_trip(guide, [rider])
    for _ in range(2):
        (await guide.post(f"/trips/{trip['id']}/{action}")).raise_for_status()
    assert await list_notification_kinds(rider) == await list_chat_events(rider, trip) == [kind]


async def test_remind_riders_notifies_once_when_run_concurrently(guide, rider, resources):
    await create_joined_trip(guide, [rider], startDate=get_date(1))
    await asyncio.gather(*(run_task(resources, remind_riders) for _ in range(3)))
    assert await list_notification_kinds(rider) == ["trip_reminder"]


async def test_remind_riders_skips_later_trip(guide, rider, resources):
    await create_joined_trip(guide, [rider], startDate=get_date(2))
    await run_task(resources, remind_riders)
    assert await list_notification_kinds(rider) == []


async def test_remind_guides_notifies_once_when_run_concurrently(guide, resources):
    trip = await create_trip(guide)
    await update_record(resources, Trip, trip["id"], start_date=get_date(-1), end_date=get_date(-1))
    await asyncio.gather(*(run_task(resources, remind_guides) for _ in range(3)))
    assert await list_notification_kinds(guide) == ["trip_completion_reminder"]


async def test_remind_guides_skips_trip_on_its_last_day(guide, resources):
    await create_trip(guide, startDate=get_date(0))
    await run_task(resources, remind_guides)
    assert await list_notification_kinds(guide) == []
