"""What a rider does with their own seat."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from koleya.core.database import Row
from koleya.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from koleya.core.resources import Session
from koleya.garage.models import Vehicle
from koleya.notifications.models import NotificationKind
from koleya.trips.announcements import notify_guide
from koleya.trips.invites import redeem_invite
from koleya.trips.models import Participation, Trip, WaitlistEntry
from koleya.trips.queries import get_permissions, lock_trip, lock_visible_trip
from koleya.trips.seats import delete_link, fill_seats_from_waitlist, free_seat, take_seat


async def lock_trip_to_join(
    session: Session, viewer_id: UUID, trip_id: UUID, invite_token: str | None
) -> Trip | None:
    """Lock a trip that the viewer may join. Return None when they already have a seat."""
    trip = await lock_trip(session, trip_id)
    if invite_token:
        await redeem_invite(session, viewer_id, trip_id, invite_token)
    permissions = await get_permissions(session, viewer_id, trip_id)
    if permissions["is_joined"]:
        return None
    if not permissions["can_join"]:
        raise ForbiddenError("trip_not_joinable", f"The viewer cannot join trip {trip_id}")
    return trip


async def join_trip(
    session: Session, viewer_id: UUID, trip_id: UUID, invite_token: str | None = None
) -> None:
    trip = await lock_trip_to_join(session, viewer_id, trip_id, invite_token)
    if trip is None:
        return
    if trip.participant_count >= trip.seats:
        raise ConflictError("trip_full", f"All {trip.seats} seats of trip {trip_id} are taken")
    await take_seat(session, trip, viewer_id)


def require_open_roster(permissions: Row) -> None:
    if not permissions["can_leave"]:
        raise ConflictError("trip_ended", "The roster of the trip is frozen")


async def leave_trip(session: Session, viewer_id: UUID, trip_id: UUID) -> None:
    trip, permissions = await lock_visible_trip(session, viewer_id, trip_id)
    if permissions["is_joined"]:
        require_open_roster(permissions)
        await notify_guide(session, trip, NotificationKind.TRIP_LEFT, actor_id=viewer_id)
        await free_seat(session, trip, viewer_id)


async def join_waitlist(
    session: Session, viewer_id: UUID, trip_id: UUID, invite_token: str | None = None
) -> None:
    trip = await lock_trip_to_join(session, viewer_id, trip_id, invite_token)
    if trip is None:
        return
    entry = insert(WaitlistEntry).values(user_id=viewer_id, trip_id=trip_id)
    await session.execute(entry.on_conflict_do_nothing())
    # A seat can have been freed since the viewer saw the trip as full.
    await fill_seats_from_waitlist(session, trip)


async def leave_waitlist(session: Session, viewer_id: UUID, trip_id: UUID) -> None:
    await lock_visible_trip(session, viewer_id, trip_id)
    await delete_link(session, WaitlistEntry, trip_id, viewer_id)


async def set_vehicle(
    session: Session, viewer_id: UUID, trip_id: UUID, vehicle_id: UUID | None
) -> None:
    """Attach any vehicle of the viewer: a type that the trip does not list only warns."""
    _, permissions = await lock_visible_trip(session, viewer_id, trip_id)
    participation = await session.get(Participation, (viewer_id, trip_id))
    if participation is None:
        raise ForbiddenError("forbidden", f"The viewer is not a participant of trip {trip_id}")
    require_open_roster(permissions)
    own_vehicle = select(Vehicle.id).where(
        Vehicle.id == vehicle_id, Vehicle.owner_id == viewer_id, Vehicle.deleted_at.is_(None)
    )
    if vehicle_id is not None and await session.scalar(own_vehicle) is None:
        raise InvalidFieldError(
            "vehicleId", "unknown", f"vehicleId {vehicle_id} is not in the viewer's garage"
        )
    participation.vehicle_id = vehicle_id
