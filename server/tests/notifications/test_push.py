import pytest

from airnook.database import commit_transaction
from airnook.notifications.socket_push_sender import SocketPushSender
from airnook.realtime.connections import attach_socket, detach_socket
from tests.support.accounts import sign_in


@pytest.fixture
def get_notifications(gateways):
    return gateways.push_sender.get_notifications


def reconnect_socket(account):
    attach_socket(account.token, "new-socket")
    commit_transaction()


def test_alarm_is_pushed_once_to_each_phone(app, owner, raise_alarm, get_notifications, run_job):
    second_phone = sign_in(app, owner.email)

    raise_alarm()
    run_job("deliver_notifications")

    titles = [[item.title for item in get_notifications(phone)] for phone in (owner, second_phone)]
    assert titles == [["PM2.5 is high in Bedroom"]] * 2


def test_toggle_suppresses_the_push_but_not_the_alert(owner, raise_alarm, get_notifications):
    owner.patch("/me", {"notifyAlarm": False})

    raise_alarm()

    assert (get_notifications(owner), len(owner.get_alerts())) == ([], 1)


def test_signed_out_phone_gets_no_push(owner, raise_alarm, get_notifications):
    owner.post("/auth/logout")

    raise_alarm()

    assert get_notifications(owner) == []


def test_phone_signed_in_to_another_account_gets_no_push(
    owner, other_user, raise_alarm, get_notifications
):
    other_user.put("/me/push-token", {"pushToken": owner.push_token})

    raise_alarm()

    assert get_notifications(owner) == []


def test_push_survives_a_lost_job(app, owner, raise_alarm, get_notifications, run_job):
    def refuse_job(*arguments, **options):
        raise ConnectionError("Redis is down")

    with pytest.MonkeyPatch.context() as patch:
        task = app.extensions["celery"].tasks["deliver_notifications"]
        patch.setattr(task, "apply_async", refuse_job)
        raise_alarm()

    run_job("deliver_notifications")

    assert len(get_notifications(owner)) == 1


def test_unacknowledged_notification_is_sent_again_on_reconnect(
    owner, raise_alarm, get_notifications
):
    raise_alarm()

    reconnect_socket(owner)

    first_notification, second_notification = get_notifications(owner)
    assert second_notification == first_notification


def test_acknowledged_notification_is_not_sent_again(
    owner, raise_alarm, get_notifications, acknowledge_last_notification
):
    raise_alarm()
    acknowledge_last_notification(owner)

    reconnect_socket(owner)

    assert len(get_notifications(owner)) == 1


def test_read_alert_is_not_sent_again(owner, raise_alarm, get_notifications):
    raise_alarm()
    owner.post("/alerts/read")

    reconnect_socket(owner)

    assert len(get_notifications(owner)) == 1


def test_new_socket_closes_the_sessions_previous_one(owner, sockets):
    reconnect_socket(owner)

    assert sockets.disconnected_socket_ids == [owner.socket_id]


def test_production_sender_emits_to_the_tokens_socket(owner, other_user, gateways, sockets):
    gateways.push_sender = SocketPushSender()

    owner.post("/me/test-notification")

    assert [(name, ids) for name, _, ids in sockets.emitted_events] == [
        ("notification", [owner.socket_id])
    ]


def test_production_sender_emits_nothing_without_a_socket(owner, gateways, sockets):
    gateways.push_sender = SocketPushSender()
    detach_socket(owner.socket_id)
    commit_transaction()

    owner.post("/me/test-notification")

    assert sockets.emitted_events == []


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(14, 1), (15, 2), (301, 1)])
def test_recent_unacknowledged_notification_is_repeated_to_a_connected_phone(
    owner, raise_alarm, get_notifications, advance_clock, run_job, elapsed_seconds, expected_count
):
    raise_alarm()
    advance_clock(seconds=elapsed_seconds)

    run_job("deliver_notifications")

    assert len(get_notifications(owner)) == expected_count
