import asyncio
from uuid import uuid4

import pytest

from tests.builders.media import list_referenced_urls, upload_photo
from tests.builders.stories import create_comment, create_story, post_story
from tests.builders.trips import create_trip
from tests.builders.users import create_block


async def get_story(viewer, story):
    return (await viewer.get(f"/stories/{story['id']}")).json()


async def test_create_story_keeps_photo_order(rider):
    urls = [await upload_photo(rider) for _ in range(3)]
    assert (await create_story(rider, photoUrls=urls))["photoUrls"] == urls


@pytest.mark.parametrize("photo_count", [0, 11])
async def test_create_story_requires_one_to_ten_photos(rider, photo_count):
    response = await post_story(rider, photoUrls=[await upload_photo(rider)] * photo_count)
    assert list(response.json()["fields"]) == ["photoUrls"]


async def test_create_story_saves_nothing_with_photo_of_another_user(rider, guide):
    response = await post_story(rider, photoUrls=[await upload_photo(guide)])
    assert (response.json()["code"], await rider.list_ids("/stories")) == ("photo_not_found", [])


async def test_create_story_saves_once_when_repeated(rider):
    story = await create_story(rider)
    await create_story(rider, id=story["id"])
    assert await rider.list_ids("/stories") == [story["id"]]


async def test_create_story_returns_404_for_invisible_trip(rider, guide):
    trip = await create_trip(guide, visibility="link")
    assert (await post_story(rider, tripId=trip["id"])).status_code == 404


async def test_get_story_names_open_trip(rider, guide):
    trip = await create_trip(guide)
    story = await get_story(rider, await create_story(guide, tripId=trip["id"]))
    assert story["trip"] == {"id": trip["id"], "title": trip["title"]}


async def test_list_stories_names_closed_trip_only_to_those_who_see_it(rider, guide):
    trip = await create_trip(guide, visibility="link")
    await create_story(guide, tripId=trip["id"])
    responses = [await viewer.get("/stories") for viewer in (guide, rider)]
    assert [trip["id"] in response.text for response in responses] == [True, False]


async def test_get_story_returns_404_for_blocked_author(resources, rider, guide):
    story = await create_story(guide)
    await create_block(resources, blocker=rider, blocked=guide)
    assert (await get_story(rider, story))["code"] == "not_found"


async def test_like_story_counts_once_when_repeated_concurrently(rider, guide):
    story = await create_story(guide)
    await asyncio.gather(*(rider.put(f"/stories/{story['id']}/like") for _ in range(3)))
    story = await get_story(rider, story)
    assert (story["likeCount"], story["isLiked"]) == (1, True)


async def test_unlike_story_removes_only_own_like(rider, guide):
    story = await create_story(guide)
    for user in (rider, guide):
        await user.put(f"/stories/{story['id']}/like")
    await rider.delete(f"/stories/{story['id']}/like")
    story = await get_story(rider, story)
    assert (story["likeCount"], story["isLiked"]) == (1, False)


async def test_like_story_returns_404_for_unknown_story(rider):
    assert (await rider.put(f"/stories/{uuid4()}/like")).status_code == 404


async def test_delete_story_releases_photos(resources, rider, guide):
    story = await create_story(rider)
    await create_comment(guide, story)
    await rider.delete(f"/stories/{story['id']}")
    assert await list_referenced_urls(resources) == []


async def test_delete_story_succeeds_when_repeated(rider):
    story = await create_story(rider)
    responses = [await rider.delete(f"/stories/{story['id']}") for _ in range(2)]
    assert [response.status_code for response in responses] == [204, 204]


async def test_delete_story_returns_403_for_another_user(rider, guide):
    story = await create_story(guide)
    assert (await rider.delete(f"/stories/{story['id']}")).status_code == 403


async def test_list_stories_shows_badge_of_guide_only(rider, guide):
    await create_trip(guide)
    await create_story(guide)
    await create_story(rider)
    assert [story["authorBadge"] for story in await rider.list_items("/stories")] == [None, "guide"]
