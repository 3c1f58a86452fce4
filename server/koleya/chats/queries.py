"""Reads of chats. Each statement is built once, because building costs more than executing."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import (
    DateTime,
    Integer,
    Uuid,
    bindparam,
    case,
    func,
    literal_column,
    or_,
    select,
    tuple_,
)
from sqlalchemy.orm import aliased

from koleya.chats import access
from koleya.chats.models import Chat, ChatKind, ChatMember, Message
from koleya.chats.schemas import MAXIMUM_SEQUENCE, SequenceNumber
from koleya.chats.unread import count_unread
from koleya.core.database import Row, build_json_object, fetch_row, fetch_rows, inline_enum
from koleya.core.errors import NotFoundError
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.users.models import User
from koleya.users.queries import select_user_summary

CHAT_ID = bindparam("chat_id", type_=Uuid)
ROW_LIMIT = bindparam("row_limit", type_=Integer, literal_execute=True)
IS_GROUP = Chat.kind != inline_enum(ChatKind.DIRECT)

Peer = aliased(User)
OtherMember = aliased(ChatMember)

MESSAGE_COLUMNS = (
    *Message.__table__.columns,
    case((User.id.is_not(None), select_user_summary())).label("sender"),
)
SELECT_MESSAGES = (
    select(*MESSAGE_COLUMNS)
    .outerjoin_from(Message, User)
    .where(Message.chat_id == CHAT_ID, access.IS_MESSAGE_VISIBLE)
    .limit(ROW_LIMIT)
)
SELECT_NEWER_MESSAGES = SELECT_MESSAGES.where(Message.sequence > bindparam("position")).order_by(
    Message.sequence
)
SELECT_OLDER_MESSAGES = SELECT_MESSAGES.where(Message.sequence < bindparam("position")).order_by(
    Message.sequence.desc()
)
LAST_MESSAGE = (
    select(build_json_object(**{column.name: column for column in MESSAGE_COLUMNS}))
    .outerjoin_from(Message, User)
    .where(Message.chat_id == Chat.id, access.IS_MESSAGE_VISIBLE)
    .correlate(Chat)
    .order_by(Message.sequence.desc())
    .limit(literal_column("1"))
    .scalar_subquery()
)

SELECT_CHATS = (
    select(
        Chat.id,
        Chat.kind,
        case((IS_GROUP, Chat.id)).label("ref_id"),
        func.coalesce(Peer.name, Chat.title).label("title"),
        case((Peer.id.is_not(None), select_user_summary(Peer))).label("peer"),
        ChatMember.is_muted,
        count_unread(Chat.id).label("unread_count"),
    )
    .join_from(Chat, ChatMember, access.IS_VIEWER_MEMBERSHIP)
    .outerjoin(Peer, Peer.id == access.PEER_ID)
)
SELECT_CHAT_PAGE = (
    SELECT_CHATS.add_columns(Chat.active_at, LAST_MESSAGE.label("last_message"))
    .where(
        or_(IS_GROUP, Chat.last_sequence > literal_column("0")),
        ~access.IS_PEER_BLOCKED,
        tuple_(Chat.active_at, Chat.id)
        < tuple_(
            bindparam("before_time", type_=DateTime(timezone=True)),
            bindparam("before_id", type_=Uuid),
        ),
    )
    .order_by(Chat.active_at.desc(), Chat.id.desc())
    .limit(ROW_LIMIT)
)
SELECT_DETAIL = SELECT_CHATS.add_columns(
    select(func.count()).where(OtherMember.chat_id == Chat.id).label("member_count"),
    func.array(
        select(OtherMember.user_id)
        .where(OtherMember.chat_id == Chat.id, OtherMember.can_moderate)
        # A region chat has no moderators, and its member list is the longest to read.
        .where(Chat.kind != inline_enum(ChatKind.REGION))
        .scalar_subquery()
    ).label("moderator_ids"),
    ChatMember.can_moderate,
    access.IS_PEER_BLOCKED.label("is_peer_blocked"),
).where(Chat.id == CHAT_ID)
SELECT_MEMBERSHIP = (
    select(ChatMember.can_moderate, access.IS_SENDING_BLOCKED.label("is_sending_blocked"))
    .join_from(Chat, ChatMember, access.IS_VIEWER_MEMBERSHIP)
    .where(Chat.id == CHAT_ID)
)
COUNT_UNREAD_MESSAGES = (
    select(func.coalesce(func.sum(count_unread(Chat.id)), 0))
    .join_from(Chat, ChatMember, access.IS_VIEWER_MEMBERSHIP)
    .where(~ChatMember.is_muted, Chat.last_sequence > ChatMember.last_read_sequence)
)

CHAT_PAGINATOR = Paginator(tuple[datetime, UUID], lambda row: (row["active_at"], row["id"]))
MESSAGE_PAGINATOR = Paginator(tuple[SequenceNumber], lambda row: (row["sequence"],))


async def list_chats(
    session: Session, viewer_id: UUID, cursor: str | None, limit: int
) -> PageContent:
    before_time, before_id = (
        CHAT_PAGINATOR.decode_cursor(cursor)
        if cursor
        else (datetime.max.replace(tzinfo=UTC), UUID(int=0))
    )
    rows = await fetch_rows(
        session,
        SELECT_CHAT_PAGE,
        viewer_id=viewer_id,
        before_time=before_time,
        before_id=before_id,
        row_limit=limit + 1,
    )
    return CHAT_PAGINATOR.create_page(rows, limit)


async def get_chat_detail(session: Session, viewer_id: UUID, chat_id: UUID) -> Row:
    row = await fetch_row(session, SELECT_DETAIL, viewer_id=viewer_id, chat_id=chat_id)
    if row is None:
        raise NotFoundError("Chat")
    return row


async def get_membership(session: Session, viewer_id: UUID, chat_id: UUID) -> Row:
    row = await fetch_row(session, SELECT_MEMBERSHIP, viewer_id=viewer_id, chat_id=chat_id)
    if row is None:
        raise NotFoundError("Chat")
    return row


async def count_unread_messages(session: Session, viewer_id: UUID) -> int:
    return int((await session.scalars(COUNT_UNREAD_MESSAGES, {"viewer_id": viewer_id})).one())


async def list_messages(
    session: Session,
    viewer_id: UUID,
    chat_id: UUID,
    *,
    after: int | None,
    cursor: str | None,
    limit: int,
) -> PageContent:
    await get_membership(session, viewer_id, chat_id)
    statement = SELECT_OLDER_MESSAGES if after is None else SELECT_NEWER_MESSAGES
    position = MAXIMUM_SEQUENCE if after is None else after
    if cursor:
        (position,) = MESSAGE_PAGINATOR.decode_cursor(cursor)
    rows = await fetch_rows(
        session,
        statement,
        viewer_id=viewer_id,
        chat_id=chat_id,
        position=position,
        row_limit=limit + 1,
    )
    return MESSAGE_PAGINATOR.create_page(rows, limit)
