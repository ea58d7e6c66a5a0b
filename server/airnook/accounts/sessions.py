"""Starts and revokes sign-ins."""

from datetime import datetime
from functools import partial

import sqlalchemy as sa

from airnook.accounts.authentication import issue_token
from airnook.accounts.models import AuthSession, User
from airnook.accounts.passwords import hash_password, verify_password
from airnook.accounts.schemas import SignInOut
from airnook.api.errors import ApiError
from airnook.database import db, run_after_commit
from airnook.realtime.server import disconnect_socket


def find_user(email: str) -> User | None:
    return db.session.scalar(sa.select(User).where(User.email == email))


def authenticate_user(email: str, password: str) -> User:
    user = find_user(email)
    if user is None:
        # Takes as long as a verification, so that timing does not reveal unknown addresses.
        hash_password("")
    if user is None or not verify_password(password, user.password_hash):
        raise ApiError(401, "wrong_credentials", "Wrong password or e-mail address", "password")
    return user


def start_session(user: User, now: datetime) -> SignInOut:
    return SignInOut(token=issue_token(AuthSession(user_id=user.id), now), user=user)


def revoke_sessions(*conditions: sa.ColumnElement[bool]) -> None:
    """Delete the matching sessions and close their sockets."""
    statement = sa.delete(AuthSession).where(*conditions).returning(AuthSession.socket_id)
    for socket_id in filter(None, db.session.scalars(statement).all()):
        run_after_commit(partial(disconnect_socket, socket_id))
