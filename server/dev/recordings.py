"""Reads a CSV recording of readings."""

import csv
import re
import statistics
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path

from airnook.gateways.mqtt.zigbee_devices import TVOC_MG_PER_M3_PER_PPB
from airnook.metrics.definitions import Metric
from dev.device_actions import TimedReadings
from dev.fake_device_cloud import DevCommandError

TIME_HEADERS = ("date", "time", "timestamp", "datetime", "at")
METRICS_BY_HEADER = {metric.value.lower(): metric for metric in Metric} | {
    "temperature": Metric.TEMP,
    "humid": Metric.HUMIDITY,
}
UNIT_CONVERSIONS: dict[str, Callable[[float], float]] = {
    "": float,
    "C": float,
    "F": lambda value: round((value - 32) * 5 / 9, 2),
    "ppb": lambda value: round(value * TVOC_MG_PER_M3_PER_PPB, 4),
}
MAX_INDOOR_CELSIUS = 45
DECIMAL_COMMA_PATTERN = re.compile(r"-?\d+,\d{1,2}")


@dataclass
class Column:
    header: str
    unit: str = ""


@dataclass
class Recording:
    columns: dict[Metric, Column]
    rows: list[TimedReadings]


def simplify_header(header: str) -> str:
    """Turn `PM2.5 (µg/m³)` into `pm25`."""
    return re.sub(r"\(.*\)|[^a-z0-9]", "", header.lower())


def parse_time(text: str, line_number: int) -> datetime:
    try:
        moment = datetime.fromisoformat(text.replace("/", "-"))
    except ValueError:
        message = f"Line {line_number}: time {text!r} is not in the form 2027-01-10 08:15:00."
        raise DevCommandError(message) from None
    return moment if moment.tzinfo else moment.replace(tzinfo=UTC)


def parse_number(text: str, line_number: int, thousands_separator: str) -> float:
    try:
        if re.fullmatch(rf"[1-9]\d{{0,2}}[{thousands_separator}]\d{{3}}", text):
            raise ValueError("The separator could mark decimals or thousands")
        return float(text.replace(",", ".").replace("\u2212", "-"))
    except ValueError:
        message = f"Line {line_number}: {text!r} is not a plain number such as 1234.5."
        raise DevCommandError(message) from None


def read_table(path: Path) -> tuple[list[str], dict[int, dict[str, str]]]:
    """Return the headers and the non-empty rows by line number."""
    try:
        lines = path.read_text(encoding="utf-8-sig").splitlines()
    except UnicodeDecodeError:
        raise DevCommandError(f"{path.name} is not UTF-8. Save it as CSV UTF-8.") from None
    delimiter = max(",;\t", key="".join(lines[:1]).count)
    cells = [[cell.strip() for cell in row] for row in csv.reader(lines, delimiter=delimiter)]
    headers = cells[0] if cells else []
    rows = {}
    for line_number, row in enumerate(cells[1:], start=2):
        if any(row[len(headers) :]):
            raise DevCommandError(f"Line {line_number} has more values than line 1 has headers.")
        if any(row):
            rows[line_number] = dict(zip(headers, row, strict=False))
    return headers, rows


def read_recording(path: Path, chosen_columns: Mapping[Metric, Column]) -> Recording:
    """Read the columns named after a metric, and `chosen_columns`, in time order."""
    headers, table = read_table(path)
    time_headers = [header for header in headers if simplify_header(header) in TIME_HEADERS]
    columns = {
        METRICS_BY_HEADER[simplify_header(header)]: Column(header)
        for header in headers
        if simplify_header(header) in METRICS_BY_HEADER
    } | dict(chosen_columns)
    if not time_headers or not columns or not table:
        raise DevCommandError(
            f"{path.name} needs a header in line 1 with a time column and a metric column, and "
            f"one row; found headers={headers}. Name other columns with --column."
        )

    times = {
        number: parse_time(" ".join(row.get(header, "") for header in time_headers), number)
        for number, row in table.items()
    }
    cells = (cell for row in table.values() for cell in row.values())
    thousands_separator = "." if any(map(DECIMAL_COMMA_PATTERN.fullmatch, cells)) else ","
    readings: dict[int, dict[Metric, float]] = {number: {} for number in table}
    for metric, column in columns.items():
        if column.header not in headers:
            raise DevCommandError(f"{path.name} has no column {column.header!r}.")
        values = {
            number: parse_number(row[column.header], number, thousands_separator)
            for number, row in table.items()
            if row.get(column.header)
        }
        if metric is Metric.TEMP and values and not column.unit:
            column.unit = "F" if statistics.median(values.values()) > MAX_INDOOR_CELSIUS else "C"
        for number, value in values.items():
            readings[number][metric] = UNIT_CONVERSIONS[column.unit](value)
    rows = [(times[number], readings[number]) for number in sorted(table, key=times.__getitem__)]
    return Recording(columns, rows)
