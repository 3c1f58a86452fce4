from uuid import UUID, uuid4

from koleya.notifications.service import delete_notifications
from tests.builders.notifications import list_notification_kinds, send_notification
from tests.builders.users import create_block


async def count_unread(rider):
    return (await rider.get("/notifications/unread-count")).json()["count"]


async def test_notification_names_its_actor_and_subject(resources, rider, guide):
    await send_notification(resources, rider, actor=guide)
    [item] = await rider.list_items("/notifications")
    assert (item["actor"]["name"], item["subjectTitle"]) == ("Andrey", "Ladoga skerries")


async def test_notify_users_skips_actor(resources, guide):
    await send_notification(resources, guide, actor=guide)
    assert await list_notification_kinds(guide) == []


async def test_notify_users_skips_user_who_blocked_actor(resources, rider, guide):
    await create_block(resources, blocker=rider, blocked=guide)
    await send_notification(resources, rider, actor=guide)
    assert await count_unread(rider) == 0


async def test_block_hides_earlier_notifications(resources, rider, guide):
    await send_notification(resources, rider, actor=guide)
    await create_block(resources, blocker=rider, blocked=guide)
    assert await list_notification_kinds(rider) == []


async def test_inbox_pages_newest_first(resources, rider):
    for detail in ("first", "second", "third"):
        await send_notification(resources, rider, detail=detail)
    first_page = (await rider.get("/notifications", params={"limit": 2})).json()
    second_page = await rider.list_items("/notifications", cursor=first_page["nextCursor"])
    details = [item["detail"] for item in first_page["items"] + second_page]
    assert details == ["third", "second", "first"]


async def test_mark_read_affects_only_viewer(resources, rider, guide):
    await send_notification(resources, rider, guide)
    [notification_id] = await rider.list_ids("/notifications")
    await rider.put(f"/notifications/{notification_id}/read")
    assert (await count_unread(rider), await count_unread(guide)) == (0, 1)


async def test_mark_all_read_clears_unread_count(resources, rider):
    await send_notification(resources, rider)
    await send_notification(resources, rider)
    await rider.put("/notifications/read")
    assert await count_unread(rider) == 0


async def test_delete_notifications_keeps_excepted_users(resources, rider, guide):
    subject_id = uuid4()
    await send_notification(resources, rider, guide, subject_id=subject_id)
    async with resources.open_transaction() as session:
        await delete_notifications(session, subject_id, except_user_ids=[UUID(guide.id)])
    assert (await count_unread(rider), await count_unread(guide)) == (0, 1)


async def test_delete_notifications_removes_only_named_users(resources, rider, guide):
    subject_id = uuid4()
    await send_notification(resources, rider, guide, subject_id=subject_id)
    async with resources.open_transaction() as session:
        await delete_notifications(session, subject_id, user_ids=[UUID(guide.id)])
    assert (await count_unread(rider), await count_unread(guide)) == (1, 0)
