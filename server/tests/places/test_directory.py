from uuid import UUID, uuid4

import pytest

from koleya.places import service
from koleya.places.models import Place
from tests.builders.media import list_referenced_urls, upload_photo
from tests.builders.places import build_place, create_approved_place, create_place, review_place


async def decide_place(resources, place, decide, *arguments):
    async with resources.open_transaction() as session:
        await decide(session, await session.get(Place, UUID(place["id"])), *arguments)


async def list_marker_ids(rider, **parameters):
    response = await rider.get("/places/markers", params=parameters)
    return [marker["id"] for marker in response.json()]


@pytest.mark.parametrize("phone", ["+7 812 000-00-01", "8 (812) 000-00-01"])
async def test_propose_place_stores_phone_in_e164(rider, phone):
    assert (await create_place(rider, phone=phone))["phone"] == "+78120000001"


@pytest.mark.parametrize(
    ("field", "value"), [("phone", "12"), ("name", " "), ("lat", 91), ("category", "cafe")]
)
async def test_propose_place_names_invalid_field(rider, field, value):
    response = await rider.post("/places", json=build_place(**{field: value}))
    assert list(response.json()["fields"]) == [field]


async def test_propose_place_creates_one_place_when_repeated(rider):
    place_id = str(uuid4())
    for _ in range(2):
        await create_place(rider, id=place_id)
    assert await rider.list_ids("/places", scope="mine") == [place_id]


async def test_propose_place_refuses_photo_of_another_user(rider, guide):
    response = await rider.post("/places", json=build_place(photoUrls=[await upload_photo(guide)]))
    assert response.json()["code"] == "photo_not_found"


async def test_directory_omits_pending_place(rider):
    await create_place(rider)
    assert (await rider.list_ids("/places"), await list_marker_ids(rider)) == ([], [])


async def test_list_places_includes_place_after_approval(resources, guide, rider):
    place = await create_place(guide)
    await decide_place(resources, place, service.approve_place)
    assert await rider.list_ids("/places") == [place["id"]]


async def test_list_own_places_shows_rejection_reason(resources, rider):
    await decide_place(resources, await create_place(rider), service.reject_place, "Closed")
    [place] = await rider.list_items("/places", scope="mine")
    assert (place["status"], place["rejectionReason"]) == ("rejected", "Closed")


@pytest.mark.parametrize(("is_moderator", "status_code"), [(False, 404), (True, 200)])
async def test_get_pending_place_needs_moderator(guide, sign_up, is_moderator, status_code):
    place = await create_place(guide)
    viewer = await sign_up(is_moderator=is_moderator)
    assert (await viewer.get(f"/places/{place['id']}")).status_code == status_code


@pytest.mark.parametrize("query", ["ЕЛОЧ", "выборг ёлочка"])
async def test_directory_searches_name_and_address(resources, rider, query):
    await create_approved_place(resources, rider)
    place = await create_approved_place(resources, rider, name="Ёлочка", address="Выборг")
    assert await rider.list_ids("/places", query=query) == [place["id"]]
    assert await list_marker_ids(rider, query=query) == [place["id"]]


async def test_list_places_filters_by_category(resources, rider):
    await create_approved_place(resources, rider)
    lodge = await create_approved_place(resources, rider, category="lodge")
    assert await rider.list_ids("/places", category="lodge") == [lodge["id"]]


async def test_list_places_pages_best_rated_first(resources, rider):
    places = [await create_approved_place(resources, rider) for _ in range(3)]
    await review_place(rider, places[1], stars=5)
    await review_place(rider, places[2], stars=3)
    cursor = (await rider.get("/places", params={"limit": 1})).json()["nextCursor"]
    assert await rider.list_ids("/places", cursor=cursor) == [places[2]["id"], places[0]["id"]]


async def test_update_place_returns_it_to_moderation(resources, rider):
    place = await create_approved_place(resources, rider)
    response = await rider.patch(f"/places/{place['id']}", json={"hours": "24 hours"})
    assert response.json()["status"] == "pending"


async def test_update_place_releases_removed_photo(resources, rider):
    urls = [await upload_photo(rider) for _ in range(2)]
    place = await create_place(rider, photoUrls=urls)
    await rider.patch(f"/places/{place['id']}", json={"photoUrls": urls[:1]})
    assert await list_referenced_urls(resources) == urls[:1]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_change_place_returns_403_for_other_rider(resources, guide, rider, method):
    place = await create_approved_place(resources, guide)
    assert (await rider.request(method, f"/places/{place['id']}", json={})).status_code == 403


async def test_delete_place_releases_its_photos(resources, rider):
    place = await create_place(rider, photoUrls=[await upload_photo(rider)])
    await rider.delete(f"/places/{place['id']}")
    assert await list_referenced_urls(resources) == []


async def test_delete_proposed_places_keeps_places_of_others(resources, guide, rider):
    await create_approved_place(resources, rider)
    place = await create_approved_place(resources, guide)
    async with resources.open_transaction() as session:
        await service.delete_proposed_places(session, UUID(rider.id))
    assert await rider.list_ids("/places") == [place["id"]]
