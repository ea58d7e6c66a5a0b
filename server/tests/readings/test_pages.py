import pytest

from airnook.clock import get_current_time
from tests.support.readings import get_time_ago, store_points


def get_page(account, device, **query):
    period = {"from": get_time_ago(minutes=4).isoformat(), "to": get_current_time().isoformat()}
    return account.get(f"/devices/{device.id}/readings", metric="pm25", **(period | query))


def test_pages_hold_each_reading_of_the_metric_and_period_once(owner, device):
    store_points(device, [(get_time_ago(minutes=age), age) for age in range(-1, 6)])
    store_points(device, [(get_time_ago(seconds=90), 620)], "co2")

    first_page = get_page(owner, device, limit=3).json
    last_page = get_page(owner, device, limit=3, cursor=first_page["nextCursor"]).json

    assert [item["value"] for item in first_page["items"] + last_page["items"]] == [4, 3, 2, 1, 0]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("query", "expected_message"),
    [
        ({"from": "2027-02-01T00:00:00Z"}, "The period can't end before it starts."),
        ({"from": "2025-01-01T00:00:00Z"}, "Choose a period of at most 366 days."),
        ({"from": "0001-01-01T00:00:00+14:00"}, "Choose a time between the years 1970 and 2999."),
        ({"to": "9999-12-31T23:59:59-12:00"}, "Choose a time between the years 1970 and 2999."),
    ],
)
def test_an_impossible_period_is_refused(owner, device, query, expected_message):
    response = get_page(owner, device, **query)

    assert (response.status_code, response.json["message"]) == (422, expected_message)


@pytest.mark.parametrize("query", [{"limit": 1001}, {"cursor": "x"}, {"from": "2027-01-11T11:00"}])
def test_a_malformed_parameter_is_refused(owner, device, query):
    response = get_page(owner, device, **query)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, list(query))
