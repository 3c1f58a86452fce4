"""Writes of place reviews. Each holds the place's row lock, which keeps its rating exact."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from koleya.core.errors import ConflictError
from koleya.core.resources import Session
from koleya.places.models import Place, PlaceReview
from koleya.places.schemas import PlaceReviewWrite
from koleya.places.service import lock_visible_place
from koleya.users.approval import ApprovalStatus


async def recompute_rating(session: Session, place: Place) -> None:
    statement = select(func.count(), func.avg(PlaceReview.stars))
    result = await session.execute(statement.where(PlaceReview.place_id == place.id))
    place.review_count, mean_stars = result.one()
    place.rating = float(mean_stars or 0)


async def save_review(
    session: Session, author_id: UUID, place_id: UUID, request: PlaceReviewWrite
) -> None:
    place = await lock_visible_place(session, author_id, place_id)
    if place.status != ApprovalStatus.APPROVED:
        raise ConflictError("place_not_approved", f"Place {place_id} is {place.status}")
    values = request.model_dump()
    await session.execute(
        insert(PlaceReview)
        .values(place_id=place_id, author_id=author_id, **values)
        .on_conflict_do_update(index_elements=["author_id", "place_id"], set_=values)
    )
    await recompute_rating(session, place)


async def delete_place_review(session: Session, review: PlaceReview) -> None:
    place = await session.get_one(Place, review.place_id, with_for_update=True)
    await session.delete(review)
    await recompute_rating(session, place)


async def delete_own_review(session: Session, author_id: UUID, place_id: UUID) -> None:
    review = await session.scalar(
        select(PlaceReview).filter_by(author_id=author_id, place_id=place_id)
    )
    if review is not None:
        await delete_place_review(session, review)
