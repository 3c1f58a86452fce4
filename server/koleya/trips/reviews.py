from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import DateTime, Uuid, bindparam, case, select, tuple_

from koleya.core.database import Row, build_json_object, fetch_rows
from koleya.core.errors import ConflictError, ForbiddenError, NotFoundError
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.notifications.models import NotificationKind
from koleya.trips import access
from koleya.trips.announcements import notify_guide
from koleya.trips.models import Participation, ReviewTarget, Trip, TripReview, TripStatus
from koleya.trips.queries import get_permissions, lock_trip, lock_visible_trip
from koleya.trips.ranking import recompute_rank
from koleya.trips.schemas import TripReviewCreate
from koleya.trips.summaries import ROW_LIMIT, AnySelect
from koleya.users.access import is_not_blocked_by_viewer
from koleya.users.models import User
from koleya.users.queries import select_user_summary

SELECT_REVIEWS = (
    select(
        TripReview.id,
        case((User.id.is_not(None), select_user_summary())).label("author"),
        TripReview.target_type,
        TripReview.stars,
        TripReview.text,
        TripReview.created_at,
        case((access.IS_VISIBLE, build_json_object(id=Trip.id, title=Trip.title))).label("trip"),
    )
    .join_from(TripReview, Trip)
    .outerjoin(User, User.id == TripReview.author_id)
    .where(is_not_blocked_by_viewer(TripReview.author_id))
)
SELECT_REVIEW = SELECT_REVIEWS.where(TripReview.id == bindparam("review_id"))
SELECT_PAGE = (
    SELECT_REVIEWS.where(
        tuple_(TripReview.created_at, TripReview.id)
        < tuple_(
            bindparam("before_time", type_=DateTime(timezone=True)),
            bindparam("before_id", type_=Uuid),
        )
    )
    .order_by(TripReview.created_at.desc(), TripReview.id.desc())
    .limit(ROW_LIMIT)
)
SELECT_TRIP_PAGE = SELECT_PAGE.where(TripReview.trip_id == bindparam("subject_id"))
SELECT_GUIDE_PAGE = SELECT_PAGE.where(TripReview.guide_id == bindparam("subject_id"))

PAGINATOR = Paginator(tuple[datetime, UUID], lambda row: (row["created_at"], row["id"]))
FIRST_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))


async def create_review(
    session: Session, viewer_id: UUID, trip_id: UUID, request: TripReviewCreate
) -> Row:
    trip, _ = await lock_visible_trip(session, viewer_id, trip_id)
    participation = await session.get(Participation, (viewer_id, trip_id))
    if participation is None or trip.status != TripStatus.COMPLETED:
        raise ForbiddenError(
            "review_not_allowed", "Only a participant of a completed trip can review it"
        )
    if request.target_type in participation.reviewed_targets:
        raise ConflictError(
            "already_reviewed", f"The viewer has already reviewed the {request.target_type}"
        )
    is_about_guide = request.target_type == ReviewTarget.GUIDE
    if is_about_guide and trip.guide_id is None:
        raise NotFoundError("Guide")
    participation.reviewed_targets = [*participation.reviewed_targets, request.target_type.value]
    review = TripReview(
        trip_id=trip_id,
        author_id=viewer_id,
        guide_id=trip.guide_id if is_about_guide else None,
        **request.model_dump(),
    )
    session.add(review)
    await session.flush()
    await notify_guide(session, trip, NotificationKind.REVIEW_RECEIVED, actor_id=viewer_id)
    if review.guide_id is not None:
        await recompute_rank(session, review.guide_id, trip.region_id)
    (row,) = await fetch_rows(session, SELECT_REVIEW, viewer_id=viewer_id, review_id=review.id)
    return row


async def delete_review(session: Session, review: TripReview) -> None:
    """Delete the review and recompute its guide's rank. Checks no permission."""
    trip = await lock_trip(session, review.trip_id)
    await session.delete(review)
    if review.guide_id is not None:
        await recompute_rank(session, review.guide_id, trip.region_id)


async def fetch_review_page(
    session: Session, statement: AnySelect, cursor: str | None, limit: int, **parameters: UUID
) -> PageContent:
    before_time, before_id = PAGINATOR.decode_cursor(cursor) if cursor else FIRST_KEY
    rows = await fetch_rows(
        session,
        statement,
        before_time=before_time,
        before_id=before_id,
        row_limit=limit + 1,
        **parameters,
    )
    return PAGINATOR.create_page(rows, limit)


async def list_trip_reviews(
    session: Session, viewer_id: UUID, trip_id: UUID, *, cursor: str | None, limit: int
) -> PageContent:
    await get_permissions(session, viewer_id, trip_id)
    return await fetch_review_page(
        session, SELECT_TRIP_PAGE, cursor, limit, viewer_id=viewer_id, subject_id=trip_id
    )


async def list_guide_reviews(
    session: Session, viewer_id: UUID, guide_id: UUID, *, cursor: str | None, limit: int
) -> PageContent:
    return await fetch_review_page(
        session, SELECT_GUIDE_PAGE, cursor, limit, viewer_id=viewer_id, subject_id=guide_id
    )
