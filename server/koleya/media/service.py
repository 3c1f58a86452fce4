import logging
from collections.abc import Iterable
from secrets import token_hex
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Select,
    Text,
    Uuid,
    all_,
    any_,
    bindparam,
    delete,
    exists,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert

from koleya.core.database import execute_statement, fetch_values
from koleya.core.errors import InvalidInputError, UnavailableError
from koleya.core.resources import Session
from koleya.core.tasks import enqueue_task
from koleya.media.images import EncodedPhoto
from koleya.media.models import Media, MediaReference
from koleya.media.storage import MediaStorage
from koleya.media.tasks import delete_unreferenced_media

logger = logging.getLogger(__name__)

FILE_NAME_BYTE_COUNT = 16

SUBJECT_TYPE = bindparam("type", type_=Text)
SUBJECT_ID = bindparam("id", type_=Uuid)
URLS = bindparam("urls", type_=ARRAY(Text))
IS_OF_SUBJECT = (MediaReference.subject_type == SUBJECT_TYPE) & (
    MediaReference.subject_id == SUBJECT_ID
)
IS_REFERENCED = exists().where(IS_OF_SUBJECT, MediaReference.url == Media.url)

DELETE_OTHER_REFERENCES = delete(MediaReference).where(
    IS_OF_SUBJECT, MediaReference.url != all_(URLS)
)
# The lock keeps the clean-up task from deleting a photo before this transaction commits.
LOCK_ALLOWED_URLS = (
    select(Media.url)
    .where(Media.url == any_(URLS), or_(Media.owner_id == bindparam("owner_id"), IS_REFERENCED))
    .with_for_update(read=True, key_share=True)
)
INSERT_REFERENCES = (
    insert(MediaReference)
    .from_select(
        ["subject_type", "subject_id", "url"], select(SUBJECT_TYPE, SUBJECT_ID, func.unnest(URLS))
    )
    .on_conflict_do_nothing()
)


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
    parameters = {"type": subject_type, "id": subject_id, "urls": list(url_set)}
    await execute_statement(session, DELETE_OTHER_REFERENCES, **parameters)
    if not url_set:
        return
    allowed_urls = await fetch_values(session, LOCK_ALLOWED_URLS, owner_id=owner_id, **parameters)
    if refused_urls := url_set.difference(allowed_urls):
        raise InvalidInputError(
            "photo_not_found", f"{', '.join(sorted(refused_urls))}: not an upload of the author"
        )
    await execute_statement(session, INSERT_REFERENCES, **parameters)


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
