from uuid import UUID

from sqlalchemy import bindparam, func, select

from koleya.core.database import fetch_row
from koleya.core.realtime import emit_to_users
from koleya.core.resources import Session
from koleya.notifications.models import Notification
from koleya.notifications.queries import SELECT_ITEMS
from koleya.notifications.schemas import NotificationItem

IS_UNREAD = (Notification.id == bindparam("notification_id")) & Notification.read_at.is_(None)
RECIPIENT_IDS = select(Notification.user_id).where(IS_UNREAD).correlate(None).scalar_subquery()
SELECT_DELIVERY = (
    SELECT_ITEMS.add_columns(func.array(RECIPIENT_IDS).label("user_ids")).where(IS_UNREAD).limit(1)
)


async def deliver_notification(session: Session, notification_id: UUID) -> None:
    """Emit `notification:new` to the recipients who have not read it yet."""
    row = await fetch_row(session, SELECT_DELIVERY, notification_id=notification_id)
    if row is not None:
        emit_to_users(session, row.pop("user_ids"), "notification:new", NotificationItem(**row))
