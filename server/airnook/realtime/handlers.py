"""Socket.IO connection handlers. Clients emit no events; they call the HTTP API."""

import logging

from flask import request
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import OperationalError

from airnook.database import commit_transaction
from airnook.realtime.connections import attach_socket, detach_socket
from airnook.realtime.server import socket_server

logger = logging.getLogger(__name__)


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


@socket_server.on("connect")
def handle_connect(auth: object = None) -> None:
    """Refuse with `unauthorized` (sign in again) or `unavailable` (retry later)."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        if not isinstance(token, str) or not attach_socket(token, get_socket_id()):
            raise SocketRefusedError("unauthorized")
        commit_transaction()
    except OperationalError as error:
        logger.error("Socket refused, database operation failed: %s", error.orig)
        raise SocketRefusedError("unavailable") from None


@socket_server.on("disconnect")
def handle_disconnect(reason: str) -> None:
    detach_socket(get_socket_id())
    commit_transaction()
