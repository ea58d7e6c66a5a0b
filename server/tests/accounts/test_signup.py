from functools import partial

import pytest

from tests.support.accounts import PASSWORD, sign_up
from tests.support.concurrency import run_concurrently
from tests.support.devices import add_device


def post_signup(client, email="new@example.com", password=PASSWORD, **fields):
    return client.post("/auth/signup", {"email": email, "password": password, **fields})


def test_signup_creates_my_home_in_the_phones_time_zone(app):
    account = sign_up(app, "new@example.com", timeZone="Asia/Kolkata")

    (home,) = account.get("/homes").json

    assert (home["name"], home["timeZone"]) == ("My home", "Asia/Kolkata")


def test_address_is_stored_without_case_or_surrounding_spaces(anonymous):
    response = post_signup(anonymous, "  New@Example.COM\u00a0")

    assert response.json["user"]["email"] == "new@example.com"


def test_display_name_defaults_to_the_start_of_the_address(anonymous):
    assert post_signup(anonymous, displayName="  ").json["user"]["displayName"] == "new"


def test_address_in_use_is_refused(anonymous, owner):
    response = post_signup(anonymous, owner.email.upper())

    assert (response.status_code, response.json["code"]) == (409, "email_in_use")


@pytest.mark.parametrize("password", ["8 chars!", "x" * 72, "😀" * 18, "with\0nul byte"])
def test_password_within_the_limits_is_accepted(anonymous, password):
    assert post_signup(anonymous, password=password).status_code == 201


@pytest.mark.parametrize(
    ("password", "expected_text"),
    [("7 chars", "at least 8"), ("x" * 73, "too long"), ("😀" * 19, "too long")],
)
def test_password_outside_the_limits_gets_a_message(anonymous, password, expected_text):
    response = post_signup(anonymous, password=password)

    assert expected_text in response.json["fieldErrors"]["password"]


@pytest.mark.parametrize("email", ["", "name", "name@", "a b@example.com", "a@example.com\nBcc: x"])
def test_malformed_address_is_refused(anonymous, email):
    assert "email" in post_signup(anonymous, email).json["fieldErrors"]


def test_unknown_time_zone_is_refused(anonymous):
    assert "timeZone" in post_signup(anonymous, timeZone="../etc/passwd").json["fieldErrors"]


def test_concurrent_signups_of_one_address_give_one_account(anonymous):
    assert run_concurrently([partial(post_signup, anonymous)] * 5) == [201, 409, 409, 409, 409]


def test_closed_server_admits_exactly_one_first_account(anonymous, settings):
    settings.signup_enabled = False
    requests = [partial(post_signup, anonymous, f"user{index}@example.com") for index in range(4)]

    assert run_concurrently(requests) == [201, 403, 403, 403]


def test_closed_server_admits_the_holder_of_an_invitation_code(anonymous, owner, settings):
    settings.signup_enabled = False
    path = f"/devices/{add_device(owner).id}/shares"
    code = owner.post(path, {"inviteeEmail": "new@example.com"}).json["code"]

    assert post_signup(anonymous, invitationCode=code).status_code == 201


def test_wrong_invitation_code_creates_no_account(anonymous):
    refusal = post_signup(anonymous, invitationCode="AAAAA-AAAAA")

    assert "invitationCode" in refusal.json["fieldErrors"]
    assert post_signup(anonymous).status_code == 201


def test_server_reports_that_signup_is_closed(anonymous, owner, settings):
    settings.signup_enabled = False

    assert anonymous.get("/server").json["signupOpen"] is False
