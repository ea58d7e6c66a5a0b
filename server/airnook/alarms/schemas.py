from uuid import UUID

from pydantic import RootModel, StrictFloat

from airnook.api.schemas import Schema
from airnook.metrics.definitions import Direction, Metric


class AlarmRuleIn(Schema):
    """`threshold` is in the metric's SI unit, so temperature is in °C."""

    metric: Metric
    threshold: StrictFloat
    direction: Direction
    enabled: bool


class AlarmRuleOut(AlarmRuleIn):
    """`active` is true from the alarm's firing until it clears."""

    id: UUID
    device_id: UUID
    active: bool


class AlarmRuleListOut(RootModel[list[AlarmRuleOut]]):
    pass
