"""Routes under `/dev` through which browser tests and screenshots drive the stand-ins."""

from datetime import datetime, timedelta
from typing import Any, cast
from uuid import UUID

import msgspec
from flask import Blueprint, request

from airnook.accounts.authentication import allow_anonymous
from airnook.context import get_gateways
from airnook.devices.capabilities import DeviceKind, Mode
from airnook.gateways.device_cloud import ReportedState
from airnook.metrics.definitions import Metric
from dev import device_actions
from dev.backdating import backdate_scenario_save
from dev.demo_accounts import DEMO_EMAIL, DEMO_PASSWORD
from dev.fake_device_cloud import DevCommandError
from dev.mailbox import ConsoleMailSender

MAX_HISTORY_BODY_BYTES = 16 * 1024 * 1024

Json = dict[str, Any]

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


def parse_readings(values: object) -> dict[Metric, float]:
    return msgspec.convert(values, dict[Metric, float])


@blueprint.errorhandler(DevCommandError)
def render_dev_command_error(error: DevCommandError) -> tuple[Json, int]:
    return {"code": "dev_command_failed", "message": str(error)}, 400


@blueprint.post("/devices")
@allow_anonymous
def create_device() -> Json:
    body = request.get_json()
    serial = device_actions.create_device(
        DeviceKind(body["kind"]),
        body.get("serial"),
        body.get("reporting", True),
        body.get("generatesReadings", True),
    )
    return {"serial": serial}


@blueprint.post("/devices/<serial>/readings")
@allow_anonymous
def send_readings(serial: str) -> Json:
    device_actions.send_current_readings(serial, parse_readings(request.get_json()["readings"]))
    return {}


@blueprint.post("/devices/<serial>/history")
@allow_anonymous
def send_history(serial: str) -> Json:
    request.max_content_length = MAX_HISTORY_BODY_BYTES
    rows = [
        (datetime.fromisoformat(row["at"]), parse_readings(row["readings"]))
        for row in request.get_json()["rows"]
    ]
    device_actions.send_readings(serial, rows)
    return {}


@blueprint.post("/devices/<serial>/state")
@allow_anonymous
def set_state(serial: str) -> Json:
    body = request.get_json()
    mode = Mode(body["mode"]) if "mode" in body else None
    changes = ReportedState(body.get("power"), mode, body.get("fanSpeed"), body.get("wearing"))
    device_actions.set_state(serial, changes)
    return {}


@blueprint.post("/devices/<serial>/filter-hours")
@allow_anonymous
def set_filter_hours(serial: str) -> Json:
    device_actions.set_filter_hours(serial, request.get_json()["usedHours"])
    return {}


@blueprint.post("/devices/<serial>/stop")
@allow_anonymous
def stop_reporting(serial: str) -> Json:
    device_actions.stop_reporting(serial, request.get_json().get("minutesAgo", 0))
    return {}


@blueprint.post("/devices/<serial>/resume")
@allow_anonymous
def resume_reporting(serial: str) -> Json:
    device_actions.resume_reporting(serial)
    return {}


@blueprint.post("/devices/<serial>/confirmations")
@allow_anonymous
def set_confirmation_delay(serial: str) -> Json:
    device_actions.set_confirmation_delay(serial, request.get_json()["delaySeconds"])
    return {}


@blueprint.post("/scenarios/<uuid:scenario_id>/backdate")
@allow_anonymous
def backdate_scenario(scenario_id: UUID) -> Json:
    backdate_scenario_save(scenario_id, timedelta(minutes=request.get_json()["minutes"]))
    return {}


@blueprint.get("/mails")
@allow_anonymous
def list_mails() -> list[dict[str, str]]:
    return cast(ConsoleMailSender, get_gateways().mail_sender).list_mails(request.args["recipient"])


@blueprint.get("/demo-login")
@allow_anonymous
def get_demo_login() -> Json:
    return {"email": DEMO_EMAIL, "password": DEMO_PASSWORD}
