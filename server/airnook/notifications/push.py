"""Turns alerts into one notification for each of the user's phones, and sends them."""

from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import selectinload

from airnook.accounts.models import AuthSession
from airnook.advice.service import get_alarm_advice
from airnook.alerts.models import Alert
from airnook.api.errors import ApiError
from airnook.context import get_gateways
from airnook.database import db
from airnook.jobs import enqueue_job
from airnook.notifications.models import Notification
from airnook.notifications.schemas import NotificationOut

BATCH_SIZE = 100
NOTIFICATION_LIFETIME = timedelta(days=7)
RESEND_INTERVAL = timedelta(seconds=15)
RESEND_PERIOD = timedelta(minutes=5)


def compose_notification_body(alert: Alert, now: datetime) -> str:
    if alert.device and alert.metric and alert.cleared_at is None:
        advice = get_alarm_advice(alert.user, alert.device, alert.metric, now)
        if advice:
            return f"{alert.message}. {advice}"
    return alert.message


def create_due_notifications(now: datetime) -> int:
    """Create the notifications of one batch of alerts; return the number of alerts."""
    alerts = db.session.scalars(
        sa.select(Alert)
        .where(Alert.notification_due)
        .options(selectinload(Alert.user), selectinload(Alert.device))
        .order_by(Alert.created_at)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    session_ids = defaultdict(list)
    for user_id, session_id in db.session.execute(
        sa.select(AuthSession.user_id, AuthSession.id).where(
            AuthSession.user_id.in_({alert.user_id for alert in alerts}),
            AuthSession.push_token.is_not(None),
        )
    ):
        session_ids[user_id].append(session_id)

    for alert in alerts:
        alert.notification_due = False
        if alert.user_id in session_ids:
            body = compose_notification_body(alert, now)
            db.session.add_all(
                Notification(auth_session_id=session_id, alert=alert, body=body, created_at=now)
                for session_id in session_ids[alert.user_id]
            )
    return len(alerts)


def send_unsent_notifications(now: datetime) -> int:
    """Send one batch of notifications; return its size."""
    rows = db.session.execute(
        sa.select(Notification, AuthSession.push_token)
        .join(AuthSession, AuthSession.id == Notification.auth_session_id)
        .where(Notification.sent_at.is_(None))
        .order_by(Notification.created_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=Notification, skip_locked=True)
    ).all()
    for notification, push_token in rows:
        notification.sent_at = now
        alert = notification.alert
        if push_token and not alert.read:
            message = NotificationOut(
                id=notification.id,
                title=alert.title,
                body=notification.body,
                type=alert.type,
                alert_id=alert.id,
                device_id=alert.device_id,
            )
            get_gateways().push_sender.send_notification(push_token, message)
    return len(rows)


def mark_lost_notifications_unsent(now: datetime) -> None:
    """Repeat recent notifications that a connected phone has not acknowledged.

    Redis drops an event when no web process is subscribed. The app ignores a repeated id.
    """
    connected_session_ids = sa.select(AuthSession.id).where(AuthSession.socket_id.is_not(None))
    db.session.execute(
        sa.update(Notification)
        .where(
            Notification.sent_at.between(now - RESEND_PERIOD, now - RESEND_INTERVAL),
            Notification.created_at > now - RESEND_PERIOD,
            Notification.auth_session_id.in_(connected_session_ids),
        )
        .values(sent_at=None)
    )


def resend_unacknowledged_notifications(auth_session: AuthSession) -> None:
    notification_ids = db.session.scalars(
        sa.update(Notification)
        .where(Notification.auth_session_id == auth_session.id)
        .values(sent_at=None)
        .returning(Notification.id)
    ).all()
    if notification_ids:
        enqueue_job("deliver_notifications")


def acknowledge_notification(auth_session: AuthSession, notification_id: UUID) -> None:
    is_acknowledged = sa.and_(
        Notification.id == notification_id, Notification.auth_session_id == auth_session.id
    )
    alert_ids = sa.select(Notification.alert_id).where(is_acknowledged)
    db.session.execute(sa.update(Alert).where(Alert.id.in_(alert_ids)).values(mail_due_at=None))
    db.session.execute(sa.delete(Notification).where(is_acknowledged))


def delete_old_notifications(now: datetime) -> None:
    oldest_time = now - NOTIFICATION_LIFETIME
    db.session.execute(sa.delete(Notification).where(Notification.created_at < oldest_time))


def register_push_token(auth_session: AuthSession, push_token: str) -> None:
    """Give `push_token` to this sign-in, taking it from an earlier one on the same phone."""
    db.session.execute(
        sa.update(AuthSession).where(AuthSession.push_token == push_token).values(push_token=None)
    )
    auth_session.push_token = push_token


def send_test_notification(auth_session: AuthSession) -> None:
    if auth_session.push_token is None:
        message = "This phone isn't set up for notifications yet. Reopen Airnook and try again."
        raise ApiError(409, "push_token_missing", message)
    notification = NotificationOut(
        id=uuid4(),
        title="Notifications are working",
        body="This is how Airnook will tell you about the air at home.",
        type=None,
        alert_id=None,
        device_id=None,
    )
    get_gateways().push_sender.send_notification(auth_session.push_token, notification)
