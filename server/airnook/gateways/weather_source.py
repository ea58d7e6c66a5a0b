"""The interface to the source of forecasts."""

from datetime import datetime
from typing import Protocol

from msgspec import Struct

FORECAST_HOUR_COUNT = 48


class ForecastHour(Struct, frozen=True):
    """In °C, %, m/s, µg/m³ and US AQI, with a WMO weather code. Any value may be missing."""

    at: datetime
    temperature: float | None = None
    humidity: float | None = None
    wind_speed: float | None = None
    weather_code: int | None = None
    is_day: bool | None = None
    precipitation_probability: float | None = None
    pm25: float | None = None
    aqi: int | None = None


class WeatherSourceError(Exception):
    def __init__(self, message: str, retry_after_seconds: int = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class WeatherSource(Protocol):
    def fetch_forecast(self, latitude: float, longitude: float) -> list[ForecastHour]:
        """Return `FORECAST_HOUR_COUNT` hours from the current one, or raise WeatherSourceError."""
