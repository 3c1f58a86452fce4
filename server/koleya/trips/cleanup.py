"""What happens to trips when a club membership, a club or an account ends."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select, union

from koleya.core.resources import Session
from koleya.media.service import clear_media_references
from koleya.notifications.models import Notification
from koleya.regions.models import Region
from koleya.trips import access
from koleya.trips.announcements import (
    withdraw_notifications_if_hidden,
    withdraw_outsider_notifications,
)
from koleya.trips.lifecycle import delete_trip, mark_cancelled
from koleya.trips.models import Participation, Trip, TripStatus, WaitlistEntry
from koleya.trips.ranking import delete_guide_ranks
from koleya.trips.seats import delete_link, free_seat
from koleya.trips.service import MEDIA_SUBJECT_TYPE


async def lock_trips(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Trip]:
    """Lock in id order, so that two callers cannot deadlock."""
    statement = select(Trip).join(Region).where(*conditions).order_by(Trip.id)
    locking_statement = statement.with_for_update(of=Trip).execution_options(populate_existing=True)
    return (await session.scalars(locking_statement)).all()


async def remove_user_from_trip(session: Session, trip: Trip, user_id: UUID) -> None:
    await delete_link(session, WaitlistEntry, trip.id, user_id)
    if await session.get(Participation, (user_id, trip.id)):
        await free_seat(session, trip, user_id)


async def remove_user_from_club_trips(session: Session, club_id: UUID, user_id: UUID) -> None:
    """Free the user's seats on the club's future trips. Call it after the membership has ended."""
    for trip in await lock_trips(session, Trip.club_id == club_id, access.IS_ROSTER_OPEN):
        await remove_user_from_trip(session, trip, user_id)
    subject_ids = select(Notification.subject_id).where(Notification.user_id == user_id)
    notified_trips = select(Trip).where(Trip.club_id == club_id, Trip.id.in_(subject_ids))
    for trip in await session.scalars(notified_trips):
        await withdraw_notifications_if_hidden(session, trip, user_id)


async def cancel_club_trips(session: Session, club_id: UUID) -> None:
    """Cancel the club's future trips. Call it before the club is deleted.

    Afterwards only their guides and participants can see the club's trips.
    """
    for trip in await lock_trips(session, Trip.club_id == club_id, access.IS_ROSTER_OPEN):
        await mark_cancelled(session, trip)
    for trip in await session.scalars(select(Trip).where(Trip.club_id == club_id)):
        await withdraw_outsider_notifications(session, trip)


async def lock_user_trips(session: Session, user_id: UUID) -> None:
    trip_ids = union(
        select(Trip.id).where(Trip.guide_id == user_id),
        select(Participation.trip_id).where(Participation.user_id == user_id),
        select(WaitlistEntry.trip_id).where(WaitlistEntry.user_id == user_id),
    )
    await lock_trips(session, Trip.id.in_(trip_ids))


async def remove_user_from_trips(session: Session, user_id: UUID) -> None:
    """Cancel the user's future trips, free their seats and erase their drafts, covers and ranks.

    Call it before the user is deleted. Their completed trips and reviews stay, anonymous.
    """
    is_guided = Trip.guide_id == user_id
    is_joined = Trip.id.in_(select(Participation.trip_id).where(Participation.user_id == user_id))
    await session.execute(delete(WaitlistEntry).where(WaitlistEntry.user_id == user_id))
    for trip in await lock_trips(session, or_(is_guided, and_(is_joined, access.IS_PUBLISHED))):
        if trip.guide_id != user_id:
            await remove_user_from_trip(session, trip, user_id)
        elif trip.status == TripStatus.DRAFT:
            await delete_trip(session, trip)
        elif trip.cover_url:
            trip.cover_url = None
            await clear_media_references(session, MEDIA_SUBJECT_TYPE, [trip.id])
    for trip in await lock_trips(session, is_guided, access.IS_ROSTER_OPEN):
        await mark_cancelled(session, trip)
    await delete_guide_ranks(session, user_id)
