from uuid import UUID

from airnook.advice.schemas import AdviceOut
from airnook.api.schemas import Schema
from airnook.devices.schemas import DeviceOut
from airnook.groups.schemas import GroupOut
from airnook.homes.schemas import HomeOut
from airnook.metrics.definitions import Metric
from airnook.metrics.levels import Level
from airnook.scenarios.schemas import ScenarioOut
from airnook.weather.schemas import OutdoorOut


class CategoryLevelOut(Schema):
    """The worst level among the current readings of `metric`; null if none is current."""

    metric: Metric
    level: Level | None


class SummaryOut(Schema):
    """`categories` lists the metrics that the devices measure. `level` is their worst, if any."""

    level: Level | None
    categories: list[CategoryLevelOut]
    offline_device_names: list[str]
    advice: AdviceOut | None


class OverviewOut(Schema):
    """`sparklines` maps each device's id to recent values of its primary metric, oldest first."""

    home: HomeOut
    summary: SummaryOut
    outdoor: OutdoorOut
    groups: list[GroupOut]
    devices: list[DeviceOut]
    sparklines: dict[UUID, list[float]]
    scenarios: list[ScenarioOut]
