"""Changes a password, with the current one or with a mailed code."""

import hashlib
from datetime import datetime, timedelta

import sqlalchemy as sa

from airnook.accounts.codes import generate_code
from airnook.accounts.models import AuthSession, PasswordResetCode, User
from airnook.accounts.passwords import hash_password, verify_password
from airnook.accounts.schemas import PasswordResetIn
from airnook.accounts.sessions import find_user, revoke_sessions
from airnook.api.errors import ApiError, InvalidFieldError
from airnook.context import get_gateways
from airnook.database import db
from airnook.jobs import enqueue_job

RESET_CODE_LIFETIME = timedelta(minutes=30)
# A new request leaves earlier codes valid, so a stranger's requests cannot lock the user out;
# this bound keeps them from flooding the inbox.
MAX_VALID_RESET_CODES = 5

RESET_MAIL_BODY = """Enter this code in Airnook to choose a new password:

{code}

It works once, for 30 minutes. If you didn't ask for it, you can ignore this message.
"""


def hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()


def require_password(user: User, password: str, field: str) -> None:
    if not verify_password(password, user.password_hash):
        raise InvalidFieldError(field, "Wrong password")


def set_password(user: User, password: str, kept_session: AuthSession | None = None) -> None:
    """Store `password` and revoke the user's reset codes and every session but `kept_session`."""
    user.password_hash = hash_password(password)
    db.session.execute(sa.delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
    kept_ids = [kept_session.id] if kept_session else []
    revoke_sessions(AuthSession.user_id == user.id, AuthSession.id.not_in(kept_ids))


def send_reset_code(email: str, now: datetime) -> None:
    if get_gateways().mail_sender is None:
        message = "This server can't send e-mail. Ask the person who runs it to set up mail."
        raise ApiError(409, "mail_not_configured", message)
    user = find_user(email)
    if user is None:
        return
    valid_code_count = db.session.execute(
        sa.select(sa.func.count()).where(
            PasswordResetCode.user_id == user.id, PasswordResetCode.expires_at > now
        )
    ).scalar_one()
    if valid_code_count >= MAX_VALID_RESET_CODES:
        return
    code = generate_code()
    expires_at = now + RESET_CODE_LIFETIME
    db.session.add(
        PasswordResetCode(user_id=user.id, code_hash=hash_code(code), expires_at=expires_at)
    )
    enqueue_job("send_mail", email, "Your Airnook reset code", RESET_MAIL_BODY.format(code=code))


def reset_password(reset: PasswordResetIn, now: datetime) -> User:
    user_id = db.session.scalar(
        sa.delete(PasswordResetCode)
        .where(
            PasswordResetCode.user_id.in_(sa.select(User.id).where(User.email == reset.email)),
            PasswordResetCode.code_hash == hash_code(reset.code),
            PasswordResetCode.expires_at > now,
        )
        .returning(PasswordResetCode.user_id)
    )
    if user_id is None:
        raise InvalidFieldError("code", "That code is wrong or has expired.")
    user = db.session.get_one(User, user_id)
    set_password(user, reset.password)
    return user
