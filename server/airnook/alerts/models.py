from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from airnook.accounts.models import User
from airnook.database import Base, UuidPrimaryKey
from airnook.devices.models import Device
from airnook.metrics.definitions import Direction, Metric
from airnook.shares.models import Share


class AlertType(StrEnum):
    ALARM = "alarm"
    OFFLINE = "offline"
    CONSUMABLE = "consumable"
    INVITE = "invite"
    OUTDOOR = "outdoor"


def create_partial_index(name: str, column: str, condition: str) -> sa.Index:
    return sa.Index(f"ix_alerts_{name}", column, postgresql_where=sa.text(condition))


class Alert(Base):
    """One item in one user's Alerts tab."""

    __tablename__ = "alerts"
    __table_args__ = (
        sa.Index(None, "user_id", "created_at", "id"),
        sa.Index(None, "user_id", "type", "created_at", "id"),
        create_partial_index("unread", "user_id", "NOT read"),
        create_partial_index("uncleared", "cause_id", "cleared_at IS NULL"),
        create_partial_index("notification_due", "created_at", "notification_due"),
        create_partial_index("mail_due", "mail_due_at", "mail_due_at IS NOT NULL"),
        create_partial_index("home", "home_id", "home_id IS NOT NULL"),
        create_partial_index("share", "share_id", "share_id IS NOT NULL"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[AlertType]
    # The alarm rule, device, consumable or home whose recovery clears the alert.
    cause_id: Mapped[UUID | None]
    device_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    home_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey("homes.id", ondelete="CASCADE"))
    share_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey("shares.id", ondelete="CASCADE"))
    title: Mapped[str]
    message: Mapped[str]
    metric: Mapped[Metric | None]
    value: Mapped[float | None]
    threshold: Mapped[float | None]
    direction: Mapped[Direction | None]
    last_seen_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    read: Mapped[bool] = mapped_column(default=False)
    cleared_at: Mapped[datetime | None]
    notification_due: Mapped[bool]
    # Set for an alarm until a phone acknowledges it, the user reads it or it has been mailed.
    mail_due_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
    device: Mapped[Device | None] = relationship()
    share: Mapped[Share | None] = relationship()

    @property
    def device_name(self) -> str | None:
        return self.device.name if self.device else None
