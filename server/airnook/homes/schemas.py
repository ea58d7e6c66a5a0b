from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, RootModel, StrictFloat

from airnook.api.fields import Name, declare_patch_field
from airnook.api.schemas import Schema
from airnook.devices.access import Role
from airnook.homes.time_zones import TimeZone

Latitude = Annotated[StrictFloat, Field(ge=-90, le=90)]
Longitude = Annotated[StrictFloat, Field(ge=-180, le=180)]


class HomeIn(Schema):
    name: Name
    time_zone: TimeZone | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None


class HomePatch(Schema):
    name: Name = declare_patch_field()
    time_zone: TimeZone = declare_patch_field()
    lat: Latitude | None = declare_patch_field()
    lon: Longitude | None = declare_patch_field()
    sensitive: bool = declare_patch_field()


class HomeOut(Schema):
    """A member gets the location rounded to 0.1° and counts only the devices shared with them."""

    id: UUID
    owner_id: UUID
    owner_name: str
    role: Role
    name: str
    lat: float | None
    lon: float | None
    time_zone: str
    sensitive: bool
    device_count: int
    created_at: datetime


class HomeListOut(RootModel[list[HomeOut]]):
    pass


class HomeFilterQuery(Schema):
    home_id: UUID | None = None


class TimeZoneListOut(RootModel[list[str]]):
    pass


class LoweredLimitsOut(Schema):
    changed_rule_count: int
