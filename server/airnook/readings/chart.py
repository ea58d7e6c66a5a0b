"""Reduces summaries to a chart's points, keeping the peaks and the gaps."""

from bisect import bisect_right
from collections.abc import Sequence
from itertools import accumulate, groupby, pairwise
from operator import attrgetter
from typing import NamedTuple

from airnook.readings.summaries import Summary

MAX_POINT_COUNT = 300
GAP_INTERVAL_FACTOR = 3
# The two ends of this many segments leave at least a third of the points for the extremes.
MAX_SEGMENT_COUNT = MAX_POINT_COUNT // 3


class ChartPoint(NamedTuple):
    time: float
    value: float
    starts_segment: bool


def estimate_usual_interval(summaries: Sequence[Summary]) -> float:
    """Return the median time between readings, taking them as evenly spaced within a summary."""
    counted_intervals = sorted(
        [(later.first_time - earlier.last_time, 1.0) for earlier, later in pairwise(summaries)]
        + [
            ((summary.last_time - summary.first_time) / count, count)
            for summary in summaries
            if (count := summary.reading_count - 1)
        ]
    )
    median_rank = sum(count for _, count in counted_intervals) / 2
    ranks = accumulate(count for _, count in counted_intervals)
    for (interval, _), rank in zip(counted_intervals, ranks, strict=True):
        if rank >= median_rank:
            return interval
    return 0


def split_at_gaps(summaries: Sequence[Summary], summary_seconds: float) -> list[list[Summary]]:
    """Split at gaps longer than `summary_seconds`; a shorter one could lie inside a summary."""
    max_gap = max(summary_seconds, GAP_INTERVAL_FACTOR * estimate_usual_interval(summaries))
    segments = [[summaries[0]]]
    for earlier, later in pairwise(summaries):
        if later.first_time - earlier.last_time > max_gap:
            segments.append([])
        segments[-1].append(later)
    return segments


def select_extremes(summaries: Sequence[Summary], column_count: int) -> set[tuple[float, float]]:
    """Return the lowest and highest reading in each of `column_count` runs of `summaries`."""
    points = set()
    indexes = range(len(summaries))
    for _, column_indexes in groupby(indexes, lambda index: index * column_count // len(indexes)):
        column = [summaries[index] for index in column_indexes]
        lowest = min(column, key=attrgetter("min_value"))
        highest = max(column, key=attrgetter("max_value"))
        points |= {(lowest.min_time, lowest.min_value), (highest.max_time, highest.max_value)}
    return points


def select_segment_ends(segments: Sequence[Sequence[Summary]]) -> set[tuple[float, float]]:
    return {(segment[0].first_time, segment[0].first_value) for segment in segments} | {
        (segment[-1].last_time, segment[-1].last_value) for segment in segments
    }


def build_chart_points(summaries: Sequence[Summary], summary_seconds: float) -> list[ChartPoint]:
    """Return at most `MAX_POINT_COUNT` actual readings. No summary may be without readings."""
    if not summaries:
        return []
    segments = split_at_gaps(summaries, summary_seconds)
    longest_segments = sorted(segments, key=len, reverse=True)[:MAX_SEGMENT_COUNT]
    points = select_segment_ends(longest_segments)
    points |= select_extremes(summaries, column_count=(MAX_POINT_COUNT - len(points)) // 2)

    start_times = [segment[0].first_time for segment in segments]
    return [
        ChartPoint(time, value, starts_segment=index == 0)
        for _, segment_points in groupby(
            sorted(points), lambda point: bisect_right(start_times, point[0])
        )
        for index, (time, value) in enumerate(segment_points)
    ]
