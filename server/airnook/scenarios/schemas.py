from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, RootModel, StrictFloat, StrictInt

from airnook.api.fields import Name, create_field_error
from airnook.api.limits import MAX_ACTIONS_PER_SCENARIO
from airnook.api.schemas import Schema, omit_default
from airnook.commands.schemas import CommandValue
from airnook.devices.capabilities import CommandName
from airnook.metrics.definitions import Direction, Metric
from airnook.runs.schemas import RunOut
from airnook.scenarios.models import ScenarioIcon, TriggerType


class ScenarioActionFields(Schema):
    device_id: UUID
    command: CommandName
    value: CommandValue


def validate_action_count(actions: list[ScenarioActionFields]) -> list[ScenarioActionFields]:
    if not actions:
        raise create_field_error("Add at least one action.")
    if len(actions) > MAX_ACTIONS_PER_SCENARIO:
        raise create_field_error(f"A scenario can have at most {MAX_ACTIONS_PER_SCENARIO} actions.")
    return actions


class ScenarioIn(Schema):
    """Weekdays are ISO (1 is Monday). Fields of the other trigger types are ignored."""

    home_id: UUID
    name: Name
    icon: ScenarioIcon = Field(default=ScenarioIcon.MAGIC, json_schema_extra=omit_default)
    enabled: bool = True
    trigger_type: TriggerType = TriggerType.MANUAL
    time: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")] | None = None
    weekdays: list[Annotated[StrictInt, Field(ge=1, le=7)]] | None = None
    trigger_device_id: UUID | None = None
    trigger_metric: Metric | None = None
    trigger_threshold: StrictFloat | None = None
    trigger_direction: Direction | None = None
    actions: Annotated[list[ScenarioActionFields], AfterValidator(validate_action_count)]


class ScenarioPatch(Schema):
    enabled: bool


class ScenarioOut(Schema):
    """A metric trigger whose device was deleted has null trigger fields."""

    id: UUID
    home_id: UUID
    name: str
    icon: ScenarioIcon
    enabled: bool
    trigger_type: TriggerType
    time: str | None
    weekdays: list[int] | None
    trigger_device_id: UUID | None
    trigger_metric: Metric | None
    trigger_threshold: float | None
    trigger_direction: Direction | None
    actions: list[ScenarioActionFields]
    next_run_at: datetime | None
    last_run: RunOut | None


class ScenarioListOut(RootModel[list[ScenarioOut]]):
    pass
