import pytest

from tests.support.accounts import PASSWORD, ApiClient, sign_in, sign_up


@pytest.mark.parametrize(
    ("email", "password"),
    [
        ("owner@example.com", "wrong password"),
        ("owner@example.com", "x" * 100),
        ("nobody@example.com", PASSWORD),
    ],
)
def test_wrong_password_and_unknown_address_get_one_message(anonymous, owner, email, password):
    response = anonymous.post("/auth/login", {"email": email, "password": password})

    assert response.status_code == 401
    assert response.json["message"] == "Wrong password or e-mail address"


def test_sign_in_ignores_case_and_spaces_in_the_address(app, owner):
    assert sign_in(app, " OWNER@example.com ").id == owner.id


def test_password_matches_however_its_accents_are_composed(app):
    account = sign_up(app, "new@example.com", password="caf\u00e9 au lait")

    assert sign_in(app, account.email, "cafe\u0301 au lait").id == account.id


@pytest.mark.parametrize("token", ["garbage", "a.b.c", "é", "eyJhbGciOiJub25lIn0.eyJzdWIiOiIxIn0."])
def test_malformed_token_gives_401(app, token):
    assert ApiClient(app, token).get("/me").status_code == 401


def test_token_expires_after_30_days(owner, advance_clock):
    advance_clock(days=30, seconds=1)

    assert owner.get("/me").status_code == 401


def test_renewed_token_outlives_the_first(app, owner, advance_clock, run_job):
    advance_clock(days=29)
    renewed_client = ApiClient(app, owner.post("/auth/refresh").json["token"])
    advance_clock(days=29)
    run_job("delete_expired_credentials")

    assert renewed_client.get("/me").status_code == 200


def test_sign_out_revokes_only_that_phones_token(app, owner):
    second_phone = sign_in(app, owner.email)

    owner.post("/auth/logout")

    assert [phone.get("/me").status_code for phone in (owner, second_phone)] == [401, 200]


def test_sign_out_closes_the_socket(owner, sockets):
    owner.post("/auth/logout")

    assert sockets.disconnected_socket_ids == [owner.socket_id]


def test_expired_session_loses_its_socket(owner, sockets, advance_clock, run_job):
    advance_clock(days=31)

    run_job("delete_expired_credentials")

    assert sockets.disconnected_socket_ids == [owner.socket_id]


def test_profile_change_leaves_other_fields_alone(owner):
    user = owner.patch("/me", {"temperatureUnit": "fahrenheit"}).json

    assert (user["temperatureUnit"], user["displayName"]) == ("fahrenheit", "Olive")


def test_response_with_a_token_is_not_cacheable(owner):
    assert owner.post("/auth/refresh").headers["Cache-Control"] == "no-store"
