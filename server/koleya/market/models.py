from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from koleya.core.models import Base, CreatedAt, UuidPrimaryKey
from koleya.core.search import create_search_column, create_search_index
from koleya.garage.models import Vehicle
from koleya.users.models import User


class ListingCategory(StrEnum):
    VEHICLE = "vehicle"
    PARTS = "parts"
    TYRES = "tyres"
    TUNING = "tuning"


class ListingStatus(StrEnum):
    ACTIVE = "active"
    SOLD = "sold"


class Listing(Base):
    __tablename__ = "listings"
    __table_args__ = (
        # The last two columns let a filter skip rows without reading the table.
        Index(
            None,
            "created_at",
            "id",
            "category",
            "price",
            postgresql_where=text("status = 'active'"),
        ),
        Index(None, "price", postgresql_where=text("status = 'active'")),
        Index(None, "seller_id", "created_at", "id"),
        Index(None, "vehicle_id", postgresql_where=text("vehicle_id IS NOT NULL")),
        create_search_index("listings"),
        create_search_index("listings", "city_search_text"),
    )

    id: Mapped[UuidPrimaryKey]
    seller_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    category: Mapped[ListingCategory]
    title: Mapped[str]
    description: Mapped[str]
    price: Mapped[int] = mapped_column(BigInteger)
    city: Mapped[str]
    photo_urls: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The vehicle whose service log is attached. Set only while `category` is `vehicle`.
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey(Vehicle.id, ondelete="SET NULL"))
    status: Mapped[ListingStatus] = mapped_column(default=ListingStatus.ACTIVE)
    search_text: Mapped[str] = create_search_column("title || ' ' || description")
    city_search_text: Mapped[str] = create_search_column("city")
    created_at: Mapped[CreatedAt]
