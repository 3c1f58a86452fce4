from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import delete, literal, select
from sqlalchemy.dialects.postgresql import insert

from koleya.core.errors import ConflictError
from koleya.core.resources import Session
from koleya.trips import access
from koleya.trips.announcements import withdraw_outsider_notifications
from koleya.trips.models import InviteGrant, Participation, Trip, TripVisibility
from koleya.trips.queries import lock_guided_trip
from koleya.trips.seats import drop_hidden_waitlist_entries

INVITE_TOKEN_BYTES = 16


def create_invite_token(visibility: TripVisibility) -> str | None:
    return token_urlsafe(INVITE_TOKEN_BYTES) if visibility == TripVisibility.LINK else None


async def redeem_invite(session: Session, user_id: UUID, trip_id: UUID, invite_token: str) -> None:
    """Store a grant when `invite_token` is the trip's current one, and do nothing otherwise."""
    invited_trip = (
        select(literal(user_id), Trip.id)
        .where(Trip.id == trip_id, Trip.invite_token == invite_token, ~access.IS_DRAFT)
        # Waits for a concurrent reset, so that no grant of the old token outlives it.
        .with_for_update(read=True)
    )
    grant = insert(InviteGrant).from_select(["user_id", "trip_id"], invited_trip)
    await session.execute(grant.on_conflict_do_nothing())


async def reset_audience(session: Session, trip: Trip) -> None:
    """Replace the invite token, and remove the trip from those who could see it only before."""
    trip.invite_token = create_invite_token(trip.visibility)
    participant_ids = select(Participation.user_id).where(Participation.trip_id == trip.id)
    await session.execute(
        delete(InviteGrant).where(
            InviteGrant.trip_id == trip.id, InviteGrant.user_id.not_in(participant_ids)
        )
    )
    await drop_hidden_waitlist_entries(session, trip)
    await withdraw_outsider_notifications(session, trip)


async def reset_invite(session: Session, viewer_id: UUID, trip_id: UUID) -> None:
    trip = await lock_guided_trip(session, viewer_id, trip_id)
    if trip.visibility != TripVisibility.LINK:
        raise ConflictError("trip_has_no_link", f"Trip {trip_id} has visibility {trip.visibility}")
    await reset_audience(session, trip)
