import pytest

from airnook import throttled_logging
from dev.production_stack.broker import MosquittoBroker
from tests.mqtt.support import AIRGRADIENT_SERIAL, create_cloud


@pytest.fixture(autouse=True)
def reset_log_throttle():
    throttled_logging.next_log_times.clear()
    throttled_logging.suppressed_counts.clear()


@pytest.fixture
def cloud():
    """A device cloud that only parses: it has no broker."""
    return create_cloud()


@pytest.fixture
def broker(tmp_path):
    with MosquittoBroker(tmp_path, ["AP1-1", "AP1-2", AIRGRADIENT_SERIAL]) as broker:
        yield broker
