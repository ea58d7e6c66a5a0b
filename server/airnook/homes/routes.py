from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from airnook.accounts.authentication import get_current_user
from airnook.clock import get_current_time
from airnook.database import commit_transaction, db
from airnook.homes import service
from airnook.homes.access import get_owned_home, select_accessible_homes
from airnook.homes.schemas import (
    HomeIn,
    HomeListOut,
    HomeOut,
    HomePatch,
    LoweredLimitsOut,
    TimeZoneListOut,
)
from airnook.homes.time_zones import list_regional_time_zones

blueprint = APIBlueprint("homes", __name__)


@blueprint.get("/homes")
@blueprint.output(HomeListOut)
def list_homes() -> HomeListOut:
    """List the caller's own homes, then the homes of devices shared with them."""
    user = get_current_user()
    device_counts = service.count_devices_by_home(user)
    homes = db.session.scalars(select_accessible_homes(user))
    return HomeListOut(
        [service.serialize_home(user, home, device_counts.get(home.id, 0)) for home in homes]
    )


@blueprint.post("/homes")
@blueprint.input(HomeIn, arg_name="body")
@blueprint.output(HomeOut, status_code=201)
def create_home(body: HomeIn) -> HomeOut:
    user = get_current_user()
    home = service.create_home(user, body, get_current_time())
    commit_transaction()
    return service.serialize_home(user, home, device_count=0)


@blueprint.patch("/homes/<uuid:home_id>")
@blueprint.input(HomePatch, arg_name="body")
@blueprint.output(HomeOut)
def update_home(home_id: UUID, body: HomePatch) -> HomeOut:
    user = get_current_user()
    home = get_owned_home(user, home_id)
    service.update_home(home, body, get_current_time())
    commit_transaction()
    return service.serialize_home(user, home, service.count_devices_by_home(user).get(home.id, 0))


@blueprint.delete("/homes/<uuid:home_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_home(home_id: UUID) -> str:
    """Delete a home that has no devices, with its groups and scenarios."""
    service.delete_home(get_owned_home(get_current_user(), home_id))
    commit_transaction()
    return ""


@blueprint.post("/homes/<uuid:home_id>/sensitive-limits")
@blueprint.output(LoweredLimitsOut)
def lower_pm25_limits(home_id: UUID) -> LoweredLimitsOut:
    """Lower every PM2.5 alarm limit in the home to the sensitive bands' Poor limit."""
    home = get_owned_home(get_current_user(), home_id)
    changed_rule_count = service.lower_pm25_limits(home, get_current_time())
    commit_transaction()
    return LoweredLimitsOut(changed_rule_count=changed_rule_count)


@blueprint.get("/time-zones")
@blueprint.output(TimeZoneListOut)
def list_time_zones() -> TimeZoneListOut:
    return TimeZoneListOut(list_regional_time_zones())
