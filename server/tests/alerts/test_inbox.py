import pytest

from tests.support.devices import add_device
from tests.support.ingest import detect_offline_devices, send_readings


@pytest.fixture
def alerts(owner, clock, advance_clock, run_job):
    """One alarm, then three offline alerts that have the same time."""
    devices = [add_device(owner) for _ in range(3)]
    send_readings(devices[0], clock, pm25=[80, 80])
    advance_clock(minutes=6)
    detect_offline_devices(run_job)
    return owner.get_alerts()


def get_unread_count(account):
    return account.get("/alerts/unread-count").json["count"]


def test_alerts_are_listed_newest_first(alerts):
    assert [alert["type"] for alert in alerts] == ["offline", "offline", "offline", "alarm"]


def test_pages_split_alerts_of_the_same_time_without_loss(owner, alerts):
    first_page = owner.get("/alerts", limit=2).json
    second_page = owner.get("/alerts", limit=2, cursor=first_page["nextCursor"]).json

    assert (first_page["items"] + second_page["items"], second_page["nextCursor"]) == (alerts, None)


def test_type_filter_keeps_that_type(owner, alerts):
    assert owner.get_alerts("alarm") == alerts[3:]


def test_reading_an_alert_lowers_the_unread_count(owner, alerts):
    owner.post(f"/alerts/{alerts[0]['id']}/read")

    assert get_unread_count(owner) == 3


def test_mark_all_read_affects_only_the_caller(owner, other_user, alerts):
    other_user.post("/alerts/read")
    count_before = get_unread_count(owner)

    owner.post("/alerts/read")

    assert (count_before, get_unread_count(owner)) == (4, 0)


def test_alarm_message_uses_the_recipients_temperature_unit(owner, clock):
    device = add_device(owner)
    owner.patch("/me", {"temperatureUnit": "fahrenheit"})
    rule = {"metric": "temp", "threshold": 20, "direction": "above", "enabled": True}
    owner.post(f"/devices/{device.id}/alarm-rules", rule)

    send_readings(device, clock, temp=[25, 25])

    assert owner.get_alerts()[0]["message"] == "77 °F, above your limit of 68 °F"


def test_offline_alert_tells_when_the_device_was_last_seen(owner, alerts):
    device = owner.get(f"/devices/{alerts[0]['deviceId']}").json

    assert alerts[0]["lastSeenAt"] == device["lastSeenAt"]
