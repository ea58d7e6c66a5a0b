"""Finds the supported devices in Zigbee2MQTT's `bridge/devices` list."""

import re
import unicodedata
from dataclasses import dataclass
from typing import Any

from airnook.devices.capabilities import CommandName, DeviceKind
from airnook.gateways.device_cloud import DeviceAddress, DeviceDescription, DeviceProtocol
from airnook.gateways.mqtt import starkvind
from airnook.gateways.mqtt.payloads import coerce_to_dict, coerce_to_list, parse_choice, parse_name
from airnook.metrics.definitions import Metric

IEEE_ADDRESS_PATTERN = re.compile(r"0x[0-9a-fA-F]{16}")
MAINS_POWER_SOURCES = ("Mains", "DC Source", "Emergency mains")
GETTABLE_ACCESS_BIT = 4
VINDSTYRKA_MODEL_ID = "E2112"

# The Mølhave gas mixture, about 110 g/mol.
TVOC_MG_PER_M3_PER_PPB = 0.0045

METRICS_BY_EXPOSE_NAME = {
    "pm25": Metric.PM25,
    "co2": Metric.CO2,
    "voc": Metric.TVOC,
    "tvoc": Metric.TVOC,
    "voc_index": Metric.VOC_INDEX,
    "temperature": Metric.TEMP,
    "humidity": Metric.HUMIDITY,
}
# Factors from an exposed unit, as `normalize_unit` spells it, to the metric's own unit.
UNIT_FACTORS: dict[Metric, dict[str, float]] = {
    Metric.PM25: {"ug/m3": 1, "": 1},
    Metric.CO2: {"ppm": 1, "": 1},
    Metric.TVOC: {
        "mg/m3": 1,
        "ug/m3": 0.001,
        "ppb": TVOC_MG_PER_M3_PER_PPB,
        "ppm": TVOC_MG_PER_M3_PER_PPB * 1000,
    },
    Metric.VOC_INDEX: {"voc index points": 1, "": 1},
    Metric.TEMP: {"°c": 1, "": 1},
    Metric.HUMIDITY: {"%": 1, "": 1},
}


@dataclass(frozen=True)
class SensorProperty:
    """The key of a metric in a device's state message."""

    key: str
    factor: float = 1
    is_gettable: bool = True


@dataclass(frozen=True)
class ZigbeeDevice:
    friendly_name: str
    description: DeviceDescription
    properties: dict[Metric, SensorProperty]


VINDSTYRKA_PROPERTIES = {
    METRICS_BY_EXPOSE_NAME[name]: SensorProperty(name)
    for name in ("pm25", "voc_index", "temperature", "humidity")
}


def parse_device_entry(entry: dict[str, Any]) -> ZigbeeDevice | None:
    """Return None unless `entry` is a STARKVIND or a mains-powered air sensor."""
    serial, friendly_name = entry.get("ieee_address"), entry.get("friendly_name")
    if not isinstance(serial, str) or not IEEE_ADDRESS_PATTERN.fullmatch(serial):
        return None
    if not isinstance(friendly_name, str) or entry.get("disabled") is True:
        return None
    address = DeviceAddress(DeviceProtocol.ZIGBEE2MQTT, serial)
    definition = coerce_to_dict(entry.get("definition"))

    if definition.get("model") in starkvind.MODEL_IDS:
        description = DeviceDescription(
            address,
            "IKEA STARKVIND",
            DeviceKind.PURIFIER,
            metrics=(Metric.PM25,),
            supported_commands=tuple(CommandName),
            supported_modes=starkvind.MODES,
            consumables=(starkvind.PARTICLE_FILTER,),
            requires_polling=True,
        )
        return ZigbeeDevice(friendly_name, description, {Metric.PM25: SensorProperty("pm25")})

    if definition.get("model") == VINDSTYRKA_MODEL_ID:
        model, properties = "IKEA VINDSTYRKA", VINDSTYRKA_PROPERTIES
    else:
        model, properties = parse_model(definition), parse_exposes(definition.get("exposes"))
        # Plugs and switches expose a temperature too, so that alone makes no air sensor.
        if not is_mains_powered(entry) or set(properties) <= {Metric.TEMP}:
            return None
    description = DeviceDescription(
        address,
        model,
        DeviceKind.SENSOR,
        metrics=tuple(metric for metric in Metric if metric in properties),
        requires_polling=any(item.is_gettable for item in properties.values()),
    )
    return ZigbeeDevice(friendly_name, description, properties)


def is_mains_powered(entry: dict[str, Any]) -> bool:
    """A router is always mains-powered, whatever power source it claims."""
    power_source = str(entry.get("power_source"))
    return entry.get("type") == "Router" or power_source.startswith(MAINS_POWER_SOURCES)


def parse_model(definition: dict[str, Any]) -> str:
    names = [parse_name(definition.get(key)) for key in ("vendor", "model")]
    return parse_name(" ".join(filter(None, names))) or "Zigbee air sensor"


def parse_exposes(exposes: object) -> dict[Metric, SensorProperty]:
    """Return the first property of each metric whose unit is known."""
    properties: dict[Metric, SensorProperty] = {}
    for expose in map(coerce_to_dict, coerce_to_list(exposes)):
        key, access = parse_name(expose.get("property")), expose.get("access")
        metric = parse_choice(expose.get("name", key), METRICS_BY_EXPOSE_NAME)
        if key and metric and (factor := UNIT_FACTORS[metric].get(normalize_unit(expose))):
            is_gettable = isinstance(access, int) and bool(access & GETTABLE_ACCESS_BIT)
            properties.setdefault(metric, SensorProperty(key, factor, is_gettable))
    return properties


def normalize_unit(expose: dict[str, Any]) -> str:
    unit = unicodedata.normalize("NFKC", str(expose.get("unit") or ""))
    return unit.replace("\N{GREEK SMALL LETTER MU}", "u").lower()
