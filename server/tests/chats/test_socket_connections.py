from dataclasses import replace
from datetime import timedelta
from time import monotonic
from uuid import UUID

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from koleya.auth.devices import create_device
from koleya.auth.tokens import create_token_pair, decode_token, encode_token
from koleya.core.models import get_utc_now
from koleya.core.realtime import disconnect_user
from koleya.core.socket_hub import is_origin_allowed
from koleya.users.models import User
from tests.builders.chats import create_group_chat, create_message
from tests.builders.notifications import send_notification
from tests.builders.records import update_record
from tests.processes import find_free_port, run_api_process
from tests.sockets import open_socket


@pytest.mark.parametrize(
    ("origin", "host", "expected"),
    [
        ("https://koleya.test", "api:8000", True),
        ("https://api.koleya.test", "api.koleya.test", True),
        ("http://localhost:5173", "localhost:5173", True),
        ("http://127.0.0.1:5173", "127.0.0.1:5173", True),
        ("https://other.test", "koleya.test", False),
        ("null", "koleya.test", False),
        ("http://[", "koleya.test", False),
    ],
)
def test_origin_is_allowed_for_public_url_and_own_host(origin, host, expected):
    assert is_origin_allowed("https://koleya.test", origin, {"HTTP_HOST": host}) is expected


async def test_connect_accepts_origin_of_api(api_processes, rider):
    url = api_processes[0].url
    async with open_socket(url, rider.tokens.access_token, headers={"Origin": url}) as socket:
        assert socket.client.connected


@pytest.mark.parametrize("token", [None, "", "invalid", 7, "\ud800"])
async def test_connect_refuses_invalid_token(api_processes, token):
    with pytest.raises(SocketConnectionError):
        async with open_socket(api_processes[0].url, token):
            pass


async def test_long_polling_is_refused(api_processes):
    response = await api_processes[0].client.get("/socket.io/?EIO=4&transport=polling")
    assert response.status_code == 400


async def test_socket_is_closed_when_token_expires(api_processes, settings, rider):
    device_id = decode_token(settings, "access", rider.tokens.access_token).device_id
    token = encode_token(settings, "access", device_id, timedelta(seconds=3))
    async with open_socket(api_processes[0].url, token) as socket:
        assert await socket.receive("disconnect") == "server disconnect"


async def test_socket_is_closed_by_event_over_64_kilobytes(connect, rider):
    socket = await connect(rider)
    await socket.client.emit("message:send", {"text": "x" * 70_000})
    assert await socket.receive("disconnect") == "transport error"


async def test_sign_out_closes_only_sockets_of_that_device(connect, resources, rider):
    async with resources.open_transaction() as session:
        device = await create_device(session, UUID(rider.id), "Tablet")
    tablet = replace(rider, tokens=create_token_pair(resources.settings, device.id))
    phone_socket, tablet_socket = await connect(rider), await connect(tablet)
    await rider.post("/auth/sign-out")
    await phone_socket.receive("disconnect")
    await send_notification(resources, rider)
    assert (await tablet_socket.receive("notification:new"))["kind"] == "trip_changed"


async def test_disconnect_user_closes_sockets_in_every_process(connect, resources, rider):
    sockets = [await connect(rider, 0), await connect(rider, 1)]
    async with resources.open_transaction() as session:
        disconnect_user(session, UUID(rider.id))
    assert [await socket.receive("disconnect") for socket in sockets] == ["server disconnect"] * 2


async def test_suspended_user_cannot_send_on_open_socket(connect, resources, rider):
    chat_id = await create_group_chat(resources, rider)
    socket = await connect(rider)
    await update_record(resources, User, rider.id, suspended_at=get_utc_now())
    assert (await socket.send_message(chat_id, text="Hi"))["error"]["code"] == "unauthorized"


@pytest.fixture(scope="module")
async def process_without_redis(anyio_backend, settings):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    async with run_api_process(settings, REDIS_URL=redis_url) as api_process:
        yield api_process


async def test_write_that_emits_succeeds_without_redis(process_without_redis, resources, rider):
    chat_id = await create_group_chat(resources, rider)
    message_id = await create_message(resources, rider, chat_id)
    remote_rider = replace(rider, client=process_without_redis.client)
    started_at = monotonic()
    response = await remote_rider.delete(f"/chats/{chat_id}/messages/{message_id}")
    assert (response.status_code, monotonic() - started_at < 5) == (204, True)


async def test_message_reaches_local_socket_without_redis(process_without_redis, resources, rider):
    chat_id = await create_group_chat(resources, rider)
    async with open_socket(process_without_redis.url, rider.tokens.access_token) as socket:
        await socket.send_message(chat_id, text="Still here")
        assert (await socket.receive("message:new"))["text"] == "Still here"
