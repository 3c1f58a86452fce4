from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from dev.demo.context import DemoContext, get_demo_id
from dev.demo.photos import create_demo_photo
from koleya.auth.devices import create_device
from koleya.chats.membership import set_region_chats
from koleya.chats.messages import send_message
from koleya.chats.models import Chat, ChatMember, Message
from koleya.chats.schemas import MessageSend
from koleya.chats.service import get_or_create_direct_chat, update_membership
from koleya.core.models import get_utc_now
from koleya.notifications.models import Notification
from koleya.trips.models import Trip

HOUR = 60
DAY = 24 * HOUR
UNREAD_NOTIFICATION_COUNT = 3

# The sender, the age in minutes, and the text. None stands for a photo.
DemoMessage = tuple[str, int, str | None]

LADOGA: list[DemoMessage] = [
    ("guide", DAY + 200, "Welcome, everyone! Ask anything about the route here."),
    ("dmitry", DAY + 170, "How much fuel should we carry?"),
    ("guide", DAY + 160, "A full tank plus 20 litres. The lodge sells petrol, but it's dear."),
    ("guide", DAY + 158, "The pier on the map: https://yandex.ru/maps/?pt=30.6942,61.7009&z=16"),
    ("guide", 95, None),
    ("guide", 94, "The ice is 40 cm at the pier. We start at 08:30 sharp, tanks full."),
    ("olga", 40, "Does anyone have room on a trailer?"),
    ("rider", 36, "One place free, leaving Friday night"),
    ("olga", 12, "Perfect, I'll write to you!"),
]
FOREST: list[DemoMessage] = [
    ("club_admin", 2 * DAY, "The bridge by the sawmill is closed. Use the northern ford."),
    ("rider", 2 * DAY - 30, "How deep is it there now?"),
    ("sergey", 2 * DAY - 45, "Up to the hubs, with a hard bottom."),
    ("anna", 5 * HOUR, "Who left a yellow tow strap at the camp? It's in my garage."),
    ("pavel", 4 * HOUR, "Mine! I'll pick it up on Saturday."),
]
KARELIA: list[DemoMessage] = [
    ("timur", DAY + 60, "Has the road to Vottovaara been cleared?"),
    ("sergey", DAY + 20, "Only as far as Gimoly. After that it's snowmobiles only."),
    ("ksenia", 7 * HOUR, None),
    ("ksenia", 7 * HOUR - 1, "Minus 18 and clear skies near Sortavala."),
]
LENINGRAD: list[DemoMessage] = [
    ("nikita", 3 * DAY, "Can anyone recommend a welder near Vyborg? I cracked a skid plate."),
    ("artyom", 3 * DAY - 25, "Look in Places, the reviews there are honest."),
]
MURMANSK: list[DemoMessage] = [
    ("pavel", DAY + 300, "Avalanche warning for the Khibiny passes until Thursday."),
    ("yulia", DAY + 280, "Thanks. We'll stay in the valley this weekend."),
]
DIRECT_CHATS: dict[tuple[str, str], list[DemoMessage]] = {
    ("rider", "olga"): [
        ("olga", 11, "Hi! Is the trailer place still free? My sled weighs 260 kg."),
        ("olga", 10, None),
    ],
    ("rider", "guide"): [
        ("rider", DAY + 90, "Andrey, will a 550 fan keep up with the group?"),
        ("guide", DAY + 80, "Easily. We ride at 40 km/h and stop every hour."),
        ("rider", DAY + 78, "Great, see you at the pier."),
    ],
    ("club_admin", "moderator"): [
        ("club_admin", 3 * HOUR, "Could you look at our quarry track when you have a minute?"),
    ],
}


async def post_messages(context: DemoContext, chat_id: UUID, messages: list[DemoMessage]) -> None:
    session = context.session
    for sender_key, age_minutes, text in messages:
        sender = context.users[sender_key]
        key = f"message:{sender_key}:{age_minutes}"
        photo_url = None if text else await create_demo_photo(context, sender, key, "winter")
        request = MessageSend(id=get_demo_id(key), chat_id=chat_id, text=text, photo_url=photo_url)
        await send_message(session, sender.id, request)
        sent_at = get_utc_now() - timedelta(minutes=age_minutes)
        await session.execute(update(Message).filter_by(id=request.id).values(created_at=sent_at))
        await session.execute(update(Chat).filter_by(id=chat_id).values(active_at=sent_at))


async def backdate_chats(context: DemoContext) -> None:
    """Earlier seeds ran just now. Move their chats into the past and mark them as read."""
    week_ago = get_utc_now() - timedelta(days=7)
    trip_end = select(Trip.end_date + timedelta(hours=15)).where(Trip.id == Chat.id)
    for statement in (
        update(Chat).values(active_at=func.least(week_ago, trip_end.scalar_subquery())),
        update(Message).where(Message.chat_id == Chat.id).values(created_at=Chat.active_at),
        update(ChatMember)
        .where(ChatMember.chat_id == Chat.id)
        .values(last_read_sequence=Chat.last_sequence),
    ):
        await context.session.execute(statement)


async def backdate_notifications(context: DemoContext) -> None:
    """Spread each user's notifications over the past days, and leave the newest unread."""
    newest_first = select(Notification).order_by(Notification.created_at.desc())
    for user in context.users.values():
        notifications = await context.session.scalars(newest_first.filter_by(user_id=user.id))
        for index, notification in enumerate(notifications):
            notification.created_at -= timedelta(minutes=25 + 40 * index**2)
            if index >= UNREAD_NOTIFICATION_COUNT:
                notification.read_at = notification.created_at


async def seed_chats(context: DemoContext) -> None:
    session, users = context.session, context.users
    for user in users.values():
        await set_region_chats(session, user.id, user.region_ids)
    await backdate_chats(context)
    await backdate_notifications(context)
    for chat_id, messages in (
        (get_demo_id("trip:ladoga"), LADOGA),
        (get_demo_id("club:forest"), FOREST),
        (context.karelia.id, KARELIA),
        (context.leningrad.id, LENINGRAD),
        (context.murmansk.id, MURMANSK),
    ):
        await post_messages(context, chat_id, messages)
    for (first_key, second_key), messages in DIRECT_CHATS.items():
        chat_id = await get_or_create_direct_chat(
            session, users[first_key].id, users[second_key].id
        )
        await post_messages(context, chat_id, messages)
    await update_membership(session, users["rider"].id, context.leningrad.id, is_muted=True)

    tablet = await create_device(session, users["rider"].id, "Galaxy Tab Active5")
    tablet.created_at -= timedelta(days=40)
    tablet.refreshed_at -= timedelta(days=2)
