from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import update

from dev.demo.context import DemoContext, get_demo_id
from dev.demo.photos import create_demo_photo
from koleya.core.models import get_utc_now
from koleya.places.models import PlaceCategory, PlaceReview
from koleya.places.reviews import save_review
from koleya.places.schemas import PlaceCreate, PlaceReviewWrite
from koleya.places.service import approve_place, propose_place

PARTS, WORKSHOP, RENTAL, LODGE = PlaceCategory


@dataclass
class DemoPlace:
    key: str
    category: PlaceCategory
    name: str
    address: str
    lat: float
    lng: float
    hours: str
    stars: tuple[int, ...] = ()
    photo_count: int = 0


PLACES = [
    DemoPlace(
        "north-track",
        WORKSHOP,
        "North Track Service",
        "Sortavala, Promyshlennaya 14",
        61.7121,
        30.6703,
        "09:00–20:00",
        (5, 5, 5, 4),
        2,
    ),
    DemoPlace(
        "pine-shore",
        LODGE,
        "Pine Shore Lodge",
        "Lake Yanisyarvi, east shore",
        61.9712,
        31.0841,
        "24 hours",
        (5, 4, 5),
        2,
    ),
    DemoPlace(
        "skerry",
        RENTAL,
        "Skerry Rentals",
        "Sortavala, Pristanskaya 3",
        61.6988,
        30.6951,
        "08:00–18:00",
        (4, 5),
        1,
    ),
    DemoPlace(
        "mud-bolts",
        PARTS,
        "Mud & Bolts",
        "Petrozavodsk, Zavodskaya 6",
        61.8072,
        34.3115,
        "10:00–19:00",
        (5, 4, 4),
    ),
    DemoPlace(
        "onega-moto",
        WORKSHOP,
        "Onega Moto",
        "Petrozavodsk, Lesnoy prospekt 49",
        61.7704,
        34.3052,
        "Mon–Sat 09:00–18:00",
        (4, 4),
    ),
    DemoPlace(
        "gimoly",
        LODGE,
        "Gimoly Guest House",
        "Gimoly, Ozyornaya 2",
        63.0561,
        32.3154,
        "24 hours",
        (4,),
    ),
    DemoPlace(
        "isthmus",
        RENTAL,
        "Isthmus Quad Club",
        "Priozersk, Leningradskoye shosse 60",
        61.0212,
        30.1334,
        "10:00–21:00",
        (4, 3),
    ),
    DemoPlace(
        "winch",
        PARTS,
        "Winch House",
        "Vsevolozhsk, Doroga Zhizni 11",
        60.0341,
        30.6452,
        "10:00–20:00",
        (5, 4),
    ),
    DemoPlace(
        "vyborg",
        WORKSHOP,
        "Vyborg 4x4 Garage",
        "Vyborg, Primorskoye shosse 22",
        60.6902,
        28.7801,
        "09:00–19:00",
    ),
    DemoPlace(
        "khibiny",
        RENTAL,
        "Khibiny Sleds",
        "Kirovsk, Olimpiyskaya 8",
        67.6091,
        33.6902,
        "08:00–17:00",
        (5, 4),
    ),
    DemoPlace(
        "tundra",
        LODGE,
        "Tundra Base",
        "Rybachy peninsula, Bolshoye Ozerko",
        69.7452,
        32.1403,
        "June to September",
        (4,),
    ),
    DemoPlace(
        "polar",
        PARTS,
        "Polar Parts",
        "Murmansk, Kolsky prospekt 120",
        68.9183,
        33.0981,
        "10:00–19:00",
    ),
]
PENDING_PLACE = DemoPlace(
    "tyre-yard",
    WORKSHOP,
    "Petrov's Tyre Yard",
    "Lakhdenpokhya, Zakhodskogo 5",
    61.5211,
    30.1923,
    "09:00–18:00",
    (),
    1,
)

DESCRIPTIONS = {
    PARTS: "Belts, filters, oils and recovery gear in stock. Anything else arrives in two days.",
    WORKSHOP: "Engines, suspension and welding. Riders in the middle of a trip go first.",
    RENTAL: "ATVs in summer and snowmobiles in winter, by the hour or the day, with helmets.",
    LODGE: "Warm rooms, a sauna, a drying room and a yard that takes trailers.",
}
REVIEWERS = ("olga", "dmitry", "sergey", "anna")
REVIEW_TEXTS = {
    PARTS: ("Had my belt on the shelf on a Sunday.", "They know what fits what.", "Fair prices."),
    WORKSHOP: (
        "Welded a broken A-arm in two hours, and we caught up with the group by evening.",
        "They call before they replace anything.",
        "Rebuilt my clutch for the price they quoted.",
        "Good work, but book ahead in the season.",
    ),
    RENTAL: ("Fresh machines and a proper briefing.", "The deposit came back the same day."),
    LODGE: ("The sauna was hot when we arrived.", "Room for six trailers.", "Huge breakfast."),
}


async def seed_places(context: DemoContext) -> None:
    session = context.session
    for number, demo in enumerate([*PLACES, PENDING_PLACE], start=1):
        author = context.users["rider" if demo is PENDING_PLACE else "pavel"]
        request = PlaceCreate(
            id=get_demo_id(f"place:{demo.key}"),
            category=demo.category,
            name=demo.name,
            description=DESCRIPTIONS[demo.category],
            address=demo.address,
            lat=demo.lat,
            lng=demo.lng,
            phone=f"+790000001{number:02}",
            hours=demo.hours,
            photo_urls=[
                await create_demo_photo(context, author, f"{demo.key}:{index}")
                for index in range(demo.photo_count)
            ],
        )
        place = await propose_place(session, author.id, request)
        if demo is not PENDING_PLACE:
            await approve_place(session, place)
        for reviewer, stars, text in zip(
            REVIEWERS, demo.stars, REVIEW_TEXTS[demo.category], strict=False
        ):
            review = PlaceReviewWrite(stars=stars, text=text)
            await save_review(session, context.users[reviewer].id, place.id, review)
    for index, reviewer in enumerate(REVIEWERS):
        await session.execute(
            update(PlaceReview)
            .where(PlaceReview.author_id == context.users[reviewer].id)
            .values(created_at=get_utc_now() - timedelta(days=3 + 17 * index))
        )
