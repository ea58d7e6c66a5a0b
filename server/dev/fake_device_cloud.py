"""A device cloud in Redis, shared by the server's processes, the simulator and the commands."""

import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import cast

import msgspec
import redis

from airnook.devices.serials import normalize_serial
from airnook.gateways.device_cloud import (
    DeviceAddress,
    DeviceCommand,
    DeviceDescription,
    DeviceMessage,
    DeviceReport,
    MessageBatch,
)
from airnook.settings import Settings
from dev.device_models import SimulatedDevice

MAX_BATCH_SIZE = 2000
INGEST_TIMEOUT_SECONDS = 120


class DevCommandError(Exception):
    """A dev command cannot be carried out; the message says why."""


class Envelope(msgspec.Struct, omit_defaults=True):
    description: DeviceDescription | None = None
    report: DeviceReport | None = None


def encode_message(message: DeviceMessage) -> bytes:
    if isinstance(message, DeviceReport):
        return msgspec.json.encode(Envelope(report=message))
    return msgspec.json.encode(Envelope(description=message))


def decode_message(data: bytes) -> DeviceMessage:
    envelope = msgspec.json.decode(data, type=Envelope)
    return cast(DeviceMessage, envelope.report or envelope.description)


class FakeDeviceCloud:
    """Implements `DeviceCloud` for the server, and the devices' side for the simulator."""

    def __init__(self, settings: Settings) -> None:
        self._redis = redis.Redis.from_url(settings.redis_url)
        prefix = f"{settings.redis_key_prefix}:fake-cloud"
        self._messages_key = f"{prefix}:messages"
        self._stored_count_key = f"{prefix}:stored-count"
        self._commands_key = f"{prefix}:commands"
        self._devices_key = f"{prefix}:devices"
        self._batch_size = 0

    def receive_batch(self, timeout_seconds: float) -> MessageBatch:
        key = self._messages_key
        # Moving the head onto itself waits for a message without removing it.
        self._redis.blmove(key, key, timeout_seconds, "LEFT", "LEFT")  # type: ignore[arg-type]
        items = cast(list[bytes], self._redis.lrange(key, 0, MAX_BATCH_SIZE - 1))
        self._batch_size = len(items)
        messages = [decode_message(item) for item in items]
        return MessageBatch(messages, is_caught_up=len(items) < MAX_BATCH_SIZE)

    def acknowledge_batch(self) -> None:
        with self._redis.pipeline() as pipeline:
            pipeline.ltrim(self._messages_key, self._batch_size, -1)
            pipeline.incrby(self._stored_count_key, self._batch_size)
            pipeline.execute()
        self._batch_size = 0

    def claim_device(self, address: DeviceAddress) -> None:
        """Simulated devices report whether or not they are claimed."""

    def request_reports(self, addresses: Sequence[DeviceAddress]) -> None:
        """No simulated device requires polling."""

    def send_command(self, address: DeviceAddress, command: DeviceCommand) -> None:
        self._redis.rpush(self._commands_key, msgspec.json.encode((address.serial, command)))

    def receive_command(self, timeout_seconds: float) -> tuple[str, DeviceCommand] | None:
        item = self._redis.blpop([self._commands_key], timeout_seconds)
        return msgspec.json.decode(item[1], type=tuple[str, DeviceCommand]) if item else None

    def publish_messages(self, messages: Sequence[DeviceMessage]) -> None:
        self._redis.rpush(self._messages_key, *map(encode_message, messages))

    def wait_for_ingest(self) -> None:
        """Block until ingest has stored every message that was published before this call."""
        with self._redis.pipeline() as pipeline:
            pipeline.incrby(self._stored_count_key, 0)
            pipeline.llen(self._messages_key)
            expected_count = sum(pipeline.execute())
        deadline = time.monotonic() + INGEST_TIMEOUT_SECONDS
        while self._redis.incrby(self._stored_count_key, 0) < expected_count:
            if time.monotonic() > deadline:
                raise DevCommandError("Ingest has not stored the messages. Is `npm run dev` on?")
            time.sleep(0.02)

    def list_devices(self) -> list[SimulatedDevice]:
        items = self._redis.hvals(self._devices_key)
        devices = [msgspec.json.decode(item, type=SimulatedDevice) for item in items]
        return sorted(devices, key=lambda device: device.serial)

    def add_device(self, device: SimulatedDevice) -> bool:
        """Store `device`; return False, changing nothing, if its serial exists."""
        serial = normalize_serial(device.serial)
        return bool(self._redis.hsetnx(self._devices_key, serial, msgspec.json.encode(device)))

    @contextmanager
    def edit_device(self, serial: str) -> Iterator[SimulatedDevice]:
        """Yield the device under a lock, and store its changes."""
        field = normalize_serial(serial)
        with self._redis.lock(f"{self._devices_key}:{field}", timeout=30, sleep=0.01):
            data = self._redis.hget(self._devices_key, field)
            if data is None:
                raise DevCommandError(f"No simulated device has serial={serial!r}.")
            device = msgspec.json.decode(data, type=SimulatedDevice)
            yield device
            self._redis.hset(self._devices_key, field, msgspec.json.encode(device))
