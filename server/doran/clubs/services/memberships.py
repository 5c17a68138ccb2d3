"""Joining and roles.

Every write to a club, its members or its meetups first takes the club's row lock, which keeps
the counts right. A write that also locks a user locks the user first.
"""

from uuid import UUID

from django.db import transaction

from doran.accounts.locks import lock_caller
from doran.accounts.models import User
from doran.chat.services import add_channel_member, remove_channel_member
from doran.clubs import selectors
from doran.clubs.models import Club, ClubMember, ClubRole
from doran.clubs.serializers import ClubEventSerializer
from doran.core.errors import ConflictError, ForbiddenError
from doran.core.limits import LIMITS
from doran.core.selectors import get_first_or_404
from doran.notifications.events import publish_event
from doran.notifications.models import NoticeKind
from doran.notifications.services import send_notice

MAX_JOINED_COUNT = LIMITS["club"]["maxJoinedCount"]


def lock_club(club_id: UUID) -> None:
    Club.objects.select_for_update(no_key=True).filter(id=club_id).exists()


def lock_membership(user: User, club_id: UUID) -> ClubMember:
    """Takes the club's lock and returns `user`'s membership as it is under that lock."""
    lock_club(club_id)
    return selectors.get_membership(user, club_id)


@transaction.atomic
def join_club(*, user: User, club_id: UUID) -> Club:
    lock_caller(user)
    lock_club(club_id)
    club = selectors.get_visible_club(user, club_id)
    if club.memberships.filter(user=user).exists():
        return club
    if selectors.is_removed(user, club):
        raise ForbiddenError("removed_from_club", "The host removed the caller from this club")
    if club.member_count >= club.member_limit:
        raise ConflictError("club_full", "Club full")
    add_membership(club=club, user=user, role=ClubRole.MEMBER)
    return club


def add_membership(*, club: Club, user: User, role: ClubRole) -> None:
    """The caller holds the locks of `user` and `club`."""
    if ClubMember.objects.filter(user=user).count() >= MAX_JOINED_COUNT:
        raise ConflictError(
            "club_limit_reached", f"A member joins at most {MAX_JOINED_COUNT} clubs"
        )
    ClubMember.objects.create(club=club, user=user, role=role)
    club.member_count += 1
    club.save(update_fields=["member_count"])
    add_channel_member(channel=club.chat_channel, user=user)


def delete_membership(*, club: Club, user: User) -> None:
    """The caller holds the club's lock and has freed `user`'s seats."""
    club.memberships.filter(user=user).delete()
    club.member_count -= 1
    club.save(update_fields=["member_count"])
    remove_channel_member(channel=club.chat_channel, user=user)
    publish_event(
        user_ids=[user.id], event_type="club.left", payload=ClubEventSerializer(club).data
    )


def get_other_member(club: Club, user_id: UUID) -> ClubMember:
    """Returns the membership of `user_id`, who must not be the host."""
    return get_first_or_404(
        club.memberships.filter(user_id=user_id, role=ClubRole.MEMBER), "Member"
    )


@transaction.atomic
def transfer_host_role(*, host: User, club_id: UUID, user_id: UUID) -> Club:
    club = selectors.require_host(lock_membership(host, club_id))
    assign_host(club=club, successor=get_other_member(club, user_id))
    return club


def assign_host(*, club: Club, successor: ClubMember) -> None:
    """The caller holds the club's lock."""
    club.memberships.filter(role=ClubRole.HOST).update(role=ClubRole.MEMBER)
    successor.role = ClubRole.HOST
    successor.save(update_fields=["role"])
    club.host_id = successor.user_id
    club.save(update_fields=["host"])
    send_notice(
        recipient_ids=[successor.user_id],
        kind=NoticeKind.CLUB_HOST,
        subject_id=club.id,
        subject_title=club.name,
    )


@transaction.atomic
def allow_rejoin(*, host: User, club_id: UUID, user_id: UUID) -> None:
    club = selectors.require_host(lock_membership(host, club_id))
    club.removals.filter(user_id=user_id).delete()
