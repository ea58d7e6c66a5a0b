"""A device's live status, derived from its state row and the time."""

from datetime import UTC, datetime, timedelta

from airnook.devices.capabilities import DeviceKind
from airnook.devices.models import Device, DeviceState
from airnook.devices.schemas import DeviceStatusOut, LatestReadingOut
from airnook.metrics.definitions import METRIC_DEFINITIONS, Metric
from airnook.metrics.levels import classify_level

OFFLINE_TIMEOUT = timedelta(minutes=5)

PREFERRED_METRICS = {DeviceKind.HUMIDIFIER: Metric.HUMIDITY, DeviceKind.PROTECTION: Metric.BATTERY}


def is_recent(moment: datetime | None, now: datetime) -> bool:
    return moment is not None and now - moment <= OFFLINE_TIMEOUT


def is_online(device: Device, now: datetime) -> bool:
    return is_recent(device.state.last_seen_at, now)


def get_primary_metric(device: Device) -> Metric | None:
    """Return the metric that the device's card shows."""
    candidates = [PREFERRED_METRICS.get(device.kind), *METRIC_DEFINITIONS]
    return next((metric for metric in candidates if metric in device.metrics), None)


def build_latest_readings(
    state: DeviceState, sensitive: bool, now: datetime
) -> list[LatestReadingOut]:
    readings = []
    for metric in METRIC_DEFINITIONS:
        if metric in state.latest_readings:
            value, unix_time = state.latest_readings[metric]
            at = datetime.fromtimestamp(unix_time, UTC)
            level = classify_level(metric, value, sensitive)
            stale = not is_recent(at, now)
            readings.append(
                LatestReadingOut(metric=metric, value=value, at=at, level=level, stale=stale)
            )
    return readings


def build_device_status(state: DeviceState, sensitive: bool, now: datetime) -> DeviceStatusOut:
    return DeviceStatusOut(
        id=state.device_id,
        online=is_recent(state.last_seen_at, now),
        last_seen_at=state.last_seen_at,
        power=state.power,
        mode=state.mode,
        fan_speed=state.fan_speed,
        wearing=state.wearing,
        running_since=state.running_since,
        latest_readings=build_latest_readings(state, sensitive, now),
    )
