from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, CreatedAt, UuidPrimaryKey
from koleya.users.models import User


class ReportTargetType(StrEnum):
    USER = "user"
    TRIP = "trip"
    TRIP_REVIEW = "trip_review"
    MESSAGE = "message"
    CLUB = "club"
    CLUB_NEWS = "club_news"
    STORY = "story"
    COMMENT = "comment"
    LISTING = "listing"
    TRACK = "track"
    PLACE = "place"
    PLACE_REVIEW = "place_review"


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    FRAUD = "fraud"
    DANGER = "danger"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class DecisionAction(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    REMOVE = "remove"
    DISMISS = "dismiss"
    SUSPEND = "suspend"
    RESTORE = "restore"


class Decision(Base):
    """The record of one moderator action."""

    __tablename__ = "moderation_decisions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    action: Mapped[DecisionAction]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # Quotes the author's content, so the record is erased with the author's account.
    target_title: Mapped[str]
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    reason: Mapped[str]
    created_at: Mapped[CreatedAt]


class DigestSubscription(Base):
    """Where a moderator receives the digest. Accounts have no email address otherwise."""

    __tablename__ = "digest_subscriptions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    email: Mapped[str]
    sent_at: Mapped[datetime | None]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index("ix_reports_open", "created_at", "id", postgresql_where=text("resolved_at IS NULL")),
        Index(None, "target_id"),
    )

    id: Mapped[UuidPrimaryKey]
    # Null after the reporter deletes their account. The report still needs a decision.
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    comment: Mapped[str]
    created_at: Mapped[CreatedAt]
    resolved_at: Mapped[datetime | None]

    # The content as it was when reported. It is erased with its author's account.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    content_title: Mapped[str] = mapped_column(server_default="")
    content_text: Mapped[str] = mapped_column(server_default="")
    content_photo_urls: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
