"""The dev entry: builds the application with the stand-ins."""

import os

from apiflask import APIFlask

from airnook.app import create_app
from airnook.context import Gateways
from airnook.notifications.socket_push_sender import SocketPushSender
from airnook.settings import Settings
from dev import control_routes, weather
from dev.fake_device_cloud import FakeDeviceCloud
from dev.mailbox import ConsoleMailSender


def load_dev_settings() -> Settings:
    return Settings(
        database_url=os.environ.get("DATABASE_URL", "postgresql:///airnook_dev"),
        redis_url=os.environ.get("REDIS_URL", "redis://localhost:6379/0"),
        redis_key_prefix=os.environ.get("REDIS_KEY_PREFIX", "airnook_dev:"),
        secret_key="development-only-secret-key-of-airnook",
        signup_enabled=True,
        bcrypt_rounds=6,
    )


def create_dev_app() -> APIFlask:
    settings = load_dev_settings()
    gateways = Gateways(
        device_cloud=FakeDeviceCloud(settings),
        push_sender=SocketPushSender(),
        mail_sender=ConsoleMailSender(settings),
        weather_source=weather.FakeWeatherSource(),
    )
    app = create_app(settings, gateways)
    app.register_blueprint(control_routes.blueprint)
    app.register_blueprint(weather.blueprint)
    return app
