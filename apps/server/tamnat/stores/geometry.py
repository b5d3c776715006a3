"""Points on the unit sphere. The straight line between two orders them as the surface does."""

import math

EARTH_RADIUS_METERS = 6_371_000


def calculate_unit_vector(*, lat: float, lng: float) -> list[float]:
    latitude, longitude = math.radians(lat), math.radians(lng)
    return [
        math.cos(latitude) * math.cos(longitude),
        math.cos(latitude) * math.sin(longitude),
        math.sin(latitude),
    ]


def calculate_distance_meters(first_vector: list[float], second_vector: list[float]) -> int:
    half_chord = min(1, math.dist(first_vector, second_vector) / 2)
    return round(2 * math.asin(half_chord) * EARTH_RADIUS_METERS)
