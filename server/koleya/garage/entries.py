from datetime import date, timedelta
from uuid import UUID

from koleya.core.database import insert_once
from koleya.core.errors import InvalidFieldError, NotFoundError
from koleya.core.models import get_utc_now
from koleya.core.resources import Session
from koleya.garage.models import ServiceEntry
from koleya.garage.queries import enforce_row_limit, select_entries
from koleya.garage.schemas import ServiceEntryCreate, ServiceEntryUpdate
from koleya.garage.vehicles import lock_vehicle

MAXIMUM_ENTRY_COUNT = 2_000


def validate_entry_date(entry_date: date) -> None:
    # East of UTC, the rider's today can be tomorrow in UTC.
    latest_date = get_utc_now().date() + timedelta(days=1)
    if entry_date > latest_date:
        raise InvalidFieldError("date", "future", f"date {entry_date} is after {latest_date}")


async def find_locked_entry(
    session: Session, owner_id: UUID, entry_id: UUID
) -> ServiceEntry | None:
    statement = select_entries(owner_id).where(ServiceEntry.id == entry_id)
    return (await session.scalars(statement.with_for_update(of=ServiceEntry))).one_or_none()


async def create_entry(session: Session, owner_id: UUID, request: ServiceEntryCreate) -> None:
    validate_entry_date(request.date)
    await lock_vehicle(session, owner_id, request.vehicle_id)
    values = request.model_dump()
    _, is_new = await insert_once(session, ServiceEntry, values, owner_column="vehicle_id")
    if is_new:
        await enforce_row_limit(
            session, select_entries(owner_id), MAXIMUM_ENTRY_COUNT, "too_many_service_entries"
        )


async def update_entry(
    session: Session, owner_id: UUID, entry_id: UUID, request: ServiceEntryUpdate
) -> None:
    if request.date is not None:
        validate_entry_date(request.date)
    entry = await find_locked_entry(session, owner_id, entry_id)
    if entry is None:
        raise NotFoundError("Service entry")
    for name, value in request.get_changes().items():
        setattr(entry, name, value)


async def delete_entry(session: Session, owner_id: UUID, entry_id: UUID) -> None:
    entry = await find_locked_entry(session, owner_id, entry_id)
    if entry is not None:
        entry.deleted_at = get_utc_now()
        entry.note = ""
