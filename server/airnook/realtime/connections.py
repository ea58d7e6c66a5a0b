"""Records which socket belongs to which sign-in."""

from functools import partial

import sqlalchemy as sa

from airnook.accounts.authentication import find_auth_session
from airnook.accounts.models import AuthSession
from airnook.database import db, run_after_commit
from airnook.notifications.push import resend_unacknowledged_notifications
from airnook.realtime.server import disconnect_socket


def attach_socket(token: str, socket_id: str) -> bool:
    """Make `socket_id` the one socket of the token's session; return False for a bad token."""
    auth_session = find_auth_session(token)
    if auth_session is None:
        return False
    if auth_session.socket_id:
        run_after_commit(partial(disconnect_socket, auth_session.socket_id))
    auth_session.socket_id = socket_id
    resend_unacknowledged_notifications(auth_session)
    return True


def detach_socket(socket_id: str) -> None:
    db.session.execute(
        sa.update(AuthSession).where(AuthSession.socket_id == socket_id).values(socket_id=None)
    )
