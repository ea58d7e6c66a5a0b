"""Accepts, declines and revokes shares."""

from uuid import UUID

import sqlalchemy as sa

from airnook.accounts.models import User
from airnook.alerts.models import Alert
from airnook.alerts.service import delete_alerts_of_former_members
from airnook.api.errors import ApiError, NotFoundError
from airnook.database import db
from airnook.devices.locking import lock_devices
from airnook.devices.models import Device
from airnook.devices.schemas import DeviceRemovedOut
from airnook.realtime.events import Resource, queue_user_changes, queue_user_events
from airnook.shares.models import OPEN_STATUSES, Share, ShareStatus

MAX_MEMBERS_PER_DEVICE = 10


def lock_open_share(*conditions: sa.ColumnElement[bool]) -> Share:
    """Return the matching pending or accepted share, with its device locked."""
    lock_devices(db.session.scalars(sa.select(Share.device_id).where(*conditions)))
    share = db.session.scalar(
        sa.select(Share).where(Share.status.in_(OPEN_STATUSES), *conditions).with_for_update()
    )
    if share is None:
        raise NotFoundError("invitation")
    return share


def lock_received_share(user: User, share_id: UUID) -> Share:
    return lock_open_share(Share.id == share_id, Share.invitee_id == user.id)


def require_free_member_slot(device: Device) -> None:
    member_count = db.session.execute(
        sa.select(sa.func.count()).where(
            Share.device_id == device.id, Share.status == ShareStatus.ACCEPTED
        )
    ).scalar_one()
    if member_count >= MAX_MEMBERS_PER_DEVICE:
        message = f"{device.name} is already shared with {MAX_MEMBERS_PER_DEVICE} people."
        raise ApiError(409, "member_limit_reached", message)


def set_share_status(share: Share, status: ShareStatus) -> None:
    share.status, share.code = status, None
    db.session.execute(sa.update(Alert).where(Alert.share_id == share.id).values(read=True))
    queue_user_changes([share.inviter_id], Resource.SHARES, Resource.DEVICES)
    if share.invitee_id:
        queue_user_changes([share.invitee_id], Resource.ALERTS, Resource.HOMES, Resource.DEVICES)


def accept_share(share: Share) -> None:
    if share.status is ShareStatus.PENDING:
        require_free_member_slot(share.device)
        set_share_status(share, ShareStatus.ACCEPTED)


def decline_share(share: Share) -> None:
    if share.status is ShareStatus.ACCEPTED:
        raise ApiError(409, "already_accepted", "You've already accepted this invitation.")
    set_share_status(share, ShareStatus.DECLINED)


def revoke_share(share: Share) -> None:
    """End the share, and remove the invitee's alerts about it and its device."""
    if share.invitee_id:
        db.session.execute(
            sa.delete(Alert).where(
                Alert.user_id == share.invitee_id,
                (Alert.device_id == share.device_id) | (Alert.share_id == share.id),
            )
        )
        removal = DeviceRemovedOut(device_id=share.device_id)
        queue_user_events("deviceRemoved", [(share.invitee_id, removal)])
    set_share_status(share, ShareStatus.REVOKED)
    delete_alerts_of_former_members(share.device.home)
