from typing import Any
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, stream_with_context

from airnook.accounts.authentication import get_current_user
from airnook.clock import get_current_time
from airnook.devices.access import get_accessible_device
from airnook.readings.export import build_file_name, generate_csv
from airnook.readings.pages import fetch_reading_page
from airnook.readings.schemas import (
    ReadingPageOut,
    ReadingPageQuery,
    StatisticsOut,
    StatisticsQuery,
    TimeRangeQuery,
)
from airnook.readings.statistics import calculate_statistics

blueprint = APIBlueprint("readings", __name__)

CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "CSV file", "content": {"text/csv": {"schema": {"type": "string"}}}}
}


@blueprint.get("/devices/<uuid:device_id>/readings")
@blueprint.input(ReadingPageQuery, location="query", arg_name="query")
@blueprint.output(ReadingPageOut)
def list_readings(device_id: UUID, query: ReadingPageQuery) -> ReadingPageOut:
    """List one metric's raw readings, oldest first."""
    return fetch_reading_page(get_accessible_device(get_current_user(), device_id), query)


@blueprint.get("/devices/<uuid:device_id>/statistics")
@blueprint.input(StatisticsQuery, location="query", arg_name="query")
@blueprint.output(StatisticsOut)
def get_statistics(device_id: UUID, query: StatisticsQuery) -> StatisticsOut:
    """Get one metric's time-weighted statistics and chart for a range that ends now."""
    device = get_accessible_device(get_current_user(), device_id)
    return calculate_statistics(device, query.metric, query.range, get_current_time())


@blueprint.get("/devices/<uuid:device_id>/export")
@blueprint.input(TimeRangeQuery, location="query", arg_name="query")
@blueprint.doc(responses=CSV_RESPONSES)
def export_readings(device_id: UUID, query: TimeRangeQuery) -> Response:
    """Download all of a device's readings in a period as CSV."""
    user = get_current_user()
    device = get_accessible_device(user, device_id)
    chunks = stream_with_context(generate_csv(device, query, user.temperature_unit))
    response = Response(chunks, mimetype="text/csv")
    response.headers.set(
        "Content-Disposition", "attachment", filename=build_file_name(device, query)
    )
    return response
