from datetime import timedelta

import pytest
from django.utils import timezone

from doran.accounts.models import ConsentKind, LocationUse
from doran.accounts.tasks import delete_expired_location_uses

NEIGHBORHOOD = {"neighborhoodCode": "1138052000"}
DEVICE_POSITION = {**NEIGHBORHOOD, "lat": 37.61, "lng": 126.93}


def list_ended_flags():
    return [use.ended_at is not None for use in LocationUse.objects.order_by("id")]


def test_a_device_position_is_recorded_without_its_coordinates(client, member):
    client.patch("/me", DEVICE_POSITION)

    record = LocationUse.objects.values().get(user=member)
    assert record.keys() == {"id", "user_id", "started_at", "ended_at"}


def test_a_picked_neighborhood_is_not_recorded(client):
    client.patch("/me", NEIGHBORHOOD)

    assert list_ended_flags() == []


def test_a_refused_position_is_not_recorded(client, member):
    member.consents.filter(kind=ConsentKind.LOCATION).delete()

    client.patch("/me", DEVICE_POSITION)

    assert list_ended_flags() == []


@pytest.mark.parametrize(
    ("change", "expected_flags"),
    [(DEVICE_POSITION, [True, False]), (NEIGHBORHOOD, [True]), ({"nickname": "봄날"}, [False])],
    ids=["new position", "picked neighborhood", "other field"],
)
def test_a_use_ends_when_the_position_is_replaced(client, change, expected_flags):
    client.patch("/me", DEVICE_POSITION)

    client.patch("/me", change)

    assert list_ended_flags() == expected_flags


@pytest.mark.parametrize(("day_count", "is_kept"), [(183, True), (185, False)])
def test_a_record_expires_six_months_after_the_use_ended(member, day_count, is_kept):
    LocationUse.objects.create(user=member, ended_at=timezone.now() - timedelta(days=day_count))

    delete_expired_location_uses()

    assert LocationUse.objects.exists() == is_kept


def test_the_record_of_a_position_in_use_does_not_expire(member):
    LocationUse.objects.create(user=member, started_at=timezone.now() - timedelta(days=400))

    delete_expired_location_uses()

    assert LocationUse.objects.exists()
