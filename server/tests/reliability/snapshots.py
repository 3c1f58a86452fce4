"""Copies of the database's rows, so that many requests can each start from the same state."""

from sqlalchemy import text

from koleya.core.models import Base
from tests.conftest import REFERENCE_TABLES

TABLES = [table for table in Base.metadata.sorted_tables if table.name not in REFERENCE_TABLES]


def build_select(table):
    return f"(SELECT json_agg(item ORDER BY item::text)::text FROM {table.name} item) {table.name}"


def build_insert(table):
    columns = ", ".join(f'"{column.name}"' for column in table.columns if not column.computed)
    return (
        f"insert_{table.name} AS (INSERT INTO {table.name} ({columns}) SELECT {columns} "
        f"FROM json_populate_recordset(NULL::{table.name}, CAST(:{table.name} AS json)))"
    )


SELECT_ROWS = text(f"SELECT {', '.join(map(build_select, TABLES))}")
DELETE_ROWS = text(";".join(f"DELETE FROM {table.name}" for table in reversed(TABLES)))
INSERT_ROWS = text(f"WITH {', '.join(map(build_insert, TABLES))} SELECT")

EMPTY_SNAPSHOT = dict.fromkeys(table.name for table in TABLES)


async def take_snapshot(resources):
    """Return each table's rows as JSON text, by table name."""
    async with resources.open_read_session() as session:
        return dict((await session.execute(SELECT_ROWS)).mappings().one())


async def restore_snapshot(resources, snapshot):
    async with resources.open_transaction() as session:
        await session.execute(DELETE_ROWS)
        await session.execute(INSERT_ROWS, snapshot)
