from contextlib import asynccontextmanager

import httpx2
import pytest
from sqlalchemy import text

from dev.adapters import create_dev_adapters
from dev.databases import add_database_suffix, delete_redis_keys, prepare_database
from dev.settings import DevSettings
from koleya.app import create_api
from koleya.core.models import Base
from tests.builders.users import create_rider

# Filled by migrations and kept between tests.
REFERENCE_TABLES = {"regions"}


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def settings():
    settings = DevSettings(database_url=add_database_suffix(DevSettings().database_url, "test"))
    prepare_database(settings, replace=True)
    return settings


@pytest.fixture(scope="session")
def adapters(settings):
    return create_dev_adapters(settings)


@asynccontextmanager
async def open_client(api):
    transport = httpx2.ASGITransport(api)
    async with httpx2.AsyncClient(transport=transport, base_url="http://koleya.test") as client:
        yield client


@pytest.fixture(scope="session")
async def api(anyio_backend, settings, adapters):
    api = create_api(settings, adapters)
    yield api
    await api.state.resources.close()


@pytest.fixture
async def resources(api, settings):
    """The API's connections, with an empty database and no Redis keys."""
    resources = api.state.resources
    tables = [table for table in Base.metadata.sorted_tables if table.name not in REFERENCE_TABLES]
    async with resources.open_transaction() as session:
        await session.execute(text(";".join(f"DELETE FROM {t.name}" for t in reversed(tables))))
    delete_redis_keys(settings)
    return resources


@pytest.fixture
async def client(api, resources):
    """An HTTP client that is not signed in."""
    async with open_client(api) as client:
        yield client


@pytest.fixture
def sign_up(client, resources):
    """`await sign_up(name=...)` returns a new signed-in `Rider`."""
    return lambda **user_values: create_rider(client, resources, **user_values)


@pytest.fixture
async def rider(sign_up):
    return await sign_up(name="Ivan")


@pytest.fixture
async def guide(sign_up):
    return await sign_up(name="Andrey")
