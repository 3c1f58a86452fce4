from uuid import UUID

from sqlalchemy import delete, or_, select

from koleya.chats.delivery import append_message, list_recipient_ids, lock_chat, serialize_message
from koleya.chats.membership import delete_chat
from koleya.chats.models import MESSAGE_SUBJECT_TYPE, Chat, Message
from koleya.chats.queries import get_membership
from koleya.chats.schemas import ChatMessage, MessageReference, MessageSend
from koleya.chats.service import mark_chat_read
from koleya.core.errors import ConflictError, ForbiddenError, NotFoundError
from koleya.core.realtime import emit_to_users
from koleya.core.resources import Session
from koleya.media.models import Media
from koleya.media.service import clear_media_references, set_media_references


async def attach_photo(
    session: Session, sender_id: UUID, message_id: UUID, url: str
) -> dict[str, object]:
    """Reference the upload and return its columns, with the stored size in place of the sent."""
    await set_media_references(
        session,
        owner_id=sender_id,
        subject_type=MESSAGE_SUBJECT_TYPE,
        subject_id=message_id,
        urls=[url],
    )
    media = (await session.scalars(select(Media).where(Media.url == url))).one()
    return {"photo_url": url, "width": media.width, "height": media.height}


async def send_message(session: Session, sender_id: UUID, request: MessageSend) -> ChatMessage:
    """Store and deliver a message. A repeated `id` returns the stored one and emits nothing."""
    chat = await lock_chat(session, request.chat_id)
    if chat is None:
        raise NotFoundError("Chat")
    membership = await get_membership(session, sender_id, chat.id)
    if existing := await session.get(Message, request.id):
        if (existing.sender_id, existing.chat_id) != (sender_id, chat.id):
            raise ConflictError("id_conflict", f"id {request.id} is already in use")
        return await serialize_message(session, existing)
    if membership["is_sending_blocked"]:
        raise ForbiddenError("chat_blocked", "One user of this direct chat has blocked the other")

    values = {"id": request.id, "sender_id": sender_id, "text": request.text or None}
    photo = (
        await attach_photo(session, sender_id, request.id, request.photo_url)
        if request.photo_url
        else {}
    )
    message = await append_message(session, chat, **values, **photo)
    await mark_chat_read(session, sender_id, chat.id, message.sequence)
    return message


async def delete_message(session: Session, message: Message) -> None:
    """Delete `message` for every member. The caller checks the permission."""
    await clear_media_references(session, MESSAGE_SUBJECT_TYPE, [message.id])
    await session.delete(message)
    recipient_ids = await list_recipient_ids(session, message.chat_id)
    payload = MessageReference(id=message.id, chat_id=message.chat_id)
    emit_to_users(session, recipient_ids, "message:deleted", payload)


async def delete_message_as_member(
    session: Session, viewer_id: UUID, chat_id: UUID, message_id: UUID
) -> None:
    membership = await get_membership(session, viewer_id, chat_id)
    message = await session.get(Message, message_id, with_for_update=True)
    if message is None or message.chat_id != chat_id:
        return
    if message.sender_id != viewer_id and not membership["can_moderate"]:
        raise ForbiddenError("forbidden", "Only the sender or a chat moderator deletes a message")
    await delete_message(session, message)


async def delete_user_messages(session: Session, user_id: UUID) -> None:
    """Erase a user's messages and direct chats, with the other side's photos in those chats."""
    is_direct_chat = or_(Chat.first_user_id == user_id, Chat.second_user_id == user_id)
    # One at a time, so that the other user's open app drops each chat at once.
    for chat_id in await session.scalars(select(Chat.id).where(is_direct_chat)):
        await delete_chat(session, chat_id)
    own_message_ids = select(Message.id).where(Message.sender_id == user_id)
    await clear_media_references(session, MESSAGE_SUBJECT_TYPE, own_message_ids)
    await session.execute(delete(Message).where(Message.sender_id == user_id))
