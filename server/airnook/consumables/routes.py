from uuid import UUID

from apiflask import APIBlueprint

from airnook.accounts.authentication import get_current_user
from airnook.clock import get_current_time
from airnook.consumables.schemas import ConsumableOut, ConsumablePatch
from airnook.consumables.service import (
    lock_accessible_consumable,
    replace_consumable,
    serialize_consumable,
    set_buy_url,
)
from airnook.database import commit_transaction
from airnook.devices.access import require_owner

blueprint = APIBlueprint("consumables", __name__)


@blueprint.post("/consumables/<uuid:consumable_id>/replacement")
@blueprint.output(ConsumableOut)
def mark_consumable_replaced(consumable_id: UUID) -> ConsumableOut:
    """Reset a consumable to 100 % and clear its warnings."""
    now = get_current_time()
    consumable, device = lock_accessible_consumable(get_current_user(), consumable_id)
    replace_consumable(consumable, now)
    response = serialize_consumable(consumable, device, now)
    commit_transaction()
    return response


@blueprint.patch("/consumables/<uuid:consumable_id>")
@blueprint.input(ConsumablePatch)
@blueprint.output(ConsumableOut)
def update_consumable(consumable_id: UUID, json_data: ConsumablePatch) -> ConsumableOut:
    """Set the address that Buy opens. Owner only."""
    user = get_current_user()
    consumable, device = lock_accessible_consumable(user, consumable_id)
    require_owner(user, device.owner_id)
    set_buy_url(consumable, json_data.buy_url)
    response = serialize_consumable(consumable, device, get_current_time())
    commit_transaction()
    return response
