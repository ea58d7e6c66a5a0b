from airnook.clock import get_current_time
from airnook.database import commit_transaction
from airnook.jobs import register_periodic_job
from airnook.notifications import push
from airnook.notifications.mail_fallback import mail_next_due_alarm


@register_periodic_job(seconds=5)
def deliver_notifications() -> None:
    """Also enqueued after every new alert; the schedule covers a job that Redis lost."""
    push.mark_lost_notifications_unsent(get_current_time())
    commit_transaction()
    has_more = True
    while has_more:
        alert_count = push.create_due_notifications(get_current_time())
        commit_transaction()
        sent_count = push.send_unsent_notifications(get_current_time())
        commit_transaction()
        has_more = push.BATCH_SIZE in (alert_count, sent_count)


@register_periodic_job(seconds=10)
def mail_unacknowledged_alarms() -> None:
    now = get_current_time()
    while mail_next_due_alarm(now):
        commit_transaction()


@register_periodic_job(seconds=3600)
def delete_old_notifications() -> None:
    push.delete_old_notifications(get_current_time())
    commit_transaction()
