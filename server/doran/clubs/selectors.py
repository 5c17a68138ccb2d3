from uuid import UUID

from django.db.models import QuerySet

from doran.accounts.models import User
from doran.accounts.selectors import exclude_blocked
from doran.clubs.models import Club, ClubMember, ClubRemoval
from doran.core.errors import ForbiddenError
from doran.core.selectors import get_first_or_404

# The host first ("host" sorts before "member"), then by seniority.
MEMBER_ORDERING = ("role", "joined_at", "id")


def get_membership(viewer: User, club_id: UUID) -> ClubMember:
    """Returns `viewer`'s membership with its club. It authorizes all that only members see."""
    memberships = ClubMember.objects.filter(user=viewer, club_id=club_id)
    memberships = memberships.select_related("club")
    return get_first_or_404(memberships.defer("club__search_key", "club__search_bigrams"), "Club")


def require_host(membership: ClubMember) -> Club:
    """Returns the club of `membership`, which must be the host's."""
    if not membership.is_host:
        raise ForbiddenError("host_required", "Only the club's host may do this")
    return membership.club


def select_clubs() -> QuerySet[Club]:
    return Club.objects.select_related("cover").defer("search_key", "search_bigrams")


def select_discoverable_clubs(viewer: User) -> QuerySet[Club]:
    """Returns the clubs that `viewer` may find and join."""
    clubs = select_clubs().filter(is_hidden=False, archived_at=None)
    return exclude_blocked(clubs, viewer, user_field="host")


def get_visible_club(viewer: User, club_id: UUID) -> Club:
    """Returns a club whose Info `viewer` may see: one they belong to or may discover."""
    joined_club = select_clubs().filter(id=club_id, memberships__user=viewer).first()
    return joined_club or get_first_or_404(
        select_discoverable_clubs(viewer).filter(id=club_id), "Club"
    )


def list_joined_clubs(viewer: User) -> list[Club]:
    """Returns `viewer`'s clubs: those they host, then the most recently joined."""
    clubs = select_clubs().filter(memberships__user=viewer)
    return list(clubs.order_by("memberships__role", "-memberships__joined_at"))


def get_roles_by_club_id(viewer: User) -> dict[UUID, str]:
    return dict(ClubMember.objects.filter(user=viewer).values_list("club_id", "role"))


def select_roster(club: Club) -> QuerySet[ClubMember]:
    """Returns every membership. It ignores blocks, so that none keeps the host from managing."""
    return ClubMember.objects.filter(club=club).select_related("user__photo")


def select_visible_members(viewer: User, club: Club) -> QuerySet[ClubMember]:
    return exclude_blocked(select_roster(club), viewer, user_field="user")


def select_removals(club: Club) -> QuerySet[ClubRemoval]:
    return ClubRemoval.objects.filter(club=club).select_related("user__photo")


def is_removed(user: User, club: Club) -> bool:
    return ClubRemoval.objects.filter(club=club, user=user).exists()
