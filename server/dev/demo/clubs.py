from collections.abc import Sequence
from datetime import timedelta

from dev.demo.context import DemoContext, get_demo_id
from dev.demo.photos import create_demo_photo
from koleya.clubs import membership
from koleya.clubs.models import ClubRole, Membership
from koleya.clubs.news import create_news
from koleya.clubs.schemas import ClubCreate, ClubNewsCreate
from koleya.clubs.service import create_club
from koleya.core.models import get_utc_now
from koleya.regions.models import Region

PHOTO_SCENES = {"forest": "summer", "snow": "winter", "mud": "autumn", "khibiny": "dusk"}
NEWS_SCENES = {"forest": "autumn", "snow": "winter", "mud": "summer"}
# Club, applicant, note.
REQUESTS = [
    ("forest", "timur", "CFMOTO CForce 600 with a winch. Three seasons around Priozersk."),
    ("forest", "ksenia", "New to the area. I ride a Stels Guepard 650 and carry a first-aid kit."),
    ("forest", "artyom", ""),
    ("enduro", "rider", "KTM 300 EXC, second season. Free most weekends."),
]
# Club, author, hours ago, whether it has a photo, text.
NEWS = [
    (
        "forest",
        "guide",
        170,
        False,
        "Garage day on Saturday from 11:00. Bring your belts: we will check them together, and "
        "Sergey will show how to seal a CVT box before the fords.",
    ),
    (
        "forest",
        "club_admin",
        26,
        True,
        "The bridge on the lake loop is out. Take the north ford until spring.",
    ),
    ("snow", "guide", 50, True, "The ice is 35 cm along the marked line. Stay off the straits."),
    ("mud", "dmitry", 75, True, "Nine machines went in, nine came out. Thanks for the winching!"),
]


async def found_club(
    context: DemoContext,
    key: str,
    name: str,
    region: Region,
    description: str,
    *,
    owner: str,
    members: Sequence[str],
    is_closed: bool,
) -> None:
    owner_id = context.users[owner].id
    request = ClubCreate(
        id=get_demo_id(f"club:{key}"),
        name=name,
        description=description,
        region_id=region.id,
        is_closed=is_closed,
    )
    if scene := PHOTO_SCENES.get(key):
        request.photo_url = await create_demo_photo(context, context.users[owner], name, scene)
    club = await create_club(context.session, owner_id, request)
    for member in members:
        user_id = context.users[member].id
        await membership.join_club(context.session, user_id, club.id)
        await membership.decide_request(
            context.session, owner_id, club.id, user_id, is_approved=True
        )
    for index, member in enumerate([owner, *members]):
        row = await context.session.get_one(Membership, (context.users[member].id, club.id))
        row.status_changed_at -= timedelta(days=400 - 41 * index)


async def found_clubs(context: DemoContext) -> None:
    await found_club(
        context,
        "forest",
        "Forest ATV",
        context.leningrad,
        "Quad riders of the Karelian Isthmus. We ride every other weekend, all year, and never "
        "leave anyone in a bog.",
        owner="club_admin",
        members=["guide", "rider", "olga", "dmitry", "sergey", "anna", "pavel", "yulia"],
        is_closed=True,
    )
    await found_club(
        context,
        "snow",
        "Karelia Snow Crew",
        context.karelia,
        "Snowmobile tours from December to April: ice reports, lodges and company for long days.",
        owner="guide",
        members=["rider", "olga", "sergey", "anna", "pavel", "timur", "ksenia", "nikita", "yulia"],
        is_closed=False,
    )
    await found_club(
        context,
        "mud",
        "Mud Weekend",
        context.leningrad,
        "Short, wet Saturday rides an hour from the city. Newcomers are welcome.",
        owner="dmitry",
        members=["olga", "timur", "artyom", "yulia", "nikita", "moderator"],
        is_closed=False,
    )
    await found_club(
        context,
        "enduro",
        "Night Enduro",
        context.leningrad,
        "Hard enduro after dark. You need good lights and a full season behind you.",
        owner="nikita",
        members=["artyom", "ksenia", "pavel"],
        is_closed=True,
    )
    await found_club(
        context,
        "ladoga",
        "Ladoga 4x4",
        context.karelia,
        "Expeditions around the lake in prepared 4x4s. Tell us about your car and recovery gear.",
        owner="sergey",
        members=["anna", "dmitry"],
        is_closed=True,
    )
    await found_club(
        context,
        "khibiny",
        "Khibiny Riders",
        context.murmansk,
        "Passes and plateaus of the Kola Peninsula, on anything with tracks or knobbly tyres.",
        owner="pavel",
        members=["guide", "anna", "timur"],
        is_closed=False,
    )


async def seed_clubs(context: DemoContext) -> None:
    session, users = context.session, context.users
    await found_clubs(context)
    forest_id, owner_id = get_demo_id("club:forest"), users["club_admin"].id
    await membership.change_role(session, owner_id, forest_id, users["guide"].id, ClubRole.ADMIN)
    await membership.ban_user(session, owner_id, forest_id, users["nikita"].id)
    for club, applicant, note in REQUESTS:
        await membership.join_club(session, users[applicant].id, get_demo_id(f"club:{club}"), note)
    for club, author, hours_ago, has_photo, text in NEWS:
        request = ClubNewsCreate(id=get_demo_id(f"club_news:{club}:{author}"), text=text)
        if has_photo:
            request.photo_urls = [
                await create_demo_photo(context, users[author], text, NEWS_SCENES[club])
            ]
        news = await create_news(session, users[author].id, get_demo_id(f"club:{club}"), request)
        news.created_at = get_utc_now() - timedelta(hours=hours_ago)
