"""Finds devices that have gone silent.

Silence is measured up to the heartbeat of the device's ingest partition, not up to the present,
so detection pauses while that partition is down or behind.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

import sqlalchemy as sa

from airnook.alerts.models import AlertType
from airnook.alerts.service import AlertDraft, create_device_alerts
from airnook.bulk import match_any
from airnook.database import db
from airnook.devices.capabilities import DeviceKind
from airnook.devices.locking import lock_devices
from airnook.devices.models import Device, DeviceState
from airnook.devices.status import OFFLINE_TIMEOUT
from airnook.devices.status_events import queue_status_events
from airnook.offline.models import IngestHeartbeat


def select_silent_device_ids() -> sa.Select[UUID]:
    """Select the devices that are offline and have no alert for this offline period yet."""
    # The modulo gives the devices of a removed partition to a remaining one.
    partition_index = DeviceState.partition_index % IngestHeartbeat.partition_count
    silent_since = sa.func.greatest(DeviceState.last_seen_at, IngestHeartbeat.resumed_at)
    return (
        sa.select(DeviceState.device_id)
        .join(IngestHeartbeat, IngestHeartbeat.partition_index == partition_index)
        .where(DeviceState.last_seen_at.is_not(None), ~DeviceState.offline_alerted)
        .where(silent_since < IngestHeartbeat.caught_up_at - OFFLINE_TIMEOUT)
    )


def build_offline_alert(device: Device, now: datetime) -> AlertDraft:
    assert device.state.last_seen_at
    local_time = device.state.last_seen_at.astimezone(ZoneInfo(device.home.time_zone))
    return AlertDraft(
        type=AlertType.OFFLINE,
        title=f"{device.name} is offline",
        message=f"Last seen at {local_time:%H:%M}",
        created_at=now,
        last_seen_at=device.state.last_seen_at,
        cause_id=device.id,
        device_id=device.id,
        silent=device.kind is DeviceKind.PROTECTION,
    )


def alert_if_still_silent(device_ids: Sequence[UUID], now: datetime) -> None:
    lock_devices(device_ids)
    silent_ids = db.session.scalars(
        select_silent_device_ids().where(match_any(DeviceState.device_id, device_ids))
    ).all()
    devices = db.session.scalars(sa.select(Device).where(match_any(Device.id, silent_ids))).all()
    for device in devices:
        device.state.offline_alerted = True
    create_device_alerts([build_offline_alert(device, now) for device in devices], now)
    queue_status_events(silent_ids, now)
