"""Outages of an API process, a Redis server and database connections that this module owns."""

import asyncio
import errno
from contextlib import AsyncExitStack
from dataclasses import replace
from uuid import UUID, uuid4

import pytest
from aiofiles.threadpool.binary import AsyncBufferedIOBase
from sqlalchemy import text

from koleya.chats.models import Chat
from koleya.trips.models import Trip
from tests.builders.chats import list_message_texts, open_direct_chat
from tests.builders.media import build_jpeg, post_photo
from tests.builders.trips import create_trip, join_trip, list_participant_ids
from tests.processes import run_api_process
from tests.reliability.locks import start_until_blocked
from tests.reliability.redis_server import RedisServer
from tests.sockets import open_socket

APPLICATION_NAME = "koleya_fault_test"
DROP_CONNECTIONS = text(
    "SELECT count(pg_terminate_backend(pid, 5000)) FROM pg_stat_activity "
    "WHERE datname = current_database() AND application_name = :application_name"
)


@pytest.fixture(scope="module")
async def redis_server(anyio_backend, tmp_path_factory):
    server = RedisServer(tmp_path_factory.mktemp("redis"))
    try:
        await server.start()
        yield server
    finally:
        await server.stop()


@pytest.fixture(scope="module")
def run_process(settings, redis_server):
    return lambda: run_api_process(settings, REDIS_URL=redis_server.url, PGAPPNAME=APPLICATION_NAME)


@pytest.fixture(scope="module")
async def processes(run_process, redis_server):
    async with run_process() as first, run_process() as second:
        await redis_server.wait_for_clients(2)
        yield first, second


@pytest.fixture
async def stopped_redis(redis_server, processes):
    await redis_server.stop()
    yield redis_server
    await redis_server.start()
    await redis_server.wait_for_clients(len(processes))


@pytest.fixture
def remote_rider(rider, processes):
    """`rider`, with requests that go to the first API process."""
    return replace(rider, client=processes[0].client)


@pytest.fixture
async def chat_id(rider, guide):
    return await open_direct_chat(rider, guide)


@pytest.fixture
async def connect():
    async with AsyncExitStack() as stack:
        yield lambda user, process: stack.enter_async_context(
            open_socket(process.url, user.tokens.access_token)
        )


@pytest.fixture
async def drop_connections(resources, remote_rider):
    # Fills the pool, so that the next statement is sure to get a dropped connection.
    await asyncio.gather(*(remote_rider.get("/trips") for _ in range(20)))

    async def terminate_backends():
        async with resources.open_read_session() as session:
            parameters = {"application_name": APPLICATION_NAME}
            assert await session.scalar(DROP_CONNECTIONS, parameters) > 0

    return terminate_backends


async def test_killed_process_loses_and_doubles_no_message(
    resources, run_process, processes, connect, rider, guide, chat_id
):
    outbox = [{"id": str(uuid4()), "chatId": chat_id, "text": str(index)} for index in range(6)]
    async with run_process() as doomed_process:
        socket = await connect(rider, doomed_process)
        for message in outbox[:3]:
            await socket.call("message:send", message)
        async with resources.open_transaction() as session:
            await session.get_one(Chat, UUID(chat_id), with_for_update=True)
            sending = await start_until_blocked(resources, socket.call("message:send", outbox[3]))
            doomed_process.process.kill()
            await socket.receive("disconnect")
            sending.cancel()

    # The third acknowledgement counts as lost, so that message is sent again too.
    socket = await connect(rider, processes[0])
    for message in outbox[2:]:
        await socket.call("message:send", message)
    assert await list_message_texts(guide, chat_id, after=0) == list("012345")


async def test_trips_can_be_read_and_joined_without_redis(stopped_redis, remote_rider, guide):
    trip = await create_trip(guide)
    assert await remote_rider.list_ids("/trips") == [trip["id"]]
    assert (await remote_rider.get(f"/trips/{trip['id']}/forecast")).status_code == 200
    assert (await join_trip(remote_rider, trip)).json()["isJoined"]


async def test_verification_is_refused_until_redis_returns(stopped_redis, remote_rider):
    body = {"phone": remote_rider.phone}
    refusal = await remote_rider.post("/auth/verifications", json=body)
    assert refusal.json()["code"] == "service_unavailable"
    await stopped_redis.start()
    assert (await remote_rider.post("/auth/verifications", json=body)).status_code == 201


async def test_first_verification_after_redis_restart_succeeds(
    redis_server, processes, remote_rider
):
    body = {"phone": remote_rider.phone}
    await remote_rider.post("/auth/verifications", json=body)
    await redis_server.stop()
    await redis_server.start()
    await redis_server.wait_for_clients(len(processes))
    assert (await remote_rider.post("/auth/verifications", json=body)).status_code == 201


async def test_reader_catches_up_on_message_sent_without_redis(
    stopped_redis, processes, connect, rider, guide, chat_id
):
    sender, reader = await connect(rider, processes[0]), await connect(guide, processes[1])
    await sender.send_message(chat_id, text="During the outage")
    await stopped_redis.start()
    # The app answers a disconnection by reconnecting and catching up.
    await reader.receive("disconnect")
    assert await list_message_texts(guide, chat_id, after=0) == ["During the outage"]


async def test_reconnected_reader_gets_next_message_after_long_redis_outage(
    stopped_redis, processes, connect, rider, guide, chat_id
):
    sockets = await connect(rider, processes[0]), await connect(guide, processes[1])
    # Long enough for an exponential backoff to fall behind a fixed retry delay.
    await asyncio.sleep(3.5)
    await stopped_redis.start()
    for socket in sockets:
        await socket.receive("disconnect")
    sender, reader = await connect(rider, processes[0]), await connect(guide, processes[1])
    await sender.send_message(chat_id, text="After the outage")
    assert (await reader.receive("message:new"))["text"] == "After the outage"


async def test_reads_succeed_after_idle_connections_are_dropped(drop_connections, remote_rider):
    await drop_connections()
    responses = await asyncio.gather(*(remote_rider.get("/trips") for _ in range(10)))
    assert [response.status_code for response in responses] == [200] * 10


async def test_join_takes_one_seat_when_connection_drops_in_mid_transaction(
    resources, drop_connections, remote_rider, guide
):
    trip = await create_trip(guide)
    async with resources.open_transaction() as session:
        await session.get_one(Trip, UUID(trip["id"]), with_for_update=True)
        joining = await start_until_blocked(resources, join_trip(remote_rider, trip))
        await drop_connections()
    assert (await joining).status_code == 200
    assert await list_participant_ids(guide, trip) == [remote_rider.id]


async def test_message_is_sent_after_connections_are_dropped(
    drop_connections, processes, connect, rider, chat_id
):
    socket = await connect(rider, processes[0])
    await drop_connections()
    assert (await socket.send_message(chat_id, text="Hello"))["message"]["sequence"] == 1


async def test_socket_connects_after_connections_are_dropped(
    drop_connections, processes, connect, remote_rider
):
    await drop_connections()
    assert (await connect(remote_rider, processes[0])).client.connected


async def test_full_disk_refuses_upload_and_leaves_no_file(rider, adapters, monkeypatch):
    async def fail_write(*_):
        raise OSError(errno.ENOSPC, "No space left on device")

    initial_files = set(adapters.media_storage.directory.rglob("*.jpg"))
    with monkeypatch.context() as patch:
        patch.setattr(AsyncBufferedIOBase, "write", fail_write)
        refusal = await post_photo(rider, build_jpeg())
    assert (refusal.status_code, refusal.json()["code"]) == (503, "service_unavailable")
    assert set(adapters.media_storage.directory.rglob("*.jpg")) == initial_files
    assert (await post_photo(rider, build_jpeg())).status_code == 201
