import pytest

from tests.support.devices import add_device
from tests.support.ingest import send_readings


@pytest.fixture
def raise_alarm(owner, clock):
    device = add_device(owner)
    return lambda: send_readings(device, clock, pm25=[80, 80])


@pytest.fixture
def acknowledge_last_notification(gateways):
    def acknowledge_for_account(account):
        notification = gateways.push_sender.get_notifications(account)[-1]
        account.post(f"/notifications/{notification.id}/acknowledgement")

    return acknowledge_for_account
