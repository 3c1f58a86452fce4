from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.trips import roster
from koleya.trips.schemas import Roster

router = APIRouter(prefix="/trips/{id}/roster")

UserId = Annotated[UUID, Path(alias="userId")]


@router.get("", response_model=Roster)
async def get_trip_roster(viewer: CurrentViewer, session: ReadSession, id: UUID) -> Row:
    return await roster.get_roster(session, viewer.id, id)


@router.delete("/{userId}", status_code=204)
async def remove_trip_participant(
    viewer: CurrentViewer, session: WriteSession, id: UUID, user_id: UserId
) -> None:
    await roster.remove_participant(session, viewer.id, id, user_id)


@router.put("/{userId}/payment", status_code=204)
async def mark_participant_paid(
    viewer: CurrentViewer, session: WriteSession, id: UUID, user_id: UserId
) -> None:
    await roster.set_paid(session, viewer.id, id, user_id, is_paid=True)


@router.delete("/{userId}/payment", status_code=204)
async def mark_participant_unpaid(
    viewer: CurrentViewer, session: WriteSession, id: UUID, user_id: UserId
) -> None:
    await roster.set_paid(session, viewer.id, id, user_id, is_paid=False)
