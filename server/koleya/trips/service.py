from datetime import date
from uuid import UUID

from sqlalchemy import update

from koleya.core.database import Row, insert_once
from koleya.core.errors import ForbiddenError, InvalidFieldError, NotFoundError
from koleya.core.resources import Session
from koleya.regions.models import Region
from koleya.regions.service import get_region, get_region_today
from koleya.trips.models import Trip, TripStatus
from koleya.trips.queries import get_visible_trip_row
from koleya.trips.schemas import TripCreate, TripUpdate
from koleya.users.models import User

MAXIMUM_TRIP_DAYS = 60


async def lock_visible_trip(session: Session, viewer_id: UUID, trip_id: UUID) -> tuple[Trip, Row]:
    """Lock the trip until the transaction ends. Return it and the viewer's permissions on it."""
    trip = await session.get(Trip, trip_id, with_for_update=True)
    if trip is None:
        raise NotFoundError("Trip")
    # A separate statement sees what the previous holder of the lock committed.
    return trip, await get_visible_trip_row(session, viewer_id, trip_id)


def validate_start_date(start_date: date, region: Region) -> None:
    today = get_region_today(region)
    if start_date < today:
        raise InvalidFieldError("startDate", "past", f"startDate {start_date} is before {today}")


def validate_end_date(start_date: date, end_date: date) -> None:
    if end_date < start_date:
        raise InvalidFieldError(
            "endDate", "before_start", f"endDate {end_date} is before startDate {start_date}"
        )
    if (end_date - start_date).days >= MAXIMUM_TRIP_DAYS:
        raise InvalidFieldError(
            "endDate", "too_long", f"endDate makes the trip longer than {MAXIMUM_TRIP_DAYS} days"
        )


async def handle_publication(session: Session, trip: Trip) -> None:
    await session.execute(update(User).where(User.id == trip.guide_id).values(is_guide=True))


async def create_trip(session: Session, guide_id: UUID, request: TripCreate) -> Trip:
    region = await get_region(session, request.region_id)
    validate_end_date(request.start_date, request.end_date)
    values = {**request.model_dump(), "guide_id": guide_id}
    trip, is_new = await insert_once(session, Trip, values, owner_column="guide_id")
    if is_new:
        validate_start_date(trip.start_date, region)
        if trip.status == TripStatus.PUBLISHED:
            await handle_publication(session, trip)
    return trip


async def update_trip(
    session: Session, viewer_id: UUID, trip_id: UUID, request: TripUpdate
) -> None:
    trip, permissions = await lock_visible_trip(session, viewer_id, trip_id)
    if not permissions["can_edit"]:
        raise ForbiddenError("forbidden", "Only the guide can edit a draft or published trip")
    changes = {
        name: value
        for name, value in request.get_changes(nullable_fields=frozenset({"meet_time"})).items()
        if value != getattr(trip, name)
    }
    region = await get_region(session, changes.get("region_id", trip.region_id))
    for name, value in changes.items():
        setattr(trip, name, value)

    if "start_date" in changes or "status" in changes:
        validate_start_date(trip.start_date, region)
    validate_end_date(trip.start_date, trip.end_date)
    if trip.seats < trip.participant_count:
        raise InvalidFieldError(
            "seats",
            "below_participants",
            f"seats {trip.seats} is below the participant count {trip.participant_count}",
        )
    if "status" in changes:
        await handle_publication(session, trip)
