"""Taking and freeing seats. The caller holds the trip's lock and has checked permissions."""

from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, delete, select

from koleya.chats.membership import add_chat_member, remove_chat_member
from koleya.core.database import fetch_values
from koleya.core.resources import Session
from koleya.garage.models import Vehicle
from koleya.notifications.models import NotificationKind
from koleya.trips.announcements import (
    notify_about_trip,
    notify_guide,
    withdraw_notifications_if_hidden,
)
from koleya.trips.models import Participation, Trip, TripUserLink, WaitlistEntry
from koleya.trips.queries import TRIP_ID, find_permissions

SELECT_FITTING_VEHICLE_IDS = select(Vehicle.id).where(
    Vehicle.owner_id == bindparam("owner_id"),
    Vehicle.deleted_at.is_(None),
    Vehicle.type == any_(bindparam("types", type_=ARRAY(Text))),
)
SELECT_WAITLISTED_IDS = (
    select(WaitlistEntry.user_id)
    .where(WaitlistEntry.trip_id == TRIP_ID)
    .order_by(WaitlistEntry.sequence_number)
)


async def delete_link(
    session: Session, link: type[TripUserLink], trip_id: UUID, user_id: UUID
) -> None:
    await session.execute(delete(link).where(link.trip_id == trip_id, link.user_id == user_id))


async def find_only_fitting_vehicle_id(session: Session, trip: Trip, user_id: UUID) -> UUID | None:
    vehicle_ids = await fetch_values(
        session, SELECT_FITTING_VEHICLE_IDS, owner_id=user_id, types=trip.vehicle_types
    )
    return vehicle_ids[0] if len(vehicle_ids) == 1 else None


async def take_seat(session: Session, trip: Trip, user_id: UUID) -> None:
    vehicle_id = await find_only_fitting_vehicle_id(session, trip, user_id)
    session.add(Participation(trip_id=trip.id, user_id=user_id, vehicle_id=vehicle_id))
    trip.participant_count += 1
    await delete_link(session, WaitlistEntry, trip.id, user_id)
    await add_chat_member(session, trip.id, user_id)
    await notify_guide(session, trip, NotificationKind.TRIP_JOINED, actor_id=user_id)


async def free_seat(session: Session, trip: Trip, user_id: UUID) -> None:
    """Remove a participant, and pass the seat to the waitlist."""
    await delete_link(session, Participation, trip.id, user_id)
    trip.participant_count -= 1
    await remove_chat_member(session, trip.id, user_id)
    await withdraw_notifications_if_hidden(session, trip, user_id)
    await fill_seats_from_waitlist(session, trip)


async def list_waitlisted_ids(session: Session, trip_id: UUID) -> list[UUID]:
    return await fetch_values(session, SELECT_WAITLISTED_IDS, trip_id=trip_id)


async def fill_seats_from_waitlist(session: Session, trip: Trip) -> None:
    """Give free seats to the first in line. One who may no longer join loses their turn."""
    for user_id in await list_waitlisted_ids(session, trip.id):
        if trip.participant_count >= trip.seats:
            return
        permissions = await find_permissions(session, user_id, trip.id)
        if permissions is not None and permissions["can_join"]:
            await take_seat(session, trip, user_id)
            await notify_about_trip(session, trip, [user_id], NotificationKind.TRIP_SEAT_GRANTED)
        else:
            await delete_link(session, WaitlistEntry, trip.id, user_id)


async def drop_hidden_waitlist_entries(session: Session, trip: Trip) -> None:
    """Remove from the waitlist everyone who can no longer see the trip."""
    for user_id in await list_waitlisted_ids(session, trip.id):
        if await find_permissions(session, user_id, trip.id) is None:
            await delete_link(session, WaitlistEntry, trip.id, user_id)
