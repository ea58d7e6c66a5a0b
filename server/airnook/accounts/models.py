from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from airnook.database import Base, UuidPrimaryKey
from airnook.metrics.definitions import TemperatureUnit


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str] = mapped_column(sa.String(30))
    temperature_unit: Mapped[TemperatureUnit] = mapped_column(default=TemperatureUnit.CELSIUS)
    notify_alarm: Mapped[bool] = mapped_column(default=True)
    notify_offline: Mapped[bool] = mapped_column(default=True)
    notify_consumable: Mapped[bool] = mapped_column(default=True)
    notify_invite: Mapped[bool] = mapped_column(default=True)
    notify_outdoor: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]


class AuthSession(Base):
    """One sign-in on one phone. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey("users.id", ondelete="CASCADE"), index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    socket_id: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(sa.ForeignKey("users.id", ondelete="CASCADE"), index=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
