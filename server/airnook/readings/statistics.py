"""Time-weighted statistics of one metric over a range that ends now."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from itertools import pairwise
from math import ceil
from operator import attrgetter

import sqlalchemy as sa

from airnook.database import db
from airnook.devices.models import Device
from airnook.metrics.definitions import Metric
from airnook.metrics.levels import Level, classify_level, get_bands
from airnook.readings.chart import build_chart_points
from airnook.readings.models import SUMMARY_COLUMNS, hourly_rollups, stale_hours
from airnook.readings.schemas import ChartPointOut, StatisticsOut, StatisticsRange
from airnook.readings.series import HOUR, MAX_HOLD, SeriesInterval, fetch_series
from airnook.readings.summaries import Summary, summarize_interval

RANGE_LENGTHS = {
    StatisticsRange.DAY: timedelta(hours=24),
    StatisticsRange.WEEK: timedelta(days=7),
    StatisticsRange.MONTH: timedelta(days=30),
}
# Intervals exclude their end. The range is extended by the smallest time step, so that it
# contains a reading taken exactly now and gives it a weight.
TIME_RESOLUTION = timedelta(microseconds=1)


def truncate_to_hour(moment: datetime) -> datetime:
    return moment.replace(minute=0, second=0, microsecond=0)


def summarize_raw_readings(
    intervals: Sequence[SeriesInterval], metric: Metric, step: timedelta
) -> list[Summary]:
    """Summarize each interval in parts of at most `step`."""
    summaries = []
    for (_, start, end), series in fetch_series(intervals, [metric]).items():
        part_starts = [start + index * step for index in range(ceil((end - start) / step))]
        for part_start, part_end in pairwise(moment.timestamp() for moment in [*part_starts, end]):
            if summary := summarize_interval(metric, series[metric], part_start, part_end):
                summaries.append(summary)
    return summaries


def summarize_hours(interval: SeriesInterval, metric: Metric) -> list[Summary]:
    """Combine rollups with the raw readings of the stale hours and the two partial hours."""
    series_id, start, end = interval
    whole_start, whole_end = truncate_to_hour(start) + HOUR, truncate_to_hour(end)
    # An hour that is unmarked now has a rollup of all readings committed so far.
    stale_starts = db.session.scalars(
        sa.select(stale_hours.c.hour).where(
            stale_hours.c.series_id == series_id,
            stale_hours.c.hour >= whole_start,
            stale_hours.c.hour < whole_end,
        )
    ).all()
    rollup_rows = db.session.execute(
        sa.select(*SUMMARY_COLUMNS).where(
            hourly_rollups.c.series_id == series_id,
            hourly_rollups.c.metric == metric,
            hourly_rollups.c.hour >= whole_start,
            hourly_rollups.c.hour < whole_end,
            hourly_rollups.c.hour.not_in(stale_starts),
        )
    ).all()
    raw_intervals = [
        SeriesInterval(series_id, start, whole_start),
        *(SeriesInterval(series_id, hour, hour + HOUR) for hour in stale_starts),
        SeriesInterval(series_id, whole_end, end),
    ]
    return [*map(Summary._make, rollup_rows), *summarize_raw_readings(raw_intervals, metric, HOUR)]


def calculate_level_percents(summaries: Sequence[Summary], sensitive: bool) -> dict[Level, float]:
    covered_seconds = sum(summary.covered_seconds for summary in summaries)
    good_seconds = sum(
        summary.sensitive_good_seconds if sensitive else summary.good_seconds
        for summary in summaries
    )
    acceptable_seconds = sum(
        summary.sensitive_acceptable_seconds if sensitive else summary.acceptable_seconds
        for summary in summaries
    )
    seconds_by_level = {
        Level.GOOD: good_seconds,
        Level.MODERATE: acceptable_seconds - good_seconds,
        Level.POOR: covered_seconds - acceptable_seconds,
    }
    return {
        level: round(100 * max(0, seconds) / covered_seconds, 2)
        for level, seconds in seconds_by_level.items()
    }


def calculate_statistics(
    device: Device, metric: Metric, statistics_range: StatisticsRange, now: datetime
) -> StatisticsOut:
    length = RANGE_LENGTHS[statistics_range]
    interval = SeriesInterval(device.series_id, now - length, now + TIME_RESOLUTION)
    if statistics_range is StatisticsRange.DAY:
        step, summaries = MAX_HOLD, summarize_raw_readings([interval], metric, MAX_HOLD)
    else:
        step, summaries = HOUR, summarize_hours(interval, metric)

    with_readings = sorted(
        (summary for summary in summaries if summary.reading_count), key=attrgetter("first_time")
    )
    if not with_readings:
        summaries = []
    covered_seconds = sum(summary.covered_seconds for summary in summaries)
    weighted_sum = sum(summary.weighted_sum for summary in summaries)
    sensitive = device.home.sensitive
    bands = get_bands(metric, sensitive)
    level_percents = calculate_level_percents(summaries, sensitive) if bands and summaries else {}
    return StatisticsOut(
        metric=metric,
        starts_at=interval.start,
        ends_at=now,
        bands=bands,
        min=min((summary.min_value for summary in with_readings), default=None),
        max=max((summary.max_value for summary in with_readings), default=None),
        average=round(weighted_sum / covered_seconds, 4) if summaries else None,
        good_percent=level_percents.get(Level.GOOD),
        moderate_percent=level_percents.get(Level.MODERATE),
        poor_percent=level_percents.get(Level.POOR),
        coverage_percent=round(100 * covered_seconds / length.total_seconds(), 2),
        missing_seconds=round(length.total_seconds() - covered_seconds),
        chart_points=[
            ChartPointOut(
                at=datetime.fromtimestamp(point.time, UTC),
                value=point.value,
                level=classify_level(metric, point.value, sensitive),
                starts_segment=point.starts_segment,
            )
            for point in build_chart_points(with_readings, step.total_seconds())
        ],
    )
