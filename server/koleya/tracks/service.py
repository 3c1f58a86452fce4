from io import BytesIO
from typing import IO
from uuid import UUID

from anyio import Semaphore, to_process, to_thread
from sqlalchemy import select

from koleya.core.database import insert_once
from koleya.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from koleya.core.resources import Session
from koleya.notifications.service import delete_notifications
from koleya.regions.service import get_region
from koleya.tracks import access
from koleya.tracks.gpx_reader import GpxError
from koleya.tracks.models import Track, TrackFile
from koleya.tracks.processing import process_gpx, rename_compressed_gpx
from koleya.tracks.schemas import TrackCreate, TrackUpdate
from koleya.users.approval import ApprovalStatus, apply_author_changes, set_approval_status

# GPX is read in worker processes: in a thread it would hold the GIL and stall every other request.
# The limit bounds the processes and the files in memory.
GPX_WORKER_SEMAPHORE = Semaphore(2)


async def create_track(
    session: Session, author_id: UUID, request: TrackCreate, file: IO[bytes]
) -> Track:
    # Runs before the first statement, so that no connection is held while the file is read.
    try:
        async with GPX_WORKER_SEMAPHORE:
            content = BytesIO(await to_thread.run_sync(file.read))
            processed = await to_process.run_sync(process_gpx, content, request.title)
    except GpxError as error:
        raise InvalidInputError(error.code, str(error), {"file": error.code}) from error
    await get_region(session, request.region_id)
    values = {**request.model_dump(), **processed.track_values, "author_id": author_id}
    track, is_new = await insert_once(session, Track, values, owner_column="author_id")
    if is_new:
        session.add(TrackFile(track_id=track.id, compressed_gpx=processed.compressed_gpx))
    return track


async def lock_own_track(session: Session, viewer_id: UUID, track_id: UUID) -> Track:
    statement = select(Track).where(Track.id == track_id, access.IS_VISIBLE).with_for_update()
    track = await session.scalar(statement, {"viewer_id": viewer_id})
    if track is None:
        raise NotFoundError("Track")
    if track.author_id != viewer_id:
        raise ForbiddenError("forbidden", "Only the author can change a track")
    return track


async def update_track(session: Session, track: Track, request: TrackUpdate) -> None:
    await get_region(session, request.region_id or track.region_id)
    if "title" in apply_author_changes(track, request.get_changes()):
        file = await session.get_one(TrackFile, track.id)
        async with GPX_WORKER_SEMAPHORE:
            file.compressed_gpx = await to_process.run_sync(
                rename_compressed_gpx, file.compressed_gpx, track.title
            )


async def approve_track(session: Session, track: Track) -> None:
    """Checks no permission and notifies nobody, like `reject_track`."""
    set_approval_status(track, ApprovalStatus.APPROVED)
    await session.flush()


async def reject_track(session: Session, track: Track, reason: str) -> None:
    set_approval_status(track, ApprovalStatus.REJECTED, reason)
    await session.flush()


async def delete_track(session: Session, track: Track) -> None:
    await delete_notifications(session, track.id)
    await session.delete(track)
    await session.flush()


async def delete_unapproved_tracks(session: Session, author_id: UUID) -> None:
    """Prepare for the deletion of an account. Its approved tracks stay, with no author."""
    statement = select(Track).where(Track.author_id == author_id, ~access.IS_APPROVED)
    for track in await session.scalars(statement):
        await delete_track(session, track)
