"""The state and commands of the IKEA STARKVIND purifier, as Zigbee2MQTT presents it."""

from typing import Any

from airnook.devices.capabilities import CommandName, Mode
from airnook.gateways.device_cloud import ConsumableDescription, DeviceCommand, ReportedState
from airnook.gateways.mqtt.payloads import parse_choice, parse_number

# E2006 is the table version.
MODEL_IDS = ("E2006", "E2007")
MODES = (Mode.AUTO, Mode.MANUAL)
PARTICLE_FILTER = ConsumableDescription(
    "Particle filter", 4320, "https://www.ikea.com/us/en/search/?q=starkvind%20filter"
)

DEFAULT_FAN_SPEED = 3
POWER_BY_FAN_STATE = {"ON": True, "OFF": False}
# The purifier has nine levels; speeds 1 to 5 are the odd ones.
FAN_SPEED_BY_LEVEL = {str(level): (level + 1) // 2 for level in range(1, 10)}


def parse_state(document: dict[str, Any]) -> ReportedState:
    power = parse_choice(document.get("fan_state"), POWER_BY_FAN_STATE)
    fan_mode = document.get("fan_mode")
    if fan_mode == "off" or power is False:
        return ReportedState(power=False)
    if fan_mode == "auto":
        fan_speed = FAN_SPEED_BY_LEVEL.get(str(document.get("fan_speed")))
        return ReportedState(power=True, mode=Mode.AUTO, fan_speed=fan_speed)
    # `fan_speed` still holds the previous level in the echo of a command; `fan_mode` does not.
    if fan_speed := FAN_SPEED_BY_LEVEL.get(str(fan_mode)):
        return ReportedState(power=True, mode=Mode.MANUAL, fan_speed=fan_speed)
    return ReportedState(power=power)


def parse_used_hours(document: dict[str, Any]) -> dict[str, float]:
    minutes = parse_number(document.get("filter_age"))
    return {PARTICLE_FILTER.type: minutes / 60} if minutes is not None and minutes >= 0 else {}


def build_set_request(command: DeviceCommand) -> dict[str, str]:
    """Return one key only: of `fan_state` and `fan_mode` together, the bridge applies just one."""
    if command.command is CommandName.POWER:
        return {"fan_state": "ON" if command.value == "true" else "OFF"}
    if command.value == Mode.AUTO:
        return {"fan_mode": "auto"}
    if command.value == Mode.MANUAL:
        fan_speed = command.current_fan_speed or DEFAULT_FAN_SPEED
    else:
        fan_speed = int(command.value)
    return {"fan_mode": str(2 * fan_speed - 1)}
