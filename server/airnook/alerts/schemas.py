from datetime import datetime
from uuid import UUID

from airnook.alerts.models import AlertType
from airnook.api.pagination import PageQuery
from airnook.api.schemas import Schema
from airnook.metrics.definitions import Direction, Metric
from airnook.shares.models import ShareStatus


class AlertShareOut(Schema):
    id: UUID
    status: ShareStatus


class AlertOut(Schema):
    """`metric`, `value`, `threshold` and `direction` describe an alarm, in SI units.

    `lastSeenAt` is set for an offline alert.
    """

    id: UUID
    user_id: UUID
    type: AlertType
    device_id: UUID | None
    device_name: str | None
    home_id: UUID | None
    share: AlertShareOut | None
    title: str
    message: str
    metric: Metric | None
    value: float | None
    threshold: float | None
    direction: Direction | None
    last_seen_at: datetime | None
    created_at: datetime
    read: bool
    cleared_at: datetime | None


class AlertPageQuery(PageQuery):
    type: AlertType | None = None


class AlertPageOut(Schema):
    items: list[AlertOut]
    next_cursor: str | None


class UnreadCountOut(Schema):
    """Counting stops at 100."""

    count: int
