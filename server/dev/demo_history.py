"""Thirty days of readings for the demo home, stored through the real ingest code."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta

import sqlalchemy as sa

from airnook.consumables.models import Consumable
from airnook.database import commit_transaction, db
from airnook.devices.models import Device
from airnook.gateways.device_cloud import DeviceReport
from airnook.ingest.batch import ingest_messages
from airnook.metrics.definitions import Metric
from airnook.readings.rollups import refresh_rollups
from dev.device_models import SimulatedDevice
from dev.generated_readings import generate_readings

HISTORY_DURATION = timedelta(days=30)
HISTORY_INTERVAL = timedelta(minutes=5)
SILENT_DEVICE_AGE = timedelta(hours=20)
# Ingest evaluates alarm rules only for the last hour, which holds one episode in one room.
ALARM_WINDOW = timedelta(hours=1)
EPISODE_SERIAL = "AP1-1004"
EPISODE_PEAK_AGE = timedelta(minutes=42)
DAILY_RUNNING_HOURS = 16


def build_past_report(device: SimulatedDevice, at: datetime, now: datetime) -> DeviceReport:
    readings = generate_readings(device, at, with_peaks=now - at > ALARM_WINDOW)
    if device.serial == EPISODE_SERIAL:
        distance = (now - at - EPISODE_PEAK_AGE) / timedelta(minutes=14)
        readings[Metric.PM25] += round(80 * math.exp(-(distance**2)))
    return DeviceReport(device.address, at, at, readings, device.state, device.used_hours)


def backdate_installations(devices: Sequence[SimulatedDevice], now: datetime) -> None:
    serials = [device.serial for device in devices]
    statement = sa.select(Consumable).join(Device).where(Device.serial.in_(serials))
    for consumable in db.session.scalars(statement):
        age = timedelta(days=consumable.used_hours / DAILY_RUNNING_HOURS)
        consumable.installed_at = consumable.created_at = now - age
        consumable.total_hours = consumable.used_hours
    commit_transaction()


def load_history(devices: Sequence[SimulatedDevice], now: datetime) -> None:
    step_count = HISTORY_DURATION // HISTORY_INTERVAL
    times = [now - step * HISTORY_INTERVAL for step in range(step_count, -1, -1)]
    for device in devices:
        end_time = now if device.reporting else now - SILENT_DEVICE_AGE
        ingest_messages([build_past_report(device, at, now) for at in times if at <= end_time])
    backdate_installations(devices, now)
    refresh_rollups(now)
