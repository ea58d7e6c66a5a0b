"""Warns a household once for each episode of unhealthy outdoor air."""

from datetime import datetime

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from airnook.accounts.models import User
from airnook.alerts.models import AlertType
from airnook.alerts.service import AlertDraft, clear_alerts, create_alerts
from airnook.database import db
from airnook.gateways.weather_source import ForecastHour
from airnook.homes.access import select_household_ids
from airnook.homes.models import Home
from airnook.weather.cells import Cell
from airnook.weather.classification import MAX_MODERATE_AQI
from airnook.weather.models import Forecast, OutdoorWarning
from airnook.weather.outlook import describe_time_until, get_reliable_hours

LOOKAHEAD_HOUR_COUNT = 6


def build_warning(home: Home, unhealthy_hour: ForecastHour, now: datetime) -> AlertDraft:
    if unhealthy_hour.at <= now:
        title = f"Outdoor air is poor at {home.name}"
        message = f"The AQI is {unhealthy_hour.aqi}. Keep the windows closed."
    else:
        title = f"Poor outdoor air is expected at {home.name}"
        delay = describe_time_until(unhealthy_hour.at, now)
        message = f"The AQI should reach {unhealthy_hour.aqi} {delay}. Close the windows by then."
    return AlertDraft(AlertType.OUTDOOR, title, now, message, cause_id=home.id, home_id=home.id)


def start_warning(home: Home, cell: Cell, unhealthy_hour: ForecastHour, now: datetime) -> None:
    is_new_episode = db.session.scalar(
        insert(OutdoorWarning)
        .values(home_id=home.id, lat=cell.lat, lon=cell.lon)
        .on_conflict_do_nothing()
        .returning(OutdoorWarning.home_id)
    )
    if is_new_episode:
        draft = build_warning(home, unhealthy_hour, now)
        users = db.session.scalars(sa.select(User).where(User.id.in_(select_household_ids(home))))
        create_alerts([(draft, user) for user in users], now)


def end_warning(home: Home, now: datetime) -> None:
    if db.session.scalar(
        sa.delete(OutdoorWarning)
        .where(OutdoorWarning.home_id == home.id)
        .returning(OutdoorWarning.home_id)
    ):
        clear_alerts({home.id: now})


def end_warning_after_move(home: Home, cell: Cell | None, now: datetime) -> None:
    warning = db.session.get(OutdoorWarning, home.id)
    if warning and (warning.lat, warning.lon) != cell:
        end_warning(home, now)


def evaluate_warning(home: Home, forecast: Forecast, now: datetime) -> None:
    """Start or end the warning of `home`. Missing or outdated data does neither."""
    hours = get_reliable_hours(forecast, now)[: LOOKAHEAD_HOUR_COUNT + 1]
    unhealthy_hours = [hour for hour in hours if (hour.aqi or 0) > MAX_MODERATE_AQI]
    if unhealthy_hours:
        start_warning(home, Cell(forecast.lat, forecast.lon), unhealthy_hours[0], now)
    elif hours and hours[0].aqi is not None:
        end_warning(home, now)
