"""Advances runs. All progress is in the database, so any worker can continue any run."""

from datetime import datetime, timedelta

from airnook.commands.models import Command, CommandSource, CommandStatus
from airnook.commands.service import dispatch_command, is_command_supported
from airnook.database import db
from airnook.devices.status import is_online
from airnook.realtime.events import queue_user_events
from airnook.runs.models import Run, RunStatus, RunStep, StepStatus
from airnook.runs.schemas import serialize_run

# Longer than the slowest possible run. After an outage, older runs send nothing more.
RUN_TIMEOUT = timedelta(minutes=30)

STEP_STATUS_BY_COMMAND_STATUS = {
    CommandStatus.PENDING: None,
    CommandStatus.DONE: StepStatus.DONE,
    CommandStatus.FAILED: StepStatus.FAILED,
}


def advance_step(run: Run, step: RunStep, now: datetime) -> StepStatus | None:
    """Send the step's command if it has none; return its result, or None while it is pending."""
    if step.sent_command:
        return STEP_STATUS_BY_COMMAND_STATUS[step.sent_command.status]
    if now - run.started_at > RUN_TIMEOUT:
        return StepStatus.FAILED
    if not is_command_supported(step.device, step.command, step.value):
        return StepStatus.UNSUPPORTED
    if not is_online(step.device, now):
        return StepStatus.OFFLINE
    step.sent_command = Command(
        device_id=step.device_id,
        command=step.command,
        value=step.value,
        sent_at=now,
        source=run.source,
        source_name=run.name,
    )
    db.session.flush()
    dispatch_command(step.device, step.sent_command)
    return None


def advance_run(run: Run, now: datetime) -> None:
    """Take `run` as far as it can go. The caller has created it or holds its row lock."""
    db.session.flush()
    previous_progress = serialize_run(run)
    for step in run.steps:
        step.status = step.status or advance_step(run, step, now)
        if step.status is None and run.source is CommandSource.SCENARIO:
            break
    if all(step.status for step in run.steps):
        run.status = RunStatus.FINISHED
    if (progress := serialize_run(run)) != previous_progress:
        queue_user_events("scenarioRun", [(run.owner_id, progress)])
