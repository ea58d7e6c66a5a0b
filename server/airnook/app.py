"""The application factory."""

import importlib
import pkgutil
from pathlib import Path

from apiflask import APIFlask
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from airnook.accounts.authentication import init_authentication
from airnook.api.errors import init_error_handling
from airnook.api.json_provider import StrictJsonProvider
from airnook.api.limits import MAX_BODY_BYTES
from airnook.api.rate_limits import init_rate_limits
from airnook.context import Gateways
from airnook.database import build_engine_url, db
from airnook.jobs import create_celery
from airnook.realtime.server import init_socket_server
from airnook.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def register_features(app: APIFlask) -> None:
    """Import each feature package's models and tasks, and register its routes."""
    for package in pkgutil.iter_modules([str(Path(__file__).parent)]):
        for module in pkgutil.iter_modules([str(Path(__file__).parent / package.name)]):
            if module.name in {"models", "tasks", "routes", "handlers"}:
                imported = importlib.import_module(f"airnook.{package.name}.{module.name}")
                if module.name == "routes":
                    app.register_blueprint(imported.blueprint)


def create_app(settings: Settings, gateways: Gateways) -> APIFlask:
    app = APIFlask("airnook", enable_openapi=False, static_folder=None)
    app.json = StrictJsonProvider(app)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=build_engine_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {"options": "-c timezone=UTC -c jit=off", "connect_timeout": 5},
        },
    )
    app.extensions["settings"] = settings
    app.extensions["gateways"] = gateways

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    init_error_handling(app)
    init_authentication(app)
    init_rate_limits(app, settings)
    register_features(app)
    app.extensions["celery"] = create_celery(app, settings)
    init_socket_server(app, settings)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app
