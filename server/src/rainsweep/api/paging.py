"""Newest-first paging by a sequence number, which stays correct while rows are added."""

from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Depends, Query
from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

MAX_PAGE_SIZE = 200
MAX_CURSOR = 2**53 - 1


@dataclass(frozen=True)
class PageRequest:
    cursor: int | None
    limit: int


async def get_page_request(
    cursor: Annotated[int | None, Query(ge=0, le=MAX_CURSOR, description="The previous page's `nextCursor`.")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 30,
) -> PageRequest:
    return PageRequest(cursor, limit)


RequestedPage = Annotated[PageRequest, Depends(get_page_request)]


async def load_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    sequence_column: InstrumentedAttribute[int],
    page: PageRequest,
) -> tuple[list[Row[*tuple[Any, ...]]], int | None]:
    """Return the rows of `page` and the cursor of the following page, which is None after the last."""
    if page.cursor is not None:
        statement = statement.where(sequence_column <= page.cursor)
    statement = statement.add_columns(sequence_column).order_by(sequence_column.desc()).limit(page.limit + 1)
    rows = list(await session.execute(statement))
    return rows[: page.limit], rows[page.limit][-1] if len(rows) > page.limit else None
