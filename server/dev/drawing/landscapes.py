"""Demo landscapes in the palettes of the app's covers."""

import json
from math import pi, sin, tau
from pathlib import Path
from random import Random

from PIL import Image, ImageDraw, ImageOps

SCENES = json.loads((Path(__file__).parents[3] / "assets/landscapes.json").read_text("utf-8"))
WIDTH, HEIGHT = 2000, 1500
SPRUCE_OUTLINE = [(0, -1), (0.2, -0.55), (0.11, -0.55), (0.3, 0)]


def draw_ridge(
    draw: ImageDraw.ImageDraw, random: Random, color: str, level: float, amplitude: float
) -> None:
    waves = [(random.uniform(1.3, 2.1) * n, random.uniform(0, tau), 1 / n) for n in (1, 2, 4)]
    points = []
    for x in range(0, WIDTH + 1, 10):
        # The absolute value turns each zero crossing into a sharp peak.
        offset = sum(size * abs(sin(x / WIDTH * pi * rate + phase)) for rate, phase, size in waves)
        points.append((x, HEIGHT * (level + amplitude * offset)))
    draw.polygon([(0, HEIGHT), *points, (WIDTH, HEIGHT)], color)


def draw_spruce(draw: ImageDraw.ImageDraw, color: str, x: float, y: float, height: float) -> None:
    for side in (-1, 1):
        outline = [(x + side * dx * height, y + dy * height) for dx, dy in SPRUCE_OUTLINE]
        draw.polygon([*outline, (x, y)], color)


def draw_ruts(draw: ImageDraw.ImageDraw, random: Random, color: str) -> None:
    bend = random.uniform(-160, 160)
    for side in (-1, 1):
        points = [
            (
                WIDTH / 2 + bend * sin(step / 40 * tau) + side * (14 + step * 3.5),
                HEIGHT * (0.84 + step / 240),
            )
            for step in range(42)
        ]
        draw.line(points, color, width=10, joint="curve")


def draw_landscape(random: Random, scene_name: str) -> Image.Image:
    scene = SCENES[scene_name]
    far, middle, near, _, ground, trees, ruts = scene["layers"]
    zenith, horizon = scene["sky"]
    gradient = ImageOps.colorize(Image.linear_gradient("L"), zenith, horizon, whitepoint=160)
    image = gradient.resize((WIDTH, HEIGHT), Image.Resampling.NEAREST)
    draw = ImageDraw.Draw(image)
    sun_center = (WIDTH * random.uniform(0.2, 0.8), HEIGHT * random.uniform(0.27, 0.4))
    draw.circle(sun_center, 170, scene["sun"]["fill"])
    draw_ridge(draw, random, far["fill"], 0.35, 0.13)
    draw_ridge(draw, random, middle["fill"], 0.5, 0.09)
    draw_ridge(draw, random, near["fill"], 0.66, 0.035)
    for _ in range(26):
        x, y = random.uniform(0, WIDTH), HEIGHT * random.uniform(0.74, 0.79)
        draw_spruce(draw, middle["fill"], x, y, random.uniform(70, 130))
    draw_ridge(draw, random, ground["fill"], 0.78, 0.025)
    draw_ruts(draw, random, ruts["stroke"])
    for _ in range(9):
        x = WIDTH * random.uniform(-0.24, 0.24) % WIDTH
        y = HEIGHT * random.uniform(0.84, 0.95)
        draw_spruce(draw, trees["fill"], x, y, random.uniform(200, 360))
    return image
