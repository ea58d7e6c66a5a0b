import pytest

from tests.support.accounts import share_device, sign_up
from tests.support.devices import add_device

NEW_EMAIL = "new@example.com"


@pytest.fixture
def device(owner):
    return add_device(owner)


@pytest.fixture
def send_invite(owner, device):
    return lambda email: owner.post(f"/devices/{device.id}/shares", {"inviteeEmail": email})


def test_invite_appears_in_an_existing_accounts_alerts(other_user, send_invite):
    share = send_invite(other_user.email).json

    (alert,) = other_user.get_alerts()

    assert alert["message"] == "Olive wants to share “Bedroom”"
    assert alert["share"] == {"id": share["id"], "status": "pending"}


def test_pending_invite_grants_no_access(other_user, device, send_invite):
    send_invite(other_user.email)

    assert other_user.get(f"/devices/{device.id}").status_code == 404


def test_answer_is_the_same_with_and_without_an_account(other_user, send_invite):
    unique_fields = dict.fromkeys(["id", "code", "inviteeEmail"])

    answers = [send_invite(email).json | unique_fields for email in (other_user.email, NEW_EMAIL)]

    assert answers[0] == answers[1]


def test_code_is_mailed_to_the_invitee(gateways, send_invite):
    code = send_invite(NEW_EMAIL).json["code"]

    (mail,) = gateways.mail_sender.sent_mails

    assert (mail["recipient"], code in mail["body"]) == (NEW_EMAIL, True)


def test_invitation_toggle_suppresses_the_mail(other_user, gateways, send_invite):
    other_user.patch("/me", {"notifyInvite": False})

    send_invite(other_user.email)

    assert gateways.mail_sender.sent_mails == []


def test_sharing_with_oneself_is_refused(send_invite):
    assert "inviteeEmail" in send_invite(" OWNER@example.com").json["fieldErrors"]


def test_duplicate_invite_is_refused(send_invite):
    send_invite(NEW_EMAIL)

    assert send_invite(NEW_EMAIL.upper()).json["code"] == "already_invited"


def test_declined_invite_can_be_sent_again(other_user, send_invite):
    other_user.post(f"/shares/{send_invite(other_user.email).json['id']}/decline")

    assert send_invite(other_user.email).status_code == 201


def test_later_account_does_not_get_the_invite_without_the_code(app, send_invite):
    share = send_invite(NEW_EMAIL).json

    account = sign_up(app, NEW_EMAIL)

    assert account.get_alerts() == []
    assert account.post(f"/shares/{share['id']}/accept").status_code == 404


def test_code_at_signup_brings_the_invite(app, send_invite):
    share = send_invite(NEW_EMAIL).json

    account = sign_up(app, NEW_EMAIL, invitationCode=share["code"].lower())

    assert account.get_alerts()[0]["share"]["id"] == share["id"]


def test_code_works_once(app, other_user, send_invite):
    body = {"code": send_invite(NEW_EMAIL).json["code"]}
    accounts = [sign_up(app, NEW_EMAIL), other_user]

    assert [account.post("/shares/redeem", body).status_code for account in accounts] == [200, 422]


def test_owner_sees_who_really_accepted_a_passed_on_code(owner, other_user, device, send_invite):
    share = send_invite(NEW_EMAIL).json
    other_user.post("/shares/redeem", {"code": share["code"]})

    other_user.post(f"/shares/{share['id']}/accept")

    assert owner.get(f"/devices/{device.id}/shares").json[0]["inviteeEmail"] == other_user.email


def test_inviter_cannot_use_their_own_code(owner, send_invite):
    code = send_invite(NEW_EMAIL).json["code"]

    assert owner.post("/shares/redeem", {"code": code}).status_code == 422


def test_member_cannot_use_a_second_code_for_the_device(owner, other_user, device, send_invite):
    share_device(owner, device, other_user)
    code = send_invite(NEW_EMAIL).json["code"]

    assert other_user.post("/shares/redeem", {"code": code}).status_code == 422


def test_cancelled_invites_code_no_longer_works(owner, other_user, send_invite):
    share = send_invite(NEW_EMAIL).json
    owner.delete(f"/shares/{share['id']}")

    assert other_user.post("/shares/redeem", {"code": share["code"]}).status_code == 422
