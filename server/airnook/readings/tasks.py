from airnook.clock import get_current_time
from airnook.jobs import register_periodic_job
from airnook.readings.partitions import drop_expired_partitions
from airnook.readings.rollups import refresh_rollups


@register_periodic_job(seconds=60)
def refresh_hourly_rollups() -> None:
    refresh_rollups(get_current_time())


@register_periodic_job(seconds=3600)
def expire_raw_readings() -> None:
    drop_expired_partitions(get_current_time())
