import pytest

from tests.support.weather import ScriptedWeatherSource


@pytest.fixture
def source(gateways):
    gateways.weather_source = ScriptedWeatherSource(24)
    return gateways.weather_source


@pytest.fixture
def run_next_refresh(advance_clock, run_job):
    def run_refresh(minutes=30):
        advance_clock(minutes=minutes)
        run_job("schedule_home_fetches")

    return run_refresh
