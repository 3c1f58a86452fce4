"""Reads of clubs and their people."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, bindparam, case, false, func, or_, select, true, tuple_
from sqlalchemy.orm import aliased

from koleya.chats.membership import count_unread
from koleya.clubs import access
from koleya.clubs.models import Club, ClubRole, Membership, MembershipStatus
from koleya.core.database import VIEWER_ID, Row, fetch_row, fetch_rows, inline_enum, match_any
from koleya.core.errors import ForbiddenError, NotFoundError
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.core.schemas import ShortText
from koleya.core.search import match_search_query
from koleya.users.models import User

CursorInteger = Annotated[int, Field(ge=0, lt=2**31)]

IS_MEMBER = func.coalesce(Membership.status == inline_enum(MembershipStatus.MEMBER), false())
SELECT_SUMMARY = select(
    Club.id,
    Club.name,
    Club.region_id,
    case((access.IS_CONTENT_VISIBLE, Club.photo_url)).label("photo_url"),
    Club.is_closed,
    Club.member_count,
    Membership.status.label("membership_status"),
    case((IS_MEMBER, Membership.role)).label("role"),
    access.CAN_JOIN.label("can_join"),
    case((IS_MEMBER, count_unread(Club.id)), else_=0).label("unread_count"),
).outerjoin_from(Club, Membership, access.VIEWER_MEMBERSHIP)

OtherMembership = aliased(Membership)
ADMIN_IDS = select(OtherMembership.user_id).where(
    OtherMembership.club_id == Club.id,
    OtherMembership.role != ClubRole.MEMBER,
    access.IS_CONTENT_VISIBLE,
)
REQUEST_COUNT = select(func.count()).where(
    OtherMembership.club_id == Club.id,
    OtherMembership.status == MembershipStatus.PENDING,
    access.is_club_admin(Club.id),
)
SELECT_DETAIL = SELECT_SUMMARY.add_columns(
    Club.description,
    func.array(ADMIN_IDS.correlate(Club).scalar_subquery()).label("admin_ids"),
    Membership.note,
    case((access.IS_REJECTED, access.REAPPLY_AT)).label("reapply_at"),
    REQUEST_COUNT.correlate(Club).scalar_subquery().label("request_count"),
    access.IS_CONTENT_VISIBLE.label("can_view_content"),
    access.is_club_admin(Club.id).label("can_manage"),
).where(Club.id == bindparam("club_id"))

JOINED_OR_REQUESTED_IDS = select(OtherMembership.club_id).where(
    OtherMembership.user_id == VIEWER_ID,
    OtherMembership.status.in_([MembershipStatus.MEMBER, MembershipStatus.PENDING]),
)
IS_JOINED_REQUESTED_OR_LOCAL = or_(
    match_any(Club.id, JOINED_OR_REQUESTED_IDS),
    match_any(Club.region_id, select(func.unnest(User.region_ids)).where(User.id == VIEWER_ID)),
)

CLUB_SORT_KEY = (IS_MEMBER, Club.member_count, Club.id)
CLUB_PAGINATOR = Paginator(
    tuple[bool, CursorInteger, UUID],
    lambda row: (row["role"] is not None, row["member_count"], row["id"]),
)

ROLE_RANK = case(access.ROLE_RANKS, value=Membership.role)
MEMBER_SORT_KEY = (ROLE_RANK, User.name.collate("ru-x-icu"), User.id)
MEMBER_PAGINATOR = Paginator(
    tuple[CursorInteger, ShortText, UUID],
    lambda row: (access.ROLE_RANKS[row["role"]], row["name"], row["id"]),
)
APPLICANT_SORT_KEY = (Membership.status_changed_at, Membership.user_id)
APPLICANT_PAGINATOR = Paginator(
    tuple[datetime, UUID], lambda row: (row["status_changed_at"], row["id"])
)
SELECT_PEOPLE = select(
    User.id,
    User.name,
    User.avatar_url,
    Membership.role,
    Membership.note,
    Membership.status_changed_at,
).join_from(Membership, User)


def get_scope_condition(query: str, *, is_administered: bool) -> ColumnElement[bool]:
    if is_administered:
        return access.is_club_admin(Club.id)
    return true() if query else IS_JOINED_REQUESTED_OR_LOCAL


async def list_clubs(
    session: Session,
    viewer_id: UUID,
    *,
    query: str,
    is_administered: bool,
    cursor: str | None,
    limit: int,
) -> PageContent:
    """List the viewer's clubs, then the others, largest first. A search covers every region."""
    statement = (
        SELECT_SUMMARY.where(
            get_scope_condition(query, is_administered=is_administered),
            match_search_query(Club.search_text, query),
        )
        .order_by(*(column.desc() for column in CLUB_SORT_KEY))
        .limit(limit + 1)
    )
    if cursor:
        statement = statement.where(tuple_(*CLUB_SORT_KEY) < CLUB_PAGINATOR.decode_cursor(cursor))
    rows = await fetch_rows(session, statement, viewer_id=viewer_id)
    return CLUB_PAGINATOR.create_page(rows, limit)


async def get_club_detail(session: Session, viewer_id: UUID, club_id: UUID) -> Row:
    row = await fetch_row(session, SELECT_DETAIL, viewer_id=viewer_id, club_id=club_id)
    if row is None:
        raise NotFoundError("Club")
    return row


async def require_content_access(session: Session, viewer_id: UUID, club_id: UUID) -> Row:
    detail = await get_club_detail(session, viewer_id, club_id)
    if not detail["can_view_content"]:
        raise NotFoundError("Club content")
    return detail


async def require_admin(session: Session, viewer_id: UUID, club_id: UUID) -> Row:
    detail = await get_club_detail(session, viewer_id, club_id)
    if not detail["can_manage"]:
        raise ForbiddenError("forbidden", f"The viewer is not an admin of club {club_id}")
    return detail


async def list_members(
    session: Session, viewer_id: UUID, club_id: UUID, *, query: str, cursor: str | None, limit: int
) -> PageContent:
    """List the owner, then admins, then members, each group by name."""
    viewer_role = (await require_content_access(session, viewer_id, club_id))["role"]
    statement = (
        SELECT_PEOPLE.where(
            Membership.club_id == club_id, IS_MEMBER, match_search_query(User.search_text, query)
        )
        .order_by(*MEMBER_SORT_KEY)
        .limit(limit + 1)
    )
    if cursor:
        statement = statement.where(
            tuple_(*MEMBER_SORT_KEY) > MEMBER_PAGINATOR.decode_cursor(cursor)
        )
    members = [
        {
            **row,
            "joined_at": row["status_changed_at"],
            "can_remove": access.can_remove_member(viewer_role, row["role"]),
            "can_change_role": viewer_role == ClubRole.OWNER and row["id"] != viewer_id,
        }
        for row in await fetch_rows(session, statement)
    ]
    return MEMBER_PAGINATOR.create_page(members, limit)


async def list_applicants(
    session: Session,
    viewer_id: UUID,
    club_id: UUID,
    status: MembershipStatus,
    *,
    cursor: str | None,
    limit: int,
) -> PageContent:
    """List the users whose membership has `status`, oldest first. Only admins may."""
    await require_admin(session, viewer_id, club_id)
    statement = (
        SELECT_PEOPLE.where(Membership.club_id == club_id, Membership.status == status)
        .order_by(*APPLICANT_SORT_KEY)
        .limit(limit + 1)
    )
    if cursor:
        statement = statement.where(
            tuple_(*APPLICANT_SORT_KEY) > APPLICANT_PAGINATOR.decode_cursor(cursor)
        )
    return APPLICANT_PAGINATOR.create_page(await fetch_rows(session, statement), limit)
