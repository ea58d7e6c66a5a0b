from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from airnook.database import Base, UuidPrimaryKey
from airnook.devices.capabilities import DeviceKind, Mode
from airnook.gateways.device_cloud import DeviceAddress, DeviceProtocol
from airnook.homes.models import Home


class DeviceRegistration(Base):
    """A device that has described itself to the device cloud, and so can be claimed."""

    __tablename__ = "device_registrations"

    normalized_serial: Mapped[str] = mapped_column(primary_key=True)
    protocol: Mapped[DeviceProtocol]
    serial: Mapped[str]
    # A `DeviceDescription` and a `DeviceReport`, as msgspec serializes them.
    description: Mapped[dict[str, Any]] = mapped_column(JSONB)
    latest_report: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    updated_at: Mapped[datetime] = mapped_column(index=True)


class DeviceState(Base):
    """The part of a device that changes with every report. Only ingest writes it."""

    __tablename__ = "device_states"
    # Free space in each page lets the constant updates stay heap-only.
    __table_args__ = ({"postgresql_with": {"fillfactor": 50}},)

    device_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    # When the server received the newest report, and that report's own time.
    last_seen_at: Mapped[datetime | None]
    last_report_at: Mapped[datetime | None]
    state_reported_at: Mapped[datetime | None]
    power: Mapped[bool | None]
    mode: Mapped[Mode | None]
    fan_speed: Mapped[int | None] = mapped_column(sa.SmallInteger)
    wearing: Mapped[bool | None]
    running_since: Mapped[datetime | None]
    # Time online with the power on, since the claim.
    running_hours: Mapped[float] = mapped_column(default=0)
    # Metric name to [value, Unix time in seconds]. JSONB would be converted with every report.
    latest_readings: Mapped[dict[str, list[float]]] = mapped_column(sa.JSON, default=dict)
    # The last reported usage counters, so that a report that repeats them touches no consumable.
    usage_counters: Mapped[dict[str, float]] = mapped_column(sa.JSON, default=dict)
    offline_alerted: Mapped[bool] = mapped_column(default=False)
    # The ingest partition that stored the last report.
    partition_index: Mapped[int] = mapped_column(sa.SmallInteger, default=0)


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    # The compact key under which readings and rollups are stored.
    series_id: Mapped[int] = mapped_column(sa.Identity(), unique=True)
    normalized_serial: Mapped[str] = mapped_column(unique=True)
    protocol: Mapped[DeviceProtocol]
    serial: Mapped[str] = mapped_column(unique=True)
    owner_id: Mapped[UUID] = mapped_column(sa.ForeignKey("users.id"), index=True)
    home_id: Mapped[UUID] = mapped_column(sa.ForeignKey("homes.id"), index=True)
    group_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey("groups.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str] = mapped_column(sa.String(30))
    room: Mapped[str | None] = mapped_column(sa.String(30))
    model: Mapped[str]
    kind: Mapped[DeviceKind]
    metrics: Mapped[list[str]] = mapped_column(ARRAY(sa.Text))
    supported_commands: Mapped[list[str]] = mapped_column(ARRAY(sa.Text))
    supported_modes: Mapped[list[str]] = mapped_column(ARRAY(sa.Text))
    requires_polling: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    home: Mapped[Home] = relationship(lazy="joined", innerjoin=True)
    state: Mapped[DeviceState] = relationship(
        lazy="joined", innerjoin=True, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def address(self) -> DeviceAddress:
        return DeviceAddress(self.protocol, self.serial)
