"""What a stored forecast says about the coming hours."""

from collections.abc import Sequence
from datetime import datetime, timedelta

import msgspec

from airnook.gateways.weather_source import ForecastHour
from airnook.metrics.definitions import Metric
from airnook.metrics.levels import Level, classify_level
from airnook.weather.classification import (
    MAX_GOOD_AQI,
    MAX_MODERATE_AQI,
    Condition,
    classify_condition,
)
from airnook.weather.models import Forecast

HOUR = timedelta(hours=1)
SHOWN_HOUR_COUNT = 24
# Older data supports neither advice nor a warning.
MAX_RELIABLE_AGE = timedelta(hours=3)
PEAK_LOOKAHEAD_HOUR_COUNT = 12
NOTABLE_AQI_DIFFERENCE = 10

WET_CONDITIONS = {
    Condition.RAIN,
    Condition.FREEZING_RAIN,
    Condition.SHOWERS,
    Condition.SNOW,
    Condition.THUNDERSTORM,
}


def get_upcoming_hours(forecast: Forecast | None, now: datetime) -> list[ForecastHour]:
    """Return up to `SHOWN_HOUR_COUNT` stored hours, from the one that contains `now`."""
    hours = msgspec.convert(forecast.hours if forecast else [], list[ForecastHour])
    return [hour for hour in hours if hour.at + HOUR > now][:SHOWN_HOUR_COUNT]


def get_reliable_hours(forecast: Forecast | None, now: datetime) -> list[ForecastHour]:
    """Return the upcoming hours, or none if the forecast is older than `MAX_RELIABLE_AGE`."""
    if forecast and forecast.fetched_at and now - forecast.fetched_at <= MAX_RELIABLE_AGE:
        return get_upcoming_hours(forecast, now)
    return []


def has_pm25_spike(hour: ForecastHour) -> bool:
    """The AQI follows a 24-hour mean, so it lags behind the hour's own PM2.5."""
    return classify_level(Metric.PM25, hour.pm25 or 0, sensitive=False) is not Level.GOOD


def is_aqi_within(hour: ForecastHour, max_aqi: int) -> bool:
    return hour.aqi is not None and hour.aqi <= max_aqi and not has_pm25_spike(hour)


def is_air_clean(hour: ForecastHour) -> bool:
    return is_aqi_within(hour, MAX_GOOD_AQI)


def select_ventilation_hours(hours: Sequence[ForecastHour]) -> list[ForecastHour]:
    """Return the hours with clean air, or else the best Moderate ones; dry ones if any are."""
    acceptable_hours = [hour for hour in hours if is_aqi_within(hour, MAX_MODERATE_AQI)]
    lowest_aqi = min((hour.aqi or 0 for hour in acceptable_hours), default=0)
    max_aqi = MAX_GOOD_AQI if lowest_aqi <= MAX_GOOD_AQI else lowest_aqi + NOTABLE_AQI_DIFFERENCE
    best_hours = [hour for hour in acceptable_hours if is_aqi_within(hour, max_aqi)]
    dry_hours = [
        hour for hour in best_hours if classify_condition(hour.weather_code) not in WET_CONDITIONS
    ]
    return dry_hours or best_hours


def find_ventilation_periods(hours: Sequence[ForecastHour]) -> list[tuple[datetime, datetime]]:
    """Return the start and end of each run of the best hours to open the windows."""
    periods: list[tuple[datetime, datetime]] = []
    for hour in select_ventilation_hours(hours):
        continues_period = periods and periods[-1][1] == hour.at
        start = periods.pop()[0] if continues_period else hour.at
        periods.append((start, hour.at + HOUR))
    return periods


def find_upcoming_aqi_peak(hours: Sequence[ForecastHour]) -> ForecastHour | None:
    if not hours or hours[0].aqi is None:
        return None
    peak = max(hours[: PEAK_LOOKAHEAD_HOUR_COUNT + 1], key=lambda hour: hour.aqi or 0)
    return peak if (peak.aqi or 0) >= hours[0].aqi + NOTABLE_AQI_DIFFERENCE else None


def describe_time_until(moment: datetime, now: datetime) -> str:
    """Return a relative time, which reads the same in every time zone and clock format."""
    hour_count = round((moment - now) / HOUR)
    return f"in about {hour_count} hours" if hour_count > 1 else "in about an hour"
