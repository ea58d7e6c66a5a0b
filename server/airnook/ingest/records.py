"""The rows that every report needs, as plain records.

They travel to and from PostgreSQL as one JSON document, which msgspec converts in native code.
Result rows and ORM instances, converted value by value, cost several times as much.
"""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

import msgspec
import sqlalchemy as sa
from msgspec import Struct

from airnook.alarms.evaluation import AlarmState
from airnook.database import db
from airnook.devices.capabilities import DeviceKind, Mode
from airnook.gateways.device_cloud import DeviceAddress, DeviceProtocol
from airnook.metrics.definitions import Direction, Metric


class StateRecord(Struct, gc=False):
    """A `DeviceState` row."""

    device_id: UUID
    last_seen_at: datetime | None
    last_report_at: datetime | None
    state_reported_at: datetime | None
    power: bool | None
    mode: Mode | None
    fan_speed: int | None
    wearing: bool | None
    running_since: datetime | None
    running_hours: float
    latest_readings: dict[Metric, tuple[float, float]]
    usage_counters: dict[str, float]
    offline_alerted: bool
    partition_index: int


class RuleRecord(Struct, gc=False):
    """An enabled `AlarmRule` row."""

    id: UUID
    scenario_id: UUID | None
    metric: Metric
    threshold: float
    direction: Direction
    consecutive_count: int
    active: bool
    last_fired_at: datetime | None
    peak_value: float | None

    def get_state(self) -> AlarmState:
        return AlarmState(self.consecutive_count, self.active, self.last_fired_at, self.peak_value)

    def set_state(self, state: AlarmState) -> None:
        self.consecutive_count, self.active = state.consecutive_count, state.active
        self.last_fired_at, self.peak_value = state.last_fired_at, state.peak_value


class DeviceRecord(Struct, gc=False):
    series_id: int
    protocol: DeviceProtocol
    serial: str
    kind: DeviceKind
    state: StateRecord
    rules: list[RuleRecord]


# The lock of `devices.locking`. It is a statement of its own, because one that has waited for a
# lock still sees the joined rows as they were before.
LOCK_DEVICES = sa.text("""
    SELECT CAST(array_agg(id) AS text) FROM (
        SELECT id FROM devices
        WHERE serial = ANY(ARRAY(SELECT json_array_elements_text(CAST(:serials AS json))))
        ORDER BY series_id FOR NO KEY UPDATE
    ) AS locked
""")
SELECT_DEVICES = sa.text("""
    SELECT CAST(json_agg(device) AS text) FROM (
        SELECT series_id, protocol, serial, kind, state, ARRAY(
            SELECT rule FROM alarm_rules AS rule WHERE rule.device_id = devices.id AND rule.enabled
        ) AS rules
        FROM devices JOIN device_states AS state ON state.device_id = devices.id
        WHERE devices.id = ANY(CAST(:ids AS uuid[]))
    ) AS device
""")


def build_update_statement(table: str, key: str, columns: Sequence[str]) -> sa.TextClause:
    assignments = ", ".join(f"{column} = record.{column}" for column in columns if column != key)
    return sa.text(f"""
        UPDATE {table} SET {assignments}
        FROM json_populate_recordset(CAST(NULL AS {table}), CAST(:records AS json)) AS record
        WHERE {table}.{key} = record.{key}
    """)


UPDATE_STATES = build_update_statement("device_states", "device_id", StateRecord.__struct_fields__)
UPDATE_RULE_STATES = build_update_statement("alarm_rules", "id", AlarmState.__struct_fields__)


def lock_device_records(serials: Collection[str]) -> dict[DeviceAddress, DeviceRecord]:
    ids = db.session.scalar(LOCK_DEVICES, {"serials": msgspec.json.encode(serials).decode()})
    if ids is None:
        return {}
    document = db.session.scalars(SELECT_DEVICES, {"ids": ids}).one()
    devices = msgspec.json.decode(document, type=list[DeviceRecord])
    return {DeviceAddress(device.protocol, device.serial): device for device in devices}


def update_rows(statement: sa.TextClause, records: Sequence[Struct]) -> None:
    if records:
        db.session.execute(statement, {"records": msgspec.json.encode(records).decode()})
