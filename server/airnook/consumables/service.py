"""Creates, replaces and serializes consumables."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import sqlalchemy as sa

from airnook.accounts.models import User
from airnook.alerts.service import clear_alerts
from airnook.api.errors import NotFoundError
from airnook.bulk import match_any
from airnook.consumables.buy_urls import normalize_buy_url
from airnook.consumables.estimates import (
    AVERAGE_WINDOW,
    LOW_PERCENT,
    calculate_daily_hours,
    calculate_remaining_days,
    calculate_remaining_percent,
)
from airnook.consumables.models import Consumable, UsageSample
from airnook.consumables.schemas import ConsumableOut
from airnook.consumables.usage import count_running_time
from airnook.database import db
from airnook.devices.access import select_accessible_devices
from airnook.devices.locking import select_for_lock
from airnook.devices.models import Device
from airnook.gateways.device_cloud import ConsumableDescription
from airnook.realtime.events import Resource, queue_device_changes


def build_consumable_out(consumable: Consumable, daily_hours: float) -> ConsumableOut:
    used_hours, life_hours = consumable.used_hours, consumable.life_hours
    remaining_percent = calculate_remaining_percent(used_hours, life_hours)
    return ConsumableOut(
        id=consumable.id,
        device_id=consumable.device_id,
        type=consumable.type,
        life_hours=life_hours,
        used_hours=used_hours,
        installed_at=consumable.installed_at,
        buy_url=consumable.custom_buy_url or consumable.default_buy_url,
        remaining_percent=remaining_percent,
        remaining_days=calculate_remaining_days(used_hours, life_hours, daily_hours),
        low=remaining_percent <= LOW_PERCENT,
    )


def serialize_consumables(
    devices: Sequence[Device], now: datetime
) -> dict[UUID, list[ConsumableOut]]:
    """Return each device's consumables by device id, in one query."""
    window_start = (
        sa.select(UsageSample.at, UsageSample.total_hours)
        .where(UsageSample.consumable_id == Consumable.id, UsageSample.at <= now - AVERAGE_WINDOW)
        .order_by(UsageSample.at.desc())
        .limit(1)
        .lateral()
    )
    consumables: dict[UUID, list[ConsumableOut]] = {device.id: [] for device in devices}
    for consumable, start_time, start_hours in db.session.execute(
        sa.select(
            Consumable,
            sa.func.coalesce(window_start.c.at, Consumable.created_at),
            sa.func.coalesce(window_start.c.total_hours, 0),
        )
        .select_from(Consumable)
        .outerjoin(window_start, sa.true())
        .where(match_any(Consumable.device_id, consumables))
        .order_by(Consumable.type)
    ):
        daily_hours = calculate_daily_hours(consumable.total_hours - start_hours, now - start_time)
        consumables[consumable.device_id].append(build_consumable_out(consumable, daily_hours))
    return consumables


def synchronize_consumables(
    device: Device, descriptions: Sequence[ConsumableDescription], now: datetime
) -> None:
    """Make the device's consumables match `descriptions`, keeping the usage of those that stay."""
    statement = sa.select(Consumable).where(Consumable.device_id == device.id)
    unmatched = {consumable.type: consumable for consumable in db.session.scalars(statement)}
    for description in descriptions:
        consumable = unmatched.pop(description.type, None) or Consumable(
            device_id=device.id,
            type=description.type,
            installed_at=now,
            created_at=now,
            counted_running_hours=device.state.running_hours,
        )
        consumable.life_hours = description.life_hours
        consumable.default_buy_url = normalize_buy_url(description.buy_url or "")
        db.session.add(consumable)
    clear_alerts({consumable.id: now for consumable in unmatched.values()})
    for consumable in unmatched.values():
        db.session.delete(consumable)


def lock_accessible_consumable(user: User, consumable_id: UUID) -> tuple[Consumable, Device]:
    device_id = sa.select(Consumable.device_id).where(Consumable.id == consumable_id)
    is_its_device = Device.id == device_id.scalar_subquery()
    device = db.session.scalar(select_accessible_devices(user.id).where(is_its_device))
    if device is not None:
        db.session.execute(select_for_lock(Device.id).where(is_its_device))
        if consumable := db.session.get(Consumable, consumable_id):
            return consumable, device
    raise NotFoundError("part")


def replace_consumable(consumable: Consumable, now: datetime) -> None:
    count_running_time(Consumable.id == consumable.id)
    db.session.refresh(consumable)
    consumable.used_hours, consumable.installed_at, consumable.warned_percent = 0, now, None
    clear_alerts({consumable.id: now})
    queue_device_changes(consumable.device_id, Resource.DEVICES)


def set_buy_url(consumable: Consumable, buy_url: str | None) -> None:
    consumable.custom_buy_url = buy_url
    queue_device_changes(consumable.device_id, Resource.DEVICES)


def serialize_consumable(consumable: Consumable, device: Device, now: datetime) -> ConsumableOut:
    consumables = serialize_consumables([device], now)[device.id]
    return next(item for item in consumables if item.id == consumable.id)
