"""Reads of stories. Each statement is built once, because building costs more than executing."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Integer,
    Select,
    Uuid,
    bindparam,
    exists,
    false,
    func,
    select,
    true,
    tuple_,
    union_all,
)

from koleya.core.database import VIEWER_ID, Row, fetch_row, fetch_rows
from koleya.core.errors import NotFoundError
from koleya.core.models import get_utc_now
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.stories import access
from koleya.stories.models import Comment, Like, Story
from koleya.users.access import is_followed_by_viewer
from koleya.users.models import Follow, User
from koleya.users.queries import select_user_summary

ROW_LIMIT = bindparam("row_limit", type_=Integer, literal_execute=True)
TIMESTAMP = DateTime(timezone=True)
EARLIEST_TIME = datetime.min.replace(tzinfo=UTC)

STORY_COLUMNS = (
    Story.id,
    Story.author_id,
    Story.photo_urls,
    Story.caption,
    Story.created_at,
    select_user_summary().label("author"),
    select(func.count()).where(Like.story_id == Story.id).label("like_count"),
    select(func.count())
    .where(Comment.story_id == Story.id, access.IS_COMMENT_VISIBLE)
    .label("comment_count"),
    exists().where(Like.story_id == Story.id, Like.user_id == VIEWER_ID).label("is_liked"),
    is_followed_by_viewer(Story.author_id).label("is_author_followed"),
    access.IS_AUTHOR.label("can_delete"),
)


def select_story_keys(before_time_name: str) -> Select[UUID, datetime]:
    """Select the newest visible stories that precede the cursor."""
    cursor = tuple_(
        bindparam(before_time_name, type_=TIMESTAMP), bindparam("before_id", type_=Uuid)
    )
    return (
        select(Story.id, Story.created_at)
        .where(tuple_(Story.created_at, Story.id) < cursor, access.IS_VISIBLE)
        .order_by(Story.created_at.desc(), Story.id.desc())
        .limit(ROW_LIMIT)
    )


# A follow made after the first page must not move stories into pages that were already read.
PREFERRED_AUTHORS = union_all(
    select(Follow.followed_id.label("id")).where(
        Follow.follower_id == VIEWER_ID,
        Follow.created_at <= bindparam("started_at", type_=TIMESTAMP),
    ),
    select(VIEWER_ID),
).cte("preferred_authors")
AUTHOR_PAGE = (
    select_story_keys("preferred_before")
    .where(Story.author_id == PREFERRED_AUTHORS.c.id)
    .correlate(PREFERRED_AUTHORS)
    .lateral()
)
FEED_CANDIDATES = union_all(
    select(AUTHOR_PAGE, true().label("is_preferred")).join_from(
        PREFERRED_AUTHORS, AUTHOR_PAGE, true()
    ),
    select_story_keys("others_before")
    .add_columns(false())
    .where(Story.author_id.not_in(select(PREFERRED_AUTHORS.c.id))),
).subquery()
FEED_PAGE = (
    select(FEED_CANDIDATES)
    .order_by(*(FEED_CANDIDATES.c[name].desc() for name in ("is_preferred", "created_at", "id")))
    .limit(ROW_LIMIT)
    .subquery()
)

FEED_PAGINATOR = Paginator(
    tuple[AwareDatetime, bool, AwareDatetime, UUID],
    lambda row: (row["started_at"], row["is_preferred"], row["created_at"], row["id"]),
)


class StoryQueries:
    """`trip_columns` come from the trips domain, which only a router may import."""

    def __init__(self, *trip_columns: ColumnElement[Any]) -> None:
        stories = select(*STORY_COLUMNS, *trip_columns).join_from(Story, User)
        self._select_story = stories.where(Story.id == bindparam("story_id"), access.IS_VISIBLE)
        self._select_feed = (
            stories.add_columns(FEED_PAGE.c.is_preferred)
            .join(FEED_PAGE, FEED_PAGE.c.id == Story.id)
            .order_by(FEED_PAGE.c.is_preferred.desc(), Story.created_at.desc(), Story.id.desc())
        )

    async def list_feed(
        self, session: Session, viewer_id: UUID, *, cursor: str | None, limit: int
    ) -> PageContent:
        """List the stories of the viewer and the people they follow, then everyone else's."""
        now = get_utc_now()
        started_at, is_preferred, before_time, before_id = (
            FEED_PAGINATOR.decode_cursor(cursor) if cursor else (now, True, now, UUID(int=0))
        )
        rows = await fetch_rows(
            session,
            self._select_feed,
            viewer_id=viewer_id,
            started_at=started_at,
            preferred_before=before_time if is_preferred else EARLIEST_TIME,
            others_before=started_at if is_preferred else before_time,
            before_id=before_id,
            row_limit=limit + 1,
        )
        return FEED_PAGINATOR.create_page([row | {"started_at": started_at} for row in rows], limit)

    async def get_story(self, session: Session, viewer_id: UUID, story_id: UUID) -> Row:
        row = await fetch_row(session, self._select_story, viewer_id=viewer_id, story_id=story_id)
        if row is None:
            raise NotFoundError("Story")
        return row
