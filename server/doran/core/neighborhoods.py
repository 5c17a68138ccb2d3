"""Korea's administrative neighborhoods."""

import json
from functools import cache
from typing import NamedTuple

from doran.core.limits import DATA_DIRECTORY


class Neighborhood(NamedTuple):
    code: str
    province: str
    district: str
    name: str
    lat: float
    lng: float


@cache
def load_neighborhoods() -> dict[str, Neighborhood]:
    """Returns every neighborhood by its code."""
    rows = json.loads((DATA_DIRECTORY / "neighborhoods.json").read_bytes())
    return {row[0]: Neighborhood(*row) for row in rows}
