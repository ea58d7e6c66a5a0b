"""The forecast store. Requests only read it and schedule fetches; Celery calls the source."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

import msgspec
import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from airnook.api.errors import ApiError
from airnook.context import get_gateways
from airnook.database import db
from airnook.gateways.weather_source import WeatherSource, WeatherSourceError
from airnook.homes.access import select_household_ids
from airnook.homes.models import Home
from airnook.jobs import enqueue_job
from airnook.realtime.events import Resource, queue_user_changes
from airnook.weather.cells import Cell, get_home_cell, list_cell_homes, list_home_cells
from airnook.weather.models import Forecast
from airnook.weather.warnings import end_warning_after_move, evaluate_warning

logger = logging.getLogger(__name__)

REFRESH_INTERVAL = timedelta(minutes=30)
# Applies after a failed fetch, and after a scheduled one that never ran.
RETRY_INTERVAL = timedelta(minutes=2)
MAX_RETRY_AFTER_SECONDS = 24 * 3600
UNUSED_CELL_LIFETIME = timedelta(days=1)
MAX_CELLS_PER_USER = 100


def find_forecast(cell: Cell | None) -> Forecast | None:
    if cell is None or get_gateways().weather_source is None:
        return None
    return db.session.get(Forecast, tuple(cell), populate_existing=True)


def schedule_fetch(cell: Cell, now: datetime, requester_id: UUID | None = None) -> None:
    """Enqueue a fetch if `cell` is new or due. Of concurrent callers, only one does."""
    retry_at = now + RETRY_INTERVAL
    scheduled_row = db.session.execute(
        insert(Forecast)
        .values(lat=cell.lat, lon=cell.lon, next_fetch_at=retry_at, requester_id=requester_id)
        .on_conflict_do_update(
            index_elements=[Forecast.lat, Forecast.lon],
            set_={Forecast.next_fetch_at: retry_at},
            where=Forecast.next_fetch_at <= now,
        )
        .returning(Forecast.lat)
    ).first()
    if scheduled_row:
        enqueue_job("fetch_cell_forecast", *cell)


def may_add_cell(user_id: UUID) -> bool:
    statement = sa.select(sa.func.count()).where(Forecast.requester_id == user_id)
    return db.session.execute(statement).scalar_one() < MAX_CELLS_PER_USER


def request_forecast(cell: Cell, user_id: UUID, now: datetime) -> Forecast | None:
    """Return the stored forecast, and schedule a fetch if it is missing or due."""
    if get_gateways().weather_source is None:
        return None
    forecast = find_forecast(cell)
    if forecast is None and not may_add_cell(user_id):
        message = "You've looked up the weather for too many places. Try again tomorrow."
        raise ApiError(409, "limit_reached", message)
    if forecast is None or forecast.next_fetch_at <= now:
        schedule_fetch(cell, now, user_id)
    return forecast


def request_home_weather(home: Home, now: datetime) -> None:
    """Bring the forecast and the warning of `home` up to date after its location was saved."""
    cell = get_home_cell(home)
    # Beyond the user's limit, `schedule_home_fetches` adds the cell.
    if cell and get_gateways().weather_source and may_add_cell(home.owner_id):
        schedule_fetch(cell, now, home.owner_id)
    end_warning_after_move(home, cell, now)
    if forecast := find_forecast(cell):
        evaluate_warning(home, forecast, now)


def list_due_home_cells(now: datetime) -> list[Cell]:
    current_cells = db.session.execute(
        sa.select(Forecast.lat, Forecast.lon).where(Forecast.next_fetch_at > now)
    )
    return sorted(list_home_cells() - set(map(Cell._make, current_cells)))


def delete_unused_forecasts(now: datetime) -> None:
    """Delete the cells that no home or request has had refreshed for `UNUSED_CELL_LIFETIME`."""
    db.session.execute(
        sa.delete(Forecast).where(Forecast.next_fetch_at < now - UNUSED_CELL_LIFETIME)
    )


def refresh_forecast(source: WeatherSource, cell: Cell, now: datetime) -> None:
    """Fetch and store the forecast of `cell`. A failure keeps the stored hours."""
    try:
        hours = msgspec.to_builtins(source.fetch_forecast(*cell))
    except WeatherSourceError as error:
        logger.warning("Weather fetch failed: %s", error)
        retry_after = timedelta(seconds=min(error.retry_after_seconds, MAX_RETRY_AFTER_SECONDS))
        values = {
            "last_fetch_failed": True,
            "next_fetch_at": now + max(RETRY_INTERVAL, retry_after),
        }
    else:
        values = {
            "hours": hours,
            "fetched_at": now,
            "last_fetch_failed": False,
            "next_fetch_at": now + REFRESH_INTERVAL,
        }
    forecast = db.session.scalars(
        insert(Forecast)
        .values(lat=cell.lat, lon=cell.lon, **values)
        .on_conflict_do_update(index_elements=[Forecast.lat, Forecast.lon], set_=values)
        .returning(Forecast),
        execution_options={"populate_existing": True},
    ).one()
    for home in list_cell_homes(cell):
        evaluate_warning(home, forecast, now)
        queue_user_changes(db.session.scalars(select_household_ids(home)).all(), Resource.WEATHER)
