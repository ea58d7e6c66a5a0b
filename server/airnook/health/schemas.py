from typing import Literal

from airnook.api.schemas import Schema


class HealthOut(Schema):
    status: Literal["ok"]


class ServerOut(Schema):
    """`signupOpen` is false when signing up needs an invitation code."""

    product: Literal["airnook"]
    signup_open: bool
    mail_enabled: bool
