"""Great-circle distance by the haversine formula, in Python and as a database expression."""

import math
from typing import NamedTuple

from django.db.models import FloatField
from django.db.models.expressions import RawSQL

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


def build_distance_km_expression(origin: Position) -> RawSQL:
    """Returns the distance from `origin` to the one table of a query that has `lat` and `lng`.

    As a tree of ORM functions, it takes a millisecond to build and compile for each use.
    """
    lat_term = "power(sin(radians(lat - %s) / 2), 2)"
    lng_term = "power(sin(radians(lng - %s) / 2), 2)"
    sql = f"%s * asin(sqrt(least({lat_term} + %s * cos(radians(lat)) * {lng_term}, 1)))"
    parameters = [2 * EARTH_RADIUS_KM, origin.lat, math.cos(math.radians(origin.lat)), origin.lng]
    return RawSQL(sql, parameters, FloatField())
