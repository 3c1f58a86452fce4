from uuid import UUID, uuid4

from koleya.notifications.service import NotificationKind, notify_users


async def send_notification(resources, *recipients, actor=None, subject_id=None, detail=""):
    async with resources.open_transaction() as session:
        await notify_users(
            session,
            [UUID(recipient.id) for recipient in recipients],
            NotificationKind.TRIP_CHANGED,
            subject_id=subject_id or uuid4(),
            subject_title="Ladoga skerries",
            actor_id=UUID(actor.id) if actor else None,
            detail=detail,
        )


async def list_notification_kinds(rider):
    return [item["kind"] for item in await rider.list_items("/notifications")]
