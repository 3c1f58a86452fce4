from datetime import timedelta

from sqlalchemy import delete, exists, or_, select

from koleya.core.models import get_utc_now
from koleya.core.resources import Session
from koleya.media.models import Media, MediaReference
from koleya.media.storage import MediaStorage

UNREFERENCED_RETENTION = timedelta(days=1)


async def delete_unreferenced_media(session: Session, *, storage: MediaStorage) -> None:
    expired_urls = (
        select(Media.url)
        .where(
            or_(
                Media.created_at < get_utc_now() - UNREFERENCED_RETENTION, Media.owner_id.is_(None)
            ),
            ~exists().where(MediaReference.url == Media.url),
        )
        .with_for_update(skip_locked=True)
    )
    deleted_urls = await session.scalars(
        delete(Media).where(Media.url.in_(expired_urls)).returning(Media.url)
    )
    # Files go before the commit, so that a failed run leaves rows for the next one to find.
    for url in deleted_urls:
        await storage.delete_photo(url)
