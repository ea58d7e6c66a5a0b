from tests.support.commands import confirm_last_command, get_sent_values
from tests.support.devices import add_device


def create_group(account, *devices):
    body = {"homeId": account.home_id, "name": "Upstairs", "deviceIds": [d.id for d in devices]}
    return account.post("/groups", body).json


def list_group_ids(account):
    return [device["groupId"] for device in account.get("/devices").json]


def run_action(account, group, command="power", value="false"):
    return account.post(f"/groups/{group['id']}/runs", {"command": command, "value": value})


def test_name_is_limited_to_20_characters(owner):
    response = owner.post("/groups", {"homeId": owner.home_id, "name": "x" * 21})

    assert response.json["fieldErrors"] == {"name": "Use at most 20 characters."}


def test_assigning_devices_replaces_the_previous_ones(owner):
    first_device, second_device = add_device(owner), add_device(owner)
    group = create_group(owner, first_device)

    owner.patch(f"/groups/{group['id']}", {"deviceIds": [second_device.id]})

    assert list_group_ids(owner) == [None, group["id"]]


def test_renaming_keeps_the_devices(owner):
    group = create_group(owner, add_device(owner))

    owner.patch(f"/groups/{group['id']}", {"name": "Loft"})

    assert list_group_ids(owner) == [group["id"]]


def test_deleting_a_group_ungroups_its_devices(owner):
    group = create_group(owner, add_device(owner))

    owner.delete(f"/groups/{group['id']}")

    assert list_group_ids(owner) == [None]


def test_action_goes_to_all_devices_at_once(owner, gateways):
    run_action(owner, create_group(owner, add_device(owner), add_device(owner)))

    assert get_sent_values(gateways) == ["false", "false"]


def test_result_names_the_skipped_devices_and_leaves_sensors_out(owner, gateways):
    purifier = add_device(owner, name="Bedroom")
    offline_purifier = add_device(owner, name="Attic", online=False)
    humidifier = add_device(owner, "humidifier", name="Nursery")
    group = create_group(owner, purifier, offline_purifier, humidifier, add_device(owner, "sensor"))
    run = run_action(owner, group, "mode", "manual").json

    confirm_last_command(gateways, purifier, mode="manual")

    results = owner.get(f"/scenario-runs/{run['id']}").json["results"]
    assert [(result["deviceName"], result["status"]) for result in results] == [
        ("Bedroom", "done"),
        ("Attic", "offline"),
        ("Nursery", "unsupported"),
    ]


def test_action_that_no_device_supports_is_refused(owner):
    response = run_action(owner, create_group(owner, add_device(owner, "sensor")))

    assert response.json["code"] == "command_not_supported"
