from datetime import datetime

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from airnook.accounts.models import User
from airnook.accounts.passwords import hash_password
from airnook.accounts.schemas import SignupIn
from airnook.api.errors import ApiError
from airnook.context import get_settings
from airnook.database import db
from airnook.homes.models import Home
from airnook.shares.invites import find_invite_by_code, redeem_invite

FIRST_ACCOUNT_LOCK_ID = 1


def is_signup_open() -> bool:
    return get_settings().signup_enabled or not db.session.scalar(sa.exists(User.id).select())


def require_open_signup() -> None:
    # Serializes the check, so that two concurrent requests cannot both be the first account.
    db.session.execute(sa.select(sa.func.pg_advisory_xact_lock(FIRST_ACCOUNT_LOCK_ID)))
    if not is_signup_open():
        message = "This server is by invitation only. Enter the code from your invitation."
        raise ApiError(403, "invitation_required", message, "invitationCode")


def create_account(signup: SignupIn, now: datetime) -> User:
    """Create the user and their first home, and hand them the invite that their code names."""
    password_hash = hash_password(signup.password)
    invite = None
    if signup.invitation_code:
        invite = find_invite_by_code(signup.invitation_code, field="invitationCode")
    else:
        require_open_signup()

    user = db.session.scalar(
        insert(User)
        .values(
            email=signup.email,
            password_hash=password_hash,
            display_name=signup.display_name or signup.email.partition("@")[0][:30],
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ApiError(409, "email_in_use", "This e-mail address is already in use", "email")

    time_zone = signup.time_zone or "UTC"
    db.session.add(Home(owner_id=user.id, name="My home", time_zone=time_zone, created_at=now))
    if invite:
        redeem_invite(invite, user, now)
    return user
