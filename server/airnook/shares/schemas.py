from datetime import datetime
from uuid import UUID

from pydantic import RootModel

from airnook.accounts.codes import Code
from airnook.api.fields import EmailAddress
from airnook.api.schemas import Schema
from airnook.shares.models import Share, ShareStatus


class ShareIn(Schema):
    invitee_email: EmailAddress


class InvitationCodeIn(Schema):
    code: Code


class ShareOut(Schema):
    """`inviteeId` and `inviteeName` are null until the invite is accepted."""

    id: UUID
    device_id: UUID
    home_id: UUID
    inviter_id: UUID
    invitee_email: str
    invitee_id: UUID | None
    invitee_name: str | None
    status: ShareStatus
    code: str | None
    created_at: datetime


class ShareListOut(RootModel[list[ShareOut]]):
    pass


def serialize_share(share: Share) -> ShareOut:
    member = share.invitee if share.status is ShareStatus.ACCEPTED else None
    return ShareOut(
        id=share.id,
        device_id=share.device_id,
        home_id=share.device.home_id,
        inviter_id=share.inviter_id,
        # A code can be entered under another address; the owner must see who really has access.
        invitee_email=member.email if member else share.invitee_email,
        invitee_id=member and member.id,
        invitee_name=member and member.display_name,
        status=share.status,
        code=share.code,
        created_at=share.created_at,
    )
