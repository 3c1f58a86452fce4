from uuid import UUID

from sqlalchemy import delete, exists, select

from koleya.core.database import insert_once
from koleya.core.errors import ConflictError, NotFoundError
from koleya.core.models import get_utc_now
from koleya.core.resources import Session
from koleya.garage.models import ServiceEntry, Vehicle
from koleya.garage.queries import enforce_row_limit, select_vehicles
from koleya.garage.schemas import ReadingUpdate, VehicleCreate, VehicleUpdate

MAXIMUM_VEHICLE_COUNT = 50


async def find_locked_vehicle(session: Session, owner_id: UUID, vehicle_id: UUID) -> Vehicle | None:
    statement = select_vehicles(owner_id).where(Vehicle.id == vehicle_id)
    return (await session.scalars(statement.with_for_update())).one_or_none()


async def lock_vehicle(session: Session, owner_id: UUID, vehicle_id: UUID) -> Vehicle:
    vehicle = await find_locked_vehicle(session, owner_id, vehicle_id)
    if vehicle is None:
        raise NotFoundError("Vehicle")
    return vehicle


async def create_vehicle(session: Session, owner_id: UUID, request: VehicleCreate) -> None:
    values = {**request.model_dump(), "owner_id": owner_id}
    _, is_new = await insert_once(session, Vehicle, values, owner_column="owner_id")
    if is_new:
        await enforce_row_limit(
            session, select_vehicles(owner_id), MAXIMUM_VEHICLE_COUNT, "too_many_vehicles"
        )


async def validate_log_is_empty(session: Session, vehicle_id: UUID) -> None:
    has_entries = exists().where(
        ServiceEntry.vehicle_id == vehicle_id, ServiceEntry.deleted_at.is_(None)
    )
    if await session.scalar(select(has_entries)):
        raise ConflictError("meter_locked", "meter cannot change while the log has entries")


async def update_vehicle(
    session: Session, owner_id: UUID, vehicle_id: UUID, request: VehicleUpdate
) -> None:
    vehicle = await lock_vehicle(session, owner_id, vehicle_id)
    changes = request.get_changes(nullable_fields=frozenset({"model_id", "year"}))
    if changes.get("meter", vehicle.meter) != vehicle.meter:
        await validate_log_is_empty(session, vehicle_id)
        # The overrides were in the previous unit.
        vehicle.intervals = {}
    intervals = vehicle.intervals | changes.pop("intervals", {})
    vehicle.intervals = {code: value for code, value in intervals.items() if value is not None}
    for name, value in changes.items():
        setattr(vehicle, name, value)


async def update_reading(
    session: Session, owner_id: UUID, vehicle_id: UUID, request: ReadingUpdate
) -> None:
    """The update with the later edit time wins, whichever arrives last."""
    vehicle = await lock_vehicle(session, owner_id, vehicle_id)
    if request.edited_at >= vehicle.reading_updated_at:
        vehicle.reading = request.reading
        vehicle.reading_updated_at = request.edited_at


async def delete_vehicle(session: Session, owner_id: UUID, vehicle_id: UUID) -> None:
    vehicle = await find_locked_vehicle(session, owner_id, vehicle_id)
    if vehicle is not None:
        vehicle.deleted_at = get_utc_now()
        await session.execute(delete(ServiceEntry).where(ServiceEntry.vehicle_id == vehicle_id))
