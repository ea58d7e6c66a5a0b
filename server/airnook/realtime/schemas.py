from airnook.alerts.schemas import AlertOut
from airnook.api.schemas import Schema
from airnook.commands.schemas import CommandOut
from airnook.devices.schemas import DeviceRemovedOut, DeviceStatusOut
from airnook.notifications.schemas import NotificationOut
from airnook.realtime.events import ResourcesChangedOut
from airnook.runs.schemas import RunOut


class SocketEvents(Schema):
    """Each Socket.IO event that the server emits, with its payload."""

    alert: AlertOut
    command: CommandOut
    device_removed: DeviceRemovedOut
    device_status: DeviceStatusOut
    notification: NotificationOut
    resources_changed: ResourcesChangedOut
    scenario_run: RunOut
