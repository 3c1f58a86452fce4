from tests.builders.moderation import create_report, restore_user, suspend_user
from tests.builders.notifications import list_notification_kinds
from tests.processes import run_api_process
from tests.sockets import open_socket


async def test_suspension_refuses_next_request(moderator, author):
    await suspend_user(moderator, author)
    assert (await author.get("/me")).status_code == 401


async def test_suspension_closes_open_socket(settings, moderator, author):
    async with (
        run_api_process(settings) as process,
        open_socket(process.url, author.tokens.access_token) as socket,
    ):
        await suspend_user(moderator, author)
        assert await socket.receive("disconnect") == "server disconnect"


async def test_suspension_is_listed_with_its_reason(moderator, author):
    await suspend_user(moderator, author, "Threats in chats")
    [user] = await moderator.list_items("/moderation/suspensions")
    assert (user["id"], user["reason"]) == (author.id, "Threats in chats")


async def test_suspension_resolves_reports_of_profile(moderator, author, rider):
    await create_report(rider, "user", author.id)
    await suspend_user(moderator, author)
    assert await moderator.list_ids("/moderation/reports") == []


async def test_suspension_returns_409_for_moderator(moderator):
    assert (await suspend_user(moderator, moderator)).json()["code"] == "user_is_moderator"


async def test_restored_user_finds_both_notifications(moderator, author):
    await suspend_user(moderator, author)
    await restore_user(moderator, author)
    assert await list_notification_kinds(author) == ["account_restored", "account_suspended"]


async def test_repeated_actions_are_recorded_once_newest_first(moderator, author):
    for send_request in (suspend_user, suspend_user, restore_user, restore_user):
        await send_request(moderator, author)
    decisions = await moderator.list_items("/moderation/decisions")
    assert [decision["action"] for decision in decisions] == ["restore", "suspend"]
