from contextlib import suppress
from typing import Literal
from uuid import UUID

from fastapi import APIRouter

from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.errors import NotFoundError
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.core.search import SearchQuery
from koleya.places import queries, reviews, service
from koleya.places.models import PlaceCategory
from koleya.places.schemas import (
    PlaceCreate,
    PlaceDetail,
    PlaceMarker,
    PlaceReviewDetail,
    PlaceReviewWrite,
    PlaceSummary,
    PlaceUpdate,
)

router = APIRouter(prefix="/places", tags=["places"])


@router.get("", response_model=Page[PlaceSummary])
async def list_places(
    viewer: CurrentViewer,
    session: ReadSession,
    scope: Literal["directory", "mine"] = "directory",
    query: SearchQuery = "",
    category: PlaceCategory | None = None,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await queries.list_places(
        session,
        viewer.id,
        is_own=scope == "mine",
        query=query,
        category=category,
        cursor=cursor,
        limit=limit,
    )


@router.get("/markers", response_model=list[PlaceMarker])
async def list_place_markers(
    _: CurrentViewer, session: ReadSession, query: SearchQuery = ""
) -> list[Row]:
    """Every matching place at once, so that the app clusters them without a request per pan."""
    return await queries.list_markers(session, query)


@router.post("", status_code=201, response_model=PlaceDetail)
async def propose_place(viewer: CurrentViewer, session: WriteSession, body: PlaceCreate) -> Row:
    place = await service.propose_place(session, viewer.id, body)
    return await queries.get_place_detail(session, viewer.id, place.id)


@router.get("/{id}", response_model=PlaceDetail)
async def get_place(viewer: CurrentViewer, session: ReadSession, id: UUID) -> Row:
    return await queries.get_place_detail(session, viewer.id, id)


@router.patch("/{id}", response_model=PlaceDetail)
async def update_place(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: PlaceUpdate
) -> Row:
    await service.update_place(session, viewer.id, id, body)
    return await queries.get_place_detail(session, viewer.id, id)


@router.delete("/{id}", status_code=204)
async def delete_place(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    # A repeated request finds no place and succeeds.
    with suppress(NotFoundError):
        await service.delete_place(session, await service.lock_own_place(session, viewer.id, id))


@router.get("/{id}/reviews", response_model=Page[PlaceReviewDetail])
async def list_place_reviews(
    viewer: CurrentViewer,
    session: ReadSession,
    id: UUID,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await queries.list_reviews(session, viewer.id, id, cursor, limit)


@router.put("/{id}/review", response_model=PlaceDetail)
async def save_place_review(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: PlaceReviewWrite
) -> Row:
    await reviews.save_review(session, viewer.id, id, body)
    return await queries.get_place_detail(session, viewer.id, id)


@router.delete("/{id}/review", status_code=204)
async def delete_place_review(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await reviews.delete_own_review(session, viewer.id, id)
