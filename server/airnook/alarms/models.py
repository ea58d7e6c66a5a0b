from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from airnook.database import Base, UuidPrimaryKey
from airnook.metrics.definitions import Direction, Metric


class AlarmRule(Base):
    """A threshold and its state. With `scenario_id` it starts that scenario instead of alerting."""

    __tablename__ = "alarm_rules"
    __table_args__ = (
        sa.Index(
            None,
            "device_id",
            "metric",
            unique=True,
            postgresql_where=sa.text("scenario_id IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    scenario_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey("scenarios.id", ondelete="CASCADE"), unique=True
    )
    metric: Mapped[Metric]
    threshold: Mapped[float]
    direction: Mapped[Direction]
    enabled: Mapped[bool]
    consecutive_count: Mapped[int] = mapped_column(sa.SmallInteger, default=0)
    active: Mapped[bool] = mapped_column(default=False)
    last_fired_at: Mapped[datetime | None]
    peak_value: Mapped[float | None]
