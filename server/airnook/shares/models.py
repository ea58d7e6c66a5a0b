from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from airnook.accounts.models import User
from airnook.database import Base, UuidPrimaryKey
from airnook.devices.models import Device


class ShareStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    REVOKED = "revoked"


OPEN_STATUSES = (ShareStatus.PENDING, ShareStatus.ACCEPTED)
IS_OPEN_SQL = sa.text("status IN ('pending', 'accepted')")


class Share(Base):
    __tablename__ = "shares"
    __table_args__ = (
        sa.Index(None, "device_id", "invitee_email", unique=True, postgresql_where=IS_OPEN_SQL),
        sa.Index(None, "device_id", "invitee_id", unique=True, postgresql_where=IS_OPEN_SQL),
        sa.CheckConstraint("invitee_id <> inviter_id", name="no_self_share"),
    )

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    inviter_id: Mapped[UUID] = mapped_column(sa.ForeignKey("users.id", ondelete="CASCADE"))
    invitee_email: Mapped[str]
    invitee_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[ShareStatus] = mapped_column(default=ShareStatus.PENDING)
    # Cleared once the code has been entered or the invite answered.
    code: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]

    device: Mapped[Device] = relationship()
    inviter: Mapped[User] = relationship(foreign_keys=[inviter_id])
    invitee: Mapped[User | None] = relationship(foreign_keys=[invitee_id])
