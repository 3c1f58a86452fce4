from datetime import time

from dev.demo.context import DemoContext, get_demo_id
from koleya.core.vehicle_types import VehicleType
from koleya.trips.participation import join_trip
from koleya.trips.schemas import TripCreate
from koleya.trips.service import create_trip


async def publish_trip(
    context: DemoContext, guide: str, participants: list[str], request: TripCreate
) -> None:
    trip = await create_trip(context.session, context.users[guide].id, request)
    for key in participants:
        await join_trip(context.session, context.users[key].id, trip.id)


async def seed_trips(context: DemoContext) -> None:
    await publish_trip(
        context,
        "guide",
        ["rider", "olga", "dmitry", "sergey", "anna", "pavel", "timur", "ksenia", "nikita"],
        TripCreate(
            id=get_demo_id("trip:ladoga"),
            region_id=context.karelia.id,
            title="Ladoga skerries by snowmobile",
            description="Three days among the islands, about 60 km a day. We cross the ice only "
            "on the marked line. Bring a spare belt, goggles and a thermos.",
            destination="Ladoga skerries",
            start_date=context.get_date(12),
            end_date=context.get_date(14),
            meet_time=time(8, 30),
            meet_lat=61.7009,
            meet_lng=30.6942,
            meet_label="Sortavala, boat pier",
            seats=12,
            vehicle_types=[VehicleType.SNOWMOBILE],
            difficulty=3,
            lodging="Two nights in a heated lodge",
            price=1_800_000,
        ),
    )
    await publish_trip(
        context,
        "club_admin",
        ["dmitry", "artyom", "yulia", "timur"],
        TripCreate(
            id=get_demo_id("trip:quarry"),
            region_id=context.leningrad.id,
            title="Night ride to the old quarry",
            description="Deep ruts and two fords in the dark. A winch and good lights are a must.",
            destination="Kamennogorsk quarry",
            start_date=context.get_date(19),
            end_date=context.get_date(19),
            meet_time=time(19),
            meet_lat=60.9512,
            meet_lng=29.1304,
            meet_label="Kamennogorsk, fuel station",
            seats=4,
            vehicle_types=[VehicleType.ATV, VehicleType.BUGGY_UTV, VehicleType.SUV],
            difficulty=4,
        ),
    )
