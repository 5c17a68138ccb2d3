"""Every way in which a membership ends. They are in this app since each also frees seats."""

from uuid import UUID

from django.db import transaction
from django.db.models import F

from doran.accounts.locks import lock_members
from doran.accounts.models import User, UserStatus
from doran.clubs.models import Club, ClubMember, ClubRemoval
from doran.clubs.selectors import require_host
from doran.clubs.services import archive_club, memberships, remove_cover
from doran.core.errors import ConflictError
from doran.meetups.models import Attendance, Meetup, SeatRequest
from doran.meetups.selectors import filter_scheduled
from doran.meetups.services.attendance import release_seat
from doran.meetups.services.scheduling import mark_cancelled


@transaction.atomic
def leave_club(*, user: User, club_id: UUID) -> None:
    membership = memberships.lock_membership(user, club_id)
    if membership.is_host:
        raise ConflictError("host_cannot_leave", "The host must first pass on the host role")
    end_membership(membership.club, user)


@transaction.atomic
def remove_member(*, host: User, club_id: UUID, user_id: UUID) -> None:
    club = require_host(memberships.lock_membership(host, club_id))
    user = memberships.get_other_member(club, user_id).user
    end_membership(club, user)
    ClubRemoval.objects.create(club=club, user=user)


@transaction.atomic
def close_club(*, host: User, club_id: UUID) -> None:
    club = require_host(memberships.lock_membership(host, club_id))
    if club.member_count > 1:
        raise ConflictError("club_has_members", "Only a club's sole member may close it")
    dissolve_club(club_id=club_id)


@transaction.atomic
def dissolve_club(*, club_id: UUID) -> None:
    """Cancels the club's meetups and archives it, whoever is in it. It checks no permission."""
    memberships.lock_club(club_id)
    club = Club.objects.get(id=club_id)
    for meetup in filter_scheduled(club.meetups.all()):
        mark_cancelled(meetup=meetup, editor=club.host if club.member_count == 1 else None)
    archive_club(club=club)


@transaction.atomic
def delete_club_data(*, user: User) -> None:
    """For account deletion: passes on or archives hosted clubs, frees seats and drops covers."""
    lock_members(user.id)
    club_ids = {
        *ClubMember.objects.filter(user=user).values_list("club_id", flat=True),
        *Attendance.objects.filter(user=user).values_list("meetup__club_id", flat=True),
        *Club.objects.filter(cover__owner=user).values_list("id", flat=True),
    }
    # One lock order keeps two deletions from deadlocking.
    for club_id in sorted(club_ids):
        memberships.lock_club(club_id)
    for membership in ClubMember.objects.filter(user=user).select_related("club"):
        vacate_membership(membership)
    for club in Club.objects.filter(cover__owner=user):
        remove_cover(club=club)
    Meetup.objects.filter(attendances__user=user).update(attendee_count=F("attendee_count") - 1)
    Attendance.objects.filter(user=user).delete()
    ClubRemoval.objects.filter(user=user).delete()
    Meetup.objects.filter(creator=user).update(creator=None)


def vacate_membership(membership: ClubMember) -> None:
    club = membership.club
    if membership.is_host:
        candidates = club.memberships.exclude(id=membership.id).order_by("joined_at", "id")
        successor = candidates.filter(user__status=UserStatus.ACTIVE).first() or candidates.first()
        if successor is None:
            dissolve_club(club_id=club.id)
            return
        memberships.assign_host(club=club, successor=successor)
    end_membership(club, membership.user)


def end_membership(club: Club, user: User) -> None:
    SeatRequest.objects.filter(meetup__club=club, user=user).delete()
    for meetup in filter_scheduled(club.meetups.filter(attendances__user=user)):
        release_seat(meetup=meetup, user=user)
    memberships.delete_membership(club=club, user=user)
