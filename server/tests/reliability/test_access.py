import pytest

from koleya.core.models import get_utc_now
from koleya.users.models import User
from tests.builders.records import update_record
from tests.reliability.operations import FIRST_RULES, ROLES, RULES
from tests.reliability.scenario import PRIVATE_TEXT
from tests.reliability.snapshots import take_snapshot
from tests.reliability.valid_requests import build_request

PUBLIC_OPERATION_IDS = {
    "create_verification",
    "get_health",
    "get_photo",
    "get_verification",
    "list_regions",
    "refresh_tokens",
}
# Creations take their `id` from the client. This names the owner's record of the same kind.
EXISTING_ID_NAMES = {
    "create_club": "club",
    "create_comment": "comment",
    "create_listing": "listing",
    "create_story": "story",
    "create_trip": "club_trip",
    "create_vehicle": "vehicle",
    "propose_place": "pending_place",
    "upload_track": "pending_track",
}


async def get_outcome(scenario, role, request):
    """Send `request` and return its cell of the access matrix. Undo what it wrote."""
    response = await scenario.users[role].request(**request)
    if await take_snapshot(scenario.resources) == scenario.snapshot:
        return str(response.status_code)
    await scenario.restore()
    return f"{response.status_code}w"


async def send_to_all_operations(scenario, send_request, rules):
    return {
        rule.operation_id: await send_request(**build_request(scenario, rule)) for rule in rules
    }


def test_every_operation_has_access_rule(api):
    paths = api.openapi()["paths"].values()
    operation_ids = {operation["operationId"] for path in paths for operation in path.values()}
    assert operation_ids == FIRST_RULES.keys()


@pytest.mark.parametrize("rule", RULES, ids=str)
async def test_operation_follows_access_rule(scenario, rule):
    request = build_request(scenario, rule)
    assert {role: await get_outcome(scenario, role, request) for role in ROLES} == rule.outcomes


async def test_anonymous_user_reaches_only_public_operations(scenario, client):
    responses = await send_to_all_operations(scenario, client.request, FIRST_RULES.values())
    reached_ids = {name for name, response in responses.items() if response.status_code != 401}
    assert reached_ids == PUBLIC_OPERATION_IDS


async def test_suspended_user_reaches_only_public_operations_except_refresh(scenario):
    owner = scenario.users["owner"]
    await update_record(scenario.resources, User, owner.id, suspended_at=get_utc_now())
    responses = await send_to_all_operations(scenario, owner.request, FIRST_RULES.values())
    reached_ids = {name for name, response in responses.items() if response.status_code != 401}
    assert reached_ids == PUBLIC_OPERATION_IDS - {"refresh_tokens"}


@pytest.mark.parametrize("role", ["outsider", "blocked"])
async def test_no_read_reveals_private_text_or_phone(scenario, role):
    private_values = [PRIVATE_TEXT, scenario.users["owner"].phone, scenario.users["member"].phone]
    revealing_rules = []
    for rule in RULES:
        if rule.operation["method"] == "GET":
            response = await scenario.users[role].request(**build_request(scenario, rule))
            if any(value in response.text for value in private_values):
                revealing_rules.append(str(rule))
    assert revealing_rules == []


@pytest.mark.parametrize(("operation_id", "id_name"), EXISTING_ID_NAMES.items())
async def test_creation_refuses_id_of_another_users_record(scenario, operation_id, id_name):
    request = build_request(scenario, FIRST_RULES[operation_id])
    body = request.get("data") or request["json"]
    body |= {"id": scenario.ids[id_name], "visibility": "open"}
    assert await get_outcome(scenario, "outsider", request) == "409"
