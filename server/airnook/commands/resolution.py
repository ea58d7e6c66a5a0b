"""Moves pending commands to done or failed."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import sqlalchemy as sa

from airnook.commands.models import Command, CommandSource, CommandStatus
from airnook.commands.schemas import CommandOut
from airnook.commands.service import COMMAND_TIMEOUT
from airnook.database import db
from airnook.devices.capabilities import CommandName, Mode
from airnook.gateways.device_cloud import DeviceReport, ReportedState
from airnook.jobs import enqueue_job
from airnook.realtime.events import queue_device_events


def is_satisfied_by_state(command: Command, state: ReportedState) -> bool:
    match command.command:
        case CommandName.POWER:
            return state.power == (command.value == "true")
        case CommandName.MODE:
            return state.mode == command.value
        case CommandName.FAN_SPEED:
            return state.fan_speed == int(command.value) and state.mode in (Mode.MANUAL, None)


def is_confirmed_by_report(command: Command, report: DeviceReport) -> bool:
    if report.received_at > command.sent_at + COMMAND_TIMEOUT:
        return False
    if report.confirms_by_state and report.state and report.received_at >= command.sent_at:
        return is_satisfied_by_state(command, report.state)
    return report.command_id == command.id


def select_pending_commands() -> sa.Select[Command]:
    return (
        sa.select(Command)
        .where(Command.status == CommandStatus.PENDING)
        .order_by(Command.id)
        .with_for_update(key_share=True)
    )


def resolve_commands(commands: Sequence[Command], status: CommandStatus) -> None:
    for command in commands:
        command.status = status
    queue_device_events(
        "command", [(command.device_id, CommandOut.model_validate(command)) for command in commands]
    )
    if any(command.source is not CommandSource.USER for command in commands):
        enqueue_job("advance_runs")


def confirm_commands(reports: Sequence[tuple[UUID, DeviceReport]]) -> None:
    """Mark as done the pending commands that the `(device_id, report)` pairs confirm."""
    confirmations = defaultdict(list)
    for device_id, report in reports:
        confirmations[device_id].append(report)
    if not confirmations:
        return
    commands = db.session.scalars(
        select_pending_commands().where(Command.device_id.in_(confirmations))
    )
    confirmed_commands = [
        command
        for command in commands
        if any(
            is_confirmed_by_report(command, report) for report in confirmations[command.device_id]
        )
    ]
    resolve_commands(confirmed_commands, CommandStatus.DONE)


def fail_expired_commands(now: datetime, *conditions: sa.ColumnElement[bool]) -> None:
    statement = select_pending_commands().where(
        Command.sent_at <= now - COMMAND_TIMEOUT, *conditions
    )
    resolve_commands(db.session.scalars(statement).all(), CommandStatus.FAILED)
