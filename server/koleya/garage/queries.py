from uuid import UUID

from sqlalchemy import Select, func, or_, select

from koleya.core.errors import ConflictError
from koleya.core.resources import Session
from koleya.garage.models import ChecklistItem, ServiceEntry, Vehicle
from koleya.garage.schemas import Garage


def select_vehicles(owner_id: UUID) -> Select[Vehicle]:
    return (
        select(Vehicle)
        .where(Vehicle.owner_id == owner_id, Vehicle.deleted_at.is_(None))
        .order_by(Vehicle.created_at, Vehicle.id)
    )


def select_entries(owner_id: UUID) -> Select[ServiceEntry]:
    return (
        select(ServiceEntry)
        .join(Vehicle)
        .where(Vehicle.owner_id == owner_id, ServiceEntry.deleted_at.is_(None))
        .order_by(ServiceEntry.created_at, ServiceEntry.id)
    )


def select_checklist_items(owner_id: UUID) -> Select[ChecklistItem]:
    """Include deleted starter items, which the app would otherwise show again."""
    return (
        select(ChecklistItem)
        .where(
            ChecklistItem.owner_id == owner_id,
            or_(~ChecklistItem.is_deleted, ChecklistItem.label.is_(None)),
        )
        .order_by(ChecklistItem.created_at, ChecklistItem.id)
    )


async def get_garage(session: Session, owner_id: UUID) -> Garage:
    return Garage.model_validate(
        {
            "vehicles": (await session.scalars(select_vehicles(owner_id))).all(),
            "entries": (await session.scalars(select_entries(owner_id))).all(),
            "checklist_items": (await session.scalars(select_checklist_items(owner_id))).all(),
        }
    )


async def enforce_row_limit(
    session: Session,
    statement: Select[Vehicle] | Select[ServiceEntry] | Select[ChecklistItem],
    maximum_row_count: int,
    error_code: str,
) -> None:
    """Keep a garage small enough for one response and one storage row on the phone."""
    row_count = await session.scalar(select(func.count()).select_from(statement.subquery()))
    if row_count and row_count > maximum_row_count:
        raise ConflictError(error_code, f"The limit of {maximum_row_count} records is reached")
