import pytest

from tests.builders.clubs import add_member, create_club


@pytest.fixture
async def owner(sign_up):
    return await sign_up(name="Maria")


@pytest.fixture
async def club(owner):
    """A closed club."""
    return await create_club(owner)


@pytest.fixture
async def admin(owner, club, sign_up):
    return await add_member(owner, club, await sign_up(name="Andrey"), "admin")


@pytest.fixture
async def member(owner, club, sign_up):
    return await add_member(owner, club, await sign_up(name="Olga"))
