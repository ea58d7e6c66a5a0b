"""The process that plays the simulated devices: it reports and confirms commands."""

import contextlib
import sched
import time

from msgspec.structs import replace

from airnook.clock import get_current_time
from airnook.devices.capabilities import CommandName, Mode
from airnook.gateways.device_cloud import (
    DeviceCommand,
    DeviceDescription,
    DeviceReport,
    ReportedState,
)
from dev.device_models import PRODUCTS, SimulatedDevice
from dev.fake_device_cloud import DevCommandError, FakeDeviceCloud
from dev.generated_readings import generate_readings

REPORT_INTERVAL_SECONDS = 10
COMMAND_POLL_SECONDS = 0.1


def describe_device(device: SimulatedDevice) -> DeviceDescription:
    return replace(PRODUCTS[device.kind], address=device.address)


def build_report(device: SimulatedDevice) -> DeviceReport:
    now = get_current_time()
    return DeviceReport(
        device.address,
        received_at=now,
        readings=generate_readings(device, now) if device.generates_readings else {},
        state=device.state,
        used_hours=device.used_hours,
    )


def apply_command(state: ReportedState, command: DeviceCommand) -> ReportedState:
    match command.command:
        case CommandName.POWER:
            return replace(state, power=command.value == "true")
        case CommandName.MODE:
            return replace(state, mode=Mode(command.value))
        case CommandName.FAN_SPEED:
            return replace(state, fan_speed=int(command.value), mode=state.mode and Mode.MANUAL)


class Simulator:
    def __init__(self, cloud: FakeDeviceCloud) -> None:
        self._cloud = cloud
        self._scheduler = sched.scheduler(time.monotonic)

    def run(self) -> None:
        self._report_all_devices()
        while True:
            if received := self._cloud.receive_command(COMMAND_POLL_SECONDS):
                # A command for a device that is no longer simulated times out, as a real one would.
                with contextlib.suppress(DevCommandError):
                    self._schedule_confirmation(*received)
            self._scheduler.run(blocking=False)

    def _report_all_devices(self) -> None:
        for listed_device in self._cloud.list_devices():
            with self._cloud.edit_device(listed_device.serial) as device:
                if device.reporting:
                    self._cloud.publish_messages([build_report(device)])
        self._scheduler.enter(REPORT_INTERVAL_SECONDS, 0, self._report_all_devices)

    def _schedule_confirmation(self, serial: str, command: DeviceCommand) -> None:
        with self._cloud.edit_device(serial) as device:
            if device.reporting and device.confirmation_delay_seconds is not None:
                delay_seconds = device.confirmation_delay_seconds
                self._scheduler.enter(delay_seconds, 0, self._confirm_command, (serial, command))

    def _confirm_command(self, serial: str, command: DeviceCommand) -> None:
        with self._cloud.edit_device(serial) as device:
            device.state = apply_command(device.state, command)
            confirmation = DeviceReport(
                device.address, get_current_time(), state=device.state, command_id=command.id
            )
            self._cloud.publish_messages([confirmation])
