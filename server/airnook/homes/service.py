from datetime import datetime
from uuid import UUID

import sqlalchemy as sa

from airnook.accounts.models import User
from airnook.alarms.models import AlarmRule
from airnook.alarms.service import configure_rule
from airnook.api.errors import ApiError, InvalidFieldError
from airnook.api.fields import apply_patch
from airnook.api.limits import MAX_HOMES_PER_ACCOUNT, require_below_limit
from airnook.database import db
from airnook.devices.access import DEVICE_ACCESS, get_role
from airnook.devices.locking import lock_devices
from airnook.devices.models import Device
from airnook.homes.access import select_household_ids
from airnook.homes.models import Home
from airnook.homes.schemas import HomeIn, HomeOut, HomePatch
from airnook.metrics.definitions import Direction, Metric
from airnook.metrics.levels import SENSITIVE_BANDS
from airnook.realtime.events import Resource, queue_user_changes
from airnook.scenarios.schedule import reschedule_home_scenarios
from airnook.weather.service import request_home_weather

MEMBER_LOCATION_DECIMALS = 1


def get_visible_location(user: User, home: Home) -> tuple[float, float] | None:
    if home.lat is None or home.lon is None:
        return None
    if user.id == home.owner_id:
        return home.lat, home.lon
    return round(home.lat, MEMBER_LOCATION_DECIMALS), round(home.lon, MEMBER_LOCATION_DECIMALS)


def count_devices_by_home(user: User) -> dict[UUID, int]:
    statement = (
        sa.select(Device.home_id, sa.func.count())
        .join(DEVICE_ACCESS, DEVICE_ACCESS.c.device_id == Device.id)
        .where(DEVICE_ACCESS.c.user_id == user.id)
        .group_by(Device.home_id)
    )
    return dict(db.session.execute(statement).all())


def serialize_home(user: User, home: Home, device_count: int) -> HomeOut:
    lat, lon = get_visible_location(user, home) or (None, None)
    return HomeOut(
        id=home.id,
        owner_id=home.owner_id,
        owner_name=home.owner.display_name,
        role=get_role(user, home.owner_id),
        name=home.name,
        lat=lat,
        lon=lon,
        time_zone=home.time_zone,
        sensitive=home.sensitive,
        device_count=device_count,
        created_at=home.created_at,
    )


def require_complete_location(home: Home) -> None:
    if (home.lat is None) != (home.lon is None):
        field = "lat" if home.lat is None else "lon"
        raise InvalidFieldError(field, "Enter both the latitude and the longitude.")


def create_home(user: User, fields: HomeIn, now: datetime) -> Home:
    require_below_limit(Home.owner_id == user.id, MAX_HOMES_PER_ACCOUNT, "homes")
    home = Home(
        owner=user,
        name=fields.name,
        time_zone=fields.time_zone or "UTC",
        lat=fields.lat,
        lon=fields.lon,
        created_at=now,
    )
    require_complete_location(home)
    db.session.add(home)
    db.session.flush()
    if home.lat is not None:
        request_home_weather(home, now)
    queue_user_changes([user.id], Resource.HOMES)
    return home


def update_home(home: Home, patch: HomePatch, now: datetime) -> None:
    previous_time_zone = home.time_zone
    apply_patch(home, patch)
    require_complete_location(home)
    if home.time_zone != previous_time_zone:
        reschedule_home_scenarios(home, now)
    if {"lat", "lon"} & patch.model_fields_set:
        request_home_weather(home, now)
    user_ids = db.session.scalars(select_household_ids(home)).all()
    queue_user_changes(user_ids, Resource.HOMES, Resource.DEVICES, Resource.SCENARIOS)


def delete_home(home: Home) -> None:
    # The lock makes a concurrent claim or move into this home wait.
    db.session.execute(sa.select(Home.id).where(Home.id == home.id).with_for_update())
    if db.session.scalar(sa.exists().where(Device.home_id == home.id).select()):
        raise ApiError(409, "home_not_empty", "Move or delete this home's devices first.")
    db.session.delete(home)
    queue_user_changes([home.owner_id], Resource.HOMES, Resource.GROUPS, Resource.SCENARIOS)


def lower_pm25_limits(home: Home, now: datetime) -> int:
    """Lower the home's PM2.5 alarm limits to the sensitive Poor limit; return how many changed."""
    limit = SENSITIVE_BANDS[Metric.PM25].moderate.maximum
    device_ids = sa.select(Device.id).where(Device.home_id == home.id)
    lock_devices(db.session.scalars(device_ids))
    rules = db.session.scalars(
        sa.select(AlarmRule).where(
            AlarmRule.device_id.in_(device_ids),
            AlarmRule.scenario_id.is_(None),
            AlarmRule.metric == Metric.PM25,
            AlarmRule.direction == Direction.ABOVE,
            AlarmRule.threshold > limit,
        )
    ).all()
    for rule in rules:
        configure_rule(rule, limit, rule.direction, rule.enabled, now)
    queue_user_changes([home.owner_id], Resource.ALARM_RULES)
    return len(rules)
