from datetime import datetime
from enum import StrEnum

from pydantic import Field

from airnook.api.schemas import Schema
from airnook.metrics.levels import Level
from airnook.weather.classification import AqiCategory, Condition


class WeatherQuery(Schema):
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)


class WeatherStatus(StrEnum):
    """`pending`: the first fetch is under way. `unavailable`: it failed, or the data ran out."""

    READY = "ready"
    PENDING = "pending"
    UNAVAILABLE = "unavailable"
    NOT_CONFIGURED = "notConfigured"
    NO_LOCATION = "noLocation"


class OutdoorAirOut(Schema):
    """A US AQI value. `level` only selects its colour."""

    aqi: int
    category: AqiCategory
    level: Level


class WeatherHourOut(Schema):
    """In °C, %, m/s and µg/m³. The source may lack any value."""

    at: datetime
    condition: Condition
    is_day: bool
    temperature: float | None
    humidity: float | None
    wind_speed: float | None
    precipitation_probability: float | None
    pm25: float | None
    air: OutdoorAirOut | None


class VentilationPeriodOut(Schema):
    starts_at: datetime
    ends_at: datetime


class OutdoorOut(Schema):
    """`current` is set when `status` is `ready`. `stale` means that it could not be refreshed."""

    status: WeatherStatus
    updated_at: datetime | None
    stale: bool
    current: WeatherHourOut | None


class WeatherOut(OutdoorOut):
    """`hours` holds 24 entries from the current hour, or fewer when stale data runs out.

    `ventilationPeriods` are the best times to open the windows, in order of time.
    `upcomingAqiPeak` is the worst hour of the next 12, if it is notably worse than now.
    """

    hours: list[WeatherHourOut]
    ventilation_periods: list[VentilationPeriodOut]
    upcoming_aqi_peak: WeatherHourOut | None
