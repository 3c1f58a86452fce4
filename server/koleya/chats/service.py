from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from koleya.chats.membership import add_chat_member
from koleya.chats.models import Chat, ChatKind, ChatMember
from koleya.chats.queries import get_membership
from koleya.core.errors import InvalidFieldError
from koleya.core.resources import Session
from koleya.users.service import get_user


async def get_or_create_direct_chat(session: Session, viewer_id: UUID, peer_id: UUID) -> UUID:
    if peer_id == viewer_id:
        raise InvalidFieldError("userId", "invalid", "userId must differ from the caller's id")
    await get_user(session, peer_id)
    first_user_id, second_user_id = sorted([viewer_id, peer_id])
    pair = {"first_user_id": first_user_id, "second_user_id": second_user_id}
    await session.execute(
        insert(Chat).values(kind=ChatKind.DIRECT, **pair).on_conflict_do_nothing()
    )
    chat_id = (await session.scalars(select(Chat.id).filter_by(**pair))).one()
    for user_id in pair.values():
        await add_chat_member(session, chat_id, user_id)
    return chat_id


async def update_membership(
    session: Session, viewer_id: UUID, chat_id: UUID, **values: object
) -> None:
    await get_membership(session, viewer_id, chat_id)
    await session.execute(
        update(ChatMember).filter_by(user_id=viewer_id, chat_id=chat_id).values(**values)
    )


async def mark_chat_read(session: Session, viewer_id: UUID, chat_id: UUID, sequence: int) -> None:
    """Move the read position forward to `sequence`, at most to the last message."""
    last_sequence = select(Chat.last_sequence).where(Chat.id == chat_id).scalar_subquery()
    position = func.greatest(ChatMember.last_read_sequence, func.least(sequence, last_sequence))
    await update_membership(session, viewer_id, chat_id, last_read_sequence=position)
