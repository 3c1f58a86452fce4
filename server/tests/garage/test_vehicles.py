import asyncio
from datetime import timedelta

import pytest

from koleya.core.models import get_utc_now
from koleya.garage.vehicles import MAXIMUM_VEHICLE_COUNT
from tests.builders.garage import build_vehicle, create_entry, create_vehicle, get_garage


async def get_only_vehicle(rider):
    [vehicle] = (await get_garage(rider))["vehicles"]
    return vehicle


async def update_vehicle(rider, vehicle, **changes):
    return await rider.patch(f"/garage/vehicles/{vehicle['id']}", json=changes)


async def update_reading(rider, vehicle, reading, *, hours_from_now):
    edited_at = get_utc_now() + timedelta(hours=hours_from_now)
    body = {"reading": reading, "editedAt": edited_at.isoformat()}
    (await rider.put(f"/garage/vehicles/{vehicle['id']}/reading", json=body)).raise_for_status()


async def test_garage_lists_vehicles_in_order_of_creation(rider):
    ids = [(await create_vehicle(rider))["id"] for _ in range(4)]
    assert [vehicle["id"] for vehicle in (await get_garage(rider))["vehicles"]] == ids


async def test_garage_omits_records_of_other_riders(rider, guide):
    await create_entry(guide, await create_vehicle(guide))
    assert await get_garage(rider) == {"vehicles": [], "entries": [], "checklistItems": []}


async def test_garage_requires_sign_in(client):
    assert (await client.get("/garage")).status_code == 401


async def test_concurrent_repeated_creation_adds_one_vehicle(rider):
    vehicle = build_vehicle()
    await asyncio.gather(*(create_vehicle(rider, **vehicle) for _ in range(3)))
    assert (await get_only_vehicle(rider))["id"] == vehicle["id"]


async def test_repeated_creation_does_not_restore_deleted_vehicle(rider):
    vehicle = await create_vehicle(rider)
    await rider.delete(f"/garage/vehicles/{vehicle['id']}")
    await create_vehicle(rider, **vehicle)
    assert (await get_garage(rider))["vehicles"] == []


async def test_create_vehicle_returns_409_for_id_of_other_rider(rider, guide):
    response = await rider.post("/garage/vehicles", json=await create_vehicle(guide))
    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


async def test_create_vehicle_returns_409_past_limit(rider):
    for _ in range(MAXIMUM_VEHICLE_COUNT):
        await create_vehicle(rider)
    response = await rider.post("/garage/vehicles", json=build_vehicle())
    assert (response.status_code, response.json()["code"]) == (409, "too_many_vehicles")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("modelName", " "),
        ("nickname", "a\x00"),
        ("year", 10**12),
        ("reading", -1),
        ("reading", 10_000_001),
        ("readingUpdatedAt", "2027-01-01T00:00:00"),
    ],
)
async def test_create_vehicle_names_invalid_field(rider, field, value):
    response = await rider.post("/garage/vehicles", json=build_vehicle(**{field: value}))
    assert list(response.json()["fields"]) == [field]


async def test_reading_keeps_one_decimal(rider):
    await create_vehicle(rider, reading=41.74)
    assert (await get_only_vehicle(rider))["reading"] == 41.7


async def test_updates_of_different_fields_are_both_kept(rider):
    vehicle = await create_vehicle(rider)
    await update_vehicle(rider, vehicle, nickname="Moose")
    await update_vehicle(rider, vehicle, year=2022)
    saved = await get_only_vehicle(rider)
    assert (saved["nickname"], saved["year"]) == ("Moose", 2022)


async def test_intervals_are_merged_by_job(rider):
    vehicle = await create_vehicle(rider)
    await update_vehicle(rider, vehicle, intervals={"oil": 500, "gearbox": 900})
    await update_vehicle(rider, vehicle, intervals={"gearbox": None, "cvt_belt": 0})
    assert (await get_only_vehicle(rider))["intervals"] == {"oil": 500, "cvt_belt": 0}


async def test_meter_change_clears_intervals(rider):
    vehicle = await create_vehicle(rider)
    await update_vehicle(rider, vehicle, intervals={"oil": 500})
    await update_vehicle(rider, vehicle, meter="hours")
    saved = await get_only_vehicle(rider)
    assert (saved["meter"], saved["intervals"]) == ("hours", {})


async def test_meter_change_returns_409_when_log_has_entries(rider):
    vehicle = await create_vehicle(rider)
    await create_entry(rider, vehicle)
    response = await update_vehicle(rider, vehicle, meter="hours")
    assert (response.status_code, response.json()["code"]) == (409, "meter_locked")


async def test_reading_with_later_edit_time_wins(rider):
    vehicle = await create_vehicle(rider, readingUpdatedAt="2024-01-01T00:00:00Z")
    await update_reading(rider, vehicle, 900, hours_from_now=-1)
    await update_reading(rider, vehicle, 1200, hours_from_now=-2)
    assert (await get_only_vehicle(rider))["reading"] == 900


async def test_edit_time_in_future_does_not_block_later_readings(rider):
    vehicle = await create_vehicle(rider)
    await update_reading(rider, vehicle, 900, hours_from_now=1000)
    await update_reading(rider, vehicle, 1200, hours_from_now=0)
    assert (await get_only_vehicle(rider))["reading"] == 1200


async def test_update_vehicle_returns_404_for_other_rider(rider, guide):
    response = await update_vehicle(rider, await create_vehicle(guide), nickname="Mine")
    assert response.status_code == 404


async def test_delete_vehicle_leaves_vehicle_of_other_rider(rider, guide):
    vehicle = await create_vehicle(guide)
    await rider.delete(f"/garage/vehicles/{vehicle['id']}")
    assert (await get_only_vehicle(guide))["id"] == vehicle["id"]


async def test_delete_vehicle_removes_its_log(rider):
    vehicle = await create_vehicle(rider)
    await create_entry(rider, vehicle)
    await rider.delete(f"/garage/vehicles/{vehicle['id']}")
    assert (await get_garage(rider))["entries"] == []
