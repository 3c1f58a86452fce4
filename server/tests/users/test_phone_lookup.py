import pytest
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from koleya.core.models import get_utc_now
from tests.builders.users import create_block

PHONE = "+79000000001"


async def look_up_phones(viewer, phones):
    return await viewer.post("/users/lookup", json={"phones": phones})


async def find_user_ids(viewer, phones):
    response = await look_up_phones(viewer, phones)
    return [item["id"] for item in response.raise_for_status().json()["items"]]


@pytest.mark.parametrize("text", ["8 (900) 000-00-01", "+7\u00a0900\u00a0000-00-01", "9000000001"])
async def test_lookup_matches_number_as_stored_in_contacts(rider, sign_up, text):
    friend = await sign_up(phone=PHONE)
    assert await find_user_ids(rider, [text]) == [friend.id]


async def test_lookup_skips_invalid_numbers(rider, sign_up):
    friend = await sign_up(phone=PHONE)
    assert await find_user_ids(rider, ["*100#", "", "\x00", "900000000", PHONE]) == [friend.id]


async def test_lookup_omits_phone(rider, guide):
    assert guide.phone not in (await look_up_phones(rider, [guide.phone])).text


@pytest.mark.parametrize(
    "user_values", [{"is_findable_by_phone": False}, {"name": ""}, {"suspended_at": get_utc_now()}]
)
async def test_lookup_omits_unlisted_user(rider, sign_up, user_values):
    await sign_up(phone=PHONE, **user_values)
    assert await find_user_ids(rider, [PHONE]) == []


async def test_lookup_omits_viewer(rider):
    assert await find_user_ids(rider, [rider.phone]) == []


async def test_lookup_omits_user_who_blocked_viewer(rider, guide, resources):
    await create_block(resources, blocker=guide, blocked=rider)
    assert await find_user_ids(rider, [guide.phone]) == []


async def test_lookup_refuses_more_than_5000_numbers(rider):
    assert (await look_up_phones(rider, ["1"] * 5_001)).json()["fields"] == {"phones": "too_long"}


async def test_lookup_returns_429_after_10000_numbers(rider):
    responses = [await look_up_phones(rider, ["1"] * count) for count in (5_000, 5_000, 1)]
    assert [response.status_code for response in responses] == [200, 200, 429]


async def test_lookup_returns_503_when_redis_is_unavailable(rider, monkeypatch):
    async def raise_storage_error(*_, **__):
        raise StorageError(ConnectionError())

    monkeypatch.setattr(FixedWindowRateLimiter, "hit", raise_storage_error)
    assert (await look_up_phones(rider, [PHONE])).status_code == 503
