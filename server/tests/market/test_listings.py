import pytest

from tests.builders.market import build_listing, create_listing
from tests.builders.media import list_referenced_urls, upload_photo
from tests.builders.users import create_block


@pytest.mark.parametrize(
    ("field", "value"),
    [("title", " a "), ("city", " "), ("price", -1), ("price", 10**11 + 1), ("category", "boats")],
)
async def test_create_listing_names_invalid_field(rider, field, value):
    response = await rider.post("/listings", json=build_listing(**{field: value}))
    assert list(response.json()["fields"]) == [field]


async def test_create_listing_saves_once_when_repeated(rider):
    listing = await create_listing(rider)
    await create_listing(rider, id=listing["id"])
    assert await rider.list_ids("/listings") == [listing["id"]]


async def test_create_listing_refuses_photo_of_another_user(rider, guide):
    body = build_listing(photoUrls=[await upload_photo(guide)])
    assert (await rider.post("/listings", json=body)).json()["code"] == "photo_not_found"


async def test_get_listing_shows_seller_without_phone(rider, guide):
    listing = await create_listing(guide)
    body = (await rider.get(f"/listings/{listing['id']}")).json()
    assert body["seller"] == {"id": guide.id, "name": "Andrey", "avatarUrl": None}


async def test_get_listing_returns_404_for_blocked_seller(resources, rider, guide):
    listing = await create_listing(guide)
    await create_block(resources, blocker=rider, blocked=guide)
    assert (await rider.get(f"/listings/{listing['id']}")).status_code == 404


async def test_update_listing_changes_only_sent_fields(rider):
    listing = await create_listing(rider, photoUrls=[await upload_photo(rider)])
    response = await rider.patch(f"/listings/{listing['id']}", json={"price": 0})
    assert response.json() == listing | {"price": 0}


async def test_update_listing_releases_removed_photo(resources, rider):
    removed_url, kept_url = await upload_photo(rider), await upload_photo(rider)
    listing = await create_listing(rider, photoUrls=[removed_url, kept_url])
    await rider.patch(f"/listings/{listing['id']}", json={"photoUrls": [kept_url]})
    assert await list_referenced_urls(resources) == [kept_url]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_change_listing_returns_403_for_another_user(rider, guide, method):
    listing = await create_listing(guide)
    response = await rider.request(method, f"/listings/{listing['id']}", json={"status": "sold"})
    assert response.status_code == 403


async def test_delete_listing_releases_photos(resources, rider):
    listing = await create_listing(rider, photoUrls=[await upload_photo(rider)])
    await rider.delete(f"/listings/{listing['id']}")
    assert await list_referenced_urls(resources) == []


async def test_delete_listing_succeeds_when_repeated(rider):
    listing = await create_listing(rider)
    responses = [await rider.delete(f"/listings/{listing['id']}") for _ in range(2)]
    assert [response.status_code for response in responses] == [204, 204]
