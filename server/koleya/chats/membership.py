"""What trips, clubs and profiles call to keep their chats in step, in their own transaction."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import Boolean, Uuid, bindparam, delete, exists, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from koleya.chats.delivery import append_message, list_recipient_ids, lock_chat
from koleya.chats.models import (
    MESSAGE_SUBJECT_TYPE,
    Chat,
    ChatKind,
    ChatMember,
    Message,
    SystemEvent,
)
from koleya.chats.schemas import ChatReference
from koleya.chats.unread import count_unread
from koleya.core.database import execute_statement, fetch_values
from koleya.core.errors import ConflictError
from koleya.core.realtime import emit_to_users
from koleya.core.resources import Session
from koleya.media.service import clear_media_references
from koleya.regions.models import Region

__all__ = [
    "ChatKind",
    "SystemEvent",
    "add_chat_member",
    "count_unread",
    "create_chat",
    "delete_chat",
    "post_system_message",
    "remove_chat_member",
    "rename_chat",
    "set_region_chats",
]

MEMBER_ID = bindparam("member_id", type_=Uuid)
MEMBER_CHAT_ID = bindparam("member_chat_id", type_=Uuid)
IS_MODERATOR = bindparam("is_moderator", type_=Boolean)

INSERT_CHAT = insert(Chat).on_conflict_do_nothing()
SELECT_GROUP_KIND = select(Chat.kind).where(
    Chat.id == bindparam("ref_id"), ~exists().where(Region.id == Chat.id)
)
UPSERT_MEMBER = (
    insert(ChatMember)
    .values(
        chat_id=MEMBER_CHAT_ID,
        user_id=MEMBER_ID,
        can_moderate=IS_MODERATOR,
        last_read_sequence=select(Chat.last_sequence)
        .where(Chat.id == MEMBER_CHAT_ID)
        .scalar_subquery(),
    )
    .on_conflict_do_update(
        index_elements=[ChatMember.user_id, ChatMember.chat_id],
        set_={"can_moderate": IS_MODERATOR},
    )
)
DELETE_MEMBER = (
    delete(ChatMember)
    .where(ChatMember.chat_id == MEMBER_CHAT_ID, ChatMember.user_id == MEMBER_ID)
    .returning(ChatMember.user_id)
)


async def create_chat(session: Session, kind: ChatKind, ref_id: UUID, title: str) -> None:
    """Create the chat of a trip or a club. Repeating the call changes nothing.

    Call it when the record is inserted, even as a draft: clients choose `ref_id`, and this
    refuses one that would give access to another chat.
    """
    await execute_statement(session, INSERT_CHAT, id=ref_id, kind=kind, title=title)
    if await fetch_values(session, SELECT_GROUP_KIND, ref_id=ref_id) != [kind]:
        raise ConflictError("id_conflict", f"id {ref_id} is already in use")


async def rename_chat(session: Session, chat_id: UUID, title: str) -> None:
    await session.execute(update(Chat).where(Chat.id == chat_id).values(title=title))


async def delete_chat(session: Session, chat_id: UUID) -> None:
    member_ids = await list_recipient_ids(session, chat_id)
    emit_to_users(session, member_ids, "chat:removed", ChatReference(chat_id=chat_id))
    message_ids = select(Message.id).where(Message.chat_id == chat_id)
    await clear_media_references(session, MESSAGE_SUBJECT_TYPE, message_ids)
    await session.execute(delete(Chat).where(Chat.id == chat_id))


async def add_chat_member(
    session: Session, chat_id: UUID, user_id: UUID, *, can_moderate: bool = False
) -> None:
    """Add a member, for whom earlier messages count as read, or update `can_moderate`."""
    await execute_statement(
        session, UPSERT_MEMBER, member_chat_id=chat_id, member_id=user_id, is_moderator=can_moderate
    )


async def remove_chat_member(session: Session, chat_id: UUID, user_id: UUID) -> None:
    removed_ids = await fetch_values(
        session, DELETE_MEMBER, member_chat_id=chat_id, member_id=user_id
    )
    emit_to_users(session, removed_ids, "chat:removed", ChatReference(chat_id=chat_id))


async def set_region_chats(session: Session, user_id: UUID, region_ids: Sequence[UUID]) -> None:
    """Make `user_id` a member of exactly the region chats of `region_ids`."""
    regions = (
        select(Region.id, literal(ChatKind.REGION.value), Region.name)
        .where(Region.id.in_(region_ids))
        .order_by(Region.id)
    )
    await session.execute(
        insert(Chat).from_select(["id", "kind", "title"], regions).on_conflict_do_nothing()
    )
    chats = select(literal(user_id), Chat.id, Chat.last_sequence).where(Chat.id.in_(region_ids))
    await session.execute(
        insert(ChatMember)
        .from_select(["user_id", "chat_id", "last_read_sequence"], chats)
        .on_conflict_do_nothing()
    )
    former_chat_ids = await session.scalars(
        select(Chat.id)
        .join(ChatMember)
        .where(
            ChatMember.user_id == user_id, Chat.kind == ChatKind.REGION, Chat.id.not_in(region_ids)
        )
    )
    for chat_id in former_chat_ids:
        await remove_chat_member(session, chat_id, user_id)


async def post_system_message(
    session: Session, chat_id: UUID, event: SystemEvent, detail: str = ""
) -> None:
    """Post a message without a sender. `SystemEvent` gives the format of `detail`."""
    chat = await lock_chat(session, chat_id)
    if chat is not None:
        await append_message(session, chat, id=uuid4(), system_event=event, text=detail or None)
