from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from airnook.api.schemas import Schema
from airnook.commands.models import CommandSource, CommandStatus
from airnook.devices.capabilities import CommandName

CommandValue = Annotated[str, Field(pattern=r"^[a-z0-9]{1,10}$", examples=["true", "sleep", "4"])]


class CommandIn(Schema):
    id: UUID
    command: CommandName
    value: CommandValue


class CommandOut(Schema):
    id: UUID
    device_id: UUID
    command: CommandName
    value: str
    status: CommandStatus
    sent_at: datetime


class ActivityOut(CommandOut):
    """`sourceName` names the person, scenario or group, or is null if the caller may not know."""

    source: CommandSource
    source_name: str | None
    sent_by_caller: bool


class ActivityPageOut(Schema):
    items: list[ActivityOut]
    next_cursor: str | None
