import pytest

from koleya.core.models import get_utc_now
from koleya.stories.models import Story
from tests.builders.records import update_record
from tests.builders.stories import create_story
from tests.builders.users import create_block


async def get_page(viewer, **params):
    page = (await viewer.get("/stories", params=params)).raise_for_status().json()
    return [story["id"] for story in page["items"]], page["nextCursor"]


async def list_all_ids(viewer, **params):
    ids, cursor = await get_page(viewer, **params)
    return ids + (await list_all_ids(viewer, **params | {"cursor": cursor}) if cursor else [])


@pytest.mark.parametrize("limit", [1, 2, 4, 20])
async def test_list_stories_pages_own_and_followed_first_then_others(rider, guide, sign_up, limit):
    stranger = await sign_up()
    await rider.put(f"/users/{guide.id}/follow")
    authors = [guide, stranger, rider, stranger, guide, guide, stranger]
    ids = [(await create_story(author))["id"] for author in authors]
    assert await list_all_ids(rider, limit=limit) == [ids[i] for i in (5, 4, 2, 0, 6, 3, 1)]


async def test_list_stories_pages_equal_timestamps_without_gaps(resources, rider, guide):
    ids = [(await create_story(author))["id"] for author in (rider, rider, guide, guide)]
    created_at = get_utc_now()
    for story_id in ids:
        await update_record(resources, Story, story_id, created_at=created_at)
    assert sorted(await list_all_ids(rider, limit=1)) == sorted(ids)


async def test_list_stories_has_no_gap_after_follow_between_pages(rider, guide):
    oldest, newest = await create_story(guide), await create_story(guide)
    first_ids, cursor = await get_page(rider, limit=1)
    await rider.put(f"/users/{guide.id}/follow")
    assert first_ids + await list_all_ids(rider, cursor=cursor) == [newest["id"], oldest["id"]]


async def test_list_stories_has_no_repeat_after_post_between_pages(rider, guide):
    oldest, _ = await create_story(guide), await create_story(guide)
    _, cursor = await get_page(rider, limit=1)
    await create_story(guide)
    assert await list_all_ids(rider, cursor=cursor) == [oldest["id"]]


@pytest.mark.parametrize("is_followed", [True, False])
async def test_list_stories_hides_blocked_author(resources, rider, guide, is_followed):
    await create_story(guide)
    if is_followed:
        await rider.put(f"/users/{guide.id}/follow")
    await create_block(resources, blocker=rider, blocked=guide)
    assert await rider.list_ids("/stories") == []


async def test_list_stories_returns_422_for_malformed_cursor(rider):
    assert (await rider.get("/stories", params={"cursor": "W10="})).status_code == 422
