import pytest

from tests.support.accounts import sign_in


@pytest.fixture
def get_subjects_after(gateways, advance_clock, run_job):
    def advance_and_get_subjects(**duration):
        advance_clock(**duration)
        run_job("mail_unacknowledged_alarms")
        return [mail["subject"] for mail in gateways.mail_sender.sent_mails]

    return advance_and_get_subjects


def test_alarm_is_not_mailed_before_2_minutes(raise_alarm, get_subjects_after):
    raise_alarm()

    assert get_subjects_after(seconds=119) == []


def test_unacknowledged_alarm_is_mailed_once(raise_alarm, get_subjects_after):
    raise_alarm()
    get_subjects_after(minutes=2)

    assert get_subjects_after(minutes=10) == ["PM2.5 is high in Bedroom"]


def test_one_phones_acknowledgement_prevents_the_mail(
    app, owner, raise_alarm, acknowledge_last_notification, get_subjects_after
):
    second_phone = sign_in(app, owner.email)
    raise_alarm()

    acknowledge_last_notification(second_phone)

    assert get_subjects_after(minutes=2) == []


def test_another_users_acknowledgement_has_no_effect(
    owner, other_user, gateways, raise_alarm, get_subjects_after
):
    raise_alarm()
    (notification,) = gateways.push_sender.get_notifications(owner)

    other_user.post(f"/notifications/{notification.id}/acknowledgement")

    assert len(get_subjects_after(minutes=2)) == 1


def test_reading_the_alarm_prevents_the_mail(owner, raise_alarm, get_subjects_after):
    raise_alarm()

    owner.post("/alerts/read")

    assert get_subjects_after(minutes=2) == []


def test_toggle_turned_off_meanwhile_prevents_the_mail(owner, raise_alarm, get_subjects_after):
    raise_alarm()

    owner.patch("/me", {"notifyAlarm": False})

    assert get_subjects_after(minutes=2) == []


def test_failed_mail_is_retried(gateways, raise_alarm, get_subjects_after):
    gateways.mail_sender.remaining_failure_count = 1
    raise_alarm()

    assert [len(get_subjects_after(minutes=2)) for _ in range(2)] == [0, 1]
