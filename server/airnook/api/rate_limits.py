"""Rate limits. Every key is the caller's address or account, never the targeted account."""

from ipaddress import IPv6Address, ip_address, ip_network

from flask import Flask, request
from flask_limiter import Limiter

from airnook.accounts.authentication import get_current_user
from airnook.settings import Settings

PASSWORD_ATTEMPT_LIMIT = "15/minute;150/hour"
SIGNUP_LIMIT = "20/hour"
CODE_REQUEST_LIMIT = "10/hour"
CODE_ATTEMPT_LIMIT = "20/hour"
INVITE_LIMIT = "50/hour"
FAILED_CLAIM_LIMIT = "20/hour"


def get_client_key() -> str:
    """Return the client's address; for IPv6 its /64 network, which one subscriber controls."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return str(address)


def get_user_key() -> str:
    return str(get_current_user().id)


limiter = Limiter(get_client_key)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_ENABLED=settings.rate_limits_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
        RATELIMIT_HEADERS_ENABLED=True,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
