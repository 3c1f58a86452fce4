from datetime import date, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, CreatedAt, UuidPrimaryKey
from koleya.regions.models import Region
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
    visibility: Mapped[TripVisibility]
    status: Mapped[TripStatus]
    created_at: Mapped[CreatedAt]


class Participation(Base):
    __tablename__ = "participations"
    __table_args__ = (Index(None, "trip_id", "joined_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    trip_id: Mapped[UUID] = mapped_column(ForeignKey(Trip.id, ondelete="CASCADE"), primary_key=True)
    joined_at: Mapped[CreatedAt]
