"""Reads of other users, as the viewer sees them."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select, tuple_
from sqlalchemy.orm import aliased

from koleya.core.database import VIEWER_ID, Row, fetch_row, fetch_rows
from koleya.core.errors import NotFoundError
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.users.access import has_blocked, is_blocked_either_way, is_followed_by_viewer
from koleya.users.models import Block, Follow, User

RELATED_USER_COLUMNS = (
    User.id,
    User.name,
    User.avatar_url,
    is_followed_by_viewer(User.id).label("is_followed"),
)

SELECT_PROFILE = select(
    *RELATED_USER_COLUMNS,
    User.region_ids,
    User.is_guide,
    User.created_at,
    select(func.count()).where(Follow.followed_id == User.id).label("follower_count"),
    select(func.count()).where(Follow.follower_id == User.id).label("following_count"),
    has_blocked(VIEWER_ID, User.id).label("is_blocked"),
    ((User.id != VIEWER_ID) & ~is_blocked_either_way(User.id)).label("can_contact"),
).where(User.id == bindparam("user_id"))

# The `is_followed` column reads `follows` too.
ListedFollow = aliased(Follow)

SELECT_FOLLOWED_USERS = (
    select(*RELATED_USER_COLUMNS, ListedFollow.created_at)
    .join(ListedFollow, ListedFollow.followed_id == User.id)
    .where(ListedFollow.follower_id == VIEWER_ID)
)
SELECT_FOLLOWERS = (
    select(*RELATED_USER_COLUMNS, ListedFollow.created_at)
    .join(ListedFollow, ListedFollow.follower_id == User.id)
    .where(ListedFollow.followed_id == VIEWER_ID)
)
SELECT_BLOCKED_USERS = (
    select(User.id, User.name, User.avatar_url, Block.created_at)
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == VIEWER_ID)
)

RELATION_PAGINATOR = Paginator(tuple[datetime, UUID], lambda row: (row["created_at"], row["id"]))


async def get_profile(session: Session, viewer_id: UUID, user_id: UUID) -> Row:
    row = await fetch_row(session, SELECT_PROFILE, viewer_id=viewer_id, user_id=user_id)
    if row is None:
        raise NotFoundError("User")
    return row


async def list_related_users(
    session: Session,
    viewer_id: UUID,
    statement: Select[*tuple[Any, ...]],
    cursor: str | None,
    limit: int,
) -> PageContent:
    """Page `statement` by the relation's `created_at`, newest first."""
    created_at = statement.selected_columns.created_at
    if cursor:
        statement = statement.where(
            tuple_(created_at, User.id) < RELATION_PAGINATOR.decode_cursor(cursor)
        )
    statement = statement.order_by(created_at.desc(), User.id.desc()).limit(limit + 1)
    rows = await fetch_rows(session, statement, viewer_id=viewer_id)
    return RELATION_PAGINATOR.create_page(rows, limit)
