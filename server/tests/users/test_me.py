from uuid import uuid4

from tests.builders.media import list_referenced_urls, upload_photo
from tests.builders.users import KAMCHATKA_ID, KARELIA_ID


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


async def test_update_me_moves_media_reference_to_new_avatar(rider, resources):
    first_url, second_url = await upload_photo(rider), await upload_photo(rider)
    await rider.patch("/me", json={"avatarUrl": first_url})
    await rider.patch("/me", json={"avatarUrl": second_url})
    assert await list_referenced_urls(resources) == [second_url]


async def test_update_me_keeps_avatar_when_omitted(rider):
    url = await upload_photo(rider)
    await rider.patch("/me", json={"avatarUrl": url})
    assert (await rider.patch("/me", json={"name": "Vanya"})).json()["avatarUrl"] == url


async def test_update_me_releases_avatar_when_null(rider, resources):
    await rider.patch("/me", json={"avatarUrl": await upload_photo(rider)})
    response = await rider.patch("/me", json={"avatarUrl": None})
    assert (response.json()["avatarUrl"], await list_referenced_urls(resources)) == (None, [])


async def test_update_me_refuses_upload_of_another_user(rider, guide):
    response = await rider.patch("/me", json={"avatarUrl": await upload_photo(guide)})
    assert response.json()["code"] == "photo_not_found"


async def test_update_me_replaces_region_chats(rider):
    await rider.patch("/me", json={"regionIds": [KARELIA_ID]})
    await rider.patch("/me", json={"regionIds": [KAMCHATKA_ID]})
    assert await rider.list_ids("/chats") == [KAMCHATKA_ID]
