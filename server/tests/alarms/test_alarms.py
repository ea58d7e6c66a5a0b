from datetime import datetime, timedelta

import pytest

from airnook.clock import get_current_time
from airnook.ingest.batch import ingest_messages
from tests.support.accounts import share_device
from tests.support.devices import add_device
from tests.support.ingest import detect_offline_devices, send_readings
from tests.support.stored_data import get_latest_values, save_rule


@pytest.fixture
def device(owner):
    return add_device(owner)


def build_backlog(device, values, newest_age=timedelta(0)):
    """Return one report per value, a minute apart."""
    first_time = get_current_time() - newest_age - timedelta(minutes=len(values) - 1)
    return [
        device.build_report(at=first_time + timedelta(minutes=index), pm25=value)
        for index, value in enumerate(values)
    ]


@pytest.mark.parametrize(
    ("values", "alarm_count"),
    [([80], 0), ([80, 80], 1), ([80, 40, 80], 0), ([75, 75], 0), ([80] * 5, 1)],
)
def test_alarm_needs_two_consecutive_readings_strictly_above(
    owner, device, clock, values, alarm_count
):
    send_readings(device, clock, pm25=values)

    assert len(owner.get_alerts("alarm")) == alarm_count


@pytest.mark.parametrize(("values", "alarm_count"), [([20, 20], 0), ([19, 19], 1)])
def test_low_alarm_needs_readings_strictly_below(owner, clock, values, alarm_count):
    send_readings(add_device(owner, "protection"), clock, battery=values)

    assert len(owner.get_alerts("alarm")) == alarm_count


def test_alarm_names_the_room_the_value_and_the_limit(owner, clock):
    send_readings(add_device(owner, name="Monitor", room="Study"), clock, pm25=[79, 80])

    [alert] = owner.get_alerts()
    assert alert["title"] == "PM2.5 is high in Study"
    assert alert["message"] == "80 µg/m³, above your limit of 75 µg/m³"


def test_battery_alarm_names_the_device(owner, clock):
    send_readings(add_device(owner, "protection", "Mask", room="Hall"), clock, battery=[9, 9])

    assert owner.get_alerts()[0]["title"] == "Battery is low on Mask"


def test_alarm_is_pushed_to_the_owner_and_each_member(owner, other_user, device, clock, gateways):
    share_device(owner, device, other_user)
    gateways.push_sender.sent_notifications.clear()

    send_readings(device, clock, pm25=[80, 80])

    assert len(gateways.push_sender.get_notifications(owner)) == 1
    assert len(gateways.push_sender.get_notifications(other_user)) == 1


def test_alarm_clears_with_the_first_reading_inside_the_limit(owner, device, clock):
    send_readings(device, clock, pm25=[80, 80, 75])

    [alert] = owner.get_alerts()
    assert datetime.fromisoformat(alert["clearedAt"]) == get_current_time()


def test_cleared_alarm_tells_its_peak(owner, device, clock):
    send_readings(device, clock, pm25=[80, 80, 84, 78, 40])

    [alert] = owner.get_alerts()
    assert (alert["title"], alert["message"]) == ("PM2.5 was high", "Bedroom peaked at 84 µg/m³")
    assert alert["value"] == 84


def test_invalid_reading_leaves_the_alarm_active(owner, device, clock):
    send_readings(device, clock, pm25=[80, 80])

    send_readings(device, clock, pm25=[-1], temp=[21])

    assert owner.get_alerts()[0]["clearedAt"] is None
    assert get_latest_values(owner, device) == {"pm25": 80, "temp": 21}


def test_disabled_rule_raises_no_alarm(owner, device, clock):
    save_rule(owner, device, enabled=False)

    send_readings(device, clock, pm25=[80, 80])

    assert owner.get_alerts() == []


def test_duplicate_is_not_a_second_reading(owner, device):
    report = device.build_report(at=get_current_time(), pm25=80)

    ingest_messages([report, report])

    assert owner.get_alerts() == []


def test_readings_older_than_the_newest_do_not_advance_the_alarm(owner, device):
    device.send_report(pm25=10)

    ingest_messages(build_backlog(device, [80, 80], newest_age=timedelta(minutes=1)))

    assert owner.get_alerts() == []


@pytest.mark.parametrize(("age_minutes", "alarm_count"), [(59, 1), (60, 0)])
def test_readings_older_than_an_hour_do_not_advance_the_alarm(
    owner, device, age_minutes, alarm_count
):
    ingest_messages(build_backlog(device, [80, 80], timedelta(minutes=age_minutes)))

    assert len(owner.get_alerts()) == alarm_count


def test_persisting_condition_fires_again_when_the_cooldown_ends(owner, device, clock):
    send_readings(device, clock, 60, pm25=[80, 80, 40] + [200] * 35)

    second, first = (datetime.fromisoformat(alert["createdAt"]) for alert in owner.get_alerts())
    assert second - first == timedelta(minutes=30)


def test_spike_inside_the_cooldown_raises_no_alarm(owner, device, clock):
    send_readings(device, clock, 300, pm25=[80, 80, 40, 80, 80, 40, 40, 40, 40])

    assert len(owner.get_alerts()) == 1


def test_active_alarm_survives_an_offline_period(owner, device, clock, advance_clock, run_job):
    send_readings(device, clock, pm25=[80, 80])
    advance_clock(minutes=40)
    detect_offline_devices(run_job)

    send_readings(device, clock, pm25=[81, 82])

    [alert] = owner.get_alerts("alarm")
    assert alert["clearedAt"] is None


def test_one_batch_can_fire_clear_and_fire_again(owner, device):
    ingest_messages(build_backlog(device, [80, 80, 40] + [200] * 35))

    titles = [(alert["title"], bool(alert["clearedAt"])) for alert in owner.get_alerts()]
    assert titles == [("PM2.5 is high in Bedroom", False), ("PM2.5 was high", True)]
