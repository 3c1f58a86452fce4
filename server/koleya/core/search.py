"""Substring search that ignores letter case and the difference between ё and е.

Case folding uses an ICU collation, so the result does not depend on the database's locale.
"""

from typing import Annotated, Any
from unicodedata import normalize

from fastapi import Query
from sqlalchemy import ColumnElement, Computed, Index, Text, and_, literal, true
from sqlalchemy.orm import MappedColumn, QueryableAttribute, mapped_column

from koleya.core.schemas import ShortText

SearchQuery = Annotated[ShortText, Query()]

CASE_FOLDING_COLLATION = "und-x-icu"


def create_search_column(source_sql: str) -> MappedColumn[Any]:
    """Declare a generated column that holds the normalized text of `source_sql`."""
    expression = f"replace(lower(({source_sql}) COLLATE \"{CASE_FOLDING_COLLATION}\"), 'ё', 'е')"
    return mapped_column(Text, Computed(expression, persisted=True), deferred=True)


def create_search_index(table_name: str, column_name: str = "search_text") -> Index:
    return Index(
        f"ix_{table_name}_{column_name}",
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )


def create_search_patterns(query: str) -> list[str]:
    """Return one LIKE pattern per word of `query`, with `%` and `_` escaped."""
    # Pasted text can hold й and ё as a base letter and a combining mark.
    normalized = normalize("NFC", query).lower().replace("ё", "е")
    escaped = normalized.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")
    return [f"%{word}%" for word in escaped.split()]


def match_search_query(
    column: QueryableAttribute[str], query: str, *, is_table_large: bool = False
) -> ColumnElement[bool]:
    """Every word of `query` occurs in `column`. An empty query matches every row."""
    patterns = [literal(pattern) for pattern in create_search_patterns(query)]
    if not is_table_large:
        return and_(true(), *(column.like(pattern) for pattern in patterns))
    # A rare word needs the trigram index and a common one the list's own order. IS NULL is never
    # true, but it leaves a reusable plan only a costly full scan, so each search is planned anew.
    return and_(true(), *(pattern.is_(None) | column.like(pattern) for pattern in patterns))
