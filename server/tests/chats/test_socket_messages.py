import asyncio
from uuid import UUID, uuid4

import pytest

from koleya.chats.membership import remove_chat_member
from tests.builders.chats import create_group_chat, list_message_texts, open_direct_chat
from tests.builders.media import upload_photo
from tests.builders.notifications import send_notification
from tests.builders.users import create_block


@pytest.fixture
async def chat_id(resources, rider, guide):
    return await create_group_chat(resources, rider, moderator=guide)


async def remove_member(resources, chat_id, member):
    async with resources.open_transaction() as session:
        await remove_chat_member(session, UUID(chat_id), UUID(member.id))


async def test_message_reaches_member_on_another_process(connect, chat_id, rider, guide):
    sender, recipient = await connect(rider, 0), await connect(guide, 1)
    acknowledgement = await sender.send_message(chat_id, text="Привет")
    assert await recipient.receive("message:new") == acknowledgement["message"]


async def test_send_accepts_message_without_id(connect, chat_id, rider):
    socket = await connect(rider)
    acknowledgement = await socket.call("message:send", {"chatId": chat_id, "text": "Hi"})
    assert acknowledgement["message"]["sequence"] == 1


async def test_retry_stores_one_message_and_same_text_stores_another(connect, chat_id, rider):
    message_id = str(uuid4())
    for process_index in (0, 1):
        socket = await connect(rider, process_index)
        await socket.send_message(chat_id, id=message_id, text="On my way")
    texts_after_retry = await list_message_texts(rider, chat_id)
    await socket.send_message(chat_id, text="On my way")
    assert (len(texts_after_retry), len(await list_message_texts(rider, chat_id))) == (1, 2)


async def test_concurrent_sends_get_consecutive_sequences(connect, chat_id, rider, guide):
    sockets = [await connect(rider, 0), await connect(guide, 1)] * 5
    results = await asyncio.gather(*(socket.send_message(chat_id, text="Go") for socket in sockets))
    assert sorted(result["message"]["sequence"] for result in results) == list(range(1, 11))


async def test_messages_of_one_socket_keep_their_order(connect, chat_id, rider):
    socket = await connect(rider)
    texts = [str(index) for index in range(10)]
    for text in texts:
        await socket.client.emit("message:send", {"chatId": chat_id, "text": text})
    assert [(await socket.receive("message:new"))["text"] for _ in texts] == texts


async def test_send_refuses_id_of_another_user(connect, chat_id, rider, guide):
    message = (await (await connect(rider)).send_message(chat_id, text="Mine"))["message"]
    result = await (await connect(guide)).send_message(chat_id, id=message["id"], text="Mine")
    assert result["error"]["code"] == "id_conflict"


@pytest.mark.parametrize("text", [None, "", " \n ", "x" * 4_001, "a\x00b", "\ud800", 7])
async def test_send_refuses_invalid_text(connect, chat_id, rider, text):
    result = await (await connect(rider)).send_message(chat_id, text=text)
    assert result["error"]["code"] == "validation_failed"


@pytest.mark.parametrize("data", [None, "text", [], {"chatId": "1", "text": "Hi"}])
async def test_send_refuses_malformed_payload(connect, rider, data):
    result = await (await connect(rider)).call("message:send", data)
    assert result["error"]["code"] == "validation_failed"


async def test_photo_message_has_stored_size(connect, chat_id, rider):
    url = await upload_photo(rider)
    result = await (await connect(rider)).send_message(chat_id, photoUrl=url, width=1, height=1)
    assert (result["message"]["width"], result["message"]["height"]) == (80, 60)


async def test_send_refuses_upload_of_another_user(connect, chat_id, rider, guide):
    result = await (await connect(rider)).send_message(chat_id, photoUrl=await upload_photo(guide))
    assert result["error"]["code"] == "photo_not_found"


async def test_send_is_rate_limited(connect, chat_id, rider):
    socket = await connect(rider)
    results = [await socket.send_message(chat_id, text="Go") for _ in range(61)]
    assert [result["error"]["code"] for result in results if "error" in result] == ["rate_limited"]


async def test_blocked_sender_receives_message_error(connect, resources, rider, guide):
    chat_id = await open_direct_chat(rider, guide)
    await create_block(resources, blocker=guide, blocked=rider)
    socket = await connect(rider)
    await socket.send_message(chat_id, text="Hi")
    error = await socket.receive("message:error")
    assert (error["code"], error["chatId"]) == ("chat_blocked", chat_id)


async def test_blocker_cannot_send_direct_message(connect, resources, rider, guide):
    chat_id = await open_direct_chat(rider, guide)
    await create_block(resources, blocker=guide, blocked=rider)
    result = await (await connect(guide)).send_message(chat_id, text="Hi")
    assert result["error"]["code"] == "chat_blocked"


async def test_blocker_receives_no_group_message(connect, resources, chat_id, rider, guide):
    await create_block(resources, blocker=guide, blocked=rider)
    blocked_socket, blocker_socket = await connect(rider), await connect(guide)
    await blocked_socket.send_message(chat_id, text="Hidden")
    await blocker_socket.send_message(chat_id, text="Shown")
    assert (await blocker_socket.receive("message:new"))["text"] == "Shown"


async def test_removed_member_stops_receiving(connect, resources, chat_id, rider, guide):
    removed_socket, guide_socket = await connect(rider, 0), await connect(guide, 1)
    await removed_socket.call("chat:join", {"chatId": chat_id})
    await remove_member(resources, chat_id, rider)
    await guide_socket.send_message(chat_id, text="Members only")
    # Redis delivers in order, so the message would have arrived before this notification.
    await send_notification(resources, rider)
    await removed_socket.receive("notification:new")
    assert removed_socket.events["message:new"].empty()


async def test_removed_member_cannot_send(connect, resources, chat_id, rider):
    socket = await connect(rider)
    await remove_member(resources, chat_id, rider)
    assert (await socket.send_message(chat_id, text="Hi"))["error"]["code"] == "not_found"


async def test_removed_member_receives_chat_removed(connect, resources, chat_id, rider):
    socket = await connect(rider)
    await remove_member(resources, chat_id, rider)
    assert await socket.receive("chat:removed") == {"chatId": chat_id}


async def test_join_is_refused_for_non_member(connect, chat_id, sign_up):
    result = await (await connect(await sign_up())).call("chat:join", {"chatId": chat_id})
    assert result["error"]["code"] == "not_found"


async def test_deletion_reaches_other_members(connect, chat_id, rider, guide):
    socket = await connect(rider)
    message_id = (await socket.send_message(chat_id, text="Oops"))["message"]["id"]
    await guide.delete(f"/chats/{chat_id}/messages/{message_id}")
    assert await socket.receive("message:deleted") == {"chatId": chat_id, "id": message_id}
