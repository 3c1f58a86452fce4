"""The snapshot and the removal of every kind of content."""

from dataclasses import dataclass, field

import pytest

from koleya.moderation.models import ReportTargetType
from tests.builders.chats import create_message, open_direct_chat
from tests.builders.clubs import create_club, create_news
from tests.builders.market import create_listing
from tests.builders.media import list_referenced_urls, upload_photo
from tests.builders.moderation import create_report, remove_content, send_report
from tests.builders.notifications import list_notification_kinds
from tests.builders.places import create_approved_place, review_place
from tests.builders.stories import create_comment, create_story
from tests.builders.tracks import create_approved_track
from tests.builders.trips import create_completed_trip, create_trip, review_trip

TEXT = "Buy cheap pills"


@dataclass
class Content:
    id: str
    photo_urls: list[str] = field(default_factory=list)


async def build_user(resources, author, reader):
    url = await upload_photo(author)
    await author.patch("/me", json={"name": TEXT, "avatarUrl": url})
    return Content(author.id, [url])


async def build_trip(resources, author, reader):
    url = await upload_photo(author)
    return Content((await create_trip(author, description=TEXT, coverUrl=url))["id"], [url])


async def build_trip_review(resources, author, reader):
    trip = await create_completed_trip(reader, [author])
    return Content((await review_trip(author, trip, text=TEXT)).json()["id"])


async def build_message(resources, author, reader):
    url, chat_id = await upload_photo(author), await open_direct_chat(author, reader)
    return Content(await create_message(resources, author, chat_id, TEXT, photo_url=url), [url])


async def build_club(resources, author, reader):
    url = await upload_photo(author)
    return Content((await create_club(author, description=TEXT, photoUrl=url))["id"], [url])


async def build_club_news(resources, author, reader):
    urls, club = [await upload_photo(author)], await create_club(author, isClosed=False)
    return Content((await create_news(author, club, text=TEXT, photoUrls=urls))["id"], urls)


async def build_story(resources, author, reader):
    story = await create_story(author, caption=TEXT)
    return Content(story["id"], story["photoUrls"])


async def build_comment(resources, author, reader):
    return Content((await create_comment(author, await create_story(reader), text=TEXT))["id"])


async def build_listing(resources, author, reader):
    urls = [await upload_photo(author)]
    return Content((await create_listing(author, description=TEXT, photoUrls=urls))["id"], urls)


async def build_track(resources, author, reader):
    return Content((await create_approved_track(resources, author, description=TEXT))["id"])


async def build_place(resources, author, reader):
    urls = [await upload_photo(author)]
    place = await create_approved_place(resources, author, description=TEXT, photoUrls=urls)
    return Content(place["id"], urls)


async def build_place_review(resources, author, reader):
    place = await create_approved_place(resources, reader)
    await review_place(author, place, text=TEXT)
    return Content(*await reader.list_ids(f"/places/{place['id']}/reviews"))


BUILDERS = {
    "user": build_user,
    "trip": build_trip,
    "trip_review": build_trip_review,
    "message": build_message,
    "club": build_club,
    "club_news": build_club_news,
    "story": build_story,
    "comment": build_comment,
    "listing": build_listing,
    "track": build_track,
    "place": build_place,
    "place_review": build_place_review,
}


@pytest.fixture(params=[member.value for member in ReportTargetType])
def target_type(request):
    return request.param


@pytest.fixture
async def content(target_type, resources, author, rider):
    return await BUILDERS[target_type](resources, author, rider)


@pytest.fixture
async def report_id(rider, target_type, content):
    return await create_report(rider, target_type, content.id)


async def test_report_shows_author_text_and_photos(moderator, author, content, report_id):
    [report] = await moderator.list_items("/moderation/reports")
    assert (report["author"]["id"], report["contentPhotoUrls"]) == (author.id, content.photo_urls)
    assert TEXT in report["contentTitle"] + report["contentText"]


async def count_references(resources, content):
    referenced_urls = await list_referenced_urls(resources)
    return [referenced_urls.count(url) for url in content.photo_urls]


async def test_report_adds_its_own_reference_to_each_photo(resources, content, report_id):
    assert await count_references(resources, content) == [2] * len(content.photo_urls)


async def test_removal_deletes_content_and_releases_photos(
    resources, moderator, rider, target_type, content, report_id
):
    await remove_content(moderator, report_id)
    assert not any(await count_references(resources, content))
    # A profile loses its photo and stays.
    expected_status = 201 if target_type == "user" else 404
    assert (await send_report(rider, target_type, content.id)).status_code == expected_status


async def test_removal_notifies_author(moderator, author, report_id):
    await remove_content(moderator, report_id)
    assert (await list_notification_kinds(author)).count("content_removed") == 1
