import json
from datetime import UTC, datetime
from unittest.mock import Mock

import pytest

from airnook.gateways.device_cloud import (
    ConsumableDescription,
    DeviceAddress,
    DeviceDescription,
    DeviceProtocol,
    ReportedState,
)
from airnook.gateways.mqtt import airnook_adapter
from tests.mqtt.support import COMMAND_ID, PURIFIER_METADATA, build_command, parse_message

METADATA_TOPIC = "airnook/devices/AP1-1/metadata"
TELEMETRY_TOPIC = "airnook/devices/AP1-1/telemetry"
CONFIRMATION_TOPIC = "airnook/devices/AP1-1/confirmations"


def parse_metadata(cloud, **fields):
    (description,) = parse_message(cloud, METADATA_TOPIC, PURIFIER_METADATA | fields)
    return description


def parse_telemetry(cloud, document):
    (report,) = parse_message(cloud, TELEMETRY_TOPIC, document)
    return report


def test_metadata_describes_the_device(cloud):
    consumable = {"type": "HEPA", "lifeHours": 2000, "buyUrl": "https://example.com/hepa"}

    description = parse_metadata(cloud, consumables=[consumable])

    assert description == DeviceDescription(
        DeviceAddress(DeviceProtocol.AIRNOOK, "AP1-1"),
        model="AP1",
        kind="purifier",
        metrics=("pm25", "co2"),
        supported_commands=("power", "mode", "fanSpeed"),
        supported_modes=("auto", "sleep", "manual"),
        consumables=(ConsumableDescription("HEPA", 2000, "https://example.com/hepa"),),
    )


@pytest.mark.parametrize("kind", ["purifier", "sensor", "humidifier", "protection"])
def test_every_kind_is_accepted(cloud, kind):
    assert parse_metadata(cloud, kind=kind).kind == kind


def test_metadata_can_restrict_the_modes(cloud):
    assert parse_metadata(cloud, supportedModes=["sleep", "turbo"]).supported_modes == ("sleep",)


def test_device_without_the_mode_command_has_no_modes(cloud):
    assert parse_metadata(cloud, supportedCommands=["power"]).supported_modes == ()


def test_unknown_and_repeated_metrics_are_dropped_alone(cloud):
    assert parse_metadata(cloud, metrics=["radon", "co2", ["pm25"], "co2"]).metrics == ("co2",)


@pytest.mark.parametrize(
    "fields",
    [{"kind": "toaster"}, {"kind": []}, {"model": None}, {"model": "A\0"}, {"model": "A" * 61}],
)
def test_metadata_without_a_valid_model_and_kind_is_dropped(cloud, fields):
    assert parse_message(cloud, METADATA_TOPIC, PURIFIER_METADATA | fields) == []


@pytest.mark.parametrize(
    "consumable",
    [
        {"type": "Wick", "lifeHours": 0},
        {"type": "Wick", "lifeHours": 1e12},
        {"type": "Wi\0ck", "lifeHours": 10},
        "Wick",
    ],
)
def test_invalid_consumable_is_dropped_alone(cloud, consumable):
    description = parse_metadata(cloud, consumables=[consumable, {"type": "HEPA", "lifeHours": 9}])

    assert description.consumables == (ConsumableDescription("HEPA", 9),)


@pytest.mark.parametrize(
    "url",
    [
        "http://example.com/hepa",
        "javascript:alert(1)",
        "https://example.com/\0",
        "https://example.com/" + "a" * 2000,
        7,
    ],
)
def test_buy_url_that_is_not_plain_https_is_dropped_alone(cloud, url):
    description = parse_metadata(cloud, consumables=[{"type": "A", "lifeHours": 9, "buyUrl": url}])

    assert description.consumables == (ConsumableDescription("A", 9, buy_url=None),)


def test_telemetry_becomes_a_report(cloud):
    report = parse_telemetry(
        cloud,
        {
            "at": "2027-02-01T09:30:00+01:00",
            "readings": {"pm25": 12, "vocIndex": 100.5},
            "state": {"power": True, "mode": "auto", "fanSpeed": 2, "wearing": False},
            "usedHours": {"HEPA": 1900},
        },
    )

    assert report.at == datetime(2027, 2, 1, 8, 30, tzinfo=UTC)
    assert report.readings == {"pm25": 12, "vocIndex": 100.5}
    assert report.state == ReportedState(power=True, mode="auto", fan_speed=2, wearing=False)
    assert report.used_hours == {"HEPA": 1900}


def test_empty_telemetry_is_a_report_at_the_time_of_receipt(cloud, clock):
    report = parse_telemetry(cloud, {})

    assert (report.received_at, report.at, report.readings) == (datetime.now(UTC), None, {})


@pytest.mark.parametrize(
    "value", ["null", '"12"', "true", "[]", "NaN", "-Infinity", "1e999", "9" * 400, '"\\u0000"']
)
def test_non_numeric_reading_is_dropped_alone(cloud, value):
    payload = f'{{"readings": {{"pm25": {value}, "temp": 21}}}}'.encode()

    assert parse_telemetry(cloud, payload).readings == {"temp": 21}


@pytest.mark.parametrize(
    "field", [{"mode": "turbo"}, {"fanSpeed": 6}, {"fanSpeed": 2.5}, {"wearing": "yes"}]
)
def test_invalid_state_field_is_dropped_alone(cloud, field):
    report = parse_telemetry(cloud, {"state": {"power": True, **field}})

    assert report.state == ReportedState(power=True)


@pytest.mark.parametrize(
    "at",
    ["today", "2027-02-01T09:30:00", "1970-01-01T00:00:07Z", "9999-12-31T23:59:59-05:00", 17],
)
def test_unusable_time_leaves_the_report_without_one(cloud, at):
    report = parse_telemetry(cloud, {"at": at, "readings": {"pm25": 12}})

    assert (report.at, report.readings) == (None, {"pm25": 12})


def test_invalid_usage_counter_is_dropped_alone(cloud):
    report = parse_telemetry(cloud, {"usedHours": {"A": -1, "B\0": 2, "C": "3", "D": 4}})

    assert report.used_hours == {"D": 4}


def test_confirmation_names_its_command(cloud):
    document = {"id": str(COMMAND_ID), "state": {"fanSpeed": 4}}

    (report,) = parse_message(cloud, CONFIRMATION_TOPIC, document)

    assert (report.command_id, report.state) == (COMMAND_ID, ReportedState(fan_speed=4))


def test_confirmation_with_an_invalid_id_keeps_its_state(cloud):
    (report,) = parse_message(cloud, CONFIRMATION_TOPIC, {"id": "x", "state": {"power": False}})

    assert (report.command_id, report.state) == (None, ReportedState(power=False))


@pytest.mark.parametrize("topic", [TELEMETRY_TOPIC, CONFIRMATION_TOPIC])
def test_retained_report_is_ignored(cloud, topic):
    assert parse_message(cloud, topic, {"state": {"power": True}}, retain=True) == []


@pytest.mark.parametrize("serial", ["", "-", "A" * 65, "AP 1", "AP1é"])
def test_invalid_serial_is_dropped(cloud, serial):
    assert parse_message(cloud, f"airnook/devices/{serial}/metadata", PURIFIER_METADATA) == []


@pytest.mark.parametrize(
    ("payload", "expected_reason"),
    [
        (b"{", "not valid JSON"),
        (b"\xff\0", "not valid JSON"),
        (b"[" * 5000, "not valid JSON"),
        (b"[]", "not a JSON object"),
        (b" " * 1_000_000 + b"{}", "exceeds 16384 bytes"),
    ],
    ids=["truncated", "binary", "nested", "array", "oversized"],
)
def test_unusable_payload_is_dropped_with_its_reason(cloud, caplog, payload, expected_reason):
    messages = parse_message(cloud, TELEMETRY_TOPIC, payload)

    assert messages == []
    assert expected_reason in caplog.text


def test_fault_in_an_adapter_drops_only_its_message(cloud, caplog, monkeypatch):
    monkeypatch.setattr(airnook_adapter, "parse_report", Mock(side_effect=KeyError))

    assert parse_message(cloud, TELEMETRY_TOPIC, {}) == []
    assert "KeyError" in caplog.text


def test_repeated_fault_is_logged_once(cloud, caplog):
    for index in range(100):
        parse_message(cloud, f"airnook/devices/AP1-{index}/telemetry", b"{")

    assert len(caplog.records) == 1


def test_command_is_encoded_with_its_expiry(clock):
    clock.move_to(datetime(2027, 2, 1, 8, 30, tzinfo=UTC))

    topic, payload = airnook_adapter.encode_command("AP1-1", build_command("fanSpeed", "4"))

    assert topic == "airnook/devices/AP1-1/commands"
    assert json.loads(payload) == {
        "id": str(COMMAND_ID),
        "command": "fanSpeed",
        "value": "4",
        "expiresAt": "2027-02-01T08:30:10Z",
    }
