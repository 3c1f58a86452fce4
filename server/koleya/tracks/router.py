from contextlib import suppress
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Query, Request

from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.errors import NotFoundError
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.core.search import SearchQuery
from koleya.core.vehicle_types import VehicleType
from koleya.tracks import queries, service
from koleya.tracks.downloads import GpxResponse, create_download_response
from koleya.tracks.schemas import TrackDetail, TrackSummary, TrackUpdate, TrackUpload

MAXIMUM_GPX_BYTES = 25 * 1024 * 1024
FORM_FIELDS_BYTES = 64 * 1024

router = APIRouter(prefix="/tracks", tags=["tracks"])


@router.get("", response_model=Page[TrackSummary])
async def list_tracks(
    viewer: CurrentViewer,
    session: ReadSession,
    vehicle_types: Annotated[tuple[VehicleType, ...], Query(alias="vehicleTypes")] = (),
    region_id: Annotated[UUID | None, Query(alias="regionId")] = None,
    scope: Literal["library", "mine"] = "library",
    query: SearchQuery = "",
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await queries.list_tracks(
        session,
        viewer.id,
        is_own=scope == "mine",
        query=query,
        region_id=region_id,
        vehicle_types=list(vehicle_types),
        cursor=cursor,
        limit=limit,
    )


@router.post(
    "",
    status_code=201,
    response_model=TrackDetail,
    max_body_size=MAXIMUM_GPX_BYTES + FORM_FIELDS_BYTES,
)
async def upload_track(
    viewer: CurrentViewer,
    session: WriteSession,
    form: Annotated[TrackUpload, Form(media_type="multipart/form-data")],
) -> Row:
    upload_limit = session.resources.settings.upload_limit
    await session.resources.rate_limiter.enforce_limit("uploads", upload_limit, str(viewer.id))
    track = await service.create_track(session, viewer.id, form, form.file.file)
    return await queries.get_track_detail(session, viewer.id, track.id)


@router.get("/{id}", response_model=TrackDetail)
async def get_track(viewer: CurrentViewer, session: ReadSession, id: UUID) -> Row:
    return await queries.get_visible_track_detail(session, viewer.id, id)


@router.get("/{id}/file", response_class=GpxResponse)
async def download_track(
    viewer: CurrentViewer, session: WriteSession, request: Request, id: UUID
) -> GpxResponse:
    await queries.get_visible_track_detail(session, viewer.id, id)
    return await create_download_response(session, request, viewer.id, id)


@router.patch("/{id}", response_model=TrackDetail)
async def update_track(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: TrackUpdate
) -> Row:
    await service.update_track(session, await service.lock_own_track(session, viewer.id, id), body)
    return await queries.get_track_detail(session, viewer.id, id)


@router.delete("/{id}", status_code=204)
async def delete_track(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    # A repeated request finds no track and succeeds.
    with suppress(NotFoundError):
        await service.delete_track(session, await service.lock_own_track(session, viewer.id, id))
