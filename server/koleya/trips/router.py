from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.core.vehicle_types import VehicleType
from koleya.trips import participation, queries, service
from koleya.trips.schemas import Difficulty, TripCreate, TripDetail, TripSummary, TripUpdate

router = APIRouter(prefix="/trips", tags=["trips"])


@router.get("", response_model=Page[TripSummary])
async def list_trips(
    viewer: CurrentViewer,
    session: ReadSession,
    vehicle_types: Annotated[list[VehicleType], Query(alias="vehicleTypes", default_factory=list)],
    difficulties: Annotated[list[Difficulty], Query(default_factory=list)],
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await queries.list_feed(
        session,
        viewer.id,
        vehicle_types=vehicle_types,
        difficulties=difficulties,
        cursor=cursor,
        limit=limit,
    )


@router.post("", status_code=201, response_model=TripDetail, tags=["users"])
async def create_trip(viewer: CurrentViewer, session: WriteSession, body: TripCreate) -> Row:
    trip = await service.create_trip(session, viewer.id, body)
    return await queries.get_trip_detail(session, viewer.id, trip.id)


@router.get("/{id}", response_model=TripDetail)
async def get_trip(viewer: CurrentViewer, session: ReadSession, id: UUID) -> Row:
    return await queries.get_trip_detail(session, viewer.id, id)


@router.patch("/{id}", response_model=TripDetail)
async def update_trip(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: TripUpdate
) -> Row:
    await service.update_trip(session, viewer.id, id, body)
    return await queries.get_trip_detail(session, viewer.id, id)


@router.put("/{id}/participation", response_model=TripDetail)
async def join_trip(viewer: CurrentViewer, session: WriteSession, id: UUID) -> Row:
    await participation.join_trip(session, viewer.id, id)
    return await queries.get_trip_detail(session, viewer.id, id)


@router.delete("/{id}/participation", status_code=204)
async def leave_trip(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await participation.leave_trip(session, viewer.id, id)
