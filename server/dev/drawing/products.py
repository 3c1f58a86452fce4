"""Silhouettes of vehicles and parts, drawn in a box of 100 × 60 units."""

from dataclasses import dataclass
from math import cos, sin, tau

from PIL import Image, ImageDraw

from dev.drawing.landscapes import HEIGHT, WIDTH

INK = "#2b3430"
PAINT = "#0a7a54"


@dataclass
class Pen:
    """Draws in box units. Coordinates are flat sequences: x1, y1, x2, y2..."""

    draw: ImageDraw.ImageDraw
    left: float
    top: float
    scale: float
    paint: str = PAINT

    def to_pixels(self, *coordinates: float) -> list[tuple[float, float]]:
        pairs = zip(coordinates[::2], coordinates[1::2], strict=True)
        return [(self.left + x * self.scale, self.top + y * self.scale) for x, y in pairs]

    def fill_shape(self, *coordinates: float, color: str = INK) -> None:
        self.draw.polygon(self.to_pixels(*coordinates), color)

    def draw_line(self, *coordinates: float, width: float = 2.5, color: str = INK) -> None:
        points = self.to_pixels(*coordinates)
        self.draw.line(points, color, round(width * self.scale))
        for point in points:
            self.draw.circle(point, width * self.scale / 2, color)

    def fill_circle(self, x: float, y: float, radius: float, color: str = INK) -> None:
        self.draw.circle(self.to_pixels(x, y)[0], radius * self.scale, color)

    def draw_wheel(self, x: float, y: float, radius: float) -> None:
        for index in range(18):
            angle = index * tau / 18
            lug_x, lug_y = x + cos(angle) * radius * 0.9, y + sin(angle) * radius * 0.9
            self.fill_circle(lug_x, lug_y, radius * 0.11)
        self.fill_circle(x, y, radius * 0.92)
        self.fill_circle(x, y, radius * 0.5, "#e3e9e5")
        self.fill_circle(x, y, radius * 0.16)


def draw_atv(pen: Pen) -> None:
    pen.fill_shape(28, 30, 72, 30, 62, 50, 40, 50)
    body = (6, 26, 52, 26, 58, 18, 72, 20, 94, 27, 95, 33, 68, 32, 58, 42, 42, 42, 33, 32, 5, 33)
    pen.fill_shape(*body, color=pen.paint)
    pen.draw_line(26, 23, 48, 24, width=6)
    pen.draw_line(66, 19, 62, 8, 55, 8)
    pen.draw_line(7, 21, 20, 21, width=2)
    pen.draw_line(78, 19, 93, 22, width=2)
    pen.draw_wheel(22, 47, 13)
    pen.draw_wheel(79, 47, 13)


def draw_snowmobile(pen: Pen) -> None:
    pen.draw_line(12, 54, 50, 54, width=12)
    for x in (12, 25, 38, 50):
        pen.fill_circle(x, 54, 3, "#e3e9e5")
    pen.fill_shape(64, 26, 60, 10, 67, 13, 76, 28, color="#7f9dbd")
    pen.fill_shape(3, 37, 48, 37, 58, 24, 74, 26, 94, 41, 84, 49, 52, 47, 8, 44, color=pen.paint)
    pen.draw_line(13, 32, 45, 34, width=7)
    pen.draw_line(59, 25, 55, 17, 50, 17)
    pen.draw_line(74, 47, 80, 58)
    pen.draw_line(64, 59, 93, 59, 99, 53)


def draw_suv(pen: Pen) -> None:
    pen.draw_line(5, 24, 5, 36, width=7)
    pen.fill_shape(8, 10, 60, 10, 68, 26, 94, 29, 96, 46, 7, 46, color=pen.paint)
    pen.fill_shape(13, 14, 33, 14, 33, 26, 13, 26, color="#e3e9e5")
    pen.fill_shape(37, 14, 57, 14, 63, 26, 37, 26, color="#e3e9e5")
    pen.draw_line(11, 6, 56, 6, width=2)
    pen.draw_line(71, 27, 63, 8, 67, 8)
    pen.draw_line(7, 46, 97, 46, width=4)
    pen.draw_wheel(26, 48, 12)
    pen.draw_wheel(78, 48, 12)


def draw_tyres(pen: Pen) -> None:
    pen.draw_wheel(34, 31, 29)
    pen.draw_wheel(83, 43, 17)


def draw_winch(pen: Pen) -> None:
    pen.fill_shape(8, 10, 32, 10, 32, 40, 8, 40, color=pen.paint)
    pen.fill_shape(70, 10, 92, 10, 92, 40, 70, 40, color=pen.paint)
    for x in range(38, 68, 4):
        pen.draw_line(x, 15, x - 1, 35, width=3)
    pen.draw_line(32, 6, 32, 43, 70, 43, 70, 6, 32, 6, width=3)
    pen.draw_line(51, 43, 51, 51, 46, 54, 47, 59, 53, 59, 55, 55, color="#b8322a")


def draw_snorkel(pen: Pen) -> None:
    pen.draw_line(14, 54, 44, 54, 50, 49, 66, 12, width=11)
    pen.fill_shape(58, 0, 86, 0, 84, 18, 60, 18, color=pen.paint)
    for y in (4, 9, 14):
        pen.draw_line(75, y, 82, y, width=1.6)


def draw_light_bar(pen: Pen) -> None:
    pen.draw_line(20, 36, 20, 58, 30, 58, width=4)
    pen.draw_line(80, 36, 80, 58, 70, 58, width=4)
    pen.draw_line(12, 28, 88, 28, width=24)
    for x in range(14, 92, 12):
        pen.fill_circle(x, 28, 4.6, "#fcefd0")


def draw_shock_absorbers(pen: Pen) -> None:
    for x in (33, 67):
        pen.draw_line(x, 4, x, 56, width=5)
        coil = [value for turn in range(9) for value in (x + (-1) ** turn * 8, 14 + turn * 4)]
        pen.draw_line(*coil, color=pen.paint)
        for y in (4, 56):
            pen.fill_circle(x, y, 4.5)
            pen.fill_circle(x, y, 2, "#e3e9e5")


PRODUCTS = {
    "atv": draw_atv,
    "snowmobile": draw_snowmobile,
    "suv": draw_suv,
    "tyres": draw_tyres,
    "winch": draw_winch,
    "snorkel": draw_snorkel,
    "light_bar": draw_light_bar,
    "shock_absorbers": draw_shock_absorbers,
}


def draw_product(name: str, background: str) -> Image.Image:
    image = Image.new("RGB", (WIDTH, HEIGHT), background)
    PRODUCTS[name](Pen(ImageDraw.Draw(image), left=400, top=390, scale=12))
    return image


def add_vehicle(landscape: Image.Image, name: str) -> None:
    PRODUCTS[name](Pen(ImageDraw.Draw(landscape), left=720, top=1030, scale=5.6, paint="#d9532f"))
