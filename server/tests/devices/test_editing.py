from tests.support.accounts import share_device
from tests.support.commands import build_action, build_metric_trigger, create_scenario
from tests.support.devices import add_device


def test_rename_keeps_the_room(owner):
    device = add_device(owner, room="Attic")

    renamed_device = owner.patch(f"/devices/{device.id}", {"name": "Loft"}).json

    assert (renamed_device["name"], renamed_device["room"]) == ("Loft", "Attic")


def test_blank_room_removes_the_room(owner):
    device = add_device(owner, room="Attic")

    assert owner.patch(f"/devices/{device.id}", {"room": " "}).json["room"] is None


def test_moving_to_another_home_ungroups_the_device(owner):
    group = owner.post("/groups", {"homeId": owner.home_id, "name": "Upstairs"}).json
    device = add_device(owner, groupId=group["id"])
    cabin = owner.post("/homes", {"name": "Cabin"}).json

    moved_device = owner.patch(f"/devices/{device.id}", {"homeId": cabin["id"]}).json

    assert (moved_device["homeId"], moved_device["groupId"]) == (cabin["id"], None)


def test_deleting_a_device_removes_it_for_members(owner, other_user):
    device = add_device(owner)
    share_device(owner, device, other_user)

    owner.delete(f"/devices/{device.id}")

    assert other_user.get("/devices").json == []


def test_deleting_a_device_removes_its_scenario_actions(owner):
    deleted_device, kept_device = add_device(owner), add_device(owner)
    create_scenario(owner, build_action(deleted_device), build_action(kept_device))

    owner.delete(f"/devices/{deleted_device.id}")

    assert owner.get("/scenarios").json[0]["actions"] == [build_action(kept_device)]


def test_deleting_a_device_disables_the_scenario_that_it_triggered(owner):
    sensor = add_device(owner, "sensor")
    create_scenario(owner, build_action(add_device(owner)), **build_metric_trigger(sensor))

    owner.delete(f"/devices/{sensor.id}")

    assert owner.get("/scenarios").json[0]["enabled"] is False
