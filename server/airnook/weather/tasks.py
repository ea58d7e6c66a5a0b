from celery import shared_task

from airnook.clock import get_current_time
from airnook.context import get_gateways
from airnook.database import commit_transaction
from airnook.jobs import register_periodic_job
from airnook.weather.cells import Cell
from airnook.weather.service import (
    delete_unused_forecasts,
    list_due_home_cells,
    refresh_forecast,
    schedule_fetch,
)


@shared_task(name="fetch_cell_forecast")
def fetch_cell_forecast(lat: float, lon: float) -> None:
    if source := get_gateways().weather_source:
        refresh_forecast(source, Cell(lat, lon), get_current_time())
        commit_transaction()


@register_periodic_job(seconds=120)
def schedule_home_fetches() -> None:
    now = get_current_time()
    if get_gateways().weather_source:
        for cell in list_due_home_cells(now):
            schedule_fetch(cell, now)
    delete_unused_forecasts(now)
    commit_transaction()
