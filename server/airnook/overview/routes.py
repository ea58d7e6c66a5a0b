from uuid import UUID

from apiflask import APIBlueprint

from airnook.accounts.authentication import get_current_user
from airnook.clock import get_current_time
from airnook.homes.access import get_accessible_home
from airnook.overview.schemas import OverviewOut
from airnook.overview.service import build_overview

blueprint = APIBlueprint("overview", __name__)


@blueprint.get("/homes/<uuid:home_id>/overview")
@blueprint.output(OverviewOut)
def get_overview(home_id: UUID) -> OverviewOut:
    """Get everything that the Home screen shows."""
    user = get_current_user()
    return build_overview(user, get_accessible_home(user, home_id), get_current_time())
