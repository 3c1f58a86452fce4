import pytest


@pytest.fixture
async def moderator(sign_up):
    return await sign_up(name="Elena", is_moderator=True)


@pytest.fixture
async def author(sign_up):
    return await sign_up(name="Pavel")
