"""What a completed trip offers its riders once, on whichever device they open it first."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from koleya.core.errors import ConflictError, ForbiddenError
from koleya.core.resources import Session
from koleya.trips.models import CompletionOffer, OfferAnswer, TripStatus
from koleya.trips.queries import lock_visible_trip


async def answer_offer(
    session: Session, viewer_id: UUID, trip_id: UUID, offer: CompletionOffer
) -> None:
    """Close `offer`, whether the viewer accepted or declined it."""
    trip, permissions = await lock_visible_trip(session, viewer_id, trip_id)
    if not (permissions["is_guide"] or permissions["is_joined"]):
        raise ForbiddenError("forbidden", f"The viewer did not ride trip {trip_id}")
    if trip.status != TripStatus.COMPLETED:
        raise ConflictError("trip_not_completed", f"Trip {trip_id} has status {trip.status}")
    answer = insert(OfferAnswer).values(user_id=viewer_id, trip_id=trip_id, offer=offer)
    await session.execute(answer.on_conflict_do_nothing())
