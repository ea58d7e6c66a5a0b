from datetime import datetime, timedelta

import pytest

from airnook.clock import get_current_time
from airnook.ingest.batch import ingest_messages
from tests.support.devices import add_device
from tests.support.ingest import send_readings
from tests.support.stored_data import (
    get_device,
    get_latest_values,
    get_stored_readings,
    get_stored_values,
)

VALID_RANGES = [
    ("pm25", 0, 2000),
    ("co2", 250, 40000),
    ("tvoc", 0, 100),
    ("vocIndex", 1, 500),
    ("temp", -40, 85),
    ("humidity", 0, 100),
    ("battery", 0, 100),
]


@pytest.fixture
def device(owner):
    return add_device(owner)


@pytest.mark.parametrize(("metric", "minimum", "maximum"), VALID_RANGES)
def test_only_values_inside_the_inclusive_valid_range_are_stored(
    owner, device, clock, metric, minimum, maximum
):
    send_readings(device, clock, **{metric: [minimum - 0.1, minimum, maximum, maximum + 0.1]})

    assert get_stored_values(owner, device, metric) == [minimum, maximum]


def test_sentinel_values_are_dropped_without_an_alarm(owner, device, clock):
    send_readings(device, clock, co2=[65535, 65535, 620])

    assert get_stored_values(owner, device, "co2") == [620]
    assert owner.get_alerts() == []


@pytest.mark.parametrize("value", [-1, float("nan"), float("inf")])
def test_invalid_value_is_dropped_alone(owner, device, value):
    device.send_report(pm25=value, temp=21)

    assert get_latest_values(owner, device) == {"temp": 21}


def test_voc_index_is_stored_without_a_level_or_a_tvoc_value(owner, device):
    device.send_report(vocIndex=100)

    [reading] = get_device(owner, device)["latestReadings"]
    assert (reading["metric"], reading["value"], reading["level"]) == ("vocIndex", 100, None)


def test_value_at_a_band_limit_keeps_its_exact_value_and_level(owner, device):
    device.send_report(tvoc=0.6)

    assert get_stored_values(owner, device, "tvoc") == [0.6]
    assert get_device(owner, device)["latestReadings"][0]["level"] == "good"


def test_duplicate_reading_has_no_effect(owner, device):
    at = get_current_time() - timedelta(microseconds=123457)

    device.send_report(at=at, pm25=10)
    device.send_report(at=at, pm25=20)

    assert get_stored_values(owner, device, "pm25") == [10]
    assert get_latest_values(owner, device) == {"pm25": 10}


@pytest.mark.parametrize(("seconds_ahead", "stored_seconds_ahead"), [(60, 60), (61, 0)])
def test_time_more_than_a_minute_ahead_is_replaced_by_the_time_of_receipt(
    owner, device, seconds_ahead, stored_seconds_ahead
):
    now = get_current_time()

    device.send_report(at=now + timedelta(seconds=seconds_ahead), pm25=10)

    [reading] = get_stored_readings(owner, device, "pm25")
    assert datetime.fromisoformat(reading["at"]) == now + timedelta(seconds=stored_seconds_ahead)


def test_older_reading_is_stored_but_does_not_replace_the_latest(owner, device):
    device.send_report(pm25=10)

    device.send_report(at=get_current_time() - timedelta(days=20), pm25=50)

    assert get_stored_values(owner, device, "pm25") == [50, 10]
    assert get_latest_values(owner, device) == {"pm25": 10}


@pytest.mark.parametrize("time_text", ["1970-01-01T00:00:00Z", "0001-01-01T00:00:00+05:00"])
def test_report_from_before_the_retention_period_is_dropped(owner, time_text):
    device = add_device(owner, online=False)

    device.send_report(at=datetime.fromisoformat(time_text), pm25=10)
    device.send_report(co2=700)

    assert get_latest_values(owner, device) == {"co2": 700}


def test_each_metric_has_its_own_latest_reading(owner, device):
    device.send_report(pm25=10)

    device.send_report(at=get_current_time() - timedelta(minutes=1), co2=700)

    assert get_latest_values(owner, device) == {"pm25": 10, "co2": 700}


def test_one_batch_keeps_the_readings_of_its_devices_apart(owner, device):
    other_device = add_device(owner, name="Study")

    ingest_messages([device.build_report(pm25=10), other_device.build_report(pm25=20)])

    assert get_stored_values(owner, device, "pm25") == [10]
    assert get_stored_values(owner, other_device, "pm25") == [20]
