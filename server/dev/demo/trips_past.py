# ruff: noqa: E501
from dev.demo.trips_upcoming import KAMENNOGORSK, KIROVSK, KONDOPOGA, PRIOZERSK, SORTAVALA, DemoTrip

# In Karelia the guides have 4, 3, 2 and 1 completed trips, so that the fourth has the plain badge.
# key: guide, region, start day, title, vehicle type, meeting point, riders
ROWS = {
    "vottovaara": ("guide", "karelia", -150, "Vottovaara mountain", "atv", KONDOPOGA, "olga dmitry pavel ksenia anna"),
    "ruskeala": ("guide", "karelia", -96, "Ruskeala marble canyon", "atv", SORTAVALA, "rider olga pavel sergey moderator"),
    "kollaa": ("guide", "karelia", -45, "Old railway to Kollaa", "atv", SORTAVALA, "dmitry timur nikita yulia club_admin"),
    "kivach": ("guide", "karelia", -4, "Kivach waterfall run", "atv", KONDOPOGA, "rider olga pavel ksenia dmitry yulia"),
    "syamozero": ("dmitry", "karelia", -130, "Around Syamozero", "buggy_utv", KONDOPOGA, "moderator artyom timur"),
    "besov": ("dmitry", "karelia", -80, "Besov Nos petroglyphs", "buggy_utv", KONDOPOGA, "rider sergey nikita"),
    "pudozh": ("dmitry", "karelia", -30, "Pudozh logging roads", "suv", KONDOPOGA, "sergey club_admin"),
    "kinerma": ("sergey", "karelia", -110, "Villages of Kinerma", "suv", SORTAVALA, "yulia ksenia artyom"),
    "tolvoyarvi": ("sergey", "karelia", -58, "Tolvoyarvi ridges", "suv", SORTAVALA, "pavel dmitry"),
    "suna": ("anna", "karelia", -70, "Suna river single track", "enduro", KONDOPOGA, "nikita artyom"),
    "fords": ("club_admin", "leningrad", -20, "The Vuoksa fords", "suv", PRIOZERSK, "rider guide sergey olga"),
    "bunkers": ("club_admin", "leningrad", -88, "Mannerheim line bunkers", "atv", KAMENNOGORSK, "olga pavel timur"),
    "dunes": ("sergey", "leningrad", -120, "Ladoga dunes", "suv", PRIOZERSK, "ksenia yulia"),
    "teriberka": ("timur", "murmansk", -25, "Tundra to Teriberka", "snowmobile", KIROVSK, "guide nikita"),
}  # fmt: skip

PAST_TRIPS = {
    key: DemoTrip(
        guide,
        region,
        start_day,
        2,
        riders,
        {
            "title": title,
            "vehicle_types": [vehicle_type],
            "lodging": "One night in a guest house",
            "price": 600_000,
            **meeting_point,
        },
    )
    for key, (guide, region, start_day, title, vehicle_type, meeting_point, riders) in ROWS.items()
}

# The test rider has not reviewed this trip yet, so that both forms show.
UNREVIEWED = {("kivach", "rider")}

GUIDE_REVIEWS = [
    (5, "Knows every trail and never rushes the slowest rider."),
    (5, "A clear briefing, radios for everyone, and a spare belt when mine broke."),
    (5, "Pulled me out twice and explained what I did wrong. I'd go again."),
    (4, "Good route and good company. We started an hour late."),
    (5, "Calm when the weather turned, and had a shorter way home ready."),
    (5, ""),
    (5, "Checked everyone's machine before the start. You feel looked after."),
]
TRIP_REVIEWS = [
    (5, "The view at the lunch stop alone was worth the drive."),
    (4, "Harder than a 3 after the rain. Take waders."),
    (5, "A warm house, a hot sauna and just enough mud."),
    (4, "A lot of gravel on the first day, but the second made up for it."),
    (5, "My first overnight trip, and not the last."),
]
