"""Pages of raw readings, oldest first."""

import sqlalchemy as sa

from airnook.api.pagination import EPOCH, MICROSECOND
from airnook.database import db
from airnook.devices.models import Device
from airnook.readings.models import VALUE_COLUMNS, readings
from airnook.readings.schemas import ReadingOut, ReadingPageOut, ReadingPageQuery


def fetch_reading_page(device: Device, query: ReadingPageQuery) -> ReadingPageOut:
    """The cursor is the time of the page's first reading, in Unix microseconds."""
    start = max(query.start, EPOCH + int(query.cursor or 0) * MICROSECOND)
    value_column = VALUE_COLUMNS[query.metric]
    rows = db.session.execute(
        sa.select(readings.c.at, value_column)
        .where(
            readings.c.series_id == device.series_id,
            readings.c.at.between(start, query.end),
            value_column.is_not(None),
        )
        .order_by(readings.c.at)
        .limit(query.limit + 1)
    ).all()
    has_next_page = len(rows) > query.limit
    return ReadingPageOut(
        items=[ReadingOut(at=at, value=value) for at, value in rows[: query.limit]],
        next_cursor=str((rows[-1].at - EPOCH) // MICROSECOND) if has_next_page else None,
    )
