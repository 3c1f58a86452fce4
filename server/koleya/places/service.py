from uuid import UUID

from sqlalchemy import select

from koleya.core.database import insert_once
from koleya.core.errors import ForbiddenError, NotFoundError
from koleya.core.resources import Session
from koleya.media.service import clear_media_references, set_media_references
from koleya.notifications.service import delete_notifications
from koleya.places import access
from koleya.places.models import Place
from koleya.places.schemas import PlaceCreate, PlaceUpdate
from koleya.users.approval import ApprovalStatus, apply_author_changes, set_approval_status

MEDIA_SUBJECT_TYPE = "place"


async def save_photo_references(session: Session, owner_id: UUID, place: Place) -> None:
    await set_media_references(
        session,
        owner_id=owner_id,
        subject_type=MEDIA_SUBJECT_TYPE,
        subject_id=place.id,
        urls=place.photo_urls,
    )


async def propose_place(session: Session, author_id: UUID, request: PlaceCreate) -> Place:
    values = {**request.model_dump(), "proposed_by": author_id}
    place, is_new = await insert_once(session, Place, values, owner_column="proposed_by")
    if is_new:
        await save_photo_references(session, author_id, place)
    return place


async def lock_visible_place(session: Session, viewer_id: UUID, place_id: UUID) -> Place:
    statement = select(Place).where(Place.id == place_id, access.IS_VISIBLE).with_for_update()
    place = await session.scalar(statement, {"viewer_id": viewer_id})
    if place is None:
        raise NotFoundError("Place")
    return place


async def lock_own_place(session: Session, viewer_id: UUID, place_id: UUID) -> Place:
    place = await lock_visible_place(session, viewer_id, place_id)
    if place.proposed_by != viewer_id:
        raise ForbiddenError("forbidden", "Only the user who proposed a place can change it")
    return place


async def update_place(
    session: Session, viewer_id: UUID, place_id: UUID, request: PlaceUpdate
) -> None:
    place = await lock_own_place(session, viewer_id, place_id)
    if "photo_urls" in apply_author_changes(place, request.get_changes()):
        await save_photo_references(session, viewer_id, place)


async def approve_place(session: Session, place: Place) -> None:
    """Checks no permission and notifies nobody, like `reject_place`."""
    set_approval_status(place, ApprovalStatus.APPROVED)
    await session.flush()


async def reject_place(session: Session, place: Place, reason: str) -> None:
    set_approval_status(place, ApprovalStatus.REJECTED, reason)
    await session.flush()


async def delete_place(session: Session, place: Place) -> None:
    await clear_media_references(session, MEDIA_SUBJECT_TYPE, [place.id])
    await delete_notifications(session, place.id)
    await session.delete(place)
    await session.flush()


async def delete_proposed_places(session: Session, author_id: UUID) -> None:
    """Prepare for the deletion of an account, whose places may hold its phone and address."""
    for place in await session.scalars(select(Place).where(Place.proposed_by == author_id)):
        await delete_place(session, place)
