from datetime import datetime, timedelta

from airnook.context import get_settings
from airnook.database import db
from airnook.offline.models import IngestHeartbeat

HEARTBEAT_INTERVAL = timedelta(seconds=5)
MIN_OUTAGE_DURATION = timedelta(minutes=1)


def record_heartbeat(caught_up_at: datetime) -> None:
    settings = get_settings()
    heartbeat = db.session.get(IngestHeartbeat, settings.ingest_partition_index)
    if heartbeat is None:
        heartbeat = IngestHeartbeat(partition_index=settings.ingest_partition_index)
    elif caught_up_at - heartbeat.caught_up_at > MIN_OUTAGE_DURATION:
        heartbeat.resumed_at = caught_up_at
    heartbeat.partition_count = settings.ingest_partition_count
    heartbeat.caught_up_at = caught_up_at
    db.session.add(heartbeat)
