"""No request gives a server error. An unhandled exception in the API fails the test directly."""

import json
from urllib.parse import quote, urlencode

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings, strategies

from tests.reliability.hostile_values import UNKNOWN_ID, get_body_fields, list_hostile_values
from tests.reliability.operations import FIRST_RULES, OPENAPI
from tests.reliability.valid_requests import FILES, build_request

EXAMPLE_COUNT = 20
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
RULES = list(FIRST_RULES.values())
JSON_RULES = [
    rule for rule in RULES if get_body_fields(rule.operation) and rule.operation_id not in FILES
]
MALFORMED_BODIES = [b"", b"null", b"[]", b"{", b"\xff", b"[" * 100_000, b"9" * 5_000]


def list_query_parameters(rule):
    return [item for item in rule.operation.get("parameters", []) if item["in"] == "query"]


@strategies.composite
def draw_body_fields(draw, operation_id, ids):
    """Draw some fields of a body. Real ids take the request past the look-up of its records."""
    body = draw(SCHEMA.find_operation_by_id(operation_id).as_strategy()).body
    real_ids = strategies.sampled_from(sorted(ids)).map(ids.get)
    return {
        name: draw(real_ids) if name.lower().endswith("id") else value
        for name, value in (body if isinstance(body, dict) else {}).items()
        if draw(strategies.booleans())
    }


def generate_examples(strategy):
    """Hypothesis stops an example with a BaseException, so it runs apart from the requests."""
    examples = []

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


async def send_content(user, request, content, content_type="application/json"):
    headers = {"Authorization": f"Bearer {user.tokens.access_token}", "Content-Type": content_type}
    return await user.client.request(
        request["method"], request["url"], content=content, headers=headers
    )


async def send_json(user, request, body):
    # The client's own encoder refuses NaN and lone surrogates.
    return await send_content(user, request, json.dumps(body))


async def send_query(user, request, parameters):
    query = urlencode(request["params"] | parameters, doseq=True, errors="surrogatepass")
    return await user.request(request["method"], f"{request['url']}?{query}")


async def send_form(user, request, fields):
    data = {
        name: value.encode(errors="surrogatepass") if isinstance(value, str) else value
        for name, value in fields.items()
    }
    return await user.request(**request | {"data": data})


@pytest.mark.parametrize("rule", list(filter(list_query_parameters, RULES)), ids=str)
async def test_hostile_query_parameter_gives_no_server_error(scenario, rule):
    user, request = scenario.users[rule.permitted_role], build_request(scenario, rule)
    for parameter in list_query_parameters(rule):
        name = parameter["name"]
        # Every list declares `limit` with the same type, so its bounds are enough.
        values = [0, 2**63] if name == "limit" else list_hostile_values(name, parameter["schema"])
        for value in values:
            response = await send_query(user, request, {name: value})
            assert response.status_code < 500, (name, value)


@pytest.mark.parametrize("rule", JSON_RULES, ids=str)
async def test_hostile_body_field_gives_no_server_error(scenario, rule):
    user = scenario.users[rule.permitted_role]
    for name, schema in get_body_fields(rule.operation).items():
        for value in [None, *list_hostile_values(name, schema)]:
            request = build_request(scenario, rule)
            response = await send_json(user, request, (request["json"] or {}) | {name: value})
            assert response.status_code < 500, (name, value)
            # After a decision or a cancellation, the next value would not reach the database.
            if response.is_success and request["method"] == "POST" and rule.id_names:
                await scenario.restore()


async def test_hostile_track_form_field_gives_no_server_error(scenario):
    rule = FIRST_RULES["upload_track"]
    request = build_request(scenario, rule)
    for name, schema in get_body_fields(rule.operation).items():
        for value in list_hostile_values(name, schema) if schema.get("type") == "string" else []:
            response = await send_form(
                scenario.users["owner"], request, request["data"] | {name: value}
            )
            assert response.status_code < 500, (name, value)


@pytest.mark.parametrize("content", MALFORMED_BODIES, ids=lambda content: str(content[:4]))
@pytest.mark.parametrize("operation_id", ["create_trip", "upload_photo"])
@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=x"])
async def test_malformed_body_is_refused(scenario, operation_id, content_type, content):
    request = build_request(scenario, FIRST_RULES[operation_id])
    response = await send_content(scenario.users["owner"], request, content, content_type)
    assert response.status_code in (400, 422)


@pytest.mark.parametrize("path_id", [UNKNOWN_ID, quote("\x00"), "%ED%A0%80"])
async def test_unknown_or_malformed_path_id_gives_no_server_error(scenario, path_id):
    for rule in RULES:
        for id_name in rule.id_names:
            url = rule.build_path(scenario.ids | {id_name: path_id})
            request = build_request(scenario, rule) | {"url": url}
            response = await scenario.users[rule.permitted_role].request(**request)
            assert response.status_code < 500, str(rule)


@pytest.mark.parametrize("rule", JSON_RULES, ids=str)
async def test_generated_body_gives_no_server_error(scenario, rule):
    user = scenario.users[rule.permitted_role]
    for fields in generate_examples(draw_body_fields(rule.operation_id, scenario.ids)):
        request = build_request(scenario, rule)
        response = await send_json(user, request, (request["json"] or {}) | fields)
        assert response.status_code < 500, fields
