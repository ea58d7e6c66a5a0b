"""Generated requests, valid and invalid, against every operation in `openapi.json`."""

from contextvars import Context

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from airnook.api.rate_limits import limiter
from airnook.openapi import OPENAPI_PATH

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
BODY_ID_NAMES = {"homeId": "home_id", "deviceId": "device_id", "triggerDeviceId": "device_id"}

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


def insert_existing_ids(value, ids):
    """Replace generated ids in a body, so that requests get past the 404."""
    if isinstance(value, list):
        return [insert_existing_ids(item, ids) for item in value]
    if isinstance(value, dict):
        return {
            name: ids[BODY_ID_NAMES[name]]
            if name in BODY_ID_NAMES and isinstance(item, str)
            else insert_existing_ids(item, ids)
            for name, item in value.items()
        }
    return value


@pytest.fixture(autouse=True)
def disable_rate_limits(monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)


@schema.parametrize()
@settings(
    max_examples=20,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_operation_never_fails_and_matches_its_schema(case, app, owner, household):
    case.path_parameters = {name: household.ids[name] for name in case.path_parameters or {}}
    case.body = insert_existing_ids(case.body, household.ids)
    headers = {"Authorization": f"Bearer {owner.token}"}

    response = Context().run(case.call, app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
