"""Turns the transitions of alarm rules into alerts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import joinedload

from airnook.alerts.models import Alert, AlertType
from airnook.alerts.service import AlarmDetails, AlertDraft, clear_alerts, create_device_alerts
from airnook.bulk import match_any
from airnook.database import db
from airnook.devices.models import Device
from airnook.metrics.definitions import METRIC_DEFINITIONS, Direction, Metric, format_measurement

ADJECTIVES = {Direction.ABOVE: "high", Direction.BELOW: "low"}
PEAK_PHRASES = {Direction.ABOVE: "peaked at", Direction.BELOW: "dropped to"}


@dataclass(frozen=True)
class FiredAlarm:
    rule_id: UUID
    device_id: UUID
    at: datetime
    details: AlarmDetails


@dataclass(frozen=True)
class ClearedAlarm:
    rule_id: UUID
    at: datetime
    peak_value: float | None


def get_subject_name(device: Device, metric: Metric) -> str:
    """Return what `metric` describes: the device for its battery, otherwise its room."""
    return device.name if metric is Metric.BATTERY else device.room or device.name


def build_alarm_title(device: Device, alarm: AlarmDetails) -> str:
    label = METRIC_DEFINITIONS[alarm.metric].label
    preposition = "on" if alarm.metric is Metric.BATTERY else "in"
    subject_name = get_subject_name(device, alarm.metric)
    return f"{label} is {ADJECTIVES[alarm.direction]} {preposition} {subject_name}"


def rewrite_as_cleared(alert: Alert, peak_value: float | None) -> None:
    assert alert.device
    assert alert.metric
    assert alert.direction
    alert.title = f"{METRIC_DEFINITIONS[alert.metric].label} was {ADJECTIVES[alert.direction]}"
    if peak_value is not None:
        subject_name = get_subject_name(alert.device, alert.metric)
        peak = format_measurement(alert.metric, peak_value, alert.user.temperature_unit)
        alert.value = peak_value
        alert.message = f"{subject_name} {PEAK_PHRASES[alert.direction]} {peak}"


def raise_alarms(alarms: Sequence[FiredAlarm], now: datetime) -> None:
    if not alarms:
        return
    statement = sa.select(Device).where(match_any(Device.id, {alarm.device_id for alarm in alarms}))
    devices = {device.id: device for device in db.session.scalars(statement)}
    drafts = [
        AlertDraft(
            type=AlertType.ALARM,
            title=build_alarm_title(devices[alarm.device_id], alarm.details),
            created_at=min(alarm.at, now),
            alarm=alarm.details,
            cause_id=alarm.rule_id,
            device_id=alarm.device_id,
        )
        for alarm in alarms
    ]
    create_device_alerts(drafts, now)


def clear_alarms(alarms: Sequence[ClearedAlarm], now: datetime) -> None:
    if not alarms:
        return
    peak_values: dict[UUID | None, float | None] = {
        alarm.rule_id: alarm.peak_value for alarm in alarms
    }
    for alert in db.session.scalars(
        sa.select(Alert)
        .where(match_any(Alert.cause_id, peak_values), Alert.cleared_at.is_(None))
        .options(joinedload(Alert.device), joinedload(Alert.user))
    ):
        rewrite_as_cleared(alert, peak_values[alert.cause_id])
    clear_alerts({alarm.rule_id: min(alarm.at, now) for alarm in alarms})
