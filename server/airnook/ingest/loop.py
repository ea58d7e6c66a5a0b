"""The ingest process: receive a batch, commit it, acknowledge it."""

import logging
import signal
import threading
from collections.abc import Sequence
from datetime import datetime

from flask import Flask
from sqlalchemy.exc import DataError, DBAPIError, IntegrityError

from airnook.clock import get_current_time
from airnook.context import get_gateways
from airnook.database import commit_transaction, db
from airnook.garbage_collection import tune_garbage_collector
from airnook.gateways.device_cloud import DeviceMessage
from airnook.ingest.batch import ingest_messages
from airnook.offline.heartbeat import HEARTBEAT_INTERVAL, record_heartbeat
from airnook.throttled_logging import log_throttled

logger = logging.getLogger(__name__)

RECEIVE_TIMEOUT_SECONDS = 1
MIN_RETRY_DELAY_SECONDS = 0.02
MAX_RETRY_DELAY_SECONDS = 2


def is_database_failure(error: Exception) -> bool:
    """Tell an outage, a lock conflict or a wrong schema from an error in the messages."""
    return isinstance(error, DBAPIError) and not isinstance(error, DataError | IntegrityError)


def ingest_isolating_errors(messages: Sequence[DeviceMessage], is_retry: bool = False) -> None:
    """Store `messages`, bisecting a failed batch until only the faulty messages are dropped."""
    try:
        ingest_messages(messages)
    except Exception as error:
        if is_database_failure(error):
            raise
        db.session.rollback()
        if len(messages) > 1:
            middle = len(messages) // 2
            ingest_isolating_errors(messages[:middle])
            ingest_isolating_errors(messages[middle:])
        elif not is_retry:
            # A constraint can also fail once because of a concurrent delete.
            ingest_isolating_errors(messages, is_retry=True)
        else:
            log_throttled(
                logger, "Dropped a message from %.200r: %.300r", messages[0].address, error
            )


class IngestLoop:
    def __init__(self, app: Flask) -> None:
        self.app = app
        self.stop_event = threading.Event()
        self.last_heartbeat_at: datetime | None = None

    def process_next_batch(self) -> None:
        """Retry through database failures; a batch is acknowledged only once it is committed."""
        with self.app.app_context():
            device_cloud = get_gateways().device_cloud
        batch = device_cloud.receive_batch(RECEIVE_TIMEOUT_SECONDS)
        received_at = get_current_time()
        retry_delay = MIN_RETRY_DELAY_SECONDS
        while not self.stop_event.is_set():
            try:
                with self.app.app_context():
                    if batch.messages:
                        ingest_isolating_errors(batch.messages)
                    if batch.is_caught_up:
                        self.record_heartbeat_if_due(received_at)
            except DBAPIError as error:
                log_throttled(logger, "Retrying a batch after a database failure: %s", error.orig)
                self.stop_event.wait(retry_delay)
                retry_delay = min(2 * retry_delay, MAX_RETRY_DELAY_SECONDS)
            else:
                device_cloud.acknowledge_batch()
                return

    def record_heartbeat_if_due(self, caught_up_at: datetime) -> None:
        last_time = self.last_heartbeat_at
        if last_time is None or abs(caught_up_at - last_time) >= HEARTBEAT_INTERVAL:
            record_heartbeat(caught_up_at)
            commit_transaction()
            self.last_heartbeat_at = caught_up_at


def run_ingest(app: Flask) -> None:
    """Process batches until SIGINT or SIGTERM."""
    loop = IngestLoop(app)
    tune_garbage_collector()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: loop.stop_event.set())
    while not loop.stop_event.is_set():
        loop.process_next_batch()
