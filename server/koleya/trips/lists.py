"""The trips of the viewer, of a guide and of a club."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_, select, union_all

from koleya.core.database import VIEWER_ID
from koleya.core.pagination import PageContent
from koleya.core.resources import Session
from koleya.regions.models import Region
from koleya.trips import access
from koleya.trips.models import Participation, Trip, WaitlistEntry
from koleya.trips.schemas import MyTripsScope
from koleya.trips.summaries import (
    MY_TRIP_COLUMNS,
    AnySelect,
    fetch_page,
    limit_to_page,
    select_summaries,
)

IS_PAST = and_(~access.IS_DRAFT, or_(access.IS_COMPLETED, access.HAS_ENDED))
SCOPE_CONDITIONS = {
    MyTripsScope.UPCOMING: and_(~access.IS_DRAFT, ~IS_PAST),
    MyTripsScope.DRAFTS: access.IS_DRAFT,
    MyTripsScope.PAST: and_(IS_PAST, ~access.IS_WAITLISTED),
}
MY_TRIP_IDS = union_all(
    select(Trip.id).where(Trip.guide_id == VIEWER_ID).correlate(None),
    select(Participation.trip_id).where(Participation.user_id == VIEWER_ID),
    select(WaitlistEntry.trip_id).where(WaitlistEntry.user_id == VIEWER_ID),
)


def select_visible_trips(*conditions: ColumnElement[bool]) -> AnySelect:
    return (
        select_summaries()
        .join(Region, Region.id == Trip.region_id)
        .where(*conditions, access.IS_VISIBLE)
    )


SELECT_MY_TRIPS = {
    scope: limit_to_page(
        select_visible_trips(Trip.id.in_(MY_TRIP_IDS), condition).add_columns(*MY_TRIP_COLUMNS),
        is_descending=scope == MyTripsScope.PAST,
    )
    for scope, condition in SCOPE_CONDITIONS.items()
}
SELECT_GUIDE_TRIPS = limit_to_page(
    select_visible_trips(Trip.guide_id == bindparam("guide_id"), access.IS_ROSTER_OPEN)
)
SELECT_CLUB_TRIPS = limit_to_page(
    select_visible_trips(Trip.club_id == bindparam("club_id"), access.IS_ROSTER_OPEN)
)


async def list_my_trips(
    session: Session, viewer_id: UUID, scope: MyTripsScope, *, cursor: str | None, limit: int
) -> PageContent:
    return await fetch_page(
        session,
        SELECT_MY_TRIPS[scope],
        cursor=cursor,
        limit=limit,
        is_descending=scope == MyTripsScope.PAST,
        viewer_id=viewer_id,
    )


async def list_guide_trips(
    session: Session, viewer_id: UUID, guide_id: UUID, *, cursor: str | None, limit: int
) -> PageContent:
    parameters: dict[str, Any] = {"viewer_id": viewer_id, "guide_id": guide_id}
    return await fetch_page(session, SELECT_GUIDE_TRIPS, cursor=cursor, limit=limit, **parameters)


async def list_club_trips(
    session: Session, viewer_id: UUID, club_id: UUID, *, cursor: str | None, limit: int
) -> PageContent:
    parameters: dict[str, Any] = {"viewer_id": viewer_id, "club_id": club_id}
    return await fetch_page(session, SELECT_CLUB_TRIPS, cursor=cursor, limit=limit, **parameters)
