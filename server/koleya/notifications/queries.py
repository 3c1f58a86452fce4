from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import DateTime, Integer, Uuid, and_, bindparam, case, func, select, tuple_

from koleya.core.database import VIEWER_ID, fetch_rows
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.notifications.models import Notification
from koleya.users.access import is_not_blocked_by_viewer
from koleya.users.models import User
from koleya.users.queries import select_user_summary

IS_VISIBLE = and_(
    Notification.user_id == VIEWER_ID, is_not_blocked_by_viewer(Notification.actor_id)
)

SELECT_ITEMS = select(
    Notification.id,
    Notification.kind,
    Notification.subject_id,
    Notification.subject_title,
    case((User.id.is_not(None), select_user_summary())).label("actor"),
    Notification.detail,
    Notification.read_at.is_not(None).label("is_read"),
    Notification.created_at,
).outerjoin(User, User.id == Notification.actor_id)

SELECT_PAGE = (
    SELECT_ITEMS.where(
        IS_VISIBLE,
        tuple_(Notification.created_at, Notification.id)
        < tuple_(
            bindparam("before_time", type_=DateTime(timezone=True)),
            bindparam("before_id", type_=Uuid),
        ),
    )
    .order_by(Notification.created_at.desc(), Notification.id.desc())
    .limit(bindparam("row_limit", type_=Integer, literal_execute=True))
)
COUNT_UNREAD = select(func.count()).where(IS_VISIBLE, Notification.read_at.is_(None))

PAGINATOR = Paginator(tuple[datetime, UUID], lambda row: (row["created_at"], row["id"]))


async def list_notifications(
    session: Session, viewer_id: UUID, cursor: str | None, limit: int
) -> PageContent:
    before_time, before_id = (
        PAGINATOR.decode_cursor(cursor)
        if cursor
        else (datetime.max.replace(tzinfo=UTC), UUID(int=0))
    )
    rows = await fetch_rows(
        session,
        SELECT_PAGE,
        viewer_id=viewer_id,
        before_time=before_time,
        before_id=before_id,
        row_limit=limit + 1,
    )
    return PAGINATOR.create_page(rows, limit)


async def count_unread_notifications(session: Session, viewer_id: UUID) -> int:
    return (await session.scalars(COUNT_UNREAD, {"viewer_id": viewer_id})).one()
