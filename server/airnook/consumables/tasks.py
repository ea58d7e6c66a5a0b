from collections.abc import Iterator
from datetime import timedelta

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from airnook.bulk import match_any
from airnook.clock import get_current_time
from airnook.consumables.estimates import AVERAGE_WINDOW
from airnook.consumables.models import Consumable, UsageSample
from airnook.consumables.usage import count_running_time, warn_about_low_consumables
from airnook.database import commit_transaction, db
from airnook.devices.locking import select_for_lock
from airnook.devices.models import Device
from airnook.jobs import register_periodic_job

DEVICES_PER_TRANSACTION = 500
SAMPLE_RETENTION = AVERAGE_WINDOW + timedelta(days=1)


def lock_consumables_in_chunks() -> Iterator[sa.ColumnElement[bool]]:
    """Yield conditions that together match every consumable, each with its devices locked.

    Each chunk is committed before the next, so ingest waits for one chunk at most.
    """
    last_series_id = 0
    while devices := db.session.execute(
        select_for_lock(Device.id, Device.series_id)
        .where(Device.series_id > last_series_id)
        .limit(DEVICES_PER_TRANSACTION)
    ).all():
        yield match_any(Consumable.device_id, (device.id for device in devices))
        commit_transaction()
        last_series_id = devices[-1].series_id


@register_periodic_job(seconds=300)
def update_consumables() -> None:
    for is_in_chunk in lock_consumables_in_chunks():
        count_running_time(is_in_chunk)
        warn_about_low_consumables(is_in_chunk, get_current_time())


@register_periodic_job(seconds=3600)
def record_usage_samples() -> None:
    now = get_current_time()
    for is_in_chunk in lock_consumables_in_chunks():
        samples = sa.select(Consumable.id, sa.literal(now), Consumable.total_hours)
        db.session.execute(
            insert(UsageSample)
            .from_select(["consumable_id", "at", "total_hours"], samples.where(is_in_chunk))
            .on_conflict_do_nothing()
        )
    db.session.execute(sa.delete(UsageSample).where(UsageSample.at < now - SAMPLE_RETENTION))
    commit_transaction()
