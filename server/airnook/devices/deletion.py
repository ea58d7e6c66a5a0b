import sqlalchemy as sa

from airnook.alarms.models import AlarmRule
from airnook.alerts.service import delete_alerts_of_former_members
from airnook.database import db
from airnook.devices.locking import lock_devices
from airnook.devices.models import Device
from airnook.devices.schemas import DeviceRemovedOut
from airnook.readings.storage import delete_device_readings
from airnook.realtime.events import Resource, queue_user_changes, queue_user_events
from airnook.scenarios.models import Scenario
from airnook.shares.models import OPEN_STATUSES, Share


def delete_device(device: Device) -> None:
    """Delete the device and its data, and disable the scenarios that it triggered.

    Foreign keys remove its rules, alerts, commands, consumables, shares and scenario actions.
    """
    lock_devices([device.id])
    triggered_scenario_ids = sa.select(AlarmRule.scenario_id).where(
        AlarmRule.device_id == device.id
    )
    db.session.execute(
        sa.update(Scenario).where(Scenario.id.in_(triggered_scenario_ids)).values(enabled=False)
    )
    invitee_ids = db.session.scalars(
        sa.select(Share.invitee_id).where(
            Share.device_id == device.id, Share.status.in_(OPEN_STATUSES)
        )
    )
    user_ids = [device.owner_id, *filter(None, invitee_ids)]
    delete_device_readings(device)
    db.session.execute(sa.delete(Device).where(Device.id == device.id))
    delete_alerts_of_former_members(device.home)

    removal = DeviceRemovedOut(device_id=device.id)
    queue_user_events("deviceRemoved", [(user_id, removal) for user_id in user_ids])
    queue_user_changes(user_ids, Resource.HOMES, Resource.ALERTS, Resource.SCENARIOS)
