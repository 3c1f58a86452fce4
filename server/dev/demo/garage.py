from dev.demo.context import DemoContext, get_demo_id
from koleya.core.vehicle_types import VehicleType
from koleya.garage.models import ChecklistItem, JobCode, Meter, ServiceEntry, Vehicle

# key: owner, type, model name, nickname, year, reading
VEHICLES = {
    "moose": ("rider", VehicleType.ATV, "CFMOTO CForce 600", "Moose", 2022, 4060),
    "goat": ("rider", VehicleType.ENDURO, "KTM 300 EXC", "Goat", 2021, 86.5),
    "yeti": ("rider", VehicleType.SNOWMOBILE, "Ski-Doo Expedition LE", "Yeti", 2019, 0),
    "guide": ("guide", VehicleType.ATV, "Can-Am Outlander 1000R", "Bear", 2023, 6940),
    "guide_snowmobile": ("guide", VehicleType.SNOWMOBILE, "Ski-Doo Expedition LE", "", 2019, 6200),
    "club_admin": ("club_admin", VehicleType.SUV, "UAZ Patriot", "Tank", 2018, 84310),
    "moderator": ("moderator", VehicleType.BUGGY_UTV, "Polaris RZR XP 1000", "", 2020, 5220),
    "olga": ("olga", VehicleType.ATV, "Yamaha Grizzly 700", "", 2019, 7300),
    "dmitry": ("dmitry", VehicleType.BUGGY_UTV, "Can-Am Maverick X3", "", 2021, 3150),
    "sergey": ("sergey", VehicleType.SUV, "Lada Niva Legend", "", 2021, 41200),
    "anna": ("anna", VehicleType.ENDURO, "Husqvarna FE 350", "", 2022, 112),
    "pavel": ("pavel", VehicleType.ATV, "Stels Guepard 850", "", 2020, 5480),
    "timur": ("timur", VehicleType.SNOWMOBILE, "Yamaha Viking 540", "", 2017, 9100),
    "ksenia": ("ksenia", VehicleType.ATV, "CFMOTO CForce 450", "", 2023, 1240),
}

OIL_CHANGE = [JobCode.OIL, JobCode.OIL_FILTER]

# vehicle key, days ago, reading, roubles, jobs, note
ENTRIES = [
    ("moose", 119, 2700, 14_100, [JobCode.GEARBOX, JobCode.BRAKES], "75W-90, front pads"),
    ("moose", 70, 3000, 5_400, OIL_CHANGE, "10W-40, 2.8 l"),
    ("moose", 2, 3700, 1_900, [JobCode.AIR_FILTER], ""),
    ("goat", 96, 61, 7_800, [JobCode.SPARK_PLUGS, JobCode.TYRES], "New rear tyre"),
    ("goat", 21, 83, 2_300, [JobCode.AIR_FILTER, JobCode.GEARBOX], ""),
    ("guide", 34, 6000, 7_200, [*OIL_CHANGE, JobCode.AIR_FILTER], "5W-40, 2 l"),
    ("guide", 12, 6600, 18_500, [JobCode.GEARBOX, JobCode.CVT_BELT], "Old belt kept as a spare"),
    ("guide_snowmobile", 410, 4250, 6_800, OIL_CHANGE, ""),
    ("guide_snowmobile", 330, 5230, 9_400, [*OIL_CHANGE, JobCode.SPARK_PLUGS], ""),
    ("guide_snowmobile", 290, 5240, 3_100, [JobCode.GEARBOX], ""),
    ("guide_snowmobile", 75, 5900, 21_000, [JobCode.CVT_BELT, JobCode.REPAIR], "New sliders"),
    ("club_admin", 18, 83900, 9_600, [*OIL_CHANGE, JobCode.GEARBOX], "After the Vuoksa fords"),
    ("moderator", 40, 4900, 6_100, OIL_CHANGE, ""),
]

CHECKLIST_ITEMS = {"Spare goggles": True, "Thermos": True, "Camera batteries": False}


async def seed_garage(context: DemoContext) -> None:
    for key, (owner_key, vehicle_type, model_name, nickname, year, reading) in VEHICLES.items():
        context.session.add(
            Vehicle(
                id=get_demo_id(f"vehicle:{key}"),
                owner_id=context.users[owner_key].id,
                type=vehicle_type,
                model_id=model_name.lower().replace(" ", "-"),
                model_name=model_name,
                nickname=nickname,
                year=year,
                meter=Meter.HOURS if vehicle_type == VehicleType.ENDURO else Meter.KM,
                reading=reading,
            )
        )
        # Each flush takes a later creation time, which is the order of the garage.
        await context.session.flush()
    context.session.add_all(
        ServiceEntry(
            id=get_demo_id(f"service-entry:{vehicle_key}:{reading}"),
            vehicle_id=get_demo_id(f"vehicle:{vehicle_key}"),
            date=context.get_date(-days_ago),
            reading=reading,
            cost=roubles * 100,
            note=note,
            job_codes=job_codes,
        )
        for vehicle_key, days_ago, reading, roubles, job_codes, note in ENTRIES
    )
    context.session.add_all(
        ChecklistItem(
            id=get_demo_id(f"checklist-item:{label}"),
            owner_id=context.users["rider"].id,
            label=label,
            checked=checked,
        )
        for label, checked in CHECKLIST_ITEMS.items()
    )
