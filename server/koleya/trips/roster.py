"""What the guide sees and does with the participants."""

from uuid import UUID

from sqlalchemy import and_, case, func, select

from koleya.core.database import Row, fetch_rows
from koleya.core.errors import NotFoundError
from koleya.core.resources import Session
from koleya.notifications.models import NotificationKind
from koleya.trips import access
from koleya.trips.announcements import notify_about_trip
from koleya.trips.models import Participation, RosterRemoval, Trip, TripStatus, WaitlistEntry
from koleya.trips.queries import (
    PARTICIPANT_VEHICLE,
    TRIP_ID,
    find_permissions,
    get_visible_trip_row,
    lock_guided_trip,
    require_guide,
)
from koleya.trips.seats import free_seat
from koleya.trips.validation import require_published
from koleya.users.models import User
from koleya.users.queries import select_user_summary

SHOWS_CONTACTS = and_(User.shares_contacts_with_guides, access.IS_PUBLISHED)
SELECT_ENTRIES = (
    select(
        select_user_summary().label("user"),
        PARTICIPANT_VEHICLE.label("vehicle"),
        Participation.is_paid,
        case((SHOWS_CONTACTS, User.phone)).label("phone"),
        case((SHOWS_CONTACTS, func.nullif(User.emergency_contact, ""))).label("emergency_contact"),
    )
    .join_from(Participation, User)
    .join(Trip, Trip.id == Participation.trip_id)
    .where(Participation.trip_id == TRIP_ID)
    .order_by(Participation.joined_at)
)
SELECT_WAITLIST = (
    select(User.id, User.name, User.avatar_url)
    .join_from(WaitlistEntry, User)
    .where(WaitlistEntry.trip_id == TRIP_ID)
    .order_by(WaitlistEntry.sequence_number)
)


async def get_roster(session: Session, viewer_id: UUID, trip_id: UUID) -> Row:
    trip = await get_visible_trip_row(session, viewer_id, trip_id)
    require_guide(trip)
    return {
        "trip_title": trip["title"],
        "price": trip["price"],
        "seats": trip["seats"],
        "is_frozen": trip["status"] != TripStatus.PUBLISHED,
        "participants": await fetch_rows(session, SELECT_ENTRIES, trip_id=trip_id),
        "waitlist": await fetch_rows(session, SELECT_WAITLIST, trip_id=trip_id),
    }


async def set_paid(
    session: Session, viewer_id: UUID, trip_id: UUID, user_id: UUID, *, is_paid: bool
) -> None:
    require_published(await lock_guided_trip(session, viewer_id, trip_id))
    participation = await session.get(Participation, (user_id, trip_id))
    if participation is None:
        raise NotFoundError("Participant")
    participation.is_paid = is_paid


async def remove_participant(
    session: Session, viewer_id: UUID, trip_id: UUID, user_id: UUID
) -> None:
    trip = await lock_guided_trip(session, viewer_id, trip_id)
    require_published(trip)
    if await session.get(Participation, (user_id, trip_id)) is None:
        return
    session.add(RosterRemoval(user_id=user_id, trip_id=trip_id))
    await free_seat(session, trip, user_id)
    if await find_permissions(session, user_id, trip_id) is not None:
        await notify_about_trip(session, trip, [user_id], NotificationKind.TRIP_REMOVED)
