import sqlalchemy as sa

from airnook.accounts.models import AuthSession, User
from airnook.accounts.sessions import revoke_sessions
from airnook.database import db
from airnook.devices.access import select_accessible_devices
from airnook.devices.deletion import delete_device
from airnook.realtime.events import Resource, queue_user_changes
from airnook.shares.models import Share


def delete_account(user: User) -> None:
    """Delete the user's devices and invites; foreign keys take everything else with the user."""
    for device in db.session.scalars(select_accessible_devices(user.id)).all():
        if device.owner_id == user.id:
            delete_device(device)
        else:
            queue_user_changes([device.owner_id], Resource.DEVICES, Resource.SHARES)
    revoke_sessions(AuthSession.user_id == user.id)
    db.session.execute(
        sa.delete(Share).where(Share.invitee_email == user.email, Share.invitee_id.is_(None))
    )
    db.session.execute(sa.delete(User).where(User.id == user.id))
