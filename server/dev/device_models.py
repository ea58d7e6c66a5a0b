"""The simulated products and the state of one simulated unit."""

from msgspec import Struct

from airnook.devices.capabilities import CommandName, DeviceKind, Mode
from airnook.gateways.device_cloud import (
    ConsumableDescription,
    DeviceAddress,
    DeviceDescription,
    DeviceProtocol,
    ReportedState,
)
from airnook.metrics.definitions import Metric

SHOP_URL = "https://example.com/airnook"
NO_ADDRESS = DeviceAddress(DeviceProtocol.AIRNOOK, "")

PRODUCTS = {
    DeviceKind.PURIFIER: DeviceDescription(
        NO_ADDRESS,
        model="AP1",
        kind=DeviceKind.PURIFIER,
        metrics=(Metric.PM25, Metric.TVOC, Metric.TEMP, Metric.HUMIDITY),
        supported_commands=tuple(CommandName),
        supported_modes=tuple(Mode),
        consumables=(
            ConsumableDescription("HEPA filter", 2000, f"{SHOP_URL}/hepa-filter"),
            ConsumableDescription("Carbon filter", 3000, f"{SHOP_URL}/carbon-filter"),
        ),
    ),
    DeviceKind.SENSOR: DeviceDescription(
        NO_ADDRESS,
        model="AS1",
        kind=DeviceKind.SENSOR,
        metrics=(Metric.PM25, Metric.CO2, Metric.TVOC, Metric.TEMP, Metric.HUMIDITY),
    ),
    DeviceKind.HUMIDIFIER: DeviceDescription(
        NO_ADDRESS,
        model="AH1",
        kind=DeviceKind.HUMIDIFIER,
        metrics=(Metric.TEMP, Metric.HUMIDITY),
        supported_commands=(CommandName.POWER, CommandName.MODE),
        supported_modes=(Mode.AUTO, Mode.SLEEP),
        consumables=(ConsumableDescription("Wick", 1500, f"{SHOP_URL}/wick"),),
    ),
    DeviceKind.PROTECTION: DeviceDescription(
        NO_ADDRESS,
        model="AM1",
        kind=DeviceKind.PROTECTION,
        metrics=(Metric.BATTERY,),
        supported_commands=(CommandName.FAN_SPEED,),
        consumables=(ConsumableDescription("Mask filter", 200, f"{SHOP_URL}/mask-filter"),),
    ),
}

INITIAL_STATES = {
    DeviceKind.PURIFIER: ReportedState(power=True, mode=Mode.AUTO, fan_speed=2),
    DeviceKind.SENSOR: ReportedState(),
    DeviceKind.HUMIDIFIER: ReportedState(power=True, mode=Mode.AUTO),
    DeviceKind.PROTECTION: ReportedState(fan_speed=2, wearing=True),
}


class SimulatedDevice(Struct):
    serial: str
    kind: DeviceKind
    state: ReportedState
    used_hours: dict[str, float]
    reporting: bool = True
    # While false, the device still reports its state, but no readings of its own.
    generates_readings: bool = True
    # None drops every command.
    confirmation_delay_seconds: float | None = 0.6

    @property
    def address(self) -> DeviceAddress:
        return DeviceAddress(DeviceProtocol.AIRNOOK, self.serial)


def build_simulated_device(
    kind: DeviceKind, serial: str, used_fraction: float = 0.06
) -> SimulatedDevice:
    used_hours = {part.type: part.life_hours * used_fraction for part in PRODUCTS[kind].consumables}
    return SimulatedDevice(serial, kind, INITIAL_STATES[kind], used_hours)
