from uuid import UUID

from sqlalchemy import select

from koleya.core.database import fetch_row
from koleya.core.realtime import emit_to_users
from koleya.core.resources import Session
from koleya.notifications.models import Notification
from koleya.notifications.queries import SELECT_ITEMS
from koleya.notifications.schemas import NotificationItem


async def deliver_notification(session: Session, notification_id: UUID) -> None:
    """Emit `notification:new` to the recipients who have not read it yet."""
    is_unread = (Notification.id == notification_id) & Notification.read_at.is_(None)
    row = await fetch_row(session, SELECT_ITEMS.where(is_unread).limit(1))
    if row is not None:
        user_ids = await session.scalars(select(Notification.user_id).where(is_unread))
        emit_to_users(session, user_ids, "notification:new", NotificationItem(**row))
