"""Saves, enables and starts scenarios."""

from datetime import datetime
from uuid import UUID

import sqlalchemy as sa

from airnook.accounts.models import User
from airnook.alarms.models import AlarmRule
from airnook.alarms.service import configure_rule, require_valid_threshold
from airnook.api.errors import ApiError, InvalidFieldError, NotFoundError
from airnook.api.limits import MAX_SCENARIOS_PER_ACCOUNT, require_below_limit
from airnook.commands.service import require_supported_command
from airnook.database import db
from airnook.devices.access import get_owned_device, get_owned_devices
from airnook.devices.locking import lock_devices
from airnook.homes.access import get_owned_home
from airnook.homes.models import Home
from airnook.realtime.events import Resource, queue_user_changes
from airnook.runs.creation import create_scenario_run
from airnook.runs.execution import advance_run
from airnook.runs.models import Run, RunStatus
from airnook.scenarios.models import Scenario, ScenarioAction, TriggerType
from airnook.scenarios.schedule import find_next_occurrence
from airnook.scenarios.schemas import ScenarioIn


def lock_owned_scenario(user: User, scenario_id: UUID) -> Scenario:
    """Return the scenario, locked against ingest, time triggers and concurrent requests."""
    is_requested = sa.and_(Scenario.id == scenario_id, Scenario.home.has(Home.owner_id == user.id))
    lock_devices(
        db.session.scalars(sa.select(AlarmRule.device_id).join(Scenario).where(is_requested))
    )
    scenario = db.session.scalar(
        sa.select(Scenario).where(is_requested).with_for_update(of=Scenario, key_share=True)
    )
    if scenario is None:
        raise NotFoundError("scenario")
    return scenario


def build_actions(user: User, fields: ScenarioIn) -> list[ScenarioAction]:
    devices = get_owned_devices(user, {action.device_id for action in fields.actions})
    for action in fields.actions:
        require_supported_command(devices[action.device_id], action.command, action.value)
    return [
        ScenarioAction(index=index, **vars(action)) for index, action in enumerate(fields.actions)
    ]


def set_time_trigger(scenario: Scenario, fields: ScenarioIn) -> None:
    if fields.time is None:
        raise InvalidFieldError("time", "Choose a time.")
    if not fields.weekdays:
        raise InvalidFieldError("weekdays", "Choose at least one day.")
    scenario.time, scenario.weekdays = fields.time, sorted(set(fields.weekdays))


def set_metric_trigger(user: User, scenario: Scenario, fields: ScenarioIn, now: datetime) -> None:
    if fields.trigger_device_id is None:
        raise InvalidFieldError("triggerDeviceId", "Choose the device to watch.")
    device = get_owned_device(user, fields.trigger_device_id)
    metric, threshold = fields.trigger_metric, fields.trigger_threshold
    if metric is None or metric not in device.metrics:
        raise InvalidFieldError("triggerMetric", f"Choose something that {device.name} measures.")
    if fields.trigger_direction is None:
        raise InvalidFieldError("triggerDirection", "Choose above or below.")
    if threshold is None:
        raise InvalidFieldError("triggerThreshold", "Enter a limit.")
    require_valid_threshold(metric, threshold, field="triggerThreshold")

    rule = scenario.trigger_rule
    if rule and (rule.device_id, rule.metric) == (device.id, metric):
        configure_rule(rule, threshold, fields.trigger_direction, fields.enabled, now)
        return
    # The previous rule must be deleted before its replacement takes the unique `scenario_id`.
    scenario.trigger_rule = None
    db.session.flush()
    scenario.trigger_rule = AlarmRule(
        device_id=device.id,
        metric=metric,
        threshold=threshold,
        direction=fields.trigger_direction,
        enabled=fields.enabled,
    )


def finish_change(scenario: Scenario, now: datetime) -> None:
    scenario.next_run_at = find_next_occurrence(scenario, now)
    queue_user_changes([scenario.home.owner_id], Resource.SCENARIOS)


def save_scenario(user: User, scenario: Scenario, fields: ScenarioIn, now: datetime) -> None:
    home, actions = get_owned_home(user, fields.home_id), build_actions(user, fields)
    scenario.home, scenario.actions = home, actions
    scenario.name, scenario.icon = fields.name, fields.icon
    scenario.enabled, scenario.trigger_type = fields.enabled, fields.trigger_type
    scenario.time, scenario.weekdays = None, None
    db.session.add(scenario)
    if fields.trigger_type is TriggerType.TIME:
        set_time_trigger(scenario, fields)
    if fields.trigger_type is TriggerType.METRIC:
        set_metric_trigger(user, scenario, fields, now)
    else:
        scenario.trigger_rule = None
    finish_change(scenario, now)


def create_scenario(user: User, fields: ScenarioIn, now: datetime) -> Scenario:
    owned_home_ids = sa.select(Home.id).where(Home.owner_id == user.id)
    require_below_limit(
        Scenario.home_id.in_(owned_home_ids), MAX_SCENARIOS_PER_ACCOUNT, "scenarios"
    )
    scenario = Scenario(created_at=now)
    save_scenario(user, scenario, fields, now)
    return scenario


def set_scenario_enabled(scenario: Scenario, enabled: bool, now: datetime) -> None:
    rule = scenario.trigger_rule
    if rule:
        configure_rule(rule, rule.threshold, rule.direction, enabled, now)
    elif enabled and scenario.trigger_type is TriggerType.METRIC:
        message = "The device that started this scenario was deleted. Edit it and choose another."
        raise ApiError(409, "trigger_device_deleted", message)
    scenario.enabled = enabled
    finish_change(scenario, now)


def delete_scenario(scenario: Scenario) -> None:
    queue_user_changes([scenario.home.owner_id], Resource.SCENARIOS)
    db.session.delete(scenario)


def start_manual_run(scenario: Scenario, now: datetime) -> Run:
    """Start the scenario, or return the run that is already under way."""
    run = db.session.scalar(
        sa.select(Run).where(Run.scenario_id == scenario.id, Run.status == RunStatus.RUNNING)
    )
    if run is None:
        run = create_scenario_run(scenario, now, automatic=False)
        advance_run(run, now)
    return run
