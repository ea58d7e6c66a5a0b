import pytest

from tests.support.accounts import share_device
from tests.support.devices import add_device
from tests.support.ingest import send_readings
from tests.support.stored_data import get_rules, save_rule


@pytest.fixture
def device(owner):
    return add_device(owner)


def get_settings_by_metric(account, device):
    return {
        metric: (rule["direction"], rule["threshold"], rule["enabled"])
        for metric, rule in get_rules(account, device).items()
    }


def test_claim_enables_pm25_and_co2_and_fills_in_the_other_poor_limits(owner, device):
    assert get_settings_by_metric(owner, device) == {
        "pm25": ("above", 75, True),
        "co2": ("above", 1500, True),
        "tvoc": ("above", 1.0, False),
        "temp": ("above", 28, False),
        "humidity": ("above", 70, False),
    }


def test_claim_enables_the_battery_rule(owner):
    mask = add_device(owner, "protection")

    assert get_settings_by_metric(owner, mask) == {"battery": ("below", 20, True)}


def test_saving_replaces_the_rule_of_that_metric(owner, device):
    save_rule(owner, device, "temp", 20, "below")

    rules = owner.get(f"/devices/{device.id}/alarm-rules").json
    [rule] = [rule for rule in rules if rule["metric"] == "temp"]
    assert (rule["direction"], rule["threshold"], rule["enabled"]) == ("below", 20, True)


@pytest.mark.parametrize(
    ("kind", "metric", "minimum", "maximum"),
    [
        ("sensor", "pm25", 1, 500),
        ("sensor", "co2", 400, 5000),
        ("sensor", "tvoc", 0.1, 5),
        ("sensor", "temp", -10, 50),
        ("sensor", "humidity", 0, 100),
        ("protection", "battery", 1, 100),
    ],
)
def test_threshold_must_be_inside_the_inclusive_range(owner, kind, metric, minimum, maximum):
    device = add_device(owner, kind)

    thresholds = [minimum - 0.01, minimum, maximum, maximum + 0.01]
    status_codes = [save_rule(owner, device, metric, value).status_code for value in thresholds]

    assert status_codes == [422, 200, 200, 422]


def test_refused_threshold_names_the_range_and_changes_nothing(owner, device):
    response = save_rule(owner, device, threshold=501)

    assert response.json["fieldErrors"] == {"threshold": "Enter a limit from 1 to 500 µg/m³."}
    assert get_rules(owner, device)["pm25"]["threshold"] == 75


def test_rule_for_a_metric_that_the_device_lacks_is_refused(owner, device):
    response = save_rule(owner, device, "battery", 20)

    assert response.json["fieldErrors"] == {"metric": "Bedroom doesn't measure Battery."}


def test_member_cannot_change_a_rule(owner, other_user, device):
    share_device(owner, device, other_user)

    assert save_rule(other_user, device, threshold=50).status_code == 403


@pytest.mark.parametrize("change", [{"enabled": False}, {"threshold": 76}, {"direction": "below"}])
def test_changing_a_rule_clears_its_active_alarm(owner, device, clock, change):
    send_readings(device, clock, pm25=[80, 80])

    save_rule(owner, device, **change)

    assert owner.get_alerts()[0]["clearedAt"] is not None


def test_saving_an_unchanged_rule_keeps_its_active_alarm(owner, device, clock):
    send_readings(device, clock, pm25=[80, 80])

    response = save_rule(owner, device)

    assert (response.json["active"], owner.get_alerts()[0]["clearedAt"]) == (True, None)


def test_new_limit_can_fire_without_a_cooldown(owner, device, clock):
    send_readings(device, clock, pm25=[80, 80])
    save_rule(owner, device, threshold=50)

    send_readings(device, clock, pm25=[60, 60])

    assert len(owner.get_alerts()) == 2


def test_disabling_and_enabling_keeps_the_cooldown(owner, device, clock):
    send_readings(device, clock, pm25=[80, 80])
    save_rule(owner, device, enabled=False)
    save_rule(owner, device, enabled=True)

    send_readings(device, clock, pm25=[80, 80])

    assert len(owner.get_alerts()) == 1
