"""Time triggers."""

from collections.abc import Collection
from datetime import UTC, datetime, time, timedelta
from itertools import count
from zoneinfo import ZoneInfo

import sqlalchemy as sa

from airnook.database import db
from airnook.homes.models import Home
from airnook.runs.creation import start_triggered_scenarios
from airnook.scenarios.models import Scenario

MAX_TRIGGER_DELAY = timedelta(minutes=10)


def resolve_local_time(local_time: datetime) -> datetime:
    """Return UTC. A repeated time is its first occurrence; a skipped one is the end of the gap."""
    while local_time.astimezone(UTC).astimezone(local_time.tzinfo) != local_time:
        local_time += timedelta(minutes=1)
    return local_time.astimezone(UTC)


def get_next_run_time(
    time_of_day: str, weekdays: Collection[int], time_zone: str, after: datetime
) -> datetime:
    zone = ZoneInfo(time_zone)
    first_date = after.astimezone(zone).date()
    dates = (first_date + timedelta(days=offset) for offset in count())
    occurrences = (
        resolve_local_time(datetime.combine(date, time.fromisoformat(time_of_day), zone))
        for date in dates
        if date.isoweekday() in weekdays
    )
    return next(occurrence for occurrence in occurrences if occurrence > after)


def find_next_occurrence(scenario: Scenario, after: datetime) -> datetime | None:
    if not (scenario.enabled and scenario.time and scenario.weekdays):
        return None
    return get_next_run_time(scenario.time, scenario.weekdays, scenario.home.time_zone, after)


def reschedule_home_scenarios(home: Home, now: datetime) -> None:
    for scenario in db.session.scalars(sa.select(Scenario).where(Scenario.home_id == home.id)):
        scenario.next_run_at = find_next_occurrence(scenario, now)


def has_occurrence_to_run(scenario: Scenario, now: datetime) -> bool:
    """Tell whether a due scenario has an occurrence at most `MAX_TRIGGER_DELAY` old."""
    earliest_time = now - MAX_TRIGGER_DELAY - timedelta.resolution
    occurrence = find_next_occurrence(scenario, earliest_time)
    return occurrence is not None and occurrence <= now


def start_due_scenarios(now: datetime) -> None:
    """Start due scenarios and move them on in one transaction, so that each occurs once."""
    scenarios = db.session.scalars(
        sa.select(Scenario)
        .where(Scenario.next_run_at <= now)
        .with_for_update(of=Scenario, key_share=True, skip_locked=True)
    ).all()
    start_triggered_scenarios(
        [scenario.id for scenario in scenarios if has_occurrence_to_run(scenario, now)], now
    )
    for scenario in scenarios:
        scenario.next_run_at = find_next_occurrence(scenario, now)
