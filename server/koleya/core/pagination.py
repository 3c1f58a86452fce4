from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, Any, Generic, TypedDict, TypeVar

from fastapi import Query
from pydantic import TypeAdapter

from koleya.core.errors import InvalidFieldError
from koleya.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAXIMUM_PAGE_SIZE = 100

Cursor = Annotated[str | None, Query(max_length=1_000)]
Limit = Annotated[int, Query(ge=1, le=MAXIMUM_PAGE_SIZE)]

Item = TypeVar("Item")
SortKey = TypeVar("SortKey")


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageContent(TypedDict):
    """What a service returns for a route whose `response_model` is a `Page`."""

    items: Sequence[Any]
    next_cursor: str | None


class Paginator(Generic[SortKey]):
    """Keyset paging. The cursor is the opaque form of the last item's sort key."""

    def __init__(self, key_type: type[SortKey], get_key: Callable[[Any], SortKey]) -> None:
        self._adapter = TypeAdapter(key_type)
        self._get_key = get_key

    def decode_cursor(self, cursor: str) -> SortKey:
        try:
            return self._adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidFieldError("cursor", "invalid", "cursor is malformed") from error

    def create_page(self, rows: Sequence[Any], limit: int) -> PageContent:
        """Build a page from a query that asked for `limit + 1` rows."""
        if len(rows) <= limit:
            return {"items": rows, "next_cursor": None}
        key_json = self._adapter.dump_json(self._get_key(rows[limit - 1]))
        return {"items": rows[:limit], "next_cursor": urlsafe_b64encode(key_json).decode()}
