from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from airnook.accounts.codes import Code
from airnook.accounts.passwords import MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH, encode_password
from airnook.api.fields import (
    EmailAddress,
    Name,
    OptionalName,
    create_field_error,
    declare_patch_field,
)
from airnook.api.schemas import Schema
from airnook.homes.time_zones import TimeZone
from airnook.metrics.definitions import TemperatureUnit


def validate_new_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise create_field_error(f"Use a password of at least {MIN_PASSWORD_LENGTH} characters.")
    if len(encode_password(password)) > MAX_PASSWORD_BYTES:
        raise create_field_error(
            f"That password is too long. Use at most {MAX_PASSWORD_BYTES} letters, "
            "fewer with accents or emoji."
        )
    return password


NewPassword = Annotated[str, AfterValidator(validate_new_password)]


class SignupIn(Schema):
    email: EmailAddress
    password: NewPassword
    display_name: OptionalName = None
    time_zone: TimeZone | None = None
    invitation_code: Code | None = None


class LoginIn(Schema):
    email: EmailAddress
    password: str


class ResetCodeRequestIn(Schema):
    email: EmailAddress


class PasswordResetIn(Schema):
    email: EmailAddress
    code: Code
    password: NewPassword


class PasswordChangeIn(Schema):
    current_password: str
    new_password: NewPassword


class AccountDeletionIn(Schema):
    password: str


class UserPatch(Schema):
    display_name: Name = declare_patch_field()
    temperature_unit: TemperatureUnit = declare_patch_field()
    notify_alarm: bool = declare_patch_field()
    notify_offline: bool = declare_patch_field()
    notify_consumable: bool = declare_patch_field()
    notify_invite: bool = declare_patch_field()
    notify_outdoor: bool = declare_patch_field()


class UserOut(Schema):
    id: UUID
    email: str
    display_name: str
    created_at: datetime
    temperature_unit: TemperatureUnit
    notify_alarm: bool
    notify_offline: bool
    notify_consumable: bool
    notify_invite: bool
    notify_outdoor: bool


class SignInOut(Schema):
    token: str
    user: UserOut
