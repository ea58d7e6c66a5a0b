"""A device's command history, as one user may see it."""

import sqlalchemy as sa
from sqlalchemy.orm import joinedload

from airnook.accounts.models import User
from airnook.api.pagination import PageQuery, fetch_page
from airnook.commands.models import Command
from airnook.commands.schemas import ActivityOut, ActivityPageOut, CommandOut
from airnook.devices.models import Device


def get_visible_source_name(user: User, device: Device, command: Command) -> str | None:
    """A member knows the owner and themselves, but no scenario, group or other member."""
    if user.id != device.owner_id and command.sender_id not in (user.id, device.owner_id):
        return None
    return command.sender.display_name if command.sender else command.source_name


def list_activity(user: User, device: Device, query: PageQuery) -> ActivityPageOut:
    statement = (
        sa.select(Command).where(Command.device_id == device.id).options(joinedload(Command.sender))
    )
    commands, next_cursor = fetch_page(statement, Command.sent_at, Command.id, query)
    items = [
        ActivityOut(
            **vars(CommandOut.model_validate(command)),
            source=command.source,
            source_name=get_visible_source_name(user, device, command),
            sent_by_caller=command.sender_id == user.id,
        )
        for command in commands
    ]
    return ActivityPageOut(items=items, next_cursor=next_cursor)
