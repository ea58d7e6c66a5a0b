from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from airnook.database import Base


class Forecast(Base):
    """The last forecast for one `Cell`."""

    __tablename__ = "forecasts"

    lat: Mapped[float] = mapped_column(primary_key=True)
    lon: Mapped[float] = mapped_column(primary_key=True)
    # `ForecastHour` values, as msgspec serializes them.
    hours: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    fetched_at: Mapped[datetime | None]
    last_fetch_failed: Mapped[bool] = mapped_column(default=False)
    next_fetch_at: Mapped[datetime]
    # The user whose request added the cell, for the limit on cells per user.
    requester_id: Mapped[UUID | None] = mapped_column(
        sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
    )


class OutdoorWarning(Base):
    """Exists for the length of one episode of unhealthy air at a home, in the cell `lat`, `lon`."""

    __tablename__ = "outdoor_warnings"

    home_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("homes.id", ondelete="CASCADE"), primary_key=True
    )
    lat: Mapped[float]
    lon: Mapped[float]
