"""Keyset pagination: `{items, nextCursor}` responses and opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple, cast
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, tuple_
from sqlalchemy.orm import Session

from clasp.errors import InvalidInputError
from clasp.schemas import ApiModel

Item = TypeVar("Item")
Key = TypeVar("Key")
Columns = TypeVarTuple("Columns")

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=4096)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


Paging = Annotated[PageRequest, Depends(get_page_request)]


class CursorCodec(Generic[Key]):
    """Converts between a sort key and the cursor that clients pass back."""

    def __init__(self, key_type: type[Key]) -> None:
        self.adapter = TypeAdapter(key_type)

    def decode_cursor(self, cursor: str) -> Key:
        try:
            return self.adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError("invalid_cursor", "cursor is malformed.") from error

    def split_page(
        self, rows: Sequence[Item], limit: int, get_key: Callable[[Item], Key]
    ) -> tuple[Sequence[Item], str | None]:
        """Split up to `limit + 1` fetched rows into the page's rows and the next cursor."""
        if len(rows) <= limit:
            return rows, None
        last_key = get_key(rows[limit - 1])
        return rows[:limit], urlsafe_b64encode(self.adapter.dump_json(last_key)).decode()


TIME_CURSOR = CursorCodec(tuple[datetime, UUID])


def load_time_page(
    session: Session,
    statement: Select[*Columns],
    sort_key: tuple[SQLColumnExpression[Any], SQLColumnExpression[Any]],
    paging: PageRequest,
    *,
    is_descending: bool = False,
    parameters: Mapping[str, object] | None = None,
) -> tuple[list[tuple[*Columns]], str | None]:
    """Return one page of `statement`, sorted by a time and an id, and the next cursor.

    The statement is built per call, which is too slow for the most frequent requests.
    """
    if paging.cursor:
        row_key, last_key = tuple_(*sort_key), TIME_CURSOR.decode_cursor(paging.cursor)
        statement = statement.where(row_key < last_key if is_descending else row_key > last_key)
    order = [column.desc() if is_descending else column for column in sort_key]
    page_statement = statement.add_columns(*sort_key).order_by(*order).limit(paging.limit + 1)
    rows, next_cursor = TIME_CURSOR.split_page(
        session.execute(page_statement, parameters).all(),
        paging.limit,
        lambda row: (row[-2], row[-1]),
    )
    return [cast(tuple[*Columns], row[:-2]) for row in rows], next_cursor
