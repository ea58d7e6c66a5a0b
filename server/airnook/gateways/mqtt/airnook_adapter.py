"""The Airnook device protocol, which docs/devices.md specifies."""

import re
from collections.abc import Callable, Mapping
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

import msgspec

from airnook.consumables.buy_urls import normalize_buy_url
from airnook.devices.capabilities import CommandName, DeviceKind, Mode
from airnook.gateways.device_cloud import (
    ConsumableDescription,
    DeviceAddress,
    DeviceCommand,
    DeviceDescription,
    DeviceMessage,
    DeviceProtocol,
    DeviceReport,
    ReportedState,
)
from airnook.gateways.mqtt.payloads import (
    InvalidMessageError,
    coerce_to_dict,
    coerce_to_list,
    decode_json_object,
    log_invalid_value,
    parse_boolean,
    parse_choice,
    parse_name,
    parse_number,
    parse_time,
)
from airnook.metrics.definitions import Metric

TOPIC_PREFIX = "airnook/devices/"
TOPIC_PATTERNS = [f"{TOPIC_PREFIX}+/{name}" for name in ("metadata", "telemetry", "confirmations")]
SERIAL_PATTERN = re.compile(r"[A-Za-z0-9][A-Za-z0-9_.:-]{0,63}")

MAX_CONSUMABLE_COUNT = 10
MAX_HOURS = 1_000_000
MAX_FAN_SPEED = 5
MAX_URL_LENGTH = 2000

METRICS = {metric.value: metric for metric in Metric}
KINDS = {kind.value: kind for kind in DeviceKind}
MODES = {mode.value: mode for mode in Mode}
COMMAND_NAMES = {command.value: command for command in CommandName}

Value = TypeVar("Value")


def parse_message(
    serial: str, topic_name: str, payload: bytes, retained: bool, now: datetime
) -> list[DeviceMessage]:
    """Parse a message from the topic `airnook/devices/<serial>/<topic_name>`."""
    if not payload or (retained and topic_name != "metadata"):
        return []
    if not SERIAL_PATTERN.fullmatch(serial):
        raise InvalidMessageError("the serial is too long or has an invalid character")
    address = DeviceAddress(DeviceProtocol.AIRNOOK, serial)
    document = decode_json_object(payload)
    if topic_name == "metadata":
        return [parse_metadata(address, document)]
    report = parse_report(address, document, now)
    if topic_name == "confirmations":
        report.command_id = parse_field(serial, document, "id", parse_uuid)
    return [report]


def encode_command(serial: str, command: DeviceCommand) -> tuple[str, bytes]:
    document = {
        "id": command.id,
        "command": command.command,
        "value": command.value,
        "expiresAt": command.expires_at.replace(microsecond=0),
    }
    return f"{TOPIC_PREFIX}{serial}/commands", msgspec.json.encode(document)


def parse_field(
    serial: str, document: dict[str, Any], key: str, parse_value: Callable[[object], Value | None]
) -> Value | None:
    if key not in document:
        return None
    value = parse_value(document[key])
    if value is None:
        log_invalid_value(serial, key, document[key])
    return value


def parse_report(address: DeviceAddress, document: dict[str, Any], now: datetime) -> DeviceReport:
    serial = address.serial
    report = DeviceReport(address, now, at=parse_field(serial, document, "at", parse_time))
    for key, value in (parse_field(serial, document, "readings", parse_object) or {}).items():
        if key in METRICS and (number := parse_number(value)) is not None:
            report.readings[METRICS[key]] = number
        else:
            log_invalid_value(serial, key, value)
    if state := parse_field(serial, document, "state", parse_object):
        report.state = ReportedState(
            power=parse_field(serial, state, "power", parse_boolean),
            mode=parse_field(serial, state, "mode", parse_mode),
            fan_speed=parse_field(serial, state, "fanSpeed", parse_fan_speed),
            wearing=parse_field(serial, state, "wearing", parse_boolean),
        )
    if counters := parse_field(serial, document, "usedHours", parse_object):
        for key in list(counters)[:MAX_CONSUMABLE_COUNT]:
            hours = parse_field(serial, counters, key, parse_hours)
            if hours is not None and (consumable_type := parse_name(key)):
                report.used_hours[consumable_type] = hours
    return report


def parse_metadata(address: DeviceAddress, document: dict[str, Any]) -> DeviceDescription:
    model = parse_name(document.get("model"))
    kind = parse_choice(document.get("kind"), KINDS)
    if not model or not kind:
        raise InvalidMessageError("the metadata has no valid model and kind")
    commands = parse_choices(document.get("supportedCommands"), COMMAND_NAMES)
    modes = parse_choices(document.get("supportedModes"), MODES) or tuple(Mode)
    consumables = {
        consumable.type: consumable
        for item in coerce_to_list(document.get("consumables"))[:MAX_CONSUMABLE_COUNT]
        if (consumable := parse_consumable(address.serial, coerce_to_dict(item)))
    }
    return DeviceDescription(
        address,
        model,
        kind,
        metrics=parse_choices(document.get("metrics"), METRICS),
        supported_commands=commands,
        supported_modes=modes if CommandName.MODE in commands else (),
        consumables=tuple(consumables.values()),
    )


def parse_consumable(serial: str, document: dict[str, Any]) -> ConsumableDescription | None:
    consumable_type = parse_name(document.get("type"))
    life_hours = round(parse_hours(document.get("lifeHours")) or 0)
    if not consumable_type or not life_hours:
        log_invalid_value(serial, "consumables", document)
        return None
    buy_url = parse_field(serial, document, "buyUrl", parse_buy_url)
    return ConsumableDescription(consumable_type, life_hours, buy_url)


def parse_choices(values: object, choices: Mapping[str, Value]) -> tuple[Value, ...]:
    return tuple(choice for name, choice in choices.items() if name in coerce_to_list(values))


def parse_object(value: object) -> dict[str, Any] | None:
    return value if isinstance(value, dict) else None


def parse_mode(value: object) -> Mode | None:
    return parse_choice(value, MODES)


def parse_fan_speed(value: object) -> int | None:
    number = parse_number(value)
    return int(number) if number is not None and number in range(MAX_FAN_SPEED + 1) else None


def parse_hours(value: object) -> float | None:
    number = parse_number(value)
    return number if number is not None and 0 <= number <= MAX_HOURS else None


def parse_uuid(value: object) -> UUID | None:
    try:
        return UUID(value) if isinstance(value, str) else None
    except ValueError:
        return None


def parse_buy_url(value: object) -> str | None:
    url = normalize_buy_url(value) if isinstance(value, str) and value.isprintable() else None
    return url if url and len(url) <= MAX_URL_LENGTH else None
