from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from airnook.accounts.authentication import get_current_user
from airnook.api.rate_limits import FAILED_CLAIM_LIMIT, get_user_key, limiter
from airnook.clock import get_current_time
from airnook.database import commit_transaction, db
from airnook.devices import deletion, service
from airnook.devices.access import (
    get_accessible_device,
    get_owned_device,
    select_accessible_devices,
)
from airnook.devices.models import Device
from airnook.devices.schemas import DeviceClaimIn, DeviceListOut, DeviceOut, DevicePatch
from airnook.devices.serialization import serialize_devices
from airnook.homes.schemas import HomeFilterQuery

blueprint = APIBlueprint("devices", __name__)


def serialize_for_caller(device: Device) -> DeviceOut:
    return serialize_devices(get_current_user(), [device], get_current_time())[0]


@blueprint.get("/devices")
@blueprint.input(HomeFilterQuery, location="query", arg_name="query")
@blueprint.output(DeviceListOut)
def list_devices(query: HomeFilterQuery) -> DeviceListOut:
    """List the caller's own and shared devices, in the order in which they were added."""
    user = get_current_user()
    statement = select_accessible_devices(user.id)
    if query.home_id:
        statement = statement.where(Device.home_id == query.home_id)
    devices = db.session.scalars(statement).all()
    return DeviceListOut(serialize_devices(user, devices, get_current_time()))


@blueprint.post("/devices/claim")
@limiter.limit(
    FAILED_CLAIM_LIMIT,
    key_func=get_user_key,
    deduct_when=lambda response: response.status_code in (404, 409),
)
@blueprint.input(DeviceClaimIn, arg_name="body")
@blueprint.output(DeviceOut, status_code=201)
def claim_device(body: DeviceClaimIn) -> DeviceOut:
    """Add a device by its serial. One that is not reporting is added with `online` false."""
    device = service.claim_device(get_current_user(), body, get_current_time())
    commit_transaction()
    db.session.refresh(device.state)
    return serialize_for_caller(device)


@blueprint.get("/devices/<uuid:device_id>")
@blueprint.output(DeviceOut)
def get_device(device_id: UUID) -> DeviceOut:
    return serialize_for_caller(get_accessible_device(get_current_user(), device_id))


@blueprint.patch("/devices/<uuid:device_id>")
@blueprint.input(DevicePatch, arg_name="body")
@blueprint.output(DeviceOut)
def update_device(device_id: UUID, body: DevicePatch) -> DeviceOut:
    user = get_current_user()
    device = get_owned_device(user, device_id)
    service.update_device(user, device, body)
    commit_transaction()
    return serialize_for_caller(device)


@blueprint.delete("/devices/<uuid:device_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_device(device_id: UUID) -> str:
    """Delete a device with its data and shares, and free its serial."""
    deletion.delete_device(get_owned_device(get_current_user(), device_id))
    commit_transaction()
    return ""
