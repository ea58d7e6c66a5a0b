"""Keeps the descriptions that make devices claimable, and the latest report of unclaimed ones."""

import logging
from collections.abc import Iterable, Sequence
from datetime import datetime

import msgspec
import sqlalchemy as sa

from airnook.alarms.service import synchronize_rules
from airnook.bulk import match_any
from airnook.consumables.service import synchronize_consumables
from airnook.database import db
from airnook.devices.locking import select_for_lock
from airnook.devices.models import Device, DeviceRegistration
from airnook.devices.serials import normalize_serial
from airnook.gateways.device_cloud import DeviceDescription, DeviceMessage, DeviceReport
from airnook.ingest.reports import store_reports
from airnook.ingest.validation import (
    get_report_time,
    get_valid_counters,
    get_valid_readings,
    is_valid_description,
)
from airnook.realtime.events import Resource, queue_device_changes
from airnook.throttled_logging import log_throttled

logger = logging.getLogger(__name__)

MAX_UNCLAIMED_COUNT = 10_000


def get_description(registration: DeviceRegistration) -> DeviceDescription:
    return msgspec.convert(registration.description, DeviceDescription)


def get_latest_report(registration: DeviceRegistration) -> DeviceReport | None:
    if registration.latest_report is None:
        return None
    return msgspec.convert(registration.latest_report, DeviceReport)


def lock_registrations(messages: Iterable[DeviceMessage]) -> dict[str, DeviceRegistration]:
    serials = {normalize_serial(message.address.serial) for message in messages}
    registrations = db.session.scalars(
        sa.select(DeviceRegistration)
        .where(match_any(DeviceRegistration.normalized_serial, serials))
        .order_by(DeviceRegistration.normalized_serial)
        .with_for_update()
    )
    return {registration.normalized_serial: registration for registration in registrations}


def is_own_message(registration: DeviceRegistration, message: DeviceMessage) -> bool:
    """Tell the registered device from another whose serial normalizes to the same text."""
    address = message.address
    if (registration.protocol, registration.serial) == (address.protocol, address.serial):
        return True
    log_throttled(
        logger, "Dropped a message from %.200r: it collides with %r", address, registration.serial
    )
    return False


def is_changed_description(
    registration: DeviceRegistration, description: DeviceDescription
) -> bool:
    return is_own_message(registration, description) and description != get_description(
        registration
    )


def apply_description(device: Device, description: DeviceDescription, now: datetime) -> None:
    device.model = description.model
    device.kind = description.kind
    device.metrics = list(description.metrics)
    device.supported_commands = list(description.supported_commands)
    device.supported_modes = list(description.supported_modes)
    device.requires_polling = description.requires_polling
    synchronize_rules(device, now)
    synchronize_consumables(device, description.consumables, now)


def update_claimed_devices(descriptions: dict[str, DeviceDescription], now: datetime) -> None:
    is_described = match_any(Device.serial, (item.address.serial for item in descriptions.values()))
    db.session.execute(select_for_lock(Device.id).where(is_described))
    for device in db.session.scalars(sa.select(Device).where(is_described)).all():
        description = descriptions[device.normalized_serial]
        removed_metrics = set(device.metrics) - set(description.metrics)
        device.state.latest_readings = {
            metric: reading
            for metric, reading in device.state.latest_readings.items()
            if metric not in removed_metrics
        }
        device.state.usage_counters = {}
        apply_description(device, description, now)
        queue_device_changes(device.id, Resource.DEVICES, Resource.ALARM_RULES)


def evict_excess_registrations() -> None:
    """Keep `MAX_UNCLAIMED_COUNT` unclaimed registrations, preferring devices that report."""
    serial = DeviceRegistration.normalized_serial
    excess_serials = (
        sa.select(serial)
        .where(~sa.exists().where(Device.normalized_serial == serial))
        .order_by(DeviceRegistration.latest_report.is_(None), DeviceRegistration.updated_at.desc())
        .offset(MAX_UNCLAIMED_COUNT)
    )
    evicted_serials = db.session.scalars(
        sa.delete(DeviceRegistration)
        .where(serial.in_(excess_serials))
        .returning(serial)
        .execution_options(synchronize_session=False)
    ).all()
    if evicted_serials:
        log_throttled(logger, "Evicted %d excess unclaimed registrations", len(evicted_serials))


def register_descriptions(descriptions: Sequence[DeviceDescription], now: datetime) -> bool:
    """Store the valid descriptions, and return whether any registered a new serial."""
    valid_descriptions = list(filter(is_valid_description, descriptions))
    if invalid_count := len(descriptions) - len(valid_descriptions):
        log_throttled(logger, "Dropped %d invalid device descriptions", invalid_count)
    if not valid_descriptions:
        return False
    registrations = lock_registrations(valid_descriptions)
    known_count = len(registrations)
    changed_descriptions = {}
    for description in valid_descriptions:
        serial = normalize_serial(description.address.serial)
        registration = registrations.get(serial)
        if registration is None:
            registration = registrations[serial] = DeviceRegistration(
                normalized_serial=serial,
                protocol=description.address.protocol,
                serial=description.address.serial,
            )
            db.session.add(registration)
        elif is_changed_description(registration, description):
            changed_descriptions[serial] = description
        else:
            continue
        registration.description, registration.updated_at = msgspec.to_builtins(description), now
    if changed_descriptions:
        update_claimed_devices(changed_descriptions, now)
    db.session.flush()
    return len(registrations) > known_count


def keep_latest_report(registration: DeviceRegistration, report: DeviceReport) -> None:
    latest_report = get_latest_report(registration)
    if latest_report and get_report_time(report) <= get_report_time(latest_report):
        return
    readings, used_hours = get_valid_readings(report), get_valid_counters(report)
    registration.latest_report = msgspec.to_builtins(
        msgspec.structs.replace(report, readings=readings, used_hours=used_hours)
    )
    registration.updated_at = report.received_at


def store_unclaimed_reports(reports: Sequence[DeviceReport], now: datetime) -> None:
    if not reports:
        return
    registrations = lock_registrations(reports)
    # A claim that held one of these locks has committed by now, so its device is visible.
    for report in store_reports(reports, now) if registrations else reports:
        registration = registrations.get(normalize_serial(report.address.serial))
        if registration is None:
            log_throttled(logger, "Dropped a report from unknown %.200r", report.address)
        elif is_own_message(registration, report):
            keep_latest_report(registration, report)
