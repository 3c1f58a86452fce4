import asyncio
from uuid import uuid4

import pytest

from tests.builders.notifications import list_notification_kinds


async def get_profile(viewer, user):
    return (await viewer.get(f"/users/{user.id}")).raise_for_status().json()


async def test_get_user_omits_phone(rider, guide):
    assert guide.phone not in (await rider.get(f"/users/{guide.id}")).text


async def test_get_user_returns_404_for_unknown_id(rider):
    assert (await rider.get(f"/users/{uuid4()}")).status_code == 404


async def test_follow_user_counts_once_when_repeated(rider, guide):
    for _ in range(2):
        await rider.put(f"/users/{guide.id}/follow")
    profile = await get_profile(rider, guide)
    assert (profile["isFollowed"], profile["followerCount"]) == (True, 1)


async def test_unfollow_user_removes_follower(rider, guide):
    await rider.put(f"/users/{guide.id}/follow")
    await rider.delete(f"/users/{guide.id}/follow")
    assert await guide.list_ids("/me/followers") == []


@pytest.mark.parametrize("relation", ["follow", "block"])
async def test_relation_to_self_returns_403(rider, relation):
    assert (await rider.put(f"/users/{rider.id}/{relation}")).status_code == 403


@pytest.mark.parametrize("relation", ["follow", "block"])
async def test_relation_to_unknown_user_returns_404(rider, relation):
    assert (await rider.put(f"/users/{uuid4()}/{relation}")).status_code == 404


async def test_follow_user_returns_403_when_blocked(rider, guide):
    await guide.put(f"/users/{rider.id}/block")
    assert (await rider.put(f"/users/{guide.id}/follow")).json()["code"] == "follow_refused"


async def test_block_user_ends_follows_both_ways(rider, guide):
    await rider.put(f"/users/{guide.id}/follow")
    await guide.put(f"/users/{rider.id}/follow")
    await rider.put(f"/users/{guide.id}/block")
    profile = await get_profile(rider, guide)
    assert (profile["followerCount"], profile["followingCount"]) == (0, 0)


async def test_block_user_ends_concurrent_follows(guide, sign_up):
    riders = [await sign_up() for _ in range(5)]
    follows = [rider.put(f"/users/{guide.id}/follow") for rider in riders]
    blocks = [guide.put(f"/users/{rider.id}/block") for rider in riders]
    await asyncio.gather(*follows, *blocks)
    assert await guide.list_ids("/me/followers") == []


async def test_get_user_marks_block_for_blocker_only(rider, guide):
    await rider.put(f"/users/{guide.id}/block")
    profiles = [await get_profile(rider, guide), await get_profile(guide, rider)]
    assert [(profile["isBlocked"], profile["canContact"]) for profile in profiles] == [
        (True, False),
        (False, False),
    ]


async def test_unblock_user_keeps_other_blocks(rider, guide, sign_up):
    other_user = await sign_up()
    await rider.put(f"/users/{guide.id}/block")
    await rider.put(f"/users/{other_user.id}/block")
    await rider.delete(f"/users/{guide.id}/block")
    assert await rider.list_ids("/me/blocks") == [other_user.id]


async def test_list_followers_marks_those_followed_back(rider, guide, sign_up):
    await (await sign_up()).put(f"/users/{guide.id}/follow")
    await rider.put(f"/users/{guide.id}/follow")
    await guide.put(f"/users/{rider.id}/follow")
    assert [item["isFollowed"] for item in await guide.list_items("/me/followers")] == [True, False]


async def test_list_followed_users_pages_newest_first(rider, sign_up):
    users = [await sign_up() for _ in range(3)]
    for user in users:
        await rider.put(f"/users/{user.id}/follow")
    first_page = (await rider.get("/me/following", params={"limit": 2})).json()
    remaining_items = await rider.list_items("/me/following", cursor=first_page["nextCursor"])
    listed_ids = [item["id"] for item in first_page["items"] + remaining_items]
    assert listed_ids == [user.id for user in reversed(users)]


async def test_follow_user_notifies_once_when_toggled(rider, guide):
    for method in ("PUT", "PUT", "DELETE", "PUT"):
        await rider.request(method, f"/users/{guide.id}/follow")
    assert await list_notification_kinds(guide) == ["new_follower"]


async def test_block_user_invalidates_cache_tag_of_every_content_list(api):
    paths = api.openapi()["paths"]
    block_tags = set(paths["/users/{id}/block"]["put"]["tags"])
    reads = [operations["get"] for operations in paths.values() if "get" in operations]
    stale_lists = {
        read["operationId"]
        for read in reads
        if "Page_" in str(read["responses"]) and block_tags.isdisjoint(read["tags"])
    }
    assert stale_lists == {"list_devices", "list_regions"}
