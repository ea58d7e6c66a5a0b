"""The application factory."""

from pathlib import Path

from apiflask import APIFlask
from flask import Response, request
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from airnook.accounts.authentication import init_authentication
from airnook.api.errors import init_error_handling
from airnook.api.json_provider import StrictJsonProvider
from airnook.api.limits import MAX_BODY_BYTES
from airnook.api.rate_limits import init_rate_limits
from airnook.context import Gateways
from airnook.database import build_engine_url, db
from airnook.features import register_features
from airnook.jobs import create_celery
from airnook.realtime.server import init_socket_server
from airnook.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# The default `random_page_cost` assumes spinning disks, and scans whole tables for small batches.
SESSION_OPTIONS = "-c timezone=UTC -c jit=off -c random_page_cost=1.1"


def forbid_caching(response: Response) -> Response:
    """Keep tokens and household data out of the phones' HTTP caches, which outlive a sign-out."""
    response.cache_control.no_store = True
    return response


def end_read_transaction(response: Response) -> Response:
    """Commit after a read: psycopg discards its prepared statements on every rollback."""
    if request.method == "GET" and response.status_code == 200:
        db.session.commit()
    return response


def create_app(settings: Settings, gateways: Gateways) -> APIFlask:
    app = APIFlask("airnook", enable_openapi=False)
    app.json = StrictJsonProvider(app)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=build_engine_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {"options": SESSION_OPTIONS, "connect_timeout": 5},
        },
    )
    app.extensions["settings"] = settings
    app.extensions["gateways"] = gateways

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    app.after_request(forbid_caching)
    app.after_request(end_read_transaction)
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
