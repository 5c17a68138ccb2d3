from uuid import UUID

from django.db.models import Exists, OuterRef, Prefetch, QuerySet
from django.utils import timezone

from doran.accounts.models import User
from doran.accounts.selectors import exclude_blocked
from doran.clubs.models import Club
from doran.core.pagination import Page, get_page
from doran.core.selectors import get_first_or_404
from doran.meetups.models import Attendance, Meetup, SeatRequest

ATTENDEE_ORDERING = ("created_at", "id")
ATTENDEE_PREVIEW_COUNT = 3
SOONEST_FIRST = ("starts_at", "id")
LATEST_FIRST = ("-starts_at", "-id")


def select_visible_attendances(viewer: User) -> QuerySet[Attendance]:
    attendances = Attendance.objects.select_related("user__photo")
    return exclude_blocked(attendances, viewer, user_field="user")


def select_accessible_meetups(viewer: User) -> QuerySet[Meetup]:
    """Returns the meetups of `viewer`'s clubs."""
    return Meetup.objects.filter(club__memberships__user=viewer)


def select_meetups_for_display(viewer: User) -> QuerySet[Meetup]:
    """Returns the accessible meetups with all that `MeetupSerializer` reads."""
    previews = select_visible_attendances(viewer).order_by(*ATTENDEE_ORDERING)
    own_rows = {"meetup": OuterRef("id"), "user": viewer}
    return (
        select_accessible_meetups(viewer)
        .select_related("club")
        .defer("club__description", "club__search_key", "club__search_bigrams")
        .annotate(
            is_attending=Exists(Attendance.objects.filter(**own_rows)),
            has_seat_request=Exists(SeatRequest.objects.filter(**own_rows)),
        )
        .prefetch_related(
            Prefetch("attendances", previews[:ATTENDEE_PREVIEW_COUNT], to_attr="attendee_previews")
        )
    )


def get_meetup(meetups: QuerySet[Meetup], meetup_id: UUID) -> Meetup:
    return get_first_or_404(meetups.filter(id=meetup_id), "Meetup")


def get_club_meetup_page(
    viewer: User, club: Club, *, period: str, cursor: str | None = None
) -> Page[Meetup]:
    meetups = select_meetups_for_display(viewer).filter(club=club)
    if period == "past":
        past_meetups = meetups.filter(starts_at__lte=timezone.now())
        return get_page(past_meetups, cursor=cursor, ordering=LATEST_FIRST)
    upcoming_meetups = meetups.filter(starts_at__gt=timezone.now())
    return get_page(upcoming_meetups, cursor=cursor, ordering=SOONEST_FIRST)


def filter_scheduled(meetups: QuerySet[Meetup]) -> QuerySet[Meetup]:
    """Keeps the meetups that are open or full."""
    return meetups.filter(starts_at__gt=timezone.now(), cancelled_at=None)


def get_attending_meetup_page(viewer: User, *, cursor: str | None = None) -> Page[Meetup]:
    meetups = filter_scheduled(select_meetups_for_display(viewer)).filter(attendances__user=viewer)
    return get_page(meetups, cursor=cursor, ordering=SOONEST_FIRST)


def list_attendee_ids(meetup: Meetup) -> list[UUID]:
    return list(meetup.attendances.values_list("user_id", flat=True))


def can_edit(user: User, meetup: Meetup) -> bool:
    return user.id in (meetup.creator_id, meetup.club.host_id)
