from uuid import uuid4

import pytest

from tests.builders.garage import create_entry, create_vehicle
from tests.builders.market import build_listing, create_listing


@pytest.fixture
async def buyer(sign_up):
    return await sign_up()


@pytest.fixture
async def vehicle(rider):
    return await create_vehicle(rider, nickname="Moose", year=2022, reading=2000)


@pytest.fixture
async def listing(rider, vehicle):
    return await create_listing(rider, category="vehicle", vehicleId=vehicle["id"])


async def get_listing(viewer, listing):
    return (await viewer.get(f"/listings/{listing['id']}")).raise_for_status().json()


async def update_listing(seller, listing, **changes):
    return await seller.patch(f"/listings/{listing['id']}", json=changes)


async def test_get_listing_returns_log_without_private_fields(rider, buyer, vehicle, listing):
    await create_entry(rider, vehicle, reading=2400, cost=435_050, note="Private")

    assert (await get_listing(buyer, listing))["serviceLog"] == {
        "modelName": "CFMOTO CForce 600",
        "year": 2022,
        "meter": "km",
        "reading": 2400,
        "entryCount": 1,
        "entries": [{"date": "2024-06-10", "reading": 2400, "jobCodes": ["oil", "gearbox"]}],
    }


async def test_get_listing_returns_vehicle_id_to_seller_only(rider, buyer, vehicle, listing):
    vehicle_ids = [(await get_listing(user, listing))["vehicleId"] for user in (rider, buyer)]
    assert vehicle_ids == [vehicle["id"], None]


async def test_get_listing_orders_entries_newest_first(rider, buyer, vehicle, listing):
    for date in ("2024-02-01", "2024-03-01", "2024-01-01"):
        await create_entry(rider, vehicle, date=date)

    entries = (await get_listing(buyer, listing))["serviceLog"]["entries"]
    assert [entry["date"] for entry in entries] == ["2024-03-01", "2024-02-01", "2024-01-01"]


async def test_get_listing_omits_deleted_entry(rider, buyer, vehicle, listing):
    entry = await create_entry(rider, vehicle)
    await rider.delete(f"/garage/entries/{entry['id']}")
    assert (await get_listing(buyer, listing))["serviceLog"]["entries"] == []


async def test_get_listing_omits_entries_of_other_vehicle(rider, buyer, listing):
    await create_entry(rider, await create_vehicle(rider))
    assert (await get_listing(buyer, listing))["serviceLog"]["entries"] == []


async def test_delete_vehicle_detaches_log(rider, vehicle, listing):
    await rider.delete(f"/garage/vehicles/{vehicle['id']}")
    detail = await get_listing(rider, listing)
    assert (detail["serviceLog"], detail["vehicleId"]) == (None, None)


async def test_create_listing_refuses_vehicle_of_other_owner(buyer, vehicle):
    body = build_listing(category="vehicle", vehicleId=vehicle["id"])
    assert (await buyer.post("/listings", json=body)).json()["fields"] == {"vehicleId": "unknown"}


async def test_create_listing_refuses_unknown_vehicle(rider):
    body = build_listing(category="vehicle", vehicleId=str(uuid4()))
    assert (await rider.post("/listings", json=body)).status_code == 422


async def test_create_listing_ignores_vehicle_in_other_category(rider, vehicle):
    listing = await create_listing(rider, category="parts", vehicleId=vehicle["id"])
    assert listing["serviceLog"] is None


async def test_update_listing_refuses_vehicle_of_other_owner(buyer, vehicle):
    listing = await create_listing(buyer, category="vehicle")
    assert (await update_listing(buyer, listing, vehicleId=vehicle["id"])).status_code == 422


@pytest.mark.parametrize("changes", [{"vehicleId": None}, {"category": "parts"}])
async def test_update_listing_detaches_log(rider, listing, changes):
    assert (await update_listing(rider, listing, **changes)).json()["serviceLog"] is None


async def test_update_listing_keeps_log_when_vehicle_id_is_omitted(rider, vehicle, listing):
    assert (await update_listing(rider, listing, price=1)).json()["vehicleId"] == vehicle["id"]
