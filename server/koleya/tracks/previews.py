"""Simplified forms of a track for the map and for list rows."""

import heapq
import math

import numpy as np
import shapely
from numpy.typing import NDArray

from koleya.tracks.gpx import Segment, count_points
from koleya.tracks.measurements import FloatArray, to_matrix

PREVIEW_POINT_LIMIT = 1_000
OUTLINE_POINT_LIMIT = 90
OUTLINE_SIZE = 100
# Douglas-Peucker takes quadratic time on a zigzag, so longer input is sampled first.
SIMPLIFIER_INPUT_LIMIT = 10_000
MINIMUM_TOLERANCE_DEGREES = 1e-6
TOLERANCE_STEP = 1.5

LineArray = NDArray[np.object_]


def sample_paths(paths: list[FloatArray]) -> list[FloatArray]:
    stride = math.ceil(sum(map(len, paths)) / SIMPLIFIER_INPUT_LIMIT)
    return [np.vstack((path[:-1:stride], path[-1:])) for path in paths]


def simplify_lines(lines: LineArray, point_limit: int) -> LineArray:
    """Go from coarse to fine, because only a pass that keeps many points is slow."""
    tolerance = max(float(shapely.length(lines).max()), MINIMUM_TOLERANCE_DEGREES)
    simplified = shapely.simplify(lines, tolerance, preserve_topology=False)
    while tolerance > MINIMUM_TOLERANCE_DEGREES:
        tolerance /= TOLERANCE_STEP
        finer = shapely.simplify(lines, tolerance, preserve_topology=False)
        if shapely.get_num_coordinates(finer).sum() > point_limit:
            break
        simplified = finer
    return simplified


def simplify_paths(paths: list[FloatArray], point_limit: int) -> list[FloatArray]:
    """Reduce `paths` to at most `point_limit` points, keeping their order and their ends."""
    lines = np.array([shapely.LineString(path) for path in paths])
    # Every line keeps two points, so the limit bounds their number. The shortest are dropped.
    lines = lines[np.sort(np.argsort(shapely.length(lines))[-(point_limit // 3) :])]
    if shapely.get_num_coordinates(lines).sum() > point_limit:
        lines = simplify_lines(lines, point_limit)
    return [shapely.get_coordinates(line) for line in lines]


def create_preview_paths(segments: list[Segment]) -> list[FloatArray]:
    """Return rows of latitude and longitude. Longitude runs on past 180 at the antimeridian."""
    drawable = [index for index, segment in enumerate(segments) if count_points(segment) >= 2]
    largest = heapq.nlargest(PREVIEW_POINT_LIMIT, drawable, key=lambda index: len(segments[index]))
    paths = sample_paths([to_matrix(segments[index])[:, :2] for index in sorted(largest)])
    previous_lng = paths[0][0, 1]
    for path in paths:
        path[:, 1] = np.unwrap(np.append(previous_lng, path[:, 1]), period=360)[1:]
        previous_lng = path[-1, 1]
    return simplify_paths(paths, PREVIEW_POINT_LIMIT)


def format_preview(paths: list[FloatArray]) -> list[list[dict[str, float]]]:
    return [
        [{"lat": round(lat, 6), "lng": round((lng + 180) % 360 - 180, 6)} for lat, lng in path]
        for path in (path.tolist() for path in paths)
    ]


def format_outline(paths: list[FloatArray]) -> str:
    """Return SVG path data, north up and centred in a square of `OUTLINE_SIZE`."""
    paths = simplify_paths(paths, OUTLINE_POINT_LIMIT)
    longitude_scale = math.cos(math.radians(paths[0][0, 0]))
    projected = [path[:, ::-1] * (longitude_scale, -1) for path in paths]
    points = np.vstack(projected)
    center = (points.min(axis=0) + points.max(axis=0)) / 2
    extent = max(np.ptp(points, axis=0).max(), MINIMUM_TOLERANCE_DEGREES)
    scaled = [((path - center) / extent + 0.5) * OUTLINE_SIZE for path in projected]
    return "".join("M" + "L".join(f"{round(x)} {round(y)}" for x, y in path) for path in scaled)
