"""Zigbee2MQTT. A device's serial is its IEEE address; its state topic is its friendly name."""

from collections.abc import Collection
from datetime import UTC, datetime
from typing import Any

import msgspec

from airnook.devices.capabilities import DeviceKind
from airnook.devices.status import OFFLINE_TIMEOUT
from airnook.gateways.device_cloud import DeviceCommand, DeviceMessage, DeviceReport
from airnook.gateways.mqtt import starkvind
from airnook.gateways.mqtt.payloads import (
    EARLIEST_CLOCK_TIME,
    InvalidMessageError,
    coerce_to_dict,
    decode_json,
    decode_json_object,
    log_invalid_value,
    parse_number,
    parse_time,
)
from airnook.gateways.mqtt.zigbee_devices import ZigbeeDevice, parse_device_entry

MAX_DEVICE_LIST_BYTES = 8 * 1024 * 1024
# Removes the binary error of a unit conversion, so that 600 µg/m³ equals the limit 0.6 mg/m³.
CONVERTED_DECIMAL_COUNT = 6


class ZigbeeAdapter:
    def __init__(self, base_topic: str) -> None:
        self.topic_prefix = f"{base_topic}/"
        self.topic_pattern = f"{base_topic}/#"
        self.device_list_topic = f"{base_topic}/bridge/devices"
        # Looked up by whole topic, because a friendly name may contain slashes.
        self.devices_by_topic: dict[str, ZigbeeDevice] = {}

    def parse_message(
        self, topic: str, payload: bytes, retained: bool, now: datetime
    ) -> list[DeviceMessage]:
        if not payload:
            return []
        if topic == self.device_list_topic:
            self.load_device_list(payload)
            return [device.description for device in self.devices_by_topic.values()]
        if retained or topic not in self.devices_by_topic:
            return []
        return [parse_report(self.devices_by_topic[topic], decode_json_object(payload), now)]

    def load_device_list(self, payload: bytes) -> None:
        entries = decode_json(payload, MAX_DEVICE_LIST_BYTES)
        if not isinstance(entries, list):
            raise InvalidMessageError("the device list is not a JSON array")
        self.devices_by_topic = {
            self.topic_prefix + device.friendly_name: device
            for entry in entries
            if (device := parse_device_entry(coerce_to_dict(entry)))
        }

    def encode_command(self, serial: str, command: DeviceCommand) -> tuple[str, bytes]:
        """Address the device by `serial`, which the bridge accepts and which survives a rename."""
        request = starkvind.build_set_request(command)
        return f"{self.topic_prefix}{serial}/set", msgspec.json.encode(request)

    def encode_poll_requests(self, serials: Collection[str]) -> list[tuple[str, bytes]]:
        """Ask each device for one property; the bridge answers with the device's whole state."""
        requests = []
        for device in self.devices_by_topic.values():
            serial = device.description.address.serial
            keys = [item.key for item in device.properties.values() if item.is_gettable]
            if serial in serials and keys:
                payload = msgspec.json.encode({keys[0]: ""})
                requests.append((f"{self.topic_prefix}{serial}/get", payload))
        return requests


def parse_report(device: ZigbeeDevice, document: dict[str, Any], now: datetime) -> DeviceReport:
    address = device.description.address
    last_seen = parse_last_seen(document.get("last_seen"))
    # The bridge replays its cache when it starts. Such a message is as old as its `last_seen`,
    # so it neither brings the device online nor confirms a command.
    received_at = last_seen if last_seen and now - last_seen > OFFLINE_TIMEOUT else now
    report = DeviceReport(address, received_at, at=last_seen, repeats_cached_values=True)
    for metric, sensor_property in device.properties.items():
        value = document.get(sensor_property.key)
        if (number := parse_number(value)) is None:
            log_invalid_value(address.serial, sensor_property.key, value)
        else:
            converted_number = number * sensor_property.factor
            report.readings[metric] = round(converted_number, CONVERTED_DECIMAL_COUNT)
    if device.description.kind is DeviceKind.PURIFIER:
        report.state = starkvind.parse_state(document)
        report.used_hours = starkvind.parse_used_hours(document)
        report.confirms_by_state = True
    return report


def parse_last_seen(value: object) -> datetime | None:
    """Accept the bridge's formats: ISO 8601, and Unix time in milliseconds."""
    milliseconds = parse_number(value)
    if milliseconds is None:
        return parse_time(value)
    try:
        moment = datetime.fromtimestamp(milliseconds / 1000, UTC)
    except (ValueError, OverflowError):
        return None
    return moment if moment >= EARLIEST_CLOCK_TIME else None
