"""Writes of `GuideRank`. Each runs in the transaction of the change that it reflects."""

from uuid import UUID

from sqlalchemy import (
    Executable,
    Uuid,
    and_,
    bindparam,
    delete,
    func,
    insert,
    literal,
    select,
    true,
    update,
)

from koleya.core.database import execute_statement
from koleya.core.resources import Session
from koleya.regions.models import Region
from koleya.trips import access
from koleya.trips.models import GuideRank, Trip, TripReview
from koleya.users.models import User

GUIDE_ID = bindparam("ranked_guide_id", type_=Uuid)
REGION_ID = bindparam("ranked_region_id", type_=Uuid)
IS_IN_REGION = GuideRank.region_id == REGION_ID

# FOR NO KEY UPDATE does not block the insertion of rows that refer to the region.
LOCK_REGION = select(Region.id).where(Region.id == REGION_ID).with_for_update(key_share=True)
DELETE_RANK = delete(GuideRank).where(GuideRank.guide_id == GUIDE_ID, IS_IN_REGION)

IS_COUNTED = and_(Trip.guide_id == GUIDE_ID, Trip.region_id == REGION_ID, access.IS_COMPLETED)
TRIP_TOTALS = (
    select(
        func.count().label("completed_trips"),
        func.sum(Trip.participant_count).label("people_taken"),
    )
    .where(IS_COUNTED)
    .subquery()
)
REVIEW_TOTALS = (
    select(
        func.count().label("review_count"),
        func.coalesce(func.avg(TripReview.stars), 0).label("avg_rating"),
    )
    .join_from(TripReview, Trip)
    .where(TripReview.guide_id == GUIDE_ID, IS_COUNTED)
    .subquery()
)
# A guide with no completed trip gets no row. The rank is 0 until the region is renumbered.
INSERT_TOTALS = insert(GuideRank).from_select(
    ["guide_id", "region_id", "rank", *TRIP_TOTALS.c.keys(), *REVIEW_TOTALS.c.keys()],
    select(GUIDE_ID, REGION_ID, literal(0), TRIP_TOTALS, REVIEW_TOTALS)
    .join_from(TRIP_TOTALS, REVIEW_TOTALS, true())
    .where(TRIP_TOTALS.c.completed_trips > 0),
)

RANK_ORDER = (
    GuideRank.completed_trips.desc(),
    GuideRank.avg_rating.desc(),
    GuideRank.people_taken.desc(),
    User.created_at,
    User.id,
)
NEW_RANKS = (
    select(GuideRank.guide_id, func.row_number().over(order_by=RANK_ORDER).label("rank"))
    .join_from(GuideRank, User)
    .where(IS_IN_REGION)
    .subquery()
)
RENUMBER_RANKS = (
    update(GuideRank)
    .where(
        IS_IN_REGION, GuideRank.guide_id == NEW_RANKS.c.guide_id, GuideRank.rank != NEW_RANKS.c.rank
    )
    .values(rank=NEW_RANKS.c.rank)
)


async def change_rank(
    session: Session, guide_id: UUID, region_id: UUID, *statements: Executable
) -> None:
    """Run `statements` under the region's lock, then renumber its ranks."""
    for statement in (LOCK_REGION, *statements, RENUMBER_RANKS):
        await execute_statement(
            session, statement, ranked_guide_id=guide_id, ranked_region_id=region_id
        )


async def recompute_rank(session: Session, guide_id: UUID, region_id: UUID) -> None:
    await change_rank(session, guide_id, region_id, DELETE_RANK, INSERT_TOTALS)


async def delete_guide_ranks(session: Session, guide_id: UUID) -> None:
    region_ids = select(GuideRank.region_id).where(GuideRank.guide_id == guide_id)
    for region_id in await session.scalars(region_ids.order_by(GuideRank.region_id)):
        await change_rank(session, guide_id, region_id, DELETE_RANK)
