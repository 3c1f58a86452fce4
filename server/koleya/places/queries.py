from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, select, tuple_

from koleya.core.database import VIEWER_ID, Row, fetch_row, fetch_rows
from koleya.core.errors import NotFoundError
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.core.search import match_search_query
from koleya.places import access
from koleya.places.models import Place, PlaceCategory, PlaceReview
from koleya.users.models import User
from koleya.users.queries import select_user_summary

MAXIMUM_MARKER_COUNT = 20_000

SELECT_MARKERS = select(
    Place.id, Place.category, Place.name, Place.lat, Place.lng, Place.hours, Place.rating
).order_by(Place.rating.desc(), Place.id.desc())
SELECT_SUMMARIES = SELECT_MARKERS.add_columns(
    Place.address,
    Place.review_count,
    Place.status,
    Place.rejection_reason,
)
SELECT_DETAIL = SELECT_SUMMARIES.add_columns(
    Place.description,
    Place.phone,
    Place.photo_urls,
    access.CAN_EDIT.label("can_edit"),
    access.IS_APPROVED.label("can_review"),
).where(Place.id == bindparam("place_id"), access.IS_VISIBLE)

SELECT_REVIEWS = (
    select(
        PlaceReview.id,
        case((User.id.is_not(None), select_user_summary())).label("author"),
        PlaceReview.stars,
        PlaceReview.text,
        PlaceReview.created_at,
    )
    .outerjoin_from(PlaceReview, User)
    .where(PlaceReview.place_id == bindparam("place_id"), access.IS_REVIEW_VISIBLE)
    .order_by(PlaceReview.created_at.desc(), PlaceReview.id.desc())
)
SELECT_OWN_REVIEW = SELECT_REVIEWS.where(PlaceReview.author_id == VIEWER_ID)

PLACE_PAGINATOR = Paginator(tuple[float, UUID], lambda row: (row["rating"], row["id"]))
REVIEW_PAGINATOR = Paginator(tuple[datetime, UUID], lambda row: (row["created_at"], row["id"]))


async def list_markers(session: Session, query: str) -> list[Row]:
    statement = SELECT_MARKERS.where(
        access.IS_APPROVED, match_search_query(Place.search_text, query)
    )
    return await fetch_rows(session, statement.limit(MAXIMUM_MARKER_COUNT))


async def list_places(
    session: Session,
    viewer_id: UUID,
    *,
    is_own: bool,
    query: str,
    category: PlaceCategory | None,
    cursor: str | None,
    limit: int,
) -> PageContent:
    statement = SELECT_SUMMARIES.where(
        Place.proposed_by == VIEWER_ID if is_own else access.IS_APPROVED,
        match_search_query(Place.search_text, query),
    )
    if category:
        statement = statement.where(Place.category == category)
    if cursor:
        statement = statement.where(
            tuple_(Place.rating, Place.id) < PLACE_PAGINATOR.decode_cursor(cursor)
        )
    rows = await fetch_rows(session, statement.limit(limit + 1), viewer_id=viewer_id)
    return PLACE_PAGINATOR.create_page(rows, limit)


async def get_visible_place_row(session: Session, viewer_id: UUID, place_id: UUID) -> Row:
    row = await fetch_row(session, SELECT_DETAIL, viewer_id=viewer_id, place_id=place_id)
    if row is None:
        raise NotFoundError("Place")
    return row


async def get_place_detail(session: Session, viewer_id: UUID, place_id: UUID) -> Row:
    row = await get_visible_place_row(session, viewer_id, place_id)
    own_review = await fetch_row(session, SELECT_OWN_REVIEW, viewer_id=viewer_id, place_id=place_id)
    return {**row, "own_review": own_review}


async def list_reviews(
    session: Session, viewer_id: UUID, place_id: UUID, cursor: str | None, limit: int
) -> PageContent:
    await get_visible_place_row(session, viewer_id, place_id)
    statement = SELECT_REVIEWS.limit(limit + 1)
    if cursor:
        statement = statement.where(
            tuple_(PlaceReview.created_at, PlaceReview.id) < REVIEW_PAGINATOR.decode_cursor(cursor)
        )
    rows = await fetch_rows(session, statement, viewer_id=viewer_id, place_id=place_id)
    return REVIEW_PAGINATOR.create_page(rows, limit)
