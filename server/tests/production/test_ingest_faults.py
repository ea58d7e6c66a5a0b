"""Ingest is killed, stays down, or receives bad input."""

from datetime import UTC, datetime, timedelta
from itertools import chain
from pathlib import Path

import psycopg
import pytest

from airnook.ingest.registrations import MAX_UNCLAIMED_COUNT
from dev.production_stack.broker import publish_messages
from dev.production_stack.processes import wait_until
from tests.mqtt.support import PURIFIER_METADATA, encode_payload
from tests.production.clients import Purifier

SHIFTED_CLOCK_DIRECTORY = Path(__file__).parent / "shifted_clock"


def interleave_series(series_list):
    return list(chain.from_iterable(zip(*series_list, strict=True)))


def kill_ingest_in_a_transaction(deployment, messages):
    """Publish `messages`, and kill ingest while it waits to store the first of them."""
    waiting_count = (
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with psycopg.connect(deployment.database_url) as connection:
        connection.execute("LOCK TABLE device_states IN SHARE MODE")
        publish_messages(deployment.broker.simulator_url, messages)
        wait_until(lambda: deployment.query_value(waiting_count), "ingest waits for the lock")
        deployment.stack.processes["ingest"].kill()


def kill_ingest_after_a_commit(deployment, messages):
    """Publish `messages` as a backlog, and kill ingest once it has stored some of them."""
    row_count = "SELECT count(*) FROM readings"
    initial_count = deployment.query_value(row_count)
    publish_messages(deployment.broker.simulator_url, messages)
    deployment.stack.start_process("ingest")
    wait_until(lambda: deployment.query_value(row_count) > initial_count, "a batch is stored")
    deployment.stack.processes["ingest"].kill()


def test_three_kills_lose_and_repeat_nothing(deployment, phone):
    purifiers = [Purifier(phone) for _ in range(20)]
    values = [index % 50 for index in range(999)] + [70]
    series_list, expected_values = [], []
    for index, purifier in enumerate(purifiers):
        # Each device has one spike, and the spikes are spread over the whole stream.
        expected_values.append([*values[: index * 50], 80, 82, *values[index * 50 + 2 :]])
        series_list.append(purifier.build_series(expected_values[-1]))
    messages = interleave_series(series_list)
    assert len(messages) == 20_000

    kill_ingest_in_a_transaction(deployment, messages[:6000])
    kill_ingest_after_a_commit(deployment, messages[6000:12_000])
    kill_ingest_after_a_commit(deployment, messages[12_000:])
    deployment.stack.start_processes("ingest")
    for purifier in purifiers:
        purifier.wait_for_reading(70)

    assert [purifier.get_stored_values() for purifier in purifiers] == expected_values
    alarm_device_ids = [alert["deviceId"] for alert in phone.get_alerts("alarm")]
    assert sorted(alarm_device_ids) == sorted(purifier.id for purifier in purifiers)


def test_redelivered_messages_have_no_second_effect(deployment, phone, purifier):
    messages = purifier.build_series([80, 82, 10])
    publish_messages(purifier.url, messages)
    purifier.wait_for_reading(10)
    deployment.stack.processes["ingest"].kill()

    publish_messages(purifier.url, messages)
    purifier.publish_readings(11)
    deployment.stack.start_processes("ingest")
    purifier.wait_for_reading(11)

    assert purifier.get_stored_values() == [80, 82, 10, 11]
    assert len(phone.get_alerts("alarm")) == 1


@pytest.fixture
def two_partitions(deployment):
    """Replace the ingest process by two that split the devices."""
    stack, names = deployment.stack, ["ingest.0", "ingest.1"]
    stack.processes["ingest"].kill()
    for index, name in enumerate(names):
        stack.start_process(name, INGEST_PARTITION_COUNT="2", INGEST_PARTITION_INDEX=str(index))
    for name in names:
        stack.wait_until_ready(name)
    yield
    for name in names:
        stack.processes.pop(name).kill()


@pytest.mark.usefixtures("two_partitions")
def test_two_partitions_store_each_device_in_order(deployment, phone):
    purifiers = [Purifier(phone, serial=f"PARTITION-{index}") for index in range(8)]
    values = [10, 80] * 100 + [82, 11]

    series_list = [purifier.build_series(values) for purifier in purifiers]
    publish_messages(deployment.broker.simulator_url, interleave_series(series_list))
    for purifier in purifiers:
        purifier.wait_for_reading(11)

    assert [purifier.get_stored_values() for purifier in purifiers] == [values] * 8
    assert len(phone.get_alerts("alarm")) == 8
    assert deployment.query_value("SELECT count(DISTINCT partition_index) FROM device_states") == 2


def test_silent_device_gets_one_offline_alert(deployment, phone, purifier):
    deployment.query_value(
        "UPDATE device_states SET last_seen_at = last_seen_at - interval '6 min'"
        " WHERE device_id = %s RETURNING 1",
        purifier.id,
    )
    wait_until(lambda: deployment.query_value("SELECT count(*) FROM ingest_heartbeats"), "started")

    deployment.run_job("alert_offline_devices")
    deployment.run_job("alert_offline_devices")

    assert len(phone.get_alerts("offline")) == 1


def test_bad_input_is_dropped_and_other_devices_carry_on(deployment, phone, purifier):
    faulty_purifier = Purifier(phone)
    payloads = [
        b"{not json",
        b'{"readings": [], "state": 7, "at": {}}',
        b'{"readings": {"pm25": "80"}}',
        b'{"readings": {"pm25": NaN}}',
        b'{"usedHours": {"a\\u0000": 1}, "state": {"mode": "\\u0000"}}',
        b"\0\0\0",
    ]
    topic = f"{faulty_purifier.topic_prefix}/telemetry"
    messages = [(topic, payload) for payload in payloads] * 100 + [
        (topic, encode_payload({"readings": {"pm25": 80}, "padding": "x" * 1_000_000})),
        ("airnook/devices/NUL-1/metadata", encode_payload(PURIFIER_METADATA | {"model": "A\0"})),
        ("airnook/devices/NEW-1/metadata", encode_payload(PURIFIER_METADATA | {"kind": "oven"})),
        ("airgradient/readings/0000000000aa", encode_payload({"model": "X-1", "pm02": 5})),
    ]
    ingest = deployment.stack.processes["ingest"]
    registration_count = "SELECT count(*) FROM device_registrations"
    initial_counts = deployment.query_value(registration_count), ingest.read_log().count("Dropped")

    publish_messages(purifier.url, messages)
    purifier.publish_readings(12)
    purifier.wait_for_reading(12)

    assert faulty_purifier.get_stored_values() == []
    assert deployment.query_value(registration_count) == initial_counts[0]
    # One line for each reason: JSON, value, size, metadata and AirGradient model.
    assert ingest.read_log().count("Dropped") - initial_counts[1] == 5


def test_flood_of_unknown_serials_has_bounded_storage(deployment, purifier):
    metadata = encode_payload(PURIFIER_METADATA)
    messages = [(f"airnook/devices/A{index}/telemetry", b"{}") for index in range(5000)] + [
        (f"airnook/devices/B{index}/metadata", metadata)
        for index in range(MAX_UNCLAIMED_COUNT + 500)
    ]

    publish_messages(purifier.url, messages)
    purifier.publish_readings(12)
    purifier.wait_for_reading(12)

    unclaimed_count = deployment.query_value(
        "SELECT (SELECT count(*) FROM device_registrations) - (SELECT count(*) FROM devices)"
    )
    assert unclaimed_count == MAX_UNCLAIMED_COUNT
    assert deployment.stack.processes["ingest"].read_log().count("from unknown") <= 2


@pytest.fixture
def restart_with_clock_offset(deployment):
    """Return a function that restarts every process but ingest, with its clock moved forward."""
    stack, original_environment = deployment.stack, deployment.stack.environment

    def kill_processes():
        for process in stack.processes.values():
            process.kill()

    def restart(offset):
        kill_processes()
        stack.environment = original_environment | {
            "PYTHONPATH": str(SHIFTED_CLOCK_DIRECTORY),
            "CLOCK_OFFSET_SECONDS": str(offset.total_seconds()),
        }
        stack.start_processes("web", "worker", "beat")

    yield restart
    kill_processes()
    stack.environment = original_environment
    deployment.query_value("WITH d AS (DELETE FROM ingest_heartbeats) SELECT 1")


def test_outage_of_ten_minutes_raises_its_alarm_and_no_offline_alert(
    deployment, phone, purifier, restart_with_clock_offset
):
    # Stands for a QoS 0 device: what it sent during the outage was not queued.
    Purifier(phone)
    heartbeat_count = "SELECT count(*) FROM ingest_heartbeats WHERE caught_up_at > %s"
    outage_start, outage_duration = datetime.now(UTC), timedelta(minutes=10)
    wait_until(lambda: deployment.query_value(heartbeat_count, outage_start), "ingest is caught up")
    values = [10] * 10 + [90, 95] + [10] * 47 + [11]

    restart_with_clock_offset(outage_duration)
    publish_messages(
        purifier.url, purifier.build_series(values, outage_start, timedelta(seconds=10))
    )
    deployment.run_job("alert_offline_devices")
    deployment.stack.start_processes("ingest")
    outage_end = outage_start + outage_duration
    wait_until(lambda: deployment.query_value(heartbeat_count, outage_end), "ingest is caught up")
    deployment.run_job("alert_offline_devices")

    assert purifier.get_stored_values() == values
    assert len(phone.get_alerts("alarm")) == 1
    assert phone.get_alerts("offline") == []
    assert phone.get(f"/devices/{purifier.id}")["online"]
