"""The three protocols and live updates, through the production processes."""

import json
import subprocess

import pytest
import socketio

from dev.production_stack.processes import wait_until
from tests.mqtt.support import (
    AIRGRADIENT_SERIAL,
    PURIFIER_METADATA,
    STARKVIND_SERIAL,
    build_starkvind_entry,
)
from tests.production.clients import PASSWORD, subscribe_to_topic
from tests.production.deployment import SMTP_PASSWORD


def run_mosquitto_pub(deployment, user, topic, document, *options):
    url = f"{deployment.broker.get_url(user)}/{topic}"
    subprocess.run(["mosquitto_pub", "-L", url, "-m", json.dumps(document), *options], check=True)


def test_airnook_device_raises_an_alarm_and_confirms_a_command(deployment, phone):
    def publish(topic_name, document, *options):
        topic = f"airnook/devices/AP1-0042/{topic_name}"
        run_mosquitto_pub(deployment, "AP1-0042", topic, document, "-q", "1", *options)

    publish("metadata", PURIFIER_METADATA, "--retain")
    device_id = phone.claim_device("AP1-0042")
    publish("telemetry", {"readings": {"pm25": 80}})
    publish("telemetry", {"readings": {"pm25": 82}})
    alerts = phone.wait_for_alerts("alarm")
    device_url = deployment.broker.get_url("AP1-0042")
    with subscribe_to_topic(device_url, "airnook/devices/AP1-0042/commands") as receive_command:
        command_id = phone.send_command(device_id, "fanSpeed", "4")
        publish("confirmations", {"id": receive_command()["id"], "state": {"fanSpeed": 4}})

    assert [alert["value"] for alert in alerts] == [82]
    assert phone.wait_for_command_result(command_id) == "done"


def test_airgradient_monitor_raises_an_alarm(deployment, phone):
    def publish(**document):
        topic = f"airgradient/readings/{AIRGRADIENT_SERIAL}"
        run_mosquitto_pub(deployment, AIRGRADIENT_SERIAL, topic, {"model": "I-9PSL", **document})

    publish(rco2=640, tvocIndex=101)
    device_id = phone.claim_device(AIRGRADIENT_SERIAL)
    publish(rco2=1700)
    publish(rco2=1700)

    assert len(phone.wait_for_alerts("alarm")) == 1
    assert phone.get_latest_values(device_id) == {"co2": 1700, "vocIndex": 101}


def test_starkvind_raises_an_alarm_and_confirms_a_command(deployment, phone):
    def publish(topic_name, document, *options):
        run_mosquitto_pub(
            deployment, "zigbee2mqtt", f"zigbee2mqtt/{topic_name}", document, *options
        )

    publish("bridge/devices", [build_starkvind_entry(friendly_name="Loft")], "--retain")
    device_id = phone.claim_device(STARKVIND_SERIAL)
    publish("Loft", {"fan_mode": "auto", "pm25": 80})
    publish("Loft", {"fan_mode": "auto", "pm25": 82})
    alerts = phone.wait_for_alerts("alarm")
    bridge_url = deployment.broker.get_url("zigbee2mqtt")
    with subscribe_to_topic(bridge_url, f"zigbee2mqtt/{STARKVIND_SERIAL}/set") as receive_request:
        command_id = phone.send_command(device_id, "fanSpeed", "4")
        publish("Loft", receive_request())

    assert [alert["value"] for alert in alerts] == [82]
    assert phone.wait_for_command_result(command_id) == "done"


def test_alert_from_ingest_reaches_a_socket(phone, purifier):
    phone.connect_socket()

    purifier.publish_readings(80, 82)

    alerts = wait_until(lambda: phone.events["alert"], "the alert event has arrived")
    assert [(alert["deviceId"], alert["value"]) for alert in alerts] == [(purifier.id, 82)]


def test_socket_with_an_invalid_token_is_refused(phone):
    errors = []
    phone.socket.on("connect_error", errors.append)

    with pytest.raises(socketio.exceptions.ConnectionError):
        phone.connect_socket(token="not-a-token")

    assert errors == [{"message": "unauthorized"}]


def test_sign_out_closes_the_socket(phone):
    reasons = []
    phone.socket.on("disconnect", reasons.append)
    phone.connect_socket()

    phone.http.post("/auth/logout").raise_for_status()

    assert wait_until(lambda: reasons, "the socket is closed") == ["server disconnect"]


def test_logs_hold_no_credential_or_code(deployment, phone, purifier):
    share = phone.post(f"/devices/{purifier.id}/shares", inviteeEmail="guest@example.com")
    wait_until(lambda: "Sending mail failed" in deployment.read_logs(), "the mail has failed")
    phone.connect_socket()
    phone.http.post("/auth/login", json={"email": phone.email, "password": f"{PASSWORD}!"})
    deployment.broker.stop()
    wait_until(lambda: "MQTT connection failed" in deployment.read_logs(), "the failure is logged")
    deployment.broker.start()

    logs = deployment.read_logs()

    secret_key = deployment.stack.environment["SECRET_KEY"]
    passwords = [PASSWORD, SMTP_PASSWORD, *deployment.broker.passwords.values()]
    secrets = [phone.token, secret_key, share["code"], *passwords]
    assert [secret for secret in secrets if secret in logs] == []


def test_every_process_stops_cleanly_on_sigterm(deployment):
    popens = {name: process.popen for name, process in deployment.stack.processes.items()}

    for popen in popens.values():
        popen.terminate()

    assert {name: popen.wait(60) for name, popen in popens.items()} == dict.fromkeys(popens, 0)
