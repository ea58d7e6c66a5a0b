import re

import pytest

from tests.support.accounts import PASSWORD, sign_in

NEW_PASSWORD = "battery staple"


@pytest.fixture
def request_code(anonymous, owner, gateways):
    def request_mailed_code():
        anonymous.post("/auth/reset-codes", {"email": owner.email})
        return re.search(r"\w{5}-\w{5}", gateways.mail_sender.sent_mails[-1]["body"])[0]

    return request_mailed_code


def reset_password(client, code, email="owner@example.com"):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset", body)


def change_password(account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return account.put("/me/password", body)


def test_changed_password_signs_in(app, owner):
    change_password(owner)

    assert sign_in(app, owner.email, NEW_PASSWORD).id == owner.id


def test_password_change_revokes_only_the_other_phones(app, owner):
    second_phone = sign_in(app, owner.email)

    change_password(owner)

    assert [phone.get("/me").status_code for phone in (owner, second_phone)] == [200, 401]


def test_wrong_current_password_is_a_field_error_and_not_a_sign_out(owner):
    response = change_password(owner, "wrong password")

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {"currentPassword": "Wrong password"}


def test_mailed_code_sets_a_new_password(app, anonymous, owner, request_code):
    reset_password(anonymous, request_code())

    assert sign_in(app, owner.email, NEW_PASSWORD).id == owner.id


def test_code_is_accepted_in_lower_case_with_spaces(anonymous, request_code):
    typed_code = f" {request_code().lower().replace('-', ' ')} "

    assert reset_password(anonymous, typed_code).status_code == 200


def test_reset_revokes_earlier_sign_ins(anonymous, owner, request_code):
    reset_password(anonymous, request_code())

    assert owner.get("/me").status_code == 401


def test_code_works_once(anonymous, request_code):
    code = request_code()

    assert [reset_password(anonymous, code).status_code for _ in range(2)] == [200, 422]


def test_code_expires_after_30_minutes(anonymous, request_code, advance_clock):
    code = request_code()
    advance_clock(minutes=30)

    assert reset_password(anonymous, code).status_code == 422


def test_code_does_not_reset_another_account(anonymous, other_user, request_code):
    assert reset_password(anonymous, request_code(), other_user.email).status_code == 422


def test_later_requests_leave_the_first_code_valid(anonymous, request_code):
    first_code, *_ = [request_code() for _ in range(8)]

    assert reset_password(anonymous, first_code).status_code == 200


def test_repeated_requests_send_at_most_five_mails(gateways, request_code):
    for _ in range(8):
        request_code()

    assert len(gateways.mail_sender.sent_mails) == 5


def test_unknown_address_gets_the_same_answer_and_no_mail(anonymous, gateways):
    response = anonymous.post("/auth/reset-codes", {"email": "nobody@example.com"})

    assert (response.status_code, gateways.mail_sender.sent_mails) == (204, [])


def test_reset_says_so_when_the_server_has_no_mail(anonymous, owner, gateways):
    gateways.mail_sender = None

    response = anonymous.post("/auth/reset-codes", {"email": owner.email})

    assert response.json["code"] == "mail_not_configured"


def test_mail_is_retried_after_a_failure(anonymous, owner, gateways):
    gateways.mail_sender.remaining_failure_count = 2

    anonymous.post("/auth/reset-codes", {"email": owner.email})

    assert len(gateways.mail_sender.sent_mails) == 1
