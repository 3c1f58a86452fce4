import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from koleya.core.models import Base, CreatedAt, UuidPrimaryKey
from koleya.core.vehicle_types import VehicleType
from koleya.users.models import User


class Meter(StrEnum):
    KM = "km"
    HOURS = "hours"


class JobCode(StrEnum):
    OIL = "oil"
    OIL_FILTER = "oil_filter"
    AIR_FILTER = "air_filter"
    GEARBOX = "gearbox"
    CVT_BELT = "cvt_belt"
    CHAIN = "chain"
    SPARK_PLUGS = "spark_plugs"
    BRAKES = "brakes"
    COOLANT = "coolant"
    TYRES = "tyres"
    REPAIR = "repair"
    OTHER = "other"


class Vehicle(Base):
    __tablename__ = "vehicles"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    type: Mapped[VehicleType]
    # The key of the model in the catalogue that ships in the app. Null for "Other model".
    model_id: Mapped[str | None]
    model_name: Mapped[str] = mapped_column()
    nickname: Mapped[str] = mapped_column(server_default="")
    display_name: Mapped[str] = column_property(
        func.coalesce(func.nullif(nickname, ""), model_name)
    )
    year: Mapped[int | None]
    meter: Mapped[Meter] = mapped_column(server_default=Meter.KM.value)
    # The owner's last update. A service entry can hold a greater reading.
    reading: Mapped[float] = mapped_column(server_default="0")
    reading_updated_at: Mapped[CreatedAt]
    # Overrides of the default intervals by job code. 0 switches a job off.
    intervals: Mapped[dict[str, float]] = mapped_column(JSONB, server_default="{}")
    created_at: Mapped[CreatedAt]
    # Deleted rows stay, so that a repeated creation from an outbox cannot restore them.
    deleted_at: Mapped[dt.datetime | None]


class ServiceEntry(Base):
    __tablename__ = "service_entries"

    id: Mapped[UuidPrimaryKey]
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey(Vehicle.id, ondelete="CASCADE"), index=True)
    date: Mapped[dt.date]
    reading: Mapped[float]
    cost: Mapped[int] = mapped_column(BigInteger)
    note: Mapped[str]
    job_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[CreatedAt]
    deleted_at: Mapped[dt.datetime | None]


class ChecklistItem(Base):
    """A rider's own item, or the state of a starter item.

    The starter list ships in the app. Its items have the same ids for every rider and no label
    here, and get a row when they are first ticked or removed.
    """

    __tablename__ = "checklist_items"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    label: Mapped[str | None]
    checked: Mapped[bool] = mapped_column(default=False)
    is_deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
