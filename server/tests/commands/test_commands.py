from uuid import uuid4

import pytest

from tests.support.accounts import share_device, sign_up
from tests.support.commands import (
    build_action,
    confirm_last_command,
    create_scenario,
    get_sent_values,
    send_command,
)
from tests.support.devices import add_device


@pytest.fixture
def device(owner):
    return add_device(owner)


def get_status(account, command):
    return account.get(f"/commands/{command['id']}").json["status"]


def list_source_names(account, device):
    activity = account.get(f"/devices/{device.id}/commands").json["items"]
    return [item["sourceName"] for item in activity]


def test_command_is_pending_until_the_device_confirms(owner, device, gateways):
    command = send_command(owner, device).json
    status_before = get_status(owner, command)

    confirm_last_command(gateways, device, fan_speed=4, mode="manual")

    assert (status_before, get_status(owner, command)) == ("pending", "done")


def test_confirmation_sends_the_new_state_before_the_done_event(owner, device, gateways, sockets):
    send_command(owner, device)
    sockets.emitted_events.clear()

    confirm_last_command(gateways, device, fan_speed=4)

    assert [name for name, *_ in sockets.emitted_events] == ["deviceStatus", "command"]


def test_command_fails_after_10_seconds_without_a_worker(owner, device, advance_clock):
    command = send_command(owner, device).json

    advance_clock(seconds=10)

    assert get_status(owner, command) == "failed"


def test_timeout_is_announced_on_the_socket(owner, device, advance_clock, run_job, sockets):
    send_command(owner, device)
    advance_clock(seconds=10)

    run_job("expire_commands")

    assert sockets.get_payloads(owner, "command")[-1]["status"] == "failed"


def test_late_confirmation_updates_the_state_but_not_the_command(
    owner, device, gateways, advance_clock
):
    command = send_command(owner, device).json
    advance_clock(seconds=11)

    confirm_last_command(gateways, device, fan_speed=4)

    assert get_status(owner, command) == "failed"
    assert owner.get(f"/devices/{device.id}").json["fanSpeed"] == 4


def test_another_device_cannot_confirm_a_command(owner, device, gateways):
    command = send_command(owner, device).json

    add_device(owner).send_report(command_id=gateways.device_cloud.sent_commands[0][1].id)

    assert get_status(owner, command) == "pending"


def test_repeated_id_has_no_second_effect(owner, device, gateways):
    command_id = str(uuid4())

    responses = [send_command(owner, device, command_id=command_id) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert get_sent_values(gateways) == ["4"]


def test_id_of_another_devices_command_reveals_nothing(owner, other_user, device):
    command_id = send_command(owner, device).json["id"]

    response = send_command(other_user, add_device(other_user), command_id=command_id)

    assert response.status_code == 409


def test_command_to_an_offline_device_is_refused_and_not_queued(owner, device, advance_clock):
    advance_clock(minutes=6)

    response = send_command(owner, device)

    assert (response.json["code"], list_source_names(owner, device)) == ("device_offline", [])


@pytest.mark.parametrize(
    ("kind", "command", "value"),
    [
        ("sensor", "power", "true"),
        ("purifier", "power", "on"),
        ("purifier", "fanSpeed", "0"),
        ("purifier", "fanSpeed", "6"),
        ("protection", "fanSpeed", "4"),
        ("humidifier", "mode", "manual"),
    ],
)
def test_unsupported_command_is_refused(owner, kind, command, value):
    response = send_command(owner, add_device(owner, kind), command, value)

    assert response.json["code"] == "command_not_supported"


def test_mask_fan_can_be_turned_off(owner):
    assert send_command(owner, add_device(owner, "protection"), value="0").status_code == 201


@pytest.fixture
def busy_device(app, owner, other_user, device, advance_clock):
    """A device commanded by, in order: its owner, two members and a scenario."""
    second_member = sign_up(app, "second@example.com", displayName="Sue")
    for member in (other_user, second_member):
        share_device(owner, device, member)
    for account in (owner, other_user, second_member):
        send_command(account, device)
        advance_clock(seconds=1)
    owner.post(f"/scenarios/{create_scenario(owner, build_action(device))['id']}/runs")
    return device


def test_owners_activity_names_every_sender_newest_first(owner, busy_device):
    assert list_source_names(owner, busy_device) == ["Sleep", "Sue", "Max", "Olive"]


def test_members_activity_hides_scenarios_and_other_members(other_user, busy_device):
    assert list_source_names(other_user, busy_device) == [None, None, "Max", "Olive"]
