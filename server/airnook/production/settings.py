"""The settings that only production needs, and the refusal to start without valid ones."""

from typing import Self
from urllib.parse import urlsplit

from pydantic import Field, ValidationError, field_validator, model_validator
from pydantic_core import ErrorDetails

from airnook.settings import Settings


class ProductionSettings(Settings):
    mqtt_url: str = Field(pattern=r"^mqtts?://", repr=False)
    zigbee2mqtt_base_topic: str = Field(
        default="zigbee2mqtt", pattern=r"^[^#+/$][^#+/]*(/[^#+/]+)*$"
    )

    @field_validator("mqtt_url", "redis_url", "smtp_url")
    @classmethod
    def validate_network_location(cls, url: str | None) -> str | None:
        if url is not None and not has_valid_network_location(url):
            raise ValueError("needs a host and a numeric port; percent-encode the password")
        return url

    @model_validator(mode="after")
    def validate_combinations(self) -> Self:
        if self.smtp_url and "@" not in (self.mail_sender or ""):
            raise ValueError("MAIL_SENDER must be an e-mail address when SMTP_URL is set")
        if self.ingest_partition_index >= self.ingest_partition_count:
            raise ValueError("INGEST_PARTITION_INDEX must be less than INGEST_PARTITION_COUNT")
        return self


def has_valid_network_location(url: str) -> bool:
    # The error of `urlsplit` quotes the URL, which holds a password, so it is not passed on.
    try:
        parts = urlsplit(url)
        return bool(parts.hostname) and parts.port != 0
    except ValueError:
        return False


def describe_error(error: ErrorDetails) -> str:
    message = error["msg"].removeprefix("Value error, ")
    if not error["loc"]:
        return message
    variable = str(error["loc"][0]).upper()
    if error["type"] == "missing":
        return f"{variable} is not set"
    if error["type"] == "too_short":
        return f"{variable} must have at least {error['ctx']['min_length']} characters"
    return f"{variable}: {message}"


def describe_invalid_settings(error: ValidationError) -> str:
    return f"Invalid configuration: {'; '.join(map(describe_error, error.errors()))}"


def load_settings() -> ProductionSettings:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        raise SystemExit(describe_invalid_settings(error)) from None
