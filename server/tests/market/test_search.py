import pytest

from tests.builders.market import create_listing
from tests.builders.users import create_block


async def list_titles(viewer, **params):
    return [listing["title"] for listing in await viewer.list_items("/listings", **params)]


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Шноркель", "шноркель"),
        ("Шноркель", "ШНОРКЕЛЬ"),
        ("Шноркель", " норк "),
        ("Лебёдка", "лебедка"),
        ("Лебедка", "ЛЕБЁДКА"),
        ("Mud tyres 28 inch", "28 mud"),
        ("Belt, 90% left", "%"),
        ("Belt_30C", "_"),
    ],
)
async def test_list_listings_matches_query(rider, title, query):
    await create_listing(rider, title=title)
    await create_listing(rider, title="Helmet")
    assert await list_titles(rider, query=query) == [title]


async def test_list_listings_searches_description(rider):
    await create_listing(rider, description="Fits a CForce 600")
    assert await list_titles(rider, query="cforce") == ["Winch"]


async def test_list_listings_filters_by_city_ignoring_case(rider):
    await create_listing(rider, title="Near", city="Орёл")
    await create_listing(rider, title="Far", city="Мурманск")
    assert await list_titles(rider, city="орел") == ["Near"]


async def test_list_listings_filters_by_category(rider):
    await create_listing(rider, title="Mud tyres", category="tyres")
    await create_listing(rider)
    assert await list_titles(rider, category="tyres") == ["Mud tyres"]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"minPrice": 100, "maxPrice": 100}, [100]),
        ({"maxPrice": 0}, [0]),
        ({"minPrice": 101}, [100_000_000_000]),
        ({"maxPrice": 100_000_000_000}, [100_000_000_000, 100, 0]),
    ],
)
async def test_list_listings_filters_by_inclusive_price_range(rider, params, expected):
    for price in (0, 100, 100_000_000_000):
        await create_listing(rider, price=price)
    assert [item["price"] for item in await rider.list_items("/listings", **params)] == expected


@pytest.mark.parametrize("params", [{"minPrice": -1}, {"maxPrice": 10**30}, {"city": "a\x00"}])
async def test_list_listings_returns_422_for_invalid_filter(rider, params):
    assert (await rider.get("/listings", params=params)).status_code == 422


async def test_list_listings_pages_newest_first(rider):
    for title in ("First", "Second", "Third"):
        await create_listing(rider, title=title)
    cursor = (await rider.get("/listings", params={"limit": 1})).json()["nextCursor"]
    assert await list_titles(rider, cursor=cursor) == ["Second", "First"]


async def test_list_listings_omits_sold_listing(rider):
    listing = await create_listing(rider)
    await rider.patch(f"/listings/{listing['id']}", json={"status": "sold"})
    assert await list_titles(rider) == []


async def test_list_listings_hides_blocked_seller(resources, rider, guide):
    await create_listing(guide)
    await create_block(resources, blocker=rider, blocked=guide)
    assert await list_titles(rider) == []


async def test_list_my_listings_has_only_own_including_sold(rider, guide):
    await create_listing(guide)
    listing = await create_listing(rider)
    await rider.patch(f"/listings/{listing['id']}", json={"status": "sold"})
    assert await rider.list_ids("/me/listings") == [listing["id"]]
