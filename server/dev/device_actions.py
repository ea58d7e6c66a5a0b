"""What the dev commands and the `/dev` routes can do to simulated devices."""

import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import cast

import sqlalchemy as sa
from msgspec.structs import asdict, replace

from airnook.clock import get_current_time
from airnook.consumables.models import Consumable
from airnook.context import get_gateways
from airnook.database import db
from airnook.devices.capabilities import DeviceKind
from airnook.devices.models import Device
from airnook.gateways.device_cloud import DeviceReport, ReportedState
from airnook.metrics.definitions import Metric
from dev.backdating import backdate_last_report
from dev.device_models import PRODUCTS, build_simulated_device
from dev.fake_device_cloud import DevCommandError, FakeDeviceCloud
from dev.simulator import build_report, describe_device

TimedReadings = tuple[datetime, dict[Metric, float]]


def get_fake_cloud() -> FakeDeviceCloud:
    return cast(FakeDeviceCloud, get_gateways().device_cloud)


def create_device(
    kind: DeviceKind, serial: str | None, reporting: bool, generates_readings: bool
) -> str:
    cloud = get_fake_cloud()
    serial = serial or f"{PRODUCTS[kind].model}-{secrets.token_hex(3).upper()}"
    device = build_simulated_device(kind, serial)
    device.reporting, device.generates_readings = reporting, generates_readings
    if not cloud.add_device(device):
        raise DevCommandError(f"A simulated device already has serial={serial!r}.")
    cloud.publish_messages(
        [describe_device(device), *([build_report(device)] if reporting else [])]
    )
    cloud.wait_for_ingest()
    return serial


def send_readings(serial: str, rows: Sequence[TimedReadings]) -> None:
    """Pause the device's own readings and send `rows` in their place."""
    cloud = get_fake_cloud()
    with cloud.edit_device(serial) as device:
        device.generates_readings = False
        now = get_current_time()
        cloud.publish_messages([DeviceReport(device.address, now, at, row) for at, row in rows])
    cloud.wait_for_ingest()


def pause_readings(serial: str) -> None:
    with get_fake_cloud().edit_device(serial) as device:
        device.generates_readings = False


def send_current_readings(serial: str, readings: dict[Metric, float]) -> None:
    # Pausing first keeps a generated reading from carrying a later time than this one.
    pause_readings(serial)
    send_readings(serial, [(get_current_time(), readings)])


def replay_readings(serial: str, rows: Sequence[TimedReadings]) -> None:
    """Send `rows`, which are in time order, shifted so that the last one is now."""
    pause_readings(serial)
    offset = get_current_time() - rows[-1][0]
    send_readings(serial, [(at + offset, readings) for at, readings in rows])


def set_state(serial: str, changes: ReportedState) -> None:
    cloud = get_fake_cloud()
    with cloud.edit_device(serial) as device:
        changed_fields = {
            name: value for name, value in asdict(changes).items() if value is not None
        }
        device.state = replace(device.state, **changed_fields)
        cloud.publish_messages([build_report(device)])
    cloud.wait_for_ingest()


def set_filter_hours(serial: str, used_hours: float) -> None:
    """Move the first consumable's counter so that the server arrives at `used_hours`."""
    cloud = get_fake_cloud()
    cloud.wait_for_ingest()
    with cloud.edit_device(serial) as device:
        if not device.used_hours:
            raise DevCommandError(f"The device with serial={serial!r} has no filter.")
        part_type, counter = next(iter(device.used_hours.items()))
        stored_hours = db.session.scalar(
            sa.select(Consumable.used_hours)
            .join(Device, Device.id == Consumable.device_id)
            .where(Device.serial == device.serial, Consumable.type == part_type)
        )
        if stored_hours is None:
            device.used_hours[part_type] = used_hours
        elif used_hours >= stored_hours:
            device.used_hours[part_type] = counter + used_hours - stored_hours
        else:
            raise DevCommandError(
                f"used_hours={used_hours:g} is below the stored {stored_hours:g}, and a counter "
                "cannot lower it. Tap Mark replaced first."
            )
        cloud.publish_messages([build_report(device)])
    cloud.wait_for_ingest()


def stop_reporting(serial: str, minutes_ago: float) -> None:
    cloud = get_fake_cloud()
    with cloud.edit_device(serial) as device:
        device.reporting = False
    cloud.wait_for_ingest()
    backdate_last_report(device.serial, timedelta(minutes=minutes_ago))


def resume_reporting(serial: str) -> None:
    cloud = get_fake_cloud()
    with cloud.edit_device(serial) as device:
        device.reporting = device.generates_readings = True
        cloud.publish_messages([build_report(device)])
    cloud.wait_for_ingest()


def set_confirmation_delay(serial: str, delay_seconds: float | None) -> None:
    with get_fake_cloud().edit_device(serial) as device:
        device.confirmation_delay_seconds = delay_seconds
