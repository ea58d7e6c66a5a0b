from datetime import UTC, datetime, timedelta
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, ValidationInfo, field_validator

from airnook.api.fields import create_field_error
from airnook.api.limits import MAX_PAGE_SIZE
from airnook.api.schemas import Schema, omit_default
from airnook.metrics.definitions import Metric
from airnook.metrics.levels import Level
from airnook.metrics.schemas import BandsOut

MAX_TIME_RANGE = timedelta(days=366)
EARLIEST_TIME = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(3000, 1, 1, tzinfo=UTC)


def validate_time(moment: datetime) -> datetime:
    if not EARLIEST_TIME <= moment < LATEST_TIME:
        raise create_field_error("Choose a time between the years 1970 and 2999.")
    return moment.astimezone(UTC)


QueryTime = Annotated[AwareDatetime, AfterValidator(validate_time)]


class TimeRangeQuery(Schema):
    """Both ends are included."""

    start: QueryTime = Field(alias="from")
    end: QueryTime = Field(alias="to")

    @field_validator("end")
    @classmethod
    def validate_length(cls, end: datetime, info: ValidationInfo) -> datetime:
        start = info.data.get("start", end)
        if end < start:
            raise create_field_error("The period can't end before it starts.")
        if end - start > MAX_TIME_RANGE:
            raise create_field_error(f"Choose a period of at most {MAX_TIME_RANGE.days} days.")
        return end


class ReadingPageQuery(TimeRangeQuery):
    metric: Metric
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,17}$")
    limit: int = Field(
        default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE, json_schema_extra=omit_default
    )


class ReadingOut(Schema):
    at: datetime
    value: float


class ReadingPageOut(Schema):
    items: list[ReadingOut]
    next_cursor: str | None


class StatisticsRange(StrEnum):
    DAY = "24h"
    WEEK = "7d"
    MONTH = "30d"


class StatisticsQuery(Schema):
    metric: Metric
    range: StatisticsRange


class ChartPointOut(ReadingOut):
    """The line is not drawn into a point with `startsSegment`; a one-point segment is a dot."""

    level: Level | None
    starts_segment: bool


class StatisticsOut(Schema):
    """Without readings, `chartPoints` is empty and the figures are null.

    Level shares are percentages of the covered time, and null for a metric without `bands`.
    """

    metric: Metric
    starts_at: datetime
    ends_at: datetime
    bands: BandsOut | None
    min: float | None
    max: float | None
    average: float | None
    good_percent: float | None
    moderate_percent: float | None
    poor_percent: float | None
    coverage_percent: float
    missing_seconds: int
    chart_points: list[ChartPointOut]
