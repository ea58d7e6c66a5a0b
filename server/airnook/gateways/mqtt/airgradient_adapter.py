"""AirGradient indoor monitors. They send readings once a minute and take no commands."""

import re
from datetime import datetime

from airnook.devices.capabilities import DeviceKind
from airnook.gateways.device_cloud import (
    DeviceAddress,
    DeviceDescription,
    DeviceMessage,
    DeviceProtocol,
    DeviceReport,
)
from airnook.gateways.mqtt.payloads import (
    InvalidMessageError,
    decode_json_object,
    log_invalid_value,
    parse_name,
    parse_number,
)
from airnook.metrics.definitions import Metric

TOPIC_PREFIX = "airgradient/readings/"
TOPIC_PATTERN = f"{TOPIC_PREFIX}+"
SERIAL_PATTERN = re.compile(r"[0-9A-Fa-f]{12}")
INDOOR_MODEL_PREFIXES = ("I-", "DIY-")

# Payload keys in order of preference. `tvoc_index` is the spelling of firmware 3.0.
METRIC_KEYS = {
    Metric.PM25: ("pm02Compensated", "pm02"),
    Metric.CO2: ("rco2",),
    Metric.VOC_INDEX: ("tvocIndex", "tvoc_index"),
    Metric.TEMP: ("atmpCompensated", "atmp"),
    Metric.HUMIDITY: ("rhumCompensated", "rhum"),
}


def parse_message(
    serial: str, payload: bytes, retained: bool, now: datetime
) -> list[DeviceMessage]:
    """Return a description with each report, because the monitor has no message for it."""
    if retained or not payload:
        return []
    if not SERIAL_PATTERN.fullmatch(serial):
        raise InvalidMessageError("the serial is not 12 hexadecimal digits")
    document = decode_json_object(payload)
    address = DeviceAddress(DeviceProtocol.AIRGRADIENT, serial)
    # Always every metric: a message omits the key of a sensor that is warming up or has failed.
    description = DeviceDescription(
        address, parse_model(document.get("model")), DeviceKind.SENSOR, tuple(METRIC_KEYS)
    )
    report = DeviceReport(address, now)
    for metric, keys in METRIC_KEYS.items():
        for key in keys:
            if (number := parse_number(document.get(key))) is not None:
                report.readings[metric] = number
                break
            log_invalid_value(serial, key, document.get(key))
    return [description, report]


def parse_model(value: object) -> str:
    if value is None:
        return "AirGradient"
    model = parse_name(value)
    if not model or not model.startswith(INDOOR_MODEL_PREFIXES):
        raise InvalidMessageError("the model is not an AirGradient indoor monitor")
    return f"AirGradient {model}"
