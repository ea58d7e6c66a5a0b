"""The demo account's furnished home."""

from datetime import datetime, timedelta

import sqlalchemy as sa
from msgspec.structs import replace

from airnook.accounts.models import User
from airnook.accounts.sessions import find_user
from airnook.clock import get_current_time
from airnook.database import commit_transaction, db
from airnook.devices.capabilities import DeviceKind
from airnook.devices.models import Device
from airnook.devices.schemas import DeviceClaimIn
from airnook.devices.service import claim_device
from airnook.gateways.device_cloud import ReportedState
from airnook.groups.schemas import GroupIn
from airnook.groups.service import create_group
from airnook.homes.models import Home
from airnook.homes.schemas import HomePatch
from airnook.homes.service import update_home
from airnook.scenarios.schemas import ScenarioIn
from airnook.scenarios.service import create_scenario
from airnook.shares.invites import create_invite
from dev.demo_accounts import CLAIMED_SERIAL, DEMO_EMAIL, create_demo_account, register_device
from dev.demo_history import load_history
from dev.device_models import build_simulated_device

DEMO_DEVICES = {
    "Bedroom": build_simulated_device(DeviceKind.PURIFIER, "AP1-1001", used_fraction=0.38),
    "Study": build_simulated_device(DeviceKind.SENSOR, "AS1-1002"),
    "Nursery": build_simulated_device(DeviceKind.HUMIDIFIER, "AH1-1003", used_fraction=0.2),
    "Living room": build_simulated_device(DeviceKind.PURIFIER, "AP1-1004", used_fraction=0.52),
    "Kitchen": build_simulated_device(DeviceKind.SENSOR, "AS1-1005"),
    "Commute mask": build_simulated_device(DeviceKind.PROTECTION, "AM1-1006", used_fraction=0.59),
    "Workshop mask": replace(
        build_simulated_device(DeviceKind.PROTECTION, "AM1-1007", used_fraction=0.92),
        state=ReportedState(fan_speed=0, wearing=False),
        reporting=False,
    ),
}
DEVICE_NAMES_BY_GROUP = {
    "Upstairs": ["Bedroom", "Study"],
    "Downstairs": ["Living room", "Kitchen", "Nursery"],
}


def claim_demo_devices(user: User, home: Home, now: datetime) -> dict[str, Device]:
    devices = {}
    for name, simulated_device in DEMO_DEVICES.items():
        room = None if simulated_device.kind is DeviceKind.PROTECTION else name
        claim = DeviceClaimIn(serial=simulated_device.serial, name=name, home_id=home.id, room=room)
        devices[name] = claim_device(user, claim, now)
    for index, (name, device_names) in enumerate(DEVICE_NAMES_BY_GROUP.items()):
        device_ids = [devices[device_name].id for device_name in device_names]
        fields = GroupIn(home_id=home.id, name=name, device_ids=device_ids)
        create_group(home, fields, now + timedelta(seconds=index))
    return devices


def create_demo_scenarios(
    user: User, home: Home, devices: dict[str, Device], now: datetime
) -> None:
    def build_actions(command: str, value: str, *names: str) -> list[dict[str, object]]:
        return [
            {"deviceId": devices[name].id, "command": command, "value": value} for name in names
        ]

    scenarios: list[dict[str, object]] = [
        {
            "name": "Sleep",
            "icon": "sleep",
            "triggerType": "time",
            "time": "22:30",
            "weekdays": [1, 2, 3, 4, 7],
            "actions": build_actions("mode", "sleep", "Bedroom", "Nursery")
            + build_actions("power", "false", "Living room"),
        },
        {
            "name": "Cooking",
            "icon": "cooking",
            "triggerType": "metric",
            "triggerDeviceId": devices["Kitchen"].id,
            "triggerMetric": "pm25",
            "triggerThreshold": 35,
            "triggerDirection": "above",
            "actions": build_actions("power", "true", "Living room")
            + build_actions("fanSpeed", "5", "Living room"),
        },
        {
            "name": "Away",
            "icon": "away",
            "actions": build_actions("power", "false", "Bedroom", "Living room", "Nursery"),
        },
        {
            "name": "Deep clean",
            "icon": "clean",
            "actions": build_actions("power", "true", "Bedroom", "Living room")
            + build_actions("fanSpeed", "5", "Bedroom", "Living room"),
        },
    ]
    for index, fields in enumerate(scenarios):
        scenario = ScenarioIn.model_validate({"homeId": home.id, **fields})
        create_scenario(user, scenario, now + timedelta(seconds=index))


def load_demo_home() -> None:
    """Simulate the demo devices and, the first time, create the account that owns them."""
    for simulated_device in DEMO_DEVICES.values():
        register_device(simulated_device)
    if find_user(DEMO_EMAIL):
        return
    now = get_current_time()
    user, home = create_demo_account(DEMO_EMAIL, "Alex")
    location = HomePatch(name="Maple Street", lat=51.51, lon=-0.13, time_zone="Europe/London")
    update_home(home, location, now)
    devices = claim_demo_devices(user, home, now)
    create_demo_scenarios(user, home, devices, now)
    shared_device = db.session.scalar(sa.select(Device).where(Device.serial == CLAIMED_SERIAL))
    if shared_device:
        create_invite(shared_device.home.owner, shared_device, DEMO_EMAIL, now)
    commit_transaction()
    load_history(list(DEMO_DEVICES.values()), now)
