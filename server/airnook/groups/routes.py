from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from airnook.accounts.authentication import get_current_user
from airnook.clock import get_current_time
from airnook.database import commit_transaction
from airnook.groups import service
from airnook.groups.schemas import GroupActionIn, GroupIn, GroupListOut, GroupOut, GroupPatch
from airnook.homes.access import get_owned_home
from airnook.homes.schemas import HomeFilterQuery
from airnook.runs.execution import advance_run
from airnook.runs.schemas import RunOut, serialize_run

blueprint = APIBlueprint("groups", __name__)


@blueprint.get("/groups")
@blueprint.input(HomeFilterQuery, location="query", arg_name="query")
@blueprint.output(GroupListOut)
def list_groups(query: HomeFilterQuery) -> GroupListOut:
    return GroupListOut(service.list_groups(get_current_user(), query.home_id))


@blueprint.post("/groups")
@blueprint.input(GroupIn, arg_name="body")
@blueprint.output(GroupOut, status_code=201)
def create_group(body: GroupIn) -> GroupOut:
    home = get_owned_home(get_current_user(), body.home_id)
    group = service.create_group(home, body, get_current_time())
    commit_transaction()
    return GroupOut.model_validate(group)


@blueprint.patch("/groups/<uuid:group_id>")
@blueprint.input(GroupPatch, arg_name="body")
@blueprint.output(GroupOut)
def update_group(group_id: UUID, body: GroupPatch) -> GroupOut:
    group = service.get_owned_group(get_current_user(), group_id)
    service.update_group(group, body)
    commit_transaction()
    return GroupOut.model_validate(group)


@blueprint.delete("/groups/<uuid:group_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_group(group_id: UUID) -> str:
    """Delete a group and ungroup its devices."""
    service.delete_group(service.get_owned_group(get_current_user(), group_id))
    commit_transaction()
    return ""


@blueprint.post("/groups/<uuid:group_id>/runs")
@blueprint.input(GroupActionIn, arg_name="body")
@blueprint.output(RunOut, status_code=201)
def run_group_action(group_id: UUID, body: GroupActionIn) -> RunOut:
    """Send one command to the whole group. Follow it like a scenario run."""
    now = get_current_time()
    run = service.create_group_run(service.get_owned_group(get_current_user(), group_id), body, now)
    advance_run(run, now)
    commit_transaction()
    return serialize_run(run)
