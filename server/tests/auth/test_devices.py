from koleya.auth.schemas import TokenPair
from tests.builders.notifications import list_notification_kinds
from tests.builders.users import Rider


async def sign_in(client, phone, *, read_count=1):
    body = {"phone": phone, "deviceName": "Pixel 9"}
    verification = (await client.post("/auth/verifications", json=body)).json()
    await client.post("/dev/calls", json={"phone": phone})
    for _ in range(read_count):
        result = (await client.get(f"/auth/verifications/{verification['id']}")).json()
    return Rider(result["user"]["id"], phone, TokenPair(**result), client)


async def test_new_sign_in_notifies_account_once(client, rider):
    await sign_in(client, rider.phone, read_count=2)
    [item] = await rider.list_items("/notifications")
    assert (item["kind"], item["subjectTitle"]) == ("new_sign_in", "Pixel 9")


async def test_sign_in_that_creates_account_sends_no_notification(client):
    assert await list_notification_kinds(await sign_in(client, "+79210000001")) == []


async def test_list_devices_puts_current_device_first(client, rider):
    await sign_in(client, rider.phone)
    devices = [(item["name"], item["isCurrent"]) for item in await rider.list_items("/me/devices")]
    assert devices == [("Test phone", True), ("Pixel 9", False)]


async def test_revoke_device_signs_out_only_that_device(client, rider):
    second = await sign_in(client, rider.phone)
    await rider.delete(f"/me/devices/{(await rider.list_ids('/me/devices'))[1]}")
    assert [(await user.get("/me")).status_code for user in (rider, second)] == [200, 401]


async def test_revoke_device_ignores_device_of_another_user(rider, guide):
    [device_id] = await guide.list_ids("/me/devices")
    await rider.delete(f"/me/devices/{device_id}")
    assert (await guide.get("/me")).status_code == 200
