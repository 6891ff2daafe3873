"""Keyset pagination. A cursor encodes the sort key and the id of a page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, bindparam, label, tuple_
from sqlmodel import UTCDateTime

from tenderway.core.database import AppSession, RowDict
from tenderway.core.errors import InvalidFieldError
from tenderway.core.schemas import ResponseSchema, SearchText, Timestamp

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

TIME_CURSOR: TypeAdapter[tuple[datetime | str, UUID]] = TypeAdapter(tuple[Timestamp, UUID])
TEXT_CURSOR: TypeAdapter[tuple[datetime | str, UUID]] = TypeAdapter(tuple[SearchText, UUID])

Item = TypeVar("Item")


class Page(ResponseSchema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def read_page_request(
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(read_page_request)]


class PagedStatement:
    """A SELECT ordered by `(sort_column, id_column)` that is fetched one page at a time."""

    def __init__(
        self,
        # `build_item` validates the rows, so the statement can have any columns.
        statement: Select[*tuple[Any, ...]],
        sort_column: SQLColumnExpression[datetime | str],
        id_column: SQLColumnExpression[UUID],
        *,
        descending: bool = False,
    ) -> None:
        sort_key = label("sort_key", sort_column)
        sort_id = label("sort_id", id_column)
        row_key = tuple_(sort_column, id_column)
        cursor_key = tuple_(
            bindparam("cursor_key", type_=sort_key.type), bindparam("cursor_id", type_=sort_id.type)
        )
        order = (sort_key.desc(), sort_id.desc()) if descending else (sort_key.asc(), sort_id.asc())
        self._first_page = (
            statement.add_columns(sort_key, sort_id).order_by(*order).limit(bindparam("row_limit"))
        )
        self._next_page = self._first_page.where(
            row_key < cursor_key if descending else row_key > cursor_key
        )
        self._cursor_type = TIME_CURSOR if isinstance(sort_key.type, UTCDateTime) else TEXT_CURSOR

    def fetch_page(
        self,
        session: AppSession,
        page: PageRequest,
        build_item: Callable[[RowDict], Item],
        **parameters: object,
    ) -> Page[Item]:
        statement = self._first_page
        if page.cursor:
            statement = self._next_page
            parameters["cursor_key"], parameters["cursor_id"] = self._decode_cursor(page.cursor)
        # One extra row shows whether a next page exists.
        rows = session.fetch_rows(statement, row_limit=page.limit + 1, **parameters)
        next_cursor = self._encode_cursor(rows[page.limit - 1]) if len(rows) > page.limit else None
        return Page(items=[build_item(row) for row in rows[: page.limit]], next_cursor=next_cursor)

    def _encode_cursor(self, row: RowDict) -> str:
        cursor_json = self._cursor_type.dump_json((row["sort_key"], row["sort_id"]))
        return urlsafe_b64encode(cursor_json).decode()

    def _decode_cursor(self, cursor: str) -> tuple[datetime | str, UUID]:
        try:
            return self._cursor_type.validate_json(urlsafe_b64decode(cursor))
        except ValueError:
            raise InvalidFieldError("cursor", "must be the nextCursor of this list") from None
