import sqlalchemy as sa

from airnook.accounts.models import AuthSession
from airnook.database import db
from airnook.notifications.schemas import NotificationOut
from airnook.realtime.server import socket_server


class SocketPushSender:
    """Push without a vendor: the notification travels over the phone's own open socket."""

    def send_notification(self, push_token: str, notification: NotificationOut) -> None:
        socket_id = db.session.scalar(
            sa.select(AuthSession.socket_id).where(AuthSession.push_token == push_token)
        )
        if socket_id:
            socket_server.emit("notification", notification.model_dump(mode="json"), to=socket_id)
