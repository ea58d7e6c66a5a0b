"""Requests that arrive while a batch's transaction is open, and the reverse."""

import time
from concurrent.futures import ThreadPoolExecutor

import pytest
import sqlalchemy as sa

from airnook.database import db
from airnook.devices.locking import lock_devices
from airnook.ingest import reports
from airnook.ingest.loop import IngestLoop
from airnook.readings.models import readings
from tests.support.accounts import PASSWORD
from tests.support.devices import FakeDevice, add_device
from tests.support.ingest import send_readings
from tests.support.stored_data import get_rules, get_stored_values, save_rule

COUNT_WAITING_CONNECTIONS = sa.text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_until_blocked_or_done(future):
    deadline = time.monotonic() + 30
    while not future.done():
        assert time.monotonic() < deadline
        with db.engine.connect() as connection:
            if connection.scalar(COUNT_WAITING_CONNECTIONS):
                return
        time.sleep(0.005)


@pytest.fixture
def executor():
    with ThreadPoolExecutor(1) as executor:
        yield executor


@pytest.fixture
def ingest_during_request(app, gateways, monkeypatch, executor):
    """Return a function that starts a request in the middle of a batch and returns its response."""

    def ingest_messages(messages, send_request):
        futures = []
        store_readings = reports.store_readings

        def start_request_then_store(*arguments):
            if not futures:
                futures.append(executor.submit(send_request))
                wait_until_blocked_or_done(futures[0])
            store_readings(*arguments)

        monkeypatch.setattr(reports, "store_readings", start_request_then_store)
        gateways.device_cloud.waiting_messages = messages
        IngestLoop(app).process_next_batch()
        return futures[0].result(timeout=30)

    return ingest_messages


@pytest.fixture
def device(owner, clock):
    """A device whose next high PM2.5 reading raises an alarm."""
    device = add_device(owner)
    send_readings(device, clock, pm25=[80])
    clock.shift(10)
    return device


def count_stored_reports():
    return db.session.scalar(sa.select(sa.func.count()).select_from(readings))


def test_device_deleted_during_a_batch_leaves_nothing_behind(owner, device, ingest_during_request):
    response = ingest_during_request(
        [device.build_report(pm25=80)], lambda: owner.delete(f"/devices/{device.id}")
    )

    assert response.status_code == 204
    assert (count_stored_reports(), owner.get_alerts()) == (0, [])


def test_account_deleted_during_a_batch_costs_other_devices_nothing(
    owner, other_user, device, ingest_during_request
):
    other_device = add_device(other_user)

    response = ingest_during_request(
        [device.build_report(pm25=80), other_device.build_report(pm25=5)],
        lambda: owner.post("/me/deletion", {"password": PASSWORD}),
    )

    assert response.status_code == 204
    assert get_stored_values(other_user, other_device, "pm25") == [5]
    assert count_stored_reports() == 1


def test_rule_disabled_during_a_batch_leaves_no_active_alarm(owner, device, ingest_during_request):
    ingest_during_request(
        [device.build_report(pm25=80)], lambda: save_rule(owner, device, enabled=False)
    )

    assert get_rules(owner, device)["pm25"]["active"] is False
    assert all(alert["clearedAt"] for alert in owner.get_alerts())


def test_scenario_deleted_while_its_trigger_fires_costs_no_reading(
    owner, device, clock, ingest_during_request
):
    body = {
        "homeId": owner.home_id,
        "name": "Ventilate",
        "triggerType": "metric",
        "triggerDeviceId": device.id,
        "triggerMetric": "co2",
        "triggerThreshold": 900,
        "triggerDirection": "above",
        "actions": [{"deviceId": device.id, "command": "power", "value": "true"}],
    }
    scenario_id = owner.post("/scenarios", body).json["id"]
    device.send_report(co2=1000)
    clock.shift(10)

    response = ingest_during_request(
        [device.build_report(co2=1000)], lambda: owner.delete(f"/scenarios/{scenario_id}")
    )

    assert response.status_code == 204
    assert get_stored_values(owner, device, "co2") == [1000, 1000]


def test_batch_that_waits_for_a_locked_device_is_stored_afterwards(
    app, gateways, owner, device, executor
):
    gateways.device_cloud.waiting_messages = [device.build_report(pm25=81)]
    lock_devices([device.id])

    future = executor.submit(IngestLoop(app).process_next_batch)
    wait_until_blocked_or_done(future)
    db.session.rollback()
    future.result(timeout=30)

    assert get_stored_values(owner, device, "pm25") == [80, 81]


def test_report_of_a_device_claimed_during_its_batch_is_stored(
    owner, device, ingest_during_request
):
    new_device = FakeDevice()
    body = {"serial": new_device.serial, "name": "Study", "homeId": owner.home_id}

    response = ingest_during_request(
        [device.build_report(pm25=5), new_device.build_report(pm25=12)],
        lambda: owner.post("/devices/claim", body),
    )

    new_device.id = response.json["id"]
    assert get_stored_values(owner, new_device, "pm25") == [12]
