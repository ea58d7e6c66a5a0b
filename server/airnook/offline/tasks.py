from datetime import timedelta

import sqlalchemy as sa

from airnook.clock import get_current_time
from airnook.context import get_gateways
from airnook.database import commit_transaction, db
from airnook.devices.models import Device, DeviceState
from airnook.gateways.device_cloud import DeviceAddress
from airnook.jobs import register_periodic_job
from airnook.offline.detection import alert_if_still_silent, select_silent_device_ids

DEVICES_PER_TRANSACTION = 200
POLL_INTERVAL = timedelta(minutes=1)


@register_periodic_job(seconds=15)
def alert_offline_devices() -> None:
    device_ids = db.session.scalars(select_silent_device_ids()).all()
    for start in range(0, len(device_ids), DEVICES_PER_TRANSACTION):
        chunk = device_ids[start : start + DEVICES_PER_TRANSACTION]
        alert_if_still_silent(chunk, get_current_time())
        commit_transaction()


@register_periodic_job(seconds=POLL_INTERVAL.total_seconds())
def poll_quiet_devices() -> None:
    """Request a report from devices that report only on change, so that they stay online."""
    quiet_since = get_current_time() - POLL_INTERVAL
    rows = db.session.execute(
        sa.select(Device.protocol, Device.serial)
        .join(Device.state)
        .where(Device.requires_polling)
        .where(DeviceState.last_seen_at.is_(None) | (DeviceState.last_seen_at <= quiet_since))
    ).all()
    if rows:
        get_gateways().device_cloud.request_reports([DeviceAddress(*row) for row in rows])
