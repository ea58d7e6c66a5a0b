import pytest

from airnook.metrics.definitions import Metric
from airnook.metrics.levels import classify_level


@pytest.mark.parametrize(
    ("metric", "good_value", "moderate_values", "poor_value"),
    [
        ("pm25", 35, [35.1, 75], 75.1),
        ("co2", 1000, [1001, 1500], 1501),
        ("tvoc", 0.6, [0.61, 1.0], 1.01),
        ("temp", 18, [17.9, 16], 15.9),
        ("temp", 26, [26.1, 28], 28.1),
        ("humidity", 30, [29, 25], 24),
        ("humidity", 60, [61, 70], 71),
    ],
)
def test_band_limits_are_inclusive(metric, good_value, moderate_values, poor_value):
    values = [good_value, *moderate_values, poor_value]

    levels = [classify_level(Metric(metric), value, sensitive=False) for value in values]

    assert levels == ["good", "moderate", "moderate", "poor"]


def test_sensitive_household_has_lower_pm25_bands():
    levels = [classify_level(Metric.PM25, value, sensitive=True) for value in (15, 16, 35, 36)]

    assert levels == ["good", "moderate", "moderate", "poor"]


def test_voc_index_has_no_level():
    assert classify_level(Metric.VOC_INDEX, 400, sensitive=False) is None
