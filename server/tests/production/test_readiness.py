import socket

import pytest

from dev.settings import DevSettings
from koleya.app import create_api
from tests.conftest import open_client


@pytest.fixture
def closed_port():
    """A port that is reserved and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


async def request_readiness(adapters, **setting_values):
    api = create_api(DevSettings(**setting_values), adapters)
    async with open_client(api) as client:
        response = await client.get("/ready")
    await api.state.resources.close()
    return response.status_code, response.json()["message"]


async def test_readiness_returns_200_when_both_stores_respond(client):
    assert (await client.get("/ready")).status_code == 200


async def test_readiness_returns_503_without_database(adapters, closed_port):
    database_url = f"postgresql://127.0.0.1:{closed_port}/koleya"
    result = await request_readiness(adapters, database_url=database_url)
    assert result == (503, "The database is unavailable")


async def test_readiness_returns_503_without_redis(settings, adapters, closed_port):
    redis_url = f"redis://127.0.0.1:{closed_port}"
    result = await request_readiness(
        adapters, database_url=settings.database_url, redis_url=redis_url
    )
    assert result == (503, "Redis is unavailable")
