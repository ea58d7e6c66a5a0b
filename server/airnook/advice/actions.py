"""The one-tap actions with which a device can help."""

from airnook.advice.schemas import AdviceActionOut, AdviceCommandOut
from airnook.devices.capabilities import CommandName, Mode
from airnook.devices.schemas import DeviceOut

MAX_SLOW_FAN_SPEED = 3


def is_in_same_room(device: DeviceOut, other_device: DeviceOut) -> bool:
    """A device without a room shares one with no other device."""
    if device.room and other_device.room:
        return device.room.casefold() == other_device.room.casefold()
    return device.id == other_device.id


def build_power_action(device: DeviceOut, power: bool) -> AdviceActionOut | None:
    """Return the action that switches `device`, if it is known to be in the opposite state."""
    if CommandName.POWER not in device.supported_commands or device.power in (power, None):
        return None
    command = AdviceCommandOut(command=CommandName.POWER, value="true" if power else "false")
    label = "Turn it on" if power else "Turn it off"
    return AdviceActionOut(label=label, device_id=device.id, commands=[command])


def build_speed_commands(purifier: DeviceOut) -> list[AdviceCommandOut]:
    if CommandName.FAN_SPEED in purifier.supported_commands:
        top_speed = str(max(purifier.supported_fan_speeds))
        return [AdviceCommandOut(command=CommandName.FAN_SPEED, value=top_speed)]
    if purifier.mode is Mode.SLEEP and Mode.AUTO in purifier.supported_modes:
        return [AdviceCommandOut(command=CommandName.MODE, value=Mode.AUTO)]
    return []


def is_slow(purifier: DeviceOut) -> bool:
    has_low_speed = purifier.fan_speed is not None and purifier.fan_speed <= MAX_SLOW_FAN_SPEED
    return has_low_speed or purifier.mode is Mode.SLEEP


def build_purifier_action(purifier: DeviceOut) -> AdviceActionOut | None:
    """Return the action that brings a purifier that is off or slow to its top speed."""
    if power_action := build_power_action(purifier, power=True):
        commands = power_action.commands + build_speed_commands(purifier)
    elif purifier.power is not False and is_slow(purifier):
        commands = build_speed_commands(purifier)
    else:
        commands = []
    if not commands:
        return None
    return AdviceActionOut(label="Turn it up", device_id=purifier.id, commands=commands)
