"""Reads what ingest has stored, through the API."""

from datetime import timedelta

from airnook.clock import get_current_time


def get_device(account, device):
    return account.get(f"/devices/{device.id}").json


def get_latest_values(account, device):
    return {item["metric"]: item["value"] for item in get_device(account, device)["latestReadings"]}


def get_stored_readings(account, device, metric):
    now = get_current_time()
    query = {"from": (now - timedelta(days=30)).isoformat(), "to": (now + timedelta(1)).isoformat()}
    response = account.get(f"/devices/{device.id}/readings", metric=metric, limit=1000, **query)
    return sorted(response.json["items"], key=lambda item: item["at"])


def get_stored_values(account, device, metric):
    return [item["value"] for item in get_stored_readings(account, device, metric)]


def get_consumable(account, device):
    return get_device(account, device)["consumables"][0]


def save_rule(account, device, metric="pm25", threshold=75, direction="above", enabled=True):
    body = {"metric": metric, "threshold": threshold, "direction": direction, "enabled": enabled}
    return account.post(f"/devices/{device.id}/alarm-rules", body)


def get_rules(account, device):
    return {rule["metric"]: rule for rule in account.get(f"/devices/{device.id}/alarm-rules").json}
