import pytest
import sqlalchemy as sa

from airnook.database import db
from airnook.gateways.weather_source import WeatherSourceError
from airnook.weather import service
from airnook.weather.models import Forecast
from tests.support.weather import BERLIN, set_location


def get_weather(account, location=BERLIN):
    return account.get("/weather", **location).json


def test_without_a_source_weather_is_not_configured(owner):
    set_location(owner)

    assert get_weather(owner)["status"] == "notConfigured"


def test_a_new_location_is_pending_until_its_fetch_has_run(owner, source):
    statuses = [get_weather(owner)["status"] for _ in range(2)]

    assert statuses == ["pending", "ready"]


def test_saving_a_location_fetches_its_weather_and_tells_the_app(owner, source, sockets):
    set_location(owner)

    assert {"resources": ["weather"]} in sockets.get_payloads(owner, "resourcesChanged")
    assert get_weather(owner)["current"] == {
        "at": "2027-01-11T12:00:00Z",
        "condition": "partlyCloudy",
        "isDay": True,
        "temperature": 18.5,
        "humidity": None,
        "windSpeed": None,
        "precipitationProbability": None,
        "pm25": 4,
        "air": {"aqi": 24, "category": "good", "level": "good"},
    }


def test_nearby_homes_share_one_fetch_for_a_rounded_location(owner, other_user, source):
    set_location(owner)

    set_location(other_user, {"lat": 52.48, "lon": 13.44})

    assert source.requested_locations == [(52.5, 13.4)]


@pytest.mark.parametrize(("minutes", "expected_fetch_count"), [(29, 1), (30, 2)])
def test_a_home_is_refreshed_every_30_minutes(
    owner, source, run_next_refresh, minutes, expected_fetch_count
):
    set_location(owner)

    run_next_refresh(minutes)

    assert len(source.requested_locations) == expected_fetch_count


def test_a_home_from_before_the_source_was_configured_gets_weather(owner, request, run_job):
    set_location(owner)
    request.getfixturevalue("source")

    run_job("schedule_home_fetches")

    assert get_weather(owner)["status"] == "ready"


def test_a_failure_returns_24_stored_hours_with_their_age(owner, source, run_next_refresh):
    set_location(owner)
    source.error = WeatherSourceError("down")

    run_next_refresh(minutes=20 * 60 + 15)

    weather = get_weather(owner)
    assert (weather["stale"], weather["updatedAt"]) == (True, "2027-01-11T12:00:00Z")
    assert (len(weather["hours"]), weather["hours"][0]["at"]) == (24, "2027-01-12T08:00:00Z")


def test_a_successful_retry_ends_the_stale_state(owner, source, run_next_refresh):
    set_location(owner)
    source.error = WeatherSourceError("down")
    run_next_refresh()
    source.error = None

    run_next_refresh(minutes=2)

    assert get_weather(owner)["stale"] is False


def test_a_failed_first_fetch_makes_weather_unavailable(owner, source):
    source.error = WeatherSourceError("down")

    set_location(owner)

    assert get_weather(owner)["status"] == "unavailable"


def test_weather_is_unavailable_once_the_stored_hours_have_passed(owner, source, run_next_refresh):
    set_location(owner)
    source.error = WeatherSourceError("down")

    run_next_refresh(minutes=48 * 60)

    assert get_weather(owner)["status"] == "unavailable"


def test_no_fetch_happens_before_the_sources_retry_time(owner, source, run_next_refresh):
    source.error = WeatherSourceError("quota", retry_after_seconds=3600)
    set_location(owner)

    run_next_refresh(minutes=59)
    get_weather(owner)

    assert len(source.requested_locations) == 1


def test_a_location_without_a_home_is_deleted_after_a_day(owner, source, run_next_refresh):
    set_location(owner)
    get_weather(owner, {"lat": 10, "lon": 10})

    run_next_refresh(minutes=25 * 60)

    assert db.session.scalars(sa.select(Forecast.lat)).all() == [52.5]


def test_one_user_can_add_only_a_limited_number_of_locations(owner, source, monkeypatch):
    monkeypatch.setattr(service, "MAX_CELLS_PER_USER", 2)

    statuses = [owner.get("/weather", lat=lat, lon=0).status_code for lat in (1, 2, 3, 1)]

    assert statuses == [200, 200, 409, 200]


@pytest.mark.parametrize(("lat", "lon"), [(91, 0), (0, -181), ("nan", 0), ("north", 0)])
def test_invalid_coordinates_are_refused(owner, lat, lon):
    assert owner.get("/weather", lat=lat, lon=lon).status_code == 422
