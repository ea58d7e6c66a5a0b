"""Shortcuts for tests that need alarms or offline devices."""

import sqlalchemy as sa

from airnook.clock import get_current_time
from airnook.database import db
from airnook.offline.heartbeat import record_heartbeat
from airnook.offline.models import IngestHeartbeat


def send_readings(device, clock, interval_seconds=10, **series):
    """Send one report per value, each `interval_seconds` after the previous one."""
    for values in zip(*series.values(), strict=True):
        clock.shift(interval_seconds)
        device.send_report(**dict(zip(series, values, strict=True)))


def detect_offline_devices(run_job):
    """Run offline detection as if ingest had been caught up all along."""
    db.session.execute(sa.delete(IngestHeartbeat))
    record_heartbeat(get_current_time())
    db.session.commit()
    run_job("alert_offline_devices")
