import json
from datetime import UTC, datetime

import pytest

from airnook.gateways.device_cloud import ReportedState
from tests.mqtt.support import (
    SENSOR_SERIAL,
    STARKVIND_SERIAL,
    build_command,
    build_expose,
    build_sensor_entry,
    build_starkvind_entry,
    create_cloud,
    parse_message,
)

LIST_TOPIC = "zigbee2mqtt/bridge/devices"
STARKVIND_TOPIC = "zigbee2mqtt/Loft/Air purifier"
SENSOR_TOPIC = "zigbee2mqtt/Hall sensor"


def list_devices(cloud, *entries):
    return parse_message(cloud, LIST_TOPIC, entries, retain=True)


def parse_starkvind_report(cloud, document):
    list_devices(cloud, build_starkvind_entry())
    (report,) = parse_message(cloud, STARKVIND_TOPIC, document)
    return report


@pytest.mark.parametrize("model", ["E2006", "E2007"])
def test_starkvind_is_a_polled_purifier_without_sleep_mode(cloud, model):
    (description,) = list_devices(cloud, build_starkvind_entry(model))

    assert (description.address.serial, description.kind) == (STARKVIND_SERIAL, "purifier")
    assert description.supported_modes == ("auto", "manual")
    assert description.requires_polling


def test_vindstyrka_reports_its_four_metrics(cloud):
    list_devices(cloud, build_sensor_entry(model="E2112"))
    document = {"pm25": 8, "voc_index": 120, "temperature": 22, "humidity": 47, "linkquality": 90}

    (report,) = parse_message(cloud, SENSOR_TOPIC, document)

    assert report.readings == {"pm25": 8, "vocIndex": 120, "temp": 22, "humidity": 47}


def test_other_sensor_is_described_by_its_exposes(cloud):
    entry = build_sensor_entry(
        build_expose("co2", "ppm"), build_expose("eco2", "ppm"), build_expose("temperature", "°C")
    )

    (description,) = list_devices(cloud, entry)

    assert (description.model, description.metrics) == ("Acme AQ-1", ("co2", "temp"))


@pytest.mark.parametrize(
    "entry",
    [
        build_sensor_entry(build_expose("co2", "ppm"), type="EndDevice", power_source="Battery"),
        build_sensor_entry(build_expose("temperature", "°C")),
        build_sensor_entry(build_expose("voc", "level")),
        build_sensor_entry(build_expose("voc")),
        build_sensor_entry(build_expose("co2", "ppm"), disabled=True),
        build_sensor_entry(build_expose("co2", "ppm"), ieee_address="0x1"),
        build_sensor_entry(definition=None),
        {"ieee_address": SENSOR_SERIAL, "friendly_name": "Coordinator", "type": "Coordinator"},
        "sensor",
    ],
    ids=[
        "battery",
        "plug",
        "unknown unit",
        "no unit",
        "disabled",
        "invalid address",
        "unidentified",
        "coordinator",
        "not an object",
    ],
)
def test_unsupported_entry_is_skipped_alone(cloud, entry):
    descriptions = list_devices(cloud, entry, build_starkvind_entry())

    assert [description.address.serial for description in descriptions] == [STARKVIND_SERIAL]


@pytest.mark.parametrize(
    ("unit", "value", "expected_tvoc"),
    [
        ("ppb", 200, 0.9),
        ("ppm", 0.2, 0.9),
        ("\N{MICRO SIGN}g/m³", 600, 0.6),
        ("\N{GREEK SMALL LETTER MU}g/m³", 600, 0.6),
        ("ug/m3", 600, 0.6),
        ("mg/m³", 0.6, 0.6),
    ],
)
def test_voc_is_converted_exactly_by_its_unit(cloud, unit, value, expected_tvoc):
    list_devices(cloud, build_sensor_entry(build_expose("voc", unit)))

    (report,) = parse_message(cloud, SENSOR_TOPIC, {"voc": value})

    assert report.readings == {"tvoc": expected_tvoc}


def test_property_with_an_endpoint_suffix_is_read(cloud):
    list_devices(cloud, build_sensor_entry(build_expose("co2", "ppm") | {"property": "co2_l1"}))

    (report,) = parse_message(cloud, SENSOR_TOPIC, {"co2_l1": 640})

    assert report.readings == {"co2": 640}


@pytest.mark.parametrize(
    ("document", "expected_state"),
    [
        ({"fan_state": "OFF", "fan_mode": "off", "fan_speed": 0}, ReportedState(False)),
        ({"fan_state": "ON", "fan_mode": "auto", "fan_speed": 3}, ReportedState(True, "auto", 2)),
        ({"fan_state": "ON", "fan_mode": "7", "fan_speed": 1}, ReportedState(True, "manual", 4)),
        ({"fan_mode": 9}, ReportedState(True, "manual", 5)),
        ({"fan_state": "ON", "fan_mode": "12"}, ReportedState(True)),
    ],
)
def test_starkvind_state_is_mapped(cloud, document, expected_state):
    assert parse_starkvind_report(cloud, document).state == expected_state


def test_filter_age_is_converted_to_hours(cloud):
    assert parse_starkvind_report(cloud, {"filter_age": 90}).used_hours == {"Particle filter": 1.5}


@pytest.mark.parametrize(
    "last_seen", ["2027-02-01T08:30:00.250Z", "2027-02-01T09:30:00.250+01:00", 1801470600250]
)
def test_last_seen_is_the_time_of_the_report(cloud, last_seen):
    report = parse_starkvind_report(cloud, {"last_seen": last_seen})

    assert report.at == datetime(2027, 2, 1, 8, 30, 0, 250_000, tzinfo=UTC)


@pytest.mark.parametrize(
    "topic",
    [
        f"{STARKVIND_TOPIC}/availability",
        f"{STARKVIND_TOPIC}/set",
        "zigbee2mqtt/bridge/state",
        "zigbee2mqtt/Loft",
    ],
)
def test_other_topics_are_ignored_without_a_log_line(cloud, caplog, topic):
    list_devices(cloud, build_starkvind_entry())

    assert parse_message(cloud, topic, b"online") == []
    assert caplog.text == ""


def test_retained_state_is_ignored(cloud):
    list_devices(cloud, build_starkvind_entry())

    assert parse_message(cloud, STARKVIND_TOPIC, {"pm25": 80}, retain=True) == []


def test_renamed_device_keeps_its_serial(cloud):
    list_devices(cloud, build_starkvind_entry())
    list_devices(cloud, build_starkvind_entry(friendly_name="bridge room"))

    (report,) = parse_message(cloud, "zigbee2mqtt/bridge room", {"pm25": 5})

    assert report.address.serial == STARKVIND_SERIAL
    assert parse_message(cloud, STARKVIND_TOPIC, {"pm25": 5}) == []


def test_invalid_device_list_keeps_the_previous_one(cloud):
    list_devices(cloud, build_starkvind_entry())

    parse_message(cloud, LIST_TOPIC, b"{}")

    assert len(parse_message(cloud, STARKVIND_TOPIC, {"pm25": 5})) == 1


def test_base_topic_is_configurable():
    cloud = create_cloud(zigbee2mqtt_base_topic="home/zigbee")
    parse_message(cloud, "home/zigbee/bridge/devices", [build_starkvind_entry()])

    (report,) = parse_message(cloud, "home/zigbee/Loft/Air purifier", {"pm25": 5})

    assert report.readings == {"pm25": 5}


@pytest.mark.parametrize(
    ("name", "value", "current_fan_speed", "expected_request"),
    [
        ("power", "true", None, {"fan_state": "ON"}),
        ("power", "false", 2, {"fan_state": "OFF"}),
        ("mode", "auto", 2, {"fan_mode": "auto"}),
        ("mode", "manual", 2, {"fan_mode": "3"}),
        ("mode", "manual", None, {"fan_mode": "5"}),
        ("fanSpeed", "1", 2, {"fan_mode": "1"}),
        ("fanSpeed", "5", 2, {"fan_mode": "9"}),
    ],
)
def test_command_sets_one_property(cloud, name, value, current_fan_speed, expected_request):
    command = build_command(name, value, current_fan_speed=current_fan_speed)

    topic, payload = cloud.zigbee_adapter.encode_command(STARKVIND_SERIAL, command)

    assert (topic, json.loads(payload)) == (f"zigbee2mqtt/{STARKVIND_SERIAL}/set", expected_request)


def test_poll_requests_a_property_that_the_device_can_be_asked_for(cloud):
    exposes = [build_expose("co2", "ppm", access=1), build_expose("humidity", "%", access=5)]
    list_devices(cloud, build_sensor_entry(*exposes), build_starkvind_entry())

    requests = cloud.zigbee_adapter.encode_poll_requests({SENSOR_SERIAL})

    assert requests == [(f"zigbee2mqtt/{SENSOR_SERIAL}/get", b'{"humidity":""}')]
