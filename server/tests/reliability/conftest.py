import pytest

from tests.conftest import open_client
from tests.reliability.scenario import create_scenario
from tests.reliability.snapshots import EMPTY_SNAPSHOT, restore_snapshot


@pytest.fixture(scope="module")
async def module_scenario(api):
    await restore_snapshot(api.state.resources, EMPTY_SNAPSHOT)
    async with open_client(api) as client:
        yield await create_scenario(client, api.state.resources)


@pytest.fixture
async def scenario(module_scenario, resources):
    """Built once per module, and restored before each test."""
    await module_scenario.restore()
    return module_scenario
