"""Time-weighted summaries of one metric's readings. All times are Unix seconds."""

from bisect import bisect_left
from collections.abc import Sequence
from operator import mul
from typing import NamedTuple

from airnook.metrics.definitions import Metric
from airnook.metrics.levels import get_bands

MAX_HOLD_SECONDS = 300


class Series(NamedTuple):
    """Parallel sequences in ascending order of time."""

    times: Sequence[float]
    values: Sequence[float]


class Summary(NamedTuple):
    """One interval of a series.

    The four points are readings inside the interval. If `reading_count` is 0, an earlier reading
    holds into the interval, and all four are that reading. "Acceptable" is Good or Moderate.
    """

    reading_count: float
    first_time: float
    first_value: float
    min_time: float
    min_value: float
    max_time: float
    max_value: float
    last_time: float
    last_value: float
    weighted_sum: float
    covered_seconds: float
    good_seconds: float
    acceptable_seconds: float
    sensitive_good_seconds: float
    sensitive_acceptable_seconds: float


def calculate_hold_durations(times: Sequence[float], start: float, end: float) -> list[float]:
    """Return the seconds that each reading holds between `start` and `end`."""
    durations = [
        next_time - time if next_time - time < MAX_HOLD_SECONDS else MAX_HOLD_SECONDS
        for time, next_time in zip(times, [*times[1:], end], strict=True)
    ]
    if times[0] < start:
        durations[0] = max(0, times[0] + durations[0] - start)
    return durations


def sum_band_seconds(
    metric: Metric, sensitive: bool, values: Sequence[float], durations: Sequence[float]
) -> tuple[float, float]:
    """Return the seconds within the Good limits and the seconds within the Moderate limits."""
    bands = get_bands(metric, sensitive)
    if bands is None:
        return 0, 0
    good_seconds, acceptable_seconds = (
        sum(
            duration
            for value, duration in zip(values, durations, strict=True)
            if band.minimum <= value <= band.maximum
        )
        for band in (bands.good, bands.moderate)
    )
    return good_seconds, acceptable_seconds


def summarize_interval(metric: Metric, series: Series, start: float, end: float) -> Summary | None:
    """Summarize [`start`, `end`), or return None if no reading holds in it."""
    start_index, end_index = bisect_left(series.times, start), bisect_left(series.times, end)
    reading_count = end_index - start_index
    if start_index > 0 and series.times[start_index - 1] + MAX_HOLD_SECONDS > start:
        start_index -= 1
    if start_index == end_index:
        return None

    times, values = series.times[start_index:end_index], series.values[start_index:end_index]
    durations = calculate_hold_durations(times, start, end)
    band_seconds = sensitive_band_seconds = sum_band_seconds(metric, False, values, durations)
    if get_bands(metric, sensitive=True) != get_bands(metric, sensitive=False):
        sensitive_band_seconds = sum_band_seconds(metric, True, values, durations)

    point_indexes = range(len(times))[-max(reading_count, 1) :]
    first_index = point_indexes[0]
    min_index = min(point_indexes, key=values.__getitem__)
    max_index = max(point_indexes, key=values.__getitem__)
    return Summary(
        reading_count,
        *(times[first_index], values[first_index]),
        *(times[min_index], values[min_index]),
        *(times[max_index], values[max_index]),
        *(times[-1], values[-1]),
        sum(map(mul, values, durations)),
        sum(durations),
        *band_seconds,
        *sensitive_band_seconds,
    )
