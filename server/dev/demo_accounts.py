"""The test logins, and the simulated devices that exist in every dev stack."""

from msgspec.structs import replace

from airnook.accounts.models import User
from airnook.accounts.schemas import SignupIn
from airnook.accounts.sessions import find_user
from airnook.accounts.signup import create_account
from airnook.clock import get_current_time
from airnook.database import commit_transaction, db
from airnook.devices.capabilities import DeviceKind
from airnook.devices.schemas import DeviceClaimIn
from airnook.devices.service import claim_device
from airnook.homes.access import select_accessible_homes
from airnook.homes.models import Home
from airnook.ingest.batch import ingest_messages
from dev.device_actions import get_fake_cloud
from dev.device_models import SimulatedDevice, build_simulated_device
from dev.simulator import build_report, describe_device

DEMO_EMAIL = "demo@example.com"
NEIGHBOUR_EMAIL = "neighbour@example.com"
DEMO_PASSWORD = "airnook-demo"
CLAIMED_SERIAL = "AP1-0007"

SPARE_DEVICES = [
    build_simulated_device(DeviceKind.PURIFIER, "AP1-0042"),
    build_simulated_device(DeviceKind.PURIFIER, CLAIMED_SERIAL),
    replace(build_simulated_device(DeviceKind.PURIFIER, "AP1-0043"), confirmation_delay_seconds=4),
    replace(
        build_simulated_device(DeviceKind.PURIFIER, "AP1-0044"), confirmation_delay_seconds=None
    ),
    replace(build_simulated_device(DeviceKind.PURIFIER, "AP1-0099"), reporting=False),
    build_simulated_device(DeviceKind.SENSOR, "AS1-0042"),
    build_simulated_device(DeviceKind.HUMIDIFIER, "AH1-0042"),
    build_simulated_device(DeviceKind.PROTECTION, "AM1-0042"),
]


def register_device(device: SimulatedDevice) -> None:
    """Simulate `device`, unless it already is, and make it claimable without running ingest."""
    get_fake_cloud().add_device(device)
    ingest_messages([describe_device(device)])


def create_demo_account(email: str, display_name: str) -> tuple[User, Home]:
    signup = SignupIn(email=email, password=DEMO_PASSWORD, display_name=display_name)
    user = create_account(signup, get_current_time())
    return user, db.session.scalars(select_accessible_homes(user)).one()


def load_spare_devices() -> None:
    for device in SPARE_DEVICES:
        register_device(device)
    if find_user(NEIGHBOUR_EMAIL) is None:
        neighbour, home = create_demo_account(NEIGHBOUR_EMAIL, "Sam")
        claim = DeviceClaimIn(serial=CLAIMED_SERIAL, name="Office purifier", home_id=home.id)
        claim_device(neighbour, claim, get_current_time())
        commit_transaction()
        ingest_messages([build_report(device) for device in SPARE_DEVICES if device.reporting])
