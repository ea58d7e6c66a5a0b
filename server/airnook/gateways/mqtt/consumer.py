"""Reads a persistent MQTT session in batches, and acknowledges a batch only when told to."""

import logging
import time
from collections.abc import Callable

import mqtt5

from airnook.gateways.device_cloud import DeviceMessage, MessageBatch
from airnook.gateways.mqtt.connection import FIRST_ERROR_REASON_CODE, MqttConnection
from airnook.throttled_logging import log_throttled

logger = logging.getLogger(__name__)

SESSION_EXPIRY_SECONDS = 14 * 24 * 3600
RECONNECT_DELAY_SECONDS = 0.5
# A batch stops growing once it holds this many MQTT messages.
BATCH_MESSAGE_COUNT = 4000
# How long the first message of a batch waits for others to share its transaction.
BATCH_LINGER_SECONDS = 0.015
MARKER_INTERVAL_SECONDS = 1
MAX_LAG_SECONDS = 10
READ_TIMEOUT_SECONDS = 30


class MqttConsumer:
    """Measures its own lag with markers: timestamps that it publishes to itself.

    The broker queues a session's messages in order, so when a marker comes back, everything
    published before it has been received. Markers also keep the connection alive.
    """

    def __init__(
        self,
        url: str,
        client_id: str,
        topic_filters: list[mqtt5.TopicFilter],
        parse_packet: Callable[[mqtt5.PublishPacket], list[DeviceMessage]],
        prepare_session: Callable[[], None],
    ) -> None:
        """`prepare_session` runs before each connection attempt, and may raise `OSError`."""
        self.url = url
        self.client_id = client_id
        self.marker_topic = f"airnook/markers/{client_id}"
        self.topic_filters = [*topic_filters, build_topic_filter(self.marker_topic)]
        self.parse_packet = parse_packet
        self.prepare_session = prepare_session
        self.connection: MqttConnection | None = None
        self.messages: list[DeviceMessage] = []
        self.packet_ids: list[int] = []
        # Monotonic times.
        self.next_marker_time = 0.0
        self.read_deadline = 0.0
        # The Unix time in the last marker that came back.
        self.received_marker_time = 0.0

    def receive_batch(self, timeout_seconds: float) -> MessageBatch:
        """Return the unacknowledged batch if there is one, and otherwise the next batch."""
        if not self.messages:
            try:
                self.fill_batch(self.connection or self.connect(), timeout_seconds)
            except OSError as error:
                self.handle_connection_error(error)
                time.sleep(min(timeout_seconds, RECONNECT_DELAY_SECONDS))
        if not self.messages:
            self.acknowledge_batch()
        lag_seconds = time.time() - self.received_marker_time
        is_caught_up = self.connection is not None and lag_seconds <= MAX_LAG_SECONDS
        return MessageBatch(self.messages, is_caught_up)

    def acknowledge_batch(self) -> None:
        packet_ids, self.packet_ids, self.messages = self.packet_ids, [], []
        if self.connection and packet_ids:
            try:
                self.connection.send_packets(map(mqtt5.PubAckPacket, packet_ids))
            except OSError as error:
                self.handle_connection_error(error)

    def close(self) -> None:
        """Disconnect. The broker sends the unacknowledged messages again on the next connection."""
        if self.connection:
            self.connection.close()
        self.connection = None
        self.packet_ids = []
        self.received_marker_time = 0

    def handle_connection_error(self, error: OSError) -> None:
        log_throttled(logger, "MQTT connection failed, retrying: %s", error)
        self.close()

    def connect(self) -> MqttConnection:
        self.prepare_session()
        self.connection = MqttConnection(self.url, self.client_id, SESSION_EXPIRY_SECONDS)
        self.connection.subscribe(self.topic_filters)
        self.next_marker_time = time.monotonic()
        self.read_deadline = time.monotonic() + READ_TIMEOUT_SECONDS
        logger.info("Subscribed to the MQTT broker")
        return self.connection

    def fill_batch(self, connection: MqttConnection, timeout_seconds: float) -> None:
        if time.monotonic() >= self.next_marker_time:
            self.next_marker_time = time.monotonic() + MARKER_INTERVAL_SECONDS
            payload = str(time.time()).encode()
            connection.send_packets([connection.build_publish_packet(self.marker_topic, payload)])

        packets = connection.receive_packets(timeout_seconds)
        if not packets:
            if time.monotonic() > self.read_deadline:
                raise TimeoutError(f"The broker sent nothing for {READ_TIMEOUT_SECONDS} s")
            return
        self.read_deadline = time.monotonic() + READ_TIMEOUT_SECONDS

        linger_deadline = time.monotonic() + BATCH_LINGER_SECONDS
        packet_count = 0
        while packets:
            self.add_packets(packets)
            packet_count += len(packets)
            if packet_count >= BATCH_MESSAGE_COUNT:
                return
            time.sleep(max(0, linger_deadline - time.monotonic()))
            packets = connection.receive_packets(timeout_seconds=0)

    def add_packets(self, packets: list[mqtt5.Packet]) -> None:
        for packet in packets:
            if type(packet) is mqtt5.PublishPacket:
                if packet_id := packet.packet_id:
                    self.packet_ids.append(packet_id)
                if packet.topic == self.marker_topic:
                    self.received_marker_time = float(packet.payload)
                else:
                    self.messages += self.parse_packet(packet)
            elif type(packet) is mqtt5.PubAckPacket:
                if int(packet.reason_code) >= FIRST_ERROR_REASON_CODE:
                    log_throttled(
                        logger, "Offline detection is paused: the ACL must allow airnook/markers/+"
                    )
            elif type(packet) is mqtt5.DisconnectPacket:
                raise ConnectionError(f"The broker disconnected: {packet.reason_code!r}")


def build_topic_filter(pattern: str) -> mqtt5.TopicFilter:
    """Return a QoS 1 filter on which only the broker's replays carry the retain flag."""
    return mqtt5.TopicFilter(pattern, max_qos=mqtt5.QoS.AT_LEAST_ONCE, retain_as_published=False)
