"""Whatever a device sends, an adapter raises nothing and returns only what can be stored."""

import math

import msgspec
import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from airnook.gateways.device_cloud import DeviceDescription
from airnook.gateways.mqtt.payloads import InvalidMessageError
from airnook.ingest.validation import is_valid_description
from tests.mqtt.support import (
    AIRGRADIENT_SERIAL,
    SENSOR_SERIAL,
    build_packet,
    build_starkvind_entry,
    create_cloud,
)

seeded = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=150,
    suppress_health_check=[HealthCheck.too_slow],
)

texts = st.text(max_size=70) | st.sampled_from(["\0", "a\0b", "\ud800"])
scalars = st.none() | st.booleans() | st.integers() | st.floats() | texts
json_values = scalars | st.lists(scalars, max_size=2) | st.dictionaries(texts, scalars, max_size=2)
times = st.datetimes().map(lambda moment: f"{moment.isoformat()}-11:00") | json_values
valid_numbers = st.floats(0, 2000)


def build_objects(*keys, **strategies):
    return st.fixed_dictionaries({}, optional=dict.fromkeys(keys, json_values) | strategies)


def build_values(*valid_values):
    """Return mostly `valid_values`, so that the fields behind them are reached."""
    return st.integers(0, 4).flatmap(
        lambda index: st.sampled_from(valid_values) if index else json_values
    )


def parse_message(cloud, topic, document):
    """Bypass the cloud's handler of unexpected exceptions, so that they fail the test."""
    try:
        return cloud.route_packet(build_packet(topic, document))
    except InvalidMessageError:
        return []


def assert_storable(messages):
    for message in messages:
        assert msgspec.convert(msgspec.to_builtins(message), type(message)) == message
        assert b"\\u0000" not in msgspec.json.encode(message).replace(b"\\\\", b"")
        if isinstance(message, DeviceDescription):
            assert is_valid_description(message)
            urls = [item.buy_url for item in message.consumables if item.buy_url]
            assert all(url.startswith("https://") for url in urls)
        else:
            assert all(map(math.isfinite, message.readings.values()))
            assert all(0 <= hours < math.inf for hours in message.used_hours.values())


@pytest.mark.parametrize(
    "topic",
    [
        "airnook/devices/AP1-1/metadata",
        "airnook/devices/AP1-1/telemetry",
        f"airgradient/readings/{AIRGRADIENT_SERIAL}",
        "zigbee2mqtt/bridge/devices",
    ],
)
@seeded
@given(payload=st.binary() | json_values)
def test_any_payload_is_handled(topic, payload):
    assert_storable(parse_message(create_cloud(), topic, payload))


@seeded
@given(
    st.fixed_dictionaries(
        {
            "model": build_values("AP1"),
            "kind": build_values("purifier", "protection"),
            "metrics": st.lists(build_values("pm25", "battery")) | json_values,
            "supportedCommands": st.lists(build_values("power", "mode")) | json_values,
            "consumables": st.lists(
                st.fixed_dictionaries(
                    {
                        "type": build_values("HEPA", "Wick"),
                        "lifeHours": build_values(1, 2000.4),
                        "buyUrl": texts.map("https://example.com/{}".format) | json_values,
                    }
                ),
                max_size=3,
            ),
        }
    )
)
def test_any_airnook_metadata_is_handled(document):
    assert_storable(parse_message(create_cloud(), "airnook/devices/AP1-1/metadata", document))


@seeded
@given(
    build_objects(
        "id",
        at=times,
        readings=build_objects("pm25", "co2", "radon") | json_values,
        state=build_objects("power", "mode", "fanSpeed", "wearing") | json_values,
        usedHours=st.dictionaries(texts, json_values, max_size=3) | json_values,
    )
)
def test_any_airnook_confirmation_is_handled(document):
    assert_storable(parse_message(create_cloud(), "airnook/devices/AP1-1/confirmations", document))


@seeded
@given(build_objects("pm02", "pm02Compensated", "rco2", "tvocIndex", model=build_values("I-9PSL")))
def test_any_airgradient_message_is_handled(document):
    topic = f"airgradient/readings/{AIRGRADIENT_SERIAL}"

    assert_storable(parse_message(create_cloud(), topic, document))


@seeded
@given(build_objects("pm25", "fan_state", "fan_mode", "fan_speed", "filter_age", last_seen=times))
def test_any_starkvind_state_is_handled(document):
    cloud = create_cloud()
    parse_message(cloud, "zigbee2mqtt/bridge/devices", [build_starkvind_entry()])

    assert_storable(parse_message(cloud, "zigbee2mqtt/Loft/Air purifier", document))


exposes = st.fixed_dictionaries(
    {
        "name": build_values("voc", "co2"),
        "property": build_values("voc", "co2"),
        "unit": build_values("ppm", "ppb"),
        "access": build_values(1, 5),
    }
)


@seeded
@given(
    entry=st.fixed_dictionaries(
        {
            "ieee_address": build_values(SENSOR_SERIAL),
            "friendly_name": build_values("Hall"),
            "type": build_values("Router"),
            "definition": build_objects("model", "vendor", exposes=st.lists(exposes, max_size=3)),
        }
    ),
    state=build_objects("voc", "co2"),
)
def test_any_zigbee_sensor_is_handled(entry, state):
    cloud = create_cloud()

    assert_storable(parse_message(cloud, "zigbee2mqtt/bridge/devices", [entry]))
    assert_storable(parse_message(cloud, "zigbee2mqtt/Hall", state))


@seeded
@given(
    valid_value=valid_numbers,
    other_value=json_values.filter(lambda item: "\\ud" not in ascii(item)),
)
def test_valid_reading_survives_any_value_beside_it(valid_value, other_value):
    document = {"at": other_value, "state": other_value, "readings": {"co2": other_value}}
    document["readings"]["pm25"] = valid_value

    (report,) = parse_message(create_cloud(), "airnook/devices/AP1-1/telemetry", document)

    assert report.readings["pm25"] == valid_value
