"""The track that a guide attaches to a trip."""

from uuid import UUID

from sqlalchemy import or_, select

from koleya.core.database import Row
from koleya.core.errors import InvalidFieldError, NotFoundError
from koleya.core.resources import Session
from koleya.tracks import access as track_access
from koleya.tracks.models import Track
from koleya.tracks.queries import get_track_detail
from koleya.trips import access
from koleya.trips.models import Trip
from koleya.trips.queries import TRIP_ID, VISIBLE_TRACK_ID
from koleya.users.approval import ApprovalStatus

SELECT_TRACK_ID = select(VISIBLE_TRACK_ID).where(Trip.id == TRIP_ID, access.IS_VISIBLE)


async def validate_track(session: Session, guide_id: UUID, track_id: UUID | None) -> None:
    """A guide may attach a library track, or their own upload while it awaits moderation."""
    if track_id is None:
        return
    is_own_pending = (Track.author_id == guide_id) & (Track.status == ApprovalStatus.PENDING)
    statement = select(Track.id).where(
        Track.id == track_id, or_(track_access.IS_APPROVED, is_own_pending)
    )
    # The lock keeps a concurrent deletion from failing the trip's foreign key.
    if await session.scalar(statement.with_for_update(read=True, key_share=True)) is None:
        raise InvalidFieldError(
            "trackId", "unavailable", f"trackId {track_id} is neither approved nor a pending upload"
        )


async def get_visible_track_id(session: Session, viewer_id: UUID, trip_id: UUID) -> UUID:
    parameters = {"viewer_id": viewer_id, "trip_id": trip_id}
    track_id: UUID | None = await session.scalar(SELECT_TRACK_ID, parameters)
    if track_id is None:
        raise NotFoundError("Track")
    return track_id


async def get_trip_track(session: Session, viewer_id: UUID, trip_id: UUID) -> Row:
    track_id = await get_visible_track_id(session, viewer_id, trip_id)
    track = await get_track_detail(session, viewer_id, track_id)
    return {**track, "file_url": f"/trips/{trip_id}/track/file"}
