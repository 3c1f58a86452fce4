from datetime import date, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from koleya.clubs.models import Club
from koleya.core.models import Base, CreatedAt, UuidPrimaryKey
from koleya.garage.models import Vehicle
from koleya.regions.models import Region
from koleya.tracks.models import Track
from koleya.users.models import User


class TripStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class TripVisibility(StrEnum):
    OPEN = "open"
    CLUB = "club"
    LINK = "link"


class ReviewTarget(StrEnum):
    GUIDE = "guide"
    TRIP = "trip"


class CompletionOffer(StrEnum):
    ODOMETER = "odometer"
    STORY = "story"


class Trip(Base):
    __tablename__ = "trips"
    __table_args__ = (
        CheckConstraint("participant_count BETWEEN 0 AND seats", name="participant_count"),
        Index(
            "ix_trips_feed",
            "region_id",
            "start_date",
            "id",
            postgresql_where=text("status = 'published'"),
        ),
        Index(None, "guide_id", "start_date", "id"),
        Index(None, "club_id", "start_date", "id", postgresql_where=text("club_id IS NOT NULL")),
        Index(None, "track_id", postgresql_where=text("track_id IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    # Null after the guide deletes their account.
    guide_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    region_id: Mapped[UUID] = mapped_column(ForeignKey(Region.id))
    title: Mapped[str]
    description: Mapped[str]
    destination: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]
    meet_time: Mapped[time | None]
    meet_lat: Mapped[float]
    meet_lng: Mapped[float]
    meet_label: Mapped[str]
    seats: Mapped[int]
    participant_count: Mapped[int] = mapped_column(server_default="0")
    vehicle_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    difficulty: Mapped[int]
    lodging: Mapped[str]
    price: Mapped[int] = mapped_column(BigInteger)
    cover_url: Mapped[str | None]
    track_id: Mapped[UUID | None] = mapped_column(ForeignKey(Track.id, ondelete="SET NULL"))
    visibility: Mapped[TripVisibility]
    # Set only while `visibility` is `club`. Null after the club is deleted.
    club_id: Mapped[UUID | None] = mapped_column(ForeignKey(Club.id, ondelete="SET NULL"))
    # Set only while `visibility` is `link`.
    invite_token: Mapped[str | None]
    status: Mapped[TripStatus]
    cancellation_reason: Mapped[str] = mapped_column(server_default="")
    is_guide_reminded: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[CreatedAt]


class TripUserLink(Base):
    """The key starts with the user, because every access condition looks up the viewer."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey(Trip.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class Participation(TripUserLink):
    __tablename__ = "participations"
    __table_args__ = (
        Index(None, "trip_id", "joined_at"),
        Index(None, "vehicle_id", postgresql_where=text("vehicle_id IS NOT NULL")),
    )

    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey(Vehicle.id, ondelete="SET NULL"))
    is_paid: Mapped[bool] = mapped_column(server_default="false")
    # The start date that the rider was reminded of, so that a moved trip reminds again.
    reminded_start_date: Mapped[date | None]
    # Outlives a review that a moderator removed, so that it cannot be posted again.
    reviewed_targets: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    joined_at: Mapped[CreatedAt]


class WaitlistEntry(TripUserLink):
    __tablename__ = "trip_waitlist_entries"
    __table_args__ = (Index(None, "trip_id", "sequence_number"),)

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())


class InviteGrant(TripUserLink):
    """The user opened the trip's invite link."""

    __tablename__ = "trip_invite_grants"
    __table_args__ = (Index(None, "trip_id"),)


class RosterRemoval(TripUserLink):
    """The guide removed the user, who cannot join again."""

    __tablename__ = "trip_roster_removals"
    __table_args__ = (Index(None, "trip_id"),)


class OfferAnswer(TripUserLink):
    """The user accepted or declined an offer of the completed trip."""

    __tablename__ = "trip_offer_answers"
    __table_args__ = (Index(None, "trip_id"),)

    offer: Mapped[CompletionOffer] = mapped_column(primary_key=True)


class TripReview(Base):
    __tablename__ = "trip_reviews"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        Index(None, "trip_id", "author_id", "target_type", unique=True),
        Index(None, "guide_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    trip_id: Mapped[UUID] = mapped_column(ForeignKey(Trip.id, ondelete="CASCADE"))
    # Null after the author deletes their account.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    target_type: Mapped[ReviewTarget]
    # Set only when `target_type` is `guide`.
    guide_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    stars: Mapped[int]
    text: Mapped[str]
    created_at: Mapped[CreatedAt]


class GuideRank(Base):
    """A guide's totals over their completed trips in one region."""

    __tablename__ = "guide_ranks"
    __table_args__ = (Index(None, "region_id", "rank"),)

    guide_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    region_id: Mapped[UUID] = mapped_column(ForeignKey(Region.id), primary_key=True)
    completed_trips: Mapped[int]
    # 0 while `review_count` is 0.
    avg_rating: Mapped[float]
    review_count: Mapped[int]
    people_taken: Mapped[int]
    rank: Mapped[int]
