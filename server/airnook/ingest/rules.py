"""Evaluates the alarm rules and metric triggers of one batch."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, timedelta
from itertools import zip_longest
from uuid import UUID

import sqlalchemy as sa
from msgspec import Struct, structs

from airnook.alarms.alerting import ClearedAlarm, FiredAlarm, clear_alarms, raise_alarms
from airnook.alarms.evaluation import AlarmState, Transition, evaluate_alarm_rule
from airnook.alarms.models import AlarmRule
from airnook.alerts.service import AlarmDetails
from airnook.bulk import match_any, select_fields, update_rows
from airnook.database import db
from airnook.metrics.definitions import Direction, Metric
from airnook.runs.creation import start_triggered_scenarios

MAX_ALARM_READING_AGE = timedelta(hours=1)
MAX_TRIGGER_READING_AGE = timedelta(minutes=5)


class RuleRecord(Struct, gc=False):
    id: UUID
    device_id: UUID
    scenario_id: UUID | None
    metric: Metric
    threshold: float
    direction: Direction
    state: AlarmState


class RuleStateRecord(AlarmState, frozen=True, kw_only=True):
    id: UUID


def load_enabled_rules(device_ids: Collection[UUID]) -> dict[UUID, list[RuleRecord]]:
    rules = defaultdict(list)
    for row in db.session.execute(
        sa.select(
            AlarmRule.id,
            AlarmRule.device_id,
            AlarmRule.scenario_id,
            AlarmRule.metric,
            AlarmRule.threshold,
            AlarmRule.direction,
            *select_fields(AlarmRule, AlarmState).selected_columns,
        ).where(match_any(AlarmRule.device_id, device_ids), AlarmRule.enabled)
    ):
        rule = RuleRecord(*row[:6], AlarmState(*row[6:]))
        rules[rule.device_id].append(rule)
    return rules


class RuleEvaluator:
    """Advances rules in memory, reading by reading, and then stores the outcome at once."""

    def __init__(self, device_ids: Collection[UUID], now: datetime) -> None:
        self.now = now
        self.rules = load_enabled_rules(device_ids)
        self.changed_states: dict[UUID, AlarmState] = {}
        self.alarm_events: dict[UUID, list[FiredAlarm | ClearedAlarm]] = defaultdict(list)
        self.triggered_scenario_ids: set[UUID] = set()

    def evaluate_readings(
        self, device_id: UUID, readings: dict[Metric, float], at: datetime
    ) -> None:
        if self.now - at <= MAX_ALARM_READING_AGE:
            for rule in self.rules[device_id]:
                if rule.metric in readings:
                    self.advance_rule(rule, readings[rule.metric], at)

    def advance_rule(self, rule: RuleRecord, value: float, at: datetime) -> None:
        may_fire = rule.scenario_id is None or self.now - at <= MAX_TRIGGER_READING_AGE
        previous_state = rule.state
        rule.state, transition = evaluate_alarm_rule(
            previous_state, rule.threshold, rule.direction, value, at, may_fire
        )
        if rule.state == previous_state:
            return
        self.changed_states[rule.id] = rule.state
        if rule.scenario_id is not None:
            if transition is Transition.FIRED:
                self.triggered_scenario_ids.add(rule.scenario_id)
        elif transition is Transition.FIRED:
            details = AlarmDetails(rule.metric, value, rule.threshold, rule.direction)
            self.alarm_events[rule.id].append(FiredAlarm(rule.id, rule.device_id, at, details))
        elif transition is Transition.CLEARED:
            self.alarm_events[rule.id].append(ClearedAlarm(rule.id, at, previous_state.peak_value))

    def store_outcome(self) -> None:
        records = [
            RuleStateRecord(*structs.astuple(state), id=rule_id)
            for rule_id, state in self.changed_states.items()
        ]
        update_rows(AlarmRule, records)
        # A backlog can fire and clear a rule repeatedly; each round takes one event per rule.
        for events in zip_longest(*self.alarm_events.values()):
            clear_alarms([event for event in events if isinstance(event, ClearedAlarm)], self.now)
            raise_alarms([event for event in events if isinstance(event, FiredAlarm)], self.now)
        start_triggered_scenarios(self.triggered_scenario_ids, self.now)
