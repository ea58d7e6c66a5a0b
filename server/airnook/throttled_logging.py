"""Warnings that a faulty or hostile device cannot turn into a flood of log lines."""

import logging
import time
from collections import Counter

THROTTLE_INTERVAL_SECONDS = 60

next_log_times: dict[str, float] = {}
suppressed_counts: Counter[str] = Counter()


def log_throttled(logger: logging.Logger, template: str, *arguments: object) -> None:
    """Log at most one line a minute for each `template`, which must be a constant."""
    now = time.monotonic()
    if now < next_log_times.get(template, now):
        suppressed_counts[template] += 1
        return
    next_log_times[template] = now + THROTTLE_INTERVAL_SECONDS
    if suppressed_count := suppressed_counts.pop(template, 0):
        logger.warning(f"{template} (%d similar lines suppressed)", *arguments, suppressed_count)
    else:
        logger.warning(template, *arguments)
