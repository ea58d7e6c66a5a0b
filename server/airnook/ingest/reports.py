"""Stores the reports of claimed devices, with a constant number of statements per batch."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from msgspec import Struct

from airnook.alerts.service import clear_alerts
from airnook.bulk import match_any, select_fields, update_rows
from airnook.commands.resolution import confirm_commands
from airnook.consumables.usage import apply_counters
from airnook.context import get_settings
from airnook.database import db
from airnook.devices.capabilities import DeviceKind
from airnook.devices.locking import select_for_lock
from airnook.devices.models import Device, DeviceState
from airnook.devices.status import is_recent
from airnook.devices.status_events import queue_status_events
from airnook.gateways.device_cloud import DeviceAddress, DeviceReport
from airnook.ingest.rules import RuleEvaluator
from airnook.ingest.state import StateRecord, apply_readings, apply_report, drop_cached_readings
from airnook.ingest.validation import get_report_time, get_valid_readings
from airnook.readings.storage import store_readings


class DeviceRecord(Struct, gc=False):
    id: UUID
    series_id: int
    kind: DeviceKind


def lock_reporting_devices(reports: Sequence[DeviceReport]) -> dict[DeviceAddress, DeviceRecord]:
    serials = {report.address.serial for report in reports}
    rows = db.session.execute(
        select_for_lock(
            Device.protocol, Device.serial, Device.id, Device.series_id, Device.kind
        ).where(match_any(Device.serial, serials))
    )
    return {DeviceAddress(*row[:2]): DeviceRecord(*row[2:]) for row in rows}


def load_states(device_ids: Sequence[UUID]) -> dict[UUID, StateRecord]:
    statement = select_fields(DeviceState, StateRecord)
    rows = db.session.execute(statement.where(match_any(DeviceState.device_id, device_ids)))
    return {row.device_id: StateRecord(*row) for row in rows}


def end_offline_periods(states: Iterable[StateRecord], now: datetime) -> None:
    returned_states = [
        state for state in states if state.offline_alerted and is_recent(state.last_seen_at, now)
    ]
    for state in returned_states:
        state.offline_alerted = False
    clear_alerts({state.device_id: now for state in returned_states})


def store_reports(reports: Sequence[DeviceReport], now: datetime) -> list[DeviceReport]:
    """Store the reports of claimed devices, in order, and return those of other devices."""
    devices = lock_reporting_devices(reports) if reports else {}
    if not devices:
        return list(reports)
    device_ids = [device.id for device in devices.values()]
    states = load_states(device_ids)
    rule_evaluator = RuleEvaluator(device_ids, now)
    partition_index = get_settings().ingest_partition_index
    series_reports, claimed_reports, unclaimed_reports = [], [], []
    counters = defaultdict(list)

    for report in reports:
        device = devices.get(report.address)
        if device is None:
            unclaimed_reports.append(report)
            continue
        claimed_reports.append((device.id, report))
        state, at, readings = states[device.id], get_report_time(report), get_valid_readings(report)
        state.partition_index = partition_index
        apply_report(state, report, at, device.kind)
        if report.repeats_cached_values:
            readings = drop_cached_readings(state, readings, at)
        rule_evaluator.evaluate_readings(device.id, apply_readings(state, readings, at), at)
        series_reports.append((device.series_id, at, readings))
        if report.used_hours:
            counters[device.id].append((at, report.used_hours))

    store_readings(series_reports, now)
    end_offline_periods(states.values(), now)
    update_rows(DeviceState, list(states.values()))
    rule_evaluator.store_outcome()
    apply_counters(counters, now)
    # The status goes first, so that a control shows its new value when its command completes.
    queue_status_events(device_ids, now)
    confirm_commands(claimed_reports)
    return unclaimed_reports
