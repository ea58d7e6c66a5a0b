import redis
import sqlalchemy as sa
from apiflask import APIBlueprint

from airnook.accounts.authentication import allow_anonymous
from airnook.accounts.signup import is_signup_open
from airnook.api.errors import ApiError
from airnook.context import get_gateways, get_settings
from airnook.database import db
from airnook.health.schemas import HealthOut, ServerOut

REDIS_TIMEOUT_SECONDS = 2

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
@blueprint.output(HealthOut)
def check_health() -> HealthOut:
    """Answer 200 when PostgreSQL and Redis do, otherwise 503."""
    db.session.execute(sa.select(1))
    try:
        with redis.Redis.from_url(
            get_settings().redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS
        ) as client:
            client.ping()
    except redis.RedisError:
        raise ApiError(503, "unavailable", "The server can't reach Redis.") from None
    return HealthOut(status="ok")


@blueprint.get("/server")
@allow_anonymous
@blueprint.output(ServerOut)
def get_server() -> ServerOut:
    """Identify this server and its optional features."""
    return ServerOut(
        product="airnook",
        signup_open=is_signup_open(),
        mail_enabled=get_gateways().mail_sender is not None,
    )
