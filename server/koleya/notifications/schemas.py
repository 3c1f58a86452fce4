from datetime import datetime
from uuid import UUID

from koleya.core.schemas import ApiModel
from koleya.notifications.models import NotificationKind
from koleya.users.schemas import UserSummary


class NotificationItem(ApiModel):
    id: UUID
    kind: NotificationKind
    subject_id: UUID
    subject_title: str
    actor: UserSummary | None
    detail: str
    is_read: bool
    created_at: datetime


class UnreadNotificationCount(ApiModel):
    count: int
