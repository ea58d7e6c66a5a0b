from datetime import datetime
from uuid import UUID

import sqlalchemy as sa

from airnook.accounts.models import User
from airnook.api.errors import ApiError, NotFoundError
from airnook.api.limits import MAX_GROUPS_PER_HOME, require_below_limit
from airnook.commands.models import CommandSource
from airnook.commands.service import is_command_supported
from airnook.database import db
from airnook.devices.capabilities import CommandName
from airnook.devices.models import Device
from airnook.groups.models import Group
from airnook.groups.schemas import GroupActionIn, GroupIn, GroupOut, GroupPatch
from airnook.homes.models import Home
from airnook.realtime.events import Resource, queue_user_changes
from airnook.runs.models import Run, RunStep


def select_owned_groups(user: User) -> sa.Select[Group]:
    return sa.select(Group).join(Home).where(Home.owner_id == user.id)


def get_owned_group(user: User, group_id: UUID) -> Group:
    group = db.session.scalar(select_owned_groups(user).where(Group.id == group_id))
    if group is None:
        raise NotFoundError("group")
    return group


def list_groups(user: User, home_id: UUID | None) -> list[GroupOut]:
    statement = select_owned_groups(user).order_by(Group.created_at, Group.name)
    if home_id:
        statement = statement.where(Group.home_id == home_id)
    return [GroupOut.model_validate(group) for group in db.session.scalars(statement)]


def require_group_in_home(group_id: UUID | None, home_id: UUID) -> None:
    is_in_home = sa.exists().where(Group.id == group_id, Group.home_id == home_id)
    if group_id and not db.session.scalar(is_in_home.select()):
        raise NotFoundError("group", field="groupId")


def assign_devices(group: Group, device_ids: list[UUID]) -> None:
    db.session.execute(sa.update(Device).where(Device.group_id == group.id).values(group_id=None))
    assigned_ids = db.session.scalars(
        sa.update(Device)
        .where(Device.id.in_(device_ids), Device.home_id == group.home_id)
        .values(group_id=group.id)
        .returning(Device.id)
    )
    if set(assigned_ids) != set(device_ids):
        raise NotFoundError("device", field="deviceIds")


def queue_group_changes(group: Group) -> None:
    queue_user_changes([group.home.owner_id], Resource.GROUPS, Resource.DEVICES)


def create_group(home: Home, fields: GroupIn, now: datetime) -> Group:
    require_below_limit(Group.home_id == home.id, MAX_GROUPS_PER_HOME, "groups in a home")
    group = Group(home=home, name=fields.name, created_at=now)
    db.session.add(group)
    db.session.flush()
    assign_devices(group, fields.device_ids or [])
    queue_group_changes(group)
    return group


def update_group(group: Group, patch: GroupPatch) -> None:
    group.name = patch.name or group.name
    if patch.device_ids is not None:
        assign_devices(group, patch.device_ids)
    queue_group_changes(group)


def delete_group(group: Group) -> None:
    queue_group_changes(group)
    db.session.delete(group)


def create_group_run(group: Group, action: GroupActionIn, now: datetime) -> Run:
    """Store a run for the group's devices that have the control; sensors are left out."""
    command = CommandName(action.command)
    devices = db.session.scalars(
        sa.select(Device)
        .where(Device.group_id == group.id, Device.supported_commands.contains([command]))
        .order_by(Device.series_id)
    ).all()
    if not any(is_command_supported(device, command, action.value) for device in devices):
        raise ApiError(422, "command_not_supported", f"No device in {group.name} has that setting.")
    run = Run(
        owner_id=group.home.owner_id,
        source=CommandSource.GROUP,
        name=group.name,
        automatic=False,
        started_at=now,
        steps=[
            RunStep(index=index, device=device, command=command, value=action.value)
            for index, device in enumerate(devices)
        ],
    )
    db.session.add(run)
    return run
