import logging

import pytest

from airnook.production.logs import RedactingFormatter
from tests.mqtt.support import create_settings

SECRET_KEY = "k" * 40
SETTINGS = create_settings(
    secret_key=SECRET_KEY,
    mqtt_url="mqtt://server:broker%2Fpassword@127.0.0.1:1",
    redis_url="redis://:redis-password@127.0.0.1:1",
)


def format_error(message):
    """Return the log text of an exception with `message`, as a library might log it."""
    exception_information = (OSError, OSError(message), None)
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": exception_information})
    return RedactingFormatter(SETTINGS).format(record)


@pytest.mark.parametrize(
    "secret",
    [
        SECRET_KEY,
        "broker%2Fpassword",
        "broker/password",
        "redis-password",
        "eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl",
    ],
)
def test_secret_is_redacted(secret):
    assert format_error(f"rejected {secret} today").endswith("OSError: rejected [redacted] today")


def test_credentials_of_any_url_are_redacted():
    assert format_error("https://ann:pw@example.com/a").endswith("https://[redacted]@example.com/a")
