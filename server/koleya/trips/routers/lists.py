from calendar import monthrange
from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession
from koleya.core.errors import InvalidFieldError
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.core.vehicle_types import VehicleType
from koleya.trips import feed, lists
from koleya.trips.feed import DayRange, TripFilters
from koleya.trips.schemas import CalendarDays, Difficulty, MyTrip, MyTripsScope, TripSummary

router = APIRouter()


async def read_filters(
    vehicle_types: Annotated[tuple[VehicleType, ...], Query(alias="vehicleTypes")] = (),
    difficulties: Annotated[tuple[Difficulty, ...], Query()] = (),
    is_following_only: Annotated[bool, Query(alias="isFollowingOnly")] = False,
) -> TripFilters:
    return TripFilters(vehicle_types, difficulties, is_following_only)


async def read_month(
    month: Annotated[str, Query(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$", description="YYYY-MM")],
) -> DayRange:
    first_day = date.fromisoformat(f"{month}-01")
    _, day_count = monthrange(first_day.year, first_day.month)
    return DayRange(first_day, first_day.replace(day=day_count))


Filters = Annotated[TripFilters, Depends(read_filters)]
Month = Annotated[DayRange, Depends(read_month)]


@router.get("/trips", response_model=Page[TripSummary])
async def list_trips(
    viewer: CurrentViewer,
    session: ReadSession,
    filters: Filters,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await feed.list_feed(session, viewer.id, filters, cursor=cursor, limit=limit)


@router.get("/trips/calendar", response_model=Page[TripSummary])
async def list_calendar_trips(
    viewer: CurrentViewer,
    session: ReadSession,
    filters: Filters,
    month: Month,
    day: Annotated[date | None, Query(alias="date")] = None,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    """List the trips that include any day of `month`, or only those that include `date`."""
    if day is not None and not month.first_day <= day <= month.last_day:
        raise InvalidFieldError("date", "outside_month", f"date {day} is not in month")
    days = DayRange(day, day) if day else month
    return await feed.list_trips_on_days(
        session, viewer.id, filters, days, cursor=cursor, limit=limit
    )


@router.get("/trips/calendar/days", response_model=CalendarDays)
async def get_calendar_days(
    viewer: CurrentViewer, session: ReadSession, filters: Filters, month: Month
) -> Row:
    return {"days": await feed.count_trips_by_day(session, viewer.id, filters, month)}


@router.get("/trips/mine", response_model=Page[MyTrip])
async def list_my_trips(
    viewer: CurrentViewer,
    session: ReadSession,
    scope: MyTripsScope = MyTripsScope.UPCOMING,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await lists.list_my_trips(session, viewer.id, scope, cursor=cursor, limit=limit)


@router.get("/users/{id}/trips", response_model=Page[TripSummary])
async def list_user_trips(
    viewer: CurrentViewer,
    session: ReadSession,
    id: UUID,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    """List the current and future trips that the user guides."""
    return await lists.list_guide_trips(session, viewer.id, id, cursor=cursor, limit=limit)


@router.get("/clubs/{id}/trips", response_model=Page[TripSummary], tags=["clubs"])
async def list_club_trips(
    viewer: CurrentViewer,
    session: ReadSession,
    id: UUID,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    """List the club's current and future trips. The list is empty for a non-member."""
    return await lists.list_club_trips(session, viewer.id, id, cursor=cursor, limit=limit)
