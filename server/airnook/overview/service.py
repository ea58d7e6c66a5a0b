from collections.abc import Sequence
from datetime import datetime

from airnook.accounts.models import User
from airnook.advice.rules import choose_advice, list_rated_readings
from airnook.advice.service import list_home_devices
from airnook.devices.schemas import DeviceOut
from airnook.devices.serialization import serialize_devices
from airnook.gateways.weather_source import ForecastHour
from airnook.groups.service import list_groups
from airnook.homes.models import Home
from airnook.homes.service import serialize_home
from airnook.metrics.definitions import Metric
from airnook.metrics.levels import STANDARD_BANDS, Level, get_worst_level
from airnook.overview.schemas import CategoryLevelOut, OverviewOut, SummaryOut
from airnook.readings.sparklines import get_sparklines
from airnook.scenarios.serialization import list_scenarios
from airnook.weather.cells import get_home_cell
from airnook.weather.outlook import get_reliable_hours
from airnook.weather.serialization import serialize_outdoor
from airnook.weather.service import find_forecast


def build_summary(
    devices: Sequence[DeviceOut], outdoor_hours: Sequence[ForecastHour], now: datetime
) -> SummaryOut:
    levels_by_metric: dict[Metric, set[Level | None]] = {
        metric: set() for device in devices for metric in device.metrics
    }
    for _, reading in list_rated_readings(devices):
        levels_by_metric.setdefault(reading.metric, set()).add(reading.level)
    categories = [
        CategoryLevelOut(metric=metric, level=get_worst_level(levels_by_metric[metric]))
        for metric in STANDARD_BANDS
        if metric in levels_by_metric
    ]
    return SummaryOut(
        level=get_worst_level(category.level for category in categories),
        categories=categories,
        offline_device_names=[device.name for device in devices if not device.online],
        advice=choose_advice(devices, outdoor_hours, now),
    )


def build_overview(user: User, home: Home, now: datetime) -> OverviewOut:
    """Return what Home shows to `user`, in a number of queries that does not grow with devices."""
    devices = list_home_devices(user, home.id)
    serialized_devices = serialize_devices(user, devices, now)
    cell = get_home_cell(home)
    forecast = find_forecast(cell)
    return OverviewOut(
        home=serialize_home(user, home, len(devices)),
        summary=build_summary(serialized_devices, get_reliable_hours(forecast, now), now),
        outdoor=serialize_outdoor(forecast, has_location=cell is not None, now=now),
        groups=list_groups(user, home.id),
        devices=serialized_devices,
        sparklines=get_sparklines(devices, now),
        scenarios=list_scenarios(user, home.id),
    )
