from datetime import timedelta

import pytest
import sqlalchemy as sa
from msgspec.structs import replace

from airnook.clock import get_current_time
from airnook.database import db
from airnook.gateways.device_cloud import DeviceAddress, DeviceProtocol, MessageBatch
from airnook.ingest import reports
from airnook.ingest.loop import IngestLoop
from airnook.offline.models import IngestHeartbeat
from airnook.realtime.server import socket_server
from tests.support.devices import add_device
from tests.support.stored_data import get_consumable, get_stored_values

TERMINATE_CONNECTION = "SELECT pg_terminate_backend(pg_backend_pid())"
USE_MISSING_TABLE = "SELECT * FROM missing_table"
VIOLATE_CONSTRAINT = "INSERT INTO ingest_heartbeats DEFAULT VALUES"


@pytest.fixture
def device(owner):
    return add_device(owner)


@pytest.fixture
def cloud(gateways):
    return gateways.device_cloud


@pytest.fixture
def loop(app):
    return IngestLoop(app)


@pytest.fixture
def fail_transactions(monkeypatch):
    """Return a function that makes the next batches execute `statements`, one each, mid-way."""

    def install_failures(*statements):
        remaining_statements = list(statements)

        def execute_next_statement(claimed_reports):
            if remaining_statements:
                db.session.execute(sa.text(remaining_statements.pop(0)))

        monkeypatch.setattr(reports, "confirm_commands", execute_next_statement)

    return install_failures


def build_spike(device):
    now = get_current_time()
    return [
        device.build_report(
            at=now - timedelta(seconds=3 - index),
            pm25=value,
            used_hours={"HEPA filter": 1900 + index},
        )
        for index, value in enumerate([80, 81, 40])
    ]


def test_batch_is_committed_before_it_is_acknowledged(owner, device, cloud, loop):
    values_at_acknowledgement = []
    cloud.acknowledge_batch = lambda: values_at_acknowledgement.extend(
        get_stored_values(owner, device, "pm25")
    )
    cloud.waiting_messages = [device.build_report(pm25=10)]

    loop.process_next_batch()

    assert values_at_acknowledgement == [10]


def test_redelivered_batch_has_no_second_effect(owner, device, cloud, loop, clock):
    messages = build_spike(device)
    cloud.waiting_messages = messages
    loop.process_next_batch()
    first_alerts = owner.get_alerts()
    clock.move_to(get_current_time() + timedelta(minutes=40))

    cloud.waiting_messages = [replace(item, received_at=get_current_time()) for item in messages]
    loop.process_next_batch()

    assert owner.get_alerts() == first_alerts
    assert get_stored_values(owner, device, "pm25") == [80, 81, 40]
    assert get_consumable(owner, device)["usedHours"] == 1902


def test_faulty_messages_do_not_cost_the_rest_of_their_batch(owner, device, cloud, loop):
    first, second, third = build_spike(device)
    nul_serial = replace(first, address=DeviceAddress(DeviceProtocol.AIRNOOK, "A\x00B"))
    naive_time = replace(first, at=first.at.replace(tzinfo=None))
    cloud.waiting_messages = [nul_serial, first, second, naive_time, third]

    loop.process_next_batch()

    assert get_stored_values(owner, device, "pm25") == [80, 81, 40]
    assert cloud.acknowledged_batch_count == 1


@pytest.mark.parametrize("statement", [TERMINATE_CONNECTION, USE_MISSING_TABLE])
def test_batch_is_retried_until_the_database_works(
    owner, device, cloud, loop, fail_transactions, statement
):
    fail_transactions(*[statement] * 4)
    cloud.waiting_messages = build_spike(device)

    loop.process_next_batch()

    assert get_stored_values(owner, device, "pm25") == [80, 81, 40]
    assert len(owner.get_alerts("alarm")) == 1


def test_rolled_back_attempt_publishes_no_event(
    owner, device, cloud, loop, fail_transactions, sockets
):
    fail_transactions(TERMINATE_CONNECTION)
    cloud.waiting_messages = [device.build_report(used_hours={"HEPA filter": 1900})]

    loop.process_next_batch()

    assert len(sockets.get_payloads(owner, "alert")) == 1


def test_message_survives_one_constraint_violation(owner, device, cloud, loop, fail_transactions):
    fail_transactions(VIOLATE_CONSTRAINT)
    cloud.waiting_messages = [device.build_report(pm25=10)]

    loop.process_next_batch()

    assert get_stored_values(owner, device, "pm25") == [10]


def test_batch_stays_unacknowledged_when_the_process_stops_in_an_outage(
    device, cloud, loop, fail_transactions, monkeypatch
):
    fail_transactions(TERMINATE_CONNECTION)
    monkeypatch.setattr(loop.stop_event, "wait", lambda seconds: loop.stop_event.set())
    cloud.waiting_messages = [device.build_report(pm25=10)]

    loop.process_next_batch()

    assert cloud.acknowledged_batch_count == 0


def test_failure_to_publish_events_loses_nothing(owner, device, cloud, loop, monkeypatch):
    def refuse_connection(*arguments, **options):
        raise ConnectionError("Redis is unreachable")

    monkeypatch.setattr(socket_server, "emit", refuse_connection)
    cloud.waiting_messages = build_spike(device)

    loop.process_next_batch()

    assert len(owner.get_alerts("alarm")) == 1
    assert cloud.acknowledged_batch_count == 1


@pytest.mark.parametrize("is_caught_up", [True, False])
def test_heartbeat_is_recorded_only_without_a_backlog(cloud, loop, is_caught_up):
    cloud.receive_batch = lambda timeout_seconds: MessageBatch([], is_caught_up)

    loop.process_next_batch()

    heartbeat_times = db.session.scalars(sa.select(IngestHeartbeat.caught_up_at)).all()
    assert heartbeat_times == ([get_current_time()] if is_caught_up else [])
