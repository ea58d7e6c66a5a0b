import sqlalchemy as sa

from airnook.clock import get_current_time
from airnook.database import commit_transaction, db
from airnook.jobs import register_periodic_job
from airnook.runs.execution import advance_run
from airnook.runs.models import Run, RunStatus, RunStep


@register_periodic_job(seconds=2)
def advance_runs() -> None:
    """Advance each run that is not waiting for a device. Also enqueued when a command ends."""
    is_running = Run.status == RunStatus.RUNNING
    is_waiting = Run.steps.any(RunStep.sent_command.has(status="pending"))
    run_ids = db.session.scalars(
        sa.select(Run.id).where(is_running, ~is_waiting).order_by(Run.started_at)
    ).all()
    for run_id in run_ids:
        db.session.expire_all()
        run = db.session.scalar(
            sa.select(Run).where(Run.id == run_id, is_running).with_for_update(key_share=True)
        )
        if run:
            advance_run(run, get_current_time())
        commit_transaction()
