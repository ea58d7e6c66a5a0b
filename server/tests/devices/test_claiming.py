from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.devices import FakeDevice, add_device


def claim_serial(account, serial):
    body = {"serial": serial, "name": "Bedroom", "homeId": account.home_id}
    return account.post("/devices/claim", body)


@pytest.mark.parametrize(
    ("announced_serial", "typed_serial"),
    [
        ("AP1-0042", " ap1 0042\n"),
        ("AP1-0042", "AP1\u20130042"),
        ("84fce6a1b2c3", "84:FC:E6:A1:B2:C3"),
        ("0x943469fffe0a0b0c", "94:34:69:FF:FE:0A:0B:0C"),
    ],
)
def test_serial_is_found_as_people_type_it(owner, announced_serial, typed_serial):
    FakeDevice(serial=announced_serial)

    assert claim_serial(owner, typed_serial).json["serial"] == announced_serial


def test_reporting_device_appears_online_with_its_readings(owner):
    device = FakeDevice()
    device.send_report(pm25=12)

    claimed_device = claim_serial(owner, device.serial).json

    assert (claimed_device["online"], claimed_device["latestReadings"][0]["value"]) == (True, 12)


def test_silent_device_is_added_as_offline(owner):
    response = claim_serial(owner, FakeDevice().serial)

    assert (response.status_code, response.json["online"]) == (201, False)


def test_claim_is_passed_to_the_device_cloud(owner, gateways):
    device = add_device(owner)

    assert gateways.device_cloud.claimed_addresses == [device.address]


def test_unknown_serial_is_refused(owner):
    response = claim_serial(owner, "AP1-9999")

    assert (response.status_code, response.json["code"]) == (404, "serial_not_found")


def test_serial_of_another_account_is_refused(owner, other_user):
    response = claim_serial(other_user, add_device(owner).serial)

    assert (response.status_code, response.json["code"]) == (409, "serial_already_claimed")
    assert response.json["message"] == "Already registered to another account"


def test_own_serial_is_refused_with_its_own_message(owner):
    response = claim_serial(owner, add_device(owner).serial)

    assert response.json["message"] == "You've already added this device"


def test_concurrent_claims_of_one_serial_give_one_success(owner, other_user):
    serial = FakeDevice().serial
    requests = [partial(claim_serial, account, serial) for account in (owner, other_user) * 2]

    assert run_concurrently(requests) == [201, 409, 409, 409]


def test_deleted_devices_serial_can_be_claimed_without_its_readings(owner, other_user):
    device = add_device(owner)
    device.send_report(pm25=12)
    owner.delete(f"/devices/{device.id}")

    assert claim_serial(other_user, device.serial).json["latestReadings"] == []
