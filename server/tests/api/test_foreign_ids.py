"""Ids inside request bodies are authorized like ids in paths."""

import pytest

from tests.support.commands import build_action, build_metric_trigger, build_scenario
from tests.support.devices import FakeDevice, add_device

REFUSALS = [("member", 403), ("revoked member", 404), ("other user", 404)]


@pytest.mark.parametrize(("caller_name", "expected_status"), REFUSALS)
def test_foreign_device_is_refused_as_a_scenario_action(household, caller_name, expected_status):
    caller = household.callers[caller_name]

    response = caller.post("/scenarios", build_scenario(caller, build_action(household.device)))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("caller_name", "expected_status"), REFUSALS)
def test_foreign_device_is_refused_as_a_trigger(household, caller_name, expected_status):
    caller = household.callers[caller_name]
    trigger = build_metric_trigger(household.device)
    body = build_scenario(caller, build_action(add_device(caller)), **trigger)

    assert caller.post("/scenarios", body).status_code == expected_status


@pytest.mark.parametrize(("caller_name", "expected_status"), REFUSALS)
def test_device_cannot_move_into_a_foreign_home(household, caller_name, expected_status):
    caller = household.callers[caller_name]
    path = f"/devices/{add_device(caller).id}"

    assert caller.patch(path, {"homeId": household.ids["home_id"]}).status_code == expected_status


def test_foreign_device_is_refused_in_a_group(household, other_user):
    body = {"homeId": other_user.home_id, "name": "Mine", "deviceIds": [household.device.id]}

    assert other_user.post("/groups", body).status_code == 404


def test_foreign_group_is_refused_in_a_claim(household, other_user):
    body = {"serial": FakeDevice().serial, "name": "Mine", "homeId": other_user.home_id}

    response = other_user.post("/devices/claim", body | {"groupId": household.ids["group_id"]})

    assert "groupId" in response.json["fieldErrors"]


def test_group_of_the_owners_other_home_is_refused_on_a_device(household, owner):
    cabin = owner.post("/homes", {"name": "Cabin"}).json
    group = owner.post("/groups", {"homeId": cabin["id"], "name": "Loft"}).json

    response = owner.patch(f"/devices/{household.device.id}", {"groupId": group["id"]})

    assert "groupId" in response.json["fieldErrors"]
