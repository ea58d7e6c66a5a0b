from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from airnook.accounts.models import User
from airnook.database import Base, UuidPrimaryKey
from airnook.devices.capabilities import CommandName


class CommandStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class CommandSource(StrEnum):
    USER = "user"
    SCENARIO = "scenario"
    GROUP = "group"


class Command(Base):
    __tablename__ = "commands"
    __table_args__ = (
        sa.Index(None, "device_id", "sent_at", "id"),
        sa.Index(
            "ix_commands_pending", "device_id", postgresql_where=sa.text("status = 'pending'")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[UUID] = mapped_column(sa.ForeignKey("devices.id", ondelete="CASCADE"))
    command: Mapped[CommandName]
    value: Mapped[str]
    status: Mapped[CommandStatus] = mapped_column(default=CommandStatus.PENDING)
    sent_at: Mapped[datetime]
    source: Mapped[CommandSource]
    # For the source `user`, who sent it; otherwise the scenario's or group's name at that time.
    sender_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    source_name: Mapped[str | None]

    sender: Mapped[User | None] = relationship()
