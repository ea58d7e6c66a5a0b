"""Creates invites and brings them to the invitee's Alerts."""

from datetime import datetime

import sqlalchemy as sa

from airnook.accounts.codes import generate_code
from airnook.accounts.models import User
from airnook.accounts.sessions import find_user
from airnook.alerts.models import Alert, AlertType
from airnook.alerts.service import AlertDraft, create_alerts
from airnook.api.errors import ApiError, InvalidFieldError
from airnook.api.limits import MAX_PENDING_INVITES_PER_DEVICE, require_below_limit
from airnook.database import db
from airnook.devices.locking import lock_devices
from airnook.devices.models import Device
from airnook.jobs import enqueue_job
from airnook.realtime.events import Resource, queue_user_changes
from airnook.shares.membership import require_free_member_slot
from airnook.shares.models import OPEN_STATUSES, Share, ShareStatus

INVITE_MAIL_BODY = """{inviter_name} ({inviter_email}) wants to share “{device_name}” with you \
in Airnook.

If you already have an account with this address, accept the invitation in the Alerts tab.
Otherwise, enter this code when you create your account:

{code}

The code works once. If you don't know the sender, you can ignore this message.
"""


def has_open_share(device: Device, *conditions: sa.ColumnElement[bool]) -> bool:
    share_exists = sa.exists().where(
        Share.device_id == device.id, Share.status.in_(OPEN_STATUSES), *conditions
    )
    return bool(db.session.scalar(share_exists.select()))


def create_invite_alert(share: Share, invitee: User, now: datetime) -> None:
    inviter_name = share.inviter.display_name
    draft = AlertDraft(
        AlertType.INVITE,
        title=f"Invitation from {inviter_name}",
        message=f"{inviter_name} wants to share “{share.device.name}”",
        created_at=now,
        share=share,
    )
    create_alerts([(draft, invitee)], now)


def create_invite(owner: User, device: Device, email: str, now: datetime) -> Share:
    if email == owner.email:
        raise InvalidFieldError("inviteeEmail", "That's your own address.")
    lock_devices([device.id])
    if has_open_share(device, (Share.invitee_email == email) | Share.invitee.has(email=email)):
        raise ApiError(
            409, "already_invited", "You've already invited this person.", "inviteeEmail"
        )
    require_free_member_slot(device)
    require_below_limit(
        (Share.device_id == device.id) & (Share.status == ShareStatus.PENDING),
        MAX_PENDING_INVITES_PER_DEVICE,
        "open invitations for a device",
    )

    invitee = find_user(email)
    share = Share(
        device=device,
        inviter=owner,
        invitee=invitee,
        invitee_email=email,
        code=generate_code(),
        created_at=now,
    )
    db.session.add(share)
    if invitee:
        create_invite_alert(share, invitee, now)
    if invitee is None or invitee.notify_invite:
        body = INVITE_MAIL_BODY.format(
            inviter_name=owner.display_name,
            inviter_email=owner.email,
            device_name=device.name,
            code=share.code,
        )
        enqueue_job("send_mail", email, f"{owner.display_name} invited you to Airnook", body)
    queue_user_changes([owner.id], Resource.SHARES)
    return share


def find_invite_by_code(code: str, field: str) -> Share:
    """Return the pending invite, locked so that the code works only once."""
    share = db.session.scalar(sa.select(Share).where(Share.code == code).with_for_update())
    if share is None:
        raise InvalidFieldError(field, "That code is wrong or has already been used.")
    return share


def redeem_invite(share: Share, user: User, now: datetime) -> None:
    """Use up the code and make `user` the invitee. The invite still has to be accepted."""
    if user.id == share.inviter_id:
        raise InvalidFieldError("code", "That's your own invitation. Pass the code on instead.")
    if has_open_share(share.device, Share.invitee_id == user.id, Share.id != share.id):
        raise InvalidFieldError("code", "You've already been invited to this device.")
    share.code = None
    queue_user_changes([share.inviter_id], Resource.SHARES)
    if share.invitee_id == user.id:
        return
    if share.invitee_id:
        db.session.execute(sa.delete(Alert).where(Alert.share_id == share.id))
        queue_user_changes([share.invitee_id], Resource.ALERTS)
    share.invitee = user
    create_invite_alert(share, user, now)
