"""One user's alerts: listing, counting and marking as read."""

import sqlalchemy as sa
from sqlalchemy.orm import joinedload

from airnook.accounts.models import User
from airnook.alerts.models import Alert
from airnook.alerts.schemas import AlertPageOut, AlertPageQuery
from airnook.api.pagination import fetch_page
from airnook.database import db
from airnook.devices.models import Device
from airnook.realtime.events import Resource, queue_user_changes

MAX_UNREAD_COUNT = 100


def list_alerts(user: User, query: AlertPageQuery) -> AlertPageOut:
    statement = (
        sa.select(Alert)
        .where(Alert.user_id == user.id)
        .options(
            joinedload(Alert.share), joinedload(Alert.device).load_only(Device.name).raiseload("*")
        )
    )
    if query.type:
        statement = statement.where(Alert.type == query.type)
    alerts, next_cursor = fetch_page(statement, Alert.created_at, Alert.id, query)
    return AlertPageOut(items=alerts, next_cursor=next_cursor)


def count_unread_alerts(user: User) -> int:
    unread_alerts = (
        sa.select(Alert.user_id)
        .where(Alert.user_id == user.id, ~Alert.read)
        .limit(MAX_UNREAD_COUNT)
    )
    statement = sa.select(sa.func.count()).select_from(unread_alerts.subquery())
    return db.session.execute(statement).scalar_one()


def mark_alerts_read(user: User, *conditions: sa.ColumnElement[bool]) -> None:
    """Mark the matching alerts as read. An alarm that the user has seen needs no mail."""
    db.session.execute(
        sa.update(Alert)
        .where(Alert.user_id == user.id, ~Alert.read, *conditions)
        .values(read=True, mail_due_at=None)
    )
    queue_user_changes([user.id], Resource.ALERTS)
