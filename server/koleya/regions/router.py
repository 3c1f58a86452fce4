from fastapi import APIRouter

from koleya.core.dependencies import ReadSession
from koleya.core.pagination import Page, PageContent
from koleya.regions import service
from koleya.regions.schemas import Region

router = APIRouter(tags=["regions"])


@router.get("/regions", response_model=Page[Region])
async def list_regions(session: ReadSession) -> PageContent:
    return {"items": await service.list_regions(session), "next_cursor": None}
