from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from airnook.api.fields import create_field_error
from airnook.api.schemas import Schema
from airnook.consumables.buy_urls import normalize_buy_url


def validate_buy_url(text: str | None) -> str | None:
    if text is None or not text.strip():
        return None
    url = normalize_buy_url(text)
    if url is None:
        raise create_field_error("Enter a web address that starts with https://")
    return url


class ConsumablePatch(Schema):
    """A null or empty `buyUrl` restores the address that the device names."""

    buy_url: Annotated[str | None, AfterValidator(validate_buy_url)]


class ConsumableOut(Schema):
    """`low` is true at 10 % remaining or less."""

    id: UUID
    device_id: UUID
    type: str
    life_hours: int
    used_hours: float
    installed_at: datetime
    buy_url: str | None
    remaining_percent: float
    remaining_days: int
    low: bool
