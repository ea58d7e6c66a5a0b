from enum import StrEnum
from uuid import UUID

from airnook.api.schemas import Schema
from airnook.devices.capabilities import CommandName


class AdviceKind(StrEnum):
    """Selects the icon."""

    FRESH_AIR = "freshAir"
    OPEN_WINDOW = "openWindow"
    CLOSE_WINDOW = "closeWindow"
    PURIFIER = "purifier"
    HUMIDITY = "humidity"
    TEMPERATURE = "temperature"
    FIND_SOURCE = "findSource"


class AdviceCommandOut(Schema):
    command: CommandName
    value: str


class AdviceActionOut(Schema):
    """The app sends `commands` to the device in order, each once the previous one is done."""

    label: str
    device_id: UUID
    commands: list[AdviceCommandOut]


class AdviceOut(Schema):
    kind: AdviceKind
    message: str
    action: AdviceActionOut | None
