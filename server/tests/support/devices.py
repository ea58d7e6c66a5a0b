"""Devices that describe themselves and report through the real ingest code."""

from uuid import uuid4

from airnook.clock import get_current_time
from airnook.devices.capabilities import CommandName, DeviceKind, Mode
from airnook.gateways.device_cloud import (
    ConsumableDescription,
    DeviceAddress,
    DeviceDescription,
    DeviceProtocol,
    DeviceReport,
    ReportedState,
)
from airnook.ingest.batch import ingest_messages
from airnook.metrics.definitions import Metric

HEPA_FILTER = ConsumableDescription("HEPA filter", 2000, "https://example.com/hepa")

DESCRIPTION_FIELDS = {
    DeviceKind.PURIFIER: {
        "metrics": (Metric.PM25, Metric.CO2, Metric.TVOC, Metric.TEMP, Metric.HUMIDITY),
        "supported_commands": tuple(CommandName),
        "supported_modes": tuple(Mode),
        "consumables": (HEPA_FILTER,),
    },
    DeviceKind.SENSOR: {
        "metrics": (Metric.PM25, Metric.CO2, Metric.TVOC, Metric.TEMP, Metric.HUMIDITY),
    },
    DeviceKind.HUMIDIFIER: {
        "metrics": (Metric.TEMP, Metric.HUMIDITY),
        "supported_commands": (CommandName.POWER, CommandName.MODE),
        "supported_modes": (Mode.AUTO, Mode.SLEEP),
    },
    DeviceKind.PROTECTION: {
        "metrics": (Metric.BATTERY,),
        "supported_commands": (CommandName.FAN_SPEED,),
        "consumables": (ConsumableDescription("Mask filter", 100),),
    },
}


class FakeDevice:
    def __init__(self, kind="purifier", serial=None, **description_fields):
        self.id = None
        self.serial = serial or f"TEST-{uuid4().hex[:8]}"
        self.address = DeviceAddress(DeviceProtocol.AIRNOOK, self.serial)
        self.description = DeviceDescription(
            self.address,
            "T1",
            DeviceKind(kind),
            **(DESCRIPTION_FIELDS[DeviceKind(kind)] | description_fields),
        )
        ingest_messages([self.description])

    def build_report(self, at=None, state=None, used_hours=None, command_id=None, **readings):
        return DeviceReport(
            self.address,
            received_at=get_current_time(),
            at=at,
            readings={Metric(name): value for name, value in readings.items()},
            state=ReportedState(**state) if state else None,
            used_hours=used_hours or {},
            command_id=command_id,
        )

    def send_report(self, **fields):
        ingest_messages([self.build_report(**fields)])


def add_device(account, kind="purifier", name="Bedroom", online=True, **claim_fields):
    """Register and claim a device. An online one has reported, but no readings."""
    device = FakeDevice(kind)
    body = {"serial": device.serial, "name": name, "homeId": account.home_id, **claim_fields}
    response = account.post("/devices/claim", body)
    assert response.status_code == 201, response.json
    device.id = response.json["id"]
    if online:
        device.send_report()
    return device
