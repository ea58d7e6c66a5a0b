from uuid import uuid4

import pytest

from airnook.advice.rules import choose_advice
from airnook.clock import get_current_time
from airnook.devices.capabilities import CommandName, DeviceKind, Mode
from airnook.devices.schemas import DeviceOut, LatestReadingOut
from airnook.metrics.definitions import Metric
from airnook.metrics.levels import classify_level
from tests.support.weather import build_hours

pytestmark = pytest.mark.usefixtures("clock")


def build_device(kind="sensor", readings=None, stale=False, **fields):
    defaults = {
        "id": uuid4(),
        "name": "Desk sensor",
        "room": "Study",
        "online": True,
        "power": None,
        "mode": None,
        "fan_speed": None,
        "supported_commands": list(CommandName),
        "supported_modes": list(Mode),
        "supported_fan_speeds": [1, 2, 3, 4, 5],
    }
    latest_readings = [
        LatestReadingOut(
            metric=metric,
            value=value,
            at=get_current_time(),
            level=classify_level(Metric(metric), value, sensitive=False),
            stale=stale,
        )
        for metric, value in (readings or {}).items()
    ]
    return DeviceOut.model_construct(
        kind=DeviceKind(kind), latest_readings=latest_readings, **(defaults | fields)
    )


def build_sensor(**readings):
    return build_device(readings=readings)


def get_advice(*devices, aqis=(), outdoor_pm25=None, alarm=None):
    return choose_advice(devices, build_hours(aqis, pm25=outdoor_pm25), get_current_time(), alarm)


def list_commands(advice):
    return [(command.command, command.value) for command in advice.action.commands]


@pytest.mark.parametrize(("readings", "label"), [({"co2": 1200}, "CO2"), ({"tvoc": 0.8}, "TVOC")])
def test_high_co2_or_tvoc_with_good_outdoor_air_says_open_a_window(readings, label):
    advice = get_advice(build_sensor(**readings), aqis=[50])

    assert advice.message == (
        f"{label} is high in the Study. The air outside is clean, so open a window."
    )


def test_high_co2_with_worse_outdoor_air_names_the_next_cleaner_hour():
    advice = get_advice(build_sensor(co2=1200), aqis=[51, 80, 60, 40])

    assert advice.message == (
        "CO2 is high in the Study. Air the room briefly, "
        "or in about 3 hours, when the air outside should be cleaner."
    )


def test_high_co2_without_a_cleaner_hour_says_air_the_room_briefly():
    assert get_advice(build_sensor(co2=1200), aqis=[120, 130]).message.endswith("only briefly.")


def test_a_good_aqi_is_not_called_clean_during_a_pm25_spike():
    advice = get_advice(build_sensor(co2=1200), aqis=[40], outdoor_pm25=90)

    assert advice.message.endswith("only briefly.")


@pytest.mark.parametrize("aqis", [[], [20], [150], [150, 20]])
def test_a_purifier_is_never_suggested_for_co2(aqis):
    advice = get_advice(build_device("purifier", {"co2": 2000}, power=False), aqis=aqis)

    assert advice.action is None
    assert "purifier" not in advice.message


@pytest.mark.parametrize(
    ("state", "expected_commands"),
    [
        ({"power": False}, [("power", "true"), ("fanSpeed", "5")]),
        ({"power": True, "fan_speed": 3}, [("fanSpeed", "5")]),
        ({"power": True, "mode": Mode.SLEEP}, [("fanSpeed", "5")]),
        ({"power": False, "supported_commands": ["power"]}, [("power", "true")]),
        ({"mode": Mode.SLEEP, "supported_commands": ["mode"]}, [("mode", "auto")]),
    ],
)
def test_high_pm25_turns_up_a_purifier_in_the_room_that_is_off_or_slow(state, expected_commands):
    purifier = build_device("purifier", room="study", **state)

    advice = get_advice(build_sensor(pm25=80), purifier)

    assert advice.message == "PM2.5 is high in the Study. Turn the purifier up."
    assert (advice.action.device_id, list_commands(advice)) == (purifier.id, expected_commands)


@pytest.mark.parametrize(
    "fields",
    [
        {"power": True, "fan_speed": 4},
        {"power": False, "room": "Kitchen"},
        {"power": False, "room": None},
        {"power": False, "online": False},
        {"power": False, "supported_commands": []},
    ],
)
def test_a_purifier_that_cannot_help_gives_no_action(fields):
    assert get_advice(build_sensor(pm25=80), build_device("purifier", **fields)).action is None


def test_a_purifier_without_a_room_helps_with_its_own_reading():
    purifier = build_device("purifier", {"pm25": 80}, room=None, power=False)

    assert get_advice(purifier).action.device_id == purifier.id


def test_pm25_that_is_higher_outdoors_says_keep_the_windows_closed():
    advice = get_advice(build_sensor(pm25=80), aqis=[170], outdoor_pm25=81)

    assert advice.message == (
        "PM2.5 is high in the Study. It's higher outside, so keep the windows closed."
    )


def test_the_purifier_action_keeps_the_warning_about_the_windows():
    purifier = build_device("purifier", {"pm25": 80}, power=False)

    advice = get_advice(purifier, aqis=[170], outdoor_pm25=81)

    assert advice.action is not None
    assert advice.message.endswith("keep the windows closed.")


@pytest.mark.parametrize(
    ("humidity", "power", "expected_message", "expected_value"),
    [
        (22, False, "The air is dry in the Study. Turn the humidifier on.", "true"),
        (75, True, "The air is humid in the Study. Turn the humidifier off.", "false"),
    ],
)
def test_a_humidifier_is_switched(humidity, power, expected_message, expected_value):
    advice = get_advice(build_sensor(humidity=humidity), build_device("humidifier", power=power))

    assert advice.message == expected_message
    assert list_commands(advice) == [("power", expected_value)]


@pytest.mark.parametrize(("humidity", "power"), [(22, True), (75, False)])
def test_a_humidifier_in_the_right_state_gives_no_action(humidity, power):
    humidifier = build_device("humidifier", {"humidity": humidity}, power=power)

    assert get_advice(humidifier).action is None


@pytest.mark.parametrize("aqis", [[], [None, 20]])
@pytest.mark.parametrize(
    "readings", [{"co2": 2000}, {"tvoc": 2}, {"pm25": 80}, {"humidity": 80}, {"temp": 30}]
)
def test_without_outdoor_data_nothing_is_claimed_about_outdoors(readings, aqis):
    message = get_advice(build_sensor(**readings), aqis=aqis).message

    assert "outside" not in message
    assert "window" not in message


def test_a_poor_reading_comes_before_a_moderate_one():
    assert get_advice(build_sensor(pm25=40, temp=10)).message.startswith("It's cold")


def test_among_equal_readings_the_one_with_an_action_comes_first():
    purifier = build_device("purifier", {"pm25": 80}, room="Kitchen", power=False)

    assert "Kitchen" in get_advice(build_sensor(pm25=80), purifier).message


@pytest.mark.parametrize(
    ("room", "expected_location"),
    [("Sam's room", "in Sam's room"), ("Bedroom 2", "in Bedroom 2"), (None, "near Desk sensor")],
)
def test_the_room_is_named_as_people_say_it(room, expected_location):
    advice = get_advice(build_device(readings={"co2": 1200}, room=room))

    assert advice.message.startswith(f"CO2 is high {expected_location}.")


def test_old_readings_give_no_advice():
    assert get_advice(build_device(readings={"pm25": 80}, stale=True)) is None


def test_good_air_is_said_to_be_fresh():
    assert get_advice(build_sensor(pm25=5)).message == "The air is fresh in every room."


def test_nothing_is_claimed_about_the_room_of_an_offline_device():
    advice = get_advice(build_sensor(pm25=5), build_device(online=False))

    assert advice.message == "The air is fresh in every reporting room."


def test_an_offline_protection_device_is_not_a_missing_room():
    advice = get_advice(build_sensor(pm25=5), build_device("protection", online=False))

    assert advice.message == "The air is fresh in every room."


def test_an_alarm_gets_advice_on_its_own_reading():
    sensor = build_sensor(pm25=200, co2=1200)

    assert get_advice(sensor, alarm=(sensor.id, Metric.CO2)).message.startswith("CO2")


def test_an_alarm_on_a_good_reading_gets_no_advice():
    sensor = build_sensor(pm25=20)

    assert get_advice(sensor, alarm=(sensor.id, Metric.PM25)) is None
