from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, CreatedAt
from koleya.users.models import User


class NotificationKind(StrEnum):
    """The comments name what `subject_id` refers to, and the content of `detail`."""

    # The device; `subject_title` is its name.
    NEW_SIGN_IN = "new_sign_in"
    # The follower.
    NEW_FOLLOWER = "new_follower"

    # The trip. `detail` is the reason of a cancellation.
    TRIP_PUBLISHED = "trip_published"
    TRIP_JOINED = "trip_joined"
    TRIP_LEFT = "trip_left"
    TRIP_CHANGED = "trip_changed"
    TRIP_CANCELLED = "trip_cancelled"
    TRIP_SEAT_GRANTED = "trip_seat_granted"
    TRIP_REMOVED = "trip_removed"
    TRIP_REMINDER = "trip_reminder"
    TRIP_COMPLETION_REMINDER = "trip_completion_reminder"
    TRIP_COMPLETED = "trip_completed"
    REVIEW_RECEIVED = "review_received"
    CLUB_TRIP = "club_trip"

    # The club. `detail` is the new role, or an excerpt of the request's note or of the news.
    CLUB_REQUEST = "club_request"
    CLUB_APPROVED = "club_approved"
    CLUB_REJECTED = "club_rejected"
    CLUB_REMOVED = "club_removed"
    CLUB_ROLE_CHANGED = "club_role_changed"
    CLUB_NEWS = "club_news"

    # The story. `detail` is an excerpt of the comment.
    STORY_COMMENT = "story_comment"
    COMMENT_REPLY = "comment_reply"

    # The track or the place. `detail` is the reason of a rejection.
    TRACK_APPROVED = "track_approved"
    TRACK_REJECTED = "track_rejected"
    PLACE_APPROVED = "place_approved"
    PLACE_REJECTED = "place_rejected"

    # The content, the report or the account. `detail` is the moderator's reason.
    CONTENT_REMOVED = "content_removed"
    REPORT_RESOLVED = "report_resolved"
    ACCOUNT_SUSPENDED = "account_suspended"
    ACCOUNT_RESTORED = "account_restored"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    # Shared by all recipients of one event, so that one socket payload serves them all.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    kind: Mapped[NotificationKind]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    subject_title: Mapped[str]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    detail: Mapped[str]
    created_at: Mapped[CreatedAt]
    read_at: Mapped[datetime | None]
