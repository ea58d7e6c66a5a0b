from uuid import UUID

from apiflask import APIBlueprint

from airnook.accounts.authentication import get_current_user
from airnook.alarms.schemas import AlarmRuleIn, AlarmRuleListOut, AlarmRuleOut
from airnook.alarms.service import list_rules, save_rule
from airnook.clock import get_current_time
from airnook.database import commit_transaction
from airnook.devices.access import get_owned_device

blueprint = APIBlueprint("alarms", __name__)


@blueprint.get("/devices/<uuid:device_id>/alarm-rules")
@blueprint.output(AlarmRuleListOut)
def list_alarm_rules(device_id: UUID) -> AlarmRuleListOut:
    """List the alarm rule of each metric that the device reports. Owner only."""
    device = get_owned_device(get_current_user(), device_id)
    return AlarmRuleListOut([AlarmRuleOut.model_validate(rule) for rule in list_rules(device)])


@blueprint.post("/devices/<uuid:device_id>/alarm-rules")
@blueprint.input(AlarmRuleIn)
@blueprint.output(AlarmRuleOut)
def save_alarm_rule(device_id: UUID, json_data: AlarmRuleIn) -> AlarmRuleOut:
    """Replace the alarm rule of one metric. Owner only."""
    device = get_owned_device(get_current_user(), device_id)
    rule = save_rule(device, json_data, get_current_time())
    commit_transaction()
    return AlarmRuleOut.model_validate(rule)
