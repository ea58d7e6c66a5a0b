import pytest
from msgspec.structs import replace

from airnook.weather.classification import classify_aqi, classify_condition
from airnook.weather.outlook import find_upcoming_aqi_peak, find_ventilation_periods
from tests.support.weather import build_hours

pytestmark = pytest.mark.usefixtures("clock")


def get_period_hours(hours):
    return [(start.hour, end.hour) for start, end in find_ventilation_periods(hours)]


@pytest.mark.parametrize(
    ("aqis", "expected_category"),
    [
        ((0, 50), "good"),
        ((51, 100), "moderate"),
        ((101, 150), "unhealthyForSensitiveGroups"),
        ((151, 200), "unhealthy"),
        ((201, 300), "veryUnhealthy"),
        ((301, 900), "hazardous"),
    ],
)
def test_aqi_categories_include_both_limits(aqis, expected_category):
    assert {classify_aqi(aqi) for aqi in aqis} == {expected_category}


@pytest.mark.parametrize(
    ("code", "expected_condition"),
    [(0, "clear"), (57, "freezingRain"), (97, "thunderstorm"), (42, "unknown"), (None, "unknown")],
)
def test_weather_codes_map_to_conditions(code, expected_condition):
    assert classify_condition(code) == expected_condition


@pytest.mark.parametrize(
    ("aqis", "expected_periods"),
    [
        ([20, 50, 51, 90, 30, None, 30], [(12, 14), (16, 17), (18, 19)]),
        ([95, 60, 70, 71], [(13, 15)]),
        ([101, 140], []),
        ([None, None], []),
    ],
)
def test_the_cleanest_hours_are_best_for_ventilation(aqis, expected_periods):
    assert get_period_hours(build_hours(aqis)) == expected_periods


@pytest.mark.parametrize("fields", [{"weather_code": 63}, {"pm25": 80}])
def test_an_hour_with_rain_or_a_pm25_spike_is_not_among_the_best(fields):
    first_hour, second_hour = build_hours([20, 20])

    assert get_period_hours([replace(first_hour, **fields), second_hour]) == [(13, 14)]


def test_a_pm25_spike_is_not_recommended_for_lack_of_a_better_hour():
    assert get_period_hours(build_hours([20, 20], pm25=80)) == []


def test_the_upcoming_peak_is_the_worst_of_the_next_12_hours():
    hours = build_hours([82, 90, 96, *[40] * 10, 150])

    assert find_upcoming_aqi_peak(hours) is hours[2]


@pytest.mark.parametrize("aqis", [[82, 91], [None, 90], []])
def test_there_is_no_upcoming_peak_without_a_notable_rise(aqis):
    assert find_upcoming_aqi_peak(build_hours(aqis)) is None
