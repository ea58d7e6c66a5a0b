import random

import pytest

from airnook.clock import get_current_time
from tests.support.readings import build_points, get_statistics, get_time_ago, store_points

RANGE_DAYS = {"24h": 1, "7d": 7, "30d": 30}


def get_segments(owner, device, statistics_range="24h"):
    segments = []
    for point in get_statistics(owner, device, statistics_range)["chartPoints"]:
        if point["startsSegment"]:
            segments.append([])
        segments[-1].append(point)
    return segments


def format_time(moment):
    return moment.strftime("%Y-%m-%dT%H:%M:%SZ")


@pytest.mark.parametrize(("statistics_range", "days"), RANGE_DAYS.items())
def test_dense_data_is_one_line_of_at_most_300_points_with_its_peaks(
    owner, device, statistics_range, days
):
    generator = random.Random(1)
    times = [at for at, _ in build_points(get_time_ago(days=days), get_current_time(), 20 * days)]
    spikes = [(times[1234], 900), (times[3000], 500), (times[4000], 1)]
    store_points(device, spikes + [(at, generator.uniform(10, 20)) for at in times])

    [line] = get_segments(owner, device, statistics_range)

    assert 200 < len(line) <= 300
    shown = [(point["at"], point["value"]) for point in line]
    assert shown == sorted(shown)
    assert {(format_time(at), value) for at, value in spikes} <= set(shown)


@pytest.mark.parametrize(("gap_seconds", "segment_count"), [(300, 1), (301, 2)])
def test_the_day_chart_breaks_at_a_gap_longer_than_5_minutes(
    owner, device, gap_seconds, segment_count
):
    store_points(device, build_points(get_time_ago(seconds=7200), get_time_ago(seconds=3580), 10))
    store_points(
        device, build_points(get_time_ago(seconds=3590 - gap_seconds), get_current_time(), 10)
    )

    assert len(get_segments(owner, device)) == segment_count


@pytest.mark.parametrize("statistics_range", RANGE_DAYS)
def test_hourly_data_draws_a_line(owner, device, statistics_range):
    store_points(device, build_points(get_time_ago(hours=20), get_current_time(), 3605))

    assert len(get_segments(owner, device, statistics_range)) == 1


@pytest.mark.parametrize("statistics_range", RANGE_DAYS)
def test_a_gap_has_exact_ends_and_an_isolated_reading_is_a_dot(owner, device, statistics_range):
    first_run = build_points(get_time_ago(hours=20), get_time_ago(hours=15), 60)
    store_points(device, [*first_run, (get_time_ago(hours=5), 50)])

    line, dot = get_segments(owner, device, statistics_range)

    assert line[-1]["at"] == format_time(first_run[-1][0])
    assert [point["value"] for point in dot] == [50]


def test_hundreds_of_gaps_stay_within_300_points_and_keep_the_peak(owner, device):
    for offset_seconds, value in [(0, 10), (10, 30), (20, 5), (30, 12)]:
        start = get_time_ago(days=30, seconds=-offset_seconds)
        store_points(device, build_points(start, get_current_time(), 7200, value))
    store_points(device, [(get_time_ago(days=1, seconds=-15), 700)])

    points = get_statistics(owner, device, "30d")["chartPoints"]

    assert len(points) <= 300
    assert max(point["value"] for point in points) == 700
