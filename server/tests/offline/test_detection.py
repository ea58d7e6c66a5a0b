import pytest
from msgspec.structs import replace

from airnook.clock import get_current_time
from airnook.database import db
from airnook.ingest.batch import ingest_messages
from airnook.offline.heartbeat import record_heartbeat
from tests.support.devices import FakeDevice, add_device
from tests.support.ingest import detect_offline_devices
from tests.support.stored_data import get_device


@pytest.fixture
def device(owner):
    return add_device(owner)


@pytest.fixture
def run_ingest_for(advance_clock, run_job):
    """Return a function that lets minutes pass with heartbeats and offline detection."""

    def run_minutes(minutes):
        for minute in range(minutes + 1):
            advance_clock(minutes=1 if minute else 0)
            record_heartbeat(get_current_time())
            db.session.commit()
            run_job("alert_offline_devices")

    return run_minutes


def use_partition(settings, index, count):
    settings.ingest_partition_index, settings.ingest_partition_count = index, count


@pytest.mark.parametrize(("minutes", "alert_count"), [(5, 0), (6, 1), (20, 1)])
def test_silence_of_more_than_five_minutes_raises_one_alert(
    owner, device, run_ingest_for, minutes, alert_count
):
    run_ingest_for(minutes)

    assert len(owner.get_alerts("offline")) == alert_count


def test_alert_gives_the_last_seen_time_in_the_time_zone_of_the_home(owner, device, run_ingest_for):
    owner.patch(f"/homes/{owner.home_id}", {"timeZone": "Asia/Tokyo"})

    run_ingest_for(6)

    [alert] = owner.get_alerts()
    assert (alert["title"], alert["message"]) == ("Bedroom is offline", "Last seen at 21:00")


def test_going_offline_sends_a_status_event(owner, device, run_ingest_for, sockets):
    run_ingest_for(6)

    statuses = sockets.get_payloads(owner, "deviceStatus")
    assert [status["online"] for status in statuses] == [True, False]


def test_alert_clears_when_the_device_returns(owner, device, run_ingest_for):
    run_ingest_for(6)

    device.send_report()

    assert owner.get_alerts()[0]["clearedAt"] is not None


def test_each_offline_period_has_its_own_alert(owner, device, run_ingest_for):
    run_ingest_for(6)
    device.send_report()

    run_ingest_for(6)

    assert [bool(alert["clearedAt"]) for alert in owner.get_alerts()] == [False, True]


def test_device_that_resends_the_same_report_goes_offline_once(owner, device, run_ingest_for):
    at = get_current_time()

    for _ in range(8):
        device.send_report(at=at, pm25=10)
        run_ingest_for(1)

    assert get_device(owner, device)["online"] is False
    assert [alert["clearedAt"] for alert in owner.get_alerts("offline")] == [None]


def test_device_that_has_never_reported_raises_no_alert(owner, run_ingest_for):
    add_device(owner, online=False)

    run_ingest_for(10)

    assert owner.get_alerts() == []


def test_device_that_was_claimed_offline_raises_no_alert(owner, advance_clock, run_job):
    device = FakeDevice()
    device.send_report(pm25=10)
    advance_clock(minutes=10)
    owner.post("/devices/claim", {"serial": device.serial, "name": "A", "homeId": owner.home_id})

    detect_offline_devices(run_job)

    assert owner.get_alerts() == []


@pytest.mark.parametrize(("kind", "push_count"), [("purifier", 1), ("protection", 0)])
def test_offline_protection_device_is_listed_but_not_pushed(
    owner, run_ingest_for, gateways, kind, push_count
):
    add_device(owner, kind)

    run_ingest_for(6)

    assert len(owner.get_alerts("offline")) == 1
    assert len(gateways.push_sender.get_notifications(owner)) == push_count


def test_detection_pauses_while_ingest_is_down(
    owner, device, run_ingest_for, advance_clock, run_job
):
    run_ingest_for(1)
    advance_clock(minutes=30)

    run_job("alert_offline_devices")

    assert owner.get_alerts() == []


@pytest.mark.parametrize(("minutes", "alert_count"), [(5, 0), (6, 1)])
def test_devices_get_five_minutes_to_report_after_an_ingest_outage(
    owner, device, run_ingest_for, advance_clock, minutes, alert_count
):
    run_ingest_for(1)
    advance_clock(minutes=30)

    run_ingest_for(minutes)

    assert len(owner.get_alerts()) == alert_count


def test_detection_pauses_only_for_the_partition_that_is_down(owner, settings, run_ingest_for):
    use_partition(settings, 0, count=2)
    add_device(owner, name="Partition down")
    run_ingest_for(0)
    use_partition(settings, 1, count=2)
    add_device(owner, name="Partition up")

    run_ingest_for(6)

    assert [alert["title"] for alert in owner.get_alerts()] == ["Partition up is offline"]


def test_device_of_a_removed_partition_is_still_detected(owner, settings, run_ingest_for):
    use_partition(settings, 1, count=2)
    add_device(owner)
    run_ingest_for(0)
    use_partition(settings, 0, count=1)

    run_ingest_for(6)

    assert len(owner.get_alerts("offline")) == 1


def test_only_quiet_devices_that_require_polling_are_polled(owner, gateways, clock, run_job):
    quiet_device, reporting_device, _unpolled_device = (add_device(owner) for _ in range(3))
    for device in (quiet_device, reporting_device):
        ingest_messages([replace(device.description, requires_polling=True)])
    clock.shift(60)
    reporting_device.send_report()

    run_job("poll_quiet_devices")

    assert gateways.device_cloud.polled_addresses == [quiet_device.address]
