"""The parts that every list of trips shares."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    Integer,
    Select,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    func,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import array

from koleya.core.database import VIEWER_ID, fetch_rows, inline_enum
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.trips import access
from koleya.trips.badges import RANK_BADGE, RANK_RATING
from koleya.trips.models import GuideRank, Participation, ReviewTarget, Trip
from koleya.users.models import User
from koleya.users.queries import select_user_summary

AnySelect = Select[*tuple[Any, ...]]

ROW_LIMIT = bindparam("row_limit", type_=Integer, literal_execute=True)
SORT_KEY = tuple_(Trip.start_date, Trip.id)
CURSOR_KEY = tuple_(bindparam("cursor_date", type_=Date), bindparam("cursor_id", type_=Uuid))
PAGINATOR = Paginator(tuple[date, UUID], lambda row: (row["start_date"], row["id"]))


def select_summaries(*extra_columns: Any) -> AnySelect:
    """Select `TripSummary` rows and `extra_columns`."""
    return (
        select(
            Trip.id,
            Trip.region_id,
            Trip.title,
            Trip.start_date,
            Trip.end_date,
            (Trip.seats - Trip.participant_count).label("seats_left"),
            Trip.vehicle_types,
            Trip.difficulty,
            Trip.price,
            Trip.cover_url,
            Trip.visibility,
            Trip.status,
            case((User.id.is_not(None), select_user_summary())).label("guide"),
            RANK_BADGE.label("guide_badge"),
            RANK_RATING.label("guide_rating"),
            access.IS_PARTICIPANT.label("is_joined"),
            *extra_columns,
        )
        .select_from(Trip)
        .outerjoin(User, User.id == Trip.guide_id)
        .outerjoin(
            GuideRank,
            and_(GuideRank.guide_id == Trip.guide_id, GuideRank.region_id == Trip.region_id),
        )
    )


def select_reviewable_targets() -> ColumnElement[Any]:
    def select_target(target: ReviewTarget, *conditions: ColumnElement[bool]) -> ColumnElement[Any]:
        is_unreviewed = func.array_position(Participation.reviewed_targets, target.value).is_(None)
        return case((and_(is_unreviewed, *conditions), inline_enum(target)))

    targets = array(
        [
            select_target(ReviewTarget.GUIDE, Trip.guide_id.is_not(None)),
            select_target(ReviewTarget.TRIP),
        ]
    )
    participant_targets = (
        select(func.array_remove(targets, None))
        .where(
            Participation.user_id == VIEWER_ID,
            Participation.trip_id == Trip.id,
            access.IS_COMPLETED,
        )
        .correlate(Trip)
        .scalar_subquery()
    )
    return func.coalesce(participant_targets, array([], type_=Text), type_=ARRAY(Text))


# What `MyTrip` adds to `TripSummary`. They need `Region` joined.
MY_TRIP_COLUMNS = (
    access.IS_WAITLISTED.label("is_waitlisted"),
    access.HAS_ENDED.label("has_ended"),
    Trip.cancellation_reason,
    select_reviewable_targets().label("reviewable_targets"),
)


def limit_to_page(statement: AnySelect, *, is_descending: bool = False) -> AnySelect:
    """Add the keyset condition, order and limit whose parameters `fetch_page` supplies."""
    if is_descending:
        ordered = statement.order_by(Trip.start_date.desc(), Trip.id.desc())
        return ordered.where(SORT_KEY < CURSOR_KEY).limit(ROW_LIMIT)
    return (
        statement.order_by(Trip.start_date, Trip.id).where(SORT_KEY > CURSOR_KEY).limit(ROW_LIMIT)
    )


async def fetch_page(
    session: Session,
    statement: AnySelect,
    *,
    cursor: str | None,
    limit: int,
    is_descending: bool = False,
    **parameters: Any,
) -> PageContent:
    first_key = (date.max if is_descending else date.min, UUID(int=0))
    cursor_date, cursor_id = PAGINATOR.decode_cursor(cursor) if cursor else first_key
    rows = await fetch_rows(
        session,
        statement,
        cursor_date=cursor_date,
        cursor_id=cursor_id,
        row_limit=limit + 1,
        **parameters,
    )
    return PAGINATOR.create_page(rows, limit)
