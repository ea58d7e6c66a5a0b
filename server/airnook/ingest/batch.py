"""Stores one batch of device messages in one transaction."""

from collections.abc import Sequence

import sqlalchemy as sa

from airnook.clock import get_current_time
from airnook.database import commit_transaction, db
from airnook.gateways.device_cloud import DeviceDescription, DeviceMessage, DeviceReport
from airnook.ingest.registrations import (
    evict_excess_registrations,
    register_descriptions,
    store_unclaimed_reports,
)
from airnook.ingest.reports import store_reports

# Far below PostgreSQL's deadlock_timeout of 1 s: in a lock cycle the batch, which is retried,
# gives way before the user's request is aborted.
SET_LOCK_TIMEOUT = sa.text("SET LOCAL lock_timeout = '200ms'")


def ingest_messages(messages: Sequence[DeviceMessage]) -> None:
    """Store `messages` and commit. Storing the same messages again has no further effect."""
    now = get_current_time()
    descriptions = [message for message in messages if isinstance(message, DeviceDescription)]
    reports = [message for message in messages if isinstance(message, DeviceReport)]
    db.session.execute(SET_LOCK_TIMEOUT)
    has_new_registrations = register_descriptions(descriptions, now)
    store_unclaimed_reports(store_reports(reports, now), now)
    if has_new_registrations:
        evict_excess_registrations()
    commit_transaction()
