"""A weather source that invents plausible forecasts, and the routes that control it.

Overrides are kept in Redis, where the web process and the worker both see them.
"""

import math
import random
from datetime import datetime, timedelta
from itertools import pairwise

import redis
from flask import Blueprint, request

from airnook.accounts.authentication import allow_anonymous
from airnook.api.schemas import Schema
from airnook.clock import get_current_time
from airnook.context import get_settings
from airnook.database import commit_transaction
from airnook.gateways.weather_source import FORECAST_HOUR_COUNT, ForecastHour, WeatherSourceError
from airnook.weather.cells import Cell, get_cell
from airnook.weather.service import refresh_forecast

OVERRIDE_LIFETIME = timedelta(hours=12)
# WMO codes from a clear sky to rain.
WEATHER_CODES = (0, 0, 1, 2, 2, 3, 61)


class WeatherOverride(Schema):
    """`aqi` is one value, or a list from the current hour whose last value repeats.

    With `ageMinutes`, the stored forecast is first replaced by one fetched that long ago.
    """

    lat: float
    lon: float
    aqi: int | list[int] | None = None
    failing: bool = False
    age_minutes: int = 0


def get_override_key(cell: Cell) -> str:
    return f"{get_settings().redis_key_prefix}:dev:weather:{cell.lat}:{cell.lon}"


def load_override(cell: Cell) -> WeatherOverride:
    with redis.Redis.from_url(get_settings().redis_url) as client:
        stored = client.get(get_override_key(cell))
    if isinstance(stored, bytes):
        return WeatherOverride.model_validate_json(stored)
    return WeatherOverride(lat=cell.lat, lon=cell.lon)


def save_override(cell: Cell, override: WeatherOverride) -> None:
    with redis.Redis.from_url(get_settings().redis_url) as client:
        client.set(get_override_key(cell), override.model_dump_json(), ex=OVERRIDE_LIFETIME)


def estimate_pm25(aqi: int) -> float:
    """Invert the US AQI scale, whose slope changes at these concentrations."""
    breakpoints = [(0, 0.0), (50, 9.0), (100, 35.4), (150, 55.4), (200, 125.4), (300, 225.4)]
    for (low_aqi, low_pm25), (high_aqi, high_pm25) in pairwise(breakpoints):
        if aqi <= high_aqi:
            fraction = (aqi - low_aqi) / (high_aqi - low_aqi)
            return round(low_pm25 + fraction * (high_pm25 - low_pm25), 1)
    return round(225.4 + (aqi - 300) / 2, 1)


def generate_hour(cell: Cell, at: datetime, fixed_aqi: int | None) -> ForecastHour:
    """Follow the sun and the season at `cell`. The AQI is Good, with a Moderate afternoon."""
    phase = random.Random(str(cell)).uniform(0, math.tau)
    solar_hour = (at.hour + cell.lon / 15) % 24
    daily_wave = math.cos((solar_hour - 15) / 24 * math.tau)
    summer_wave = math.cos((at.timetuple().tm_yday - 200) / 365 * math.tau)
    cloudiness = (1 + math.sin(at.timestamp() / 3600 / 6.5 + phase)) / 2
    mean_temperature = 29 - 0.33 * abs(cell.lat) + summer_wave * cell.lat / 7
    afternoon_smog = math.exp(-(((solar_hour - 16) / 3.2) ** 2))
    aqi = round(20 + 9 * cloudiness + 52 * afternoon_smog) if fixed_aqi is None else fixed_aqi
    return ForecastHour(
        at=at,
        temperature=round(mean_temperature + daily_wave * (5 - 2 * cloudiness), 1),
        humidity=round(56 - 12 * daily_wave + 20 * cloudiness),
        wind_speed=round(2.2 + daily_wave + 2.5 * cloudiness, 1),
        weather_code=WEATHER_CODES[round(cloudiness**2 * (len(WEATHER_CODES) - 1))],
        is_day=6.5 <= solar_hour < 18.5,
        precipitation_probability=round(80 * cloudiness**6),
        pm25=estimate_pm25(aqi),
        aqi=aqi,
    )


class FakeWeatherSource:
    def fetch_forecast(self, latitude: float, longitude: float) -> list[ForecastHour]:
        cell = get_cell(latitude, longitude)
        override = load_override(cell)
        if override.failing:
            raise WeatherSourceError(f"The stand-in is set to fail for {cell}")
        aqis = override.aqi if isinstance(override.aqi, list) else [override.aqi]
        start = get_current_time().replace(minute=0, second=0, microsecond=0)
        return [
            generate_hour(cell, start + timedelta(hours=index), aqis[min(index, len(aqis) - 1)])
            for index in range(FORECAST_HOUR_COUNT)
        ]


blueprint = Blueprint("dev_weather", __name__)


@blueprint.post("/dev/weather")
@allow_anonymous
def override_weather() -> tuple[str, int]:
    """Apply a `WeatherOverride`, and refresh the location's stored forecast at once."""
    override = WeatherOverride.model_validate(request.json)
    cell, now = get_cell(override.lat, override.lon), get_current_time()
    if override.age_minutes:
        save_override(cell, override.model_copy(update={"failing": False}))
        refresh_forecast(FakeWeatherSource(), cell, now - timedelta(minutes=override.age_minutes))
    save_override(cell, override)
    refresh_forecast(FakeWeatherSource(), cell, now)
    commit_transaction()
    return "", 204
