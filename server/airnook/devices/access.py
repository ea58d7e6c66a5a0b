"""Who may access a device. Every route, event and alert gets its answer here."""

from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa

from airnook.accounts.models import User
from airnook.api.errors import ApiError, NotFoundError
from airnook.database import db
from airnook.devices.models import Device
from airnook.shares.models import Share, ShareStatus


class Role(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


# One row (device_id, user_id) for the owner and for each accepted member of every device.
DEVICE_ACCESS = sa.union_all(
    sa.select(Device.id.label("device_id"), Device.owner_id.label("user_id")),
    sa.select(Share.device_id, Share.invitee_id).where(Share.status == ShareStatus.ACCEPTED),
).subquery("device_access")


def get_role(user: User, owner_id: UUID) -> Role:
    return Role.OWNER if user.id == owner_id else Role.MEMBER


def require_owner(user: User, owner_id: UUID) -> None:
    if user.id != owner_id:
        raise ApiError(403, "owner_only", "Only the owner can do that.")


def select_accessible_devices(user_id: UUID) -> sa.Select[Device]:
    return (
        sa.select(Device)
        .join(DEVICE_ACCESS, DEVICE_ACCESS.c.device_id == Device.id)
        .where(DEVICE_ACCESS.c.user_id == user_id)
        .order_by(Device.series_id)
    )


def get_accessible_device(user: User, device_id: UUID) -> Device:
    device = db.session.scalar(select_accessible_devices(user.id).where(Device.id == device_id))
    if device is None:
        raise NotFoundError("device")
    return device


def get_owned_devices(user: User, device_ids: set[UUID]) -> dict[UUID, Device]:
    statement = select_accessible_devices(user.id).where(Device.id.in_(device_ids))
    devices = {device.id: device for device in db.session.scalars(statement)}
    if devices.keys() != device_ids:
        raise NotFoundError("device")
    for device in devices.values():
        require_owner(user, device.owner_id)
    return devices


def get_owned_device(user: User, device_id: UUID) -> Device:
    return get_owned_devices(user, {device_id})[device_id]
