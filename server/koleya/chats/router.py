from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from koleya.auth.dependencies import CurrentViewer
from koleya.chats import messages, queries, service
from koleya.chats.schemas import (
    ChatDetail,
    ChatMessage,
    ChatSummary,
    DirectChatCreate,
    ReadPosition,
    SequenceNumber,
    UnreadMessageCount,
)
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent

MESSAGE_PAGE_SIZE = 50

router = APIRouter(prefix="/chats")


@router.get("/{id}/messages", response_model=Page[ChatMessage], tags=["messages"])
async def list_messages(
    viewer: CurrentViewer,
    session: ReadSession,
    id: UUID,
    after: SequenceNumber | None = None,
    cursor: Cursor = None,
    limit: Limit = MESSAGE_PAGE_SIZE,
) -> PageContent:
    """List the newest messages first, or with `after` those past that sequence, oldest first."""
    return await queries.list_messages(
        session, viewer.id, id, after=after, cursor=cursor, limit=limit
    )


@router.delete("/{id}/messages/{messageId}", status_code=204, tags=["unread"])
async def delete_message(
    viewer: CurrentViewer,
    session: WriteSession,
    id: UUID,
    message_id: Annotated[UUID, Path(alias="messageId")],
) -> None:
    await messages.delete_message_as_member(session, viewer.id, id, message_id)


@router.get("", response_model=Page[ChatSummary], tags=["chats", "unread"])
async def list_chats(
    viewer: CurrentViewer,
    session: ReadSession,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await queries.list_chats(session, viewer.id, cursor, limit)


@router.get("/unread-count", tags=["chats", "unread"])
async def count_unread_messages(viewer: CurrentViewer, session: ReadSession) -> UnreadMessageCount:
    """Count the unread messages of all chats that are not muted."""
    return UnreadMessageCount(count=await queries.count_unread_messages(session, viewer.id))


@router.post("/direct", response_model=ChatDetail, tags=["chats"])
async def open_direct_chat(
    viewer: CurrentViewer, session: WriteSession, body: DirectChatCreate
) -> Row:
    chat_id = await service.get_or_create_direct_chat(session, viewer.id, body.user_id)
    return await queries.get_chat_detail(session, viewer.id, chat_id)


@router.get("/{id}", response_model=ChatDetail, tags=["chats"])
async def get_chat(viewer: CurrentViewer, session: ReadSession, id: UUID) -> Row:
    return await queries.get_chat_detail(session, viewer.id, id)


@router.put("/{id}/read", status_code=204, tags=["unread"])
async def mark_chat_read(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: ReadPosition
) -> None:
    await service.mark_chat_read(session, viewer.id, id, body.sequence)


@router.put("/{id}/mute", status_code=204, tags=["chats"])
async def mute_chat(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await service.update_membership(session, viewer.id, id, is_muted=True)


@router.delete("/{id}/mute", status_code=204, tags=["chats"])
async def unmute_chat(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await service.update_membership(session, viewer.id, id, is_muted=False)
