"""Believable readings, as a function of a device's serial and the time."""

import math
import random
from datetime import datetime

from airnook.metrics.definitions import METRIC_DEFINITIONS, Metric
from dev.device_models import PRODUCTS, SimulatedDevice

SECONDS_PER_HOUR = 3600


def sample_noise(seed: str, position: float) -> float:
    """Return smooth noise between -1 and 1 that changes once per unit of `position`."""
    index = math.floor(position)
    start, end = (random.Random(f"{seed}:{index + step}").uniform(-1, 1) for step in (0, 1))
    return start + (end - start) * (1 - math.cos((position - index) * math.pi)) / 2


def sample_cooking_smoke(seed: str, hours: float) -> float:
    """Return 0 to 1: a peak in the early evening, of a different height each day."""
    day_index, hour_of_day = divmod(hours, 24)
    height = random.Random(f"{seed}:{day_index}").uniform(0.3, 1)
    hours_from_peak = hour_of_day - 18.5
    width_hours = 0.35 if hours_from_peak < 0 else 1.0
    return height * math.exp(-((hours_from_peak / width_hours) ** 2))


def generate_readings(
    device: SimulatedDevice, at: datetime, with_peaks: bool = False
) -> dict[Metric, float]:
    """Without `with_peaks`, every value stays in its Good band and raises no alarm."""
    hours = at.timestamp() / SECONDS_PER_HOUR
    daylight = math.sin((hours % 24 - 9) / 24 * math.tau)
    drift = sample_noise(device.serial, hours / 4)
    jitter = sample_noise(f"{device.serial}:jitter", hours * 4)
    smoke = sample_cooking_smoke(device.serial, hours) if with_peaks else 0
    values = {
        Metric.PM25: 9 + 3.5 * drift + 1.5 * jitter + 85 * smoke,
        Metric.CO2: 700 - 150 * daylight + 90 * drift + 15 * jitter + 620 * smoke,
        Metric.TVOC: 0.24 + 0.1 * drift + 0.02 * jitter + 0.7 * smoke,
        Metric.TEMP: 21.3 + 1.2 * daylight + 0.5 * drift + smoke,
        Metric.HUMIDITY: 46 - 4 * daylight + 4 * drift + jitter + 12 * smoke,
        Metric.BATTERY: 74 - 18 * daylight,
    }
    return {
        metric: round(values[metric], METRIC_DEFINITIONS[metric].decimal_count)
        for metric in PRODUCTS[device.kind].metrics
    }
