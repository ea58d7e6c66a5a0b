"""The device cloud against a real Mosquitto."""

import os
import signal
import time

import pytest
import trustme

from airnook.gateways.device_cloud import DeviceReport
from airnook.gateways.mqtt import consumer
from airnook.gateways.mqtt.connection import MqttConnection
from dev.production_stack.broker import publish_messages
from dev.production_stack.processes import find_free_port, is_port_open, wait_until
from tests.mqtt.support import (
    PURIFIER_ADDRESS,
    PURIFIER_METADATA,
    STARKVIND_ADDRESS,
    build_command,
    create_cloud,
    encode_payload,
    publish_device_list,
)


@pytest.fixture
def connect_cloud(broker):
    """Return a function that creates a device cloud and opens its session."""
    clouds = []

    def connect(**settings):
        clouds.append(create_cloud(**{"mqtt_url": broker.server_url} | settings))
        clouds[-1].consumer.connect()
        return clouds[-1]

    yield connect
    for cloud in clouds:
        cloud.consumer.close()


def publish_values(broker, values, serials=("AP1-1",), retain=False):
    messages = [
        (f"airnook/devices/{serial}/telemetry", encode_payload({"readings": {"co2": value}}))
        for value in values
        for serial in serials
    ]
    publish_messages(broker.simulator_url, messages, retain)


def drain_messages(cloud):
    """Receive and acknowledge everything that was published before the call."""
    messages, start_time = [], time.time()

    def receive_next_batch():
        messages.extend(cloud.receive_batch(0.1).messages)
        cloud.acknowledge_batch()
        return cloud.consumer.received_marker_time >= start_time

    cloud.consumer.next_marker_time = 0
    wait_until(receive_next_batch, "a new marker has come back")
    return messages


def drain_values(cloud):
    return [report.readings["co2"] for report in drain_messages(cloud)]


def test_backlog_above_the_default_queue_limit_arrives_in_order(broker, connect_cloud):
    connect_cloud().consumer.close()

    publish_values(broker, range(12_000))

    assert drain_values(connect_cloud()) == list(range(12_000))


def test_cloud_is_caught_up_only_behind_the_backlog(broker, connect_cloud):
    connect_cloud().consumer.close()
    publish_values(broker, range(12_000))
    cloud = connect_cloud()

    message_count, is_caught_up = 0, False
    while not is_caught_up:
        batch = cloud.receive_batch(1)
        cloud.acknowledge_batch()
        message_count, is_caught_up = message_count + len(batch.messages), batch.is_caught_up

    assert message_count == 12_000


def test_cloud_is_not_caught_up_without_a_broker(broker, connect_cloud):
    cloud = connect_cloud()
    drain_messages(cloud)

    broker.stop()

    assert [cloud.receive_batch(0.1).is_caught_up for _ in range(3)][-1] is False


def test_silent_connection_is_closed(broker, connect_cloud, monkeypatch):
    monkeypatch.setattr(consumer, "READ_TIMEOUT_SECONDS", 0)
    cloud = connect_cloud()

    os.kill(broker.process.pid, signal.SIGSTOP)
    os.waitpid(broker.process.pid, os.WUNTRACED)
    cloud.receive_batch(0.1)

    assert cloud.consumer.connection is None


def test_unacknowledged_batch_is_returned_again(broker, connect_cloud):
    cloud = connect_cloud()
    publish_values(broker, [600])
    wait_until(lambda: cloud.receive_batch(0.1).messages, "the message has arrived")

    publish_values(broker, [601])

    assert [item.readings for item in cloud.receive_batch(0.1).messages] == [{"co2": 600}]


def test_unacknowledged_batch_is_delivered_again_after_a_restart(broker, connect_cloud):
    cloud = connect_cloud()
    publish_values(broker, [600])
    wait_until(lambda: cloud.receive_batch(0.1).messages, "the message has arrived")

    cloud.consumer.close()

    assert drain_values(connect_cloud()) == [600]


def test_acknowledged_batch_is_not_delivered_again(broker, connect_cloud):
    cloud = connect_cloud()
    publish_values(broker, [600])
    drain_messages(cloud)

    cloud.consumer.close()

    assert drain_values(connect_cloud()) == []


def test_queue_survives_a_broker_restart(broker, connect_cloud):
    cloud = connect_cloud()
    cloud.consumer.close()
    publish_values(broker, [600])

    broker.stop()
    broker.start()
    publish_values(broker, [601])

    assert drain_values(cloud) == [600, 601]


def test_autosaved_queue_survives_a_broker_crash(broker, connect_cloud):
    cloud = connect_cloud()
    cloud.consumer.close()
    publish_values(broker, [654321])
    database_path = broker.directory / "mosquitto.db"
    wait_until(
        lambda: database_path.exists() and b"654321" in database_path.read_bytes(),
        "the broker has saved its queue",
    )

    broker.process.kill()
    broker.start()

    assert drain_values(cloud) == [654321]


def test_replay_of_retained_messages_yields_descriptions_only(broker, connect_cloud):
    metadata = ("airnook/devices/AP1-1/metadata", encode_payload(PURIFIER_METADATA))
    publish_messages(broker.simulator_url, [metadata], retain=True)
    publish_values(broker, [600], retain=True)

    messages = drain_messages(connect_cloud())

    assert [message.model for message in messages] == ["AP1"]


def test_live_message_with_the_retain_flag_is_a_report(broker, connect_cloud):
    cloud = connect_cloud()

    publish_values(broker, [600], retain=True)

    assert drain_values(cloud) == [600]


def test_zigbee_backlog_is_attributed_after_a_restart(broker, connect_cloud):
    publish_device_list(broker)
    cloud = connect_cloud()
    drain_messages(cloud)
    cloud.consumer.close()
    publish_messages(broker.simulator_url, [("zigbee2mqtt/Loft/Air purifier", b'{"pm25":80}')])

    messages = drain_messages(connect_cloud())

    reports = [message for message in messages if isinstance(message, DeviceReport)]
    assert [(item.address, item.readings) for item in reports] == [
        (STARKVIND_ADDRESS, {"pm25": 80})
    ]


def test_partitions_split_the_devices_and_keep_their_order(broker, connect_cloud):
    clouds = [connect_cloud(ingest_partition_count=3, ingest_partition_index=i) for i in range(3)]
    serials = [f"AP1-{index}" for index in range(30)]
    publish_values(broker, range(20), serials)

    partitions = [drain_messages(cloud) for cloud in clouds]

    values_by_device = {}
    for index, reports in enumerate(partitions):
        for report in reports:
            key = (report.address.serial, index)
            values_by_device.setdefault(key, []).append(report.readings["co2"])
    assert all(partitions)
    assert list(values_by_device.values()) == [list(range(20))] * len(serials)


def test_command_from_another_process_leaves_the_session_connected(broker, connect_cloud):
    ingest_cloud = connect_cloud()
    connection = ingest_cloud.consumer.connection

    web_cloud = create_cloud(mqtt_url=broker.server_url)
    web_cloud.send_command(PURIFIER_ADDRESS, build_command("power", "true"))

    drain_messages(ingest_cloud)
    assert ingest_cloud.consumer.connection is connection


def test_wrong_password_is_logged_without_the_password(broker, caplog):
    cloud = create_cloud(mqtt_url=f"mqtt://airnook-server:wrong-password@127.0.0.1:{broker.port}")

    cloud.receive_batch(0.1)

    assert "refused CONNECT" in caplog.text
    assert "wrong-password" not in caplog.text


@pytest.fixture
def tls_url(broker):
    """The address of an added TLS listener, whose authority is `authority.pem`."""
    authority, port = trustme.CA(), find_free_port()
    authority.cert_pem.write_to_path(broker.directory / "authority.pem")
    key_path = broker.directory / "server.pem"
    authority.issue_cert("127.0.0.1").private_key_and_cert_chain_pem.write_to_path(key_path)
    with broker.configuration_path.open("a") as configuration:
        configuration.write(f"listener {port} 127.0.0.1\ncertfile {key_path}\nkeyfile {key_path}\n")
    broker.stop()
    broker.start()
    wait_until(lambda: is_port_open(port), "the TLS listener is open")
    return f"mqtts://airnook-server:{broker.passwords['airnook-server']}@127.0.0.1:{port}"


def test_messages_arrive_over_tls(broker, connect_cloud, tls_url, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(broker.directory / "authority.pem"))
    cloud = connect_cloud(mqtt_url=tls_url)

    publish_values(broker, range(2000))

    assert drain_values(cloud) == list(range(2000))


def test_untrusted_certificate_is_refused(tls_url):
    with pytest.raises(OSError, match="CERTIFICATE_VERIFY_FAILED"):
        MqttConnection(tls_url)
