from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koleya.auth.dependencies import CurrentViewer
from koleya.core.database import Row
from koleya.core.dependencies import ReadSession, WriteSession
from koleya.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Limit, Page, PageContent
from koleya.core.schemas import Money
from koleya.core.search import SearchQuery
from koleya.market import queries, service
from koleya.market.models import ListingCategory
from koleya.market.schemas import ListingCreate, ListingDetail, ListingSummary, ListingUpdate

router = APIRouter(tags=["market"])


@router.get("/listings", response_model=Page[ListingSummary])
async def list_listings(
    viewer: CurrentViewer,
    session: ReadSession,
    query: SearchQuery = "",
    city: SearchQuery = "",
    category: ListingCategory | None = None,
    min_price: Annotated[Money | None, Query(alias="minPrice")] = None,
    max_price: Annotated[Money | None, Query(alias="maxPrice")] = None,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    filters = queries.ListingFilters(query, city, category, min_price, max_price)
    return await queries.search_listings(session, viewer.id, filters, cursor=cursor, limit=limit)


@router.get("/me/listings", response_model=Page[ListingSummary])
async def list_my_listings(
    viewer: CurrentViewer,
    session: ReadSession,
    cursor: Cursor = None,
    limit: Limit = DEFAULT_PAGE_SIZE,
) -> PageContent:
    return await queries.list_own_listings(session, viewer.id, cursor=cursor, limit=limit)


@router.post("/listings", status_code=201, response_model=ListingDetail)
async def create_listing(viewer: CurrentViewer, session: WriteSession, body: ListingCreate) -> Row:
    listing = await service.create_listing(session, viewer.id, body)
    return await queries.get_listing_detail(session, viewer.id, listing.id)


@router.get("/listings/{id}", response_model=ListingDetail)
async def get_listing(viewer: CurrentViewer, session: ReadSession, id: UUID) -> Row:
    return await queries.get_listing_detail(session, viewer.id, id)


@router.patch("/listings/{id}", response_model=ListingDetail)
async def update_listing(
    viewer: CurrentViewer, session: WriteSession, id: UUID, body: ListingUpdate
) -> Row:
    await service.update_listing(session, viewer.id, id, body)
    return await queries.get_listing_detail(session, viewer.id, id)


@router.delete("/listings/{id}", status_code=204)
async def delete_listing(viewer: CurrentViewer, session: WriteSession, id: UUID) -> None:
    await service.delete_own_listing(session, viewer.id, id)
