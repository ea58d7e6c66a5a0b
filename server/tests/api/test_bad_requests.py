import pytest

from airnook.api.limits import MAX_ACTIONS_PER_SCENARIO, MAX_BODY_BYTES, MAX_HOMES_PER_ACCOUNT
from tests.support.commands import build_action, build_scenario, create_scenario, send_command
from tests.support.devices import FakeDevice, add_device


@pytest.mark.parametrize(
    ("data", "expected_status"),
    [
        pytest.param(b"", 400, id="empty"),
        pytest.param(b'{"name": ', 400, id="truncated"),
        pytest.param(b'{"name": "\xff"}', 400, id="not UTF-8"),
        pytest.param(b'{"name": "\\ud800"}', 400, id="lone surrogate"),
        pytest.param(b'{"name": "A", "lat": NaN, "lon": 0}', 400, id="NaN"),
        pytest.param(b'{"name": "A", "lat": 1e999, "lon": 0}', 422, id="infinite"),
        pytest.param(b"[" * 20_000, 400, id="deep nesting"),
        pytest.param(b"[]", 422, id="array"),
        pytest.param(b" " * (MAX_BODY_BYTES + 1), 413, id="too large"),
    ],
)
def test_malformed_body_is_refused_with_a_message(owner, data, expected_status):
    response = owner.request("POST", "/homes", data=data, content_type="application/json")

    assert (response.status_code, bool(response.json["message"])) == (expected_status, True)


@pytest.mark.parametrize("query", [{"limit": 0}, {"limit": 1001}, {"cursor": "x"}, {"type": "x"}])
def test_invalid_page_parameter_is_refused(owner, query):
    assert list(owner.get("/alerts", **query).json["fieldErrors"]) == list(query)


def test_malformed_id_gives_404_in_the_error_format(owner):
    assert owner.get("/devices/not-an-id").json["code"] == "not_found"


def test_homes_per_account_are_limited(owner):
    responses = [owner.post("/homes", {"name": "Cabin"}) for _ in range(MAX_HOMES_PER_ACCOUNT)]

    assert [response.status_code for response in responses[-2:]] == [201, 409]


def test_devices_per_account_are_limited(owner, monkeypatch):
    monkeypatch.setattr("airnook.devices.service.MAX_DEVICES_PER_ACCOUNT", 1)
    add_device(owner)
    body = {"serial": FakeDevice().serial, "name": "Second", "homeId": owner.home_id}

    assert owner.post("/devices/claim", body).json["code"] == "limit_reached"


def test_scenarios_per_account_are_limited(owner, monkeypatch):
    monkeypatch.setattr("airnook.scenarios.service.MAX_SCENARIOS_PER_ACCOUNT", 1)
    action = build_action(add_device(owner))
    create_scenario(owner, action)

    assert owner.post("/scenarios", build_scenario(owner, action)).json["code"] == "limit_reached"


def test_actions_per_scenario_are_limited(owner):
    actions = [build_action(add_device(owner))] * (MAX_ACTIONS_PER_SCENARIO + 1)

    response = owner.post("/scenarios", build_scenario(owner, *actions))

    assert response.json["message"] == "A scenario can have at most 100 actions."


def test_write_to_a_concurrently_deleted_resource_is_a_conflict(owner, monkeypatch):
    device = add_device(owner)
    monkeypatch.setattr(
        "airnook.commands.service.require_supported_command",
        lambda *_: owner.delete(f"/devices/{device.id}"),
    )

    assert send_command(owner, device).json["code"] == "conflict"


def test_boolean_is_not_taken_for_a_number(owner):
    rule = {"metric": "pm25", "threshold": True, "direction": "above", "enabled": True}

    response = owner.post(f"/devices/{add_device(owner).id}/alarm-rules", rule)

    assert list(response.json["fieldErrors"]) == ["threshold"]
