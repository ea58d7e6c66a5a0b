import logging
from datetime import timedelta

import pytest
import sqlalchemy as sa
from msgspec.structs import replace

from airnook import throttled_logging
from airnook.clock import get_current_time
from airnook.database import db
from airnook.devices.models import DeviceRegistration
from airnook.gateways.device_cloud import (
    ConsumableDescription,
    DeviceAddress,
    DeviceProtocol,
    DeviceReport,
)
from airnook.ingest import registrations
from airnook.ingest.batch import ingest_messages
from airnook.metrics.definitions import Metric
from tests.support.devices import HEPA_FILTER, FakeDevice, add_device
from tests.support.ingest import send_readings
from tests.support.stored_data import (
    get_consumable,
    get_device,
    get_latest_values,
    get_rules,
    get_stored_values,
    save_rule,
)

COLLIDING_ADDRESSES = [
    DeviceAddress(DeviceProtocol.AIRNOOK, "ap10042"),
    DeviceAddress(DeviceProtocol.AIRGRADIENT, "AP1-0042"),
]


def claim_device(account, device):
    body = {"serial": device.serial, "name": "Bedroom", "homeId": account.home_id}
    claimed_device = account.post("/devices/claim", body).json
    device.id = claimed_device["id"]
    return claimed_device


def get_registered_serials():
    return set(db.session.scalars(sa.select(DeviceRegistration.serial)))


def test_claim_applies_the_latest_report(owner):
    device = FakeDevice()
    device.send_report(pm25=12, state={"power": True}, used_hours={"HEPA filter": 500})

    claimed_device = claim_device(owner, device)

    assert (claimed_device["online"], claimed_device["power"]) == (True, True)
    assert claimed_device["latestReadings"][0]["value"] == 12
    assert claimed_device["consumables"][0]["usedHours"] == 500


def test_only_the_latest_report_of_an_unclaimed_device_is_kept(owner, clock):
    device = FakeDevice()
    send_readings(device, clock, pm25=[10, 20])
    device.send_report(at=get_current_time() - timedelta(minutes=1), pm25=30)

    claim_device(owner, device)

    assert get_stored_values(owner, device, "pm25") == [20]


def test_invalid_values_in_an_unclaimed_report_do_not_prevent_the_claim(owner):
    device = FakeDevice()
    device.send_report(pm25=float("nan"), co2=600, used_hours={"HEPA filter": float("nan")})

    claim_device(owner, device)

    assert get_latest_values(owner, device) == {"co2": 600}


def test_device_with_an_old_latest_report_is_claimed_offline(owner, advance_clock):
    device = FakeDevice()
    device.send_report(pm25=12)
    advance_clock(minutes=6)

    assert claim_device(owner, device)["online"] is False


def test_next_owner_gets_no_reading_of_the_previous_one(owner, other_user):
    device = FakeDevice()
    device.send_report(pm25=12)
    claim_device(owner, device)
    owner.delete(f"/devices/{device.id}")

    assert claim_device(other_user, device)["latestReadings"] == []


@pytest.mark.parametrize("address", COLLIDING_ADDRESSES)
def test_colliding_address_does_not_take_over_a_registration(owner, address):
    device = FakeDevice(serial="AP1-0042")
    description = replace(device.description, address=address, model="Other")

    ingest_messages([description, replace(device.build_report(pm25=99), address=address)])

    claimed_device = claim_device(owner, device)
    assert (claimed_device["model"], claimed_device["latestReadings"]) == ("T1", [])


@pytest.mark.parametrize("address", COLLIDING_ADDRESSES)
def test_colliding_address_does_not_change_a_claimed_device(owner, address):
    device = FakeDevice(serial="AP1-0042")
    claimed_device = claim_device(owner, device)
    description = replace(device.description, address=address, model="Other")

    ingest_messages([description, replace(device.build_report(pm25=99), address=address)])

    assert get_device(owner, device) == claimed_device


@pytest.mark.parametrize(
    "fields",
    [
        {"address": DeviceAddress(DeviceProtocol.AIRNOOK, "--")},
        {"address": DeviceAddress(DeviceProtocol.AIRNOOK, "X" * 5000)},
        {"model": "A\x00B"},
        {"consumables": (ConsumableDescription("Filter", 0),)},
        {"consumables": (HEPA_FILTER, HEPA_FILTER)},
    ],
)
def test_invalid_description_is_dropped(app, fields):
    device = FakeDevice(serial="VALID")
    address = DeviceAddress(DeviceProtocol.AIRNOOK, "INVALID")

    ingest_messages([replace(device.description, **({"address": address} | fields))])

    assert get_registered_serials() == {"VALID"}


def test_flood_of_descriptions_evicts_neither_claimed_nor_reporting_devices(owner, monkeypatch):
    monkeypatch.setattr(registrations, "MAX_UNCLAIMED_COUNT", 3)
    claimed_device, reporting_device = add_device(owner), FakeDevice()
    reporting_device.send_report(pm25=5)
    addresses = [DeviceAddress(DeviceProtocol.AIRNOOK, f"FLOOD{index}") for index in range(50)]

    ingest_messages([replace(claimed_device.description, address=item) for item in addresses])

    serials = get_registered_serials()
    assert len(serials) == 4
    assert {claimed_device.serial, reporting_device.serial} < serials


def test_flood_of_unknown_serials_stores_nothing_and_logs_one_line(app, caplog, monkeypatch):
    monkeypatch.setattr(throttled_logging, "next_log_times", {})
    addresses = [DeviceAddress(DeviceProtocol.AIRNOOK, f"FLOOD{index}") for index in range(500)]

    with caplog.at_level(logging.WARNING):
        ingest_messages([DeviceReport(address, get_current_time()) for address in addresses])

    assert get_registered_serials() == set()
    assert len(caplog.records) == 1


def test_changed_description_updates_the_claimed_device(owner):
    device = add_device(owner)

    ingest_messages([replace(device.description, model="T2", supported_commands=())])

    stored = get_device(owner, device)
    assert (stored["model"], stored["supportedCommands"]) == ("T2", [])


def test_new_metric_gets_its_default_rule_and_other_rules_stay(owner):
    device = add_device(owner)
    save_rule(owner, device, threshold=50)

    ingest_messages([replace(device.description, metrics=(Metric.PM25, Metric.BATTERY))])

    thresholds = {metric: rule["threshold"] for metric, rule in get_rules(owner, device).items()}
    assert thresholds == {"pm25": 50, "battery": 20}


def test_removed_metric_loses_its_alarm_and_latest_reading(owner, clock):
    device = add_device(owner)
    send_readings(device, clock, pm25=[80, 80])

    ingest_messages([replace(device.description, metrics=(Metric.CO2,))])

    assert owner.get_alerts()[0]["clearedAt"] is not None
    assert get_latest_values(owner, device) == {}


def test_changed_consumable_keeps_its_usage(owner):
    device = add_device(owner)
    device.send_report(used_hours={"HEPA filter": 1000})
    consumables = (replace(HEPA_FILTER, life_hours=4000),)

    ingest_messages([replace(device.description, consumables=consumables)])

    assert get_consumable(owner, device)["remainingPercent"] == 75


def test_new_consumable_takes_a_counter_that_was_reported_before(owner):
    device = add_device(owner)
    device.send_report(used_hours={"Wick": 30})
    ingest_messages([replace(device.description, consumables=(ConsumableDescription("Wick", 60),))])

    device.send_report(used_hours={"Wick": 30})

    assert get_consumable(owner, device)["usedHours"] == 30


def test_repeated_description_publishes_no_event(owner, sockets):
    device = add_device(owner)
    sockets.emitted_events.clear()

    ingest_messages([device.description])

    assert sockets.emitted_events == []
