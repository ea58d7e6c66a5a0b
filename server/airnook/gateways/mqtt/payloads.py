"""Checks for what devices send. The `parse_` functions return None for an invalid value."""

import logging
from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any, TypeVar

from pydantic_core import from_json

from airnook.throttled_logging import log_throttled

logger = logging.getLogger(__name__)

MAX_PAYLOAD_BYTES = 16 * 1024
MAX_NAME_LENGTH = 60
# Excludes NaN, the infinities and integers too large for a float.
MAX_MAGNITUDE = 1e15
# A clock that was never set starts in 1970 or 2000.
EARLIEST_CLOCK_TIME = datetime(2001, 1, 1, tzinfo=UTC)

Choice = TypeVar("Choice")


class InvalidMessageError(Exception):
    """A whole message is unusable. The text is a constant, and so can key the log's throttle."""


def decode_json(payload: bytes, max_bytes: int) -> object:
    """Accept a bare `NaN`, as firmware prints it, so that only that value is lost."""
    if len(payload) > max_bytes:
        raise InvalidMessageError(f"the payload exceeds {max_bytes} bytes")
    try:
        return from_json(payload, allow_inf_nan=True, cache_strings="keys")
    except ValueError as error:
        raise InvalidMessageError("the payload is not valid JSON") from error


def decode_json_object(payload: bytes) -> dict[str, Any]:
    document = decode_json(payload, MAX_PAYLOAD_BYTES)
    if not isinstance(document, dict):
        raise InvalidMessageError("the payload is not a JSON object")
    return document


def log_invalid_value(serial: str, field: str, value: object) -> None:
    """Log a dropped value. None is the normal way to report nothing, and is not logged."""
    if value is not None:
        log_throttled(
            logger, "Dropped an invalid value of device %s: %.60r is %.60r", serial, field, value
        )


def parse_number(value: object) -> float | None:
    # Exact types, because `bool` is a subclass of `int`.
    if (type(value) is float or type(value) is int) and -MAX_MAGNITUDE < value < MAX_MAGNITUDE:
        return float(value)
    return None


def parse_boolean(value: object) -> bool | None:
    return value if isinstance(value, bool) else None


def parse_choice(value: object, choices: Mapping[str, Choice]) -> Choice | None:
    return choices.get(value) if isinstance(value, str) else None


def parse_name(value: object) -> str | None:
    """Return short, printable text. That excludes NUL, which PostgreSQL cannot store."""
    name = " ".join(value.split()) if isinstance(value, str) else ""
    return name if 0 < len(name) <= MAX_NAME_LENGTH and name.isprintable() else None


def parse_time(value: object) -> datetime | None:
    """Return an ISO 8601 time with an offset, in UTC."""
    if not isinstance(value, str):
        return None
    try:
        moment = datetime.fromisoformat(value)
        return moment.astimezone(UTC) if moment.tzinfo and moment >= EARLIEST_CLOCK_TIME else None
    except (ValueError, OverflowError):
        return None


def coerce_to_dict(value: object) -> dict[str, Any]:
    return value if isinstance(value, dict) else {}


def coerce_to_list(value: object) -> list[Any]:
    return value if isinstance(value, list) else []
