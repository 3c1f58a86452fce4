from uuid import uuid4

from koleya.garage.checklist import MAXIMUM_ITEM_COUNT
from koleya.garage.models import ChecklistItem
from tests.builders.garage import get_garage

ITEM_ID = str(uuid4())
ITEM_URL = f"/garage/checklist/{ITEM_ID}"


async def list_items(rider):
    return (await get_garage(rider))["checklistItems"]


async def test_tick_keeps_label(rider):
    await rider.put(ITEM_URL, json={"label": "Термос"})
    await rider.put(ITEM_URL, json={"checked": True})
    expected = {"id": ITEM_ID, "label": "Термос", "checked": True, "isDeleted": False}
    assert await list_items(rider) == [expected]


async def test_deleted_item_stays_deleted(rider):
    await rider.put(ITEM_URL, json={"label": "Thermos"})
    await rider.delete(ITEM_URL)
    await rider.put(ITEM_URL, json={"label": "Thermos"})
    assert await list_items(rider) == []


async def test_deleted_starter_item_is_listed_as_deleted(rider):
    await rider.delete(ITEM_URL)
    assert [item["isDeleted"] for item in await list_items(rider)] == [True]


async def test_starter_item_has_separate_state_for_each_rider(rider, guide):
    await rider.put(ITEM_URL, json={"checked": True})
    await guide.put(ITEM_URL, json={"checked": False})
    assert [item["checked"] for item in await list_items(rider)] == [True]


async def test_reset_clears_only_own_ticks(rider, guide):
    for owner in (rider, guide):
        await owner.put(ITEM_URL, json={"checked": True})
    await rider.post("/garage/checklist/reset")
    assert [(await list_items(owner))[0]["checked"] for owner in (rider, guide)] == [False, True]


async def test_save_item_returns_409_past_limit(resources, rider):
    async with resources.open_transaction() as session:
        session.add_all(
            ChecklistItem(owner_id=rider.id, id=uuid4(), label="Item")
            for _ in range(MAXIMUM_ITEM_COUNT)
        )
    response = await rider.put(ITEM_URL, json={"label": "One more"})
    assert (response.status_code, response.json()["code"]) == (409, "too_many_checklist_items")
