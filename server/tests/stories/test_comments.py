import pytest
from sqlalchemy import select

from koleya.notifications.models import Notification
from koleya.stories.comments import MAXIMUM_DEPTH
from tests.builders.stories import create_comment, create_story, post_comment
from tests.builders.users import create_block


@pytest.fixture
async def story(guide):
    return await create_story(guide)


def get_comments_url(story):
    return f"/stories/{story['id']}/comments"


async def list_notifications(resources):
    async with resources.open_read_session() as session:
        notifications = await session.scalars(select(Notification))
        return sorted((item.kind.value, str(item.user_id)) for item in notifications)


async def test_list_comments_puts_each_reply_below_its_parent(rider, story):
    first = await create_comment(rider, story, text="1")
    await create_comment(rider, story, text="2")
    reply = await create_comment(rider, story, text="1.1", parentId=first["id"])
    await create_comment(rider, story, text="1.2", parentId=first["id"])
    await create_comment(rider, story, text="1.1.1", parentId=reply["id"])
    comments = await rider.list_items(get_comments_url(story))
    expected = [("1", 0), ("1.1", 1), ("1.1.1", 2), ("1.2", 1), ("2", 0)]
    assert [(comment["text"], comment["depth"]) for comment in comments] == expected


async def test_list_comments_pages_through_thread_past_maximum_depth(rider, story):
    ids = [(await create_comment(rider, story))["id"]]
    for _ in range(MAXIMUM_DEPTH + 3):
        ids.append((await create_comment(rider, story, parentId=ids[-1]))["id"])
    url = get_comments_url(story)
    cursor = (await rider.get(url, params={"limit": len(ids) - 2})).json()["nextCursor"]
    assert await rider.list_ids(url, cursor=cursor) == ids[-2:]


async def test_list_comments_hides_blocked_author_and_their_name(resources, rider, guide, story):
    hidden = await create_comment(rider, story)
    reply = await create_comment(guide, story, parentId=hidden["id"])
    await create_block(resources, blocker=guide, blocked=rider)
    comments = await guide.list_items(get_comments_url(story))
    assert [(item["id"], item["parentAuthorName"]) for item in comments] == [(reply["id"], None)]


async def test_get_story_does_not_count_comments_of_blocked_author(resources, rider, guide, story):
    await create_comment(rider, story)
    await create_comment(guide, story)
    await create_block(resources, blocker=guide, blocked=rider)
    assert (await guide.get(f"/stories/{story['id']}")).json()["commentCount"] == 1


async def test_create_comment_returns_403_when_blocked_by_author(resources, rider, guide, story):
    await create_block(resources, blocker=guide, blocked=rider)
    assert (await post_comment(rider, story)).json()["code"] == "comment_refused"


async def test_create_comment_returns_404_for_parent_on_another_story(rider, story):
    parent = await create_comment(rider, await create_story(rider))
    assert (await post_comment(rider, story, parentId=parent["id"])).status_code == 404


@pytest.mark.parametrize("text", ["  ", "a" * 4_001, "a\x00"])
async def test_create_comment_returns_422_for_invalid_text(rider, story, text):
    assert (await post_comment(rider, story, text=text)).status_code == 422


async def test_create_comment_notifies_once_when_repeated(resources, rider, guide, story):
    comment = await create_comment(rider, story)
    await create_comment(rider, story, id=comment["id"])
    assert await list_notifications(resources) == [("story_comment", guide.id)]


async def test_create_comment_notifies_author_of_parent(resources, rider, guide, story):
    parent = await create_comment(rider, story)
    await create_comment(guide, story, parentId=parent["id"])
    assert ("comment_reply", rider.id) in await list_notifications(resources)


async def test_create_comment_sends_one_notification_to_author_of_story_and_parent(
    resources, rider, guide, story
):
    parent = await create_comment(guide, story)
    await create_comment(rider, story, parentId=parent["id"])
    assert await list_notifications(resources) == [("comment_reply", guide.id)]


async def test_delete_comment_keeps_replies(rider, guide, story):
    parent = await create_comment(rider, story)
    reply = await create_comment(guide, story, parentId=parent["id"])
    await rider.delete(f"/comments/{parent['id']}")
    assert await rider.list_ids(get_comments_url(story)) == [reply["id"]]


async def test_delete_comment_deletes_notification_that_quotes_it(resources, rider, story):
    comment = await create_comment(rider, story)
    await rider.delete(f"/comments/{comment['id']}")
    assert await list_notifications(resources) == []


async def test_delete_comment_allows_author_of_story(rider, guide, story):
    comment = await create_comment(rider, story)
    await guide.delete(f"/comments/{comment['id']}")
    assert await rider.list_ids(get_comments_url(story)) == []


async def test_delete_comment_returns_403_for_another_user(rider, guide, story):
    comment = await create_comment(guide, story)
    assert (await rider.delete(f"/comments/{comment['id']}")).status_code == 403
