from contextlib import closing

import pytest

from dev.production_stack.stack import LONG_RUNNING_PROCESS_TYPES
from tests.mqtt.support import AIRGRADIENT_SERIAL
from tests.production.clients import Phone, Purifier
from tests.production.deployment import create_deployment


@pytest.fixture(scope="module")
def module_deployment(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    with create_deployment(directory, ["AP1-0042", AIRGRADIENT_SERIAL]) as deployment:
        yield deployment


@pytest.fixture
def deployment(module_deployment):
    """The module's deployment with every process running. A failed test shows their logs."""
    processes = module_deployment.stack.processes
    stopped_names = [
        name
        for name in LONG_RUNNING_PROCESS_TYPES
        if name not in processes or not processes[name].is_running()
    ]
    if stopped_names:
        module_deployment.stack.start_processes(*stopped_names)
    yield module_deployment
    print(module_deployment.read_logs()[-20_000:])


@pytest.fixture
def phone(deployment):
    with closing(Phone(deployment)) as phone:
        yield phone


@pytest.fixture
def purifier(phone):
    return Purifier(phone)
