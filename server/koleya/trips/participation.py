from uuid import UUID

from sqlalchemy import delete

from koleya.core.errors import ConflictError, ForbiddenError
from koleya.core.resources import Session
from koleya.trips.models import Participation
from koleya.trips.service import lock_visible_trip


async def join_trip(session: Session, viewer_id: UUID, trip_id: UUID) -> None:
    trip, permissions = await lock_visible_trip(session, viewer_id, trip_id)
    if permissions["is_joined"]:
        return
    if not permissions["can_join"]:
        raise ForbiddenError("trip_not_joinable", f"The viewer cannot join trip {trip_id}")
    if trip.participant_count >= trip.seats:
        raise ConflictError("trip_full", f"All {trip.seats} seats of trip {trip_id} are taken")
    session.add(Participation(trip_id=trip_id, user_id=viewer_id))
    trip.participant_count += 1


async def leave_trip(session: Session, viewer_id: UUID, trip_id: UUID) -> None:
    trip, permissions = await lock_visible_trip(session, viewer_id, trip_id)
    if not permissions["is_joined"]:
        return
    if not permissions["can_leave"]:
        raise ConflictError("trip_ended", f"The roster of trip {trip_id} is frozen")
    await session.execute(
        delete(Participation).where(
            Participation.trip_id == trip_id, Participation.user_id == viewer_id
        )
    )
    trip.participant_count -= 1
