from celery import shared_task

from airnook.context import get_gateways


@shared_task(
    name="send_mail", autoretry_for=(OSError,), retry_backoff=5, max_retries=8, acks_late=True
)
def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send one message; without a mail server, drop it."""
    if mail_sender := get_gateways().mail_sender:
        mail_sender.send_mail(recipient, subject, body)
