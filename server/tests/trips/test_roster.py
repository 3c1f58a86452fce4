from uuid import UUID, uuid4

import pytest

from koleya.garage.models import Vehicle
from tests.builders.trips import (
    create_completed_trip,
    create_joined_trip,
    get_trip,
    join_trip,
    list_notification_kinds,
)


async def add_vehicle(resources, owner, vehicle_type, name="Grizzly 700"):
    vehicle = Vehicle(id=uuid4(), owner_id=UUID(owner.id), type=vehicle_type, model_name=name)
    async with resources.open_transaction() as session:
        session.add(vehicle)
    return str(vehicle.id)


async def get_entry(guide, trip):
    response = await guide.get(f"/trips/{trip['id']}/roster")
    (entry,) = response.raise_for_status().json()["participants"]
    return entry


async def set_vehicle(rider, trip, vehicle_id):
    url = f"/trips/{trip['id']}/participation/vehicle"
    return await rider.put(url, json={"vehicleId": vehicle_id})


@pytest.fixture
async def sharing_rider(sign_up):
    return await sign_up(shares_contacts_with_guides=True, emergency_contact="Vera")


async def test_join_trip_attaches_only_fitting_vehicle(guide, rider, resources):
    await add_vehicle(resources, rider, "atv")
    await add_vehicle(resources, rider, "enduro", "KTM")
    trip = await create_joined_trip(guide, [rider], vehicleTypes=["atv"])
    assert (await get_entry(guide, trip))["vehicle"]["name"] == "Grizzly 700"


async def test_join_trip_attaches_nothing_when_two_vehicles_fit(guide, rider, resources):
    for _ in range(2):
        await add_vehicle(resources, rider, "atv")
    trip = await create_joined_trip(guide, [rider], vehicleTypes=["atv"])
    assert (await get_trip(rider, trip))["myVehicle"] is None


async def test_set_vehicle_accepts_type_that_trip_does_not_list(guide, rider, resources):
    trip = await create_joined_trip(guide, [rider], vehicleTypes=["atv"])
    response = await set_vehicle(rider, trip, await add_vehicle(resources, rider, "enduro"))
    assert response.json()["myVehicle"]["type"] == "enduro"


async def test_set_vehicle_refuses_vehicle_of_another_user(guide, rider, resources):
    trip = await create_joined_trip(guide, [rider])
    response = await set_vehicle(rider, trip, await add_vehicle(resources, guide, "atv"))
    assert response.json()["fields"] == {"vehicleId": "unknown"}


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PUT", "/{id}/payment"), ("DELETE", "/{id}")]
)
async def test_roster_returns_403_for_participant(guide, rider, method, suffix):
    trip = await create_joined_trip(guide, [rider])
    url = f"/trips/{trip['id']}/roster{suffix.format(id=rider.id)}"
    assert (await rider.request(method, url)).status_code == 403


async def test_get_roster_hides_contacts_by_default(guide, sign_up):
    trip = await create_joined_trip(guide, [await sign_up(emergency_contact="Vera")])
    entry = await get_entry(guide, trip)
    assert (entry["phone"], entry["emergencyContact"]) == (None, None)


async def test_get_roster_shows_shared_contacts(guide, sharing_rider):
    entry = await get_entry(guide, await create_joined_trip(guide, [sharing_rider]))
    assert (entry["phone"], entry["emergencyContact"]) == (sharing_rider.phone, "Vera")


async def test_get_roster_hides_shared_contacts_after_completion(guide, sharing_rider):
    entry = await get_entry(guide, await create_completed_trip(guide, [sharing_rider]))
    assert (entry["phone"], entry["emergencyContact"]) == (None, None)


@pytest.mark.parametrize(("methods", "is_paid"), [(["PUT"], True), (["PUT", "DELETE"], False)])
async def test_payment_route_sets_paid_mark(guide, rider, methods, is_paid):
    trip = await create_joined_trip(guide, [rider])
    for method in methods:
        await guide.request(method, f"/trips/{trip['id']}/roster/{rider.id}/payment")
    assert (await get_entry(guide, trip))["isPaid"] is is_paid


async def test_removed_rider_cannot_rejoin(guide, rider):
    trip = await create_joined_trip(guide, [rider])
    await guide.delete(f"/trips/{trip['id']}/roster/{rider.id}")
    assert (await join_trip(rider, trip)).status_code == 403


async def test_remove_participant_notifies_once_when_repeated(guide, rider):
    trip = await create_joined_trip(guide, [rider])
    for _ in range(2):
        await guide.delete(f"/trips/{trip['id']}/roster/{rider.id}")
    assert await list_notification_kinds(rider) == ["trip_removed"]


async def test_remove_participant_returns_409_after_completion(guide, rider):
    trip = await create_completed_trip(guide, [rider])
    assert (await guide.delete(f"/trips/{trip['id']}/roster/{rider.id}")).status_code == 409


async def test_leave_trip_returns_409_after_completion(guide, rider):
    trip = await create_completed_trip(guide, [rider])
    assert (await rider.delete(f"/trips/{trip['id']}/participation")).status_code == 409
