from datetime import timedelta

import pytest

from koleya.core.models import get_utc_now
from tests.builders.garage import build_entry, create_entry, create_vehicle, get_garage


@pytest.fixture
async def vehicle(rider):
    return await create_vehicle(rider)


async def list_entries(rider):
    return (await get_garage(rider))["entries"]


def get_utc_date(days_from_today):
    return str(get_utc_now().date() + timedelta(days=days_from_today))


async def test_repeated_creation_adds_one_entry(rider, vehicle):
    entry = await create_entry(rider, vehicle)
    await create_entry(rider, vehicle, **entry)
    assert await list_entries(rider) == [entry]


async def test_repeated_creation_does_not_restore_deleted_entry(rider, vehicle):
    entry = await create_entry(rider, vehicle)
    await rider.delete(f"/garage/entries/{entry['id']}")
    await create_entry(rider, vehicle, **entry)
    assert await list_entries(rider) == []


async def test_create_entry_returns_404_for_deleted_vehicle(rider, vehicle):
    await rider.delete(f"/garage/vehicles/{vehicle['id']}")
    assert (await rider.post("/garage/entries", json=build_entry(vehicle))).status_code == 404


async def test_create_entry_returns_404_for_vehicle_of_other_rider(guide, vehicle):
    assert (await guide.post("/garage/entries", json=build_entry(vehicle))).status_code == 404


@pytest.mark.parametrize(("days_from_today", "expected_status"), [(1, 204), (2, 422)])
async def test_entry_date_may_be_one_day_after_utc(
    rider, vehicle, days_from_today, expected_status
):
    entry = build_entry(vehicle, date=get_utc_date(days_from_today))
    assert (await rider.post("/garage/entries", json=entry)).status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [("jobCodes", []), ("cost", 10**20), ("note", "x" * 201), ("date", "0001-01-01")],
)
async def test_create_entry_names_invalid_field(rider, vehicle, field, value):
    response = await rider.post("/garage/entries", json=build_entry(vehicle, **{field: value}))
    assert list(response.json()["fields"]) == [field]


async def test_update_entry_changes_only_sent_fields(rider, vehicle):
    entry = await create_entry(rider, vehicle)
    await rider.patch(f"/garage/entries/{entry['id']}", json={"cost": 0})
    assert await list_entries(rider) == [entry | {"cost": 0}]


async def test_update_entry_refuses_future_date(rider, vehicle):
    entry = await create_entry(rider, vehicle)
    response = await rider.patch(f"/garage/entries/{entry['id']}", json={"date": get_utc_date(2)})
    assert response.json()["fields"] == {"date": "future"}


async def test_update_entry_returns_404_after_deletion(rider, vehicle):
    url = f"/garage/entries/{(await create_entry(rider, vehicle))['id']}"
    await rider.delete(url)
    assert (await rider.patch(url, json={"cost": 0})).status_code == 404


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_other_rider_cannot_change_entry(rider, guide, vehicle, method):
    entry = await create_entry(rider, vehicle)
    await guide.request(method, f"/garage/entries/{entry['id']}", json={"cost": 0})
    assert await list_entries(rider) == [entry]
