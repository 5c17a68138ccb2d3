"""A dozen clubs around 은평구, one of them full."""

import uuid
from datetime import timedelta
from pathlib import Path
from typing import Any

import yaml
from django.utils import timezone

from dev.seed.members import ASSET_DIRECTORY, get_member
from doran.clubs.models import Club
from doran.clubs.services import create_club, join_club
from doran.core.neighborhoods import load_neighborhoods
from doran.uploads.services import create_photo

CLUB_AGE = timedelta(days=400)
JOIN_INTERVAL = timedelta(days=12)


def seed() -> None:
    for row in yaml.safe_load(Path(__file__).with_suffix(".yaml").read_text(encoding="utf-8")):
        seed_club(row)


def get_club(name: str) -> Club:
    """Returns a seeded club, for the seed modules that follow this one."""
    return Club.objects.get(name=name)


def seed_club(row: dict[str, Any]) -> None:
    users = [get_member(nickname) for nickname in row["members"]]
    cover_id = None
    if "cover" in row:
        with (ASSET_DIRECTORY / "illustrations" / f"{row['cover']}.jpg").open("rb") as file:
            cover_id = create_photo(owner=users[0], file=file).id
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
