from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from airnook.alerts.models import Alert
from airnook.database import Base, UuidPrimaryKey


class Notification(Base):
    """A notification for one phone, kept until that phone acknowledges it."""

    __tablename__ = "notifications"

    id: Mapped[UuidPrimaryKey]
    auth_session_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    alert_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("alerts.id", ondelete="CASCADE"), index=True
    )
    body: Mapped[str]
    created_at: Mapped[datetime]
    sent_at: Mapped[datetime | None] = mapped_column(index=True)

    alert: Mapped[Alert] = relationship(lazy="joined", innerjoin=True)
