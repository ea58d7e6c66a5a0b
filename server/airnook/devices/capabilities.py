"""What devices are and what they can be told to do."""

from enum import StrEnum


class DeviceKind(StrEnum):
    PURIFIER = "purifier"
    SENSOR = "sensor"
    HUMIDIFIER = "humidifier"
    PROTECTION = "protection"


class Mode(StrEnum):
    AUTO = "auto"
    SLEEP = "sleep"
    MANUAL = "manual"


class CommandName(StrEnum):
    POWER = "power"
    MODE = "mode"
    FAN_SPEED = "fanSpeed"


def get_fan_speeds(kind: DeviceKind) -> range:
    return range(0, 4) if kind is DeviceKind.PROTECTION else range(1, 6)
