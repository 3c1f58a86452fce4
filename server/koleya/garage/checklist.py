from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from koleya.core.database import Row
from koleya.core.resources import Session
from koleya.garage.models import ChecklistItem
from koleya.garage.queries import enforce_row_limit, select_checklist_items

MAXIMUM_ITEM_COUNT = 300


async def save_item(session: Session, owner_id: UUID, item_id: UUID, changes: Row) -> None:
    """Create the item or change the given columns. A deleted item stays as it is."""
    if not changes:
        return
    await session.execute(
        insert(ChecklistItem)
        .values(owner_id=owner_id, id=item_id, **changes)
        .on_conflict_do_update(
            index_elements=["owner_id", "id"], set_=changes, where=~ChecklistItem.is_deleted
        )
    )
    await enforce_row_limit(
        session, select_checklist_items(owner_id), MAXIMUM_ITEM_COUNT, "too_many_checklist_items"
    )


async def delete_item(session: Session, owner_id: UUID, item_id: UUID) -> None:
    await save_item(session, owner_id, item_id, {"is_deleted": True, "checked": False})


async def reset_items(session: Session, owner_id: UUID) -> None:
    await session.execute(
        update(ChecklistItem).where(ChecklistItem.owner_id == owner_id).values(checked=False)
    )
