import pytest

from tests.support.devices import add_device


@pytest.fixture
def device(owner):
    return add_device(owner, "sensor")
