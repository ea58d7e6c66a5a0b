import pytest

from tests.support.commands import (
    build_action,
    build_metric_trigger,
    build_scenario,
    create_scenario,
    get_sent_values,
)
from tests.support.devices import add_device
from tests.support.ingest import send_readings


@pytest.fixture
def device(owner):
    return add_device(owner)


def replace_scenario(account, scenario, *actions, **fields):
    return account.put(f"/scenarios/{scenario['id']}", build_scenario(account, *actions, **fields))


def test_saving_reorders_the_actions(owner, device):
    actions = [build_action(device), build_action(device, "power", "true")]
    scenario = create_scenario(owner, *actions)

    replace_scenario(owner, scenario, *reversed(actions))

    assert owner.get("/scenarios").json[0]["actions"] == actions[::-1]


def test_unsupported_action_is_refused(owner):
    body = build_scenario(owner, build_action(add_device(owner, "sensor")))

    assert owner.post("/scenarios", body).json["code"] == "command_not_supported"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"actions": []}, "actions"),
        ({"triggerType": "time", "weekdays": [1]}, "time"),
        ({"triggerType": "time", "time": "24:00", "weekdays": [1]}, "time"),
        ({"triggerType": "time", "time": "22:30", "weekdays": []}, "weekdays"),
        ({"triggerDeviceId": None}, "triggerDeviceId"),
        ({"triggerMetric": "battery"}, "triggerMetric"),
        ({"triggerDirection": None}, "triggerDirection"),
        ({"triggerThreshold": 501}, "triggerThreshold"),
    ],
)
def test_invalid_save_names_the_field_and_changes_nothing(owner, device, fields, expected_field):
    scenario = create_scenario(owner, build_action(device))
    body = build_scenario(owner, build_action(device), name="New", **build_metric_trigger(device))

    response = owner.put(f"/scenarios/{scenario['id']}", body | fields)

    assert list(response.json["fieldErrors"]) == [expected_field]
    assert owner.get("/scenarios").json == [scenario]


def test_trigger_can_move_to_another_metric(owner, device, clock, gateways):
    scenario = create_scenario(owner, build_action(device), **build_metric_trigger(device))
    co2_trigger = build_metric_trigger(device, "co2", 1000)

    replace_scenario(owner, scenario, build_action(device), **co2_trigger)
    send_readings(device, clock, co2=[1200, 1200])

    assert get_sent_values(gateways) == ["sleep"]


def test_trigger_changed_to_manual_no_longer_fires(owner, device, clock, gateways):
    scenario = create_scenario(owner, build_action(device), **build_metric_trigger(device))

    replace_scenario(owner, scenario, build_action(device))
    send_readings(device, clock, pm25=[80, 80])

    assert get_sent_values(gateways) == []


def test_disabled_metric_trigger_does_not_fire(owner, device, clock, gateways):
    scenario = create_scenario(owner, build_action(device), **build_metric_trigger(device))

    owner.patch(f"/scenarios/{scenario['id']}", {"enabled": False})
    send_readings(device, clock, pm25=[80, 80])

    assert get_sent_values(gateways) == []


def test_scenario_without_its_trigger_device_cannot_be_enabled(owner, device):
    sensor = add_device(owner, "sensor")
    scenario = create_scenario(owner, build_action(device), **build_metric_trigger(sensor))
    owner.delete(f"/devices/{sensor.id}")

    response = owner.patch(f"/scenarios/{scenario['id']}", {"enabled": True})

    assert response.json["code"] == "trigger_device_deleted"
