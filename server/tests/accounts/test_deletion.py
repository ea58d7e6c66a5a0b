import sqlalchemy as sa

from airnook.database import Base, db
from tests.support.accounts import PASSWORD, share_device
from tests.support.commands import build_action, create_scenario, send_command
from tests.support.devices import add_device
from tests.support.ingest import send_readings


def list_tables_with_rows():
    tables = Base.metadata.sorted_tables
    return [table.name for table in tables if db.session.scalar(sa.exists(table.select()).select())]


def test_deleting_an_account_removes_all_of_its_data(owner, clock):
    device = add_device(owner)
    send_readings(device, clock, pm25=[80, 80])
    owner.post("/groups", {"homeId": owner.home_id, "name": "Upstairs", "deviceIds": [device.id]})
    owner.post(f"/scenarios/{create_scenario(owner, build_action(device))['id']}/runs")
    owner.post(f"/devices/{device.id}/shares", {"inviteeEmail": "new@example.com"})

    owner.post("/me/deletion", {"password": PASSWORD})

    assert list_tables_with_rows() == ["device_registrations"]


def test_wrong_password_deletes_nothing(owner):
    response = owner.post("/me/deletion", {"password": "wrong password"})

    assert (response.status_code, owner.get("/me").status_code) == (422, 200)


def test_members_lose_the_devices_of_a_deleted_account(owner, other_user, sockets):
    device = add_device(owner)
    share_device(owner, device, other_user)

    owner.post("/me/deletion", {"password": PASSWORD})

    assert sockets.get_payloads(other_user, "deviceRemoved") == [{"deviceId": device.id}]


def test_a_deleted_members_commands_stay_without_their_name(owner, other_user):
    device = add_device(owner)
    share_device(owner, device, other_user)
    send_command(other_user, device)

    other_user.post("/me/deletion", {"password": PASSWORD})

    (activity,) = owner.get(f"/devices/{device.id}/commands").json["items"]
    assert activity["sourceName"] is None
