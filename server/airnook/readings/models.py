"""The tables of raw readings and hourly rollups, keyed by `Device.series_id`.

They have no foreign keys, which would cost a lookup and a lock for every row;
`delete_device_readings` removes a device's rows.
"""

import sqlalchemy as sa

from airnook.database import Base
from airnook.metrics.definitions import Metric
from airnook.readings.summaries import Summary

# One row holds all values that a device reported for one time; the other columns are NULL.
readings = sa.Table(
    "readings",
    Base.metadata,
    sa.Column("series_id", sa.Integer, primary_key=True),
    sa.Column("at", sa.DateTime(timezone=True), primary_key=True),
    *(sa.Column(metric.name.lower(), sa.Double) for metric in Metric),
    postgresql_partition_by="RANGE (at)",
)
VALUE_COLUMNS = {metric: readings.c[metric.name.lower()] for metric in Metric}

# One `Summary` for each metric and UTC hour with data.
hourly_rollups = sa.Table(
    "hourly_rollups",
    Base.metadata,
    sa.Column("series_id", sa.Integer, primary_key=True),
    sa.Column("metric", sa.Text, primary_key=True),
    sa.Column("hour", sa.DateTime(timezone=True), primary_key=True),
    *(sa.Column(name, sa.Double, nullable=False) for name in Summary._fields),
)
SUMMARY_COLUMNS = [hourly_rollups.c[name] for name in Summary._fields]

# The hours whose readings have changed since their rollups were computed.
stale_hours = sa.Table(
    "stale_hours",
    Base.metadata,
    sa.Column("series_id", sa.Integer, primary_key=True),
    sa.Column("hour", sa.DateTime(timezone=True), primary_key=True, index=True),
)
