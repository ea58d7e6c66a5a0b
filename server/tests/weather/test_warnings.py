import pytest

from airnook.gateways.weather_source import WeatherSourceError
from tests.support.accounts import share_device
from tests.support.devices import add_device
from tests.support.weather import set_location


def list_cleared_flags(account):
    return [alert["clearedAt"] is not None for alert in account.get_alerts("outdoor")]


@pytest.fixture
def active_warning(owner, source):
    source.aqis = [160]
    set_location(owner)


@pytest.mark.parametrize(
    ("aqis", "expected_messages"),
    [
        ([100], []),
        ([101], ["The AQI is 101. Keep the windows closed."]),
        (
            [40] * 6 + [130],
            ["The AQI should reach 130 in about 6 hours. Close the windows by then."],
        ),
        ([40] * 7 + [130], []),
    ],
)
def test_an_aqi_above_100_within_6_hours_raises_a_warning(owner, source, aqis, expected_messages):
    source.aqis = aqis

    set_location(owner)

    assert [alert["message"] for alert in owner.get_alerts("outdoor")] == expected_messages


@pytest.mark.usefixtures("active_warning")
class TestActiveWarning:
    def test_it_is_sent_once_for_an_episode(self, owner, gateways, run_next_refresh):
        run_next_refresh()
        set_location(owner)

        assert list_cleared_flags(owner) == [False]
        assert len(gateways.push_sender.get_notifications(owner)) == 1

    def test_it_clears_when_the_episode_ends(self, owner, source, run_next_refresh):
        source.aqis = [100]

        run_next_refresh()

        assert list_cleared_flags(owner) == [True]

    def test_a_later_episode_warns_again(self, owner, source, run_next_refresh):
        for aqi in (40, 120):
            source.aqis = [aqi]
            run_next_refresh()

        assert list_cleared_flags(owner) == [False, True]

    def test_null_values_do_not_clear_it(self, owner, source, run_next_refresh):
        source.aqis = [None]

        run_next_refresh()

        assert list_cleared_flags(owner) == [False]

    def test_an_outage_does_not_clear_it(self, owner, source, run_next_refresh):
        source.error = WeatherSourceError("down")

        run_next_refresh(minutes=4 * 60)

        assert list_cleared_flags(owner) == [False]

    @pytest.mark.parametrize("location", [{"lat": 10, "lon": 10}, {"lat": None, "lon": None}])
    def test_it_clears_when_the_home_leaves_the_location(self, owner, source, location):
        source.error = WeatherSourceError("down")

        set_location(owner, location)

        assert list_cleared_flags(owner) == [True]

    def test_a_home_that_moves_into_the_episode_is_warned_at_once(self, other_user):
        set_location(other_user)

        assert list_cleared_flags(other_user) == [False]


def test_a_member_of_several_devices_is_warned_once(owner, other_user, source):
    for _ in range(2):
        share_device(owner, add_device(owner), other_user)
    source.aqis = [160]

    set_location(owner)

    assert list_cleared_flags(other_user) == [False]


def test_the_toggle_suppresses_the_push_but_not_the_alert(owner, source, gateways):
    owner.patch("/me", {"notifyOutdoor": False})
    source.aqis = [160]

    set_location(owner)

    assert list_cleared_flags(owner) == [False]
    assert gateways.push_sender.get_notifications(owner) == []
