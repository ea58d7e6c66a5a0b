import sqlalchemy as sa

from airnook.database import db
from tests.support.accounts import share_device
from tests.support.devices import add_device
from tests.support.ingest import send_readings
from tests.support.weather import ScriptedWeatherSource, set_location


def get_overview(account, home_id=None):
    response = account.get(f"/homes/{home_id or account.home_id}/overview")
    assert response.status_code == 200, response.json
    return response.json


def get_category_levels(overview):
    return {item["metric"]: item["level"] for item in overview["summary"]["categories"]}


def count_overview_queries(account):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    sa.event.listen(db.engine, "before_cursor_execute", record_statement)
    get_overview(account)
    sa.event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def add_complete_device(account, name):
    """Add a purifier with a reading, in a group and a scenario of its own."""
    group = account.post("/groups", {"homeId": account.home_id, "name": name}).json
    device = add_device(account, name=name, online=False, groupId=group["id"])
    device.send_report(pm25=80, state={"power": False})
    action = {"deviceId": device.id, "command": "power", "value": "true"}
    scenario = {
        "homeId": account.home_id,
        "name": name,
        "triggerType": "manual",
        "actions": [action],
    }
    assert account.post("/scenarios", scenario).status_code == 201
    return device


def test_an_empty_home_has_no_level(owner):
    assert get_overview(owner)["summary"] == {
        "level": None,
        "categories": [],
        "offlineDeviceNames": [],
        "advice": None,
    }


def test_each_category_shows_its_worst_level_across_devices(owner, clock):
    send_readings(add_device(owner), clock, pm25=[10], co2=[1200], temp=[21])
    send_readings(add_device(owner), clock, pm25=[80], co2=[600])

    overview = get_overview(owner)

    assert overview["summary"]["level"] == "poor"
    assert get_category_levels(overview) == {
        "pm25": "poor",
        "co2": "moderate",
        "tvoc": None,
        "temp": "good",
        "humidity": None,
    }


def test_old_readings_give_no_level_and_their_device_is_named(owner, clock):
    send_readings(add_device(owner, name="Nursery"), clock, pm25=[10])

    clock.shift(301)

    summary = get_overview(owner)["summary"]
    assert (summary["level"], summary["advice"]) == (None, None)
    assert summary["offlineDeviceNames"] == ["Nursery"]


def test_an_old_reading_of_an_online_device_is_left_out(owner, clock):
    device = add_device(owner)
    send_readings(device, clock, pm25=[80])

    send_readings(device, clock, interval_seconds=301, co2=[600])

    assert get_overview(owner)["summary"]["level"] == "good"


def test_the_sensitive_setting_applies_to_the_summary_and_the_advice(owner, clock):
    send_readings(add_device(owner), clock, pm25=[20])

    owner.patch(f"/homes/{owner.home_id}", {"sensitive": True})

    summary = get_overview(owner)["summary"]
    assert summary["level"] == "moderate"
    assert summary["advice"]["message"].startswith("PM2.5 is high")


def test_a_member_sees_only_what_is_shared(owner, other_user, clock):
    add_complete_device(owner, "Private")
    add_device(owner, name="Private and offline", online=False)
    shared_device = add_device(owner, name="Shared")
    send_readings(shared_device, clock, pm25=[10])
    share_device(owner, shared_device, other_user)

    overview = get_overview(other_user, owner.home_id)

    assert "Private" not in str(overview)
    assert overview["summary"]["level"] == "good"
    assert list(overview["sparklines"]) == [shared_device.id]


def test_another_users_home_is_not_found(owner, other_user):
    assert other_user.get(f"/homes/{owner.home_id}/overview").status_code == 404


def test_outdoor_says_that_the_source_is_not_configured(owner):
    assert get_overview(owner)["outdoor"]["status"] == "notConfigured"


def test_outdoor_asks_for_a_location(owner, gateways):
    gateways.weather_source = ScriptedWeatherSource(24)

    assert get_overview(owner)["outdoor"]["status"] == "noLocation"


def test_outdoor_shows_the_current_hour(owner, gateways, advance_clock):
    gateways.weather_source = ScriptedWeatherSource(24, 60, 90)
    set_location(owner)

    advance_clock(minutes=70)

    assert get_overview(owner)["outdoor"]["current"]["air"]["aqi"] == 60


def test_a_sparkline_has_the_last_primary_value_of_each_10_minutes_for_2_hours(owner, clock):
    device = add_device(owner, "humidifier")
    send_readings(device, clock, interval_seconds=300, humidity=range(30, 60), temp=[21] * 30)

    send_readings(device, clock, temp=[22])

    assert get_overview(owner)["sparklines"] == {device.id: list(range(37, 60, 2))}


def test_the_query_count_is_the_same_for_1_and_50_devices(owner, gateways):
    gateways.weather_source = ScriptedWeatherSource(24)
    set_location(owner)
    add_complete_device(owner, "Room 0")
    expected_count = count_overview_queries(owner)

    for index in range(1, 50):
        add_complete_device(owner, f"Room {index}")

    assert count_overview_queries(owner) == expected_count
