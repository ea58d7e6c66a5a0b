"""Bearer tokens. Every route requires one unless it is marked with `allow_anonymous`."""

from collections.abc import Callable
from datetime import datetime, timedelta
from typing import TypeVar, cast
from uuid import UUID

from flask import Flask, g, request
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import Key, PyJWTError

from airnook.accounts.models import AuthSession, User
from airnook.api.errors import ApiError
from airnook.database import db

TOKEN_LIFETIME = timedelta(days=30)

ANONYMOUS_VIEWS: set[Callable[..., object]] = set()

View = TypeVar("View", bound=Callable[..., object])


def allow_anonymous(view: View) -> View:
    """Exempt `view` from authentication. Must be the first decorator below the route."""
    ANONYMOUS_VIEWS.add(view)
    return view


def issue_token(auth_session: AuthSession, now: datetime) -> str:
    """Return a new token for `auth_session` and extend the session to the token's expiry."""
    auth_session.expires_at = now + TOKEN_LIFETIME
    db.session.add(auth_session)
    db.session.flush()
    token: str = create_access_token(str(auth_session.id), expires_delta=TOKEN_LIFETIME)
    return token


def find_auth_session(token: str) -> AuthSession | None:
    """Return the session of `token`, or None if it is malformed, expired or revoked."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        return None
    return db.session.get(AuthSession, UUID(claims["sub"]))


def get_current_auth_session() -> AuthSession:
    return cast(AuthSession, g.auth_session)


def get_current_user() -> User:
    return get_current_auth_session().user


def init_authentication(app: Flask) -> None:
    key = Key.from_secret(app.config["SECRET_KEY"].encode(), "HS256")
    app.config["JWT_SECRET_KEY"] = key
    JWTManager(app)

    @app.before_request
    def authenticate_request() -> None:
        if request.endpoint is None or app.view_functions[request.endpoint] in ANONYMOUS_VIEWS:
            return
        credentials = request.authorization
        token = credentials.token if credentials and credentials.type == "bearer" else None
        g.auth_session = find_auth_session(token) if token else None
        if g.auth_session is None:
            raise ApiError(401, "unauthorized", "You've been signed out. Sign in again.")
