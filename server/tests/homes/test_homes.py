import pytest

from tests.support.accounts import share_device
from tests.support.devices import add_device


def patch_home(account, **fields):
    return account.patch(f"/homes/{account.home_id}", fields)


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [("  Maple   Street\n", "Maple Street"), ("家 🏡", "家 🏡"), ("e\u0301" * 30, "é" * 30)],
)
def test_name_is_cleaned_and_may_use_any_script(owner, typed_name, expected_name):
    assert owner.post("/homes", {"name": typed_name}).json["name"] == expected_name


@pytest.mark.parametrize("name", ["", "   ", "x" * 31, "nul\0", None])
def test_invalid_name_is_refused(owner, name):
    assert "name" in patch_home(owner, name=name).json["fieldErrors"]


def test_half_a_location_is_refused_and_changes_nothing(owner):
    response = patch_home(owner, name="Cabin", lat=52.5)

    assert "lon" in response.json["fieldErrors"]
    assert owner.get("/homes").json[0]["name"] == "My home"


def test_location_at_zero_degrees_is_a_location(owner):
    home = patch_home(owner, lat=0, lon=0).json

    assert (home["lat"], home["lon"]) == (0, 0)


def test_location_can_be_removed(owner):
    patch_home(owner, lat=52.5, lon=13.4)

    assert patch_home(owner, lat=None, lon=None).json["lat"] is None


def test_home_with_a_device_cannot_be_deleted(owner):
    add_device(owner)

    assert owner.delete(f"/homes/{owner.home_id}").json["code"] == "home_not_empty"


def test_empty_home_is_deleted(owner):
    owner.delete(f"/homes/{owner.home_id}")

    assert owner.get("/homes").json == []


def test_member_sees_the_location_rounded(owner, other_user):
    patch_home(owner, lat=52.5163, lon=13.3777)
    share_device(owner, add_device(owner), other_user)

    shared_home = other_user.get("/homes").json[1]

    assert (shared_home["lat"], shared_home["lon"]) == (52.5, 13.4)


def test_member_counts_only_the_shared_devices(owner, other_user):
    add_device(owner, name="Private")
    share_device(owner, add_device(owner), other_user)

    assert other_user.get("/homes").json[1]["deviceCount"] == 1


def test_sensitive_limits_lower_only_higher_pm25_limits(owner):
    default_device, strict_device = add_device(owner), add_device(owner)
    rule = {"metric": "pm25", "threshold": 20, "direction": "above", "enabled": True}
    owner.post(f"/devices/{strict_device.id}/alarm-rules", rule)

    owner.post(f"/homes/{owner.home_id}/sensitive-limits")

    thresholds = [
        owner.get(f"/devices/{device.id}/alarm-rules").json[0]["threshold"]
        for device in (default_device, strict_device)
    ]
    assert thresholds == [35, 20]
