from dataclasses import dataclass, field
from datetime import time
from typing import Any

from dev.demo.context import get_demo_id


@dataclass(frozen=True)
class DemoTrip:
    guide: str
    # An attribute of `DemoContext`.
    region: str
    start_day: int
    day_count: int
    # Keys of users. Those beyond the seats join the waitlist.
    riders: str
    # Fields of `TripCreate`.
    fields: dict[str, Any] = field(default_factory=dict)


def meet_at(label: str, lat: float, lng: float, meet_time: time) -> dict[str, Any]:
    return {"meet_label": label, "meet_lat": lat, "meet_lng": lng, "meet_time": meet_time}


SORTAVALA = meet_at("Sortavala, boat pier", 61.7009, 30.6942, time(8, 30))
KAMENNOGORSK = meet_at("Kamennogorsk, fuel station", 60.9512, 29.1304, time(19))
PRIOZERSK = meet_at("Priozersk, station square", 61.0361, 30.1027, time(9))
KONDOPOGA = meet_at("Kondopoga, north exit", 62.2219, 34.2437, time(9, 30))
KIROVSK = meet_at("Kirovsk, rescue station", 67.6651, 33.7203, time(8))

UPCOMING_TRIPS = {
    "ladoga": DemoTrip(
        "guide", "karelia", 12, 3, "rider olga dmitry sergey anna pavel timur ksenia nikita",
        {
            "title": "Ladoga skerries by snowmobile",
            "description": "Three days among the islands, about 60 km a day. We cross the ice "
            "only on the marked line. Bring a spare belt, goggles and a thermos.",
            "destination": "Ladoga skerries",
            "seats": 12,
            "vehicle_types": ["snowmobile"],
            "lodging": "Two nights in a heated lodge",
            "price": 1_800_000,
            **SORTAVALA,
        },
    ),
    "quarry": DemoTrip(
        "club_admin", "leningrad", 19, 1, "dmitry artyom yulia timur pavel rider",
        {
            "title": "Night ride to the old quarry",
            "description": "Deep ruts and two fords in the dark. A winch and good lights are a "
            "must.",
            "destination": "Kamennogorsk quarry",
            "seats": 4,
            "vehicle_types": ["atv", "buggy_utv", "suv"],
            "difficulty": 4,
            "visibility": "link",
            **KAMENNOGORSK,
        },
    ),
    "winch": DemoTrip(
        "club_admin", "leningrad", 12, 1, "guide rider",
        {
            "title": "Winch practice day",
            "description": "Anchors, snatch blocks and hand signals, then lunch by the fire.",
            "destination": "The club's training ground",
            "vehicle_types": ["atv", "suv"],
            "difficulty": 2,
            "visibility": "club",
            "club_id": get_demo_id("club:forest"),
            **PRIOZERSK,
        },
    ),
    "vuoksa": DemoTrip(
        "sergey", "leningrad", 5, 2, "olga pavel moderator ksenia yulia",
        {
            "title": "Vuoksa forest roads for newcomers",
            "description": "An easy pace with a stop before every obstacle. Stock tyres are fine.",
            "destination": "Vuoksa lakes",
            "vehicle_types": ["atv", "suv"],
            "difficulty": 2,
            "lodging": "A guest house with a sauna",
            "price": 450_000,
            **PRIOZERSK,
        },
    ),
    "girvas": DemoTrip(
        "anna", "karelia", 13, 1, "nikita artyom",
        {
            "title": "Girvas volcano on studded tyres",
            "description": "80 km of single track. Carry fuel for the whole day.",
            "destination": "Girvas",
            "seats": 6,
            "vehicle_types": ["enduro"],
            "difficulty": 5,
            "price": 200_000,
            **KONDOPOGA,
        },
    ),
    "khibiny": DemoTrip(
        "guide", "murmansk", 26, 4, "timur olga club_admin",
        {
            "title": "Khibiny passes and Lake Seydozero",
            "description": "Four passes above the tree line. Avalanche beacons are provided.",
            "destination": "Lake Seydozero",
            "vehicle_types": ["snowmobile"],
            "difficulty": 4,
            "lodging": "Mountain huts, bring a sleeping bag",
            "price": 3_200_000,
            **KIROVSK,
        },
    ),
    "birthday": DemoTrip(
        "guide", "karelia", 33, 2, "dmitry sergey",
        {
            "title": "Friends only: the Yanisyarvi loop",
            "destination": "Lake Yanisyarvi",
            "vehicle_types": ["atv", "buggy_utv"],
            "lodging": "Andrey's cabin",
            "visibility": "link",
            **SORTAVALA,
        },
    ),
    "onega": DemoTrip(
        "dmitry", "karelia", 20, 2, "rider pavel",
        {
            "title": "Across Lake Onega to Kizhi",
            "destination": "Kizhi island",
            "vehicle_types": ["buggy_utv", "snowmobile"],
            "price": 900_000,
            **KONDOPOGA,
        },
    ),
    "thaw": DemoTrip(
        "guide", "karelia", 70, 2, "",
        {
            "title": "Season opener in the Ruskeala hills",
            "destination": "Ruskeala",
            "vehicle_types": ["atv", "buggy_utv"],
            "price": 700_000,
            "status": "draft",
            **SORTAVALA,
        },
    ),
}  # fmt: skip

CANCELLATION_REASONS = {"onega": "The ice is too thin past the second island."}
