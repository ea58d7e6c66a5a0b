import random
from datetime import timedelta

import pytest
import sqlalchemy as sa

from airnook.clock import get_current_time
from airnook.database import db
from airnook.metrics.definitions import Metric
from airnook.readings.models import readings, stale_hours
from airnook.readings.rollups import refresh_rollups
from airnook.readings.storage import store_readings
from tests.support.readings import (
    build_points,
    calculate_expected_statistics,
    get_series_id,
    get_statistics,
    get_time_ago,
    store_points,
)

RANGE_DAYS = {"24h": 1, "7d": 7, "30d": 30}
# Each list has the metric's band limits, and values on both sides of them.
VALUES = {
    "pm25": [0, 14.9, 15, 15.1, 35, 35.1, 75, 75.1, 400],
    "tvoc": [0.1, 0.6, 0.61, 1.0, 1.01],
    "temp": [-5, 15.9, 16, 17.9, 18, 26, 26.1, 28, 28.1],
}
INTERVAL_SECONDS = [0.25, 10, 60, 299, 300, 301, 1000, 3600]


def generate_bursts(generator, values, now):
    """Return irregular runs of readings: at random, on the hour, and across each range's ends."""
    starts = [now - timedelta(days=days, minutes=20) for days in (0, *RANGE_DAYS.values())]
    starts += [now - timedelta(days=generator.uniform(0, 32)) for _ in range(12)]
    starts += [start.replace(minute=0, second=0, microsecond=0) for start in starts[-4:]]
    points = []
    for at in starts:
        for _ in range(generator.randint(1, 40)):
            if at <= now + timedelta(seconds=60):
                points.append((at, generator.choice(values)))
            at += timedelta(seconds=generator.choice(INTERVAL_SECONDS))
    return points


@pytest.mark.parametrize("seed", range(18))
def test_statistics_equal_a_plain_calculation_for_irregular_late_and_duplicate_data(
    seed, owner, device, clock, run_job
):
    generator = random.Random(seed)
    metric, sensitive = list(VALUES)[seed % 3], seed % 2 == 0
    clock.shift(generator.randint(0, 3600))
    owner.patch(f"/homes/{owner.home_id}", {"sensitive": sensitive})
    points = generate_bursts(generator, VALUES[metric], get_current_time())
    value_by_time = {}

    for _ in range(4):
        batch = generator.choices(points, k=len(points) // 2)
        batch += [(at, generator.choice(VALUES[metric])) for at, _ in generator.sample(points, 20)]
        store_points(device, batch, metric)
        value_by_time = dict(reversed(batch)) | value_by_time
        clock.shift(generator.choice([1.5, 200, 4000]))
        if generator.random() < 0.7:
            run_job("refresh_hourly_rollups")

        for statistics_range, days in RANGE_DAYS.items():
            statistics = get_statistics(owner, device, statistics_range, metric)
            expected = calculate_expected_statistics(
                value_by_time, metric, sensitive, get_time_ago(days=days), get_current_time()
            )
            assert {key: statistics[key] for key in expected} == pytest.approx(expected, abs=0.006)


def test_finished_hours_are_answered_without_raw_readings(owner, device, run_job):
    store_points(device, build_points(get_time_ago(days=3), get_time_ago(days=2), 60))
    expected = get_statistics(owner, device, "7d")

    run_job("refresh_hourly_rollups")
    db.session.execute(readings.delete())
    db.session.commit()

    assert get_statistics(owner, device, "7d") == expected


def test_the_open_hour_is_not_rolled_up(device, run_job):
    store_points(device, [(get_time_ago(minutes=30), 1), (get_current_time(), 2)])

    run_job("refresh_hourly_rollups")

    assert db.session.scalars(sa.select(stale_hours.c.hour)).all() == [get_current_time()]


def test_a_run_that_reaches_its_time_limit_leaves_the_remaining_hours_marked(device):
    store_points(device, [(get_time_ago(minutes=30), 1)])

    refresh_rollups(get_current_time(), time_limit_seconds=0)

    assert db.session.scalars(sa.select(stale_hours.c.hour)).all() == [get_time_ago(hours=1)]


def test_a_reading_committed_after_a_concurrent_rollup_is_counted(owner, device, run_job):
    store_points(device, [(get_time_ago(minutes=150), 10)])
    late_report = (get_series_id(device), get_time_ago(minutes=140), {Metric.PM25: 90})
    store_readings([late_report], get_current_time())

    # The job has a session of its own, and cannot see the uncommitted reading.
    run_job("refresh_hourly_rollups")
    db.session.commit()

    assert get_statistics(owner, device, "7d")["max"] == 90
