"""The production DeviceCloud: an MQTT broker, with one adapter for each device protocol."""

import hmac
import logging
import math
import zlib
from collections.abc import Sequence

import mqtt5

from airnook.clock import get_current_time
from airnook.gateways.device_cloud import (
    DeviceAddress,
    DeviceCommand,
    DeviceMessage,
    DeviceProtocol,
    MessageBatch,
)
from airnook.gateways.mqtt import airgradient_adapter, airnook_adapter
from airnook.gateways.mqtt.connection import MqttConnection
from airnook.gateways.mqtt.consumer import MqttConsumer, build_topic_filter
from airnook.gateways.mqtt.payloads import InvalidMessageError
from airnook.gateways.mqtt.zigbee_adapter import ZigbeeAdapter
from airnook.production.settings import ProductionSettings
from airnook.throttled_logging import log_throttled

logger = logging.getLogger(__name__)

POLL_REQUEST_EXPIRY_SECONDS = 30


class MqttDeviceCloud:
    """Only `receive_batch` opens the persistent session.

    Each publishing call uses a short connection of its own, so web and worker processes share no
    socket between greenlets or forks, and never take the session away from ingest.
    """

    def __init__(self, settings: ProductionSettings) -> None:
        self.url = settings.mqtt_url
        self.partition_count = settings.ingest_partition_count
        self.partition_index = settings.ingest_partition_index
        self.zigbee_adapter = ZigbeeAdapter(settings.zigbee2mqtt_base_topic)
        topic_patterns = [
            *airnook_adapter.TOPIC_PATTERNS,
            airgradient_adapter.TOPIC_PATTERN,
            self.zigbee_adapter.topic_pattern,
        ]
        self.consumer = MqttConsumer(
            self.url,
            build_client_id(settings),
            [build_topic_filter(pattern) for pattern in topic_patterns],
            self.parse_packet,
            # A session's backlog arrives before the retained list that names its devices.
            prepare_session=self.refresh_zigbee_devices,
        )

    def receive_batch(self, timeout_seconds: float) -> MessageBatch:
        return self.consumer.receive_batch(timeout_seconds)

    def acknowledge_batch(self) -> None:
        self.consumer.acknowledge_batch()

    def claim_device(self, address: DeviceAddress) -> None:
        """The subscriptions cover every device already, so only a quiet one needs a request."""
        self.request_reports([address])

    def request_reports(self, addresses: Sequence[DeviceAddress]) -> None:
        serials = {item.serial for item in addresses if item.protocol is DeviceProtocol.ZIGBEE2MQTT}
        if not serials:
            return
        try:
            self.refresh_zigbee_devices()
            requests = self.zigbee_adapter.encode_poll_requests(serials)
            with MqttConnection(self.url) as connection:
                connection.publish_messages(requests, POLL_REQUEST_EXPIRY_SECONDS)
        except OSError as error:
            logger.warning("Polling %d Zigbee devices failed: %s", len(serials), error)

    def send_command(self, address: DeviceAddress, command: DeviceCommand) -> None:
        """Publish once. A command that does not reach its device fails at its timeout."""
        if address.protocol is DeviceProtocol.ZIGBEE2MQTT:
            message = self.zigbee_adapter.encode_command(address.serial, command)
        else:
            message = airnook_adapter.encode_command(address.serial, command)
        # The broker discards the command at its expiry, instead of queueing it for later.
        expiry_seconds = math.ceil((command.expires_at - get_current_time()).total_seconds())
        if expiry_seconds <= 0:
            return
        try:
            with MqttConnection(self.url) as connection:
                connection.publish_messages([message], expiry_seconds)
        except OSError as error:
            logger.warning("Sending command %s failed: %s", command.id, error)

    def refresh_zigbee_devices(self) -> None:
        topic = self.zigbee_adapter.device_list_topic
        with MqttConnection(self.url) as connection:
            payload = connection.fetch_retained_payload(topic)
        if payload:
            self.parse_packet(mqtt5.PublishPacket(topic, payload, retain=True))

    def parse_packet(self, packet: mqtt5.PublishPacket) -> list[DeviceMessage]:
        try:
            return self.route_packet(packet)
        except InvalidMessageError as error:
            log_throttled(logger, f"Dropped a message on %.120r: {error}", packet.topic)
        except Exception as error:
            # The broker would deliver the message again after a crash, and so stop all ingestion.
            log_throttled(logger, "Parsing a message on %.120r failed: %.200r", packet.topic, error)
        return []

    def route_packet(self, packet: mqtt5.PublishPacket) -> list[DeviceMessage]:
        topic, now = packet.topic, get_current_time()
        if topic.startswith(airnook_adapter.TOPIC_PREFIX):
            *_, serial, topic_name = topic.split("/")
            if self.is_in_partition(serial):
                return airnook_adapter.parse_message(
                    serial, topic_name, packet.payload, packet.retain, now
                )
        elif topic.startswith(airgradient_adapter.TOPIC_PREFIX):
            *_, serial = topic.split("/")
            if self.is_in_partition(serial):
                return airgradient_adapter.parse_message(serial, packet.payload, packet.retain, now)
        else:
            messages = self.zigbee_adapter.parse_message(topic, packet.payload, packet.retain, now)
            return [item for item in messages if self.is_in_partition(item.address.serial)]
        return []

    def is_in_partition(self, serial: str) -> bool:
        """Every process receives every message and keeps its own devices, each one in order."""
        return zlib.crc32(serial.encode()) % self.partition_count == self.partition_index


def build_client_id(settings: ProductionSettings) -> str:
    """End the id with a secret: the broker hands a session to any account that names its id."""
    name = f"airnook-ingest-{settings.ingest_partition_index}-of-{settings.ingest_partition_count}"
    digest = hmac.digest(settings.secret_key.get_secret_value().encode(), name.encode(), "sha256")
    return f"{name}-{digest[:8].hex()}"
