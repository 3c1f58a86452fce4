"""Reads of guides' totals and ranks."""

from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import Uuid, bindparam, func, select

from koleya.core.database import Row, fetch_row, fetch_rows
from koleya.core.errors import NotFoundError
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.trips import access
from koleya.trips.badges import RANK_BADGE, RANK_RATING, select_guide_badge
from koleya.trips.models import GuideRank, Participation, Trip
from koleya.trips.summaries import ROW_LIMIT
from koleya.users.access import is_not_blocked_by_viewer
from koleya.users.models import User

USER_ID = bindparam("user_id", type_=Uuid[UUID]())

RIDDEN_TRIP_COUNT = (
    select(func.count())
    .join_from(Participation, Trip)
    .where(Participation.user_id == User.id, access.IS_COMPLETED)
)
REVIEW_COUNT = func.sum(GuideRank.review_count)
SELECT_TOTALS = (
    select(
        select_guide_badge(User.id).label("badge"),
        func.coalesce(func.sum(GuideRank.completed_trips), 0).label("completed_trips"),
        func.coalesce(func.sum(GuideRank.people_taken), 0).label("people_taken"),
        func.coalesce(REVIEW_COUNT, 0).label("review_count"),
        (
            func.sum(GuideRank.avg_rating * GuideRank.review_count) / func.nullif(REVIEW_COUNT, 0)
        ).label("avg_rating"),
        RIDDEN_TRIP_COUNT.label("ridden_trips"),
    )
    .outerjoin_from(User, GuideRank)
    .where(User.id == USER_ID)
    .group_by(User.id)
)
SELECT_USER_RANKS = (
    select(GuideRank.region_id, GuideRank.rank, RANK_BADGE.label("badge"))
    .where(GuideRank.guide_id == USER_ID)
    .order_by(GuideRank.rank, GuideRank.region_id)
)
SELECT_REGION_GUIDES = (
    select(
        User.id,
        User.name,
        User.avatar_url,
        GuideRank.rank,
        RANK_BADGE.label("badge"),
        GuideRank.completed_trips,
        RANK_RATING.label("avg_rating"),
        GuideRank.people_taken,
    )
    .join_from(GuideRank, User)
    .where(
        GuideRank.region_id == bindparam("region_id"),
        GuideRank.rank > bindparam("after_rank"),
        is_not_blocked_by_viewer(User.id),
    )
    .order_by(GuideRank.rank)
    .limit(ROW_LIMIT)
)

Rank = Annotated[int, Field(ge=0, lt=2**31)]
RANK_PAGINATOR = Paginator(tuple[Rank], lambda row: (row["rank"],))


async def get_guide_profile(session: Session, user_id: UUID) -> Row:
    totals = await fetch_row(session, SELECT_TOTALS, user_id=user_id)
    if totals is None:
        raise NotFoundError("User")
    return {**totals, "ranks": await fetch_rows(session, SELECT_USER_RANKS, user_id=user_id)}


async def list_region_guides(
    session: Session, viewer_id: UUID, region_id: UUID, *, cursor: str | None, limit: int
) -> PageContent:
    (after_rank,) = RANK_PAGINATOR.decode_cursor(cursor) if cursor else (0,)
    rows = await fetch_rows(
        session,
        SELECT_REGION_GUIDES,
        viewer_id=viewer_id,
        region_id=region_id,
        after_rank=after_rank,
        row_limit=limit + 1,
    )
    return RANK_PAGINATOR.create_page(rows, limit)
