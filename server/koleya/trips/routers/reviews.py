from uuid import UUID

from fastapi import APIRouter

from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.trips import reviews
from koleya.trips.schemas import TripReviewCreate, TripReviewItem

router = APIRouter()


@router.post("/trips/{id}/reviews", status_code=201, response_model=TripReviewItem)
async def create_trip_review(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: TripReviewCreate
) -> Row:
    return await reviews.create_review(session, viewer.id, id, body)


@router.get("/trips/{id}/reviews", response_model=Page[TripReviewItem])
async def list_trip_reviews(
    viewer: CurrentViewer,
    session: ReadSession,
    id: UUID,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await reviews.list_trip_reviews(session, viewer.id, id, cursor=cursor, limit=limit)


@router.get("/users/{id}/reviews", response_model=Page[TripReviewItem])
async def list_guide_reviews(
    viewer: CurrentViewer,
    session: ReadSession,
    id: UUID,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await reviews.list_guide_reviews(session, viewer.id, id, cursor=cursor, limit=limit)
