"""Recomputes the rollups of stale hours, outside the ingest transaction."""

import math
import time
from collections.abc import Sequence
from datetime import datetime

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from airnook.database import commit_transaction, db
from airnook.metrics.definitions import Metric
from airnook.readings.models import SUMMARY_COLUMNS, hourly_rollups, stale_hours
from airnook.readings.series import HOUR, SeriesInterval, fetch_series
from airnook.readings.summaries import summarize_interval

# Bounds the job's memory, and how long a late reading for a claimed hour waits in ingest.
HOURS_PER_TRANSACTION = 25

INSERT_ROLLUP = insert(hourly_rollups)
UPSERT_ROLLUP = INSERT_ROLLUP.on_conflict_do_update(
    constraint=hourly_rollups.primary_key,
    set_={column: INSERT_ROLLUP.excluded[column.name] for column in SUMMARY_COLUMNS},
)


def claim_stale_hours(now: datetime) -> list[SeriesInterval]:
    """Delete and return marks of finished hours, skipping those that ingest or another job holds.

    A reading for a claimed hour waits for this transaction and then marks the hour again.
    """
    claimed = (
        sa.select(stale_hours)
        .where(stale_hours.c.hour <= now - HOUR)
        .order_by(stale_hours.c.hour)
        .limit(HOURS_PER_TRANSACTION)
        .with_for_update(skip_locked=True)
        .cte("claimed")
    )
    rows = db.session.execute(
        stale_hours.delete()
        .where(stale_hours.c.series_id == claimed.c.series_id, stale_hours.c.hour == claimed.c.hour)
        .returning(stale_hours.c.series_id, stale_hours.c.hour)
    )
    return [SeriesInterval(series_id, hour, hour + HOUR) for series_id, hour in rows]


def write_rollups(hours: Sequence[SeriesInterval]) -> None:
    rows = [
        {"series_id": series_id, "metric": metric, "hour": start, **summary._asdict()}
        for (series_id, start, end), series_by_metric in fetch_series(hours, list(Metric)).items()
        for metric, series in series_by_metric.items()
        if (summary := summarize_interval(metric, series, start.timestamp(), end.timestamp()))
    ]
    if rows:
        db.session.execute(UPSERT_ROLLUP, rows)


def refresh_rollups(now: datetime, time_limit_seconds: float = math.inf) -> None:
    """Recompute and commit the stale hours that have ended by `now`, oldest first."""
    deadline = time.monotonic() + time_limit_seconds
    while time.monotonic() < deadline and (hours := claim_stale_hours(now)):
        write_rollups(hours)
        commit_transaction()
    commit_transaction()
