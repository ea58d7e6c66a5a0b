"""Writes and deletes raw readings."""

from collections.abc import Iterable, Mapping
from datetime import UTC, datetime
from typing import Any

import msgspec
import sqlalchemy as sa

from airnook.database import db
from airnook.devices.locking import lock_devices
from airnook.devices.models import Device
from airnook.metrics.definitions import Metric
from airnook.readings.models import VALUE_COLUMNS, hourly_rollups, readings, stale_hours
from airnook.readings.partitions import create_partitions, get_retention_start
from airnook.readings.summaries import MAX_HOLD_SECONDS

SeriesReport = tuple[int, datetime, Mapping[Metric, float]]

COLUMN_NAMES = [column.name for column in VALUE_COLUMNS.values()]
FILL_MISSING_VALUES_SQL = ", ".join(
    f"{name} = coalesce(readings.{name}, excluded.{name})" for name in COLUMN_NAMES
)
HAS_NEW_VALUE_SQL = " OR ".join(
    f"(readings.{name} IS NULL AND excluded.{name} IS NOT NULL)" for name in COLUMN_NAMES
)

# Rows arrive as one JSON array, which costs far less to encode than bound parameters. On a
# conflict, only the metrics that the stored row lacks are filled in.
#
# A reading makes its own hour stale, and the next one if it holds into it. `WHERE false` locks an
# existing mark without rewriting it, so that `refresh_rollups` cannot remove the mark before this
# transaction's readings are visible.
INSERT_READINGS = sa.text(f"""
    WITH written AS (
        INSERT INTO readings (series_id, at, {", ".join(COLUMN_NAMES)})
        SELECT * FROM json_to_recordset(CAST(:rows AS json)) AS report (
            series_id integer, at timestamptz,
            {", ".join(f'"{metric}" float8' for metric in VALUE_COLUMNS)}
        )
        ON CONFLICT (series_id, at) DO UPDATE SET {FILL_MISSING_VALUES_SQL}
        WHERE {HAS_NEW_VALUE_SQL}
        RETURNING series_id, at
    )
    INSERT INTO stale_hours (series_id, hour)
    SELECT DISTINCT series_id, date_trunc('hour', moment)
    FROM written, LATERAL (VALUES (at), (at + interval '{MAX_HOLD_SECONDS} s')) AS hold (moment)
    ON CONFLICT (series_id, hour) DO UPDATE SET hour = excluded.hour WHERE false
""")


def store_readings(reports: Iterable[SeriesReport], now: datetime) -> None:
    """Store each `(series_id, time, values)` that lies within the retention period.

    The first value for a series, metric and time wins. The caller has locked the devices.
    """
    retention_start = get_retention_start(now)
    rows: dict[tuple[int, datetime], dict[Any, object]] = {}
    for series_id, report_time, values in reports:
        if values and report_time >= retention_start:
            at = report_time.astimezone(UTC)
            earlier_row = rows.get((series_id, at), {"series_id": series_id, "at": at})
            rows[series_id, at] = {**values, **earlier_row}
    if rows:
        create_partitions({at.date(): at for _, at in rows}.values())
        encoded_rows = msgspec.json.encode(list(rows.values())).decode()
        db.session.execute(INSERT_READINGS, {"rows": encoded_rows})


def delete_device_readings(device: Device) -> None:
    # The device lock waits for a running ingest batch, and deleting the marks waits for a running
    # rollup, so neither writes rows after these statements.
    lock_devices([device.id])
    for table in (stale_hours, hourly_rollups, readings):
        db.session.execute(table.delete().where(table.c.series_id == device.series_id))
