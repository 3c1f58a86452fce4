from uuid import UUID

from koleya.core.database import insert_once
from koleya.core.errors import ForbiddenError, NotFoundError
from koleya.core.resources import Session
from koleya.market.models import Listing, ListingCategory
from koleya.market.schemas import ListingCreate, ListingUpdate
from koleya.market.service_log import validate_vehicle
from koleya.media.service import clear_media_references, set_media_references

MEDIA_SUBJECT_TYPE = "listing"


async def update_media_references(session: Session, listing: Listing) -> None:
    await set_media_references(
        session,
        owner_id=listing.seller_id,
        subject_type=MEDIA_SUBJECT_TYPE,
        subject_id=listing.id,
        urls=listing.photo_urls,
    )


async def lock_own_listing(session: Session, viewer_id: UUID, listing_id: UUID) -> Listing | None:
    listing = await session.get(Listing, listing_id, with_for_update=True)
    if listing is not None and listing.seller_id != viewer_id:
        raise ForbiddenError("forbidden", f"Only its seller can change listing {listing_id}")
    return listing


async def create_listing(session: Session, seller_id: UUID, request: ListingCreate) -> Listing:
    vehicle_id = request.vehicle_id if request.category == ListingCategory.VEHICLE else None
    await validate_vehicle(session, seller_id, vehicle_id)
    values = {**request.model_dump(), "seller_id": seller_id, "vehicle_id": vehicle_id}
    listing, is_new = await insert_once(session, Listing, values, owner_column="seller_id")
    if is_new:
        await update_media_references(session, listing)
    return listing


async def update_listing(
    session: Session, viewer_id: UUID, listing_id: UUID, request: ListingUpdate
) -> None:
    listing = await lock_own_listing(session, viewer_id, listing_id)
    if listing is None:
        raise NotFoundError("Listing")
    changes = request.get_changes(nullable_fields=frozenset({"vehicle_id"}))
    if changes.get("category", listing.category) != ListingCategory.VEHICLE:
        changes["vehicle_id"] = None
    await validate_vehicle(session, viewer_id, changes.get("vehicle_id"))
    for name, value in changes.items():
        setattr(listing, name, value)
    if request.photo_urls is not None:
        await update_media_references(session, listing)


async def delete_listing(session: Session, listing: Listing) -> None:
    await clear_media_references(session, MEDIA_SUBJECT_TYPE, [listing.id])
    await session.delete(listing)


async def delete_own_listing(session: Session, viewer_id: UUID, listing_id: UUID) -> None:
    listing = await lock_own_listing(session, viewer_id, listing_id)
    if listing is not None:
        await delete_listing(session, listing)
