from typing import Literal
from uuid import UUID

from fastapi import APIRouter

from koleya.auth.dependencies import CurrentViewer
from koleya.clubs import queries, service
from koleya.clubs.routers import members, news
from koleya.clubs.schemas import ClubCreate, ClubDetail, ClubSummary, ClubUpdate
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.core.search import SearchQuery
from koleya.trips.cleanup import cancel_club_trips

router = APIRouter(prefix="/clubs", tags=["clubs"])


@router.get("", response_model=Page[ClubSummary], tags=["unread"])
async def list_clubs(
    viewer: CurrentViewer,
    session: ReadSession,
    query: SearchQuery = "",
    scope: Literal["administered"] | None = None,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    """The viewer's clubs, then those of their regions. `query` searches every region."""
    return await queries.list_clubs(
        session,
        viewer.id,
        query=query,
        is_administered=scope == "administered",
        cursor=cursor,
        limit=limit,
    )


@router.post("", status_code=201, response_model=ClubDetail, tags=["chats"])
async def create_club(viewer: CurrentViewer, session: WriteSession, body: ClubCreate) -> Row:
    club = await service.create_club(session, viewer.id, body)
    return await queries.get_club_detail(session, viewer.id, club.id)


@router.get("/{id}", response_model=ClubDetail)
async def get_club(viewer: CurrentViewer, session: ReadSession, id: UUID) -> Row:
    return await queries.get_club_detail(session, viewer.id, id)


@router.patch("/{id}", response_model=ClubDetail, tags=["chats"])
async def update_club(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: ClubUpdate
) -> Row:
    await service.update_club(session, viewer.id, id, body)
    return await queries.get_club_detail(session, viewer.id, id)


@router.delete("/{id}", status_code=204, tags=["chats", "trips"])
async def delete_club(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    club = await service.lock_owned_club(session, viewer.id, id)
    await cancel_club_trips(session, id)
    await service.delete_club(session, club)


router.include_router(members.router)
router.include_router(news.router)
