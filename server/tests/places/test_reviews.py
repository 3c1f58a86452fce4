import asyncio

import pytest

from tests.builders.places import create_approved_place, create_place, review_place
from tests.builders.users import create_block


@pytest.fixture
async def place(resources, guide):
    return await create_approved_place(resources, guide)


async def get_rating(rider, place):
    detail = (await rider.get(f"/places/{place['id']}")).json()
    return detail["rating"], detail["reviewCount"]


async def test_save_review_replaces_own_review(rider, place):
    await review_place(rider, place, stars=2)
    await review_place(rider, place, stars=4)
    assert await get_rating(rider, place) == (4, 1)


async def test_save_review_returns_own_review(rider, guide, place):
    await review_place(guide, place, text="Other")
    response = await review_place(rider, place, text="Quick work")
    assert response.json()["ownReview"]["text"] == "Quick work"


async def test_save_review_keeps_rating_exact_when_concurrent(sign_up, rider, place):
    riders = [await sign_up() for _ in range(4)]
    await asyncio.gather(*(review_place(r, place, stars) for stars, r in enumerate(riders, 1)))
    assert await get_rating(rider, place) == (2.5, 4)


@pytest.mark.parametrize("stars", [0, 6])
async def test_save_review_returns_422_for_stars_out_of_range(rider, place, stars):
    assert (await review_place(rider, place, stars)).status_code == 422


async def test_save_review_returns_409_for_pending_place(rider):
    response = await review_place(rider, await create_place(rider))
    assert response.json()["code"] == "place_not_approved"


async def test_delete_review_recomputes_rating_when_repeated(rider, place):
    await review_place(rider, place)
    for _ in range(2):
        (await rider.delete(f"/places/{place['id']}/review")).raise_for_status()
    assert await get_rating(rider, place) == (0, 0)


async def test_list_reviews_pages_newest_first(sign_up, rider, place):
    for stars in (1, 2, 3):
        await review_place(await sign_up(), place, stars)
    path = f"/places/{place['id']}/reviews"
    cursor = (await rider.get(path, params={"limit": 1})).json()["nextCursor"]
    assert [review["stars"] for review in await rider.list_items(path, cursor=cursor)] == [2, 1]


async def test_list_reviews_hides_blocked_author(resources, guide, rider, place):
    await review_place(guide, place)
    await create_block(resources, blocker=rider, blocked=guide)
    assert await rider.list_ids(f"/places/{place['id']}/reviews") == []


async def test_list_reviews_returns_404_for_pending_place(guide, rider):
    place = await create_place(guide)
    assert (await rider.get(f"/places/{place['id']}/reviews")).status_code == 404
