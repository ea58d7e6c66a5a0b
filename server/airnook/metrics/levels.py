"""The Good, Moderate and Poor bands."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum

from airnook.metrics.definitions import Metric, Range


class Level(StrEnum):
    """Ordered from best to worst."""

    GOOD = "good"
    MODERATE = "moderate"
    POOR = "poor"


@dataclass(frozen=True)
class Bands:
    """`moderate` contains `good`; a value outside both is Poor."""

    good: Range
    moderate: Range


STANDARD_BANDS = {
    Metric.PM25: Bands(good=Range(0, 35), moderate=Range(0, 75)),
    Metric.CO2: Bands(good=Range(0, 1000), moderate=Range(0, 1500)),
    Metric.TVOC: Bands(good=Range(0, 0.6), moderate=Range(0, 1.0)),
    Metric.TEMP: Bands(good=Range(18, 26), moderate=Range(16, 28)),
    Metric.HUMIDITY: Bands(good=Range(30, 60), moderate=Range(25, 70)),
}
SENSITIVE_BANDS = STANDARD_BANDS | {Metric.PM25: Bands(good=Range(0, 15), moderate=Range(0, 35))}


def get_bands(metric: Metric, sensitive: bool) -> Bands | None:
    return (SENSITIVE_BANDS if sensitive else STANDARD_BANDS).get(metric)


def classify_level(metric: Metric, value: float, sensitive: bool) -> Level | None:
    bands = get_bands(metric, sensitive)
    if bands is None:
        return None
    if value in bands.good:
        return Level.GOOD
    return Level.MODERATE if value in bands.moderate else Level.POOR


def get_worst_level(levels: Iterable[Level | None]) -> Level | None:
    return max(filter(None, levels), key=list(Level).index, default=None)
