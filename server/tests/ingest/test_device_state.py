from datetime import datetime, timedelta

import pytest
import sqlalchemy as sa

from airnook.clock import get_current_time
from airnook.database import db
from airnook.ingest.batch import ingest_messages
from tests.support.accounts import share_device
from tests.support.devices import add_device
from tests.support.stored_data import get_device


@pytest.fixture
def device(owner):
    return add_device(owner, online=False)


def get_time_field(account, device, field):
    text = get_device(account, device)[field]
    return text and datetime.fromisoformat(text)


def test_report_changes_only_the_fields_that_it_mentions(owner, device, clock):
    device.send_report(state={"power": True, "mode": "auto", "fan_speed": 2})
    clock.shift(10)

    device.send_report(state={"fan_speed": 3})

    stored = get_device(owner, device)
    assert (stored["power"], stored["mode"], stored["fanSpeed"]) == (True, "auto", 3)


def test_older_report_does_not_replace_the_state(owner, device):
    device.send_report(state={"power": True})

    device.send_report(at=get_current_time() - timedelta(seconds=1), state={"power": False})

    assert get_device(owner, device)["power"] is True


def test_later_arrival_wins_between_states_of_the_same_second(owner, device):
    at = get_current_time()

    device.send_report(at=at, state={"fan_speed": 2})
    device.send_report(at=at, state={"fan_speed": 4})

    assert get_device(owner, device)["fanSpeed"] == 4


@pytest.mark.parametrize("fan_speed", [-1, 6, 10**12])
def test_impossible_fan_speed_is_dropped_alone(owner, device, fan_speed):
    device.send_report(state={"power": True, "fan_speed": fan_speed})

    stored = get_device(owner, device)
    assert (stored["power"], stored["fanSpeed"]) == (True, None)


def test_last_seen_time_is_the_time_of_receipt(owner, device):
    device.send_report(at=get_current_time() - timedelta(minutes=20))

    assert get_time_field(owner, device, "lastSeenAt") == get_current_time()


def test_report_that_is_not_newer_leaves_the_last_seen_time(owner, device, clock):
    first_time = get_current_time()
    device.send_report(at=first_time)
    clock.shift(60)

    device.send_report(at=first_time)

    assert get_time_field(owner, device, "lastSeenAt") == first_time


def test_description_is_not_a_sign_of_life(owner, device):
    ingest_messages([device.description])

    assert get_device(owner, device)["online"] is False


def test_running_time_starts_when_the_power_comes_on(owner, device, clock):
    device.send_report(state={"power": False})
    clock.shift(60)
    power_on_time = get_current_time()
    device.send_report(state={"power": True})
    clock.shift(60)

    device.send_report(state={"power": True})

    assert get_time_field(owner, device, "runningSince") == power_on_time


def test_running_time_ends_when_the_power_goes_off(owner, device, clock):
    device.send_report(state={"power": True})
    clock.shift(60)

    device.send_report(state={"power": False})

    assert get_time_field(owner, device, "runningSince") is None


def test_running_time_restarts_after_an_offline_period(owner, device, advance_clock):
    device.send_report(state={"power": True})
    advance_clock(minutes=6)

    device.send_report(state={"power": True})

    assert get_time_field(owner, device, "runningSince") == get_current_time()


def test_owner_and_member_get_one_status_event_per_batch(owner, other_user, device, sockets):
    share_device(owner, device, other_user)
    earlier_time = get_current_time() - timedelta(seconds=1)

    ingest_messages([device.build_report(at=earlier_time, pm25=10), device.build_report(pm25=40)])

    for account in (owner, other_user):
        [status] = sockets.get_payloads(account, "deviceStatus")
        [reading] = status["latestReadings"]
        assert (status["online"], reading["value"], reading["level"]) == (True, 40, "moderate")


def test_no_status_event_is_published_for_a_device_that_nobody_watches(owner, device, sockets):
    owner.post("/auth/logout")
    sockets.emitted_events.clear()

    device.send_report(pm25=10)

    assert sockets.emitted_events == []


def count_statements(messages):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    sa.event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        ingest_messages(messages)
    finally:
        sa.event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_statement_count_does_not_depend_on_the_batch_size(owner, clock):
    devices = [add_device(owner) for _ in range(11)]
    devices[0].send_report(temp=20)
    clock.shift(10)
    reports = [device.build_report(pm25=80, used_hours={"HEPA filter": 1}) for device in devices]

    assert count_statements(reports[1:]) == count_statements(reports[:1])
