"""Creates and drops the weekly partitions of `readings`.

Each change runs in a short transaction on its own connection, which holds no row lock and so
cannot be part of a deadlock with ingest.
"""

import logging
from collections.abc import Collection
from datetime import UTC, date, datetime, timedelta

import sqlalchemy as sa
from psycopg.errors import LockNotAvailable
from sqlalchemy.exc import OperationalError

from airnook.context import get_settings
from airnook.database import db

logger = logging.getLogger(__name__)

PARTITION_LENGTH = timedelta(weeks=1)
# Keeps the partition of a reading that was accepted just before the retention limit, and of the
# readings that its hour's rollup needs.
EXPIRY_MARGIN = timedelta(days=1)

SELECT_PARTITION_NAMES = sa.text(
    "SELECT relname FROM pg_inherits JOIN pg_class ON oid = inhrelid"
    " WHERE inhparent = 'readings'::regclass"
)
ACQUIRE_PARTITION_LOCK = sa.text("SELECT pg_advisory_xact_lock(hashtext('readings_partitions'))")


def get_retention_start(now: datetime) -> datetime:
    return now - timedelta(days=get_settings().raw_retention_days)


def get_week_start(moment: datetime) -> date:
    day = moment.astimezone(UTC).date()
    return day - timedelta(days=day.weekday())


def get_partition_name(week_start: date) -> str:
    return f"readings_{week_start:%Y%m%d}"


def list_partition_weeks(connection: sa.Connection) -> set[date]:
    names = connection.scalars(SELECT_PARTITION_NAMES)
    return {date.fromisoformat(name.removeprefix("readings_")) for name in names}


def create_partitions(moments: Collection[datetime]) -> None:
    """Create the missing partitions for `moments`."""
    weeks = {get_week_start(moment) for moment in moments}
    if weeks <= list_partition_weeks(db.session.connection()):
        return
    with db.engine.begin() as connection:
        connection.execute(ACQUIRE_PARTITION_LOCK)
        for week_start in weeks - list_partition_weeks(connection):
            name = get_partition_name(week_start)
            # Unlike CREATE TABLE ... PARTITION OF, ATTACH blocks neither reads nor inserts.
            connection.exec_driver_sql(f"CREATE TABLE {name} (LIKE readings)")
            connection.exec_driver_sql(
                f"ALTER TABLE readings ATTACH PARTITION {name}"
                f" FOR VALUES FROM ('{week_start}') TO ('{week_start + PARTITION_LENGTH}')"
            )


def drop_expired_partitions(now: datetime) -> None:
    """Drop the partitions that end before the retention period, unless `readings` is in use."""
    oldest_kept_week = get_week_start(get_retention_start(now) - EXPIRY_MARGIN)
    try:
        with db.engine.begin() as connection:
            connection.execute(ACQUIRE_PARTITION_LOCK)
            # Inserts queue behind the exclusive lock that DROP waits for.
            connection.exec_driver_sql("SET LOCAL lock_timeout = '500ms'")
            for week_start in list_partition_weeks(connection):
                if week_start < oldest_kept_week:
                    connection.exec_driver_sql(f"DROP TABLE {get_partition_name(week_start)}")
    except OperationalError as error:
        if not isinstance(error.orig, LockNotAvailable):
            raise
        logger.warning("Lock timeout on readings; expired partitions are kept until the next run")
