import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from koleya.trips.models import GuideRank
from tests.builders.chats import create_message, open_direct_chat
from tests.builders.clubs import create_club, create_news
from tests.builders.moderation import create_report, dismiss_report, remove_content, send_report
from tests.builders.notifications import list_notification_kinds
from tests.builders.tracks import create_track
from tests.builders.trips import (
    create_completed_trip,
    create_trip,
    get_trip,
    join_trip,
    review_trip,
)


@pytest.fixture
async def trip(author):
    return await create_trip(author, title="Original title")


@pytest.fixture
async def report_id(rider, trip):
    return await create_report(rider, "trip", trip["id"])


async def test_report_returns_404_for_unknown_target(rider):
    assert (await send_report(rider, "trip", str(uuid4()))).status_code == 404


async def test_report_returns_404_for_link_trip_without_invite(author, rider):
    trip = await create_trip(author, visibility="link")
    assert (await send_report(rider, "trip", trip["id"])).status_code == 404


async def test_report_returns_404_for_message_of_another_chat(resources, author, guide, rider):
    message_id = await create_message(resources, author, await open_direct_chat(author, guide))
    assert (await send_report(rider, "message", message_id)).status_code == 404


async def test_report_returns_404_for_news_of_closed_club(author, rider):
    news = await create_news(author, await create_club(author))
    assert (await send_report(rider, "club_news", news["id"])).status_code == 404


async def test_report_returns_404_for_pending_track(author, rider):
    assert (
        await send_report(rider, "track", (await create_track(author))["id"])
    ).status_code == 404


async def test_report_keeps_content_as_it_was_before_edit(moderator, author, trip, report_id):
    await author.patch(f"/trips/{trip['id']}", json={"title": "Harmless title"})
    [report] = await moderator.list_items("/moderation/reports")
    assert report["contentTitle"] == "Original title"


async def test_report_is_erased_with_account_of_author(moderator, author, report_id):
    await author.delete("/me")
    assert await moderator.list_ids("/moderation/reports") == []


async def test_removal_resolves_report_of_content_that_author_deleted(moderator, author, rider):
    club = await create_club(author)
    report_id = await create_report(rider, "club", club["id"])
    await author.delete(f"/clubs/{club['id']}")
    await remove_content(moderator, report_id)
    assert await moderator.list_ids("/moderation/reports") == []


async def test_dismissal_keeps_content_and_does_not_notify_author(
    moderator, author, trip, report_id
):
    await dismiss_report(moderator, report_id)
    assert (await get_trip(author, trip))["title"] == "Original title"
    assert await list_notification_kinds(author) == []


async def test_decision_notifies_every_reporter_of_target(moderator, guide, trip, report_id):
    await create_report(guide, "trip", trip["id"])
    await dismiss_report(moderator, report_id)
    assert await list_notification_kinds(guide) == ["report_resolved"]


async def test_removal_is_recorded_once_when_repeated_concurrently(moderator, report_id):
    responses = await asyncio.gather(*(remove_content(moderator, report_id) for _ in range(2)))
    assert [response.status_code for response in responses] == [204, 204]
    assert len(await moderator.list_ids("/moderation/decisions")) == 1


async def test_removal_returns_409_after_dismissal(moderator, report_id):
    await dismiss_report(moderator, report_id)
    assert (await remove_content(moderator, report_id)).json()["code"] == "already_decided"


async def test_removal_of_trip_tells_participants_it_is_cancelled(
    moderator, guide, trip, report_id
):
    await join_trip(guide, trip)
    await remove_content(moderator, report_id)
    assert await list_notification_kinds(guide) == ["trip_cancelled"]


async def list_ranks(resources):
    async with resources.open_read_session() as session:
        return (
            await session.execute(select(GuideRank.completed_trips, GuideRank.avg_rating))
        ).all()


async def test_removal_of_completed_trip_recomputes_rank(resources, moderator, author, rider):
    await create_completed_trip(author)
    trip = await create_completed_trip(author)
    await remove_content(moderator, await create_report(rider, "trip", trip["id"]))
    assert await list_ranks(resources) == [(1, 0)]


async def test_removal_of_review_recomputes_rank(resources, moderator, guide, author, rider):
    trip = await create_completed_trip(guide, [author, rider])
    await review_trip(rider, trip, stars=5)
    review = (await review_trip(author, trip, stars=1)).json()
    await remove_content(moderator, await create_report(guide, "trip_review", review["id"]))
    assert await list_ranks(resources) == [(1, 5)]
