from datetime import date
from uuid import UUID

from sqlalchemy import select

from koleya.clubs.access import is_club_admin
from koleya.clubs.models import Club
from koleya.core.errors import ConflictError, InvalidFieldError
from koleya.core.resources import Session
from koleya.regions.models import Region
from koleya.regions.service import get_region_today
from koleya.trips.models import Trip, TripStatus

MAXIMUM_TRIP_DAYS = 60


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


def validate_seats(seats: int, participant_count: int) -> None:
    if seats < participant_count:
        raise InvalidFieldError(
            "seats",
            "below_participants",
            f"seats {seats} is below the participant count {participant_count}",
        )


async def validate_club(session: Session, guide_id: UUID, club_id: UUID | None) -> None:
    """Check the `clubId` of a trip whose visibility is `club`."""
    if club_id is None:
        raise InvalidFieldError("clubId", "missing", "visibility club requires clubId")
    statement = select(Club.id).where(Club.id == club_id, is_club_admin(Club.id))
    # The lock makes a concurrent deletion of the club wait, so that it cancels this trip too.
    statement = statement.with_for_update(read=True, of=Club)
    if await session.scalar(statement, {"viewer_id": guide_id}) is None:
        raise InvalidFieldError(
            "clubId", "not_admin", f"The viewer is not an admin of club {club_id}"
        )


def require_published(trip: Trip) -> None:
    if trip.status != TripStatus.PUBLISHED:
        raise ConflictError("trip_not_published", f"Trip {trip.id} has status {trip.status}")
