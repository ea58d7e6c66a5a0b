from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from airnook.database import Base, UuidPrimaryKey
from airnook.homes.models import Home


class Group(Base):
    __tablename__ = "groups"

    id: Mapped[UuidPrimaryKey]
    home_id: Mapped[UUID] = mapped_column(sa.ForeignKey("homes.id", ondelete="CASCADE"), index=True)
    name: Mapped[str] = mapped_column(sa.String(20))
    created_at: Mapped[datetime]

    home: Mapped[Home] = relationship()
