from airnook.clock import get_current_time
from airnook.commands.resolution import fail_expired_commands
from airnook.database import commit_transaction
from airnook.jobs import register_periodic_job


@register_periodic_job(seconds=1)
def expire_commands() -> None:
    fail_expired_commands(get_current_time())
    commit_transaction()
