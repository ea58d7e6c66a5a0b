from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from airnook.api.fields import ShortName, declare_patch_field
from airnook.api.limits import MAX_DEVICES_PER_ACCOUNT
from airnook.api.schemas import Schema
from airnook.commands.schemas import CommandValue

DeviceIds = Annotated[list[UUID], Field(max_length=MAX_DEVICES_PER_ACCOUNT)]


class GroupIn(Schema):
    home_id: UUID
    name: ShortName
    device_ids: DeviceIds | None = None


class GroupPatch(Schema):
    """`deviceIds` replaces the group's devices, taking them out of any other group."""

    name: ShortName = declare_patch_field()
    device_ids: DeviceIds | None = None


class GroupOut(Schema):
    id: UUID
    home_id: UUID
    name: str


class GroupListOut(RootModel[list[GroupOut]]):
    pass


class GroupActionIn(Schema):
    command: Literal["power", "mode"]
    value: CommandValue
