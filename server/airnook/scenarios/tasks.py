from airnook.clock import get_current_time
from airnook.database import commit_transaction
from airnook.jobs import register_periodic_job
from airnook.scenarios.schedule import start_due_scenarios


@register_periodic_job(seconds=2)
def run_time_triggers() -> None:
    start_due_scenarios(get_current_time())
    commit_transaction()
