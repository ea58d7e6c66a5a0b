from collections.abc import Sequence
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import joinedload, selectinload

from airnook.accounts.models import User
from airnook.database import db
from airnook.homes.models import Home
from airnook.runs.models import Run
from airnook.runs.schemas import RunOut, serialize_run
from airnook.scenarios.models import Scenario
from airnook.scenarios.schemas import ScenarioOut


def get_last_runs(scenarios: Sequence[Scenario]) -> dict[UUID | None, RunOut]:
    last_run_id = (
        sa.select(Run.id)
        .where(Run.scenario_id == Scenario.id)
        .order_by(Run.started_at.desc())
        .limit(1)
        .correlate(Scenario)
        .scalar_subquery()
    )
    last_run_ids = sa.select(last_run_id).where(
        Scenario.id.in_([scenario.id for scenario in scenarios])
    )
    runs = db.session.scalars(sa.select(Run).where(Run.id.in_(last_run_ids)))
    return {run.scenario_id: serialize_run(run) for run in runs}


def serialize_scenarios(scenarios: Sequence[Scenario]) -> list[ScenarioOut]:
    last_runs = get_last_runs(scenarios)

    def serialize_scenario(scenario: Scenario) -> ScenarioOut:
        rule = scenario.trigger_rule
        return ScenarioOut(
            id=scenario.id,
            home_id=scenario.home_id,
            name=scenario.name,
            icon=scenario.icon,
            enabled=scenario.enabled,
            trigger_type=scenario.trigger_type,
            time=scenario.time,
            weekdays=scenario.weekdays,
            trigger_device_id=rule and rule.device_id,
            trigger_metric=rule and rule.metric,
            trigger_threshold=rule and rule.threshold,
            trigger_direction=rule and rule.direction,
            actions=scenario.actions,
            next_run_at=scenario.next_run_at,
            last_run=last_runs.get(scenario.id),
        )

    return [serialize_scenario(scenario) for scenario in scenarios]


def list_scenarios(user: User, home_id: UUID | None) -> list[ScenarioOut]:
    statement = (
        sa.select(Scenario)
        .where(Scenario.home.has(Home.owner_id == user.id))
        .options(selectinload(Scenario.actions), joinedload(Scenario.trigger_rule))
        .order_by(Scenario.created_at, Scenario.name)
    )
    if home_id:
        statement = statement.where(Scenario.home_id == home_id)
    return serialize_scenarios(db.session.scalars(statement).all())
