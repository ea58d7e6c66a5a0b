"""Validates and sends commands."""

from datetime import datetime, timedelta
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from airnook.accounts.models import User
from airnook.api.errors import ApiError, NotFoundError
from airnook.commands.models import Command, CommandSource
from airnook.commands.schemas import CommandIn, CommandOut
from airnook.context import get_gateways
from airnook.database import db, run_after_commit
from airnook.devices.access import DEVICE_ACCESS
from airnook.devices.capabilities import CommandName, get_fan_speeds
from airnook.devices.models import Device
from airnook.devices.status import is_online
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
    expires_at = command.sent_at + COMMAND_TIMEOUT
    message = DeviceCommand(
        command.id, command.command, command.value, expires_at, device.state.fan_speed
    )
    address = device.address
    # The pending event goes first, so that it cannot overtake the confirmation's event.
    queue_device_events("command", [(device.id, CommandOut.model_validate(command))])
    run_after_commit(lambda: get_gateways().device_cloud.send_command(address, message))


def get_accessible_command(user: User, command_id: UUID) -> Command:
    command = db.session.scalar(
        sa.select(Command)
        .join(DEVICE_ACCESS, DEVICE_ACCESS.c.device_id == Command.device_id)
        .where(Command.id == command_id, DEVICE_ACCESS.c.user_id == user.id)
    )
    if command is None:
        raise NotFoundError("command")
    return command


def get_repeated_command(device: Device, fields: CommandIn) -> Command:
    command = db.session.get_one(Command, fields.id)
    if command.device_id != device.id:
        raise ApiError(409, "command_id_in_use", "That didn't work. Try again.")
    return command


def send_user_command(user: User, device: Device, fields: CommandIn, now: datetime) -> Command:
    require_supported_command(device, fields.command, fields.value)
    command = db.session.scalar(
        insert(Command)
        .values(
            **vars(fields),
            device_id=device.id,
            sent_at=now,
            source=CommandSource.USER,
            sender_id=user.id,
        )
        .on_conflict_do_nothing()
        .returning(Command)
    )
    if command is None:
        return get_repeated_command(device, fields)
    if not is_online(device, now):
        raise ApiError(409, "device_offline", f"{device.name} is offline.")
    dispatch_command(device, command)
    return command
