from datetime import datetime

from airnook.database import db
from airnook.devices.models import Device, DeviceRegistration
from airnook.devices.status import is_online
from airnook.ingest.registrations import apply_description, get_description, get_latest_report
from airnook.ingest.reports import store_reports


def initialize_claimed_device(
    device: Device, registration: DeviceRegistration, now: datetime
) -> None:
    """Give a new, flushed device its default rules, its consumables and its latest report."""
    db.session.refresh(registration, with_for_update=True)
    apply_description(device, get_description(registration), now)
    latest_report = get_latest_report(registration)
    registration.latest_report = None
    db.session.flush()
    if latest_report:
        store_reports([latest_report], now)
        db.session.refresh(device.state)
        # The claim's response already tells the user that the device is offline.
        device.state.offline_alerted = not is_online(device, now)
