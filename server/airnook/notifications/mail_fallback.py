"""Mails the alarms that none of a user's phones has acknowledged."""

import logging
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import sqlalchemy as sa

from airnook.alerts.models import Alert
from airnook.context import get_gateways
from airnook.database import db
from airnook.notifications.push import compose_notification_body

logger = logging.getLogger(__name__)

RETRY_INTERVAL = timedelta(minutes=2)
RETRY_PERIOD = timedelta(days=1)

ALARM_MAIL_BODY = """{title}

{body}

{timing}

You got this e-mail because the alarm didn't reach your phone. To stop these messages, turn off \
Alarms in Airnook under Me.
"""


def compose_alarm_mail(alert: Alert, now: datetime) -> str:
    zone = ZoneInfo(alert.device.home.time_zone if alert.device else "UTC")
    timing = f"It started on {alert.created_at.astimezone(zone):%d %B at %H:%M %Z}."
    if alert.cleared_at:
        timing += f" It cleared at {alert.cleared_at.astimezone(zone):%H:%M}."
    body = compose_notification_body(alert, now)
    return ALARM_MAIL_BODY.format(title=alert.title, body=body, timing=timing)


def mail_next_due_alarm(now: datetime) -> bool:
    """Mail one due alarm, or schedule its retry. Return False when none is due."""
    alert = db.session.scalar(
        sa.select(Alert)
        .where(Alert.mail_due_at <= now)
        .order_by(Alert.mail_due_at)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    if alert is None:
        return False
    alert.mail_due_at = None
    mail_sender = get_gateways().mail_sender
    if mail_sender and alert.user.notify_alarm:
        try:
            mail_sender.send_mail(alert.user.email, alert.title, compose_alarm_mail(alert, now))
        except OSError as error:
            logger.warning("Mail for alert_id=%s failed: %s", alert.id, type(error).__name__)
            if now - alert.created_at < RETRY_PERIOD:
                alert.mail_due_at = now + RETRY_INTERVAL
    return True
