import logging
from collections.abc import Iterable
from secrets import token_hex
from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, exists, literal, or_, select
from sqlalchemy.dialects.postgresql import insert

from koleya.core.errors import InvalidInputError, UnavailableError
from koleya.core.resources import Session
from koleya.core.tasks import enqueue_task
from koleya.media.images import EncodedPhoto
from koleya.media.models import Media, MediaReference
from koleya.media.storage import MediaStorage
from koleya.media.tasks import delete_unreferenced_media

logger = logging.getLogger(__name__)

FILE_NAME_BYTE_COUNT = 16


async def create_media(
    session: Session, storage: MediaStorage, owner_id: UUID, photo: EncodedPhoto
) -> Media:
    url = f"/media/{token_hex(FILE_NAME_BYTE_COUNT)}.jpg"
    media = Media(url=url, owner_id=owner_id, width=photo.width, height=photo.height)
    session.add(media)
    await session.flush()
    try:
        await storage.save_photo(url, photo)
    except OSError as error:
        logger.exception("Writing a photo to %s failed", storage.directory)
        raise UnavailableError("service_unavailable", "The photo could not be stored") from error
    return media


async def set_media_references(
    session: Session, *, owner_id: UUID, subject_type: str, subject_id: UUID, urls: Iterable[str]
) -> None:
    """Make `urls` the photos of the subject, in place of those it had.

    Each URL must be an upload of `owner_id` or already belong to the subject. Any other, including
    an expired upload, is refused with the code `photo_not_found`.
    """
    url_set = set(urls)
    is_of_subject = (MediaReference.subject_type == subject_type) & (
        MediaReference.subject_id == subject_id
    )
    await session.execute(
        delete(MediaReference).where(is_of_subject, MediaReference.url.not_in(url_set))
    )
    if not url_set:
        return
    is_referenced = exists().where(is_of_subject, MediaReference.url == Media.url)
    # The lock keeps the clean-up task from deleting a photo before this transaction commits.
    allowed_urls = await session.scalars(
        select(Media.url)
        .where(Media.url.in_(url_set), or_(Media.owner_id == owner_id, is_referenced))
        .with_for_update(read=True, key_share=True)
    )
    if refused_urls := url_set.difference(allowed_urls):
        raise InvalidInputError(
            "photo_not_found", f"{', '.join(sorted(refused_urls))}: not an upload of the author"
        )
    rows = [{"subject_type": subject_type, "subject_id": subject_id, "url": url} for url in url_set]
    await session.execute(insert(MediaReference).values(rows).on_conflict_do_nothing())


async def clear_media_references(
    session: Session, subject_type: str, subject_ids: Iterable[UUID] | Select[Any]
) -> None:
    """Release the photos of deleted subjects. `subject_ids` may be a select of ids."""
    await session.execute(
        delete(MediaReference).where(
            MediaReference.subject_type == subject_type, MediaReference.subject_id.in_(subject_ids)
        )
    )


async def copy_media_references(
    session: Session, *, source_type: str, source_id: UUID, subject_type: str, subject_id: UUID
) -> None:
    """Add the source's photos to the subject, which keeps them after the source is deleted."""
    source_rows = select(literal(subject_type), literal(subject_id), MediaReference.url).where(
        MediaReference.subject_type == source_type, MediaReference.subject_id == source_id
    )
    await session.execute(
        insert(MediaReference)
        .from_select(["subject_type", "subject_id", "url"], source_rows)
        .on_conflict_do_nothing()
    )


async def delete_user_media(session: Session, owner_id: UUID) -> None:
    """Erase every upload of a user. Call it before deleting the user in the same transaction."""
    owned_urls = select(Media.url).where(Media.owner_id == owner_id)
    await session.execute(delete(MediaReference).where(MediaReference.url.in_(owned_urls)))
    enqueue_task(session, delete_unreferenced_media)
