from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, CreatedAt, UuidPrimaryKey
from koleya.core.search import create_search_column, create_search_index
from koleya.users.approval import Approvable, create_pending_index
from koleya.users.models import User


class PlaceCategory(StrEnum):
    PARTS = "parts"
    WORKSHOP = "workshop"
    RENTAL = "rental"
    LODGE = "lodge"


class Place(Approvable, Base):
    __tablename__ = "places"
    __table_args__ = (
        Index("ix_places_directory", "rating", "id", postgresql_where=text("status = 'approved'")),
        create_pending_index("places"),
        create_search_index("places"),
    )

    id: Mapped[UuidPrimaryKey]
    # Null after the author deletes their account.
    proposed_by: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    category: Mapped[PlaceCategory]
    name: Mapped[str]
    description: Mapped[str]
    address: Mapped[str]
    search_text: Mapped[str] = create_search_column("name || ' ' || address || ' ' || description")
    lat: Mapped[float]
    lng: Mapped[float]
    phone: Mapped[str]
    hours: Mapped[str]
    photo_urls: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The mean of the reviews' stars, or 0 with no review.
    rating: Mapped[float] = mapped_column(server_default="0")
    review_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[CreatedAt]


class PlaceReview(Base):
    __tablename__ = "place_reviews"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        UniqueConstraint("author_id", "place_id"),
        Index(None, "place_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    place_id: Mapped[UUID] = mapped_column(ForeignKey(Place.id, ondelete="CASCADE"))
    # Null after the author deletes their account.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    stars: Mapped[int]
    text: Mapped[str]
    created_at: Mapped[CreatedAt]
