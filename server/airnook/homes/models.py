from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from airnook.accounts.models import User
from airnook.database import Base, UuidPrimaryKey


class Home(Base):
    __tablename__ = "homes"
    __table_args__ = (sa.CheckConstraint("(lat IS NULL) = (lon IS NULL)", name="location"),)

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str] = mapped_column(sa.String(30))
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    time_zone: Mapped[str]
    sensitive: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    owner: Mapped[User] = relationship()
