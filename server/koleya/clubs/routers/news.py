from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from koleya.auth.dependencies import CurrentViewer
from koleya.clubs import news
from koleya.clubs.schemas import ClubNewsContent, ClubNewsCreate, ClubNewsItem
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent

router = APIRouter(prefix="/{id}/news")

NewsId = Annotated[UUID, Path(alias="newsId")]


@router.get("", response_model=Page[ClubNewsItem])
async def list_club_news(
    viewer: CurrentViewer,
    session: ReadSession,
    id: UUID,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await news.list_news(session, viewer.id, id, cursor=cursor, limit=limit)


@router.post("", status_code=201, response_model=ClubNewsItem)
async def create_club_news(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: ClubNewsCreate
) -> Row:
    item = await news.create_news(session, viewer.id, id, body)
    return await news.get_news_item(session, viewer.id, id, item.id)


@router.get("/{newsId}", response_model=ClubNewsItem)
async def get_club_news(
    viewer: CurrentViewer, session: ReadSession, id: UUID, news_id: NewsId
) -> Row:
    return await news.get_news_item(session, viewer.id, id, news_id)


@router.put("/{newsId}", response_model=ClubNewsItem)
async def update_club_news(
    viewer: CurrentViewer, session: WriteSession, id: UUID, news_id: NewsId, body: ClubNewsContent
) -> Row:
    await news.update_news(session, viewer.id, id, news_id, body)
    return await news.get_news_item(session, viewer.id, id, news_id)


@router.delete("/{newsId}", status_code=204)
async def delete_club_news(
    viewer: CurrentViewer, session: WriteSession, id: UUID, news_id: NewsId
) -> None:
    if item := await news.find_administered_news(session, viewer.id, id, news_id):
        await news.delete_news(session, item)
