"""A user may access the homes that they own and the homes of devices shared with them."""

from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import joinedload

from airnook.accounts.models import User
from airnook.api.errors import NotFoundError
from airnook.database import db
from airnook.devices.access import DEVICE_ACCESS, require_owner, select_accessible_devices
from airnook.devices.models import Device
from airnook.homes.models import Home


def select_household_ids(home: Home) -> sa.CompoundSelect[UUID]:
    """Select the owner of `home` and the members of its devices."""
    return sa.union(
        sa.select(sa.literal(home.owner_id)),
        sa.select(DEVICE_ACCESS.c.user_id)
        .join(Device, Device.id == DEVICE_ACCESS.c.device_id)
        .where(Device.home_id == home.id),
    )


def select_accessible_homes(user: User) -> sa.Select[Home]:
    home_ids = sa.union(
        sa.select(Home.id).where(Home.owner_id == user.id),
        select_accessible_devices(user.id).with_only_columns(Device.home_id).order_by(None),
    )
    return (
        sa.select(Home)
        .where(Home.id.in_(home_ids))
        .options(joinedload(Home.owner))
        .order_by(Home.owner_id != user.id, Home.created_at)
    )


def get_accessible_home(user: User, home_id: UUID) -> Home:
    home = db.session.scalar(select_accessible_homes(user).where(Home.id == home_id))
    if home is None:
        raise NotFoundError("home")
    return home


def get_owned_home(user: User, home_id: UUID) -> Home:
    home = get_accessible_home(user, home_id)
    require_owner(user, home.owner_id)
    return home
