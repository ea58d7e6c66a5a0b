from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

import pytest
import sqlalchemy as sa

from airnook.database import db
from airnook.runs.models import Run
from airnook.scenarios.schedule import get_next_run_time
from tests.support.commands import build_action, create_scenario
from tests.support.devices import add_device

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


@pytest.mark.parametrize(
    ("time_of_day", "after", "expected_time"),
    [
        pytest.param("02:30", "2027-03-14T08:00Z", "2027-03-14T03:00-07:00", id="skipped hour"),
        pytest.param("02:30", "2027-03-14T10:00Z", "2027-03-15T02:30-07:00", id="after skipped"),
        pytest.param("01:30", "2027-11-07T07:00Z", "2027-11-07T08:30Z", id="repeated hour"),
        pytest.param("01:30", "2027-11-07T08:30Z", "2027-11-08T01:30-08:00", id="not repeated"),
    ],
)
def test_trigger_occurs_once_across_daylight_saving_changes(time_of_day, after, expected_time):
    next_time = get_next_run_time(
        time_of_day, EVERY_DAY, "America/Los_Angeles", datetime.fromisoformat(after)
    )

    assert next_time == datetime.fromisoformat(expected_time)


def test_weekdays_are_those_of_the_homes_time_zone():
    sunday_in_utc = datetime.fromisoformat("2027-01-10T12:00Z")

    next_time = get_next_run_time("07:00", [1], "Pacific/Auckland", sunday_in_utc)

    assert next_time == datetime.fromisoformat("2027-01-10T18:00Z")


@pytest.fixture
def scenario(owner):
    """Runs daily at 12:30, 30 minutes after the clock's start."""
    action = build_action(add_device(owner))
    return create_scenario(owner, action, triggerType="time", time="12:30", weekdays=EVERY_DAY)


def count_runs():
    return db.session.scalar(sa.select(sa.func.count(Run.id)))


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_run_count"),
    [(29, 0), (30, 1), (40, 1), (41, 0), (24 * 60 + 35, 1)],
)
def test_trigger_runs_once_when_due_or_up_to_10_minutes_late(
    scenario, advance_clock, run_job, elapsed_minutes, expected_run_count
):
    advance_clock(minutes=elapsed_minutes)

    run_job("run_time_triggers")
    run_job("run_time_triggers")

    assert count_runs() == expected_run_count


def test_several_workers_start_one_run(scenario, advance_clock, run_job):
    advance_clock(minutes=30)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_job, ["run_time_triggers"] * 4))

    assert count_runs() == 1


def test_occurrence_before_the_last_save_does_not_run(owner, scenario, advance_clock, run_job):
    advance_clock(minutes=31)
    owner.put(f"/scenarios/{scenario['id']}", scenario)

    run_job("run_time_triggers")

    assert count_runs() == 0


def test_disabled_trigger_does_not_run(owner, scenario, advance_clock, run_job):
    owner.patch(f"/scenarios/{scenario['id']}", {"enabled": False})
    advance_clock(minutes=30)

    run_job("run_time_triggers")

    assert count_runs() == 0


def test_changing_the_time_zone_reschedules_the_trigger(owner, scenario):
    owner.patch(f"/homes/{owner.home_id}", {"timeZone": "America/New_York"})

    assert owner.get("/scenarios").json[0]["nextRunAt"] == "2027-01-11T17:30:00Z"
