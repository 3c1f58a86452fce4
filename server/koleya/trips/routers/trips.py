from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query, Request, Response

from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.trips import invites, lifecycle, queries, service
from koleya.trips.calendar_file import create_calendar_file
from koleya.trips.schemas import InviteToken, TripCancellation, TripCreate, TripDetail, TripUpdate
from koleya.weather.schemas import Forecast
from koleya.weather.service import get_forecast
from koleya.weather.source import ForecastRequest

router = APIRouter(prefix="/trips")

InviteTokenQuery = Annotated[InviteToken | None, Query(alias="inviteToken")]


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.post("", status_code=201, response_model=TripDetail, tags=["users", "chats"])
async def create_trip(viewer: CurrentViewer, session: WriteSession, body: TripCreate) -> Row:
    trip = await service.create_trip(session, viewer.id, body)
    return await queries.get_trip_detail(session, viewer.id, trip.id)


@router.get("/{id}", response_model=TripDetail)
async def get_trip(
    viewer: CurrentViewer, session: ReadSession, id: UUID, invite_token: InviteTokenQuery = None
) -> Row:
    """A valid `inviteToken` stores a grant, so that the viewer needs it only once."""
    if invite_token:
        async with session.resources.open_transaction() as write_session:
            await invites.redeem_invite(write_session, viewer.id, id, invite_token)
    return await queries.get_trip_detail(session, viewer.id, id)


@router.patch("/{id}", response_model=TripDetail, tags=["users", "chats"])
async def update_trip(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: TripUpdate
) -> Row:
    await service.update_trip(session, viewer.id, id, body)
    return await queries.get_trip_detail(session, viewer.id, id)


@router.delete("/{id}", status_code=204)
async def delete_trip_draft(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await lifecycle.delete_draft(session, viewer.id, id)


@router.post("/{id}/complete", response_model=TripDetail)
async def complete_trip(viewer: CurrentViewer, session: WriteSession, id: UUID) -> Row:
    await lifecycle.complete_trip(session, viewer.id, id)
    return await queries.get_trip_detail(session, viewer.id, id)


@router.post("/{id}/cancel", response_model=TripDetail)
async def cancel_trip(
    viewer: CurrentViewer,
    session: WriteSession,
    id: UUID,
    body: Annotated[TripCancellation, Body(default_factory=TripCancellation)],
) -> Row:
    await lifecycle.cancel_trip(session, viewer.id, id, body.reason)
    return await queries.get_trip_detail(session, viewer.id, id)


@router.post("/{id}/invite-token", response_model=TripDetail)
async def reset_trip_invite(viewer: CurrentViewer, session: WriteSession, id: UUID) -> Row:
    await invites.reset_invite(session, viewer.id, id)
    return await queries.get_trip_detail(session, viewer.id, id)


@router.get("/{id}/forecast")
async def get_trip_forecast(
    viewer: CurrentViewer, session: ReadSession, request: Request, id: UUID
) -> Forecast:
    trip = await queries.get_visible_trip_row(session, viewer.id, id)
    # Returns the connection to the pool, because the source can take seconds.
    await session.close()
    forecast_request = ForecastRequest(
        lat=trip["meet_lat"],
        lng=trip["meet_lng"],
        start_date=trip["start_date"],
        end_date=trip["end_date"],
        time_zone=trip["time_zone"],
    )
    source = request.app.state.adapters.weather_source
    return await get_forecast(session.resources, source, forecast_request)


@router.get("/{id}/event.ics", response_class=CalendarResponse)
async def get_trip_event(viewer: CurrentViewer, session: ReadSession, id: UUID) -> Response:
    trip = await queries.get_visible_trip_row(session, viewer.id, id)
    return CalendarResponse(create_calendar_file(trip, session.resources.settings.public_url))
