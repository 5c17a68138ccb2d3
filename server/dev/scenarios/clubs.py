import uuid
from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.seed.clubs import seed_clubs
from dev.seed.files import load_seed_data
from dev.seed.meetups import seed_meetups
from dev.seed.members import create_member
from doran.accounts.models import User, UserStatus
from doran.clubs import services
from doran.clubs.models import Club, ClubCategory
from doran.core.neighborhoods import load_neighborhoods
from doran.meetups.models import Meetup, MeetupKind
from doran.meetups.services import attend_meetup


def create_club(
    *, host_id: str, member_ids: Sequence[str] = (), neighborhood_code: str = "", **fields: Any
) -> dict[str, str]:
    """Creates a club, by default in the host's neighborhood. fields are Club fields."""
    host = User.objects.get(id=host_id)
    defaults = {"name": "북한산 느린 걸음", "category": ClubCategory.HIKING, "member_limit": 30}
    club = services.create_club(
        host=host,
        club_id=uuid.uuid4(),
        neighborhood=load_neighborhoods()[neighborhood_code or host.neighborhood_code],
        **defaults | fields,
    )
    for member_id in member_ids:
        services.join_club(user=User.objects.get(id=member_id), club_id=club.id)
    return {"id": str(club.id), "name": club.name, "chatChannelId": str(club.chat_channel_id)}


def create_meetup(
    *, club_id: str, attendee_ids: Sequence[str] = (), days_ahead: float = 3, **fields: Any
) -> dict[str, str]:
    """Creates a meetup of the host's. A negative days_ahead gives a past one."""
    club = Club.objects.get(id=club_id)
    defaults = {
        "kind": MeetupKind.REGULAR,
        "title": "둘레길 8구간 걷기",
        "place_name": "불광역 2번 출구",
        "lat": club.lat,
        "lng": club.lng,
        "cost_krw": 5000,
        "capacity": 12,
    }
    now = timezone.now()
    meetup = Meetup.objects.create(
        club=club, creator=club.host, starts_at=now + timedelta(days=1), **defaults | fields
    )
    for attendee_id in attendee_ids:
        attend_meetup(user=User.objects.get(id=attendee_id), meetup_id=meetup.id)
    starts_at = (now + timedelta(days=days_ahead)).replace(minute=30, second=0, microsecond=0)
    Meetup.objects.filter(id=meetup.id).update(starts_at=starts_at)
    return {"id": str(meetup.id), "title": meetup.title, "startsAt": starts_at.isoformat()}


def create_demo_clubs() -> dict[str, str]:
    """Seeds the demo clubs and meetups, and returns their ids by name or title.

    An existing member with a demo nickname replaces that demo member.
    """
    for row in load_seed_data("members"):
        if not User.objects.filter(nickname=row["nickname"]).exists():
            create_member(row)
    User.objects.update(status=UserStatus.ACTIVE)
    seed_clubs()
    seed_meetups()
    rows = [*Club.objects.values_list("name", "id"), *Meetup.objects.values_list("title", "id")]
    return {name: str(row_id) for name, row_id in rows}


def hide_club(*, club_id: str) -> None:
    Club.objects.filter(id=club_id).update(is_hidden=True)
