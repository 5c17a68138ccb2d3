"""Scheduling, editing and cancelling meetups."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from doran.accounts.models import User
from doran.clubs.models import Club
from doran.clubs.services.memberships import lock_membership
from doran.core.errors import ConflictError, ForbiddenError, IdConflictError, InvalidInputError
from doran.core.limits import LIMITS
from doran.meetups.models import Meetup, MeetupKind, MeetupState
from doran.meetups.selectors import can_edit, list_attendee_ids
from doran.meetups.serializers import MeetupEventSerializer
from doran.meetups.services.attendance import announce_open_seat, lock_meetup, require_scheduled
from doran.notifications.events import publish_event
from doran.notifications.models import NoticeKind
from doran.notifications.services import send_notice

MAX_DAYS_AHEAD = LIMITS["meetup"]["maxDaysAhead"]
TIME_AND_PLACE_FIELDS = {"starts_at", "place_name", "lat", "lng"}


@transaction.atomic
def create_meetup(*, creator: User, club_id: UUID, meetup_id: UUID, **fields: Any) -> Meetup:
    """A repeated `meetup_id` returns the meetup that the first call created."""
    club = lock_membership(creator, club_id).club
    if existing_meetup := Meetup.objects.filter(id=meetup_id).first():
        if (existing_meetup.club_id, existing_meetup.creator_id) != (club.id, creator.id):
            raise IdConflictError("Meetup", meetup_id)
        return existing_meetup
    validate_kind(fields["kind"], user=creator, club=club)
    validate_start(fields["starts_at"])
    return Meetup.objects.create(id=meetup_id, club=club, creator=creator, **fields)


@transaction.atomic
def update_meetup(*, user: User, meetup_id: UUID, **fields: Any) -> None:
    meetup = lock_editable_meetup(user, meetup_id)
    require_scheduled(meetup)
    changes = {name: value for name, value in fields.items() if getattr(meetup, name) != value}
    if not changes:
        return
    if "kind" in changes:
        validate_kind(changes["kind"], user=user, club=meetup.club)
    if "starts_at" in changes:
        validate_start(changes["starts_at"])
    if changes.get("capacity", meetup.capacity) < meetup.attendee_count:
        raise ConflictError(
            "capacity_below_attendance", f"capacity is below attendeeCount {meetup.attendee_count}"
        )

    was_full = meetup.state == MeetupState.FULL
    for name, value in changes.items():
        setattr(meetup, name, value)
    meetup.save(update_fields=list(changes))
    publish_meetup_event(meetup, "meetup.updated")
    if changes.keys() & TIME_AND_PLACE_FIELDS:
        notify_attendees(meetup, NoticeKind.MEETUP_CHANGED, editor=user)
    if was_full and meetup.state == MeetupState.OPEN:
        announce_open_seat(meetup)


@transaction.atomic
def cancel_meetup(*, user: User, meetup_id: UUID) -> None:
    meetup = lock_editable_meetup(user, meetup_id)
    if meetup.state != MeetupState.CANCELLED:
        require_scheduled(meetup)
        mark_cancelled(meetup=meetup, editor=user)


def mark_cancelled(*, meetup: Meetup, editor: User | None) -> None:
    """The caller holds the club's lock."""
    meetup.cancelled_at = timezone.now()
    meetup.save(update_fields=["cancelled_at"])
    meetup.seat_requests.all().delete()
    publish_meetup_event(meetup, "meetup.cancelled")
    notify_attendees(meetup, NoticeKind.MEETUP_CANCELLED, editor=editor)


def lock_editable_meetup(user: User, meetup_id: UUID) -> Meetup:
    meetup = lock_meetup(user, meetup_id)
    if not can_edit(user, meetup):
        raise ForbiddenError("organizer_required", "Only the host or the creator may do this")
    return meetup


def validate_kind(kind: str, *, user: User, club: Club) -> None:
    if kind == MeetupKind.REGULAR and club.host_id != user.id:
        raise ForbiddenError("host_required", "Only the host may schedule a regular meetup")


def validate_start(starts_at: datetime) -> None:
    now = timezone.now()
    if starts_at <= now:
        raise InvalidInputError("start_in_past", "startsAt is in the past")
    if starts_at > now + timedelta(days=MAX_DAYS_AHEAD):
        raise InvalidInputError("start_too_far", f"startsAt is over {MAX_DAYS_AHEAD} days ahead")


def publish_meetup_event(meetup: Meetup, event_type: str) -> None:
    """Reaches attendees whatever their notice switches, so that their reminders stay right."""
    payload = MeetupEventSerializer(meetup).data
    publish_event(user_ids=list_attendee_ids(meetup), event_type=event_type, payload=payload)


def notify_attendees(meetup: Meetup, kind: NoticeKind, *, editor: User | None) -> None:
    # The notice names no actor: an attendee who blocked `editor` must still get it.
    editor_id = editor.id if editor else None
    send_notice(
        recipient_ids=[user_id for user_id in list_attendee_ids(meetup) if user_id != editor_id],
        kind=kind,
        subject_id=meetup.id,
        subject_title=meetup.title,
    )
