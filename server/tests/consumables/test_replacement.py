from datetime import datetime

import pytest
from msgspec.structs import replace

from airnook.clock import get_current_time
from airnook.gateways.device_cloud import ConsumableDescription
from airnook.ingest.batch import ingest_messages
from tests.support.accounts import share_device
from tests.support.devices import HEPA_FILTER, add_device
from tests.support.stored_data import get_consumable


@pytest.fixture
def device(owner, clock):
    device = add_device(owner)
    device.send_report(used_hours={"HEPA filter": 1900})
    clock.shift(60)
    return device


def mark_replaced(account, device):
    return account.post(f"/consumables/{get_consumable(account, device)['id']}/replacement")


def set_buy_url(account, device, buy_url):
    return account.patch(
        f"/consumables/{get_consumable(account, device)['id']}", {"buyUrl": buy_url}
    )


def describe_consumable(device, consumable):
    ingest_messages([replace(device.description, consumables=(consumable,))])


def test_replacement_starts_a_new_installation(owner, device):
    consumable = mark_replaced(owner, device).json

    assert (consumable["remainingPercent"], consumable["low"]) == (100, False)
    assert datetime.fromisoformat(consumable["installedAt"]) == get_current_time()


def test_replacement_clears_the_warning(owner, device):
    mark_replaced(owner, device)

    assert owner.get_alerts()[0]["clearedAt"] is not None


def test_counter_that_was_not_reset_adds_only_its_increase(owner, device):
    mark_replaced(owner, device)

    device.send_report(used_hours={"HEPA filter": 1910})

    assert get_consumable(owner, device)["usedHours"] == 10


def test_running_time_before_the_replacement_is_not_counted_after_it(owner, clock, run_job):
    device = add_device(owner)
    device.send_report(state={"power": True})
    clock.shift(300)
    device.send_report()
    mark_replaced(owner, device)

    run_job("update_consumables")

    assert get_consumable(owner, device)["usedHours"] == 0


def test_each_installation_gets_its_own_warning(owner, device):
    mark_replaced(owner, device)

    device.send_report(used_hours={"HEPA filter": 3800})

    assert len(owner.get_alerts("consumable")) == 2


def test_job_warns_about_a_consumable_without_a_counter(owner, clock, run_job):
    device = add_device(owner)
    describe_consumable(device, ConsumableDescription("Wick", 1))
    for _ in range(12):
        device.send_report(state={"power": True})
        clock.shift(300)

    run_job("update_consumables")

    assert [alert["message"] for alert in owner.get_alerts()] == ["Bedroom has 8% left"]


def test_member_may_mark_replaced(owner, other_user, device):
    share_device(owner, device, other_user)

    assert mark_replaced(other_user, device).json["remainingPercent"] == 100


def test_member_may_not_change_the_buy_url(owner, other_user, device):
    share_device(owner, device, other_user)

    assert set_buy_url(other_user, device, "https://example.org/").status_code == 403


@pytest.mark.parametrize(
    "text", ["https://shop.example.org/a", " HTTPS://Shop.example.org/a ", "shop.example.org/a"]
)
def test_typed_buy_url_is_normalized(owner, device, text):
    assert set_buy_url(owner, device, text).json["buyUrl"] == "https://shop.example.org/a"


@pytest.mark.parametrize(
    "text", ["http://example.org", "javascript:alert(1)", "filter", "me@example.org", "a b.org"]
)
def test_buy_url_that_is_not_https_is_refused(owner, device, text):
    assert "buyUrl" in set_buy_url(owner, device, text).json["fieldErrors"]


def test_empty_buy_url_restores_the_address_of_the_device(owner, device):
    set_buy_url(owner, device, "https://example.org/")

    assert set_buy_url(owner, device, "").json["buyUrl"] == HEPA_FILTER.buy_url


def test_buy_url_of_the_owner_survives_a_new_description(owner, device):
    set_buy_url(owner, device, "https://example.org/")

    describe_consumable(device, replace(HEPA_FILTER, buy_url="https://example.com/new"))

    assert get_consumable(owner, device)["buyUrl"] == "https://example.org/"


def test_described_buy_url_that_is_not_https_is_ignored(owner, device):
    describe_consumable(device, replace(HEPA_FILTER, buy_url="http://example.com/hepa"))

    assert get_consumable(owner, device)["buyUrl"] is None
