"""Checks what devices send. An invalid value is dropped alone."""

import logging
from datetime import datetime, timedelta
from itertools import islice

from airnook.devices.serials import normalize_serial
from airnook.gateways.device_cloud import DeviceDescription, DeviceReport
from airnook.metrics.definitions import METRIC_DEFINITIONS, Metric
from airnook.throttled_logging import log_throttled

logger = logging.getLogger(__name__)

MAX_CLOCK_SKEW = timedelta(seconds=60)
MAX_TEXT_LENGTH = 100
MAX_URL_LENGTH = 2000
MAX_CONSUMABLE_COUNT = 20
MAX_HOURS = 1_000_000


def get_report_time(report: DeviceReport) -> datetime:
    if report.at is None or report.at - report.received_at > MAX_CLOCK_SKEW:
        return report.received_at
    return report.at


def get_valid_readings(report: DeviceReport) -> dict[Metric, float]:
    readings = {
        metric: value
        for metric, value in report.readings.items()
        if value in METRIC_DEFINITIONS[metric].valid_range
    }
    if len(readings) < len(report.readings):
        log_throttled(logger, "Dropped out-of-range readings from %.100r", report.address.serial)
    return readings


def is_valid_text(text: str) -> bool:
    return 0 < len(text) <= MAX_TEXT_LENGTH and text.isprintable()


def get_valid_counters(report: DeviceReport) -> dict[str, float]:
    return {
        consumable_type: hours
        for consumable_type, hours in islice(report.used_hours.items(), MAX_CONSUMABLE_COUNT)
        if is_valid_text(consumable_type) and 0 <= hours <= MAX_HOURS
    }


def is_valid_description(description: DeviceDescription) -> bool:
    serial, consumables = description.address.serial, description.consumables
    return (
        all(map(is_valid_text, [serial, normalize_serial(serial), description.model]))
        and len({item.type for item in consumables}) == len(consumables) <= MAX_CONSUMABLE_COUNT
        and all(
            is_valid_text(item.type)
            and 0 < item.life_hours <= MAX_HOURS
            and len(item.buy_url or "") <= MAX_URL_LENGTH
            for item in consumables
        )
    )
