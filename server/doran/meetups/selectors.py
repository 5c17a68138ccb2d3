from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from doran.accounts.models import User
from doran.accounts.selectors import exclude_blocked
from doran.clubs.selectors import require_membership
from doran.core.pagination import Page, get_page
from doran.core.selectors import get_first_or_404, load_only, prefix_fields, require_row
from doran.meetups.models import Attendance, Meetup, SeatRequest
from doran.profiles.selectors import MEMBER_FIELDS, get_members_by_id

ATTENDEE_ORDERING = ("created_at", "id")
ATTENDEE_PREVIEW_COUNT = 3
SOONEST_FIRST = ("starts_at", "id")
LATEST_FIRST = ("-starts_at", "-id")
MEETUP_FIELDS = (
    *("creator", "kind", "title", "starts_at", "place_name", "lat", "lng", "cost_krw"),
    *("capacity", "attendee_count", "cancelled_at", "club__name", "club__host"),
)


@dataclass(frozen=True)
class Attendee:
    user: User


def select_visible_attendances(viewer: User) -> QuerySet[Attendance]:
    return exclude_blocked(Attendance.objects.all(), viewer, user_field="user")


def select_accessible_meetups(viewer: User) -> QuerySet[Meetup]:
    """Returns the meetups of `viewer`'s clubs."""
    return Meetup.objects.filter(club__memberships__user=viewer)


def filter_scheduled(meetups: QuerySet[Meetup]) -> QuerySet[Meetup]:
    """Keeps the meetups that are open or full."""
    return meetups.filter(starts_at__gt=timezone.now(), cancelled_at=None)


def get_meetup(meetups: QuerySet[Meetup], meetup_id: UUID) -> Meetup:
    return get_first_or_404(meetups.filter(id=meetup_id), "Meetup")


def select_meetups_for_display(meetups: QuerySet[Meetup], viewer: User) -> QuerySet[Meetup]:
    """Loads what `MeetupSerializer` reads. `load_attendee_previews` completes the rows."""
    attendances = select_visible_attendances(viewer).filter(meetup=OuterRef("id"))
    attendee_ids = attendances.order_by(*ATTENDEE_ORDERING).values("user")
    own_rows = {"meetup": OuterRef("id"), "user": viewer}
    return load_only(meetups, *MEETUP_FIELDS).annotate(
        preview_ids=ArraySubquery(attendee_ids[:ATTENDEE_PREVIEW_COUNT]),
        is_attending=Exists(Attendance.objects.filter(**own_rows)),
        has_seat_request=Exists(SeatRequest.objects.filter(**own_rows)),
    )


def load_attendee_previews(rows: list) -> None:
    """Sets `attendee_previews`. A sliced `Prefetch` would join every attendee to rank them."""
    members = get_members_by_id(user_id for row in rows for user_id in row.preview_ids)
    for row in rows:
        row.attendee_previews = [
            Attendee(members[user_id]) for user_id in row.preview_ids if user_id in members
        ]


def get_meetup_for_display(viewer: User, meetup_id: UUID) -> Meetup:
    meetups = select_meetups_for_display(select_accessible_meetups(viewer), viewer)
    meetup = get_meetup(meetups, meetup_id)
    load_attendee_previews([meetup])
    return meetup


def get_meetup_page(
    meetups: QuerySet[Meetup], viewer: User, *, cursor: str | None, ordering: tuple[str, str]
) -> Page[Meetup]:
    page = get_page(select_meetups_for_display(meetups, viewer), cursor=cursor, ordering=ordering)
    load_attendee_previews(page.results)
    return page


def get_club_meetup_page(
    viewer: User, club_id: UUID, *, period: str, cursor: str | None = None
) -> Page[Meetup]:
    require_membership(viewer, club_id)
    meetups = Meetup.objects.filter(club_id=club_id)
    if period == "past":
        past_meetups = meetups.filter(starts_at__lte=timezone.now())
        return get_meetup_page(past_meetups, viewer, cursor=cursor, ordering=LATEST_FIRST)
    upcoming_meetups = meetups.filter(starts_at__gt=timezone.now())
    return get_meetup_page(upcoming_meetups, viewer, cursor=cursor, ordering=SOONEST_FIRST)


def get_attending_meetup_page(viewer: User, *, cursor: str | None = None) -> Page[Meetup]:
    meetups = filter_scheduled(select_accessible_meetups(viewer)).filter(attendances__user=viewer)
    return get_meetup_page(meetups, viewer, cursor=cursor, ordering=SOONEST_FIRST)


def get_attendee_page(
    viewer: User, meetup_id: UUID, *, cursor: str | None = None
) -> Page[Attendance]:
    require_row(select_accessible_meetups(viewer).filter(id=meetup_id), "Meetup")
    attendances = select_visible_attendances(viewer).filter(meetup_id=meetup_id)
    attendances = load_only(attendances, "created_at", *prefix_fields("user", MEMBER_FIELDS))
    return get_page(attendances, cursor=cursor, ordering=ATTENDEE_ORDERING)


def list_attendee_ids(meetup: Meetup) -> list[UUID]:
    return list(meetup.attendances.values_list("user_id", flat=True))


def can_edit(user: User, meetup: Meetup) -> bool:
    return user.id in (meetup.creator_id, meetup.club.host_id)
