"""Clubs by distance, at a cost that follows the page size and not the number of clubs."""

import math

from django.db.models import QuerySet

from doran.accounts.models import User
from doran.clubs.models import Club, list_bigrams
from doran.clubs.selectors import CLUB_SUMMARY_FIELDS, exclude_undiscoverable_clubs
from doran.core.distance import EARTH_RADIUS_KM, Position, build_distance_km_expression
from doran.core.pagination import Page, decode_cursor, get_page
from doran.core.selectors import load_only
from doran.core.text import build_search_key

# A page that fills within a small circle is the same page as within the full radius, so a dense
# area is answered without reading the clubs farther out. These are the distances from the start
# of the page to each circle.
RING_WIDTHS_KM = (3, 15, 75)
# A category or a search text leaves too few clubs to fill a page within the smallest circle.
FILTERED_RING_WIDTHS_KM = (15, 75)
ORDERING = ("distance_km", "id")


def search_clubs(
    viewer: User,
    *,
    radius_km: int,
    category: str | None = None,
    search: str = "",
    cursor: str | None = None,
) -> Page[Club]:
    """Returns a page of the clubs within `radius_km` of `viewer`, nearest first."""
    clubs = load_only(Club.objects.all(), *CLUB_SUMMARY_FIELDS)
    clubs = exclude_undiscoverable_clubs(clubs, viewer).annotate(
        distance_km=build_distance_km_expression(viewer.position)
    )
    if category:
        clubs = clubs.filter(category=category)
    if search_key := build_search_key(search):
        clubs = clubs.filter(search_key__contains=search_key)
    if bigrams := list_bigrams(search_key):
        clubs = clubs.filter(search_bigrams__contains=bigrams)

    def get_page_within(limit_km: float) -> Page[Club]:
        nearby_clubs = filter_by_distance(clubs, viewer.position, limit_km)
        return get_page(nearby_clubs, cursor=cursor, ordering=ORDERING)

    start_km = float(decode_cursor(cursor, model=Club, ordering=ORDERING)[0]) if cursor else 0
    for width_km in FILTERED_RING_WIDTHS_KM if category or search_key else RING_WIDTHS_KM:
        inner_radius_km = start_km + width_km
        if inner_radius_km < radius_km and (page := get_page_within(inner_radius_km)).next_cursor:
            return page
    return get_page_within(radius_km)


def filter_by_distance(clubs: QuerySet, origin: Position, limit_km: float) -> QuerySet[Club]:
    """Filters on the `distance_km` annotation, inside a bounding box that an index can serve."""
    lat_span = math.degrees(limit_km / EARTH_RADIUS_KM)
    # A degree of longitude is shortest at the box's edge nearest the pole.
    lng_span = lat_span / math.cos(math.radians(min(abs(origin.lat) + lat_span, 89)))
    return clubs.filter(
        lat__range=(origin.lat - lat_span, origin.lat + lat_span),
        lng__range=(origin.lng - lng_span, origin.lng + lng_span),
        distance_km__lte=limit_km,
    )
