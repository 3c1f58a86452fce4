from tests.builders.chats import create_message, open_direct_chat
from tests.builders.moderation import create_report, dismiss_report
from tests.builders.trips import create_joined_trip


async def export_records(user):
    return (await user.get("/me/export")).raise_for_status().json()["records"]


async def test_export_has_own_phone_and_name(rider):
    [user] = (await export_records(rider))["users"]
    assert (user["phone"], user["name"]) == (rider.phone, "Ivan")


async def test_export_omits_messages_of_others(rider, guide, resources):
    chat_id = await open_direct_chat(rider, guide)
    await create_message(resources, rider, chat_id, "Mine")
    await create_message(resources, guide, chat_id, "Theirs")
    assert [message["text"] for message in (await export_records(rider))["messages"]] == ["Mine"]


async def test_export_omits_who_blocked_user(rider, guide):
    await guide.put(f"/users/{rider.id}/block")
    assert (await export_records(rider))["blocks"] == []


async def test_export_omits_private_payment_mark(rider, guide):
    await create_joined_trip(guide, [rider])
    [participation] = (await export_records(rider))["participations"]
    assert "isPaid" not in participation


async def test_export_omits_dismissed_report_about_user(rider, guide, sign_up):
    moderator = await sign_up(is_moderator=True)
    await dismiss_report(moderator, await create_report(guide, "user", rider.id))
    records = await export_records(rider)
    assert (records["reports"], records["moderationDecisions"]) == ([], [])


async def test_export_returns_429_after_ten_requests(rider):
    for _ in range(10):
        await export_records(rider)
    assert (await rider.get("/me/export")).status_code == 429
