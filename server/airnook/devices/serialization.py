from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import InstrumentedAttribute

from airnook.accounts.models import User
from airnook.alarms.models import AlarmRule
from airnook.bulk import match_any
from airnook.consumables.service import serialize_consumables
from airnook.database import db
from airnook.devices.access import Role, get_role
from airnook.devices.capabilities import CommandName, get_fan_speeds
from airnook.devices.models import Device
from airnook.devices.schemas import DeviceOut
from airnook.devices.status import build_device_status, get_primary_metric
from airnook.shares.models import Share, ShareStatus


def count_by_device(
    device_id_column: InstrumentedAttribute[UUID],
    devices: Sequence[Device],
    *conditions: sa.ColumnElement[bool],
) -> dict[UUID, int]:
    statement = (
        sa.select(device_id_column, sa.func.count())
        .where(match_any(device_id_column, (device.id for device in devices)), *conditions)
        .group_by(device_id_column)
    )
    return dict(db.session.execute(statement).all())


def serialize_devices(user: User, devices: Sequence[Device], now: datetime) -> list[DeviceOut]:
    """Return `devices` as `user` may see them, in a constant number of queries."""
    consumables = serialize_consumables(devices, now)
    alarm_counts = count_by_device(
        AlarmRule.device_id, devices, AlarmRule.enabled.is_(True), AlarmRule.scenario_id.is_(None)
    )
    member_counts = count_by_device(Share.device_id, devices, Share.status == ShareStatus.ACCEPTED)

    def serialize_device(device: Device) -> DeviceOut:
        role = get_role(user, device.owner_id)
        has_fan = CommandName.FAN_SPEED in device.supported_commands
        return DeviceOut(
            **vars(build_device_status(device.state, device.home.sensitive, now)),
            serial=device.serial,
            home_id=device.home_id,
            owner_id=device.owner_id,
            role=role,
            name=device.name,
            model=device.model,
            kind=device.kind,
            room=device.room,
            group_id=device.group_id if role is Role.OWNER else None,
            sensitive=device.home.sensitive,
            metrics=device.metrics,
            primary_metric=get_primary_metric(device),
            supported_commands=device.supported_commands,
            supported_modes=device.supported_modes,
            supported_fan_speeds=list(get_fan_speeds(device.kind)) if has_fan else [],
            consumables=consumables.get(device.id, []),
            enabled_alarm_count=alarm_counts.get(device.id, 0),
            member_count=member_counts.get(device.id, 0) if role is Role.OWNER else 0,
        )

    return [serialize_device(device) for device in devices]
