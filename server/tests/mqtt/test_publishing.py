"""Commands and polls, as the web and worker processes send them."""

import json

import mqtt5

from airnook.gateways.mqtt.connection import MqttConnection
from tests.mqtt.support import (
    PURIFIER_ADDRESS,
    STARKVIND_ADDRESS,
    STARKVIND_SERIAL,
    build_command,
    create_cloud,
    publish_device_list,
    receive_published_packet,
)


def test_command_reaches_its_device_with_an_expiry(broker):
    with MqttConnection(broker.get_url("AP1-1")) as device:
        device.subscribe([mqtt5.TopicFilter("airnook/devices/AP1-1/commands")])

        cloud = create_cloud(mqtt_url=broker.server_url)
        cloud.send_command(PURIFIER_ADDRESS, build_command("fanSpeed", "4"))

        packet = receive_published_packet(device)
    assert json.loads(packet.payload)["value"] == "4"
    assert not packet.retain
    assert packet.message_expiry_interval <= 10


def test_command_without_a_broker_is_logged(broker, caplog):
    broker.stop()

    cloud = create_cloud(mqtt_url=broker.server_url)
    cloud.send_command(PURIFIER_ADDRESS, build_command("power", "true"))

    assert "Sending command" in caplog.text


def test_process_without_a_session_polls_a_zigbee_device(broker):
    publish_device_list(broker)
    with MqttConnection(broker.get_url("zigbee2mqtt")) as bridge:
        bridge.subscribe([mqtt5.TopicFilter("zigbee2mqtt/+/get")])

        cloud = create_cloud(mqtt_url=broker.server_url)
        cloud.request_reports([PURIFIER_ADDRESS, STARKVIND_ADDRESS])

        packet = receive_published_packet(bridge)
    assert (packet.topic, packet.payload) == (f"zigbee2mqtt/{STARKVIND_SERIAL}/get", b'{"pm25":""}')
