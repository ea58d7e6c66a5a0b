"""Claims devices and changes their details."""

from datetime import datetime

import sqlalchemy as sa

from airnook.accounts.models import User
from airnook.alerts.service import delete_alerts_of_former_members
from airnook.api.errors import ApiError
from airnook.api.fields import apply_patch
from airnook.api.limits import MAX_DEVICES_PER_ACCOUNT, require_below_limit
from airnook.context import get_gateways
from airnook.database import db, run_after_commit
from airnook.devices.models import Device, DeviceRegistration, DeviceState
from airnook.devices.schemas import DeviceClaimIn, DevicePatch
from airnook.groups.service import require_group_in_home
from airnook.homes.access import get_owned_home
from airnook.ingest.claiming import initialize_claimed_device
from airnook.ingest.registrations import get_description
from airnook.realtime.events import Resource, queue_device_changes


def lock_unclaimed_registration(user: User, normalized_serial: str) -> DeviceRegistration:
    """Return the serial's registration, locked so that concurrent claims run one at a time."""
    registration = db.session.get(DeviceRegistration, normalized_serial, with_for_update=True)
    owner_id = db.session.scalar(
        sa.select(Device.owner_id).where(Device.normalized_serial == normalized_serial)
    )
    if owner_id:
        message = (
            "You've already added this device"
            if owner_id == user.id
            else "Already registered to another account"
        )
        raise ApiError(409, "serial_already_claimed", message, "serial")
    if registration is None:
        message = "Serial number not found. Check it, and that the device is on and connected."
        raise ApiError(404, "serial_not_found", message, "serial")
    return registration


def claim_device(user: User, claim: DeviceClaimIn, now: datetime) -> Device:
    home = get_owned_home(user, claim.home_id)
    require_group_in_home(claim.group_id, home.id)
    require_below_limit(Device.owner_id == user.id, MAX_DEVICES_PER_ACCOUNT, "devices")
    registration = lock_unclaimed_registration(user, claim.serial)
    description = get_description(registration)
    device = Device(
        normalized_serial=registration.normalized_serial,
        protocol=registration.protocol,
        serial=registration.serial,
        owner_id=user.id,
        home=home,
        group_id=claim.group_id,
        name=claim.name,
        room=claim.room,
        model=description.model,
        kind=description.kind,
        metrics=list(description.metrics),
        supported_commands=list(description.supported_commands),
        supported_modes=list(description.supported_modes),
        requires_polling=description.requires_polling,
        created_at=now,
        state=DeviceState(),
    )
    db.session.add(device)
    db.session.flush()
    initialize_claimed_device(device, registration, now)
    queue_device_changes(device.id, Resource.DEVICES, Resource.HOMES)
    run_after_commit(lambda: get_gateways().device_cloud.claim_device(description.address))
    return device


def update_device(user: User, device: Device, patch: DevicePatch) -> None:
    home = get_owned_home(user, patch.home_id or device.home_id)
    require_group_in_home(patch.group_id, home.id)
    if home.id != device.home_id:
        previous_home = device.home
        device.home, device.group_id = home, None
        delete_alerts_of_former_members(previous_home)
    apply_patch(device, patch)
    queue_device_changes(device.id, Resource.DEVICES, Resource.HOMES)
