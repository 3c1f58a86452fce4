from uuid import UUID, uuid4

import pytest

from koleya.chats.membership import delete_chat
from koleya.chats.messages import delete_user_messages
from tests.builders.chats import (
    create_group_chat,
    create_message,
    list_message_texts,
    open_direct_chat,
)
from tests.builders.media import list_referenced_urls, upload_photo
from tests.builders.users import create_block


@pytest.fixture
async def chat_id(resources, rider, guide):
    return await create_group_chat(resources, rider, moderator=guide)


async def count_unread(rider):
    return (await rider.get("/chats/unread-count")).json()["count"]


async def test_direct_chat_is_the_same_from_both_sides(rider, guide):
    assert await open_direct_chat(rider, guide) == await open_direct_chat(guide, rider)


async def test_direct_chat_is_titled_after_peer(rider, guide):
    chat_id = await open_direct_chat(rider, guide)
    titles = [(await user.get(f"/chats/{chat_id}")).json()["title"] for user in (rider, guide)]
    assert titles == ["Andrey", "Ivan"]


async def test_direct_chat_with_self_returns_422(rider):
    assert (await rider.post("/chats/direct", json={"userId": rider.id})).status_code == 422


async def test_direct_chat_with_unknown_user_returns_404(rider):
    assert (await rider.post("/chats/direct", json={"userId": str(uuid4())})).status_code == 404


async def test_list_omits_direct_chat_without_messages(rider, guide):
    await open_direct_chat(rider, guide)
    assert await guide.list_items("/chats") == []


async def test_list_omits_direct_chat_with_blocked_user(resources, rider, guide):
    await create_message(resources, rider, await open_direct_chat(rider, guide))
    await create_block(resources, blocker=guide, blocked=rider)
    assert await guide.list_items("/chats") == []


async def test_list_shows_last_message_and_unread_count(resources, chat_id, rider, guide):
    await create_message(resources, guide, chat_id, "First")
    await create_message(resources, guide, chat_id, "Second")
    [chat] = await rider.list_items("/chats")
    assert (chat["lastMessage"]["text"], chat["unreadCount"]) == ("Second", 2)


async def test_list_pages_by_latest_activity(resources, chat_id, rider):
    newer_chat_id = await create_group_chat(resources, rider)
    await create_message(resources, rider, chat_id)
    first_page = (await rider.get("/chats", params={"limit": 1})).json()
    second_page_ids = await rider.list_ids("/chats", cursor=first_page["nextCursor"])
    assert [first_page["items"][0]["id"], *second_page_ids] == [chat_id, newer_chat_id]


async def test_detail_counts_members_and_names_moderators(chat_id, rider, guide):
    chat = (await rider.get(f"/chats/{chat_id}")).json()
    assert (chat["memberCount"], chat["moderatorIds"]) == (2, [guide.id])


@pytest.mark.parametrize(("method", "path"), [("GET", ""), ("GET", "/messages"), ("PUT", "/mute")])
async def test_non_member_gets_404(chat_id, sign_up, method, path):
    response = await (await sign_up()).request(method, f"/chats/{chat_id}{path}")
    assert response.status_code == 404


@pytest.mark.parametrize(("params", "expected"), [({}, "54321"), ({"after": 1}, "2345")])
async def test_messages_page_until_none_is_missing(resources, chat_id, rider, params, expected):
    for text in "12345":
        await create_message(resources, rider, chat_id, text)
    texts, cursor = "", ""
    while cursor is not None:
        query = params | {"limit": 2, "cursor": cursor}
        page = (await rider.get(f"/chats/{chat_id}/messages", params=query)).json()
        texts += "".join(item["text"] for item in page["items"])
        cursor = page["nextCursor"]
    assert texts == expected


async def test_messages_refuse_oversized_after(chat_id, rider):
    assert (await rider.get(f"/chats/{chat_id}/messages?after={2**63}")).status_code == 422


async def test_block_hides_messages_and_their_unread_count(resources, chat_id, rider, guide):
    await create_message(resources, guide, chat_id)
    await create_block(resources, blocker=rider, blocked=guide)
    assert (await list_message_texts(rider, chat_id), await count_unread(rider)) == ([], 0)


async def test_own_message_is_not_unread(resources, chat_id, rider):
    await create_message(resources, rider, chat_id)
    assert await count_unread(rider) == 0


async def test_read_position_never_moves_back(resources, chat_id, rider, guide):
    for _ in range(3):
        await create_message(resources, guide, chat_id)
    for sequence in (2, 1):
        await rider.put(f"/chats/{chat_id}/read", json={"sequence": sequence})
    assert await count_unread(rider) == 1


async def test_read_position_stops_at_last_message(resources, chat_id, rider, guide):
    await rider.put(f"/chats/{chat_id}/read", json={"sequence": 1_000})
    await create_message(resources, guide, chat_id)
    assert await count_unread(rider) == 1


async def test_muted_chat_is_left_out_of_total(resources, chat_id, rider, guide):
    await create_message(resources, guide, chat_id)
    await rider.put(f"/chats/{chat_id}/mute")
    muted_count = await count_unread(rider)
    await rider.delete(f"/chats/{chat_id}/mute")
    assert (muted_count, await count_unread(rider)) == (0, 1)


async def test_sender_can_repeat_deletion(resources, chat_id, rider):
    url = f"/chats/{chat_id}/messages/{await create_message(resources, rider, chat_id)}"
    status_codes = [(await rider.delete(url)).status_code for _ in range(2)]
    assert (status_codes, await list_message_texts(rider, chat_id)) == ([204, 204], [])


async def test_member_cannot_delete_message_of_another(resources, chat_id, rider, guide):
    message_id = await create_message(resources, guide, chat_id)
    assert (await rider.delete(f"/chats/{chat_id}/messages/{message_id}")).status_code == 403


async def test_moderator_cannot_delete_message_of_another_chat(resources, chat_id, rider, guide):
    other_chat_id = await create_group_chat(resources, rider)
    message_id = await create_message(resources, rider, other_chat_id)
    await guide.delete(f"/chats/{chat_id}/messages/{message_id}")
    assert await list_message_texts(rider, other_chat_id) == ["Hello"]


async def test_delete_message_releases_photo(resources, chat_id, rider):
    message_id = await create_message(
        resources, rider, chat_id, photo_url=await upload_photo(rider)
    )
    await rider.delete(f"/chats/{chat_id}/messages/{message_id}")
    assert await list_referenced_urls(resources) == []


async def test_delete_chat_releases_photos(resources, chat_id, rider):
    await create_message(resources, rider, chat_id, photo_url=await upload_photo(rider))
    async with resources.open_transaction() as session:
        await delete_chat(session, UUID(chat_id))
    assert await list_referenced_urls(resources) == []


async def test_delete_user_messages_releases_photos_of_direct_chats(resources, rider, guide):
    chat_id = await open_direct_chat(rider, guide)
    await create_message(resources, guide, chat_id, photo_url=await upload_photo(guide))
    async with resources.open_transaction() as session:
        await delete_user_messages(session, UUID(rider.id))
    assert await list_referenced_urls(resources) == []
