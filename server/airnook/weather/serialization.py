from datetime import datetime, timedelta

from airnook.context import get_gateways
from airnook.gateways.weather_source import ForecastHour
from airnook.weather.classification import classify_aqi, classify_condition, get_aqi_level
from airnook.weather.models import Forecast
from airnook.weather.outlook import (
    find_upcoming_aqi_peak,
    find_ventilation_periods,
    get_upcoming_hours,
)
from airnook.weather.schemas import (
    OutdoorAirOut,
    OutdoorOut,
    VentilationPeriodOut,
    WeatherHourOut,
    WeatherOut,
    WeatherStatus,
)

# Three missed refreshes: covers a stopped worker, which records no failure.
STALE_AGE = timedelta(minutes=90)


def serialize_air(aqi: int) -> OutdoorAirOut:
    return OutdoorAirOut(aqi=aqi, category=classify_aqi(aqi), level=get_aqi_level(aqi))


def serialize_hour(hour: ForecastHour) -> WeatherHourOut:
    return WeatherHourOut(
        at=hour.at,
        condition=classify_condition(hour.weather_code),
        is_day=hour.is_day is not False,
        temperature=hour.temperature,
        humidity=hour.humidity,
        wind_speed=hour.wind_speed,
        precipitation_probability=hour.precipitation_probability,
        pm25=hour.pm25,
        air=None if hour.aqi is None else serialize_air(hour.aqi),
    )


def get_empty_status(forecast: Forecast | None, has_location: bool) -> WeatherStatus:
    """Return the reason why there are no hours to show."""
    if get_gateways().weather_source is None:
        return WeatherStatus.NOT_CONFIGURED
    if not has_location:
        return WeatherStatus.NO_LOCATION
    if forecast and (forecast.last_fetch_failed or forecast.fetched_at):
        return WeatherStatus.UNAVAILABLE
    return WeatherStatus.PENDING


def serialize_outdoor(forecast: Forecast | None, has_location: bool, now: datetime) -> OutdoorOut:
    hours = get_upcoming_hours(forecast, now)
    if not (forecast and forecast.fetched_at and hours):
        status = get_empty_status(forecast, has_location)
        return OutdoorOut(status=status, updated_at=None, stale=False, current=None)
    return OutdoorOut(
        status=WeatherStatus.READY,
        updated_at=forecast.fetched_at,
        stale=forecast.last_fetch_failed or now - forecast.fetched_at > STALE_AGE,
        current=serialize_hour(hours[0]),
    )


def serialize_weather(forecast: Forecast | None, now: datetime) -> WeatherOut:
    hours = get_upcoming_hours(forecast, now)
    peak = find_upcoming_aqi_peak(hours)
    return WeatherOut(
        **dict(serialize_outdoor(forecast, has_location=True, now=now)),
        hours=[serialize_hour(hour) for hour in hours],
        ventilation_periods=[
            VentilationPeriodOut(starts_at=start, ends_at=end)
            for start, end in find_ventilation_periods(hours)
        ],
        upcoming_aqi_peak=serialize_hour(peak) if peak else None,
    )
