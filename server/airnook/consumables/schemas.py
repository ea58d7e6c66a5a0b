from datetime import datetime
from uuid import UUID

from airnook.api.schemas import Schema


class ConsumableOut(Schema):
    id: UUID
    device_id: UUID
    type: str
    life_hours: int
    used_hours: float
    installed_at: datetime
    buy_url: str | None
    remaining_percent: float
    remaining_days: int
    low: bool
