"""Writes of `GuideRank`. Each runs in the transaction of the change that it reflects."""

from uuid import UUID

from sqlalchemy import delete, func, select, update

from koleya.core.resources import Session
from koleya.regions.models import Region
from koleya.trips import access
from koleya.trips.models import GuideRank, Trip, TripReview
from koleya.users.models import User


async def lock_region_ranks(session: Session, region_id: UUID) -> None:
    # FOR NO KEY UPDATE does not block the insertion of rows that refer to the region.
    region = select(Region.id).where(Region.id == region_id)
    await session.execute(region.with_for_update(key_share=True))


async def delete_rank(session: Session, guide_id: UUID, region_id: UUID) -> None:
    await session.execute(
        delete(GuideRank).where(GuideRank.guide_id == guide_id, GuideRank.region_id == region_id)
    )


async def compute_totals(session: Session, guide_id: UUID, region_id: UUID) -> GuideRank:
    """Return the guide's totals as a row that has no rank yet."""
    is_counted = (Trip.guide_id == guide_id, Trip.region_id == region_id, access.IS_COMPLETED)
    trips = select(func.count(), func.sum(Trip.participant_count)).where(*is_counted)
    completed_trips, people_taken = (await session.execute(trips)).one()
    reviews = (
        select(func.count(), func.avg(TripReview.stars))
        .join_from(TripReview, Trip)
        .where(TripReview.guide_id == guide_id, *is_counted)
    )
    review_count, avg_rating = (await session.execute(reviews)).one()
    return GuideRank(
        guide_id=guide_id,
        region_id=region_id,
        completed_trips=completed_trips,
        people_taken=people_taken or 0,
        review_count=review_count,
        avg_rating=float(avg_rating or 0),
        rank=0,
    )


async def renumber_ranks(session: Session, region_id: UUID) -> None:
    order = (
        GuideRank.completed_trips.desc(),
        GuideRank.avg_rating.desc(),
        GuideRank.people_taken.desc(),
        User.created_at,
        User.id,
    )
    ranked = (
        select(GuideRank.guide_id, func.row_number().over(order_by=order).label("rank"))
        .join_from(GuideRank, User)
        .where(GuideRank.region_id == region_id)
        .subquery()
    )
    await session.execute(
        update(GuideRank)
        .where(
            GuideRank.region_id == region_id,
            GuideRank.guide_id == ranked.c.guide_id,
            GuideRank.rank != ranked.c.rank,
        )
        .values(rank=ranked.c.rank)
        .execution_options(synchronize_session=False)
    )


async def recompute_rank(session: Session, guide_id: UUID, region_id: UUID) -> None:
    await lock_region_ranks(session, region_id)
    await delete_rank(session, guide_id, region_id)
    totals = await compute_totals(session, guide_id, region_id)
    if totals.completed_trips > 0:
        session.add(totals)
    await renumber_ranks(session, region_id)


async def delete_guide_ranks(session: Session, guide_id: UUID) -> None:
    region_ids = select(GuideRank.region_id).where(GuideRank.guide_id == guide_id)
    for region_id in await session.scalars(region_ids.order_by(GuideRank.region_id)):
        await lock_region_ranks(session, region_id)
        await delete_rank(session, guide_id, region_id)
        await renumber_ranks(session, region_id)
