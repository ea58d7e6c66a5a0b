from typing import Protocol

from airnook.notifications.schemas import NotificationOut


class PushSender(Protocol):
    def send_notification(self, push_token: str, notification: NotificationOut) -> None:
        """Send `notification` to the phone that registered `push_token`, if it is reachable."""
