from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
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


class Report(Base):
    __tablename__ = "reports"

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
