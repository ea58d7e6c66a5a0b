"""Commands, scenarios and their confirmations."""

from uuid import uuid4


def send_command(account, device, command="fanSpeed", value="4", command_id=None):
    body = {"id": command_id or str(uuid4()), "command": command, "value": value}
    return account.post(f"/devices/{device.id}/commands", body)


def get_sent_values(gateways):
    return [command.value for _, command in gateways.device_cloud.sent_commands]


def confirm_last_command(gateways, device, **state):
    commands = gateways.device_cloud.sent_commands
    command = next(item for address, item in reversed(commands) if address == device.address)
    device.send_report(command_id=command.id, state=state)


def build_action(device, command="mode", value="sleep"):
    return {"deviceId": device.id, "command": command, "value": value}


def build_scenario(account, *actions, **fields):
    return {"homeId": account.home_id, "name": "Sleep", "actions": list(actions), **fields}


def build_metric_trigger(device, metric="pm25", threshold=75, direction="above"):
    return {
        "triggerType": "metric",
        "triggerDeviceId": device.id,
        "triggerMetric": metric,
        "triggerThreshold": threshold,
        "triggerDirection": direction,
    }


def create_scenario(account, *actions, **fields):
    response = account.post("/scenarios", build_scenario(account, *actions, **fields))
    assert response.status_code == 201, response.json
    return response.json
