"""Appends messages to a chat and delivers events to its current members."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Text, Uuid, bindparam, cast, func, select

from koleya.chats.models import Chat, ChatMember, Message
from koleya.chats.queries import CHAT_ID
from koleya.chats.schemas import ChatMessage
from koleya.core.database import fetch_values, insert_once
from koleya.core.realtime import emit_to_users
from koleya.core.resources import Session
from koleya.users.access import has_blocked
from koleya.users.models import User
from koleya.users.schemas import UserSummary

LOCK_CHAT = (
    select(Chat)
    .where(Chat.id == CHAT_ID)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)

# One array of text: a region chat has thousands of members, and a UUID object for each is slow.
RECIPIENT_IDS = select(cast(ChatMember.user_id, Text)).where(
    ChatMember.chat_id == CHAT_ID,
    ~has_blocked(ChatMember.user_id, bindparam("sender_id", type_=Uuid)),
)
SELECT_RECIPIENT_IDS = select(func.array(RECIPIENT_IDS.scalar_subquery()))


async def lock_chat(session: Session, chat_id: UUID) -> Chat | None:
    """Lock the chat until the commit, so that messages become visible in sequence order."""
    return await session.scalar(LOCK_CHAT, {"chat_id": chat_id})


async def list_recipient_ids(
    session: Session, chat_id: UUID, sender_id: UUID | None = None
) -> Iterable[str]:
    arrays: list[list[str]] = await fetch_values(
        session, SELECT_RECIPIENT_IDS, chat_id=chat_id, sender_id=sender_id
    )
    return arrays[0]


async def serialize_message(session: Session, message: Message) -> ChatMessage:
    sender = await session.get(User, message.sender_id) if message.sender_id else None
    columns = {column.key: getattr(message, column.key) for column in Message.__table__.columns}
    return ChatMessage(**columns, sender=UserSummary.model_validate(sender) if sender else None)


async def append_message(session: Session, chat: Chat, **values: Any) -> ChatMessage:
    """Store a message in the locked `chat`, and emit `message:new` after the commit."""
    values |= {"chat_id": chat.id, "sequence": chat.last_sequence + 1}
    message, _ = await insert_once(session, Message, values, owner_column="chat_id")
    chat.last_sequence = message.sequence
    chat.active_at = message.created_at
    payload = await serialize_message(session, message)
    recipient_ids = await list_recipient_ids(session, chat.id, message.sender_id)
    emit_to_users(session, recipient_ids, "message:new", payload)
    return payload
