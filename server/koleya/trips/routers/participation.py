from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends

from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row
from koleya.core.dependencies import WriteSession
from koleya.trips import completion_offers, participation, queries
from koleya.trips.models import CompletionOffer
from koleya.trips.routers.trips import InviteTokenQuery
from koleya.trips.schemas import JoinRequest, TripDetail, VehicleChoice

router = APIRouter(prefix="/trips/{id}", tags=["chats"])


async def read_invite_token(
    body: Annotated[JoinRequest, Body(default_factory=JoinRequest)],
    invite_token: InviteTokenQuery = None,
) -> str | None:
    return body.invite_token or invite_token


OptionalInviteToken = Annotated[str | None, Depends(read_invite_token)]


@router.put("/participation", response_model=TripDetail)
async def join_trip(
    viewer: CurrentViewer, session: WriteSession, id: UUID, token: OptionalInviteToken
) -> Row:
    await participation.join_trip(session, viewer.id, id, token)
    return await queries.get_trip_detail(session, viewer.id, id)


@router.delete("/participation", status_code=204)
async def leave_trip(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await participation.leave_trip(session, viewer.id, id)


@router.put("/participation/vehicle", response_model=TripDetail)
async def set_trip_vehicle(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: VehicleChoice
) -> Row:
    await participation.set_vehicle(session, viewer.id, id, body.vehicle_id)
    return await queries.get_trip_detail(session, viewer.id, id)


@router.put("/waitlist", response_model=TripDetail)
async def join_trip_waitlist(
    viewer: CurrentViewer, session: WriteSession, id: UUID, token: OptionalInviteToken
) -> Row:
    """When the trip has a free seat, the viewer gets it at once."""
    await participation.join_waitlist(session, viewer.id, id, token)
    return await queries.get_trip_detail(session, viewer.id, id)


@router.delete("/waitlist", status_code=204)
async def leave_trip_waitlist(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await participation.leave_waitlist(session, viewer.id, id)


@router.delete("/completion-offers/{offer}", status_code=204)
async def close_completion_offer(
    viewer: CurrentViewer, session: WriteSession, id: UUID, offer: CompletionOffer
) -> None:
    await completion_offers.answer_offer(session, viewer.id, id, offer)
