from datetime import datetime
from uuid import UUID

from airnook.api.schemas import Schema
from airnook.runs.models import Run, RunStatus, StepStatus


class RunResultOut(Schema):
    device_id: UUID
    device_name: str
    status: StepStatus


class RunOut(Schema):
    """A scenario run or, with a null `scenarioId`, a group action.

    `results` holds the actions that have ended, out of `actionCount`.
    """

    id: UUID
    scenario_id: UUID | None
    name: str
    automatic: bool
    status: RunStatus
    started_at: datetime
    action_count: int
    results: list[RunResultOut]


def serialize_run(run: Run) -> RunOut:
    return RunOut(
        id=run.id,
        scenario_id=run.scenario_id,
        name=run.name,
        automatic=run.automatic,
        status=run.status,
        started_at=run.started_at,
        action_count=len(run.steps),
        results=[
            RunResultOut(device_id=step.device_id, device_name=step.device.name, status=step.status)
            for step in run.steps
            if step.status
        ],
    )
