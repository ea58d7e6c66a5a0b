"""The interface to the source of forecasts."""

from datetime import datetime
from typing import Protocol

from msgspec import Struct


class ForecastHour(Struct, frozen=True):
    at: datetime
    temperature: float | None
    humidity: float | None
    wind_speed: float | None
    weather_code: int | None
    is_day: bool | None
    precipitation_probability: float | None
    pm25: float | None
    aqi: int | None


class WeatherSource(Protocol):
    def fetch_forecast(self, latitude: float, longitude: float) -> list[ForecastHour]:
        """Return 48 hours from the current one, in °C, m/s, µg/m³ and US AQI."""
