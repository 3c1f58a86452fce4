from uuid import UUID, uuid4

from koleya.chats.membership import ChatKind, add_chat_member, create_chat


async def create_group_chat(resources, *members, moderator=None):
    chat_id = uuid4()
    async with resources.open_transaction() as session:
        await create_chat(session, ChatKind.TRIP, chat_id, "Ladoga skerries")
        for member in members:
            await add_chat_member(session, chat_id, UUID(member.id))
        if moderator:
            await add_chat_member(session, chat_id, UUID(moderator.id), can_moderate=True)
    return str(chat_id)
