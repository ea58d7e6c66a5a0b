"""The interface to devices, and the protocol-independent messages that cross it."""

from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from msgspec import Struct

from airnook.devices.capabilities import CommandName, DeviceKind, Mode
from airnook.metrics.definitions import Metric


class DeviceProtocol(StrEnum):
    AIRNOOK = "airnook"
    AIRGRADIENT = "airgradient"
    ZIGBEE2MQTT = "zigbee2mqtt"


class DeviceAddress(Struct, frozen=True, gc=False):
    """`serial` is spelled exactly as the device's protocol spells it."""

    protocol: DeviceProtocol
    serial: str


class ConsumableDescription(Struct, frozen=True):
    type: str
    life_hours: int
    buy_url: str | None = None


class DeviceDescription(Struct, frozen=True):
    """Makes a serial claimable. Not a sign of life: brokers replay descriptions."""

    address: DeviceAddress
    model: str
    kind: DeviceKind
    metrics: tuple[Metric, ...]
    supported_commands: tuple[CommandName, ...] = ()
    supported_modes: tuple[Mode, ...] = ()
    consumables: tuple[ConsumableDescription, ...] = ()
    requires_polling: bool = False


class ReportedState(Struct, frozen=True, gc=False):
    """`None` means that the report does not mention the field."""

    power: bool | None = None
    mode: Mode | None = None
    fan_speed: int | None = None
    wearing: bool | None = None


class DeviceReport(Struct, gc=False):
    """Readings, state or a confirmation. Values are numbers, but ingest checks their ranges."""

    address: DeviceAddress
    received_at: datetime
    at: datetime | None = None
    readings: dict[Metric, float] = {}
    state: ReportedState | None = None
    # Usage counters by consumable type.
    used_hours: dict[str, float] = {}
    # The command that this report confirms.
    command_id: UUID | None = None
    # For protocols without command ids: `state` confirms every pending command that it satisfies.
    confirms_by_state: bool = False
    # The source repeats cached values, so an unchanged value is a reading at most once a minute.
    repeats_cached_values: bool = False


DeviceMessage = DeviceDescription | DeviceReport


class DeviceCommand(Struct, frozen=True):
    id: UUID
    command: CommandName
    value: str
    expires_at: datetime
    # For devices whose manual mode can only be selected by setting a speed.
    current_fan_speed: int | None = None


class MessageBatch(Struct):
    messages: Sequence[DeviceMessage]
    # True when the cloud is connected and holds no backlog behind this batch.
    is_caught_up: bool


class DeviceCloud(Protocol):
    def receive_batch(self, timeout_seconds: float) -> MessageBatch:
        """Return the waiting messages in arrival order, or an empty batch after the timeout."""

    def acknowledge_batch(self) -> None:
        """Release the last batch. Without this call it is delivered again after a restart."""

    def claim_device(self, address: DeviceAddress) -> None:
        """Start serving a device that an account has just claimed."""

    def request_reports(self, addresses: Sequence[DeviceAddress]) -> None:
        """Ask devices whose description has `requires_polling` for a report."""

    def send_command(self, address: DeviceAddress, command: DeviceCommand) -> None:
        """Send `command`; its confirmation arrives as a `DeviceReport`."""
