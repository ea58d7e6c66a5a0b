"""A device's row is the mutex for its state, alarm rules and consumables.

Writers take it first, in the order of `series_id`, and read the dependent rows afterwards.
"""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

import sqlalchemy as sa

from airnook.bulk import match_any
from airnook.database import db
from airnook.devices.models import Device


def select_for_lock(*columns: Any, skip_locked: bool = False) -> sa.Select[Any]:
    return (
        sa.select(*columns)
        .order_by(Device.series_id)
        .with_for_update(of=Device, key_share=True, skip_locked=skip_locked)
        .execution_options(autoflush=False)
    )


def lock_devices(device_ids: Iterable[UUID]) -> None:
    db.session.execute(select_for_lock(Device.id).where(match_any(Device.id, device_ids)))
