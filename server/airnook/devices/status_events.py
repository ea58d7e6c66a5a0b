from collections.abc import Collection
from datetime import datetime
from uuid import UUID

import sqlalchemy as sa

from airnook.bulk import match_any
from airnook.database import db, run_after_commit
from airnook.devices.models import Device, DeviceState
from airnook.devices.status import build_device_status
from airnook.homes.models import Home
from airnook.realtime.events import emit_events, get_device_socket_ids


def emit_status_events(device_ids: Collection[UUID], now: datetime) -> None:
    socket_ids = get_device_socket_ids(device_ids)
    if not socket_ids:
        return
    rows = db.session.execute(
        sa.select(DeviceState, Home.sensitive)
        .select_from(Device)
        .join(Device.state)
        .join(Device.home)
        .where(match_any(Device.id, socket_ids))
        .execution_options(populate_existing=True)
    )
    payloads = [
        (state.device_id, build_device_status(state, sensitive, now)) for state, sensitive in rows
    ]
    emit_events("deviceStatus", payloads, socket_ids)


def queue_status_events(device_ids: Collection[UUID], now: datetime) -> None:
    """After the commit, send the status of those devices that an open socket is watching."""
    if device_ids:
        run_after_commit(lambda: emit_status_events(device_ids, now))
