from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from airnook.accounts.models import User
from airnook.advice.rules import choose_advice
from airnook.database import db
from airnook.devices.access import select_accessible_devices
from airnook.devices.models import Device
from airnook.devices.serialization import serialize_devices
from airnook.metrics.definitions import Metric
from airnook.weather.cells import get_home_cell
from airnook.weather.outlook import get_reliable_hours
from airnook.weather.service import find_forecast


def list_home_devices(user: User, home_id: UUID) -> Sequence[Device]:
    """Return the devices of a home that `user` may access."""
    statement = select_accessible_devices(user.id).where(Device.home_id == home_id)
    return db.session.scalars(statement).all()


def get_alarm_advice(user: User, device: Device, metric: Metric, now: datetime) -> str | None:
    """Return the sentence for an alarm's notification, or None if the reading is Good or old."""
    devices = serialize_devices(user, list_home_devices(user, device.home_id), now)
    outdoor_hours = get_reliable_hours(find_forecast(get_home_cell(device.home)), now)
    advice = choose_advice(devices, outdoor_hours, now, alarm=(device.id, metric))
    return advice.message if advice else None
