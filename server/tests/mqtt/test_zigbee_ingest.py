"""The rules for the bridge's cached state, from an MQTT payload to the API."""

from datetime import timedelta

import pytest

from airnook.clock import get_current_time
from airnook.gateways.mqtt.starkvind import build_set_request
from airnook.ingest.batch import ingest_messages
from tests.mqtt.support import (
    COMMAND_ID,
    STARKVIND_SERIAL,
    build_starkvind_entry,
    create_cloud,
    parse_message,
)
from tests.support.ingest import detect_offline_devices


def publish_state(**document):
    """Use a new device cloud for each message, as if ingest had restarted before it."""
    cloud = create_cloud()
    descriptions = parse_message(cloud, "zigbee2mqtt/bridge/devices", [build_starkvind_entry()])
    ingest_messages(descriptions + parse_message(cloud, "zigbee2mqtt/Loft/Air purifier", document))


@pytest.fixture
def device_path(owner, advance_clock):
    publish_state(fan_mode="auto")
    body = {"serial": STARKVIND_SERIAL, "name": "Loft", "homeId": owner.home_id}
    device_id = owner.post("/devices/claim", body).json["id"]
    advance_clock(seconds=1)
    return f"/devices/{device_id}"


def get_stored_values(owner, device_path):
    now, margin = get_current_time(), timedelta(days=1)
    time_range = {"from": (now - margin).isoformat(), "to": (now + margin).isoformat()}
    page = owner.get(f"{device_path}/readings", metric="pm25", **time_range).json
    return sorted(item["value"] for item in page["items"])


def send_fan_command(owner, device_path):
    body = {"id": str(COMMAND_ID), "command": "fanSpeed", "value": "4"}
    assert owner.post(f"{device_path}/commands", body).status_code == 201


def get_command_status(owner):
    return owner.get(f"/commands/{COMMAND_ID}").json["status"]


def test_cached_value_within_a_minute_is_no_second_reading(owner, device_path, advance_clock):
    publish_state(pm25=80)
    advance_clock(seconds=59)

    publish_state(pm25=80, led_enable=False)

    assert get_stored_values(owner, device_path) == [80]
    assert owner.get_alerts("alarm") == []


def test_unchanged_value_after_a_minute_is_a_reading(owner, device_path, advance_clock):
    publish_state(pm25=80)
    advance_clock(seconds=30)
    publish_state(pm25=80)
    advance_clock(seconds=30)

    publish_state(pm25=80)

    assert get_stored_values(owner, device_path) == [80, 80]
    assert len(owner.get_alerts("alarm")) == 1


def test_changed_value_is_a_reading_at_once(owner, device_path, advance_clock):
    publish_state(pm25=80)
    advance_clock(seconds=1)

    publish_state(pm25=81)

    assert get_stored_values(owner, device_path) == [80, 81]


def test_marker_for_no_measurement_is_not_stored(owner, device_path):
    publish_state(pm25=-1, fan_mode="off")

    assert get_stored_values(owner, device_path) == []
    assert owner.get(device_path).json["power"] is False


def test_replayed_cache_leaves_a_dead_device_offline(owner, device_path, advance_clock):
    advance_clock(minutes=1)
    last_seen = get_current_time().isoformat()
    advance_clock(hours=2)

    publish_state(pm25=5, last_seen=last_seen)

    assert owner.get(device_path).json["online"] is False


def test_replayed_cache_does_not_clear_an_offline_alert(owner, device_path, advance_clock, run_job):
    last_seen = get_current_time().isoformat()
    advance_clock(hours=2)
    detect_offline_devices(run_job)

    publish_state(pm25=5, last_seen=last_seen)
    detect_offline_devices(run_job)

    assert [alert["clearedAt"] for alert in owner.get_alerts("offline")] == [None]


def test_state_with_the_old_value_leaves_a_command_pending(owner, device_path):
    send_fan_command(owner, device_path)

    publish_state(fan_mode="auto", fan_speed=7)

    assert get_command_status(owner) == "pending"


def test_echo_with_an_unchanged_last_seen_completes_a_command(owner, device_path, advance_clock):
    last_seen = get_current_time().isoformat()
    publish_state(fan_mode="auto", fan_speed=1, last_seen=last_seen)
    send_fan_command(owner, device_path)
    advance_clock(seconds=1)

    publish_state(fan_mode="7", fan_speed=1, last_seen=last_seen)

    assert get_command_status(owner) == "done"
    assert owner.get(device_path).json["fanSpeed"] == 4


def test_replayed_cache_completes_no_command(owner, device_path):
    send_fan_command(owner, device_path)

    publish_state(fan_mode="7", last_seen=(get_current_time() - timedelta(hours=1)).isoformat())

    assert get_command_status(owner) == "pending"


def test_manual_mode_keeps_the_current_fan_speed(owner, device_path, gateways):
    publish_state(fan_mode="auto", fan_speed=3)
    body = {"id": str(COMMAND_ID), "command": "mode", "value": "manual"}

    owner.post(f"{device_path}/commands", body)

    ((_, command),) = gateways.device_cloud.sent_commands
    assert build_set_request(command) == {"fan_mode": "3"}
