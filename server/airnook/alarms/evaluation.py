"""The state machine of alarms and metric triggers."""

from datetime import datetime, timedelta
from enum import Enum, auto

from msgspec import Struct

from airnook.metrics.definitions import Direction

REQUIRED_READING_COUNT = 2
COOLDOWN = timedelta(minutes=30)


class AlarmState(Struct, frozen=True, gc=False):
    """`peak_value` is the reading furthest beyond the threshold since the condition began."""

    consecutive_count: int = 0
    active: bool = False
    last_fired_at: datetime | None = None
    peak_value: float | None = None


class Transition(Enum):
    FIRED = auto()
    CLEARED = auto()


def is_beyond(value: float, limit: float, direction: Direction) -> bool:
    return value > limit if direction is Direction.ABOVE else value < limit


def evaluate_alarm_rule(
    state: AlarmState,
    threshold: float,
    direction: Direction,
    value: float,
    at: datetime,
    may_fire: bool = True,
) -> tuple[AlarmState, Transition | None]:
    """Return the state after the reading `(value, at)`, and the transition that it caused.

    Readings count during the cooldown and while `may_fire` is false, so a condition that persists
    fires with the first reading afterwards.
    """
    if not is_beyond(value, threshold, direction):
        transition = Transition.CLEARED if state.active else None
        return AlarmState(last_fired_at=state.last_fired_at), transition

    count = min(state.consecutive_count + 1, REQUIRED_READING_COUNT)
    peak_value = state.peak_value
    if peak_value is None or is_beyond(value, peak_value, direction):
        peak_value = value
    is_cooling_down = state.last_fired_at is not None and at - state.last_fired_at < COOLDOWN
    if count == REQUIRED_READING_COUNT and may_fire and not state.active and not is_cooling_down:
        return AlarmState(count, True, at, peak_value), Transition.FIRED
    return AlarmState(count, state.active, state.last_fired_at, peak_value), None
