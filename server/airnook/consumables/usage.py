"""Counts the usage of consumables and warns when they run out. Callers hold the device locks."""

import math
from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

import sqlalchemy as sa

from airnook.alerts.models import AlertType
from airnook.alerts.service import AlertDraft, create_device_alerts
from airnook.bulk import match_any
from airnook.consumables.estimates import (
    LOW_PERCENT,
    calculate_remaining_percent,
    get_due_warning_percent,
)
from airnook.consumables.models import Consumable
from airnook.database import db
from airnook.devices.models import Device, DeviceState
from airnook.realtime.events import Resource, ResourcesChangedOut, queue_device_events

# A report's time, and its usage counters by consumable type.
CounterReport = tuple[datetime, Mapping[str, float]]


def get_remaining_percent(consumable: Consumable) -> float:
    return calculate_remaining_percent(consumable.used_hours, consumable.life_hours)


def apply_counter(consumable: Consumable, counter_hours: float, at: datetime) -> None:
    is_outdated = consumable.counter_changed_at is not None and at < consumable.counter_changed_at
    if is_outdated or counter_hours == consumable.counter_hours:
        return
    if consumable.counter_hours is None:
        consumable.used_hours = counter_hours
    elif counter_hours > consumable.counter_hours:
        consumable.used_hours += counter_hours - consumable.counter_hours
        consumable.total_hours += counter_hours - consumable.counter_hours
    consumable.counter_hours, consumable.counter_changed_at = counter_hours, at


def apply_counters(counters: Mapping[UUID, Sequence[CounterReport]], now: datetime) -> None:
    """Apply each device's reported counters, in order."""
    if not counters:
        return
    changed_device_ids = set()
    statement = sa.select(Consumable).where(match_any(Consumable.device_id, counters))
    consumables = db.session.scalars(statement).all()
    for consumable in consumables:
        previous_percent = round(get_remaining_percent(consumable))
        for at, hours_by_type in counters[consumable.device_id]:
            if consumable.type in hours_by_type:
                apply_counter(consumable, hours_by_type[consumable.type], at)
        if round(get_remaining_percent(consumable)) != previous_percent:
            changed_device_ids.add(consumable.device_id)
    queue_consumable_changes(changed_device_ids | send_due_warnings(consumables, now))


def count_running_time(condition: sa.ColumnElement[bool]) -> None:
    """Add new running time to the consumables without a counter that match `condition`."""
    new_hours = DeviceState.running_hours - Consumable.counted_running_hours
    db.session.execute(
        sa.update(Consumable)
        .where(condition, Consumable.counter_hours.is_(None))
        .where(DeviceState.device_id == Consumable.device_id, new_hours > 0)
        .values(
            used_hours=Consumable.used_hours + new_hours,
            total_hours=Consumable.total_hours + new_hours,
            counted_running_hours=DeviceState.running_hours,
        )
        .execution_options(synchronize_session=False)
    )


def warn_about_low_consumables(condition: sa.ColumnElement[bool], now: datetime) -> None:
    statement = sa.select(Consumable).where(
        condition,
        Consumable.used_hours * 100 >= Consumable.life_hours * (100 - LOW_PERCENT),
        Consumable.warned_percent.is_distinct_from(0),
    )
    queue_consumable_changes(send_due_warnings(db.session.scalars(statement).all(), now))


def build_warning(consumable: Consumable, device_name: str, now: datetime) -> AlertDraft:
    remaining_percent = get_remaining_percent(consumable)
    if remaining_percent > 0:
        title = f"{consumable.type} is running low"
        message = f"{device_name} has {max(1, math.floor(remaining_percent + 0.5))}% left"
    else:
        title, message = f"{consumable.type} needs replacing", f"{device_name} has 0% left"
    return AlertDraft(
        type=AlertType.CONSUMABLE,
        title=title,
        message=message,
        created_at=now,
        cause_id=consumable.id,
        device_id=consumable.device_id,
    )


def send_due_warnings(consumables: Sequence[Consumable], now: datetime) -> set[UUID]:
    """Create the warnings that are due, and return the ids of the devices concerned."""
    due_consumables = []
    for consumable in consumables:
        level = get_due_warning_percent(
            get_remaining_percent(consumable), consumable.warned_percent
        )
        if level is not None:
            consumable.warned_percent = level
            due_consumables.append(consumable)
    device_ids = {consumable.device_id for consumable in due_consumables}
    if device_ids:
        statement = sa.select(Device.id, Device.name).where(match_any(Device.id, device_ids))
        names = {row.id: row.name for row in db.session.execute(statement)}
        drafts = [build_warning(item, names[item.device_id], now) for item in due_consumables]
        create_device_alerts(drafts, now)
    return device_ids


def queue_consumable_changes(device_ids: set[UUID]) -> None:
    payload = ResourcesChangedOut(resources=[Resource.DEVICES])
    queue_device_events("resourcesChanged", [(device_id, payload) for device_id in device_ids])
