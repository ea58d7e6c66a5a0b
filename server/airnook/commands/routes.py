from uuid import UUID

from apiflask import APIBlueprint

from airnook.accounts.authentication import get_current_user
from airnook.api.pagination import PageQuery
from airnook.clock import get_current_time
from airnook.commands import service
from airnook.commands.activity import list_activity
from airnook.commands.models import Command
from airnook.commands.resolution import fail_expired_commands
from airnook.commands.schemas import ActivityPageOut, CommandIn, CommandOut
from airnook.database import commit_transaction
from airnook.devices.access import get_accessible_device

blueprint = APIBlueprint("commands", __name__)


@blueprint.post("/devices/<uuid:device_id>/commands")
@blueprint.input(CommandIn, arg_name="body")
@blueprint.output(CommandOut, status_code=201)
def send_command(device_id: UUID, body: CommandIn) -> CommandOut:
    """Send a command. Repeating an `id` returns that command and has no second effect."""
    user = get_current_user()
    device = get_accessible_device(user, device_id)
    command = service.send_user_command(user, device, body, get_current_time())
    commit_transaction()
    return CommandOut.model_validate(command)


@blueprint.get("/devices/<uuid:device_id>/commands")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ActivityPageOut)
def list_commands(device_id: UUID, query: PageQuery) -> ActivityPageOut:
    """List the device's commands, newest first, with who or what sent them."""
    user = get_current_user()
    return list_activity(user, get_accessible_device(user, device_id), query)


@blueprint.get("/commands/<uuid:command_id>")
@blueprint.output(CommandOut)
def get_command(command_id: UUID) -> CommandOut:
    command = service.get_accessible_command(get_current_user(), command_id)
    fail_expired_commands(get_current_time(), Command.id == command.id)
    commit_transaction()
    return CommandOut.model_validate(command)
