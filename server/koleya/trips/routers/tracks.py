from uuid import UUID

from fastapi import APIRouter, Request

from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.tracks.downloads import GpxResponse, create_download_response
from koleya.tracks.schemas import TrackDetail
from koleya.trips import tracks

router = APIRouter(prefix="/trips/{id}/track", tags=["tracks"])


@router.get("", response_model=TrackDetail)
async def get_trip_track(viewer: CurrentViewer, session: ReadSession, id: UUID) -> Row:
    """The guide's own pending track is returned to the trip's participants only."""
    return await tracks.get_trip_track(session, viewer.id, id)


@router.get("/file", response_class=GpxResponse)
async def download_trip_track(
    viewer: CurrentViewer, session: WriteSession, request: Request, id: UUID
) -> GpxResponse:
    track_id = await tracks.get_visible_track_id(session, viewer.id, id)
    return await create_download_response(session, request, viewer.id, track_id)
