"""The small trend lines on device cards."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

import sqlalchemy as sa

from airnook.database import db
from airnook.devices.models import Device
from airnook.devices.status import get_primary_metric
from airnook.readings.models import VALUE_COLUMNS

SAMPLE_COUNT = 12
SAMPLE_INTERVAL = timedelta(minutes=10)

METRIC_VALUE_SQL = "CASE metric {} END".format(
    " ".join(f"WHEN '{metric}' THEN {column.name}" for metric, column in VALUE_COLUMNS.items())
)
# One index lookup for each sample, however often the device reports. The constant bounds on `at`
# let the planner skip the other partitions.
SELECT_SAMPLES = sa.text(f"""
    SELECT requested.series_id, array_agg(value ORDER BY sample_end)
    FROM unnest(CAST(:series_ids AS integer[]), CAST(:metrics AS text[]))
            AS requested (series_id, metric),
        generate_series(:start + :step, :end, :step) AS sample_end,
        LATERAL (
            SELECT {METRIC_VALUE_SQL} AS value
            FROM readings
            WHERE series_id = requested.series_id AND {METRIC_VALUE_SQL} IS NOT NULL
                AND at > sample_end - :step AND at <= sample_end AND at > :start AND at <= :end
            ORDER BY at DESC
            LIMIT 1
        ) AS sample
    GROUP BY requested.series_id
""")


def get_sparklines(devices: Sequence[Device], now: datetime) -> dict[UUID, list[float]]:
    """Return each device's primary metric, oldest first: the last value of each interval."""
    parameters = {
        "series_ids": [device.series_id for device in devices],
        "metrics": [get_primary_metric(device) for device in devices],
        "start": now - SAMPLE_COUNT * SAMPLE_INTERVAL,
        "end": now,
        "step": SAMPLE_INTERVAL,
    }
    samples = {row[0]: row[1] for row in db.session.execute(SELECT_SAMPLES, parameters)}
    return {device.id: samples.get(device.series_id, []) for device in devices}
