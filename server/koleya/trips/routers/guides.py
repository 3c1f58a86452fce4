from uuid import UUID

from fastapi import APIRouter

from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.trips import guides
from koleya.trips.schemas import GuideProfile, RankedGuide

router = APIRouter()


@router.get("/users/{id}/guide-profile", response_model=GuideProfile)
async def get_guide_profile(viewer: CurrentViewer, session: ReadSession, id: UUID) -> Row:
    return await guides.get_guide_profile(session, id)


@router.get("/regions/{id}/guides", response_model=Page[RankedGuide])
async def list_region_guides(
    viewer: CurrentViewer,
    session: ReadSession,
    id: UUID,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await guides.list_region_guides(session, viewer.id, id, cursor=cursor, limit=limit)
