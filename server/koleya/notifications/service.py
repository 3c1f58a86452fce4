from collections.abc import Iterable
from textwrap import shorten
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    Uuid,
    all_,
    any_,
    bindparam,
    delete,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY

from koleya.core.database import fetch_values
from koleya.core.models import get_utc_now
from koleya.core.resources import Session
from koleya.core.tasks import enqueue_task
from koleya.notifications.models import Notification, NotificationKind
from koleya.notifications.tasks import deliver_notification
from koleya.users.access import has_blocked
from koleya.users.models import User

__all__ = ["NotificationKind", "delete_notifications", "mark_notifications_read", "notify_users"]

MAXIMUM_INLINE_RECIPIENTS = 50
MAXIMUM_DETAIL_LENGTH = 300

# The prefix avoids the parameter names that INSERT reserves for its columns.
NEW_VALUES = {
    column.name: bindparam(f"new_{column.name}", type_=column.type)
    for column in Notification.__table__.columns
    if column.name not in ("user_id", "read_at")
}
INSERT_NOTIFICATIONS = (
    insert(Notification)
    .from_select(
        ["user_id", *NEW_VALUES],
        select(User.id, *NEW_VALUES.values()).where(
            User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))),
            User.id.is_distinct_from(NEW_VALUES["actor_id"]),
            ~has_blocked(User.id, NEW_VALUES["actor_id"]),
        ),
    )
    .returning(Notification.user_id)
)


def bind_ids(ids: Iterable[UUID]) -> ColumnElement[list[UUID]]:
    """Bind `ids` as one array, because a statement takes at most 65,535 parameters."""
    return literal(list(ids), ARRAY(Uuid))


async def notify_users(
    session: Session,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    subject_id: UUID,
    subject_title: str,
    actor_id: UUID | None = None,
    detail: str = "",
) -> None:
    """Store a notification for `user_ids`, except the actor and those who blocked the actor."""
    notification_id = uuid4()
    recipient_ids = await fetch_values(
        session,
        INSERT_NOTIFICATIONS,
        user_ids=list(user_ids),
        new_id=notification_id,
        new_kind=kind,
        new_subject_id=subject_id,
        new_subject_title=subject_title,
        new_actor_id=actor_id,
        new_detail=shorten(detail, MAXIMUM_DETAIL_LENGTH, placeholder="…"),
        new_created_at=get_utc_now(),
    )
    if len(recipient_ids) > MAXIMUM_INLINE_RECIPIENTS:
        enqueue_task(session, deliver_notification, notification_id=notification_id)
    elif recipient_ids:
        await deliver_notification(session, notification_id)


async def delete_notifications(
    session: Session,
    subject_id: UUID,
    *,
    user_ids: Iterable[UUID] | None = None,
    except_user_ids: Iterable[UUID] | None = None,
) -> None:
    """Delete the notifications about a subject that is gone or no longer visible."""
    statement = delete(Notification).where(Notification.subject_id == subject_id)
    if user_ids is not None:
        statement = statement.where(Notification.user_id == any_(bind_ids(user_ids)))
    if except_user_ids is not None:
        statement = statement.where(Notification.user_id != all_(bind_ids(except_user_ids)))
    await session.execute(statement)


async def mark_notifications_read(
    session: Session, user_id: UUID, notification_id: UUID | None = None
) -> None:
    """Mark one notification of `user_id` as read, or all of them."""
    statement = update(Notification).where(
        Notification.user_id == user_id, Notification.read_at.is_(None)
    )
    if notification_id is not None:
        statement = statement.where(Notification.id == notification_id)
    await session.execute(statement.values(read_at=get_utc_now()))
