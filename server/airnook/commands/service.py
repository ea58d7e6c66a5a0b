"""Validates and sends commands."""

from datetime import datetime, timedelta

from airnook.api.errors import ApiError
from airnook.commands.models import Command
from airnook.commands.schemas import CommandOut
from airnook.context import get_gateways
from airnook.database import run_after_commit
from airnook.devices.capabilities import CommandName, get_fan_speeds
from airnook.devices.models import Device
from airnook.gateways.device_cloud import DeviceCommand
from airnook.realtime.events import queue_device_events

COMMAND_TIMEOUT = timedelta(seconds=10)


def is_command_supported(device: Device, command: CommandName, value: str) -> bool:
    supported_values = {
        CommandName.POWER: ["true", "false"],
        CommandName.MODE: device.supported_modes,
        CommandName.FAN_SPEED: [str(speed) for speed in get_fan_speeds(device.kind)],
    }
    return command in device.supported_commands and value in supported_values[command]


def require_supported_command(device: Device, command: CommandName, value: str) -> None:
    if not is_command_supported(device, command, value):
        raise ApiError(422, "command_not_supported", f"{device.name} doesn't have that setting.")


def dispatch_command(device: Device, command: Command) -> None:
    """Send a stored command to its device after the commit."""
    expires_at: datetime = command.sent_at + COMMAND_TIMEOUT
    message = DeviceCommand(command.id, command.command, command.value, expires_at)
    address = device.address
    # The pending event goes first, so that it cannot overtake the confirmation's event.
    queue_device_events("command", [(device.id, CommandOut.model_validate(command))])
    run_after_commit(lambda: get_gateways().device_cloud.send_command(address, message))
