from fastapi import APIRouter

from koleya.core.database import Row
from koleya.core.dependencies import ReadSession
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.moderation import queues
from koleya.moderation.schemas import (
    DecisionRecord,
    OpenReport,
    PendingPlace,
    PendingTrack,
    QueueCounts,
    SuspendedUser,
)

router = APIRouter()


@router.get("/counts", response_model=QueueCounts)
async def get_queue_counts(session: ReadSession) -> Row:
    return await queues.count_waiting_items(session)


@router.get("/tracks", response_model=Page[PendingTrack])
async def list_pending_tracks(
    session: ReadSession, cursor: Cursor = None, limit: Limit = DEFAULT_PAGE_SIZE
) -> PageContent:
    return await queues.list_queue(session, queues.PENDING_TRACKS, cursor, limit)


@router.get("/places", response_model=Page[PendingPlace])
async def list_pending_places(
    session: ReadSession, cursor: Cursor = None, limit: Limit = DEFAULT_PAGE_SIZE
) -> PageContent:
    return await queues.list_queue(session, queues.PENDING_PLACES, cursor, limit)


@router.get("/reports", response_model=Page[OpenReport])
async def list_open_reports(
    session: ReadSession, cursor: Cursor = None, limit: Limit = DEFAULT_PAGE_SIZE
) -> PageContent:
    return await queues.list_queue(session, queues.OPEN_REPORTS, cursor, limit)


@router.get("/decisions", response_model=Page[DecisionRecord])
async def list_decisions(
    session: ReadSession, cursor: Cursor = None, limit: Limit = DEFAULT_PAGE_SIZE
) -> PageContent:
    return await queues.list_queue(session, queues.DECISIONS, cursor, limit)


@router.get("/suspensions", response_model=Page[SuspendedUser])
async def list_suspended_users(
    session: ReadSession, cursor: Cursor = None, limit: Limit = DEFAULT_PAGE_SIZE
) -> PageContent:
    return await queues.list_queue(session, queues.SUSPENDED_USERS, cursor, limit)
