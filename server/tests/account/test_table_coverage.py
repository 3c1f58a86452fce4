"""A new table that refers to a user fails here until it is in the builder, deletion and export."""

from uuid import UUID

import pytest
from pydantic.alias_generators import to_camel
from sqlalchemy import exists, select

from koleya.media.tasks import delete_unreferenced_media
from tests.builders.account import (
    PRIVATE_TEXT,
    create_active_user,
    list_tables_containing,
    list_user_columns,
)

# A direct chat's row holds only its two users. The export has its membership and messages.
UNEXPORTED_TABLES = {"chats"}


@pytest.fixture
async def user(resources, sign_up):
    return await create_active_user(resources, sign_up)


async def test_active_user_has_row_in_every_user_column(resources, user):
    async with resources.open_read_session() as session:
        uncovered_columns = [
            str(column)
            for column in list_user_columns()
            if not await session.scalar(select(exists().where(column == UUID(user.id))))
        ]
    assert uncovered_columns == []


async def test_delete_me_leaves_no_trace_in_any_table(resources, adapters, user):
    records = (await user.get("/me/export")).json()["records"]
    traces = [user.id, user.phone, PRIVATE_TEXT, *(photo["url"] for photo in records["media"])]

    (await user.delete("/me")).raise_for_status()
    async with resources.open_transaction() as session:
        await delete_unreferenced_media(session, storage=adapters.media_storage)

    tables = {trace: await list_tables_containing(resources, trace) for trace in traces}
    assert {trace: names for trace, names in tables.items() if names} == {}


async def test_export_has_rows_of_every_table_of_user(resources, user):
    table_names = {column.table.name for column in list_user_columns()}
    table_names.update(await list_tables_containing(resources, PRIVATE_TEXT))
    records = (await user.get("/me/export")).json()["records"]
    assert {name for name in table_names if not records.get(to_camel(name))} == UNEXPORTED_TABLES
