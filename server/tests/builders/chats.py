from uuid import UUID, uuid4

from koleya.chats.membership import ChatKind, add_chat_member, create_chat
from koleya.chats.messages import send_message
from koleya.chats.schemas import MessageSend


async def create_group_chat(resources, *members, moderator=None):
    chat_id = uuid4()
    async with resources.open_transaction() as session:
        await create_chat(session, ChatKind.TRIP, chat_id, "Ladoga skerries")
        for member in members:
            await add_chat_member(session, chat_id, UUID(member.id))
        if moderator:
            await add_chat_member(session, chat_id, UUID(moderator.id), can_moderate=True)
    return str(chat_id)


async def open_direct_chat(rider, peer):
    response = await rider.post("/chats/direct", json={"userId": peer.id})
    return response.raise_for_status().json()["id"]


async def create_message(resources, sender, chat_id, text="Hello", **fields):
    """Store a message as `message:send` does, and return its id."""
    request = MessageSend(chat_id=chat_id, text=text, **fields)
    async with resources.open_transaction() as session:
        return str((await send_message(session, UUID(sender.id), request)).id)


async def list_message_texts(rider, chat_id, **params):
    return [item["text"] for item in await rider.list_items(f"/chats/{chat_id}/messages", **params)]
