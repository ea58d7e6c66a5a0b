"""Readings written straight to the store, and a plain calculation to compare statistics with."""

from datetime import timedelta
from uuid import UUID

from airnook.clock import get_current_time
from airnook.database import db
from airnook.devices.models import Device
from airnook.metrics.definitions import Metric
from airnook.metrics.levels import Level, classify_level
from airnook.readings.storage import store_readings


def get_series_id(device):
    return db.session.get(Device, UUID(device.id)).series_id


def get_time_ago(**duration):
    return get_current_time() - timedelta(**duration)


def store_points(device, points, metric="pm25"):
    """Store and commit `(time, value)` pairs."""
    series_id = get_series_id(device)
    reports = [(series_id, at, {Metric(metric): value}) for at, value in points]
    store_readings(reports, get_current_time())
    db.session.commit()


def build_points(start, end, interval_seconds, value=10):
    """Return evenly spaced pairs from `start` up to, but without, `end`."""
    offsets = range(0, int((end - start).total_seconds()), interval_seconds)
    return [(start + timedelta(seconds=offset), value) for offset in offsets]


def get_statistics(account, device, statistics_range="24h", metric="pm25"):
    response = account.get(
        f"/devices/{device.id}/statistics", metric=metric, range=statistics_range
    )
    assert response.status_code == 200, response.json
    return response.json


def calculate_expected_statistics(value_by_time, metric, sensitive, start, now):
    """Apply the definition to each raw reading in turn."""
    times = sorted(at for at in value_by_time if at <= now)
    range_values = [value_by_time[at] for at in times if at >= start]
    if not range_values:
        return {"min": None, "max": None, "average": None, "coveragePercent": 0}
    seconds_by_level = dict.fromkeys(Level, 0)
    weighted_sum = 0
    for at, next_at in zip(times, [*times[1:], now], strict=True):
        hold_end = min(next_at, at + timedelta(minutes=5))
        seconds = max(0, (hold_end - max(at, start)).total_seconds())
        weighted_sum += value_by_time[at] * seconds
        seconds_by_level[classify_level(Metric(metric), value_by_time[at], sensitive)] += seconds
    covered_seconds = sum(seconds_by_level.values())
    return {
        "min": min(range_values),
        "max": max(range_values),
        "average": weighted_sum / covered_seconds,
        "coveragePercent": 100 * covered_seconds / (now - start).total_seconds(),
        **{
            f"{level}Percent": 100 * seconds / covered_seconds
            for level, seconds in seconds_by_level.items()
        },
    }
