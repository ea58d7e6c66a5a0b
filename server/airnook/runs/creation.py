"""Stores new runs. `runs.execution` carries them out."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import selectinload

from airnook.commands.models import CommandSource
from airnook.database import db
from airnook.jobs import enqueue_job
from airnook.runs.models import Run, RunStep
from airnook.scenarios.models import Scenario


def create_scenario_run(scenario: Scenario, now: datetime, *, automatic: bool) -> Run:
    run = Run(
        owner_id=scenario.home.owner_id,
        scenario_id=scenario.id,
        source=CommandSource.SCENARIO,
        name=scenario.name,
        automatic=automatic,
        started_at=now,
        steps=[
            RunStep(
                index=action.index,
                device_id=action.device_id,
                command=action.command,
                value=action.value,
            )
            for action in scenario.actions
        ],
    )
    db.session.add(run)
    return run


def start_triggered_scenarios(scenario_ids: Collection[UUID], now: datetime) -> None:
    """Store an automatic run of each scenario; a worker executes it after the commit."""
    if not scenario_ids:
        return
    for scenario in db.session.scalars(
        sa.select(Scenario)
        .where(Scenario.id.in_(scenario_ids))
        .options(selectinload(Scenario.actions))
    ).all():
        create_scenario_run(scenario, now, automatic=True)
    enqueue_job("advance_runs")
