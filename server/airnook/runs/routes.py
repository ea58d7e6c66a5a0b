from uuid import UUID

from apiflask import APIBlueprint

from airnook.accounts.authentication import get_current_user
from airnook.api.errors import NotFoundError
from airnook.database import db
from airnook.runs.models import Run
from airnook.runs.schemas import RunOut, serialize_run

blueprint = APIBlueprint("runs", __name__)


@blueprint.get("/scenario-runs/<uuid:run_id>")
@blueprint.output(RunOut)
def get_run(run_id: UUID) -> RunOut:
    """Get the progress of a scenario run or a group action."""
    run = db.session.get(Run, run_id)
    if run is None or run.owner_id != get_current_user().id:
        raise NotFoundError("run")
    return serialize_run(run)
