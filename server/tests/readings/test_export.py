import csv
import io
import random
from datetime import datetime

import pytest

from airnook.clock import get_current_time
from airnook.readings.export import CHUNK_ROW_COUNT
from tests.support.devices import add_device
from tests.support.readings import get_time_ago, store_points


def request_export(account, device):
    period = {"from": get_time_ago(days=1).isoformat(), "to": get_current_time().isoformat()}
    return account.get(f"/devices/{device.id}/export", **period)


def export_rows(account, device):
    return list(
        csv.DictReader(io.StringIO(request_export(account, device).data.decode("utf-8-sig")))
    )


def test_the_exported_rows_equal_the_stored_readings(owner, device):
    generator = random.Random(1)
    ages = range(2 * CHUNK_ROW_COUNT, 0, -1)
    points = [(get_time_ago(seconds=age * 10.5), generator.uniform(0, 500)) for age in ages]
    store_points(device, [(get_time_ago(days=2), 1), *points])

    rows = export_rows(owner, device)

    exported = [(datetime.fromisoformat(row["Time"]), float(row["PM2.5 (µg/m³)"])) for row in rows]
    assert exported == points


def test_the_file_has_a_byte_order_mark_units_and_empty_cells_for_missing_values(owner, device):
    device.send_report(at=get_time_ago(minutes=1), pm25=12, temp=-2.5)

    response = request_export(owner, device)

    assert response.content_type == "text/csv; charset=utf-8"
    assert response.text == (
        "\ufeffTime,Device,PM2.5 (µg/m³),CO2 (ppm),TVOC (mg/m³),Temperature (°C),Humidity (%)\r\n"
        "2027-01-11T11:59:00+00:00,Bedroom,12,,,-2.5,\r\n"
    )


def test_temperatures_follow_the_users_unit(owner, device):
    store_points(device, [(get_time_ago(minutes=1), 21.3)], "temp")

    owner.patch("/me", {"temperatureUnit": "fahrenheit"})

    assert export_rows(owner, device)[0]["Temperature (°F)"] == "70.34"


def test_times_carry_the_homes_offset(owner, device):
    store_points(device, [(get_current_time(), 1)])

    owner.patch(f"/homes/{owner.home_id}", {"timeZone": "Asia/Kolkata"})

    assert export_rows(owner, device)[0]["Time"] == "2027-01-11T17:30:00+05:30"


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1st floor", "'-1st floor"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("a;=1+1;b", "a;'=1+1;b"),
        ('Küche, "oben" 🌿', 'Küche, "oben" 🌿'),
    ],
)
def test_a_name_stays_text(owner, name, expected_cell):
    device = add_device(owner, "sensor", name=name)
    store_points(device, [(get_current_time(), 1)])

    assert export_rows(owner, device)[0]["Device"] == expected_cell


@pytest.mark.parametrize(
    ("name", "expected_prefix"), [('Küche"; /..', "Airnook_Kuche_.._"), ("寝室", "Airnook_")]
)
def test_the_file_name_is_plain_ascii(owner, name, expected_prefix):
    response = request_export(owner, add_device(owner, "sensor", name=name))

    assert response.headers["Content-Disposition"] == (
        f"attachment; filename={expected_prefix}2027-01-10_to_2027-01-11.csv"
    )
