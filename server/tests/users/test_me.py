from uuid import uuid4

from tests.builders.users import KAMCHATKA_ID


async def test_update_me_saves_regions_without_duplicates(rider):
    await rider.patch("/me", json={"regionIds": [KAMCHATKA_ID, KAMCHATKA_ID]})
    assert (await rider.get("/me")).json()["regionIds"] == [KAMCHATKA_ID]


async def test_update_me_refuses_unknown_region(rider):
    response = await rider.patch("/me", json={"regionIds": [str(uuid4())]})
    assert response.json()["fields"] == {"regionIds": "unknown"}


async def test_update_me_refuses_blank_name(rider):
    assert (await rider.patch("/me", json={"name": "  "})).status_code == 422


async def test_update_me_ignores_moderator_flag(rider):
    assert (await rider.patch("/me", json={"isModerator": True})).json()["isModerator"] is False
