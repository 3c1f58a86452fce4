import httpx2
import pytest
from alembic import command
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from dev.settings import DevSettings
from koleya.app import create_api
from koleya.core.dependencies import WriteSession
from koleya.core.migrations import create_alembic_config
from koleya.production import ProductionSettings
from koleya.users.models import User


async def test_health_accepts_head(client):
    assert (await client.head("/health")).status_code == 200


async def test_oversized_json_body_returns_413(rider):
    response = await rider.patch("/me", json={"name": "x" * 2_000_000})
    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_failed_commit_returns_500(settings, adapters, rider):
    api = create_api(settings, adapters)

    @api.post("/duplicate-user")
    async def add_duplicate_user(session: WriteSession):
        session.add(User(phone=rider.phone))

    transport = httpx2.ASGITransport(api, raise_app_exceptions=False)
    async with httpx2.AsyncClient(transport=transport, base_url="http://koleya.test") as client:
        response = await client.post("/duplicate-user")
    await api.state.resources.close()
    assert response.status_code == 500


async def test_after_commit_callback_is_skipped_on_rollback(resources, rider):
    calls = []

    async def record_call():
        calls.append("called")

    async def add_duplicate_user():
        async with resources.open_transaction() as session:
            session.run_after_commit(record_call)
            session.add(User(phone=rider.phone))

    with pytest.raises(IntegrityError):
        await add_duplicate_user()
    assert calls == []


def test_migrated_database_matches_models(settings):
    # Raises when autogenerate finds a difference.
    assert command.check(create_alembic_config(settings.database_url)) is None


def test_production_settings_refuse_development_secret():
    with pytest.raises(ValidationError, match=r"jwt_secret\s+Value error, secret is not random"):
        ProductionSettings(jwt_secret=DevSettings().jwt_secret)
