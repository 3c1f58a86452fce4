from dev.demo.context import DemoContext, get_demo_id
from koleya.users.models import User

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


async def seed_users(context: DemoContext) -> None:
    region_ids = [context.karelia.id, context.leningrad.id, context.murmansk.id]
    for number, (key, name) in enumerate(PEOPLE.items(), start=1):
        context.users[key] = User(
            id=get_demo_id(f"user:{key}"),
            phone=f"+790000000{number:02}",
            name=name,
            region_ids=region_ids[:2] if key == "rider" else region_ids,
            is_moderator=key == "moderator",
        )
    context.session.add_all(context.users.values())
