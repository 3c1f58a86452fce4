"""Limits refuse before the work that they bound. The domains' tests cover the exact values."""

import tracemalloc

import pytest

from koleya.app import MAXIMUM_JSON_BODY_BYTES
from koleya.media.router import MAXIMUM_PHOTO_BYTES
from koleya.tracks.router import MAXIMUM_GPX_BYTES
from tests.reliability.hostile_values import get_body_fields, resolve_schema
from tests.reliability.operations import FIRST_RULES, OPERATIONS
from tests.reliability.valid_requests import build_request

CHUNK = b"x" * 256 * 1024
MEMORY_LIMIT_BYTES = 16 * 1024 * 1024
FILE_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n'
BODY_LIMITS = [
    ("/trips", "application/json", MAXIMUM_JSON_BODY_BYTES),
    ("/media", "multipart/form-data; boundary=x", MAXIMUM_PHOTO_BYTES),
    ("/tracks", "multipart/form-data; boundary=x", MAXIMUM_GPX_BYTES),
]
BOUNDING_KEYWORDS = {
    "string": {"maxLength", "enum", "const", "format", "contentMediaType"},
    "integer": {"maximum"},
    "number": {"maximum"},
    "array": {"maxItems"},
    "object": {"maxProperties"},
}


class EndlessBody:
    def __init__(self):
        self.sent_byte_count = 0

    async def __aiter__(self):
        yield FILE_HEADER
        while True:
            self.sent_byte_count += len(CHUNK)
            yield CHUNK


@pytest.fixture
def get_peak_memory():
    tracemalloc.start()
    yield lambda: tracemalloc.get_traced_memory()[1]
    tracemalloc.stop()


async def post_content(rider, url, content, **headers):
    headers["Authorization"] = f"Bearer {rider.tokens.access_token}"
    return await rider.client.post(url, content=content, headers=headers)


def is_bounded(schema):
    schema = resolve_schema(schema)
    if schema["type"] == "boolean" or "{1,64}" in schema.get("pattern", ""):
        return True
    has_bound = not BOUNDING_KEYWORDS[schema["type"]].isdisjoint(schema)
    return has_bound and ("items" not in schema or is_bounded(schema["items"]))


def test_every_body_field_has_upper_bound():
    unbounded_fields = [
        f"{operation_id}.{name}"
        for operation_id, operation in OPERATIONS.items()
        for name, schema in get_body_fields(operation).items()
        if not is_bounded(schema)
    ]
    assert unbounded_fields == []


@pytest.mark.parametrize(("url", "content_type", "limit"), BODY_LIMITS)
async def test_declared_oversized_body_is_refused_unread(rider, url, content_type, limit):
    body = EndlessBody()
    headers = {"Content-Type": content_type, "Content-Length": str(2 * limit)}
    response = await post_content(rider, url, body, **headers)
    assert (response.json()["code"], body.sent_byte_count) == ("body_too_large", 0)


@pytest.mark.parametrize(("url", "content_type", "limit"), BODY_LIMITS)
async def test_endless_body_is_refused_at_limit_with_bounded_memory(
    rider, get_peak_memory, url, content_type, limit
):
    body = EndlessBody()
    response = await post_content(rider, url, body, **{"Content-Type": content_type})
    assert response.json()["code"] == "body_too_large"
    assert body.sent_byte_count <= limit + len(CHUNK)
    assert get_peak_memory() < MEMORY_LIMIT_BYTES


@pytest.mark.parametrize(
    ("operation_id", "name", "value"),
    [
        ("create_trip", "vehicleTypes", [0] * 50_000),
        ("create_service_entry", "jobCodes", [0] * 50_000),
        ("update_vehicle", "intervals", dict.fromkeys(map(str, range(50_000)), "")),
        ("find_users_by_phone", "phones", [0] * 5_000),
    ],
    ids=["vehicleTypes", "jobCodes", "intervals", "phones"],
)
async def test_many_invalid_items_give_short_error_with_bounded_memory(
    scenario, get_peak_memory, operation_id, name, value
):
    request = build_request(scenario, FIRST_RULES[operation_id])
    request["json"][name] = value
    response = await scenario.users["owner"].request(**request)
    assert (response.status_code, len(response.content) < 10_000) == (422, True)
    assert get_peak_memory() < MEMORY_LIMIT_BYTES


@pytest.mark.parametrize(
    ("operation_id", "name", "limit"),
    [
        ("create_comment", "text", 4_000),
        ("create_trip_review", "text", 4_000),
        ("save_place_review", "text", 4_000),
        ("create_trip", "description", 10_000),
        ("create_club", "description", 10_000),
        ("create_listing", "description", 10_000),
        ("propose_place", "description", 10_000),
        ("update_track", "description", 10_000),
    ],
)
async def test_text_is_refused_one_character_past_limit(scenario, operation_id, name, limit):
    rule = FIRST_RULES[operation_id]
    user, request = scenario.users[rule.permitted_role], build_request(scenario, rule)
    request["json"][name] = "я" * (limit + 1)
    assert (await user.request(**request)).json()["fields"] == {name: "string_too_long"}
    request["json"][name] = "я" * limit
    assert (await user.request(**request)).is_success


@pytest.mark.parametrize(
    "operation_id", ["create_story", "create_listing", "propose_place", "create_club_news"]
)
async def test_eleventh_photo_is_refused(scenario, operation_id):
    request = build_request(scenario, FIRST_RULES[operation_id])
    request["json"]["photoUrls"] = [f"/media/{index}.jpg" for index in range(11)]
    response = await scenario.users["owner"].request(**request)
    assert response.json()["fields"] == {"photoUrls": "too_long"}
