from typing import Annotated
from uuid import UUID

from pydantic import Field

from airnook.alerts.models import AlertType
from airnook.api.schemas import Schema


class NotificationOut(Schema):
    """`type` and `alertId` are null for a test notification."""

    id: UUID
    title: str
    body: str
    type: AlertType | None
    alert_id: UUID | None
    device_id: UUID | None


class PushTokenIn(Schema):
    push_token: Annotated[str, Field(pattern=r"^[!-~]{8,255}$")]
