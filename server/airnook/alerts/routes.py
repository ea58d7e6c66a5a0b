from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from airnook.accounts.authentication import get_current_user
from airnook.alerts import inbox
from airnook.alerts.models import Alert
from airnook.alerts.schemas import AlertOut, AlertPageOut, AlertPageQuery, UnreadCountOut
from airnook.api.errors import NotFoundError
from airnook.database import commit_transaction, db

blueprint = APIBlueprint("alerts", __name__)


@blueprint.get("/alerts")
@blueprint.input(AlertPageQuery, location="query", arg_name="query")
@blueprint.output(AlertPageOut)
def list_alerts(query: AlertPageQuery) -> AlertPageOut:
    """List the caller's alerts, newest first."""
    return inbox.list_alerts(get_current_user(), query)


@blueprint.get("/alerts/unread-count")
@blueprint.output(UnreadCountOut)
def count_unread_alerts() -> UnreadCountOut:
    return UnreadCountOut(count=inbox.count_unread_alerts(get_current_user()))


@blueprint.post("/alerts/read")
@blueprint.output(EmptySchema, status_code=204)
def mark_all_alerts_read() -> str:
    inbox.mark_alerts_read(get_current_user())
    commit_transaction()
    return ""


@blueprint.post("/alerts/<uuid:alert_id>/read")
@blueprint.output(AlertOut)
def mark_alert_read(alert_id: UUID) -> AlertOut:
    user = get_current_user()
    alert = db.session.get(Alert, alert_id)
    if alert is None or alert.user_id != user.id:
        raise NotFoundError("alert")
    inbox.mark_alerts_read(user, Alert.id == alert.id)
    commit_transaction()
    return AlertOut.model_validate(alert)
