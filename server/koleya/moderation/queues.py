"""The lists of the moderation screen. Waiting items come oldest first, records newest first."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, false, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, aliased

from koleya.core.database import Row, fetch_rows, inline_enum
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.moderation.models import Decision, DecisionAction, Report
from koleya.moderation.reports import IS_OPEN
from koleya.places.models import Place
from koleya.places.queries import SELECT_SUMMARIES as SELECT_PLACES
from koleya.tracks.models import Track
from koleya.tracks.queries import SELECT_SUMMARIES as SELECT_TRACKS
from koleya.users.approval import ApprovalStatus
from koleya.users.models import User
from koleya.users.queries import select_user_summary


@dataclass(frozen=True)
class Queue:
    """`statement` selects `id` and `time_column`, which together are the sort key."""

    statement: Select[*tuple[Any, ...]]
    time_column: InstrumentedAttribute[Any]
    is_newest_first: bool = False


def select_user(user_id: InstrumentedAttribute[Any]) -> ScalarSelect[Any]:
    return select(select_user_summary()).where(User.id == user_id).scalar_subquery()


def check_author(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    # With EXISTS, the planner hashes the whole table of users.
    is_true = select(condition).where(User.id == Report.author_id).scalar_subquery()
    return func.coalesce(is_true, false())


PENDING = inline_enum(ApprovalStatus.PENDING)

PENDING_TRACKS = Queue(
    SELECT_TRACKS.add_columns(
        select_user(Track.author_id).label("author"),
        Track.description,
        Track.preview,
        Track.submitted_at,
    ).where(Track.status == PENDING),
    Track.submitted_at,
)
PENDING_PLACES = Queue(
    SELECT_PLACES.add_columns(
        select_user(Place.proposed_by).label("author"),
        Place.description,
        Place.phone,
        Place.photo_urls,
        Place.submitted_at,
    ).where(Place.status == PENDING),
    Place.submitted_at,
)

OtherReport = aliased(Report)
REPORT_COUNT = select(func.count()).where(
    OtherReport.target_id == Report.target_id,
    OtherReport.target_type == Report.target_type,
    OtherReport.resolved_at.is_(None),
)
OPEN_REPORTS = Queue(
    select(
        *Report.__table__.columns,
        select_user(Report.reporter_id).label("reporter"),
        select_user(Report.author_id).label("author"),
        REPORT_COUNT.scalar_subquery().label("report_count"),
        check_author(User.suspended_at.is_not(None)).label("is_author_suspended"),
        check_author(User.suspended_at.is_(None) & ~User.is_moderator).label("can_suspend_author"),
    ).where(IS_OPEN),
    Report.created_at,
)

DECISIONS = Queue(
    select(
        *Decision.__table__.columns,
        select_user(Decision.moderator_id).label("moderator"),
        select_user(Decision.author_id).label("author"),
    ),
    Decision.created_at,
    is_newest_first=True,
)

SUSPENSION_REASON = (
    select(Decision.reason)
    .where(Decision.author_id == User.id, Decision.action == DecisionAction.SUSPEND)
    .order_by(Decision.created_at.desc())
    .limit(1)
    .scalar_subquery()
)
SUSPENDED_USERS = Queue(
    select(
        User.id,
        User.name,
        User.avatar_url,
        User.suspended_at,
        func.coalesce(SUSPENSION_REASON, "").label("reason"),
    ).where(User.suspended_at.is_not(None)),
    User.suspended_at,
    is_newest_first=True,
)

SELECT_COUNTS = select(
    select(func.count()).where(Track.status == PENDING).scalar_subquery().label("track_count"),
    select(func.count()).where(Place.status == PENDING).scalar_subquery().label("place_count"),
    select(func.count()).where(IS_OPEN).scalar_subquery().label("report_count"),
)


async def list_queue(session: Session, queue: Queue, cursor: str | None, limit: int) -> PageContent:
    paginator = Paginator(
        tuple[datetime, UUID], lambda row: (row[queue.time_column.key], row["id"])
    )
    key_columns = (queue.time_column, queue.statement.selected_columns.id)
    ordering = [column.desc() if queue.is_newest_first else column for column in key_columns]
    # A statement borrowed from another domain can carry that domain's ordering.
    statement = queue.statement.order_by(None).order_by(*ordering).limit(limit + 1)
    if cursor:
        key, cursor_key = tuple_(*key_columns), paginator.decode_cursor(cursor)
        statement = statement.where(key < cursor_key if queue.is_newest_first else key > cursor_key)
    return paginator.create_page(await fetch_rows(session, statement), limit)


async def count_waiting_items(session: Session) -> Row:
    (counts,) = await fetch_rows(session, SELECT_COUNTS)
    return counts
