"""Cursor paging. A cursor is the sort key of the previous page's last item."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError
from pydantic_core import to_json
from sqlalchemy import Select, tuple_

from tamnat.errors import ErrorCode, InvalidInputError
from tamnat.schemas import ApiModel, FromQuery, Instant, SerialId

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")
SelectT = TypeVar("SelectT", bound=Select[Any])

SERIAL_KEY = TypeAdapter(tuple[SerialId])
INSTANT_KEY = TypeAdapter(tuple[Instant, UUID])


class PageParams(ApiModel):
    cursor: str | None = Field(default=None, max_length=300)
    limit: int = Field(default=20, ge=1, le=100)


PageQuery = FromQuery[PageParams]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def decode_cursor(cursor: str, key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_type.validate_json(cursor)
    except ValidationError as error:
        message = "cursor must be the nextCursor of an earlier page"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message) from error


def split_page(
    items: Sequence[ItemT], limit: int, get_sort_key: Callable[[ItemT], object]
) -> tuple[list[ItemT], str | None]:
    """Returns the first `limit` items, and a cursor if `items` has more."""
    if len(items) <= limit:
        return list(items), None
    return list(items[:limit]), to_json(get_sort_key(items[limit - 1])).decode()


@dataclass(frozen=True)
class Keyset:
    """A unique sort order. Each item of a page has a field named after each of `columns`."""

    columns: Sequence[Any]
    key_type: TypeAdapter[Any]
    is_descending: bool = True

    def select_page(self, statement: SelectT, params: PageParams) -> SelectT:
        """Selects one row more than `params.limit`, which shows whether another page follows."""
        if params.cursor:
            sort_key = tuple_(*self.columns)
            last_key = decode_cursor(params.cursor, self.key_type)
            statement = statement.where(
                sort_key < last_key if self.is_descending else sort_key > last_key
            )
        order = [column.desc() if self.is_descending else column for column in self.columns]
        return statement.order_by(*order).limit(params.limit + 1)

    def build_page(self, items: Sequence[ItemT], params: PageParams) -> Page[ItemT]:
        page_items, next_cursor = split_page(items, params.limit, self.get_sort_key)
        return Page(items=page_items, next_cursor=next_cursor)

    def get_sort_key(self, item: object) -> list[object]:
        return [getattr(item, column.key) for column in self.columns]
