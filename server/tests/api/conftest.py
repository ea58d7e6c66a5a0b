from types import SimpleNamespace

import pytest

from tests.support.accounts import share_device, sign_up
from tests.support.commands import build_action, create_scenario, send_command
from tests.support.devices import add_device
from tests.support.ingest import send_readings


@pytest.fixture
def household(app, owner, other_user, anonymous, clock, gateways):
    """One of every resource, and a caller in every relation to the owner's device."""
    device = add_device(owner)
    member, revoked_member = sign_up(app, "member@example.com"), sign_up(app, "ex@example.com")
    share_id = share_device(owner, device, member)
    owner.delete(f"/shares/{share_device(owner, device, revoked_member)}")
    send_readings(device, clock, pm25=[80, 80])
    scenario = create_scenario(owner, build_action(device))
    group_body = {"homeId": owner.home_id, "name": "Upstairs", "deviceIds": [device.id]}
    ids = {
        "alert_id": owner.get_alerts()[0]["id"],
        "command_id": send_command(owner, device).json["id"],
        "consumable_id": owner.get(f"/devices/{device.id}").json["consumables"][0]["id"],
        "device_id": device.id,
        "group_id": owner.post("/groups", group_body).json["id"],
        "home_id": owner.home_id,
        "notification_id": str(gateways.push_sender.get_notifications(owner)[0].id),
        "run_id": owner.post(f"/scenarios/{scenario['id']}/runs").json["id"],
        "scenario_id": scenario["id"],
        "share_id": share_id,
    }
    callers = {
        "owner": owner,
        "member": member,
        "revoked member": revoked_member,
        "other user": other_user,
        "no token": anonymous,
    }
    return SimpleNamespace(device=device, ids=ids, callers=callers)
