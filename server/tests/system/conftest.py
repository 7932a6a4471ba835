from contextlib import ExitStack

import pytest

from dev.processes import run_api_process, run_worker_process


@pytest.fixture
def processes(runtime):
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_api(settings, processes):
    return lambda: processes.enter_context(run_api_process(settings))


@pytest.fixture
def start_worker(settings, processes):
    return lambda: processes.enter_context(run_worker_process(settings))
