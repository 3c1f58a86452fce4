"""The app replays these writes from its outbox, then reads the whole garage once."""

from uuid import UUID

from fastapi import APIRouter

from koleya.auth.dependencies import CurrentViewer
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.garage import checklist, entries, queries, vehicles
from koleya.garage.schemas import (
    ChecklistItemUpdate,
    Garage,
    ReadingUpdate,
    ServiceEntryCreate,
    ServiceEntryUpdate,
    VehicleCreate,
    VehicleUpdate,
)

router = APIRouter(prefix="/garage", tags=["garage"])


@router.get("")
async def get_garage(viewer: CurrentViewer, session: ReadSession) -> Garage:
    return await queries.get_garage(session, viewer.id)


@router.post("/vehicles", status_code=204)
async def create_vehicle(viewer: CurrentViewer, session: WriteSession, body: VehicleCreate) -> None:
    await vehicles.create_vehicle(session, viewer.id, body)


@router.patch("/vehicles/{id}", status_code=204)
async def update_vehicle(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: VehicleUpdate
) -> None:
    await vehicles.update_vehicle(session, viewer.id, id, body)


@router.put("/vehicles/{id}/reading", status_code=204)
async def update_vehicle_reading(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: ReadingUpdate
) -> None:
    await vehicles.update_reading(session, viewer.id, id, body)


@router.delete("/vehicles/{id}", status_code=204)
async def delete_vehicle(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await vehicles.delete_vehicle(session, viewer.id, id)


@router.post("/entries", status_code=204)
async def create_service_entry(
    viewer: CurrentViewer, session: WriteSession, body: ServiceEntryCreate
) -> None:
    await entries.create_entry(session, viewer.id, body)


@router.patch("/entries/{id}", status_code=204)
async def update_service_entry(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: ServiceEntryUpdate
) -> None:
    await entries.update_entry(session, viewer.id, id, body)


@router.delete("/entries/{id}", status_code=204)
async def delete_service_entry(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await entries.delete_entry(session, viewer.id, id)


@router.post("/checklist/reset", status_code=204)
async def reset_checklist(viewer: CurrentViewer, session: WriteSession) -> None:
    await checklist.reset_items(session, viewer.id)


@router.put("/checklist/{id}", status_code=204)
async def save_checklist_item(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: ChecklistItemUpdate
) -> None:
    await checklist.save_item(session, viewer.id, id, body.get_changes())


@router.delete("/checklist/{id}", status_code=204)
async def delete_checklist_item(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await checklist.delete_item(session, viewer.id, id)
