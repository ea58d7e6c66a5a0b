from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from airnook.commands.models import Command, CommandSource
from airnook.database import Base, UuidPrimaryKey
from airnook.devices.capabilities import CommandName
from airnook.devices.models import Device


class RunStatus(StrEnum):
    RUNNING = "running"
    FINISHED = "finished"


class StepStatus(StrEnum):
    DONE = "done"
    OFFLINE = "offline"
    FAILED = "failed"
    UNSUPPORTED = "unsupported"


class RunStep(Base):
    __tablename__ = "run_steps"

    run_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("runs.id", ondelete="CASCADE"), primary_key=True
    )
    index: Mapped[int] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    command: Mapped[CommandName]
    value: Mapped[str]
    command_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey("commands.id", ondelete="SET NULL"), index=True
    )
    # None until the step has a result.
    status: Mapped[StepStatus | None]

    device: Mapped[Device] = relationship(lazy="joined", innerjoin=True)
    sent_command: Mapped[Command | None] = relationship(lazy="joined")


class Run(Base):
    """One execution of a scenario (steps in order) or of a group action (all steps at once)."""

    __tablename__ = "runs"
    __table_args__ = (
        sa.Index(None, "scenario_id", "started_at"),
        sa.Index("ix_runs_running", "started_at", postgresql_where=sa.text("status = 'running'")),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    scenario_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey("scenarios.id", ondelete="CASCADE")
    )
    source: Mapped[CommandSource]
    name: Mapped[str]
    automatic: Mapped[bool]
    status: Mapped[RunStatus] = mapped_column(default=RunStatus.RUNNING)
    started_at: Mapped[datetime]

    steps: Mapped[list[RunStep]] = relationship(
        order_by=RunStep.index, lazy="selectin", cascade="all, delete-orphan", passive_deletes=True
    )
