"""Stores the reports of claimed devices, with a constant number of statements per batch."""

import logging
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from airnook.alerts.service import clear_alerts
from airnook.commands.resolution import confirm_commands
from airnook.consumables.usage import apply_counters
from airnook.context import get_settings
from airnook.devices.status import is_recent
from airnook.devices.status_events import queue_status_events
from airnook.gateways.device_cloud import DeviceReport
from airnook.ingest.records import UPDATE_STATES, StateRecord, lock_device_records, update_rows
from airnook.ingest.rules import RuleEvaluator
from airnook.ingest.state import apply_readings, apply_report, drop_cached_readings
from airnook.ingest.validation import get_report_time, get_valid_counters, get_valid_readings
from airnook.readings.partitions import get_retention_start
from airnook.readings.storage import store_readings
from airnook.throttled_logging import log_throttled

logger = logging.getLogger(__name__)


def end_offline_periods(states: Sequence[StateRecord], now: datetime) -> None:
    returned_states = [
        state for state in states if state.offline_alerted and is_recent(state.last_seen_at, now)
    ]
    for state in returned_states:
        state.offline_alerted = False
    clear_alerts({state.device_id: now for state in returned_states})


def confirm_commands_and_queue_statuses(
    reports: Sequence[tuple[UUID, DeviceReport]], now: datetime
) -> None:
    """Order the events so that a done event follows its own device's status, and no other."""
    confirmations = [
        (device_id, report)
        for device_id, report in reports
        if report.command_id or report.confirms_by_state
    ]
    confirming_ids = {device_id for device_id, _ in confirmations}
    queue_status_events(confirming_ids, now)
    confirm_commands(confirmations)
    queue_status_events({device_id for device_id, _ in reports} - confirming_ids, now)


def store_reports(reports: Sequence[DeviceReport], now: datetime) -> list[DeviceReport]:
    """Store the reports of claimed devices, in order, and return those of other devices."""
    devices = lock_device_records({report.address.serial for report in reports})
    if not devices:
        return list(reports)
    rule_evaluator = RuleEvaluator(now)
    partition_index = get_settings().ingest_partition_index
    retention_start = get_retention_start(now)
    series_reports, claimed_reports, unclaimed_reports = [], [], []
    counters = defaultdict(list)

    for report in reports:
        device = devices.get(report.address)
        if device is None:
            unclaimed_reports.append(report)
            continue
        state, at, readings = device.state, get_report_time(report), get_valid_readings(report)
        claimed_reports.append((state.device_id, report))
        if at < retention_start:
            log_throttled(logger, "Dropped a report from %r with the time %s", device.serial, at)
            continue
        state.partition_index = partition_index
        apply_report(state, report, at, device.kind)
        if report.repeats_cached_values:
            readings = drop_cached_readings(state, readings, at)
        rule_evaluator.evaluate_readings(device, apply_readings(state, readings, at), at)
        series_reports.append((device.series_id, at, readings))
        if report.used_hours and report.used_hours != state.usage_counters:
            state.usage_counters = get_valid_counters(report)
            counters[state.device_id].append((at, state.usage_counters))

    states = [device.state for device in devices.values()]
    store_readings(series_reports, now)
    end_offline_periods(states, now)
    update_rows(UPDATE_STATES, states)
    rule_evaluator.store_outcome()
    apply_counters(counters, now)
    confirm_commands_and_queue_statuses(claimed_reports, now)
    return unclaimed_reports
