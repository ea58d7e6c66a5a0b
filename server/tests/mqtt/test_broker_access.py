"""The repository's Mosquitto configuration and ACL."""

import mqtt5
import pytest

from airnook.gateways.mqtt.cloud import build_client_id
from airnook.gateways.mqtt.connection import MqttConnection
from dev.production_stack.broker import publish_messages
from tests.mqtt.support import AIRGRADIENT_SERIAL, create_settings, receive_published_packet


def test_anonymous_client_is_refused(broker):
    with pytest.raises(ConnectionError, match=r"CONNECT.*NOT_AUTHORIZED"):
        MqttConnection(f"mqtt://127.0.0.1:{broker.port}")


@pytest.mark.parametrize(
    ("user", "topic"),
    [
        ("AP1-1", "airnook/devices/AP1-1/metadata"),
        ("AP1-1", "airnook/devices/AP1-1/telemetry"),
        ("AP1-1", "airnook/devices/AP1-1/confirmations"),
        (AIRGRADIENT_SERIAL, f"airgradient/readings/{AIRGRADIENT_SERIAL}"),
        ("zigbee2mqtt", "zigbee2mqtt/Loft/Air purifier"),
    ],
)
def test_message_on_an_own_topic_reaches_the_server(broker, user, topic):
    with MqttConnection(broker.server_url) as server:
        server.subscribe([mqtt5.TopicFilter("#")])

        publish_messages(broker.get_url(user), [(topic, b"{}")])

        assert receive_published_packet(server).topic == topic


@pytest.mark.parametrize(
    ("user", "topic"),
    [
        ("AP1-1", "airnook/devices/AP1-2/metadata"),
        ("AP1-1", "airnook/devices/AP1-2/telemetry"),
        ("AP1-1", "airnook/devices/AP1-1/commands"),
        ("AP1-1", "airnook/markers/any"),
        ("AP1-1", f"airgradient/readings/{AIRGRADIENT_SERIAL}"),
        ("AP1-1", "zigbee2mqtt/bridge/devices"),
        ("zigbee2mqtt", "airnook/devices/AP1-1/telemetry"),
        ("airnook-server", "zigbee2mqtt/bridge/request/permit_join"),
    ],
)
def test_message_on_a_foreign_topic_is_refused(broker, user, topic):
    with pytest.raises(ConnectionError, match=r"PUBLISH.*NOT_AUTHORIZED"):
        publish_messages(broker.get_url(user), [(topic, b"{}")])


def test_device_reads_only_its_own_commands(broker):
    foreign_topics = ["airnook/devices/AP1-2/commands", "airnook/devices/AP1-2/telemetry"]
    own_topic = "airnook/devices/AP1-1/commands"
    with MqttConnection(broker.get_url("AP1-1")) as device:
        device.subscribe([mqtt5.TopicFilter("#")])

        messages = [(topic, b"{}") for topic in [*foreign_topics, own_topic]]
        publish_messages(broker.simulator_url, messages)

        assert receive_published_packet(device).topic == own_topic


def test_ingest_client_id_depends_on_the_secret_key():
    client_ids = {build_client_id(create_settings(secret_key=letter * 32)) for letter in "ab"}

    assert len(client_ids) == 2
