"""Evaluates the alarm rules and metric triggers of one batch."""

from collections import defaultdict
from datetime import datetime, timedelta
from itertools import zip_longest
from uuid import UUID

from airnook.alarms.alerting import ClearedAlarm, FiredAlarm, clear_alarms, raise_alarms
from airnook.alarms.evaluation import Transition, evaluate_alarm_rule
from airnook.alerts.service import AlarmDetails
from airnook.ingest.records import UPDATE_RULE_STATES, DeviceRecord, RuleRecord, update_rows
from airnook.metrics.definitions import Metric
from airnook.runs.creation import start_triggered_scenarios

MAX_ALARM_READING_AGE = timedelta(hours=1)
MAX_TRIGGER_READING_AGE = timedelta(minutes=5)


class RuleEvaluator:
    """Advances rules in memory, reading by reading, and then stores the outcome at once."""

    def __init__(self, now: datetime) -> None:
        self.now = now
        self.changed_rules: dict[UUID, RuleRecord] = {}
        self.alarm_events: dict[UUID, list[FiredAlarm | ClearedAlarm]] = defaultdict(list)
        self.triggered_scenario_ids: set[UUID] = set()

    def evaluate_readings(
        self, device: DeviceRecord, readings: dict[Metric, float], at: datetime
    ) -> None:
        if self.now - at <= MAX_ALARM_READING_AGE:
            for rule in device.rules:
                if rule.metric in readings:
                    self.advance_rule(device.state.device_id, rule, readings[rule.metric], at)

    def advance_rule(self, device_id: UUID, rule: RuleRecord, value: float, at: datetime) -> None:
        may_fire = rule.scenario_id is None or self.now - at <= MAX_TRIGGER_READING_AGE
        previous_state = rule.get_state()
        state, transition = evaluate_alarm_rule(
            previous_state, rule.threshold, rule.direction, value, at, may_fire
        )
        if state == previous_state:
            return
        rule.set_state(state)
        self.changed_rules[rule.id] = rule
        if rule.scenario_id is not None:
            if transition is Transition.FIRED:
                self.triggered_scenario_ids.add(rule.scenario_id)
        elif transition is Transition.FIRED:
            details = AlarmDetails(rule.metric, value, rule.threshold, rule.direction)
            self.alarm_events[rule.id].append(FiredAlarm(rule.id, device_id, at, details))
        elif transition is Transition.CLEARED:
            self.alarm_events[rule.id].append(ClearedAlarm(rule.id, at, previous_state.peak_value))

    def store_outcome(self) -> None:
        update_rows(UPDATE_RULE_STATES, list(self.changed_rules.values()))
        # A backlog can fire and clear a rule repeatedly; each round takes one event per rule.
        for events in zip_longest(*self.alarm_events.values()):
            clear_alarms([event for event in events if isinstance(event, ClearedAlarm)], self.now)
            raise_alarms([event for event in events if isinstance(event, FiredAlarm)], self.now)
        start_triggered_scenarios(self.triggered_scenario_ids, self.now)
