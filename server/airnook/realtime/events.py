"""Publishes socket events after the commit.

Recipients' sockets are read from the database at that moment, so a revoked member or a signed-out
phone receives nothing, whatever the state of Redis.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from enum import StrEnum
from typing import Literal
from uuid import UUID

import sqlalchemy as sa

from airnook.accounts.models import AuthSession
from airnook.api.schemas import Schema
from airnook.bulk import match_any
from airnook.database import db, run_after_commit
from airnook.devices.access import DEVICE_ACCESS
from airnook.realtime.server import socket_server

EventName = Literal[
    "alert", "command", "deviceRemoved", "deviceStatus", "resourcesChanged", "scenarioRun"
]


class Resource(StrEnum):
    ALARM_RULES = "alarmRules"
    ALERTS = "alerts"
    DEVICES = "devices"
    GROUPS = "groups"
    HOMES = "homes"
    SCENARIOS = "scenarios"
    SHARES = "shares"
    USER = "user"
    WEATHER = "weather"


class ResourcesChangedOut(Schema):
    """Tells the app to refetch `resources` and the home overview."""

    resources: list[Resource]


def group_socket_ids(statement: sa.Select[UUID, str | None]) -> dict[UUID, list[str]]:
    socket_ids = defaultdict(list)
    for key, socket_id in db.session.execute(statement.where(AuthSession.socket_id.is_not(None))):
        socket_ids[key].append(str(socket_id))
    return dict(socket_ids)


def get_user_socket_ids(user_ids: Collection[UUID]) -> dict[UUID, list[str]]:
    return group_socket_ids(
        sa.select(AuthSession.user_id, AuthSession.socket_id).where(
            match_any(AuthSession.user_id, user_ids)
        )
    )


def get_device_socket_ids(device_ids: Collection[UUID]) -> dict[UUID, list[str]]:
    """Return the open sockets of each device's owner and members; devices without are absent."""
    return group_socket_ids(
        sa.select(DEVICE_ACCESS.c.device_id, AuthSession.socket_id)
        .join(AuthSession, AuthSession.user_id == DEVICE_ACCESS.c.user_id)
        .where(match_any(DEVICE_ACCESS.c.device_id, device_ids))
    )


def emit_events(
    name: EventName, payloads: Sequence[tuple[UUID, Schema]], socket_ids: dict[UUID, list[str]]
) -> None:
    for key, payload in payloads:
        if key in socket_ids:
            data = payload.model_dump(mode="json")
            socket_server.emit(name, data, to=socket_ids[key])  # type: ignore[arg-type]


def queue_user_events(name: EventName, payloads: Sequence[tuple[UUID, Schema]]) -> None:
    """Send each `(user_id, payload)` after the commit."""
    if user_ids := {user_id for user_id, _ in payloads}:
        run_after_commit(lambda: emit_events(name, payloads, get_user_socket_ids(user_ids)))


def queue_device_events(name: EventName, payloads: Sequence[tuple[UUID, Schema]]) -> None:
    """Send each `(device_id, payload)` to the device's owner and members after the commit."""
    if device_ids := {device_id for device_id, _ in payloads}:
        run_after_commit(lambda: emit_events(name, payloads, get_device_socket_ids(device_ids)))


def queue_user_changes(user_ids: Collection[UUID], *resources: Resource) -> None:
    payload = ResourcesChangedOut(resources=list(resources))
    queue_user_events("resourcesChanged", [(user_id, payload) for user_id in set(user_ids)])


def queue_device_changes(device_id: UUID, *resources: Resource) -> None:
    payload = ResourcesChangedOut(resources=list(resources))
    queue_device_events("resourcesChanged", [(device_id, payload)])
