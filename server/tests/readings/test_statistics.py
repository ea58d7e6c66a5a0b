import pytest

from airnook.clock import get_current_time
from tests.support.accounts import share_device
from tests.support.readings import build_points, get_statistics, get_time_ago, store_points


def test_a_period_without_readings_has_no_figures(owner, device):
    store_points(device, [(get_time_ago(hours=24, minutes=1), 10)])

    statistics = get_statistics(owner, device)

    assert (statistics["average"], statistics["goodPercent"]) == (None, None)
    assert (statistics["coveragePercent"], statistics["chartPoints"]) == (0, [])


def test_missing_time_lowers_coverage_but_not_the_good_share(owner, device):
    store_points(device, build_points(get_time_ago(hours=24), get_time_ago(hours=18), 300))
    store_points(device, build_points(get_time_ago(hours=6), get_current_time(), 300))

    statistics = get_statistics(owner, device)

    assert (statistics["goodPercent"], statistics["coveragePercent"]) == (100, 50)
    assert statistics["missingSeconds"] == 12 * 3600
    assert sum(point["startsSegment"] for point in statistics["chartPoints"]) == 2


def test_the_average_is_weighted_by_time_and_not_by_count(owner, device):
    store_points(device, build_points(get_time_ago(minutes=5), get_time_ago(minutes=4), 1, 100))
    store_points(device, [(get_time_ago(minutes=4), 0)])

    assert get_statistics(owner, device)["average"] == 20


@pytest.mark.parametrize("statistics_range", ["24h", "7d", "30d"])
def test_a_reading_taken_exactly_now_is_included(owner, device, statistics_range):
    device.send_report(at=get_current_time(), pm25=40)

    statistics = get_statistics(owner, device, statistics_range)

    assert (statistics["average"], statistics["moderatePercent"]) == (40, 100)


def test_a_value_on_the_limit_is_good(owner, device, run_job):
    store_points(device, [(get_time_ago(days=2), 0.6)], "tvoc")
    run_job("refresh_hourly_rollups")

    assert get_statistics(owner, device, "7d", "tvoc")["goodPercent"] == 100


def test_the_sensitive_setting_applies_to_past_data(owner, device, run_job):
    store_points(device, [(get_time_ago(days=2), 20), (get_time_ago(days=3), 40)])
    run_job("refresh_hourly_rollups")

    owner.patch(f"/homes/{owner.home_id}", {"sensitive": True})

    statistics = get_statistics(owner, device, "7d")
    assert (statistics["moderatePercent"], statistics["poorPercent"]) == (50, 50)
    assert statistics["bands"]["good"]["maximum"] == 15
    assert [point["level"] for point in statistics["chartPoints"]] == ["poor", "moderate"]


def test_a_metric_without_bands_has_no_level_shares(owner, device):
    store_points(device, [(get_time_ago(minutes=1), 100)], "vocIndex")

    statistics = get_statistics(owner, device, metric="vocIndex")

    assert (statistics["average"], statistics["goodPercent"]) == (100, None)


def test_a_member_sees_the_statistics(owner, other_user, device):
    store_points(device, [(get_time_ago(minutes=1), 10)])
    share_device(owner, device, other_user)

    assert get_statistics(other_user, device)["max"] == 10


@pytest.mark.parametrize("route", ["statistics", "readings", "export"])
def test_another_user_gets_404(other_user, device, route):
    period = {"from": "2027-01-10T00:00:00Z", "to": "2027-01-11T00:00:00Z"}

    response = other_user.get(f"/devices/{device.id}/{route}", metric="pm25", range="7d", **period)

    assert response.status_code == 404
