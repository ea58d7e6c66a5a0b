from datetime import UTC, datetime, timedelta

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from airnook.alarms.evaluation import AlarmState, Transition, evaluate_alarm_rule
from airnook.metrics.definitions import Direction

START_TIME = datetime(2027, 1, 1, tzinfo=UTC)
THRESHOLD = 75

reading_steps = st.lists(
    st.tuples(
        st.sampled_from([1, 10, 60, 600, 900, 1799, 1800, 2400]),
        st.sampled_from([0, 40, 74.99, 75, 75.01, 80, 200]),
    ),
    max_size=60,
)


def run_state_machine(readings, direction):
    state, transitions = AlarmState(), []
    for at, value in readings:
        state, transition = evaluate_alarm_rule(state, THRESHOLD, direction, value, at)
        transitions.append(transition)
    return transitions


def derive_transitions_from_history(readings, direction):
    """Apply the written rules to the whole history, with no state carried between readings."""
    sign = 1 if direction is Direction.ABOVE else -1
    crossings = [sign * (value - THRESHOLD) > 0 for _, value in readings]
    transitions = []
    for index, (at, _) in enumerate(readings):
        firing_indexes = [i for i, item in enumerate(transitions) if item is Transition.FIRED]
        is_active = bool(firing_indexes) and all(crossings[firing_indexes[-1] : index])
        is_rested = all(at - readings[i][0] >= timedelta(minutes=30) for i in firing_indexes)
        if is_active:
            transitions.append(None if crossings[index] else Transition.CLEARED)
        elif index > 0 and crossings[index - 1] and crossings[index] and is_rested:
            transitions.append(Transition.FIRED)
        else:
            transitions.append(None)
    return transitions


@seed(20270110)
@settings(max_examples=500, deadline=None, database=None)
@given(reading_steps, st.sampled_from(Direction))
def test_transitions_equal_those_derived_from_the_whole_history(steps, direction):
    readings, at = [], START_TIME
    for seconds, value in steps:
        at += timedelta(seconds=seconds)
        readings.append((at, value))

    transitions = run_state_machine(readings, direction)

    assert transitions == derive_transitions_from_history(readings, direction)
