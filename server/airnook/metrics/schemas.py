from pydantic import RootModel

from airnook.api.schemas import Schema
from airnook.metrics.definitions import Metric


class RangeOut(Schema):
    minimum: float
    maximum: float


class BandsOut(Schema):
    """Inclusive ranges. `moderate` contains `good`; a minimum of 0 means no lower limit."""

    good: RangeOut
    moderate: RangeOut


class MetricOut(Schema):
    metric: Metric
    threshold_range: RangeOut
    bands: BandsOut | None
    sensitive_bands: BandsOut | None


class MetricListOut(RootModel[list[MetricOut]]):
    pass
