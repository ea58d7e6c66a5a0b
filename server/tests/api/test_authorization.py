"""Every route, called on the owner's resources by each kind of caller."""

import json
import re
from string import Template

import pytest

from tests.support.accounts import PASSWORD
from tests.support.devices import FakeDevice

CALLERS = ["owner", "member", "revoked member", "other user", "no token"]

PERIOD = "from=2027-01-11T00:00:00Z&to=2027-01-12T00:00:00Z"
ACTION = {"deviceId": "$device_id", "command": "power", "value": "true"}
SCENARIO = {"homeId": "$home_id", "name": "Away", "actions": [ACTION]}
COMMAND = {"id": "00000000-0000-4000-8000-000000000001", "command": "power", "value": "true"}
RULE = {"metric": "pm25", "threshold": 50, "direction": "above", "enabled": True}
CREDENTIALS = {"email": "owner@example.com", "password": PASSWORD}


def allow_everyone(status_code):
    return [status_code] * 5


def allow_signed_in(status_code):
    return [status_code] * 4 + [401]


def allow_members(status_code):
    return [status_code, status_code, 404, 404, 401]


def allow_owner(status_code):
    return [status_code, 403, 404, 404, 401]


def hide_from_others(status_code):
    return [status_code, 404, 404, 404, 401]


# Request, body, and the expected status for each of CALLERS.
ROUTES = [
    ("GET /health", None, allow_everyone(200)),
    ("GET /server", None, allow_everyone(200)),
    ("POST /auth/signup", CREDENTIALS, allow_everyone(409)),
    ("POST /auth/login", CREDENTIALS, allow_everyone(200)),
    ("POST /auth/reset-codes", CREDENTIALS, allow_everyone(204)),
    ("POST /auth/password-reset", CREDENTIALS | {"code": "wrong"}, allow_everyone(422)),
    ("POST /auth/refresh", None, allow_signed_in(200)),
    ("POST /auth/logout", None, allow_signed_in(204)),
    ("GET /me", None, allow_signed_in(200)),
    ("PATCH /me", {"displayName": "New"}, allow_signed_in(200)),
    (
        "PUT /me/password",
        {"currentPassword": PASSWORD, "newPassword": "x" * 8},
        allow_signed_in(204),
    ),
    ("POST /me/deletion", CREDENTIALS, allow_signed_in(204)),
    ("PUT /me/push-token", {"pushToken": "push-token"}, allow_signed_in(204)),
    ("POST /me/test-notification", None, allow_signed_in(204)),
    ("POST /notifications/$notification_id/acknowledgement", None, allow_signed_in(204)),
    ("GET /metrics", None, allow_signed_in(200)),
    ("GET /time-zones", None, allow_signed_in(200)),
    ("GET /weather?lat=52&lon=13", None, allow_signed_in(200)),
    ("GET /homes", None, allow_signed_in(200)),
    ("POST /homes", {"name": "Cabin"}, allow_signed_in(201)),
    ("PATCH /homes/$home_id", {"name": "New"}, allow_owner(200)),
    ("DELETE /homes/$home_id", None, allow_owner(409)),
    ("GET /homes/$home_id/overview", None, allow_members(200)),
    ("POST /homes/$home_id/sensitive-limits", None, allow_owner(200)),
    ("GET /devices", None, allow_signed_in(200)),
    ("POST /devices/claim", {"serial": "NEW", "name": "A", "homeId": "$home_id"}, allow_owner(201)),
    ("GET /devices/$device_id", None, allow_members(200)),
    ("PATCH /devices/$device_id", {"name": "New"}, allow_owner(200)),
    ("DELETE /devices/$device_id", None, allow_owner(204)),
    ("GET /devices/$device_id/alarm-rules", None, allow_owner(200)),
    ("POST /devices/$device_id/alarm-rules", RULE, allow_owner(200)),
    ("GET /devices/$device_id/commands", None, allow_members(200)),
    ("POST /devices/$device_id/commands", COMMAND, allow_members(201)),
    ("GET /commands/$command_id", None, allow_members(200)),
    (f"GET /devices/$device_id/readings?metric=pm25&{PERIOD}", None, allow_members(200)),
    (f"GET /devices/$device_id/export?{PERIOD}", None, allow_members(200)),
    ("GET /devices/$device_id/statistics?metric=pm25&range=7d", None, allow_members(200)),
    ("PATCH /consumables/$consumable_id", {"buyUrl": "https://example.com"}, allow_owner(200)),
    ("POST /consumables/$consumable_id/replacement", None, allow_members(200)),
    ("GET /devices/$device_id/shares", None, allow_owner(200)),
    ("POST /devices/$device_id/shares", {"inviteeEmail": "new@example.com"}, allow_owner(201)),
    ("DELETE /devices/$device_id/membership", None, [404, 204, 404, 404, 401]),
    ("POST /shares/redeem", {"code": "wrong"}, allow_signed_in(422)),
    ("POST /shares/$share_id/accept", None, [404, 200, 404, 404, 401]),
    ("POST /shares/$share_id/decline", None, [404, 409, 404, 404, 401]),
    # Either party may end a share; the member has done so when the owner's turn comes.
    ("DELETE /shares/$share_id", None, [404, 204, 404, 404, 401]),
    ("GET /alerts", None, allow_signed_in(200)),
    ("GET /alerts/unread-count", None, allow_signed_in(200)),
    ("POST /alerts/read", None, allow_signed_in(204)),
    ("POST /alerts/$alert_id/read", None, hide_from_others(200)),
    ("GET /groups", None, allow_signed_in(200)),
    ("POST /groups", {"homeId": "$home_id", "name": "Loft"}, allow_owner(201)),
    ("PATCH /groups/$group_id", {"name": "Loft"}, hide_from_others(200)),
    ("DELETE /groups/$group_id", None, hide_from_others(204)),
    ("POST /groups/$group_id/runs", COMMAND, hide_from_others(201)),
    ("GET /scenarios", None, allow_signed_in(200)),
    ("POST /scenarios", SCENARIO, allow_owner(201)),
    ("PUT /scenarios/$scenario_id", SCENARIO, hide_from_others(200)),
    ("PATCH /scenarios/$scenario_id", {"enabled": False}, hide_from_others(200)),
    ("DELETE /scenarios/$scenario_id", None, hide_from_others(204)),
    ("POST /scenarios/$scenario_id/runs", None, hide_from_others(201)),
    ("GET /scenario-runs/$run_id", None, hide_from_others(200)),
]


def test_table_lists_every_route(app):
    registered_routes = {
        method + " " + re.sub(r"<uuid:(\w+)>", r"$\1", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.endpoint != "static"
    }

    assert {request.partition("?")[0] for request, *_ in ROUTES} == registered_routes


@pytest.mark.parametrize(("route", "body", "status_codes"), ROUTES, ids=[row[0] for row in ROUTES])
def test_route_admits_only_its_callers(household, route, body, status_codes):
    FakeDevice(serial="NEW")
    method, path = Template(route).substitute(household.ids).split()
    json_body = json.loads(Template(json.dumps(body)).substitute(household.ids))
    expected_statuses = dict(zip(CALLERS, status_codes, strict=True))

    # The owner goes last, so that the others meet the resource before it can be deleted.
    statuses = {
        name: household.callers[name].request(method, path, json_body).status_code
        for name in reversed(CALLERS)
    }

    assert statuses == expected_statuses


@pytest.mark.parametrize("path", ["/groups", "/scenarios"])
def test_member_lists_none_of_the_owners_groups_or_scenarios(household, path):
    assert household.callers["member"].get(path, homeId=household.ids["home_id"]).json == []
