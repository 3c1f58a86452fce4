from dataclasses import dataclass
from datetime import timedelta

from dev.demo.context import DemoContext, get_demo_id
from dev.demo.photos import create_demo_photo, store_demo_image
from dev.drawing.products import draw_product
from koleya.core.models import get_utc_now
from koleya.market.models import ListingCategory, ListingStatus
from koleya.market.schemas import ListingCreate
from koleya.market.service import create_listing

# listing key: the key of the vehicle whose service log is attached
SERVICE_LOGS = {"atv": "moose", "snowmobile": "guide_snowmobile"}
BACKGROUNDS = ["#d6e9dd", "#f6e3c3", "#d9e4f7", "#ebdcf0", "#f6dad3"]


@dataclass
class DemoListing:
    # Also the record's key, as in "listing:atv".
    product: str
    seller: str
    category: ListingCategory
    roubles: int
    city: str
    title: str
    description: str
    status: ListingStatus = ListingStatus.ACTIVE


LISTINGS = [
    DemoListing(
        "atv",
        "rider",
        ListingCategory.VEHICLE,
        640_000,
        "Petrozavodsk",
        "CForce 600, 2022, one owner",
        "Winch, heated grips and a rear case. Never drowned.",
    ),
    DemoListing(
        "tyres",
        "dmitry",
        ListingCategory.TYRES,
        38_000,
        "Vyborg",
        "Mud tyres 28 inch, set of four",
        "One season, about 80% of the tread left. No plugs or cuts. Fit 14 inch rims.",
    ),
    DemoListing(
        "winch",
        "sergey",
        ListingCategory.PARTS,
        14_500,
        "Sortavala",
        "Winch 3 500 lb with new rope",
        "15 m of synthetic rope, a wired remote and the mounting plate.",
    ),
    DemoListing(
        "snowmobile",
        "guide",
        ListingCategory.VEHICLE,
        910_000,
        "Murmansk",
        "Expedition 900, 2019",
        "6 200 km, new sliders and belt this autumn. Kept in a heated garage. Try it on the lake.",
    ),
    DemoListing(
        "light_bar",
        "anna",
        ListingCategory.TUNING,
        6_900,
        "Saint Petersburg",
        "LED light bar, 120 W",
        "Combo beam, with the harness and relay. Bought the wrong width.",
    ),
    DemoListing(
        "suv",
        "timur",
        ListingCategory.VEHICLE,
        1_150_000,
        "Apatity",
        "UAZ Hunter, prepared for mud",
        "Two lockers, 33 inch tyres, a snorkel and a roof rack. All changes are registered.",
    ),
    DemoListing(
        "snorkel",
        "pavel",
        ListingCategory.TUNING,
        8_500,
        "Vyborg",
        "Snorkel for a Niva",
        "New, in the box, with the drilling template.",
    ),
    DemoListing(
        "shock_absorbers",
        "rider",
        ListingCategory.PARTS,
        12_000,
        "Petrozavodsk",
        "Front shocks, pair",
        "Taken off at 900 km. Dry, with adjustable preload.",
        ListingStatus.SOLD,
    ),
]


async def seed_market(context: DemoContext) -> None:
    for index, demo in enumerate(LISTINGS):
        seller = context.users[demo.seller]
        image = draw_product(demo.product, BACKGROUNDS[index % len(BACKGROUNDS)])
        photo_urls = [await store_demo_image(context, seller, image)]
        if demo.category == ListingCategory.VEHICLE:
            photo_urls.append(
                await create_demo_photo(context, seller, index, "winter", demo.product)
            )
        vehicle_key = SERVICE_LOGS.get(demo.product)
        request = ListingCreate(
            id=get_demo_id(f"listing:{demo.product}"),
            category=demo.category,
            title=demo.title,
            description=demo.description,
            price=demo.roubles * 100,
            city=demo.city,
            photo_urls=photo_urls,
            vehicle_id=get_demo_id(f"vehicle:{vehicle_key}") if vehicle_key else None,
        )
        listing = await create_listing(context.session, seller.id, request)
        listing.created_at = get_utc_now() - timedelta(hours=3 + 17 * index)
        listing.status = demo.status
