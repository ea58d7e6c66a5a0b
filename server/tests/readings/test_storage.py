from datetime import timedelta, timezone

import pytest
import sqlalchemy as sa

from airnook.clock import get_current_time
from airnook.database import db
from airnook.metrics.definitions import Metric
from airnook.readings.models import hourly_rollups, readings, stale_hours
from airnook.readings.partitions import get_partition_name, get_week_start
from airnook.readings.storage import store_readings
from tests.support.devices import add_device
from tests.support.readings import (
    build_points,
    get_series_id,
    get_statistics,
    get_time_ago,
    store_points,
)


def list_values(column=readings.c.pm25):
    return db.session.scalars(sa.select(column).order_by(readings.c.at)).all()


def count_rows(table):
    return db.session.scalar(sa.select(sa.func.count()).select_from(table))


def test_a_duplicate_in_a_later_batch_has_no_effect(device):
    store_points(device, [(get_time_ago(minutes=1), 10)])

    store_points(device, [(get_time_ago(minutes=1), 99)])

    assert list_values() == [10]


def test_a_duplicate_in_the_same_batch_has_no_effect_in_any_time_zone(device):
    at = get_time_ago(minutes=1)

    store_points(device, [(at, 10), (at.astimezone(timezone(timedelta(hours=2))), 99)])

    assert list_values() == [10]


def test_another_metric_at_the_same_time_is_kept(device):
    at = get_time_ago(minutes=1)
    store_points(device, [(at, 10)])

    store_readings([(get_series_id(device), at, {Metric.PM25: 99, Metric.CO2: 620})], at)

    assert (list_values(), list_values(readings.c.co2)) == ([10], [620])


@pytest.mark.parametrize("metric", list(Metric))
def test_every_metric_is_stored_exactly(owner, device, metric):
    store_points(device, [(get_time_ago(minutes=1), 0.6)], metric)

    assert get_statistics(owner, device, metric=metric)["max"] == 0.6


def test_readings_from_the_whole_retention_period_get_partitions(device):
    points = build_points(get_time_ago(days=90), get_time_ago(seconds=-60), 86400)

    store_points(device, points)

    assert len(list_values()) == 91


def test_a_reading_older_than_the_retention_period_is_dropped(device, settings):
    settings.raw_retention_days = 40

    store_points(device, [(get_time_ago(days=40, seconds=1), 1), (get_time_ago(days=40), 2)])

    assert list_values() == [2]


def test_a_partition_is_created_while_another_transaction_is_inserting(device, advance_clock):
    store_points(device, [(get_time_ago(minutes=1), 1)])
    with db.engine.begin() as other_connection:
        other_connection.execute(readings.insert().values(series_id=0, at=get_time_ago(minutes=1)))
        now = get_current_time() + timedelta(days=400)

        store_readings([(get_series_id(device), now, {Metric.PM25: 2})], now)

        assert list_values() == [1, 2]


def test_expiry_drops_old_raw_readings_and_keeps_their_rollups(device, advance_clock, run_job):
    store_points(device, [(get_time_ago(days=89, minutes=30), 1), (get_time_ago(days=70), 2)])
    run_job("refresh_hourly_rollups")
    advance_clock(days=10)

    run_job("expire_raw_readings")

    assert list_values() == [2]
    assert count_rows(hourly_rollups) == 2


def test_expiry_yields_to_a_running_query(device, advance_clock, run_job):
    store_points(device, [(get_time_ago(days=89), 1)])
    advance_clock(days=10)
    with db.engine.begin() as other_connection:
        other_connection.execute(sa.select(readings))

        run_job("expire_raw_readings")

    assert list_values() == [1]


def test_deleting_a_device_deletes_only_its_history(owner, device, run_job):
    other_device = add_device(owner, "sensor")
    for each_device in (device, other_device):
        store_points(each_device, [(get_time_ago(minutes=150), 1), (get_current_time(), 2)])
    run_job("refresh_hourly_rollups")

    owner.delete(f"/devices/{device.id}")

    assert [count_rows(table) for table in (readings, hourly_rollups, stale_hours)] == [2, 1, 1]


def test_a_lone_reading_takes_at_most_100_bytes(device):
    start = get_time_ago(days=6)
    partition = get_partition_name(get_week_start(start))
    store_points(device, [(start, 10)])
    db.session.execute(sa.text(f"TRUNCATE {partition}"))

    store_points(device, build_points(start, start + timedelta(days=1), 10))

    byte_count = db.session.scalar(sa.select(sa.func.pg_total_relation_size(partition)))
    assert byte_count / 8640 <= 100
