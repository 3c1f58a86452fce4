"""Helpers for statements that are built once and executed with bound parameters."""

from enum import StrEnum
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    CursorResult,
    Executable,
    SelectBase,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import insert

from koleya.core.errors import ConflictError
from koleya.core.models import Base
from koleya.core.resources import Session

Row = dict[str, Any]
Model = TypeVar("Model", bound=Base)

# The signed-in user in every access condition. Pass `viewer_id` when executing the statement.
VIEWER_ID = bindparam("viewer_id", type_=Uuid[UUID]())


def inline_enum(member: StrEnum) -> ColumnElement[Any]:
    """Render `member` as a SQL literal, so that a prepared plan can use a partial index."""
    return literal_column(f"'{member.value}'")


def match_any(column: SQLColumnExpression[Any], values: SelectBase) -> ColumnElement[bool]:
    """`column IN (values)` for a short list, which is read once and then looked up by index.

    With IN, the planner can choose to scan the table and run `values` again for each row.
    """
    return column == any_(func.array(values.scalar_subquery()))


def build_json_object(**columns: Any) -> ColumnElement[Any]:
    """Select `columns` as one nested object of a response."""
    arguments: list[Any] = []
    for name, column in columns.items():
        arguments += [literal_column(f"'{name}'"), column]
    return func.json_build_object(*arguments, type_=JSON)


async def execute_statement(
    session: Session, statement: Executable, **parameters: Any
) -> CursorResult[*tuple[Any, ...]]:
    """Bypass the ORM: objects that `session` has loaded do not see what `statement` writes."""
    if not session.in_transaction():
        return await session.resources.execute_read(statement, parameters)
    await session.flush()
    return await (await session.connection()).execute(statement, parameters)


async def fetch_values(session: Session, statement: Executable, **parameters: Any) -> list[Any]:
    """Return the first column of every row."""
    return list((await execute_statement(session, statement, **parameters)).scalars())


async def fetch_rows(session: Session, statement: Executable, **parameters: Any) -> list[Row]:
    result = await execute_statement(session, statement, **parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def fetch_row(session: Session, statement: Executable, **parameters: Any) -> Row | None:
    rows = await fetch_rows(session, statement, **parameters)
    return rows[0] if rows else None


@cache
def build_insert_once(model: type[Base]) -> Executable:
    statement = insert(model).on_conflict_do_nothing(index_elements=["id"]).returning(model)
    # With parameters, the ORM would otherwise take the path of a bulk insertion.
    return statement.execution_options(dml_strategy="orm")


async def insert_once(
    session: Session, model: type[Model], values: Row, *, owner_column: str
) -> tuple[Model, bool]:
    """Insert a record whose `id` came from the client. Return it and whether it is new.

    A repeated request gets the existing record. An `id` of another owner is refused.
    """
    inserted: Model | None = await session.scalar(build_insert_once(model), values)
    if inserted is not None:
        return inserted, True
    existing = await session.get(model, values["id"])
    if existing is None or getattr(existing, owner_column) != values[owner_column]:
        raise ConflictError("id_conflict", f"id {values['id']} is already in use")
    return existing, False
