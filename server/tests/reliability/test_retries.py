"""The cases in which a request is not repeated, and a repetition with a request body."""

import pytest
from fastapi import FastAPI, Request
from sqlalchemy import text

from koleya.core.dependencies import WriteSession
from koleya.core.retries import MAXIMUM_ATTEMPT_COUNT, DatabaseRetryMiddleware
from tests.conftest import open_client

MAXIMUM_BODY_BYTES = 100


async def drop_connection(session):
    backend_pid = await session.scalar(text("SELECT pg_backend_pid()"))
    async with session.resources.open_read_session() as other_session:
        await other_session.execute(text(f"SELECT pg_terminate_backend({backend_pid}, 5000)"))


@pytest.fixture
def received_bodies():
    """One item per attempt."""
    return []


@pytest.fixture
async def client(resources, received_bodies):
    api = FastAPI()
    api.state.resources = resources
    api.add_middleware(DatabaseRetryMiddleware, max_body_size=MAXIMUM_BODY_BYTES)

    @api.post("/drop-before-statement")
    async def drop_before_statement(request: Request, session: WriteSession, drop_count: int):
        received_bodies.append(await request.body())
        if len(received_bodies) <= drop_count:
            await drop_connection(session)
        await session.execute(text("SELECT 1"))

    @api.post("/drop-before-commit")
    async def drop_before_commit(request: Request, session: WriteSession):
        received_bodies.append(await request.body())
        await drop_connection(session)

    async with open_client(api) as client:
        yield client


async def test_repeated_request_receives_same_body(client, received_bodies):
    response = await client.post("/drop-before-statement?drop_count=1", content=b"body")
    assert (response.status_code, received_bodies) == (200, [b"body", b"body"])


async def test_lasting_outage_returns_503(client, received_bodies):
    response = await client.post("/drop-before-statement?drop_count=100")
    assert response.json()["code"] == "service_unavailable"
    assert len(received_bodies) == MAXIMUM_ATTEMPT_COUNT


async def test_request_with_unrecorded_body_is_not_repeated(client, received_bodies):
    content = b"x" * (MAXIMUM_BODY_BYTES + 1)
    response = await client.post("/drop-before-statement?drop_count=1", content=content)
    assert (response.status_code, len(received_bodies)) == (503, 1)


async def test_commit_with_unknown_result_is_not_repeated(client, received_bodies):
    response = await client.post("/drop-before-commit")
    assert (response.status_code, len(received_bodies)) == (503, 1)
