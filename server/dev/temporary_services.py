"""Throwaway databases and Redis keys on the servers that the environment names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import redis
import sqlalchemy as sa

from airnook.database import build_engine_url

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///airnook_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database and drop it afterwards."""
    name = f"airnook_test_{uuid4().hex[:12]}"
    admin_url = build_engine_url(DATABASE_URL).set(database="postgres")
    engine = sa.create_engine(admin_url, isolation_level="AUTOCOMMIT", poolclass=sa.NullPool)
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name}")
    try:
        yield sa.make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def create_temporary_redis_prefix() -> Iterator[str]:
    """Yield a new key prefix and delete its keys afterwards."""
    prefix = f"airnook-test-{uuid4().hex[:12]}"
    try:
        yield prefix
    finally:
        delete_redis_keys(prefix)


def delete_redis_keys(prefix: str) -> None:
    with redis.Redis.from_url(REDIS_URL) as client:
        for key in client.scan_iter(f"*{prefix}*", count=1000):
            client.delete(key)
