"""Length, climb and elevation profile. The gap between two segments counts for nothing."""

import math

import numpy as np
from numpy.typing import NDArray

from koleya.tracks.gpx import VALUES_PER_POINT, Segment, count_points

EARTH_RADIUS_KM = 6371.0088
# GPS elevation jitters by a few metres, which would add up to a climb on flat ground.
CLIMB_THRESHOLD_METERS = 5
PROFILE_SAMPLE_COUNT = 100

FloatArray = NDArray[np.float64]


def to_matrix(segment: "Segment | bytes") -> FloatArray:
    """Return a view of `segment` with one row per point."""
    return np.frombuffer(segment).reshape(-1, VALUES_PER_POINT)


def measure_distances(segments: list[Segment]) -> FloatArray:
    """Return the haversine distance in kilometres from the start to each point."""
    points = to_matrix(b"".join(segments))
    lat, lng = np.radians(points[:, 0]), np.radians(points[:, 1])
    haversine = np.sin(np.diff(lat) / 2) ** 2
    haversine += np.cos(lat[:-1]) * np.cos(lat[1:]) * np.sin(np.diff(lng) / 2) ** 2
    steps = 2 * EARTH_RADIUS_KM * np.arcsin(np.sqrt(np.clip(haversine, 0, 1)))
    segment_ends = np.cumsum([count_points(segment) for segment in segments])
    steps[segment_ends[:-1] - 1] = 0
    return np.concatenate(([0], np.cumsum(steps)))


def measure_climb(segments: list[Segment]) -> int:
    """Sum the ascents in metres, counting a change only once it reaches the threshold."""
    climb = 0.0
    for segment in segments:
        reference = math.nan
        for elevation in segment[2::VALUES_PER_POINT]:
            if math.isnan(reference):
                reference = elevation
            elif abs(elevation - reference) >= CLIMB_THRESHOLD_METERS:
                climb += max(elevation - reference, 0)
                reference = elevation
    return round(climb)


def sample_elevation_profile(segments: list[Segment], distances: FloatArray) -> list[int]:
    """Return elevations in metres at equal distances, or nothing if the file has none."""
    elevations = to_matrix(b"".join(segments))[:, 2]
    is_known = ~np.isnan(elevations)
    # Planning tools write 0 for every point when they have no elevation data.
    if is_known.sum() < 2 or not elevations[is_known].any():
        return []
    sample_distances = np.linspace(0, distances[-1], PROFILE_SAMPLE_COUNT)
    samples = np.interp(sample_distances, distances[is_known], elevations[is_known])
    return [round(sample) for sample in samples.tolist()]
