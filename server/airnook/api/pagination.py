"""Keyset pagination, newest first, for tables with a timestamp and a UUID."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import TypeVar
from uuid import UUID

import sqlalchemy as sa
from pydantic import Field
from sqlalchemy.orm import InstrumentedAttribute

from airnook.api.limits import MAX_PAGE_SIZE
from airnook.api.schemas import Schema, omit_default
from airnook.database import db

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

Row = TypeVar("Row")


class PageQuery(Schema):
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,17}_[0-9a-f]{32}$")
    limit: int = Field(default=30, ge=1, le=MAX_PAGE_SIZE, json_schema_extra=omit_default)


def fetch_page(
    statement: sa.Select[Row],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    query: PageQuery,
) -> tuple[Sequence[Row], str | None]:
    """Return one page of `statement` and the cursor of the next page, if there is one."""
    if query.cursor:
        microseconds, row_id = query.cursor.split("_")
        position = (EPOCH + int(microseconds) * MICROSECOND, UUID(row_id))
        statement = statement.where(sa.tuple_(time_column, id_column) < position)
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)
    rows = db.session.scalars(statement).all()
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    last_microseconds = (getattr(last_row, time_column.key) - EPOCH) // MICROSECOND
    return rows[: query.limit], f"{last_microseconds}_{getattr(last_row, id_column.key).hex}"
