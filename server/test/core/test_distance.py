import pytest

from doran.accounts.models import User
from doran.core.distance import Position, build_distance_km_expression, compute_distance_km
from test.factories.accounts import UserFactory

SEOUL = Position(37.5665, 126.9780)
BUSAN = Position(35.1796, 129.0756)


def test_seoul_is_325_km_from_busan():
    assert compute_distance_km(SEOUL, BUSAN) == pytest.approx(325, abs=1)


def test_database_expression_agrees_with_python(db):
    UserFactory(lat=BUSAN.lat, lng=BUSAN.lng)

    user = User.objects.annotate(distance_km=build_distance_km_expression(SEOUL)).get()

    assert user.distance_km == pytest.approx(compute_distance_km(SEOUL, BUSAN))
