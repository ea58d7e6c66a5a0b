from functools import partial
from uuid import UUID

import pytest
import sqlalchemy as sa

from airnook.accounts.models import User
from airnook.alerts.models import AlertType
from airnook.alerts.service import AlertDraft, create_alerts
from airnook.clock import get_current_time
from airnook.database import commit_transaction, db
from tests.support.accounts import share_device, sign_up
from tests.support.concurrency import run_concurrently
from tests.support.devices import add_device
from tests.support.ingest import send_readings


@pytest.fixture
def device(owner):
    return add_device(owner)


@pytest.fixture
def share_id(owner, other_user, device):
    return share_device(owner, device, other_user)


def test_member_sees_only_the_shared_device(owner, other_user, device, share_id):
    add_device(owner, name="Private")

    devices = other_user.get("/devices").json

    assert [(item["id"], item["role"]) for item in devices] == [(device.id, "member")]


def test_member_gets_the_devices_alarms(other_user, device, share_id, clock):
    send_readings(device, clock, pm25=[80, 80])

    assert len(other_user.get_alerts("alarm")) == 1


def test_limit_of_10_members_holds_under_concurrent_accepts(app, owner, device):
    requests = []
    for index in range(12):
        account = sign_up(app, f"member{index}@example.com")
        share = owner.post(f"/devices/{device.id}/shares", {"inviteeEmail": account.email}).json
        requests.append(partial(account.post, f"/shares/{share['id']}/accept"))

    assert run_concurrently(requests) == [200] * 10 + [409] * 2


def test_revoke_tells_the_open_app_to_drop_the_device(owner, other_user, device, share_id, sockets):
    owner.delete(f"/shares/{share_id}")

    assert sockets.get_payloads(other_user, "deviceRemoved") == [{"deviceId": device.id}]


def test_revoke_removes_only_the_members_alerts(owner, other_user, device, share_id, clock):
    send_readings(device, clock, pm25=[80, 80])

    owner.delete(f"/shares/{share_id}")

    assert (len(owner.get_alerts()), other_user.get_alerts()) == (1, [])


def test_nothing_reaches_a_revoked_member_with_an_open_socket(
    owner, other_user, device, share_id, clock, sockets, gateways
):
    owner.delete(f"/shares/{share_id}")
    sockets.emitted_events.clear()
    gateways.push_sender.sent_notifications.clear()

    send_readings(device, clock, pm25=[80, 80])

    reached_socket_ids = {socket_id for *_, ids in sockets.emitted_events for socket_id in ids}
    assert reached_socket_ids == {owner.socket_id}
    assert gateways.push_sender.get_notifications(other_user) == []
    assert other_user.get_alerts() == []


def test_revoked_share_cannot_be_accepted_again(owner, other_user, share_id):
    owner.delete(f"/shares/{share_id}")

    assert other_user.post(f"/shares/{share_id}/accept").status_code == 404


def test_member_can_leave(owner, other_user, device, share_id):
    other_user.delete(f"/devices/{device.id}/membership")

    assert owner.get(f"/devices/{device.id}/shares").json == []


@pytest.mark.parametrize("cause", ["revoke", "delete", "move"])
def test_member_who_loses_a_home_loses_its_outdoor_alerts(
    owner, other_user, device, share_id, cause
):
    now = get_current_time()
    draft = AlertDraft(AlertType.OUTDOOR, "Outdoor air is poor", now, home_id=UUID(owner.home_id))
    create_alerts([(draft, user) for user in db.session.scalars(sa.select(User))], now)
    commit_transaction()
    cabin = owner.post("/homes", {"name": "Cabin"}).json
    method, path = {
        "revoke": ("DELETE", f"/shares/{share_id}"),
        "delete": ("DELETE", f"/devices/{device.id}"),
        "move": ("PATCH", f"/devices/{device.id}"),
    }[cause]

    owner.request(method, path, {"homeId": cabin["id"]})

    assert [len(account.get_alerts("outdoor")) for account in (owner, other_user)] == [1, 0]
