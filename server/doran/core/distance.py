"""Great-circle distance by the haversine formula, in Python and as a database expression."""

import math
from typing import NamedTuple

from django.db.models import Expression, F, Value
from django.db.models.functions import ASin, Cos, Least, Power, Radians, Sin, Sqrt

EARTH_RADIUS_KM = 6371.0088


class Position(NamedTuple):
    lat: float
    lng: float


def compute_distance_km(origin: Position, destination: Position) -> float:
    haversine = (
        math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
        + math.cos(math.radians(origin.lat))
        * math.cos(math.radians(destination.lat))
        * math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(haversine, 1.0)))


def build_distance_km_expression(origin: Position, *, field_prefix: str = "") -> Expression:
    """Returns the distance from `origin` to each row's `lat` and `lng` columns."""
    lat, lng = F(f"{field_prefix}lat"), F(f"{field_prefix}lng")
    lat_term = Power(Sin(Radians(lat - origin.lat) / 2), 2)
    lng_term = Power(Sin(Radians(lng - origin.lng) / 2), 2)
    haversine = lat_term + math.cos(math.radians(origin.lat)) * Cos(Radians(lat)) * lng_term
    return 2 * EARTH_RADIUS_KM * ASin(Sqrt(Least(haversine, Value(1.0))))
