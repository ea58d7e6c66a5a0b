from apiflask import APIBlueprint

from airnook.metrics.definitions import METRIC_DEFINITIONS
from airnook.metrics.levels import get_bands
from airnook.metrics.schemas import MetricListOut, MetricOut

blueprint = APIBlueprint("metrics", __name__)


@blueprint.get("/metrics")
@blueprint.output(MetricListOut)
def list_metrics() -> MetricListOut:
    """List each metric's level bands and allowed alarm thresholds."""
    return MetricListOut(
        [
            MetricOut(
                metric=metric,
                threshold_range=definition.threshold_range,
                bands=get_bands(metric, sensitive=False),
                sensitive_bands=get_bands(metric, sensitive=True),
            )
            for metric, definition in METRIC_DEFINITIONS.items()
        ]
    )
