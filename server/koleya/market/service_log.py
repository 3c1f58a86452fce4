"""The garage log that a vehicle listing shows to buyers."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select

from koleya.core.database import Row, fetch_row, fetch_rows
from koleya.core.errors import InvalidFieldError
from koleya.core.resources import Session
from koleya.garage.models import ServiceEntry, Vehicle
from koleya.garage.queries import select_vehicles

MAXIMUM_ENTRY_COUNT = 100

VEHICLE_ID = bindparam("vehicle_id", type_=Uuid[UUID]())
IS_IN_LOG = (ServiceEntry.vehicle_id == VEHICLE_ID) & ServiceEntry.deleted_at.is_(None)
GREATEST_ENTRY_READING = select(func.max(ServiceEntry.reading)).where(IS_IN_LOG).scalar_subquery()

# Costs, notes and the nickname are private, so neither statement reads them.
SELECT_VEHICLE = select(
    Vehicle.model_name,
    Vehicle.year,
    Vehicle.meter,
    func.greatest(Vehicle.reading, GREATEST_ENTRY_READING).label("reading"),
    select(func.count()).where(IS_IN_LOG).label("entry_count"),
).where(Vehicle.id == VEHICLE_ID)
SELECT_ENTRIES = (
    select(ServiceEntry.date, ServiceEntry.reading, ServiceEntry.job_codes)
    .where(IS_IN_LOG)
    .order_by(ServiceEntry.date.desc(), ServiceEntry.reading.desc())
    .limit(MAXIMUM_ENTRY_COUNT)
)


async def validate_vehicle(session: Session, seller_id: UUID, vehicle_id: UUID | None) -> None:
    if vehicle_id is None:
        return
    if await session.scalar(select_vehicles(seller_id).where(Vehicle.id == vehicle_id)) is None:
        raise InvalidFieldError(
            "vehicleId", "unknown", f"vehicleId {vehicle_id} is not in the seller's garage"
        )


async def find_service_log(session: Session, vehicle_id: UUID | None) -> Row | None:
    """Return a `ListingServiceLog`. The caller checks access."""
    vehicle = (
        await fetch_row(session, SELECT_VEHICLE, vehicle_id=vehicle_id) if vehicle_id else None
    )
    if vehicle is None:
        return None
    return {**vehicle, "entries": await fetch_rows(session, SELECT_ENTRIES, vehicle_id=vehicle_id)}
