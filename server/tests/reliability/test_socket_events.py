import pytest

from koleya.chats.schemas import MessageSend
from tests.processes import run_api_process
from tests.reliability.hostile_values import HUGE_INTEGER, TEXTS, list_hostile_values
from tests.sockets import open_socket

SERVER_ERROR_CODES = {"internal_error", "service_unavailable"}
FIELD_SCHEMAS = MessageSend.model_json_schema()["properties"]
MALFORMED_PAYLOADS = [None, [], {}, {"\ud800": 1}, b"\x00", (1, 2, 3), *TEXTS, float("nan")]


@pytest.fixture(scope="module")
async def api_process(anyio_backend, settings):
    async with run_api_process(settings) as process:
        yield process


@pytest.fixture
async def socket(api_process, scenario):
    async with open_socket(api_process.url, scenario.users["owner"].tokens.access_token) as socket:
        yield socket


def get_error_code(acknowledgement):
    return acknowledgement.get("error", {}).get("code")


@pytest.mark.parametrize("event", ["message:send", "chat:join"])
async def test_malformed_payload_is_refused(socket, event):
    codes = {get_error_code(await socket.call(event, payload)) for payload in MALFORMED_PAYLOADS}
    assert codes == {"validation_failed"}


@pytest.mark.parametrize("name", FIELD_SCHEMAS)
async def test_hostile_message_field_gives_no_server_error(socket, scenario, name):
    values = [None, b"\xff", *list_hostile_values(name, FIELD_SCHEMAS[name])]
    # The protocol's parser drops a packet with an integer of more than 100 digits.
    for value in (value for value in values if value != HUGE_INTEGER):
        fields = {"text": "Hello", name: value}
        acknowledgement = await socket.send_message(scenario.ids["club"], **fields)
        assert get_error_code(acknowledgement) not in SERVER_ERROR_CODES, value


@pytest.mark.parametrize("name", ["id", "chatId"])
async def test_id_of_any_record_gives_no_server_error(socket, scenario, name):
    for id_name, record_id in scenario.ids.items():
        fields = {"text": "Hello", name: record_id}
        acknowledgement = await socket.send_message(scenario.ids["club"], **fields)
        assert get_error_code(acknowledgement) not in SERVER_ERROR_CODES, id_name


@pytest.mark.parametrize("role", ["outsider", "blocked", "moderator"])
async def test_non_member_cannot_send_to_any_chat(api_process, scenario, role):
    async with open_socket(api_process.url, scenario.users[role].tokens.access_token) as socket:
        for id_name in ("club", "open_club", "open_trip", "draft_trip", "direct_chat"):
            acknowledgement = await socket.send_message(scenario.ids[id_name], text="Hello")
            assert get_error_code(acknowledgement) == "not_found", id_name
