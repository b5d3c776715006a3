"""Antialiased vector shapes over Pillow, which has neither curves nor antialiasing."""

import cmath
import math
import re
from dataclasses import dataclass, replace
from typing import Self

from PIL import Image, ImageColor, ImageDraw

from tamnat.media.images import encode_jpeg

SUPERSAMPLING_FACTOR = 3
CURVE_SEGMENT_COUNT = 24
WHITE = "#ffffff"


def mix_colors(first: str, second: str, ratio: float) -> str:
    channels = zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True)
    return "#" + bytes(round(start + (end - start) * ratio) for start, end in channels).hex()


def evaluate_bezier(points: list[complex], ratio: float) -> complex:
    degree = len(points) - 1
    return sum(
        point * math.comb(degree, index) * ratio**index * (1 - ratio) ** (degree - index)
        for index, point in enumerate(points)
    )


def parse_path(path: str) -> list[complex]:
    """Flattens one SVG subpath with the absolute commands M, L, Q and C to `x + yj` points."""
    points: list[complex] = []
    for command, arguments in re.findall("([MLQC])([^MLQC]+)", path):
        operands = [complex(*map(float, pair.split(","))) for pair in arguments.split()]
        if command in "QC":
            ratios = [(index + 1) / CURVE_SEGMENT_COUNT for index in range(CURVE_SEGMENT_COUNT)]
            operands = [evaluate_bezier([points[-1], *operands], ratio) for ratio in ratios]
        points += operands
    return points


@dataclass(frozen=True)
class Canvas:
    """A coordinate system on an image. The y axis points down, and colors may have an alpha."""

    image: Image.Image
    origin: complex
    x_axis: complex = SUPERSAMPLING_FACTOR
    y_axis: complex = SUPERSAMPLING_FACTOR * 1j

    def transform_axes(self, x: float, y: float, scale: float = 1, degrees: float = 0) -> Self:
        direction = cmath.rect(scale, math.radians(degrees))
        return replace(
            self,
            origin=self.origin + self.to_pixel_offset(complex(x, y)),
            x_axis=self.to_pixel_offset(direction),
            y_axis=self.to_pixel_offset(direction * 1j),
        )

    def scale_width(self, ratio: float) -> Self:
        return replace(self, x_axis=self.x_axis * ratio)

    def list_mirrored_sides(self) -> list[Self]:
        return [self, self.scale_width(-1)]

    def to_pixel_offset(self, point: complex) -> complex:
        return point.real * self.x_axis + point.imag * self.y_axis

    def to_pixels(self, points: list[complex]) -> list[tuple[float, float]]:
        pixels = (self.origin + self.to_pixel_offset(point) for point in points)
        return [(pixel.real, pixel.imag) for pixel in pixels]

    def fill_path(self, path: str, color: str) -> None:
        ImageDraw.Draw(self.image, "RGBA").polygon(self.to_pixels(parse_path(path)), color)

    def stroke_path(self, path: str, color: str, width: float) -> None:
        points = parse_path(path)
        pixel_width = round(width * abs(self.x_axis))
        ImageDraw.Draw(self.image).line(self.to_pixels(points), color, pixel_width)
        for point in points:
            self.fill_circle(point.real, point.imag, width / 2 - 0.2, color)

    def fill_circle(self, x: float, y: float, radius: float, color: str) -> None:
        [center] = self.to_pixels([complex(x, y)])
        ImageDraw.Draw(self.image, "RGBA").circle(center, radius * abs(self.x_axis), color)

    def fill_ellipse(self, x: float, y: float, width: float, height: float, color: str) -> None:
        offsets = [cmath.rect(0.5, math.radians(degrees)) for degrees in range(0, 360, 4)]
        points = [complex(x + offset.real * width, y + offset.imag * height) for offset in offsets]
        ImageDraw.Draw(self.image, "RGBA").polygon(self.to_pixels(points), color)

    def fill_box(
        self, x: float, top: float, width: float, height: float, color: str, radius: float = 0
    ) -> None:
        """`x` is the horizontal center of the box."""
        left, right = x - width / 2 + radius, x + width / 2 - radius
        upper, lower = top + radius, top + height - radius
        corners = [(right, lower), (left, lower), (left, upper), (right, upper)]
        points = [
            complex(*corner) + cmath.rect(radius, math.radians(90 * index + degrees))
            for index, corner in enumerate(corners)
            for degrees in range(0, 91, 6)
        ]
        ImageDraw.Draw(self.image, "RGBA").polygon(self.to_pixels(points), color)

    def to_jpeg(self) -> bytes:
        return encode_jpeg(self.image.reduce(SUPERSAMPLING_FACTOR))


def create_canvas(width: int, height: int, color: str) -> Canvas:
    """The origin is the center of the image."""
    image = Image.new("RGB", (width * SUPERSAMPLING_FACTOR, height * SUPERSAMPLING_FACTOR), color)
    return Canvas(image, complex(*image.size) / 2)
