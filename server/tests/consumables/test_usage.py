import pytest

from airnook.consumables import tasks
from tests.support.devices import add_device
from tests.support.stored_data import get_consumable


@pytest.fixture
def device(owner):
    return add_device(owner)


@pytest.fixture
def send_counters(device, clock):
    def send_values(*values):
        for value in values:
            clock.shift(1)
            device.send_report(used_hours={"HEPA filter": value})

    return send_values


def report_for_minutes(device, clock, minutes, **state):
    device.send_report(state=state)
    for _ in range(minutes // 5):
        clock.shift(300)
        device.send_report(state=state)


@pytest.mark.parametrize(
    ("counters", "used_hours"),
    [
        ([500], 500),
        ([500, 510], 510),
        ([500, 3], 500),
        ([500, 3, 10], 507),
        ([500, -1, float("nan"), 1e12, 501], 501),
    ],
)
def test_counter_sets_then_adds_and_never_lowers(
    owner, device, send_counters, counters, used_hours
):
    send_counters(*counters)

    assert get_consumable(owner, device)["usedHours"] == used_hours


@pytest.mark.parametrize(("power", "used_hours"), [(True, 0.5), (False, 0)])
def test_without_a_counter_time_with_the_power_on_counts(
    owner, device, clock, run_job, power, used_hours
):
    report_for_minutes(device, clock, 30, power=power)

    run_job("update_consumables")
    run_job("update_consumables")

    assert get_consumable(owner, device)["usedHours"] == pytest.approx(used_hours)


def test_time_offline_does_not_count(owner, device, clock, advance_clock, run_job):
    report_for_minutes(device, clock, 15, power=True)
    advance_clock(hours=3)
    report_for_minutes(device, clock, 15, power=True)

    run_job("update_consumables")

    assert get_consumable(owner, device)["usedHours"] == pytest.approx(0.5)


def test_mask_filter_is_used_only_while_the_fan_turns(owner, clock, run_job):
    mask = add_device(owner, "protection")
    report_for_minutes(mask, clock, 15, fan_speed=2)
    report_for_minutes(mask, clock, 15, fan_speed=0)

    run_job("update_consumables")

    assert get_consumable(owner, mask)["usedHours"] == pytest.approx(0.25)


def test_running_time_is_not_added_to_a_counter(owner, device, clock, run_job, send_counters):
    send_counters(500)
    report_for_minutes(device, clock, 30, power=True)

    run_job("update_consumables")

    assert get_consumable(owner, device)["usedHours"] == 500


def test_job_reaches_the_devices_of_every_chunk(owner, clock, run_job, monkeypatch):
    monkeypatch.setattr(tasks, "DEVICES_PER_TRANSACTION", 2)
    devices = [add_device(owner) for _ in range(3)]
    for device in devices:
        report_for_minutes(device, clock, 15, power=True)

    run_job("update_consumables")

    used_hours = [get_consumable(owner, device)["usedHours"] for device in devices]
    assert used_hours == pytest.approx([0.25] * 3)


def test_without_history_a_day_counts_24_hours(owner, device, send_counters):
    send_counters(1900)

    consumable = get_consumable(owner, device)
    assert (consumable["remainingPercent"], consumable["remainingDays"]) == (5, 4)


def test_history_of_less_than_a_day_counts_as_none(owner, device, send_counters, advance_clock):
    send_counters(1758)
    advance_clock(hours=23)

    send_counters(1760)

    assert get_consumable(owner, device)["remainingDays"] == 10


def test_device_that_never_ran_counts_24_hours_a_day(owner, device, send_counters, advance_clock):
    send_counters(1760)

    advance_clock(days=3)

    assert get_consumable(owner, device)["remainingDays"] == 10


def test_average_covers_the_time_since_the_claim(owner, device, send_counters, advance_clock):
    send_counters(1000)
    advance_clock(days=2)

    send_counters(1020)

    assert get_consumable(owner, device)["remainingDays"] == 98


def test_average_covers_only_the_last_seven_days(owner, device, advance_clock, run_job):
    counter_hours = 0
    device.send_report(used_hours={"HEPA filter": counter_hours})
    for daily_hours in [20] * 5 + [4] * 7:
        advance_clock(days=1)
        counter_hours += daily_hours
        device.send_report(used_hours={"HEPA filter": counter_hours})
        run_job("record_usage_samples")

    assert get_consumable(owner, device)["remainingDays"] == (2000 - 128) / 4


@pytest.mark.parametrize(
    ("counters", "titles"),
    [
        ([1799], []),
        ([1800, 1900, 1999], ["HEPA filter is running low"]),
        ([1900, 2000, 2001], ["HEPA filter needs replacing", "HEPA filter is running low"]),
    ],
)
def test_one_warning_at_ten_percent_and_one_at_zero(owner, send_counters, counters, titles):
    send_counters(*counters)

    assert [alert["title"] for alert in owner.get_alerts("consumable")] == titles


def test_warning_names_the_device_and_what_is_left(owner, send_counters):
    send_counters(1900)

    assert owner.get_alerts()[0]["message"] == "Bedroom has 5% left"


def test_overused_filter_shows_zero_and_warns_once(owner, device, send_counters, run_job):
    send_counters(2100)

    for _ in range(100):
        run_job("update_consumables")

    consumable = get_consumable(owner, device)
    assert (consumable["remainingPercent"], consumable["remainingDays"]) == (0, 0)
    assert [alert["title"] for alert in owner.get_alerts()] == ["HEPA filter needs replacing"]
