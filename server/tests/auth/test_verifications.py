from dataclasses import replace
from datetime import timedelta

import pytest
from pydantic import SecretStr

from koleya.app import create_api
from koleya.auth.gateway import WebhookCallInGateway
from koleya.auth.models import PhoneVerification
from koleya.core.models import get_utc_now
from tests.builders.records import update_record
from tests.conftest import open_client

PHONE = "+79001234567"
NUMBERS = ["+78005550100", "+78005550101"]
SECRET = "webhook-secret"


@pytest.fixture
async def open_webhook_client(settings, adapters, resources):
    apis = []

    def open_with_settings(**overrides):
        gateway = WebhookCallInGateway(NUMBERS, SecretStr(SECRET))
        api_settings = settings.model_copy(update=overrides)
        apis.append(create_api(api_settings, replace(adapters, call_in_gateway=gateway)))
        return open_client(apis[-1])

    yield open_with_settings
    for api in apis:
        await api.state.resources.close()


@pytest.fixture
async def client(open_webhook_client):
    async with open_webhook_client() as client:
        yield client


async def request_verification(client, phone=PHONE):
    return await client.post("/auth/verifications", json={"phone": phone})


async def create_verification(client, phone=PHONE):
    return (await request_verification(client, phone)).raise_for_status().json()


async def report_call(client, verification, caller=PHONE, secret=SECRET):
    form = {"caller": caller, "dialled": verification["callInNumber"]}
    return await client.post("/auth/calls", data=form, headers={"X-Call-In-Secret": secret})


async def read_verification(client, verification):
    return (await client.get(f"/auth/verifications/{verification['id']}")).json()


def get_past_time():
    return get_utc_now() - timedelta(seconds=1)


async def test_verified_call_yields_access_token_for_normalized_phone(client):
    verification = await create_verification(client, "8 (900) 123-45-67")
    await report_call(client, verification)
    access_token = (await read_verification(client, verification))["accessToken"]
    response = await client.get("/me", headers={"Authorization": f"Bearer {access_token}"})
    assert response.json()["phone"] == PHONE


async def test_create_verification_refuses_invalid_phone(client):
    response = await request_verification(client, "12345")
    assert response.json()["fields"] == {"phone": "phone_invalid"}


@pytest.mark.parametrize(
    ("caller", "expected_status"),
    [
        ("79001234567", "verified"),
        ("89001234567", "verified"),
        ("9001234567", "verified"),
        ("+19001234567", "waiting"),
        ("1234567", "waiting"),
        ("", "waiting"),
    ],
)
async def test_webhook_matches_caller_in_trunk_formats(client, caller, expected_status):
    verification = await create_verification(client)
    await report_call(client, verification, caller=caller)
    assert (await read_verification(client, verification))["status"] == expected_status


async def test_webhook_returns_401_for_wrong_secret(client):
    response = await report_call(client, await create_verification(client), secret="wrong")
    assert response.status_code == 401


async def test_call_leaves_other_verification_of_same_phone_waiting(client):
    own_verification = await create_verification(client)
    other_verification = await create_verification(client)
    await report_call(client, own_verification)
    result = await read_verification(client, other_verification)
    assert (result["status"], result["accessToken"]) == ("waiting", None)


async def test_create_verification_returns_429_when_no_number_is_free(client):
    for _ in NUMBERS:
        await create_verification(client)
    assert (await request_verification(client)).status_code == 429


async def test_late_call_leaves_verification_expired(client, resources):
    verification = await create_verification(client)
    await update_record(
        resources, PhoneVerification, verification["id"], expires_at=get_past_time()
    )
    await report_call(client, verification)
    assert (await read_verification(client, verification))["status"] == "expired"


async def test_verified_result_is_readable_after_call_timeout(client, resources):
    verification = await create_verification(client)
    await report_call(client, verification)
    await update_record(
        resources, PhoneVerification, verification["id"], expires_at=get_past_time()
    )
    assert (await read_verification(client, verification))["status"] == "verified"


async def test_verified_result_is_readable_twice(client):
    verification = await create_verification(client)
    await report_call(client, verification)
    await read_verification(client, verification)
    assert (await read_verification(client, verification))["status"] == "verified"


async def test_verified_result_yields_no_token_after_read_timeout(client, resources):
    verification = await create_verification(client)
    await report_call(client, verification)
    await update_record(
        resources, PhoneVerification, verification["id"], readable_until=get_past_time()
    )
    result = await read_verification(client, verification)
    assert (result["status"], result["accessToken"]) == ("expired", None)


async def test_create_verification_returns_429_past_phone_limit(open_webhook_client):
    async with open_webhook_client(verification_phone_limit="1/hour") as client:
        await create_verification(client)
        assert (await request_verification(client)).status_code == 429


async def test_create_verification_returns_503_without_redis(open_webhook_client, tmp_path):
    async with open_webhook_client(redis_url=f"redis+unix://{tmp_path}/absent.sock") as client:
        assert (await request_verification(client)).status_code == 503
