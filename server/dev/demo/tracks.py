import math
from array import array
from dataclasses import dataclass, field
from datetime import timedelta
from gzip import decompress
from io import BytesIO
from random import Random

import numpy as np

from dev.demo.context import DemoContext, get_demo_id
from koleya.core.models import get_utc_now
from koleya.core.vehicle_types import VehicleType
from koleya.regions.models import Region
from koleya.tracks.gpx import Gpx, Line, Waypoint
from koleya.tracks.gpx_writer import write_compressed_gpx
from koleya.tracks.models import TrackDownload
from koleya.tracks.schemas import TrackCreate
from koleya.tracks.service import approve_track, create_track, reject_track

POINT_COUNT = 600


@dataclass
class DemoTrack:
    key: str
    title: str
    description: str
    author: str
    region: str
    vehicle_types: str
    start: tuple[float, float]
    # None makes a loop.
    end: tuple[float, float] | None
    elevation_range: tuple[int, int]
    waypoint_names: list[str] = field(default_factory=list)


APPROVED_TRACKS = [
    DemoTrack(
        "vottovaara",
        "Vottovaara ridge",
        "Forest roads from Gimoly, then bare rock to the summit. Two fords, both under "
        "half a metre in August. No fuel after the start.",
        "guide",
        "karelia",
        "atv enduro suv",
        (62.86, 32.05),
        (63.08, 32.62),
        (160, 417),
        ["Last fuel", "First ford", "Camp by the lake", "Second ford", "Rock steps", "Summit"],
    ),
    DemoTrack(
        "ladoga",
        "Ladoga skerries loop",
        "A winter loop between the islands. Ride it only when the ice road is marked.",
        "guide",
        "karelia",
        "snowmobile",
        (61.7009, 30.6942),
        None,
        (5, 70),
        ["Boat pier", "Pressure ridge", "Lodge"],
    ),
    DemoTrack(
        "quarry",
        "Kamennogorsk quarries",
        "Three flooded quarries linked by logging roads. Deep ruts after rain.",
        "club_admin",
        "leningrad",
        "buggy_utv atv suv",
        (60.9512, 29.1304),
        None,
        (20, 95),
        ["Fuel station", "Blue quarry", "Winch hill"],
    ),
    DemoTrack(
        "rybachy",
        "Rybachy peninsula",
        "Stony tundra tracks to Cape Nemetsky. Carry two spare wheels and fuel for 250 km.",
        "dmitry",
        "murmansk",
        "atv suv enduro",
        (69.52, 31.95),
        (69.95, 31.94),
        (5, 290),
        ["Titovka checkpoint", "Musta-Tunturi pass", "Two Brothers", "Lighthouse"],
    ),
    DemoTrack(
        "khibiny",
        "Khibiny passes",
        "From Kirovsk over the Kukisvumchorr pass. Check the avalanche forecast first.",
        "sergey",
        "murmansk",
        "snowmobile",
        (67.66, 33.70),
        (67.88, 33.62),
        (320, 880),
        ["Rescue base", "Waterfall"],
    ),
    DemoTrack(
        "veps",
        "Veps forest single track",
        "Narrow trails, roots and one long log bridge. Too tight for an ATV.",
        "olga",
        "leningrad",
        "enduro",
        (60.25, 34.65),
        None,
        (150, 290),
    ),
    DemoTrack(
        "ruskeala",
        "Ruskeala for beginners",
        "An easy half day on gravel, with a café at the marble canyon.",
        "rider",
        "karelia",
        "buggy_utv atv",
        (61.80, 30.42),
        (61.94, 30.58),
        (40, 130),
        ["Waterfalls", "Marble canyon"],
    ),
    DemoTrack(
        "kivach",
        "Kondopoga to Kivach",
        "Sandy pine roads along Lake Sandal, with a walk to the waterfall at the end.",
        "guide",
        "karelia",
        "atv buggy_utv",
        (62.2219, 34.2437),
        (62.27, 33.98),
        (40, 120),
        ["Lake Sandal", "Waterfall car park"],
    ),
]
PENDING_TRACK = DemoTrack(
    "onega",
    "Onega shore to Besov Nos",
    "Sand, then five kilometres of bog. Go with a second vehicle.",
    "rider",
    "karelia",
    "atv suv",
    (61.62, 36.42),
    (61.67, 36.03),
    (33, 75),
    ["Bog starts", "Petroglyphs"],
)
REJECTED_TRACK = DemoTrack(
    "dunes",
    "Dunes by the gulf",
    "A quick evening loop on the sand.",
    "rider",
    "leningrad",
    "enduro",
    (60.13, 29.97),
    None,
    (2, 30),
)


def draw_gpx(track: DemoTrack) -> bytes:
    """Return a winding line with rolling elevation, the same on every run."""
    random = Random(track.key)
    progress = np.linspace(0, 1, POINT_COUNT)

    def create_noise(falloff: float) -> np.ndarray:
        waves = [
            random.uniform(-1, 1) * np.sin(np.pi * n * progress) / n**falloff for n in range(2, 40)
        ]
        return np.asarray(np.sum(waves, axis=0))

    start = np.array(track.start)
    if track.end:
        course = np.outer(progress, np.array(track.end) - start)
    else:
        angle = 2 * math.pi * progress
        course = np.column_stack((0.05 * (np.cos(angle) - 1), 0.14 * np.sin(angle)))
    points = start + course + np.column_stack((0.09 * create_noise(1.5), 0.2 * create_noise(1.5)))
    relief = create_noise(1) + np.sin(np.pi * progress) / 2
    elevations = np.interp(relief, (relief.min(), relief.max()), track.elevation_range)
    rows = np.column_stack((points, elevations))
    spacing = POINT_COUNT // (len(track.waypoint_names) + 1)
    waypoints = [
        Waypoint(lat, lng, elevation, name, "", "")
        for name, (lat, lng, elevation) in zip(
            track.waypoint_names, rows[spacing::spacing].tolist(), strict=False
        )
    ]
    gpx = Gpx([Line(segments=[array("d", rows.tobytes())])], [], waypoints)
    return decompress(write_compressed_gpx(gpx, track.title))


async def seed_tracks(context: DemoContext) -> None:
    session = context.session
    for index, demo in enumerate([*APPROVED_TRACKS, PENDING_TRACK, REJECTED_TRACK]):
        region: Region = getattr(context, demo.region)
        request = TrackCreate(
            id=get_demo_id(f"track:{demo.key}"),
            title=demo.title,
            description=demo.description,
            region_id=region.id,
            vehicle_types=[VehicleType(name) for name in demo.vehicle_types.split()],
        )
        author_id = context.users[demo.author].id
        track = await create_track(session, author_id, request, BytesIO(draw_gpx(demo)))
        if demo is REJECTED_TRACK:
            await reject_track(session, track, "The track crosses a nature reserve.")
        elif demo is not PENDING_TRACK:
            await approve_track(session, track)
            track.created_at = get_utc_now() - timedelta(days=6 + 11 * index)
            riders = list(context.users.values())[1 + index :]
            session.add_all(TrackDownload(track_id=track.id, user_id=user.id) for user in riders)
