from uuid import UUID

import sqlalchemy as sa
from apiflask import APIBlueprint, EmptySchema
from sqlalchemy.orm import joinedload

from airnook.accounts.authentication import get_current_user
from airnook.api.rate_limits import CODE_ATTEMPT_LIMIT, INVITE_LIMIT, get_user_key, limiter
from airnook.clock import get_current_time
from airnook.database import commit_transaction, db
from airnook.devices.access import get_accessible_device, get_owned_device
from airnook.shares import invites, membership
from airnook.shares.models import OPEN_STATUSES, Share
from airnook.shares.schemas import (
    InvitationCodeIn,
    ShareIn,
    ShareListOut,
    ShareOut,
    serialize_share,
)

blueprint = APIBlueprint("shares", __name__)


@blueprint.get("/devices/<uuid:device_id>/shares")
@blueprint.output(ShareListOut)
def list_shares(device_id: UUID) -> ShareListOut:
    """List the device's members and pending invites."""
    device = get_owned_device(get_current_user(), device_id)
    shares = db.session.scalars(
        sa.select(Share)
        .where(Share.device_id == device.id, Share.status.in_(OPEN_STATUSES))
        .options(joinedload(Share.invitee))
        .order_by(Share.created_at, Share.invitee_email)
    )
    return ShareListOut([serialize_share(share) for share in shares])


@blueprint.post("/devices/<uuid:device_id>/shares")
@limiter.limit(INVITE_LIMIT, key_func=get_user_key)
@blueprint.input(ShareIn, arg_name="body")
@blueprint.output(ShareOut, status_code=201)
def create_share(device_id: UUID, body: ShareIn) -> ShareOut:
    """Invite an address. The answer is the same whether or not it has an account."""
    user = get_current_user()
    device = get_owned_device(user, device_id)
    share = invites.create_invite(user, device, body.invitee_email, get_current_time())
    commit_transaction()
    return serialize_share(share)


@blueprint.delete("/devices/<uuid:device_id>/membership")
@blueprint.output(EmptySchema, status_code=204)
def leave_device(device_id: UUID) -> str:
    """Give up the caller's access to a device that was shared with them."""
    user = get_current_user()
    device = get_accessible_device(user, device_id)
    share = membership.lock_open_share(Share.device_id == device.id, Share.invitee_id == user.id)
    membership.revoke_share(share)
    commit_transaction()
    return ""


@blueprint.post("/shares/redeem")
@limiter.limit(CODE_ATTEMPT_LIMIT, key_func=get_user_key)
@blueprint.input(InvitationCodeIn, arg_name="body")
@blueprint.output(ShareOut)
def redeem_code(body: InvitationCodeIn) -> ShareOut:
    """Put the invite that a code names into the caller's Alerts."""
    share = invites.find_invite_by_code(body.code, field="code")
    invites.redeem_invite(share, get_current_user(), get_current_time())
    commit_transaction()
    return serialize_share(share)


@blueprint.post("/shares/<uuid:share_id>/accept")
@blueprint.output(ShareOut)
def accept_share(share_id: UUID) -> ShareOut:
    share = membership.lock_received_share(get_current_user(), share_id)
    membership.accept_share(share)
    commit_transaction()
    return serialize_share(share)


@blueprint.post("/shares/<uuid:share_id>/decline")
@blueprint.output(ShareOut)
def decline_share(share_id: UUID) -> ShareOut:
    share = membership.lock_received_share(get_current_user(), share_id)
    membership.decline_share(share)
    commit_transaction()
    return serialize_share(share)


@blueprint.delete("/shares/<uuid:share_id>")
@blueprint.output(EmptySchema, status_code=204)
def revoke_share(share_id: UUID) -> str:
    """End a share or cancel an invite, as its inviter or its invitee."""
    user = get_current_user()
    is_party = (Share.inviter_id == user.id) | (Share.invitee_id == user.id)
    membership.revoke_share(membership.lock_open_share(Share.id == share_id, is_party))
    commit_transaction()
    return ""
