"""Reads the raw readings that summaries are computed from."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import compress
from typing import NamedTuple

import sqlalchemy as sa

from airnook.database import db
from airnook.metrics.definitions import Metric
from airnook.readings.models import VALUE_COLUMNS
from airnook.readings.summaries import MAX_HOLD_SECONDS, Series

HOUR = timedelta(hours=1)
MAX_HOLD = timedelta(seconds=MAX_HOLD_SECONDS)


class SeriesInterval(NamedTuple):
    series_id: int
    start: datetime
    end: datetime


def build_series(times: Sequence[float], values: Sequence[float | None]) -> Series:
    return Series(
        list(compress(times, (value is not None for value in values))),
        [value for value in values if value is not None],
    )


def fetch_series(
    intervals: Sequence[SeriesInterval], metrics: Sequence[Metric]
) -> dict[SeriesInterval, dict[Metric, Series]]:
    """Return the readings that can hold in each interval; intervals without any are absent."""
    # The inner ORDER BY keeps the planner to one index range scan for each interval.
    statement = sa.text(f"""
        SELECT position, reading.*
        FROM unnest(
            CAST(:series_ids AS integer[]), CAST(:starts AS timestamptz[]),
            CAST(:ends AS timestamptz[])
        ) WITH ORDINALITY AS requested (series_id, start_at, end_at, position),
        LATERAL (
            SELECT date_part('epoch', at), {", ".join(VALUE_COLUMNS[m].name for m in metrics)}
            FROM readings
            WHERE series_id = requested.series_id AND at > start_at AND at < end_at
            ORDER BY at
        ) AS reading
    """)
    parameters = {
        "series_ids": [interval.series_id for interval in intervals],
        "starts": [interval.start - MAX_HOLD for interval in intervals],
        "ends": [interval.end for interval in intervals],
    }
    rows_by_position = defaultdict(list)
    for row in db.session.execute(statement, parameters).all():
        rows_by_position[row[0]].append(row[1:])

    series_by_interval = {}
    for position, rows in rows_by_position.items():
        times, *value_columns = zip(*sorted(rows), strict=True)
        series_by_interval[intervals[position - 1]] = {
            metric: build_series(times, values)
            for metric, values in zip(metrics, value_columns, strict=True)
        }
    return series_by_interval
