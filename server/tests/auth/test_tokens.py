from koleya.core.models import get_utc_now
from koleya.users.models import User
from tests.builders.records import update_record


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def test_request_without_token_returns_401(client):
    assert (await client.get("/me")).status_code == 401


async def test_refresh_token_stays_valid_after_use(client, rider):
    await refresh_tokens(client, rider.tokens.refresh_token)
    assert (await refresh_tokens(client, rider.tokens.refresh_token)).status_code == 200


async def test_refresh_returns_401_for_access_token(client, rider):
    assert (await refresh_tokens(client, rider.tokens.access_token)).status_code == 401


async def test_sign_out_revokes_access_token(rider):
    await rider.post("/auth/sign-out")
    assert (await rider.get("/me")).status_code == 401


async def test_sign_out_revokes_refresh_token(client, rider):
    await rider.post("/auth/sign-out")
    assert (await refresh_tokens(client, rider.tokens.refresh_token)).status_code == 401


async def test_suspension_revokes_access_token(rider, resources):
    await update_record(resources, User, rider.id, suspended_at=get_utc_now())
    assert (await rider.get("/me")).status_code == 401
