import pytest

from tests.mqtt.support import AIRGRADIENT_SERIAL, parse_message

TOPIC = f"airgradient/readings/{AIRGRADIENT_SERIAL}"


def parse_readings(cloud, document):
    _, report = parse_message(cloud, TOPIC, document)
    return report.readings


def test_message_describes_a_sensor_under_the_serial_of_its_topic(cloud):
    description, _ = parse_message(cloud, TOPIC, {"model": "I-9PSL", "serialno": "ffffffffffff"})

    assert (description.address.serial, description.model, description.kind) == (
        AIRGRADIENT_SERIAL,
        "AirGradient I-9PSL",
        "sensor",
    )


def test_failed_sensor_does_not_remove_its_metric(cloud):
    description, _ = parse_message(cloud, TOPIC, {"atmp": 20})

    assert description.metrics == ("pm25", "co2", "vocIndex", "temp", "humidity")


def test_compensated_values_are_preferred(cloud):
    raw_values = {"pm02": 80, "atmp": 24, "rhum": 40}
    compensated_values = {"pm02Compensated": 64.75, "atmpCompensated": 23, "rhumCompensated": 44}

    readings = parse_readings(cloud, raw_values | compensated_values)

    assert readings == {"pm25": 64.75, "temp": 23, "humidity": 44}


def test_raw_values_are_used_without_compensated_ones(cloud):
    document = {"pm02": 9.5, "pm02Compensated": None, "atmp": 24, "rhum": 40, "rco2": 701.5}

    assert parse_readings(cloud, document) == {
        "pm25": 9.5,
        "temp": 24,
        "humidity": 40,
        "co2": 701.5,
    }


def test_compensated_zero_is_a_value(cloud):
    assert parse_readings(cloud, {"pm02": 2, "pm02Compensated": 0}) == {"pm25": 0}


@pytest.mark.parametrize("key", ["tvocIndex", "tvoc_index"])
def test_voc_index_is_its_own_metric(cloud, key):
    assert parse_readings(cloud, {key: 100, "tvocRaw": 30500}) == {"vocIndex": 100}


def test_message_without_measurements_is_still_a_report(cloud):
    assert parse_readings(cloud, {"wifi": -60}) == {}


def test_non_numeric_value_is_dropped_alone(cloud):
    assert parse_readings(cloud, {"rco2": "high", "rhum": 40}) == {"humidity": 40}


@pytest.mark.parametrize("model", ["O-1PST", "UNKNOWN", "I-\0", 9])
def test_outdoor_or_unknown_model_is_dropped(cloud, model):
    assert parse_message(cloud, TOPIC, {"model": model, "pm02": 5}) == []


def test_serial_that_is_no_mac_address_is_dropped(cloud):
    assert parse_message(cloud, "airgradient/readings/kitchen", {"pm02": 5}) == []


def test_retained_message_is_ignored(cloud):
    assert parse_message(cloud, TOPIC, {"pm02": 5}, retain=True) == []
