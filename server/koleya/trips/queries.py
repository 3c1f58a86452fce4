"""Reads of trips. Each statement is built once, because building costs more than executing."""

from datetime import date
from uuid import UUID

from sqlalchemy import Date, Integer, Text, Uuid, any_, bindparam, case, func, select, true, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from koleya.core.database import VIEWER_ID, Row, fetch_row, fetch_rows
from koleya.core.errors import NotFoundError
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.core.vehicle_types import VehicleType
from koleya.regions.models import Region
from koleya.regions.service import REGION_TODAY
from koleya.trips import access
from koleya.trips.models import Participation, Trip
from koleya.users.models import User
from koleya.users.queries import select_user_summary

ALL_DIFFICULTIES = [1, 2, 3, 4, 5]
ROW_LIMIT = bindparam("row_limit", type_=Integer, literal_execute=True)

SUMMARY_COLUMNS = (
    Trip.id,
    Trip.region_id,
    Trip.title,
    Trip.start_date,
    Trip.end_date,
    (Trip.seats - Trip.participant_count).label("seats_left"),
    Trip.vehicle_types,
    Trip.difficulty,
    Trip.price,
    Trip.visibility,
    Trip.status,
    case((User.id.is_not(None), select_user_summary())).label("guide"),
    access.IS_PARTICIPANT.label("is_joined"),
)

# Reads the first page of each region from ix_trips_feed and merges those pages.
REGION_PAGE = (
    select(Trip.id, Trip.start_date)
    .where(
        Trip.region_id == Region.id,
        access.IS_PUBLISHED,
        Trip.start_date >= REGION_TODAY,
        tuple_(Trip.start_date, Trip.id)
        > tuple_(bindparam("after_date", type_=Date), bindparam("after_id", type_=Uuid)),
        Trip.vehicle_types.overlap(bindparam("vehicle_types", type_=ARRAY(Text))),
        Trip.difficulty == any_(bindparam("difficulties", type_=ARRAY(Integer))),
        access.IS_VISIBLE,
    )
    .correlate(Region)
    .order_by(Trip.start_date, Trip.id)
    .limit(ROW_LIMIT)
    .lateral()
)
FEED_PAGE = (
    select(REGION_PAGE.c.id)
    .select_from(Region)
    .join(REGION_PAGE, true())
    .where(Region.id.in_(select(func.unnest(User.region_ids)).where(User.id == VIEWER_ID)))
    .order_by(REGION_PAGE.c.start_date, REGION_PAGE.c.id)
    .limit(ROW_LIMIT)
    .subquery()
)
SELECT_FEED = (
    select(*SUMMARY_COLUMNS)
    .join_from(FEED_PAGE, Trip, Trip.id == FEED_PAGE.c.id)
    .outerjoin(User, User.id == Trip.guide_id)
    .order_by(Trip.start_date, Trip.id)
)

SELECT_DETAIL = (
    select(
        *SUMMARY_COLUMNS,
        Trip.guide_id,
        Trip.description,
        Trip.destination,
        Trip.meet_time,
        Trip.meet_lat,
        Trip.meet_lng,
        Trip.meet_label,
        Trip.seats,
        Trip.lodging,
        access.CAN_JOIN.label("can_join"),
        access.CAN_LEAVE.label("can_leave"),
        access.CAN_EDIT.label("can_edit"),
    )
    .join_from(Trip, Region)
    .outerjoin(User, User.id == Trip.guide_id)
    .where(Trip.id == bindparam("trip_id"), access.IS_VISIBLE)
)
SELECT_PARTICIPANTS = (
    select(User.id, User.name, User.avatar_url)
    .join_from(Participation, User)
    .where(Participation.trip_id == bindparam("trip_id"))
    .order_by(Participation.joined_at)
)

FEED_PAGINATOR = Paginator(tuple[date, UUID], lambda row: (row["start_date"], row["id"]))


async def list_feed(
    session: Session,
    viewer_id: UUID,
    *,
    vehicle_types: list[VehicleType],
    difficulties: list[int],
    cursor: str | None,
    limit: int,
) -> PageContent:
    after_date, after_id = (
        FEED_PAGINATOR.decode_cursor(cursor) if cursor else (date.min, UUID(int=0))
    )
    rows = await fetch_rows(
        session,
        SELECT_FEED,
        viewer_id=viewer_id,
        vehicle_types=[member.value for member in vehicle_types or VehicleType],
        difficulties=difficulties or ALL_DIFFICULTIES,
        after_date=after_date,
        after_id=after_id,
        row_limit=limit + 1,
    )
    return FEED_PAGINATOR.create_page(rows, limit)


async def get_visible_trip_row(session: Session, viewer_id: UUID, trip_id: UUID) -> Row:
    row = await fetch_row(session, SELECT_DETAIL, viewer_id=viewer_id, trip_id=trip_id)
    if row is None:
        raise NotFoundError("Trip")
    return row


async def get_trip_detail(session: Session, viewer_id: UUID, trip_id: UUID) -> Row:
    row = await get_visible_trip_row(session, viewer_id, trip_id)
    return {**row, "participants": await fetch_rows(session, SELECT_PARTICIPANTS, trip_id=trip_id)}
