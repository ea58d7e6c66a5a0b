from datetime import timedelta

import pytest
import sqlalchemy as sa

from airnook.clock import get_current_time
from airnook.database import db
from airnook.runs.models import Run
from tests.support.devices import add_device
from tests.support.ingest import send_readings


@pytest.fixture
def device(owner):
    return add_device(owner)


def create_scenario(account, device, metric, threshold, direction="above"):
    body = {
        "homeId": account.home_id,
        "name": "Automatic",
        "triggerType": "metric",
        "triggerDeviceId": device.id,
        "triggerMetric": metric,
        "triggerThreshold": threshold,
        "triggerDirection": direction,
        "actions": [{"deviceId": device.id, "command": "power", "value": "true"}],
    }
    return account.post("/scenarios", body).json["id"]


def count_runs(scenario_id):
    return db.session.scalar(sa.select(sa.func.count()).where(Run.scenario_id == scenario_id))


def send_delayed_readings(device, value):
    for minutes in (7, 6):
        device.send_report(at=get_current_time() - timedelta(minutes=minutes), pm25=value)


def test_trigger_runs_its_scenario_and_sends_no_alert(owner, device, clock):
    scenario_id = create_scenario(owner, device, "pm25", 35)

    send_readings(device, clock, pm25=[50, 50])

    assert (count_runs(scenario_id), owner.get_alerts()) == (1, [])


def test_condition_that_outlasts_a_long_gap_fires_once(owner, device, clock, advance_clock):
    scenario_id = create_scenario(owner, device, "pm25", 75)
    send_readings(device, clock, pm25=[80, 80])
    advance_clock(minutes=40)

    send_readings(device, clock, pm25=[81, 82])

    assert (count_runs(scenario_id), len(owner.get_alerts("alarm"))) == (1, 1)


def test_readings_older_than_five_minutes_raise_an_alarm_but_run_no_scenario(owner, device):
    scenario_id = create_scenario(owner, device, "pm25", 75)

    send_delayed_readings(device, 80)

    assert (count_runs(scenario_id), len(owner.get_alerts("alarm"))) == (0, 1)


def test_condition_that_began_in_a_backlog_runs_the_scenario_once_it_is_current(owner, device):
    scenario_id = create_scenario(owner, device, "pm25", 75)
    send_delayed_readings(device, 80)

    device.send_report(pm25=80)

    assert count_runs(scenario_id) == 1


def test_opposing_triggers_each_run_once_in_thirty_minutes(owner, device, clock):
    on_id = create_scenario(owner, device, "humidity", 50, "below")
    off_id = create_scenario(owner, device, "humidity", 45, "above")

    send_readings(device, clock, 60, humidity=[44, 44, 51, 51] * 7)

    assert (count_runs(on_id), count_runs(off_id)) == (1, 1)
