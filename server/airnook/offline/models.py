from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from airnook.database import Base


class IngestHeartbeat(Base):
    """How far one ingest partition can vouch for the silence of its devices."""

    __tablename__ = "ingest_heartbeats"

    partition_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    partition_count: Mapped[int]
    # Every message that reached the device cloud before this time is committed.
    caught_up_at: Mapped[datetime]
    # The end of the last outage, in which messages without delivery guarantee were lost.
    resumed_at: Mapped[datetime | None]
