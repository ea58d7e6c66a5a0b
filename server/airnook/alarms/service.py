"""Creates and edits alarm rules."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import sqlalchemy as sa

from airnook.alarms.alerting import ClearedAlarm, clear_alarms
from airnook.alarms.models import AlarmRule
from airnook.alarms.schemas import AlarmRuleIn
from airnook.api.errors import InvalidFieldError
from airnook.database import db
from airnook.devices.locking import lock_devices
from airnook.devices.models import Device
from airnook.metrics.definitions import METRIC_DEFINITIONS, Direction, Metric
from airnook.metrics.levels import STANDARD_BANDS
from airnook.realtime.events import Resource, queue_device_changes

ENABLED_BY_DEFAULT = {Metric.PM25, Metric.CO2, Metric.BATTERY}
DEFAULT_LIMITS = {
    **{
        metric: (Direction.ABOVE, bands.moderate.maximum)
        for metric, bands in STANDARD_BANDS.items()
    },
    Metric.VOC_INDEX: (Direction.ABOVE, 250),
    Metric.BATTERY: (Direction.BELOW, 20),
}
STATE_ATTRIBUTES = ["consecutive_count", "active", "last_fired_at", "peak_value"]


def build_default_rule_fields(device_id: UUID, metric: Metric) -> dict[str, object]:
    direction, threshold = DEFAULT_LIMITS[metric]
    return {
        "device_id": device_id,
        "metric": metric,
        "threshold": threshold,
        "direction": direction,
        "enabled": metric in ENABLED_BY_DEFAULT,
    }


def get_rules_by_metric(device: Device) -> dict[Metric, AlarmRule]:
    statement = sa.select(AlarmRule).where(
        AlarmRule.device_id == device.id, AlarmRule.scenario_id.is_(None)
    )
    return {rule.metric: rule for rule in db.session.scalars(statement)}


def list_rules(device: Device) -> Sequence[AlarmRule]:
    rules = get_rules_by_metric(device)
    return [rules[metric] for metric in Metric if metric in rules and metric in device.metrics]


def reset_rule_state(rule: AlarmRule, now: datetime) -> None:
    if rule.active:
        clear_alarms([ClearedAlarm(rule.id, now, rule.peak_value)], now)
    rule.consecutive_count, rule.active, rule.peak_value = 0, False, None


def synchronize_rules(device: Device, now: datetime) -> None:
    """Add the default rule for each new metric, and end the alarms of metrics that are gone."""
    rules = get_rules_by_metric(device)
    for metric in Metric:
        if metric in device.metrics and metric not in rules:
            db.session.add(AlarmRule(**build_default_rule_fields(device.id, metric)))
        elif metric in rules and metric not in device.metrics:
            reset_rule_state(rules[metric], now)


def require_valid_threshold(metric: Metric, threshold: float, field: str = "threshold") -> None:
    definition = METRIC_DEFINITIONS[metric]
    limits = definition.threshold_range
    if threshold not in limits:
        range_text = f"{limits.minimum:g} to {limits.maximum:g} {definition.unit}".rstrip()
        raise InvalidFieldError(field, f"Enter a limit from {range_text}.")


def configure_rule(
    rule: AlarmRule, threshold: float, direction: Direction, enabled: bool, now: datetime
) -> None:
    """Apply the settings to a new or stored rule. Any change clears its active alarm.

    Another threshold or direction makes it another rule, so only that ends the cooldown.
    """
    require_valid_threshold(rule.metric, threshold)
    if sa.inspect(rule).persistent:
        lock_devices([rule.device_id])
        db.session.refresh(rule, ["threshold", "direction", "enabled", *STATE_ATTRIBUTES])
    is_limit_changed = (rule.threshold, rule.direction) != (threshold, direction)
    if is_limit_changed or rule.enabled != enabled:
        reset_rule_state(rule, now)
    if is_limit_changed:
        rule.last_fired_at = None
    rule.threshold, rule.direction, rule.enabled = threshold, direction, enabled


def save_rule(device: Device, settings: AlarmRuleIn, now: datetime) -> AlarmRule:
    lock_devices([device.id])
    rule = next((rule for rule in list_rules(device) if rule.metric is settings.metric), None)
    if rule is None:
        label = METRIC_DEFINITIONS[settings.metric].label
        raise InvalidFieldError("metric", f"{device.name} doesn't measure {label}.")
    configure_rule(rule, settings.threshold, settings.direction, settings.enabled, now)
    queue_device_changes(device.id, Resource.ALARM_RULES, Resource.DEVICES)
    return rule
