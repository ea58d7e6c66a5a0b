from datetime import UTC, datetime

import pytest

from airnook.metrics.definitions import Metric
from dev.fake_device_cloud import DevCommandError
from dev.recordings import Column, read_recording

TIME = datetime(2027, 1, 10, 8, 15, tzinfo=UTC)


@pytest.fixture
def read_rows(tmp_path):
    def write_and_read(text, columns=None):
        path = tmp_path / "recording.csv"
        path.write_bytes(text.encode())
        return read_recording(path, columns or {}).rows

    return write_and_read


@pytest.mark.parametrize(
    "text",
    [
        "timestamp,pm25\n2027-01-10T08:15:00Z,12.5\n",
        "\ufeffTime;PM2.5 (µg/m³)\r\n2027-01-10 09:15:00+01:00;12,5\r\n;\r\n",
        "Date,Time,pm25,co2\n2027/01/10,08:15:00, 12.5 ,\n",
    ],
)
def test_common_spellings_give_the_same_rows(read_rows, text):
    assert read_rows(text) == [(TIME, {Metric.PM25: 12.5})]


def test_room_temperatures_in_fahrenheit_are_converted(read_rows):
    assert read_rows("timestamp,temp\n2027-01-10 08:15,68\n") == [(TIME, {Metric.TEMP: 20})]


def test_chosen_column_is_converted_from_ppb(read_rows):
    rows = read_rows("timestamp,voc\n2027-01-10 08:15,200\n", {Metric.TVOC: Column("voc", "ppb")})

    assert rows == [(TIME, {Metric.TVOC: 0.9})]


@pytest.mark.parametrize(
    "row", ["01/02/2027 08:15;12", "2027-01-10 08:15;1,234", "2027-01-10;high"]
)
def test_ambiguous_or_invalid_value_names_its_line(read_rows, row):
    with pytest.raises(DevCommandError, match="Line 2"):
        read_rows(f"timestamp;pm25\n{row}\n")


def test_thousands_point_beside_decimal_commas_is_not_read_as_a_decimal(read_rows):
    with pytest.raises(DevCommandError, match=r"1\.019"):
        read_rows("timestamp;temp;co2\n2027-01-10 08:15;21,5;1.019\n")
