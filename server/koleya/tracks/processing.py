"""The CPU-bound steps of an upload. Callers run them in a worker process."""

import gzip
from dataclasses import dataclass
from io import BytesIO
from typing import IO, Any

from koleya.tracks.gpx_reader import read_gpx
from koleya.tracks.gpx_writer import write_compressed_gpx
from koleya.tracks.measurements import measure_climb, measure_distances, sample_elevation_profile
from koleya.tracks.previews import create_preview_paths, format_outline, format_preview

# The download has every waypoint in full.
LISTED_WAYPOINT_LIMIT = 100
LISTED_WAYPOINT_TEXT_LENGTH = 200


@dataclass
class ProcessedGpx:
    track_values: dict[str, Any]
    compressed_gpx: bytes


def process_gpx(file: IO[bytes], title: str) -> ProcessedGpx:
    gpx = read_gpx(file)
    segments = gpx.segments
    distances = measure_distances(segments)
    elevation_profile = sample_elevation_profile(segments, distances)
    preview_paths = create_preview_paths(segments)
    track_values = {
        "length_km": round(float(distances[-1]), 3),
        "climb_meters": measure_climb(segments) if elevation_profile else None,
        "point_count": len(distances),
        "waypoint_count": len(gpx.waypoints),
        "outline": format_outline(preview_paths),
        "preview": format_preview(preview_paths),
        "elevation_profile": elevation_profile,
        "waypoints": [
            {
                "lat": waypoint.lat,
                "lng": waypoint.lng,
                "name": waypoint.name[:LISTED_WAYPOINT_TEXT_LENGTH],
                "description": waypoint.description[:LISTED_WAYPOINT_TEXT_LENGTH],
            }
            for waypoint in gpx.waypoints[:LISTED_WAYPOINT_LIMIT]
        ],
    }
    return ProcessedGpx(track_values, write_compressed_gpx(gpx, title))


def rename_compressed_gpx(compressed_gpx: bytes, title: str) -> bytes:
    with gzip.GzipFile(fileobj=BytesIO(compressed_gpx)) as file:
        return write_compressed_gpx(read_gpx(file), title)
