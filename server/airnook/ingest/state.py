"""Applies reports to a device's state, in memory."""

from datetime import datetime, timedelta

from airnook.devices.capabilities import DeviceKind, get_fan_speeds
from airnook.devices.status import is_recent
from airnook.gateways.device_cloud import DeviceReport, ReportedState
from airnook.ingest.records import StateRecord
from airnook.metrics.definitions import Metric

HOUR = timedelta(hours=1)
CACHED_VALUE_INTERVAL_SECONDS = 60


def is_running(state: StateRecord) -> bool:
    """A device without a power switch, such as a mask, runs while its fan turns."""
    return bool(state.fan_speed if state.power is None else state.power)


def record_activity(state: StateRecord, received_at: datetime, at: datetime) -> None:
    """Mark the device as seen, and count the time since its previous report if it was running."""
    if state.running_since and state.last_report_at and is_recent(state.last_report_at, at):
        state.running_hours += (at - state.last_report_at) / HOUR
    else:
        state.running_since = None
    state.last_seen_at, state.last_report_at = received_at, at


def apply_reported_state(state: StateRecord, reported: ReportedState, kind: DeviceKind) -> None:
    if reported.power is not None:
        state.power = reported.power
    if reported.mode is not None:
        state.mode = reported.mode
    if reported.fan_speed is not None and 0 <= reported.fan_speed <= get_fan_speeds(kind)[-1]:
        state.fan_speed = reported.fan_speed
    if reported.wearing is not None:
        state.wearing = reported.wearing


def apply_report(state: StateRecord, report: DeviceReport, at: datetime, kind: DeviceKind) -> None:
    """Apply everything but the readings of a report whose effective time is `at`."""
    if state.last_report_at is None or at > state.last_report_at:
        record_activity(state, report.received_at, at)
    # Devices count whole seconds, so of two states with the same time the later arrival wins.
    if report.state and (state.state_reported_at is None or at >= state.state_reported_at):
        apply_reported_state(state, report.state, kind)
        state.state_reported_at = at
    state.running_since = (
        (state.running_since or state.last_report_at) if is_running(state) else None
    )


def drop_cached_readings(
    state: StateRecord, readings: dict[Metric, float], at: datetime
) -> dict[Metric, float]:
    """Return the newer readings whose value has changed, or has not been stored for a minute."""

    def is_new_reading(metric: Metric, value: float) -> bool:
        if metric not in state.latest_readings:
            return True
        latest_value, latest_unix_time = state.latest_readings[metric]
        seconds = at.timestamp() - latest_unix_time
        return seconds >= CACHED_VALUE_INTERVAL_SECONDS or (seconds > 0 and value != latest_value)

    return {metric: value for metric, value in readings.items() if is_new_reading(metric, value)}


def apply_readings(
    state: StateRecord, readings: dict[Metric, float], at: datetime
) -> dict[Metric, float]:
    """Keep and return the readings that are the newest of their metric; the rest is history."""
    unix_time = at.timestamp()
    newest_readings = {}
    for metric, value in readings.items():
        latest_reading = state.latest_readings.get(metric)
        if latest_reading is None or unix_time > latest_reading[1]:
            state.latest_readings[metric] = (value, unix_time)
            newest_readings[metric] = value
    return newest_readings
