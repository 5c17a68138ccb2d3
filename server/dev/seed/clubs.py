"""A dozen clubs around 은평구, one of them full."""

import uuid
from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.seed.files import create_illustration_media, load_seed_data
from dev.seed.members import get_member
from doran.clubs.models import Club
from doran.clubs.services import create_club, join_club
from doran.core.neighborhoods import load_neighborhoods

CLUB_AGE = timedelta(days=400)
JOIN_INTERVAL = timedelta(days=12)


def seed_clubs() -> None:
    for row in load_seed_data("clubs"):
        seed_club(row)


def get_club(name: str) -> Club:
    """Returns a seeded club, for the seed modules that follow this one."""
    return Club.objects.get(name=name)


def seed_club(row: dict[str, Any]) -> None:
    users = [get_member(nickname) for nickname in row["members"]]
    cover_id = create_illustration_media(users[0], row["cover"]).id if "cover" in row else None
    club = create_club(
        host=users[0],
        club_id=uuid.uuid4(),
        neighborhood=load_neighborhoods()[row["neighborhood_code"]],
        cover_id=cover_id,
        **{name: row[name] for name in ("name", "category", "description", "member_limit")},
    )
    created_at = timezone.now() - CLUB_AGE
    Club.objects.filter(id=club.id).update(created_at=created_at)
    for index, user in enumerate(users):
        join_club(user=user, club_id=club.id)
        club.memberships.filter(user=user).update(joined_at=created_at + index * JOIN_INTERVAL)
