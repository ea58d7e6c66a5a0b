from functools import partial

import pytest

from tests.support.commands import (
    build_action,
    confirm_last_command,
    create_scenario,
    get_sent_values,
)
from tests.support.concurrency import run_concurrently
from tests.support.devices import add_device


@pytest.fixture
def device(owner):
    return add_device(owner)


def start_run(account, *actions):
    return account.post(f"/scenarios/{create_scenario(account, *actions)['id']}/runs").json


def get_outcome(account, run):
    current_run = account.get(f"/scenario-runs/{run['id']}").json
    return current_run["status"], [result["status"] for result in current_run["results"]]


def test_each_action_waits_for_the_previous_confirmation(owner, device, gateways, advance_clock):
    start_run(owner, build_action(device, "mode", "manual"), build_action(device, "fanSpeed", "4"))
    advance_clock(seconds=3)
    values_before = get_sent_values(gateways)

    confirm_last_command(gateways, device, mode="manual")

    assert (values_before, get_sent_values(gateways)) == (["manual"], ["manual", "4"])


def test_run_finishes_with_its_last_confirmation(owner, device, gateways):
    run = start_run(owner, build_action(device))

    confirm_last_command(gateways, device, mode="sleep")

    assert get_outcome(owner, run) == ("finished", ["done"])


def test_offline_device_is_skipped_and_the_run_continues(owner, device, gateways):
    run = start_run(owner, build_action(add_device(owner, online=False)), build_action(device))

    confirm_last_command(gateways, device, mode="sleep")

    assert get_outcome(owner, run) == ("finished", ["offline", "done"])


def test_silent_device_fails_and_the_run_continues(owner, device, gateways, advance_clock, run_job):
    run = start_run(owner, build_action(add_device(owner)), build_action(device))
    advance_clock(seconds=10)

    run_job("expire_commands")
    confirm_last_command(gateways, device, mode="sleep")

    assert get_outcome(owner, run) == ("finished", ["failed", "done"])


def test_device_deleted_during_a_run_does_not_block_it(owner, device, gateways, run_job):
    deleted_device = add_device(owner)
    start_run(owner, build_action(deleted_device), build_action(device, "power", "true"))

    owner.delete(f"/devices/{deleted_device.id}")
    run_job("advance_runs")

    assert get_sent_values(gateways) == ["sleep", "true"]


def test_run_sends_nothing_more_after_a_long_outage(owner, device, advance_clock, run_job):
    run = start_run(owner, build_action(device), build_action(device, "power", "true"))
    advance_clock(hours=2)
    device.send_report()

    run_job("expire_commands")

    assert get_outcome(owner, run) == ("finished", ["failed", "failed"])


def test_double_tap_starts_one_run(owner, device, gateways):
    scenario = create_scenario(owner, build_action(device))

    run_concurrently([partial(owner.post, f"/scenarios/{scenario['id']}/runs")] * 2)

    assert get_sent_values(gateways) == ["sleep"]


def test_progress_reaches_the_owners_socket(owner, device, gateways, sockets):
    start_run(owner, build_action(device))

    confirm_last_command(gateways, device, mode="sleep")

    assert sockets.get_payloads(owner, "scenarioRun")[-1]["status"] == "finished"


def test_list_shows_each_scenarios_latest_run(owner, advance_clock):
    action = build_action(add_device(owner, online=False))
    scenario = create_scenario(owner, action, name="A")
    create_scenario(owner, action, name="B")
    owner.post(f"/scenarios/{scenario['id']}/runs")
    advance_clock(minutes=1)

    latest_run = owner.post(f"/scenarios/{scenario['id']}/runs").json

    assert [item["lastRun"] for item in owner.get("/scenarios").json] == [latest_run, None]
