from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import delete, update

from koleya.core.errors import InvalidInputError
from koleya.media.models import Media
from koleya.media.service import (
    clear_media_references,
    copy_media_references,
    delete_user_media,
    set_media_references,
)
from koleya.media.tasks import delete_unreferenced_media
from koleya.users.models import User
from tests.builders.media import list_referenced_urls, upload_photo

SUBJECT_ID = uuid4()


async def set_references(resources, owner, urls):
    async with resources.open_transaction() as session:
        await set_media_references(
            session, owner_id=UUID(owner.id), subject_type="club", subject_id=SUBJECT_ID, urls=urls
        )


@pytest.fixture
def run_clean_up(resources, adapters):
    async def run(*, after_hours):
        async with resources.open_transaction() as session:
            created_at = Media.created_at - timedelta(hours=after_hours)
            await session.execute(update(Media).values(created_at=created_at))
            await delete_unreferenced_media(session, storage=adapters.media_storage)

    return run


async def test_set_media_references_replaces_previous_urls(resources, rider):
    old_url, new_url = await upload_photo(rider), await upload_photo(rider)
    await set_references(resources, rider, [old_url])
    await set_references(resources, rider, [new_url, new_url])
    assert await list_referenced_urls(resources) == [new_url]


async def test_set_media_references_refuses_upload_of_another_user(resources, rider, guide):
    with pytest.raises(InvalidInputError, match="not an upload of the author"):
        await set_references(resources, rider, [await upload_photo(guide)])


async def test_set_media_references_keeps_url_that_another_editor_added(resources, rider, guide):
    url = await upload_photo(guide)
    await set_references(resources, guide, [url])
    await set_references(resources, rider, [url])
    assert await list_referenced_urls(resources) == [url]


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 200), (25, 404)])
async def test_clean_up_deletes_unreferenced_upload_after_a_day(
    rider, run_clean_up, hours, expected_status
):
    url = await upload_photo(rider)
    await run_clean_up(after_hours=hours)
    assert (await rider.get(url)).status_code == expected_status


async def test_clean_up_keeps_photo_that_only_a_report_references(resources, rider, run_clean_up):
    url = await upload_photo(rider)
    await set_references(resources, rider, [url])
    async with resources.open_transaction() as session:
        await copy_media_references(
            session,
            source_type="club",
            source_id=SUBJECT_ID,
            subject_type="report",
            subject_id=uuid4(),
        )
        await clear_media_references(session, "club", [SUBJECT_ID])
    await run_clean_up(after_hours=25)
    assert (await rider.get(url)).status_code == 200


async def test_clean_up_deletes_photos_of_deleted_user_at_once(
    resources, client, rider, run_clean_up
):
    url = await upload_photo(rider)
    await set_references(resources, rider, [url])
    async with resources.open_transaction() as session:
        await delete_user_media(session, UUID(rider.id))
        await session.execute(delete(User).where(User.id == UUID(rider.id)))
    await run_clean_up(after_hours=0)
    assert (await client.get(url)).status_code == 404
