from datetime import timedelta

from dev.demo.context import DemoContext, get_demo_id
from dev.demo.photos import create_demo_photo
from koleya.core.models import get_utc_now
from koleya.media.service import set_media_references
from koleya.users.models import User
from koleya.users.service import AVATAR_SUBJECT_TYPE

# The first four are the test logins, +7 900 000-00-01 to -04.
PEOPLE = {
    "rider": "Ivan Petrov",
    "guide": "Andrey Volkov",
    "club_admin": "Maria Sokolova",
    "moderator": "Elena Orlova",
    "olga": "Olga Kuznetsova",
    "dmitry": "Dmitry Lebedev",
    "sergey": "Sergey Morozov",
    "anna": "Anna Belova",
    "pavel": "Pavel Zaitsev",
    "timur": "Timur Galiev",
    "ksenia": "Ksenia Frolova",
    "nikita": "Nikita Gromov",
    "artyom": "Artyom Korolyov",
    "yulia": "Yulia Titova",
}
AVATAR_KEYS = ("guide", "olga", "sergey")
EMERGENCY_CONTACTS = {
    "rider": "Natalia, wife, +7 921 000-10-01",
    "olga": "Igor, brother, +7 921 000-10-02",
    "pavel": "Vera, mother, +7 921 000-10-03",
}


async def add_avatar(context: DemoContext, key: str) -> None:
    user = context.users[key]
    url = await create_demo_photo(context, user, f"avatar:{key}")
    user.avatar_url = url
    await set_media_references(
        context.session,
        owner_id=user.id,
        subject_type=AVATAR_SUBJECT_TYPE,
        subject_id=user.id,
        urls=[url],
    )


async def seed_users(context: DemoContext) -> None:
    region_ids = [context.karelia.id, context.leningrad.id, context.murmansk.id]
    for number, (key, name) in enumerate(PEOPLE.items(), start=1):
        context.users[key] = User(
            id=get_demo_id(f"user:{key}"),
            phone=f"+790000000{number:02}",
            name=name,
            region_ids=region_ids[:2] if key == "rider" else region_ids,
            is_moderator=key == "moderator",
            shares_contacts_with_guides=key in EMERGENCY_CONTACTS,
            emergency_contact=EMERGENCY_CONTACTS.get(key, ""),
            created_at=get_utc_now() - timedelta(days=900 - 30 * number),
        )
    context.session.add_all(context.users.values())
    await context.session.flush()
    for key in AVATAR_KEYS:
        await add_avatar(context, key)
