"""A blocking MQTT 5 connection. The `mqtt5` library encodes and decodes the packets."""

import socket
import ssl
from collections.abc import Iterable, Sequence
from contextlib import suppress
from typing import Self, TypeVar
from urllib.parse import unquote, unquote_to_bytes, urlsplit

import mqtt5

DEFAULT_PORTS = {"mqtt": 1883, "mqtts": 8883}
RESPONSE_TIMEOUT_SECONDS = 5
KEEP_ALIVE_SECONDS = 60
READ_SIZE_BYTES = 128 * 1024
# Unacknowledged messages that the broker may send: enough to hold the next batch ready.
RECEIVE_MAXIMUM = 10_000
# MQTT reason codes from this value on are refusals.
FIRST_ERROR_REASON_CODE = 128

PacketType = TypeVar("PacketType", bound=mqtt5.Packet)


class MqttConnection:
    """Every failure is an `OSError`, after which the connection must be closed."""

    def __init__(self, url: str, client_id: str = "", session_expiry_seconds: int = 0) -> None:
        """Connect to `url`. A `client_id` resumes its session; without one the session is new."""
        parts = urlsplit(url)
        self.unparsed_bytes = b""
        self.unread_packets: list[mqtt5.Packet] = []
        self.last_packet_id = 0
        self.socket = socket.create_connection(
            (parts.hostname, parts.port or DEFAULT_PORTS[parts.scheme]), RESPONSE_TIMEOUT_SECONDS
        )
        connect_packet = mqtt5.ConnectPacket(
            client_id,
            username=unquote(parts.username) if parts.username else None,
            password=unquote_to_bytes(parts.password) if parts.password else None,
            clean_start=not client_id,
            keep_alive=KEEP_ALIVE_SECONDS,
            session_expiry_interval=session_expiry_seconds,
            receive_max=RECEIVE_MAXIMUM,
        )
        try:
            self.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            if parts.scheme == "mqtts":
                context = ssl.create_default_context()
                self.socket = context.wrap_socket(self.socket, server_hostname=parts.hostname)
            self.send_packets([connect_packet])
            response = self.wait_for_packet(mqtt5.ConnAckPacket)
            require_success("CONNECT", response.reason_code)
        except OSError:
            self.socket.close()
            raise
        self.send_maximum = response.receive_max

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.close()

    def close(self) -> None:
        with suppress(OSError):
            self.send_packets([mqtt5.DisconnectPacket()])
        self.socket.close()

    def send_packets(self, packets: Iterable[mqtt5.Packet]) -> None:
        self.socket.settimeout(RESPONSE_TIMEOUT_SECONDS)
        self.socket.sendall(b"".join([packet.write() for packet in packets]))

    def receive_packets(self, timeout_seconds: float) -> list[mqtt5.Packet]:
        """Return the next packets in order, or none if no byte arrives within the timeout."""
        packets, self.unread_packets = self.unread_packets, []
        return packets or self.read_packets(timeout_seconds)

    def read_packets(self, timeout_seconds: float) -> list[mqtt5.Packet]:
        self.socket.settimeout(timeout_seconds)
        packets: list[mqtt5.Packet] = []
        while not packets:
            try:
                data = self.socket.recv(READ_SIZE_BYTES)
            except (TimeoutError, BlockingIOError, ssl.SSLWantReadError):
                break
            if not data:
                raise ConnectionError("The broker closed the connection")
            packets, self.unparsed_bytes = decode_packets(self.unparsed_bytes + data)
        return packets

    def wait_for_packet(self, packet_type: type[PacketType]) -> PacketType:
        """Return the first packet of `packet_type`, and keep the others for `receive_packets`."""
        while True:
            for index, packet in enumerate(self.unread_packets):
                if isinstance(packet, packet_type):
                    del self.unread_packets[index]
                    return packet
            packets = self.read_packets(RESPONSE_TIMEOUT_SECONDS)
            if not packets:
                raise TimeoutError(f"The broker sent no {packet_type.__name__}")
            self.unread_packets += packets

    def allocate_packet_id(self) -> int:
        self.last_packet_id = self.last_packet_id % 0xFFFF + 1
        return self.last_packet_id

    def subscribe(self, topic_filters: list[mqtt5.TopicFilter]) -> None:
        self.send_packets([mqtt5.SubscribePacket(self.allocate_packet_id(), topic_filters)])
        for reason_code in self.wait_for_packet(mqtt5.SubAckPacket).reason_codes:
            require_success("SUBSCRIBE", reason_code)

    def build_publish_packet(
        self, topic: str, payload: bytes, expiry_seconds: int | None = None, retain: bool = False
    ) -> mqtt5.PublishPacket:
        return mqtt5.PublishPacket(
            topic,
            payload,
            qos=mqtt5.QoS.AT_LEAST_ONCE,
            retain=retain,
            packet_id=self.allocate_packet_id(),
            message_expiry_interval=expiry_seconds,
        )

    def publish_messages(
        self,
        messages: Sequence[tuple[str, bytes]],
        expiry_seconds: int | None = None,
        retain: bool = False,
    ) -> None:
        """Publish `(topic, payload)` pairs at QoS 1 and wait until the broker has accepted them."""
        for start_index in range(0, len(messages), self.send_maximum):
            window = messages[start_index : start_index + self.send_maximum]
            self.send_packets(
                self.build_publish_packet(topic, payload, expiry_seconds, retain)
                for topic, payload in window
            )
            for _ in window:
                require_success("PUBLISH", self.wait_for_packet(mqtt5.PubAckPacket).reason_code)

    def fetch_retained_payload(self, topic: str) -> bytes | None:
        """Return the retained message of `topic`. The connection must have no subscription yet."""
        self.subscribe([mqtt5.TopicFilter(topic, max_qos=mqtt5.QoS.AT_MOST_ONCE)])
        # The broker answers in order, so a retained message arrives before the ping's response.
        self.send_packets([mqtt5.PingReqPacket()])
        self.wait_for_packet(mqtt5.PingRespPacket)
        packets = reversed(self.unread_packets)
        return next((item.payload for item in packets if type(item) is mqtt5.PublishPacket), None)


def require_success(
    request_name: str,
    reason_code: mqtt5.ConnAckReasonCode | mqtt5.SubAckReasonCode | mqtt5.PubAckReasonCode,
) -> None:
    if int(reason_code) >= FIRST_ERROR_REASON_CODE:
        raise ConnectionError(f"The broker refused {request_name}: {reason_code!r}")


def decode_packets(data: bytes) -> tuple[list[mqtt5.Packet], bytes]:
    """Return the complete packets at the start of `data`, and the bytes after them."""
    view = memoryview(data)
    packets: list[mqtt5.Packet] = []
    offset = 0
    while True:
        try:
            packet, byte_count = mqtt5.read(view[offset:])
        except IndexError:
            return packets, data[offset:]
        except ValueError as error:
            raise ConnectionError(f"The broker sent a malformed packet: {error}") from error
        packets.append(packet)
        offset += byte_count
