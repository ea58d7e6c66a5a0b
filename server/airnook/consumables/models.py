from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from airnook.database import Base, UuidPrimaryKey


class Consumable(Base):
    __tablename__ = "consumables"
    __table_args__ = (
        sa.UniqueConstraint("device_id", "type"),
        sa.CheckConstraint("life_hours > 0", name="life_hours"),
    )

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[UUID] = mapped_column(sa.ForeignKey("devices.id", ondelete="CASCADE"))
    type: Mapped[str]
    life_hours: Mapped[int]
    used_hours: Mapped[float] = mapped_column(default=0)
    installed_at: Mapped[datetime]
    # The address from the device's description, and the owner's own, which takes precedence.
    default_buy_url: Mapped[str | None]
    custom_buy_url: Mapped[str | None]
    # The last value of the device's usage counter. Without one, running time counts.
    counter_hours: Mapped[float | None]
    counter_changed_at: Mapped[datetime | None]
    # The value of `DeviceState.running_hours` that `used_hours` already includes.
    counted_running_hours: Mapped[float]
    # Usage since `created_at`, across replacements. The daily average is its slope.
    total_hours: Mapped[float] = mapped_column(default=0)
    created_at: Mapped[datetime]
    # The lowest remaining percentage that this installation has been warned about.
    warned_percent: Mapped[int | None] = mapped_column(sa.SmallInteger)


class UsageSample(Base):
    """`Consumable.total_hours` at one time."""

    __tablename__ = "usage_samples"

    consumable_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("consumables.id", ondelete="CASCADE"), primary_key=True
    )
    at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    total_hours: Mapped[float]
