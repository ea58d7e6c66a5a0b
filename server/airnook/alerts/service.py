"""Creates and clears alerts, in the transaction of their cause."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm.attributes import set_committed_value

from airnook.accounts.models import User
from airnook.alerts.models import Alert, AlertType
from airnook.alerts.schemas import AlertOut
from airnook.bulk import match_any
from airnook.database import db
from airnook.devices.access import DEVICE_ACCESS
from airnook.devices.models import Device
from airnook.homes.access import select_household_ids
from airnook.homes.models import Home
from airnook.jobs import enqueue_job
from airnook.metrics.definitions import Direction, Metric, format_measurement
from airnook.realtime.events import queue_user_events
from airnook.shares.models import Share

MAIL_FALLBACK_DELAY = timedelta(minutes=2)


@dataclass(frozen=True)
class AlarmDetails:
    metric: Metric
    value: float
    threshold: float
    direction: Direction


@dataclass(frozen=True)
class AlertDraft:
    """An alert before it has recipients. With `alarm`, the message is written per recipient."""

    type: AlertType
    title: str
    created_at: datetime
    message: str = ""
    alarm: AlarmDetails | None = None
    last_seen_at: datetime | None = None
    cause_id: UUID | None = None
    device_id: UUID | None = None
    home_id: UUID | None = None
    share: Share | None = None
    cleared_at: datetime | None = None
    # Listed in Alerts, but never pushed or mailed.
    silent: bool = False


def is_notification_enabled(user: User, alert_type: AlertType) -> bool:
    return {
        AlertType.ALARM: user.notify_alarm,
        AlertType.OFFLINE: user.notify_offline,
        AlertType.CONSUMABLE: user.notify_consumable,
        AlertType.INVITE: user.notify_invite,
        AlertType.OUTDOOR: user.notify_outdoor,
    }[alert_type]


def describe_alarm(alarm: AlarmDetails, user: User) -> str:
    value = format_measurement(alarm.metric, alarm.value, user.temperature_unit)
    threshold = format_measurement(alarm.metric, alarm.threshold, user.temperature_unit)
    return f"{value}, {alarm.direction} your limit of {threshold}"


def build_alert(draft: AlertDraft, user: User, now: datetime) -> Alert:
    notification_due = not draft.silent and is_notification_enabled(user, draft.type)
    return Alert(
        user_id=user.id,
        type=draft.type,
        title=draft.title,
        message=describe_alarm(draft.alarm, user) if draft.alarm else draft.message,
        last_seen_at=draft.last_seen_at,
        cause_id=draft.cause_id,
        device_id=draft.device_id,
        home_id=draft.home_id,
        share=draft.share,
        created_at=draft.created_at,
        cleared_at=draft.cleared_at,
        notification_due=notification_due,
        mail_due_at=now + MAIL_FALLBACK_DELAY if notification_due and draft.alarm else None,
        **(vars(draft.alarm) if draft.alarm else {}),
    )


def queue_alert_events(alerts: Sequence[Alert]) -> None:
    device_ids = {alert.device_id for alert in alerts}
    devices = db.session.scalars(sa.select(Device).where(Device.id.in_(device_ids)))
    devices_by_id: dict[UUID | None, Device] = {device.id: device for device in devices}
    for alert in alerts:
        # Replaces one lazy load per alert.
        set_committed_value(alert, "device", devices_by_id.get(alert.device_id))
    queue_user_events(
        "alert", [(alert.user_id, AlertOut.model_validate(alert)) for alert in alerts]
    )


def create_alerts(deliveries: Sequence[tuple[AlertDraft, User]], now: datetime) -> None:
    alerts = [build_alert(draft, user, now) for draft, user in deliveries]
    db.session.add_all(alerts)
    db.session.flush()
    queue_alert_events(alerts)
    if any(alert.notification_due for alert in alerts):
        enqueue_job("deliver_notifications")


def get_device_recipients(device_ids: Collection[UUID | None]) -> dict[UUID | None, list[User]]:
    recipients = defaultdict(list)
    for device_id, user in db.session.execute(
        sa.select(DEVICE_ACCESS.c.device_id, User)
        .join(User, User.id == DEVICE_ACCESS.c.user_id)
        .where(match_any(DEVICE_ACCESS.c.device_id, device_ids))
    ):
        recipients[device_id].append(user)
    return recipients


def create_device_alerts(drafts: Sequence[AlertDraft], now: datetime) -> None:
    """Give each draft to the owner and the members of its device."""
    if drafts:
        recipients = get_device_recipients({draft.device_id for draft in drafts})
        create_alerts(
            [(draft, user) for draft in drafts for user in recipients[draft.device_id]], now
        )


def clear_alerts(cleared_at_by_cause_id: Mapping[UUID, datetime]) -> None:
    if not cleared_at_by_cause_id:
        return
    has_cause = match_any(Alert.cause_id, cleared_at_by_cause_id)
    alerts = db.session.scalars(sa.select(Alert).where(has_cause, Alert.cleared_at.is_(None))).all()
    for alert in alerts:
        assert alert.cause_id is not None
        alert.cleared_at = max(cleared_at_by_cause_id[alert.cause_id], alert.created_at)
    queue_alert_events(alerts)


def delete_alerts_of_former_members(home: Home) -> None:
    """Delete the home's own alerts for users who no longer have a device in it."""
    db.session.execute(
        sa.delete(Alert).where(
            Alert.home_id == home.id, Alert.user_id.not_in(select_household_ids(home))
        )
    )
