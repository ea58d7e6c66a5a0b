"""A device's readings as a streamed CSV file."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

import sqlalchemy as sa
from werkzeug.utils import secure_filename

from airnook.api.pagination import MICROSECOND
from airnook.database import db
from airnook.devices.models import Device
from airnook.metrics.definitions import (
    METRIC_DEFINITIONS,
    Metric,
    TemperatureUnit,
    convert_to_fahrenheit,
)
from airnook.readings.models import VALUE_COLUMNS, readings
from airnook.readings.schemas import TimeRangeQuery

CHUNK_ROW_COUNT = 2000
# Without it, Excel reads the file in the system's code page and garbles "µg/m³".
BYTE_ORDER_MARK = "\ufeff"
# Spreadsheets in decimal-comma locales also start a cell after a semicolon.
FORMULA_START_PATTERN = re.compile(r"(^|;)(?=[ \"]*[=+\-@])")


def escape_formula(text: str) -> str:
    return FORMULA_START_PATTERN.sub(r"\1'", text)


def format_csv_rows(rows: Iterable[Sequence[object]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()


def format_column_title(metric: Metric, temperature_unit: TemperatureUnit) -> str:
    definition = METRIC_DEFINITIONS[metric]
    unit = "°F" if is_fahrenheit(metric, temperature_unit) else definition.unit
    return f"{definition.label} ({unit})" if unit else definition.label


def is_fahrenheit(metric: Metric, temperature_unit: TemperatureUnit) -> bool:
    return metric is Metric.TEMP and temperature_unit is TemperatureUnit.FAHRENHEIT


def format_value(value: float | None, in_fahrenheit: bool) -> str:
    if value is None:
        return ""
    # The rounding removes the conversion's floating-point error.
    shown_value = round(convert_to_fahrenheit(value), 6) if in_fahrenheit else value
    return repr(shown_value).removesuffix(".0")


def build_file_name(device: Device, period: TimeRangeQuery) -> str:
    """Return an ASCII name, which needs no quoting in a header and suits every file system."""
    zone = ZoneInfo(device.home.time_zone)
    start, end = (moment.astimezone(zone).date() for moment in (period.start, period.end))
    return secure_filename(f"Airnook {device.name} {start} to {end}.csv")


def fetch_row_chunks(
    series_id: int, metrics: Sequence[Metric], start: datetime, end: datetime
) -> Iterator[Sequence[sa.Row[*tuple[Any, ...]]]]:
    """Yield rows of a time and values. No connection or lock is held while the client reads."""
    statement = (
        sa.select(readings.c.at, *(VALUE_COLUMNS[metric] for metric in metrics))
        .where(readings.c.series_id == series_id, readings.c.at <= end)
        .order_by(readings.c.at)
        .limit(CHUNK_ROW_COUNT)
    )
    while True:
        rows = db.session.execute(statement.where(readings.c.at >= start)).all()
        db.session.commit()
        yield rows
        if len(rows) < CHUNK_ROW_COUNT:
            return
        start = rows[-1].at + MICROSECOND


def generate_csv(
    device: Device, period: TimeRangeQuery, temperature_unit: TemperatureUnit
) -> Iterator[str]:
    # A device can report metrics that its description does not list.
    known_metrics = {*device.metrics, *device.state.latest_readings}
    metrics = [metric for metric in Metric if metric in known_metrics]
    conversions = [is_fahrenheit(metric, temperature_unit) for metric in metrics]
    zone = ZoneInfo(device.home.time_zone)
    name = escape_formula(device.name)

    titles = [format_column_title(metric, temperature_unit) for metric in metrics]
    yield BYTE_ORDER_MARK + format_csv_rows([["Time", "Device", *titles]])
    for rows in fetch_row_chunks(device.series_id, metrics, period.start, period.end):
        yield format_csv_rows(
            [at.astimezone(zone).isoformat(), name, *map(format_value, values, conversions)]
            for at, *values in rows
        )
