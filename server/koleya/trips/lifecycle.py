"""The ends of a trip: completion, cancellation and deletion."""

from uuid import UUID

from sqlalchemy import delete

from koleya.chats.membership import SystemEvent, delete_chat, post_system_message
from koleya.core.errors import ConflictError
from koleya.core.resources import Session
from koleya.media.service import clear_media_references
from koleya.notifications.models import NotificationKind
from koleya.notifications.service import delete_notifications
from koleya.trips.announcements import notify_about_trip
from koleya.trips.models import Trip, TripStatus, WaitlistEntry
from koleya.trips.queries import list_participant_ids, lock_guided_trip
from koleya.trips.ranking import recompute_rank
from koleya.trips.seats import drop_hidden_waitlist_entries, list_waitlisted_ids
from koleya.trips.service import MEDIA_SUBJECT_TYPE
from koleya.trips.validation import require_published


async def complete_trip(session: Session, viewer_id: UUID, trip_id: UUID) -> None:
    trip = await lock_guided_trip(session, viewer_id, trip_id)
    if trip.status == TripStatus.COMPLETED:
        return
    require_published(trip)
    trip.status = TripStatus.COMPLETED
    await session.execute(delete(WaitlistEntry).where(WaitlistEntry.trip_id == trip_id))
    await post_system_message(session, trip_id, SystemEvent.TRIP_COMPLETED)
    participant_ids = await list_participant_ids(session, trip_id)
    await notify_about_trip(session, trip, participant_ids, NotificationKind.TRIP_COMPLETED)
    await recompute_rank(session, viewer_id, trip.region_id)


async def cancel_trip(session: Session, viewer_id: UUID, trip_id: UUID, reason: str) -> None:
    trip = await lock_guided_trip(session, viewer_id, trip_id)
    if trip.status != TripStatus.CANCELLED:
        require_published(trip)
        await mark_cancelled(session, trip, reason)


async def mark_cancelled(session: Session, trip: Trip, reason: str = "") -> None:
    """Cancel a locked, published trip. Its roster and waitlist stay, to keep it in their lists."""
    trip.status = TripStatus.CANCELLED
    trip.cancellation_reason = reason
    await post_system_message(session, trip.id, SystemEvent.TRIP_CANCELLED, reason)
    await drop_hidden_waitlist_entries(session, trip)
    user_ids = await list_participant_ids(session, trip.id)
    user_ids += await list_waitlisted_ids(session, trip.id)
    await notify_about_trip(session, trip, user_ids, NotificationKind.TRIP_CANCELLED, detail=reason)


async def delete_draft(session: Session, viewer_id: UUID, trip_id: UUID) -> None:
    trip = await lock_guided_trip(session, viewer_id, trip_id)
    if trip.status != TripStatus.DRAFT:
        raise ConflictError("trip_not_draft", f"Trip {trip_id} has status {trip.status}")
    await delete_trip(session, trip)


async def delete_trip(session: Session, trip: Trip) -> None:
    """Delete the trip with its chat, cover, reviews and notifications. Checks no permission."""
    await session.delete(trip)
    await session.flush()
    await delete_chat(session, trip.id)
    await delete_notifications(session, trip.id)
    await clear_media_references(session, MEDIA_SUBJECT_TYPE, [trip.id])
    if trip.status == TripStatus.COMPLETED and trip.guide_id is not None:
        await recompute_rank(session, trip.guide_id, trip.region_id)
