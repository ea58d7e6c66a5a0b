import subprocess

import pytest

from airnook.production.settings import load_settings
from dev.production_stack.processes import SERVER_DIRECTORY
from dev.production_stack.stack import ProductionStack, get_procfile_command

VALID_VARIABLES = {
    "DATABASE_URL": "postgresql:///unused",
    "REDIS_URL": "redis://127.0.0.1:1",
    "MQTT_URL": "mqtt://server:broker-password@127.0.0.1:1",
    "SECRET_KEY": "test-secret-" * 4,
}


def get_refusal(monkeypatch, variables):
    for name, value in (VALID_VARIABLES | variables).items():
        monkeypatch.setenv(name, value)
    with pytest.raises(SystemExit) as exit_information:
        load_settings()
    return str(exit_information.value)


@pytest.mark.parametrize(
    ("variables", "expected_text"),
    [
        ({"SECRET_KEY": ""}, "SECRET_KEY is not set"),
        ({"SECRET_KEY": "short"}, "SECRET_KEY must have at least 32 characters"),
        ({"MQTT_URL": ""}, "MQTT_URL is not set"),
        ({"MQTT_URL": "http://127.0.0.1"}, "MQTT_URL"),
        ({"MQTT_URL": "mqtt://"}, "MQTT_URL: needs a host"),
        ({"ZIGBEE2MQTT_BASE_TOPIC": "zigbee/#"}, "ZIGBEE2MQTT_BASE_TOPIC"),
        ({"SMTP_URL": "smtp://127.0.0.1:1"}, "MAIL_SENDER"),
        ({"INGEST_PARTITION_INDEX": "1"}, "INGEST_PARTITION_INDEX must be less"),
    ],
)
def test_refusal_names_the_invalid_variable(monkeypatch, variables, expected_text):
    assert expected_text in get_refusal(monkeypatch, variables)


def test_refusal_does_not_quote_a_password(monkeypatch):
    refusal = get_refusal(monkeypatch, {"MQTT_URL": "mqtt://server:hunter2/x@127.0.0.1"})

    assert "percent-encode the password" in refusal
    assert "hunter2" not in refusal


@pytest.mark.parametrize("process_type", ["release", "web", "ingest", "worker", "beat"])
def test_process_without_a_secret_key_exits_with_one_line(tmp_path, process_type):
    environment = ProductionStack(tmp_path, VALID_VARIABLES | {"SECRET_KEY": ""}).environment

    result = subprocess.run(
        get_procfile_command(process_type),
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=90,
    )

    assert result.returncode == 1
    assert result.stdout + result.stderr == "Invalid configuration: SECRET_KEY is not set\n"
