"""A weather source that tests control."""

from datetime import timedelta

from airnook.clock import get_current_time
from airnook.gateways.weather_source import FORECAST_HOUR_COUNT, ForecastHour

BERLIN = {"lat": 52.52, "lon": 13.41}


def build_hours(aqis, **fields):
    """Return one hour for each AQI, from the current hour."""
    start = get_current_time().replace(minute=0, second=0, microsecond=0)
    return [
        ForecastHour(start + timedelta(hours=index), aqi=aqi, **fields)
        for index, aqi in enumerate(aqis)
    ]


class ScriptedWeatherSource:
    """Serves `aqis` from the current hour, repeating the last one, or raises `error`."""

    def __init__(self, *aqis):
        self.aqis = list(aqis)
        self.fields = {"temperature": 18.5, "weather_code": 2, "pm25": 4}
        self.error = None
        self.requested_locations = []

    def fetch_forecast(self, latitude, longitude):
        self.requested_locations.append((latitude, longitude))
        if self.error:
            raise self.error
        padding = self.aqis[-1:] * (FORECAST_HOUR_COUNT - len(self.aqis))
        return build_hours(self.aqis + padding, **self.fields)


def set_location(account, location=BERLIN):
    response = account.patch(f"/homes/{account.home_id}", location)
    assert response.status_code == 200, response.json
