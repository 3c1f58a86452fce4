from contextlib import AsyncExitStack

import pytest

from tests.processes import run_api_process
from tests.sockets import open_socket


@pytest.fixture(scope="session")
async def api_processes(anyio_backend, settings):
    async with run_api_process(settings) as first, run_api_process(settings) as second:
        yield first, second


@pytest.fixture
async def connect(api_processes, resources):
    """`await connect(rider, process_index)` opens a socket on one of two real API processes."""
    async with AsyncExitStack() as stack:
        yield lambda rider, process_index=0: stack.enter_async_context(
            open_socket(api_processes[process_index].url, rider.tokens.access_token)
        )
