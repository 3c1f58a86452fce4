from uuid import UUID

from fastapi import APIRouter

from koleya.auth.dependencies import CurrentViewer
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.notifications import queries, service
from koleya.notifications.schemas import NotificationItem, UnreadNotificationCount

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("", response_model=Page[NotificationItem])
async def list_notifications(
    viewer: CurrentViewer,
    session: ReadSession,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await queries.list_notifications(session, viewer.id, cursor, limit)


@router.get("/unread-count")
async def count_unread_notifications(
    viewer: CurrentViewer, session: ReadSession
) -> UnreadNotificationCount:
    count = await queries.count_unread_notifications(session, viewer.id)
    return UnreadNotificationCount(count=count)


@router.put("/read", status_code=204)
async def mark_all_notifications_read(viewer: CurrentViewer, session: WriteSession) -> None:
    await service.mark_notifications_read(session, viewer.id)


@router.put("/{id}/read", status_code=204)
async def mark_notification_read(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await service.mark_notifications_read(session, viewer.id, id)
