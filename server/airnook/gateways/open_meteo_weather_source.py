"""Fetches forecasts from an Open-Meteo server that the operator runs."""

import httpx
import msgspec

from airnook.gateways.weather_source import FORECAST_HOUR_COUNT, ForecastHour, WeatherSourceError

# For each path, Open-Meteo's variable names and the `ForecastHour` fields that they fill.
FIELDS_BY_PATH = {
    "v1/forecast": {
        "temperature_2m": "temperature",
        "relative_humidity_2m": "humidity",
        "wind_speed_10m": "wind_speed",
        "weather_code": "weather_code",
        "is_day": "is_day",
        "precipitation_probability": "precipitation_probability",
    },
    "v1/air-quality": {"pm2_5": "pm25", "us_aqi": "aqi"},
}

HourFields = dict[str, float | None]


class HourlyResponse(msgspec.Struct):
    """`hourly` holds parallel arrays: `time`, and one for each variable."""

    hourly: dict[str, list[int | float | None]]


def parse_hours(body: bytes, field_names: dict[str, str]) -> dict[float | None, HourFields]:
    """Return each hour's fields by its Unix time. An absent variable counts as all null."""
    hourly = msgspec.json.decode(body, type=HourlyResponse).hourly
    hours: dict[float | None, HourFields] = {time: {} for time in hourly.get("time", [])}
    for variable in field_names.keys() & hourly.keys():
        for fields, value in zip(hours.values(), hourly[variable], strict=True):
            fields[field_names[variable]] = value
    return hours


def get_retry_after_seconds(response: httpx.Response) -> int:
    header = response.headers.get("Retry-After", "")
    return int(header) if header.isdecimal() else 0


class OpenMeteoWeatherSource:
    def __init__(self, base_url: str, timeout_seconds: float = 10) -> None:
        self.base_url = base_url
        self.timeout_seconds = timeout_seconds

    def fetch_forecast(self, latitude: float, longitude: float) -> list[ForecastHour]:
        try:
            with httpx.Client(base_url=self.base_url, timeout=self.timeout_seconds) as client:
                weather_hours, air_hours = (
                    fetch_hours(client, path, latitude, longitude) for path in FIELDS_BY_PATH
                )
            # Lax conversion turns Unix times into datetimes, and `is_day` 0 and 1 into booleans.
            rows = [
                {"at": time, **fields, **air_hours.get(time, {})}
                for time, fields in weather_hours.items()
            ]
            forecast = msgspec.convert(rows, list[ForecastHour], strict=False)
        except (httpx.HTTPError, ValueError) as error:
            raise WeatherSourceError(f"{type(error).__name__}: {error}") from error
        if not forecast:
            raise WeatherSourceError("The forecast has no hours")
        return forecast


def fetch_hours(
    client: httpx.Client, path: str, latitude: float, longitude: float
) -> dict[float | None, HourFields]:
    parameters: dict[str, str | float] = {
        "latitude": latitude,
        "longitude": longitude,
        "hourly": ",".join(FIELDS_BY_PATH[path]),
        "forecast_hours": FORECAST_HOUR_COUNT,
        "timeformat": "unixtime",
        "wind_speed_unit": "ms",
    }
    response = client.get(path, params=parameters)
    if not response.is_success:
        message = f"/{path} returned status {response.status_code}"
        raise WeatherSourceError(message, get_retry_after_seconds(response))
    return parse_hours(response.content, FIELDS_BY_PATH[path])
