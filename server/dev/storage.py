"""Checks, creates and resets the dev database and its Redis keys."""

import redis
import sqlalchemy as sa
from sqlalchemy.exc import OperationalError

from airnook.database import build_engine_url
from airnook.settings import Settings
from dev.fake_device_cloud import DevCommandError


def prepare_redis(settings: Settings, reset: bool) -> None:
    try:
        with redis.Redis.from_url(settings.redis_url, socket_connect_timeout=3) as client:
            client.ping()
            for key in client.scan_iter(f"*{settings.redis_key_prefix}*") if reset else ():
                client.delete(key)
    except redis.RedisError as error:
        message = f"Cannot reach Redis: start it, or set REDIS_URL. ({error})"
        raise DevCommandError(message) from None


def prepare_database(settings: Settings, reset: bool) -> None:
    url = build_engine_url(settings.database_url)
    engine = sa.create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=sa.NullPool,
        connect_args={"connect_timeout": 3},
    )
    try:
        connection = engine.connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        message = f"Cannot reach PostgreSQL: start it, or set DATABASE_URL. ({reason})"
        raise DevCommandError(message) from None
    with connection:
        quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
        if reset:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
        lookup = sa.text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(lookup, {"name": url.database}):
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
