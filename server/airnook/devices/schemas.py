from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, RootModel

from airnook.api.fields import (
    Name,
    OptionalName,
    clean_text,
    create_field_error,
    declare_patch_field,
)
from airnook.api.schemas import Schema
from airnook.consumables.schemas import ConsumableOut
from airnook.devices.access import Role
from airnook.devices.capabilities import CommandName, DeviceKind, Mode
from airnook.devices.serials import normalize_serial
from airnook.metrics.definitions import Metric
from airnook.metrics.levels import Level


def validate_serial(text: str) -> str:
    serial = normalize_serial(clean_text(text, 100))
    if not serial:
        raise create_field_error("Enter the serial number.")
    return serial


class DeviceClaimIn(Schema):
    serial: Annotated[str, AfterValidator(validate_serial)]
    name: Name
    home_id: UUID
    room: OptionalName = None
    group_id: UUID | None = None


class DevicePatch(Schema):
    """Moving a device to another home without a `groupId` ungroups it."""

    name: Name = declare_patch_field()
    room: OptionalName = declare_patch_field()
    home_id: UUID = declare_patch_field()
    group_id: UUID | None = declare_patch_field()


class LatestReadingOut(Schema):
    """`stale` is true for a reading that is more than 5 minutes old."""

    metric: Metric
    value: float
    at: datetime
    level: Level | None
    stale: bool


class DeviceStatusOut(Schema):
    """The part of a device that changes with its reports."""

    id: UUID
    online: bool
    last_seen_at: datetime | None
    power: bool | None
    mode: Mode | None
    fan_speed: int | None
    wearing: bool | None
    running_since: datetime | None
    latest_readings: list[LatestReadingOut]


class DeviceOut(DeviceStatusOut):
    """`sensitive` tells which of the metric's bands apply. `memberCount` is 0 for a member."""

    serial: str
    home_id: UUID
    owner_id: UUID
    role: Role
    name: str
    model: str
    kind: DeviceKind
    room: str | None
    group_id: UUID | None
    sensitive: bool
    metrics: list[Metric]
    primary_metric: Metric | None
    supported_commands: list[CommandName]
    supported_modes: list[Mode]
    supported_fan_speeds: list[int]
    consumables: list[ConsumableOut]
    enabled_alarm_count: int
    member_count: int


class DeviceListOut(RootModel[list[DeviceOut]]):
    pass


class DeviceRemovedOut(Schema):
    device_id: UUID
