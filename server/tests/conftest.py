from datetime import UTC, datetime, timedelta

import flask_migrate
import pytest
import time_machine

from airnook.app import create_app
from airnook.context import Gateways
from airnook.database import Base, db
from airnook.realtime.server import socket_server
from airnook.settings import Settings
from dev.temporary_services import (
    REDIS_URL,
    create_temporary_database,
    create_temporary_redis_prefix,
    delete_redis_keys,
)
from tests.support.accounts import ApiClient, sign_up
from tests.support.fakes import FakeDeviceCloud, FakeMailSender, FakePushSender, SocketRecorder

START_TIME = datetime(2027, 1, 11, 12, 0, tzinfo=UTC)


def create_fake_gateways():
    return Gateways(FakeDeviceCloud(), FakePushSender(), FakeMailSender(), weather_source=None)


@pytest.fixture(scope="session")
def migrated_app():
    with create_temporary_database() as database_url, create_temporary_redis_prefix() as prefix:
        settings = Settings(
            database_url=database_url,
            redis_url=REDIS_URL,
            redis_key_prefix=prefix,
            secret_key="test-secret-" * 4,
            signup_enabled=True,
            rate_limits_enabled=True,
            trusted_proxy_count=1,
            bcrypt_rounds=4,
        )
        app = create_app(settings, create_fake_gateways())
        app.extensions["celery"].conf.task_always_eager = True
        with app.app_context():
            flask_migrate.upgrade()
        yield app


@pytest.fixture
def clock():
    """A stopped clock; `clock.shift(seconds)` and `clock.move_to(time)` move it."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def sockets(monkeypatch, migrated_app):
    recorder = SocketRecorder()
    monkeypatch.setattr(socket_server, "emit", recorder.emit)
    monkeypatch.setattr(socket_server.server, "disconnect", recorder.disconnect)
    return recorder


@pytest.fixture
def app(migrated_app, monkeypatch, clock, sockets):
    """The application with empty tables and new fakes. Enqueued jobs run at once."""
    settings = migrated_app.extensions["settings"]
    monkeypatch.setitem(migrated_app.extensions, "settings", settings.model_copy())
    monkeypatch.setitem(migrated_app.extensions, "gateways", create_fake_gateways())
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    delete_redis_keys(settings.redis_key_prefix)


@pytest.fixture
def settings(app):
    return app.extensions["settings"]


@pytest.fixture
def gateways(app):
    return app.extensions["gateways"]


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def owner(app):
    return sign_up(app, "owner@example.com", displayName="Olive")


@pytest.fixture
def other_user(app):
    return sign_up(app, "other@example.com", displayName="Max")


@pytest.fixture
def run_job(app):
    """Return a function that runs the Celery task of the given name."""
    return lambda name: app.extensions["celery"].tasks[name].apply(throw=True)


@pytest.fixture
def advance_clock(clock):
    """Return a function that moves the clock forward by `timedelta` keywords."""
    return lambda **duration: clock.shift(timedelta(**duration))
