from apiflask import APIBlueprint

from airnook.accounts.authentication import get_current_user
from airnook.clock import get_current_time
from airnook.database import commit_transaction
from airnook.weather.cells import get_cell
from airnook.weather.schemas import WeatherOut, WeatherQuery
from airnook.weather.serialization import serialize_weather
from airnook.weather.service import request_forecast

blueprint = APIBlueprint("weather", __name__)


@blueprint.get("/weather")
@blueprint.input(WeatherQuery, location="query", arg_name="query")
@blueprint.output(WeatherOut)
def get_weather(query: WeatherQuery) -> WeatherOut:
    """Get the stored forecast and outdoor air for a location. A new one is `pending` at first."""
    now = get_current_time()
    forecast = request_forecast(get_cell(query.lat, query.lon), get_current_user().id, now)
    weather = serialize_weather(forecast, now)
    commit_transaction()
    return weather
