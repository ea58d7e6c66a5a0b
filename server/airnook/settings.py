"""Configuration, read from environment variables."""

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class Settings(BaseSettings):
    # Validation errors must not echo their input: most of these values hold credentials.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "airnook"
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)

    smtp_url: str | None = Field(default=None, pattern=r"^smtps?://", repr=False)
    mail_sender: str | None = None
    weather_source_url: HttpUrl | None = None

    signup_enabled: bool = False
    rate_limits_enabled: bool = True
    trusted_proxy_count: int = Field(default=0, ge=0)
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    raw_retention_days: int = Field(default=90, ge=31)

    ingest_partition_count: int = Field(default=1, ge=1)
    ingest_partition_index: int = Field(default=0, ge=0)
