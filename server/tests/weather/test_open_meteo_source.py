import json
import socket
import threading
from datetime import UTC, datetime

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from airnook.gateways.open_meteo_weather_source import OpenMeteoWeatherSource
from airnook.gateways.weather_source import ForecastHour, WeatherSourceError

FIRST_TIME, SECOND_TIME, THIRD_TIME = 1799568000, 1799571600, 1799575200
FORECAST = {
    "time": [FIRST_TIME, SECOND_TIME],
    "temperature_2m": [1.4, -2],
    "relative_humidity_2m": [88, 84],
    "wind_speed_10m": [3.2, 3.61],
    "weather_code": [3, 61],
    "is_day": [0, 1],
    "precipitation_probability": [35, 10],
}
AIR_QUALITY = {"time": [SECOND_TIME, THIRD_TIME], "pm2_5": [7.5, 30.1], "us_aqi": [41, 90]}


def build_body(hourly):
    return json.dumps({"latitude": 52.5, "hourly_units": {"time": "unixtime"}, "hourly": hourly})


class MockOpenMeteo:
    """Answers on a loopback port, under a path prefix, with the response set for each endpoint."""

    def __init__(self):
        self.responses = {
            "forecast": Response(build_body(FORECAST)),
            "air-quality": Response(build_body(AIR_QUALITY)),
        }
        self.queries = {}
        self.server = make_server("127.0.0.1", 0, Request.application(self.handle_request))

    def handle_request(self, request):
        endpoint = request.path.removeprefix("/meteo/v1/")
        self.queries[endpoint] = request.args.to_dict()
        return self.responses[endpoint]

    def fetch_forecast(self):
        source = OpenMeteoWeatherSource(f"http://127.0.0.1:{self.server.port}/meteo")
        return source.fetch_forecast(52.5, 13.4)


@pytest.fixture
def mock():
    mock = MockOpenMeteo()
    thread = threading.Thread(target=mock.server.serve_forever, args=[0.01])
    thread.start()
    yield mock
    mock.server.shutdown()
    thread.join()


def test_it_requests_48_hours_in_unix_time_and_metres_per_second(mock):
    mock.fetch_forecast()

    assert mock.queries["air-quality"]["hourly"] == "pm2_5,us_aqi"
    assert mock.queries["forecast"] == {
        "latitude": "52.5",
        "longitude": "13.4",
        "hourly": ",".join(list(FORECAST)[1:]),
        "forecast_hours": "48",
        "timeformat": "unixtime",
        "wind_speed_unit": "ms",
    }


def test_the_two_endpoints_are_joined_on_time(mock):
    assert mock.fetch_forecast() == [
        ForecastHour(datetime(2027, 1, 10, 8, tzinfo=UTC), 1.4, 88, 3.2, 3, False, 35, None, None),
        ForecastHour(datetime(2027, 1, 10, 9, tzinfo=UTC), -2, 84, 3.61, 61, True, 10, 7.5, 41),
    ]


def test_null_values_are_missing_values(mock):
    nulls = {variable: [None, None] for variable in FORECAST} | {"time": FORECAST["time"]}
    mock.responses["forecast"] = Response(build_body(nulls))

    first_hour, _ = mock.fetch_forecast()

    assert first_hour == ForecastHour(datetime(2027, 1, 10, 8, tzinfo=UTC))


def test_an_unknown_weather_code_is_passed_on(mock):
    mock.responses["forecast"] = Response(build_body(FORECAST | {"weather_code": [42, 3]}))

    assert mock.fetch_forecast()[0].weather_code == 42


@pytest.mark.parametrize("endpoint", ["forecast", "air-quality"])
@pytest.mark.parametrize(
    ("status", "body"),
    [
        (200, build_body(FORECAST)[:150]),
        (200, build_body(FORECAST)[:150] + "Unexpected error while streaming data"),
        (200, "<html>Sign in to this network</html>"),
        (200, "[]"),
        (200, build_body({"time": [FIRST_TIME], "is_day": [], "us_aqi": []})),
        (200, build_body({"time": ["2027-01-10T08:00"]})),
        (400, '{"error": true, "reason": "Invalid variable"}'),
        (503, ""),
    ],
)
def test_an_unusable_response_is_a_failed_fetch(mock, endpoint, status, body):
    mock.responses[endpoint] = Response(body, status)

    with pytest.raises(WeatherSourceError):
        mock.fetch_forecast()


@pytest.mark.parametrize("times", [[], [None], [1e30]])
def test_a_forecast_without_valid_times_is_a_failed_fetch(mock, times):
    mock.responses["forecast"] = Response(build_body({"time": times}))

    with pytest.raises(WeatherSourceError):
        mock.fetch_forecast()


@pytest.mark.parametrize(("header", "expected_seconds"), [("3600", 3600), ("soon", 0)])
def test_a_quota_refusal_carries_its_retry_time(mock, header, expected_seconds):
    mock.responses["forecast"] = Response(status=429, headers={"Retry-After": header})

    with pytest.raises(WeatherSourceError) as raised:
        mock.fetch_forecast()

    assert raised.value.retry_after_seconds == expected_seconds


def test_a_server_that_never_answers_times_out():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        source = OpenMeteoWeatherSource(f"http://127.0.0.1:{listener.getsockname()[1]}", 0.05)

        with pytest.raises(WeatherSourceError, match="Timeout"):
            source.fetch_forecast(52.5, 13.4)
