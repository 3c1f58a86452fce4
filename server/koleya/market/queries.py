"""Reads of listings. The statements are built once; a search adds only its own conditions."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Executable,
    Integer,
    Uuid,
    bindparam,
    select,
    tuple_,
)

from koleya.core.database import Row, fetch_row, fetch_rows
from koleya.core.errors import NotFoundError
from koleya.core.models import get_utc_now
from koleya.core.pagination import PageContent, Paginator
from koleya.core.resources import Session
from koleya.core.search import match_search_query
from koleya.garage.models import Vehicle
from koleya.market import access
from koleya.market.models import Listing, ListingCategory
from koleya.market.service_log import find_service_log
from koleya.users.models import User
from koleya.users.queries import select_user_summary

SUMMARY_COLUMNS = (
    Listing.id,
    Listing.seller_id,
    Listing.category,
    Listing.title,
    Listing.price,
    Listing.city,
    Listing.photo_urls,
    Listing.status,
    Listing.created_at,
)
NEWEST_PAGE = (
    select(*SUMMARY_COLUMNS)
    .where(
        tuple_(Listing.created_at, Listing.id)
        < tuple_(
            bindparam("before_time", type_=DateTime(timezone=True)),
            bindparam("before_id", type_=Uuid),
        )
    )
    .order_by(Listing.created_at.desc(), Listing.id.desc())
    .limit(bindparam("row_limit", type_=Integer, literal_execute=True))
)
SELECT_SEARCHABLE = NEWEST_PAGE.where(access.IS_SEARCHABLE)
SELECT_OWN = NEWEST_PAGE.where(access.IS_SELLER)
SELECT_DETAIL = (
    select(
        *SUMMARY_COLUMNS,
        Listing.description,
        select_user_summary().label("seller"),
        access.IS_SELLER.label("can_edit"),
        Vehicle.id.label("vehicle_id"),
    )
    .join_from(Listing, User)
    .outerjoin(Vehicle, (Vehicle.id == Listing.vehicle_id) & Vehicle.deleted_at.is_(None))
    .where(Listing.id == bindparam("listing_id"), access.IS_VISIBLE)
)

PAGINATOR = Paginator(tuple[AwareDatetime, UUID], lambda row: (row["created_at"], row["id"]))


@dataclass(frozen=True)
class ListingFilters:
    query: str
    city: str
    category: ListingCategory | None
    min_price: int | None
    max_price: int | None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions = []
        if self.query:
            conditions.append(
                match_search_query(Listing.search_text, self.query, is_table_large=True)
            )
        if self.city:
            conditions.append(
                match_search_query(Listing.city_search_text, self.city, is_table_large=True)
            )
        if self.category is not None:
            conditions.append(Listing.category == self.category)
        if self.min_price is not None:
            conditions.append(Listing.price >= self.min_price)
        if self.max_price is not None:
            conditions.append(Listing.price <= self.max_price)
        return conditions


async def fetch_page(
    session: Session, statement: Executable, viewer_id: UUID, cursor: str | None, limit: int
) -> PageContent:
    before_time, before_id = (
        PAGINATOR.decode_cursor(cursor) if cursor else (get_utc_now(), UUID(int=0))
    )
    rows = await fetch_rows(
        session,
        statement,
        viewer_id=viewer_id,
        before_time=before_time,
        before_id=before_id,
        row_limit=limit + 1,
    )
    return PAGINATOR.create_page(rows, limit)


async def search_listings(
    session: Session, viewer_id: UUID, filters: ListingFilters, *, cursor: str | None, limit: int
) -> PageContent:
    conditions = filters.build_conditions()
    statement = SELECT_SEARCHABLE.where(*conditions) if conditions else SELECT_SEARCHABLE
    return await fetch_page(session, statement, viewer_id, cursor, limit)


async def list_own_listings(
    session: Session, viewer_id: UUID, *, cursor: str | None, limit: int
) -> PageContent:
    return await fetch_page(session, SELECT_OWN, viewer_id, cursor, limit)


async def get_listing_detail(session: Session, viewer_id: UUID, listing_id: UUID) -> Row:
    row = await fetch_row(session, SELECT_DETAIL, viewer_id=viewer_id, listing_id=listing_id)
    if row is None:
        raise NotFoundError("Listing")
    return {
        **row,
        "vehicle_id": row["vehicle_id"] if row["can_edit"] else None,
        "service_log": await find_service_log(session, row["vehicle_id"]),
    }
