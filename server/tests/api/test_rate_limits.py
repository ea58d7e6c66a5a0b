import pytest

from tests.support.accounts import PASSWORD
from tests.support.devices import add_device

WRONG_LOGIN = {"email": "owner@example.com", "password": "wrong password"}
MAX_ATTEMPT_COUNT = 60


def post_from(client, forwarded_for, path, body):
    return client.request("POST", path, body, headers={"X-Forwarded-For": forwarded_for})


def exhaust_limit(client, path, body, forwarded_for="203.0.113.1"):
    responses = (post_from(client, forwarded_for, path, body) for _ in range(MAX_ATTEMPT_COUNT))
    return next(response for response in responses if response.status_code == 429)


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/login", WRONG_LOGIN),
        ("/auth/signup", WRONG_LOGIN),
        ("/auth/reset-codes", WRONG_LOGIN),
        ("/auth/password-reset", WRONG_LOGIN | {"code": "wrong"}),
        ("/me/deletion", WRONG_LOGIN),
        ("/shares/redeem", {"code": "wrong"}),
        ("/devices/{device_id}/shares", {"inviteeEmail": "new@example.com"}),
        ("/devices/claim", {"serial": "unknown", "name": "Bedroom"}),
    ],
)
def test_repeated_attempts_get_429_with_retry_after(owner, path, body):
    full_path = path.format(device_id=add_device(owner).id)

    response = exhaust_limit(owner, full_path, body | {"homeId": owner.home_id})

    assert response.json["code"] == "rate_limited"
    assert int(response.headers["Retry-After"]) > 0


def test_attempts_from_one_address_do_not_lock_the_user_out(anonymous, owner):
    exhaust_limit(anonymous, "/auth/login", WRONG_LOGIN)

    credentials = {"email": owner.email, "password": PASSWORD}
    assert post_from(anonymous, "203.0.113.2", "/auth/login", credentials).status_code == 200


def test_address_that_the_client_prepends_does_not_reset_the_limit(anonymous):
    exhaust_limit(anonymous, "/auth/login", WRONG_LOGIN)

    response = post_from(anonymous, "198.51.100.7, 203.0.113.1", "/auth/login", WRONG_LOGIN)

    assert response.status_code == 429


def test_ipv6_addresses_of_one_network_share_a_limit(anonymous):
    exhaust_limit(anonymous, "/auth/login", WRONG_LOGIN, "2001:db8::1")

    assert post_from(anonymous, "2001:db8::2", "/auth/login", WRONG_LOGIN).status_code == 429


def test_forwarded_value_that_is_no_address_is_still_limited(anonymous):
    assert exhaust_limit(anonymous, "/auth/login", WRONG_LOGIN, "unknown").status_code == 429


def test_successful_claims_are_not_limited(owner):
    for _ in range(25):
        add_device(owner, online=False)

    assert len(owner.get("/devices").json) == 25
