from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, select, tuple_, update

from koleya.clubs import access, roster
from koleya.clubs.models import Club, ClubNews
from koleya.clubs.queries import require_content_access
from koleya.clubs.schemas import ClubNewsContent, ClubNewsCreate
from koleya.clubs.service import NEWS_MEDIA_SUBJECT, list_member_ids, lock_administered_club
from koleya.core.database import VIEWER_ID, Row, fetch_row, fetch_rows, insert_once
from koleya.core.errors import ForbiddenError, NotFoundError
from koleya.core.models import get_utc_now
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.media.service import clear_media_references, set_media_references
from koleya.notifications.models import Notification, NotificationKind
from koleya.users.models import User
from koleya.users.queries import select_user_summary

SELECT_NEWS = (
    select(
        ClubNews.id,
        ClubNews.club_id,
        select_user_summary().label("author"),
        ClubNews.text,
        ClubNews.photo_urls,
        ClubNews.created_at,
        ClubNews.edited_at,
        and_(ClubNews.author_id == VIEWER_ID, access.is_club_admin(Club.id)).label("can_edit"),
        access.is_club_admin(Club.id).label("can_delete"),
    )
    .join_from(ClubNews, Club)
    .join(User, User.id == ClubNews.author_id)
    .where(access.IS_NEWS_VISIBLE)
    .order_by(ClubNews.created_at.desc(), ClubNews.id.desc())
)
PAGINATOR = Paginator(tuple[datetime, UUID], lambda row: (row["created_at"], row["id"]))


async def list_news(
    session: Session, viewer_id: UUID, club_id: UUID, *, cursor: str | None, limit: int
) -> PageContent:
    await require_content_access(session, viewer_id, club_id)
    statement = SELECT_NEWS.where(ClubNews.club_id == club_id).limit(limit + 1)
    if cursor:
        statement = statement.where(
            tuple_(ClubNews.created_at, ClubNews.id) < PAGINATOR.decode_cursor(cursor)
        )
    return PAGINATOR.create_page(await fetch_rows(session, statement, viewer_id=viewer_id), limit)


async def get_news_item(session: Session, viewer_id: UUID, club_id: UUID, news_id: UUID) -> Row:
    statement = SELECT_NEWS.where(ClubNews.id == news_id, ClubNews.club_id == club_id)
    row = await fetch_row(session, statement, viewer_id=viewer_id)
    if row is None:
        raise NotFoundError("News item")
    return row


async def set_photo_references(session: Session, news: ClubNews) -> None:
    await set_media_references(
        session,
        owner_id=news.author_id,
        subject_type=NEWS_MEDIA_SUBJECT,
        subject_id=news.id,
        urls=news.photo_urls,
    )


async def create_news(
    session: Session, viewer_id: UUID, club_id: UUID, request: ClubNewsCreate
) -> ClubNews:
    club, _ = await lock_administered_club(session, viewer_id, club_id)
    values = {**request.model_dump(), "club_id": club_id, "author_id": viewer_id}
    news, is_new = await insert_once(session, ClubNews, values, owner_column="author_id")
    if is_new:
        await set_photo_references(session, news)
        member_ids = await list_member_ids(session, club_id)
        await roster.notify_about_club(
            session,
            club,
            member_ids,
            NotificationKind.CLUB_NEWS,
            actor_id=viewer_id,
            detail=news.text,
        )
    return news


async def find_administered_news(
    session: Session, viewer_id: UUID, club_id: UUID, news_id: UUID
) -> ClubNews | None:
    await lock_administered_club(session, viewer_id, club_id)
    return await session.scalar(
        select(ClubNews).where(ClubNews.id == news_id, ClubNews.club_id == club_id)
    )


async def update_news(
    session: Session, viewer_id: UUID, club_id: UUID, news_id: UUID, content: ClubNewsContent
) -> None:
    news = await find_administered_news(session, viewer_id, club_id, news_id)
    if news is None:
        raise NotFoundError("News item")
    if news.author_id != viewer_id:
        raise ForbiddenError("forbidden", f"Only its author can edit news item {news_id}")
    if (news.text, news.photo_urls) != (content.text, content.photo_urls):
        news.text = content.text
        news.photo_urls = content.photo_urls
        news.edited_at = get_utc_now()
        await set_photo_references(session, news)


async def delete_news(session: Session, news: ClubNews) -> None:
    await clear_media_references(session, NEWS_MEDIA_SUBJECT, [news.id])
    # A notification names the club and the author, not the item, so all their excerpts go.
    await session.execute(
        update(Notification)
        .where(roster.match_notifications(news.club_id, NotificationKind.CLUB_NEWS, news.author_id))
        .values(detail="")
    )
    await session.delete(news)
