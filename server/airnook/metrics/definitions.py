"""The metrics, their units and their ranges."""

from dataclasses import dataclass
from enum import StrEnum


class Metric(StrEnum):
    PM25 = "pm25"
    CO2 = "co2"
    TVOC = "tvoc"
    VOC_INDEX = "vocIndex"
    TEMP = "temp"
    HUMIDITY = "humidity"
    BATTERY = "battery"


class Direction(StrEnum):
    ABOVE = "above"
    BELOW = "below"


class TemperatureUnit(StrEnum):
    CELSIUS = "celsius"
    FAHRENHEIT = "fahrenheit"


@dataclass(frozen=True)
class Range:
    """An interval that includes both ends."""

    minimum: float
    maximum: float

    def __contains__(self, value: float) -> bool:
        return self.minimum <= value <= self.maximum


@dataclass(frozen=True)
class MetricDefinition:
    label: str
    unit: str
    decimal_count: int
    valid_range: Range
    threshold_range: Range


METRIC_DEFINITIONS = {
    Metric.PM25: MetricDefinition("PM2.5", "µg/m³", 0, Range(0, 2000), Range(1, 500)),
    Metric.CO2: MetricDefinition("CO2", "ppm", 0, Range(250, 40000), Range(400, 5000)),
    Metric.TVOC: MetricDefinition("TVOC", "mg/m³", 2, Range(0, 100), Range(0.1, 5)),
    Metric.VOC_INDEX: MetricDefinition("VOC index", "", 0, Range(1, 500), Range(1, 500)),
    Metric.TEMP: MetricDefinition("Temperature", "°C", 1, Range(-40, 85), Range(-10, 50)),
    Metric.HUMIDITY: MetricDefinition("Humidity", "%", 0, Range(0, 100), Range(0, 100)),
    Metric.BATTERY: MetricDefinition("Battery", "%", 0, Range(0, 100), Range(1, 100)),
}


def convert_to_fahrenheit(celsius: float) -> float:
    return celsius * 9 / 5 + 32


def format_measurement(metric: Metric, value: float, temperature_unit: TemperatureUnit) -> str:
    """Return `value` with its unit. Two decimals keep 75.4 distinct from a limit of 75."""
    unit = METRIC_DEFINITIONS[metric].unit
    if metric is Metric.TEMP and temperature_unit is TemperatureUnit.FAHRENHEIT:
        value, unit = convert_to_fahrenheit(value), "°F"
    return f"{round(value, 2):g} {unit}".rstrip()
