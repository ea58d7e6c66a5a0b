from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from airnook.alarms.models import AlarmRule
from airnook.database import Base, UuidPrimaryKey
from airnook.devices.capabilities import CommandName
from airnook.homes.models import Home


class TriggerType(StrEnum):
    MANUAL = "manual"
    TIME = "time"
    METRIC = "metric"


class ScenarioIcon(StrEnum):
    SLEEP = "sleep"
    MORNING = "morning"
    AWAY = "away"
    HOME = "home"
    COOKING = "cooking"
    CLEAN = "clean"
    WORK = "work"
    PETS = "pets"
    BABY = "baby"
    MAGIC = "magic"


class ScenarioAction(Base):
    __tablename__ = "scenario_actions"

    id: Mapped[UuidPrimaryKey]
    scenario_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("scenarios.id", ondelete="CASCADE"), index=True
    )
    index: Mapped[int]
    device_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    command: Mapped[CommandName]
    value: Mapped[str]


class Scenario(Base):
    __tablename__ = "scenarios"

    id: Mapped[UuidPrimaryKey]
    home_id: Mapped[UUID] = mapped_column(sa.ForeignKey("homes.id", ondelete="CASCADE"), index=True)
    name: Mapped[str] = mapped_column(sa.String(30))
    icon: Mapped[ScenarioIcon]
    enabled: Mapped[bool]
    trigger_type: Mapped[TriggerType]
    time: Mapped[str | None] = mapped_column(sa.String(5))
    weekdays: Mapped[list[int] | None] = mapped_column(ARRAY(sa.SmallInteger))
    # Set only while a time trigger is enabled.
    next_run_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]

    home: Mapped[Home] = relationship(lazy="joined", innerjoin=True)
    trigger_rule: Mapped[AlarmRule | None] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )
    actions: Mapped[list[ScenarioAction]] = relationship(
        order_by=ScenarioAction.index, cascade="all, delete-orphan", passive_deletes=True
    )
