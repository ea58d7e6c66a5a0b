from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from airnook.accounts.authentication import get_current_user
from airnook.clock import get_current_time
from airnook.database import commit_transaction
from airnook.homes.schemas import HomeFilterQuery
from airnook.runs.schemas import RunOut, serialize_run
from airnook.scenarios import serialization, service
from airnook.scenarios.schemas import ScenarioIn, ScenarioListOut, ScenarioOut, ScenarioPatch

blueprint = APIBlueprint("scenarios", __name__)


@blueprint.get("/scenarios")
@blueprint.input(HomeFilterQuery, location="query", arg_name="query")
@blueprint.output(ScenarioListOut)
def list_scenarios(query: HomeFilterQuery) -> ScenarioListOut:
    return ScenarioListOut(serialization.list_scenarios(get_current_user(), query.home_id))


@blueprint.post("/scenarios")
@blueprint.input(ScenarioIn, arg_name="body")
@blueprint.output(ScenarioOut, status_code=201)
def create_scenario(body: ScenarioIn) -> ScenarioOut:
    scenario = service.create_scenario(get_current_user(), body, get_current_time())
    commit_transaction()
    return serialization.serialize_scenarios([scenario])[0]


@blueprint.put("/scenarios/<uuid:scenario_id>")
@blueprint.input(ScenarioIn, arg_name="body")
@blueprint.output(ScenarioOut)
def replace_scenario(scenario_id: UUID, body: ScenarioIn) -> ScenarioOut:
    user = get_current_user()
    scenario = service.lock_owned_scenario(user, scenario_id)
    service.save_scenario(user, scenario, body, get_current_time())
    commit_transaction()
    return serialization.serialize_scenarios([scenario])[0]


@blueprint.patch("/scenarios/<uuid:scenario_id>")
@blueprint.input(ScenarioPatch, arg_name="body")
@blueprint.output(ScenarioOut)
def set_scenario_enabled(scenario_id: UUID, body: ScenarioPatch) -> ScenarioOut:
    scenario = service.lock_owned_scenario(get_current_user(), scenario_id)
    service.set_scenario_enabled(scenario, body.enabled, get_current_time())
    commit_transaction()
    return serialization.serialize_scenarios([scenario])[0]


@blueprint.delete("/scenarios/<uuid:scenario_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_scenario(scenario_id: UUID) -> str:
    service.delete_scenario(service.lock_owned_scenario(get_current_user(), scenario_id))
    commit_transaction()
    return ""


@blueprint.post("/scenarios/<uuid:scenario_id>/runs")
@blueprint.output(RunOut, status_code=201)
def run_scenario(scenario_id: UUID) -> RunOut:
    """Run a scenario now, enabled or not. While it is running, this returns that run."""
    scenario = service.lock_owned_scenario(get_current_user(), scenario_id)
    run = service.start_manual_run(scenario, get_current_time())
    commit_transaction()
    return serialize_run(run)
