"""Remaining life of a consumable."""

import math
from datetime import timedelta

LOW_PERCENT = 10
WARNING_PERCENTS = (0, LOW_PERCENT)
AVERAGE_WINDOW = timedelta(days=7)
DAY = timedelta(days=1)
HOURS_PER_DAY = 24
# Below this the device counts as having no running history.
MIN_DAILY_HOURS = 0.01


def calculate_remaining_percent(used_hours: float, life_hours: int) -> float:
    return max(0, 100 * (life_hours - used_hours) / life_hours)


def calculate_daily_hours(usage_hours: float, period: timedelta) -> float:
    """Return the average hours per day in `period`, or 24 when that is no history to go by."""
    daily_hours = usage_hours / (period / DAY) if period >= DAY else 0
    return daily_hours if MIN_DAILY_HOURS <= daily_hours <= HOURS_PER_DAY else HOURS_PER_DAY


def calculate_remaining_days(used_hours: float, life_hours: int, daily_hours: float) -> int:
    return max(0, math.floor((life_hours - used_hours) / daily_hours))


def get_due_warning_percent(remaining_percent: float, warned_percent: int | None) -> int | None:
    """Return the lowest warning level reached, unless it has been sent already."""
    reached_percent = next(
        (level for level in WARNING_PERCENTS if remaining_percent <= level), None
    )
    if reached_percent is None or (
        warned_percent is not None and warned_percent <= reached_percent
    ):
        return None
    return reached_percent
