from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from airnook.accounts.authentication import get_current_auth_session
from airnook.database import commit_transaction
from airnook.notifications import push
from airnook.notifications.schemas import PushTokenIn

blueprint = APIBlueprint("notifications", __name__)


@blueprint.put("/me/push-token")
@blueprint.input(PushTokenIn, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def register_push_token(body: PushTokenIn) -> str:
    push.register_push_token(get_current_auth_session(), body.push_token)
    commit_transaction()
    return ""


@blueprint.post("/me/test-notification")
@blueprint.output(EmptySchema, status_code=204)
def send_test_notification() -> str:
    """Send a notification to the calling phone."""
    push.send_test_notification(get_current_auth_session())
    return ""


@blueprint.post("/notifications/<uuid:notification_id>/acknowledgement")
@blueprint.output(EmptySchema, status_code=204)
def acknowledge_notification(notification_id: UUID) -> str:
    """Stop a notification from being sent again or mailed. An unknown id has no effect."""
    push.acknowledge_notification(get_current_auth_session(), notification_id)
    commit_transaction()
    return ""
