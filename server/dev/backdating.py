"""Moves stored times into the past, so that nobody has to wait for a timeout."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from airnook.clock import get_current_time
from airnook.database import commit_transaction, db
from airnook.devices.locking import lock_devices
from airnook.devices.models import Device
from airnook.offline.heartbeat import record_heartbeat
from airnook.offline.models import IngestHeartbeat
from airnook.offline.tasks import alert_offline_devices
from airnook.scenarios.models import Scenario
from airnook.scenarios.schedule import find_next_occurrence


def backdate_last_report(serial: str, age: timedelta) -> None:
    """Make the device's last report `age` old, and run offline detection."""
    device = db.session.scalar(sa.select(Device).where(Device.serial == serial))
    if device is None or device.state.last_seen_at is None or not age:
        return
    now = get_current_time()
    lock_devices([device.id])
    state = device.state
    offset = device.state.last_seen_at - (now - age)
    state.last_seen_at = now - age
    state.latest_readings = {
        metric: [value, unix_time - offset.total_seconds()]
        for metric, (value, unix_time) in state.latest_readings.items()
    }
    # As if ingest had been running throughout.
    record_heartbeat(now)
    db.session.execute(sa.update(IngestHeartbeat).values(resumed_at=None))
    commit_transaction()
    alert_offline_devices()


def backdate_scenario_save(scenario_id: UUID, age: timedelta) -> None:
    scenario = db.session.get_one(Scenario, scenario_id)
    scenario.next_run_at = find_next_occurrence(scenario, get_current_time() - age)
    commit_transaction()
