"""The feed and the calendar. Each statement is built once: building costs more than executing.

Both list the trips of the viewer's regions, and from any region the open trips of followed guides,
the trips of the viewer's clubs and the link trips that the viewer has opened.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Date,
    Integer,
    Subquery,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    or_,
    select,
    true,
    union,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from koleya.clubs.models import Membership, MembershipStatus
from koleya.core.database import VIEWER_ID, Row, fetch_rows, inline_enum, match_any
from koleya.core.models import get_utc_now
from koleya.core.pagination import PageContent
from koleya.core.resources import Session
from koleya.core.vehicle_types import VehicleType
from koleya.regions.models import Region
from koleya.regions.service import REGION_TODAY
from koleya.trips import access
from koleya.trips.models import InviteGrant, Trip, TripVisibility
from koleya.trips.summaries import ROW_LIMIT, AnySelect, fetch_page, limit_to_page, select_summaries
from koleya.trips.validation import MAXIMUM_TRIP_DAYS
from koleya.users.access import is_followed_by_viewer
from koleya.users.models import Follow, User

# A lower bound that needs no region, so that every source is an index range.
EARLIEST_START_DATE = bindparam("earliest_start_date", type_=Date)
FIRST_DAY = bindparam("first_day", type_=Date)
LAST_DAY = bindparam("last_day", type_=Date)

IS_CANDIDATE = and_(access.IS_PUBLISHED, Trip.start_date >= EARLIEST_START_DATE)
# A null array matches every trip. COALESCE also hides the filters from the planner, which would
# expect unknown arrays to match almost no row, and plan the statement again for every request.
MATCHES_FILTERS = func.coalesce(
    and_(
        Trip.vehicle_types.overlap(bindparam("vehicle_types", type_=ARRAY(Text))),
        Trip.difficulty == any_(bindparam("difficulties", type_=ARRAY(Integer))),
    ),
    true(),
)
IS_LISTED = and_(IS_CANDIDATE, MATCHES_FILTERS, access.IS_VISIBLE)
# Time zones differ by at most two dates, so a later trip needs no look-up of its region.
IS_UPCOMING = or_(
    Trip.start_date > EARLIEST_START_DATE + literal_column("1"),
    Trip.start_date
    >= select(REGION_TODAY).where(Region.id == Trip.region_id).correlate(Trip).scalar_subquery(),
)
OVERLAPS_DAYS = and_(Trip.start_date <= LAST_DAY, Trip.end_date >= FIRST_DAY)

IS_VIEWER_REGION = Region.id.in_(select(func.unnest(User.region_ids)).where(User.id == VIEWER_ID))
SUBSCRIBED_TRIP_IDS = union_all(
    select(Trip.id)
    .join(Follow, Follow.followed_id == Trip.guide_id)
    .where(
        Follow.follower_id == VIEWER_ID, IS_CANDIDATE, access.has_visibility(TripVisibility.OPEN)
    )
    .correlate(None),
    select(Trip.id)
    .join(Membership, Membership.club_id == Trip.club_id)
    .where(
        Membership.user_id == VIEWER_ID,
        Membership.status == inline_enum(MembershipStatus.MEMBER),
        IS_CANDIDATE,
    )
    .correlate(None),
    select(InviteGrant.trip_id).where(InviteGrant.user_id == VIEWER_ID),
)


def select_listed_trips(
    period: ColumnElement[bool], *, is_following_only: bool, is_paged: bool
) -> Subquery:
    """Select the ids and dates of the trips in `period`. A page is cut before any other join."""
    listed = select(Trip.id, Trip.start_date, Trip.end_date).where(IS_LISTED, period)
    if is_paged:
        listed = limit_to_page(listed)
    subscribed = listed.where(match_any(Trip.id, SUBSCRIBED_TRIP_IDS))
    if is_following_only:
        return subscribed.where(is_followed_by_viewer(Trip.guide_id)).subquery()
    # Reads each region's range of ix_trips_feed separately, and merges the results.
    region_trips = listed.where(Trip.region_id == Region.id).correlate(Region).lateral()
    regional = select(region_trips).join_from(Region, region_trips, true()).where(IS_VIEWER_REGION)
    merged: CompoundSelect[UUID, date, date] = union(regional, subscribed)
    return (merged.order_by("start_date", "id").limit(ROW_LIMIT) if is_paged else merged).subquery()


def select_page(period: ColumnElement[bool], *, is_following_only: bool) -> AnySelect:
    page = select_listed_trips(period, is_following_only=is_following_only, is_paged=True)
    return select_summaries().join(page, page.c.id == Trip.id).order_by(Trip.start_date, Trip.id)


def select_day_counts(*, is_following_only: bool) -> AnySelect:
    trips = select_listed_trips(OVERLAPS_DAYS, is_following_only=is_following_only, is_paged=False)
    days = func.generate_series(
        func.greatest(trips.c.start_date, FIRST_DAY),
        func.least(trips.c.end_date, LAST_DAY),
        literal_column("interval '1 day'"),
    )
    trip_days = select(cast(days, Date).label("date")).subquery()
    day = trip_days.c.date
    return select(day, func.count().label("trip_count")).group_by(day).order_by(day)


# Keyed by `TripFilters.is_following_only`.
SELECT_FEED = {key: select_page(IS_UPCOMING, is_following_only=key) for key in (False, True)}
SELECT_PERIOD = {key: select_page(OVERLAPS_DAYS, is_following_only=key) for key in (False, True)}
SELECT_DAY_COUNTS = {key: select_day_counts(is_following_only=key) for key in (False, True)}


@dataclass(frozen=True)
class TripFilters:
    """An empty sequence matches every value."""

    vehicle_types: Sequence[VehicleType]
    difficulties: Sequence[int]
    is_following_only: bool

    def get_parameters(self) -> Row:
        return {
            "vehicle_types": [member.value for member in self.vehicle_types] or None,
            "difficulties": list(self.difficulties) or None,
        }


@dataclass(frozen=True)
class DayRange:
    first_day: date
    last_day: date

    def get_parameters(self) -> Row:
        return {
            "first_day": self.first_day,
            "last_day": self.last_day,
            "earliest_start_date": self.first_day - timedelta(days=MAXIMUM_TRIP_DAYS),
        }


async def list_feed(
    session: Session, viewer_id: UUID, filters: TripFilters, *, cursor: str | None, limit: int
) -> PageContent:
    return await fetch_page(
        session,
        SELECT_FEED[filters.is_following_only],
        cursor=cursor,
        limit=limit,
        viewer_id=viewer_id,
        earliest_start_date=get_utc_now().date() - timedelta(days=1),
        **filters.get_parameters(),
    )


async def list_trips_on_days(
    session: Session,
    viewer_id: UUID,
    filters: TripFilters,
    days: DayRange,
    *,
    cursor: str | None,
    limit: int,
) -> PageContent:
    statement = SELECT_PERIOD[filters.is_following_only]
    parameters = filters.get_parameters() | days.get_parameters()
    return await fetch_page(
        session, statement, cursor=cursor, limit=limit, viewer_id=viewer_id, **parameters
    )


async def count_trips_by_day(
    session: Session, viewer_id: UUID, filters: TripFilters, days: DayRange
) -> list[Row]:
    statement = SELECT_DAY_COUNTS[filters.is_following_only]
    parameters = filters.get_parameters() | days.get_parameters()
    return await fetch_rows(session, statement, viewer_id=viewer_id, **parameters)
