"""Meetups in every state: open, full, past and cancelled."""

from datetime import datetime, time, timedelta
from typing import Any

from django.utils import timezone

from dev.seed.clubs import get_club
from dev.seed.files import load_seed_data
from dev.seed.members import get_member
from doran.clubs.models import Club
from doran.meetups.models import Attendance, Meetup


def seed_meetups() -> None:
    rows_by_club = load_seed_data("meetups")
    for club_name, rows in rows_by_club.items():
        for row in rows:
            seed_meetup(get_club(club_name), row)


def seed_meetup(club: Club, row: dict[str, Any]) -> None:
    """Writes the rows directly, since the services refuse a start in the past."""
    start_date = timezone.localdate() + timedelta(days=row["days"])
    memberships = club.memberships.order_by("joined_at")[row.get("skip", 0) :][: row["attendees"]]
    lat, lng = row.get("pin", (None, None))
    meetup = Meetup.objects.create(
        club=club,
        creator=get_member(row["creator"]) if "creator" in row else club.host,
        kind=row["kind"],
        title=row["title"],
        starts_at=timezone.make_aware(
            datetime.combine(start_date, time.fromisoformat(row["time"]))
        ),
        place_name=row["place"],
        lat=lat,
        lng=lng,
        cost_krw=row["cost"],
        capacity=row["capacity"],
        attendee_count=len(memberships),
        cancelled_at=timezone.now() if row.get("is_cancelled") else None,
    )
    for membership in memberships:
        Attendance.objects.create(meetup=meetup, user_id=membership.user_id)
