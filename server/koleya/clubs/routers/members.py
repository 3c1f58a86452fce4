from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from koleya.auth.dependencies import CurrentViewer
from koleya.clubs import membership, queries
from koleya.clubs.models import MembershipStatus
from koleya.clubs.schemas import (
    ClubApplicant,
    ClubDetail,
    ClubMember,
    MembershipRequest,
    RoleUpdate,
)
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.core.search import SearchQuery
from koleya.trips.cleanup import remove_user_from_club_trips

router = APIRouter(prefix="/{id}")

UserId = Annotated[UUID, Path(alias="userId")]


@router.put("/membership", response_model=ClubDetail, tags=["chats", "trips"])
async def join_club(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: MembershipRequest | None = None
) -> Row:
    await membership.join_club(session, viewer.id, id, body.note if body else "")
    return await queries.get_club_detail(session, viewer.id, id)


@router.delete("/membership", status_code=204, tags=["chats", "trips"])
async def leave_club(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await membership.leave_club(session, viewer.id, id)
    await remove_user_from_club_trips(session, id, viewer.id)


@router.get("/members", response_model=Page[ClubMember])
async def list_club_members(
    viewer: CurrentViewer,
    session: ReadSession,
    id: UUID,
    query: SearchQuery = "",
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await queries.list_members(
        session, viewer.id, id, query=query, cursor=cursor, limit=limit
    )


@router.delete("/members/{userId}", status_code=204, tags=["trips"])
async def remove_club_member(
    viewer: CurrentViewer, session: WriteSession, id: UUID, user_id: UserId
) -> None:
    await membership.remove_member(session, viewer.id, id, user_id)
    await remove_user_from_club_trips(session, id, user_id)


@router.put("/members/{userId}/role", status_code=204)
async def change_club_role(
    viewer: CurrentViewer, session: WriteSession, id: UUID, user_id: UserId, body: RoleUpdate
) -> None:
    await membership.change_role(session, viewer.id, id, user_id, body.role)


@router.get("/requests", response_model=Page[ClubApplicant])
async def list_club_requests(
    viewer: CurrentViewer,
    session: ReadSession,
    id: UUID,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await queries.list_applicants(
        session, viewer.id, id, MembershipStatus.PENDING, cursor=cursor, limit=limit
    )


@router.post("/requests/{userId}/approve", status_code=204)
async def approve_club_request(
    viewer: CurrentViewer, session: WriteSession, id: UUID, user_id: UserId
) -> None:
    await membership.decide_request(session, viewer.id, id, user_id, is_approved=True)


@router.post("/requests/{userId}/reject", status_code=204)
async def reject_club_request(
    viewer: CurrentViewer, session: WriteSession, id: UUID, user_id: UserId
) -> None:
    await membership.decide_request(session, viewer.id, id, user_id, is_approved=False)


@router.get("/bans", response_model=Page[ClubApplicant])
async def list_club_bans(
    viewer: CurrentViewer,
    session: ReadSession,
    id: UUID,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await queries.list_applicants(
        session, viewer.id, id, MembershipStatus.BANNED, cursor=cursor, limit=limit
    )


@router.put("/bans/{userId}", status_code=204, tags=["trips"])
async def ban_club_user(
    viewer: CurrentViewer, session: WriteSession, id: UUID, user_id: UserId
) -> None:
    await membership.ban_user(session, viewer.id, id, user_id)
    await remove_user_from_club_trips(session, id, user_id)


@router.delete("/bans/{userId}", status_code=204)
async def unban_club_user(
    viewer: CurrentViewer, session: WriteSession, id: UUID, user_id: UserId
) -> None:
    await membership.unban_user(session, viewer.id, id, user_id)
