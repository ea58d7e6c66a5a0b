"""The Socket.IO server. Processes without sockets emit through its Redis queue."""

from flask import Flask
from flask_socketio import SocketIO

from airnook.api.limits import MAX_BODY_BYTES
from airnook.settings import Settings

socket_server = SocketIO()


def init_socket_server(app: Flask, settings: Settings) -> None:
    socket_server.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode="gevent",
        transports=["websocket"],
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}:socketio",
        max_http_buffer_size=MAX_BODY_BYTES,
        # Clients authenticate with a token, never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )


def disconnect_socket(socket_id: str) -> None:
    """Close a socket, whichever web process holds it."""
    socket_server.server.disconnect(socket_id, namespace="/")  # type: ignore[attr-defined]
