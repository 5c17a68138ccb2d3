"""Taking, freeing and waiting for seats."""

from uuid import UUID

from django.db import transaction

from doran.accounts.models import User
from doran.clubs.services.memberships import lock_membership
from doran.core.errors import ConflictError
from doran.meetups import selectors
from doran.meetups.models import Attendance, Meetup, MeetupState, SeatRequest
from doran.notifications.models import NoticeKind
from doran.notifications.services import send_notice


def lock_meetup(user: User, meetup_id: UUID) -> Meetup:
    """Takes the club's lock and returns the meetup as it is under that lock."""
    meetup = selectors.get_meetup(selectors.select_accessible_meetups(user), meetup_id)
    club = lock_membership(user, meetup.club_id).club
    return selectors.get_meetup(club.meetups.all(), meetup_id)


def require_scheduled(meetup: Meetup) -> None:
    if meetup.state in (MeetupState.PAST, MeetupState.CANCELLED):
        raise ConflictError(f"meetup_{meetup.state}", f"The meetup's state is {meetup.state}")


@transaction.atomic
def attend_meetup(*, user: User, meetup_id: UUID) -> None:
    meetup = lock_meetup(user, meetup_id)
    require_scheduled(meetup)
    if meetup.attendances.filter(user=user).exists():
        return
    if meetup.state == MeetupState.FULL:
        raise ConflictError("meetup_full", "Meetup full")
    Attendance.objects.create(meetup=meetup, user=user)
    meetup.seat_requests.filter(user=user).delete()
    meetup.attendee_count += 1
    meetup.save(update_fields=["attendee_count"])


@transaction.atomic
def cancel_attendance(*, user: User, meetup_id: UUID) -> None:
    meetup = lock_meetup(user, meetup_id)
    require_scheduled(meetup)
    release_seat(meetup=meetup, user=user)


def release_seat(*, meetup: Meetup, user: User) -> None:
    """Frees `user`'s seat, if any. The caller holds the club's lock."""
    was_full = meetup.state == MeetupState.FULL
    deleted_count, _ = meetup.attendances.filter(user=user).delete()
    if deleted_count == 0:
        return
    meetup.attendee_count -= 1
    meetup.save(update_fields=["attendee_count"])
    if was_full:
        announce_open_seat(meetup)


def announce_open_seat(meetup: Meetup) -> None:
    send_notice(
        recipient_ids=meetup.seat_requests.values_list("user_id", flat=True),
        kind=NoticeKind.MEETUP_SEAT_OPEN,
        subject_id=meetup.id,
        subject_title=meetup.title,
    )


@transaction.atomic
def request_seat(*, user: User, meetup_id: UUID) -> None:
    meetup = lock_meetup(user, meetup_id)
    require_scheduled(meetup)
    if meetup.attendances.filter(user=user).exists():
        raise ConflictError("already_attending", "The caller already attends the meetup")
    if meetup.state != MeetupState.FULL:
        raise ConflictError("meetup_not_full", "The meetup has an open seat")
    SeatRequest.objects.get_or_create(meetup=meetup, user=user)


@transaction.atomic
def withdraw_seat_request(*, user: User, meetup_id: UUID) -> None:
    lock_meetup(user, meetup_id).seat_requests.filter(user=user).delete()
