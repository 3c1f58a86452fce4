import gzip
from urllib.parse import quote
from uuid import UUID

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from koleya.core.errors import NotFoundError
from koleya.core.resources import Session
from koleya.tracks.models import Track, TrackDownload, TrackFile

PATH_SEPARATORS = str.maketrans("/\\", "  ")


class GpxResponse(Response):
    media_type = "application/gpx+xml"


async def create_download_response(
    session: Session, request: Request, viewer_id: UUID, track_id: UUID
) -> GpxResponse:
    """Return the clean GPX and count the viewer's download. The caller checks access."""
    statement = select(Track.title, TrackFile.compressed_gpx).join_from(Track, TrackFile)
    # The lock keeps a concurrent deletion from failing the insert below.
    statement = statement.where(Track.id == track_id).with_for_update(
        read=True, key_share=True, of=Track
    )
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError("Track")
    download = insert(TrackDownload).values(track_id=track_id, user_id=viewer_id)
    await session.execute(download.on_conflict_do_nothing())

    file_name = quote(f"{row.title.translate(PATH_SEPARATORS)}.gpx")
    headers = {
        "Content-Disposition": f"attachment; filename*=UTF-8''{file_name}",
        "Cache-Control": "private, no-store",
    }
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        return GpxResponse(row.compressed_gpx, headers=headers | {"Content-Encoding": "gzip"})
    content = await run_in_threadpool(gzip.decompress, row.compressed_gpx)
    return GpxResponse(content, headers=headers)
