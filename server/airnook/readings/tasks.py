from airnook.clock import get_current_time
from airnook.jobs import register_periodic_job
from airnook.readings.partitions import drop_expired_partitions
from airnook.readings.rollups import refresh_rollups

ROLLUP_INTERVAL_SECONDS = 60


@register_periodic_job(seconds=ROLLUP_INTERVAL_SECONDS)
def refresh_hourly_rollups() -> None:
    # With a backlog, overlapping runs would occupy every worker and delay notifications.
    refresh_rollups(get_current_time(), time_limit_seconds=ROLLUP_INTERVAL_SECONDS)


@register_periodic_job(seconds=3600)
def expire_raw_readings() -> None:
    drop_expired_partitions(get_current_time())
