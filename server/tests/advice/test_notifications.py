import pytest

from tests.support.accounts import share_device
from tests.support.devices import add_device
from tests.support.ingest import send_readings
from tests.support.weather import ScriptedWeatherSource, set_location


def get_alarm_text(gateways, account):
    return gateways.push_sender.get_notifications(account)[-1].body


@pytest.mark.parametrize(
    ("age_minutes", "expected_remedy"),
    [(179, "so open a window."), (181, "Air the room for a few minutes.")],
)
def test_advice_uses_outdoor_data_for_3_hours(owner, gateways, clock, age_minutes, expected_remedy):
    gateways.weather_source = ScriptedWeatherSource(20)
    set_location(owner)
    clock.shift(age_minutes * 60)

    send_readings(add_device(owner, "sensor", room="Study"), clock, co2=[1600, 1600])

    assert get_alarm_text(gateways, owner).endswith(expected_remedy)


def test_advice_mentions_only_devices_that_the_recipient_may_access(
    owner, other_user, gateways, clock
):
    sensor = add_device(owner, "sensor", room="Study")
    purifier = add_device(owner, "purifier", room="Study")
    share_device(owner, sensor, other_user)
    clock.shift(10)
    purifier.send_report(state={"power": False})

    send_readings(sensor, clock, pm25=[80, 80])

    assert "purifier" in get_alarm_text(gateways, owner)
    assert "purifier" not in get_alarm_text(gateways, other_user)
