from uuid import UUID

from django.db.models import QuerySet

from doran.accounts.models import User
from doran.accounts.selectors import exclude_blocked
from doran.clubs.models import Club, ClubMember, ClubRemoval
from doran.core.errors import ForbiddenError
from doran.core.selectors import (
    find_first,
    get_first_or_404,
    load_only,
    prefix_fields,
    require_row,
)
from doran.profiles.selectors import MEMBER_FIELDS
from doran.uploads.selectors import PHOTO_FIELDS

# The host first ("host" sorts before "member"), then by seniority.
MEMBER_ORDERING = ("role", "joined_at", "id")
# What `ClubSummarySerializer` reads.
CLUB_SUMMARY_FIELDS = (
    *("name", "category", "description", "neighborhood_name", "lat", "lng"),
    *("member_count", "member_limit", *prefix_fields("cover", PHOTO_FIELDS)),
)


def select_membership(viewer: User, club_id: UUID) -> QuerySet[ClubMember]:
    """Returns at most one row, which authorizes all that only members see."""
    return ClubMember.objects.filter(user=viewer, club_id=club_id)


def get_membership(viewer: User, club_id: UUID) -> ClubMember:
    """Returns `viewer`'s membership with its club."""
    memberships = select_membership(viewer, club_id).select_related("club")
    return get_first_or_404(memberships.defer("club__search_key", "club__search_bigrams"), "Club")


def require_membership(viewer: User, club_id: UUID) -> None:
    require_row(select_membership(viewer, club_id), "Club")


def require_host(membership: ClubMember) -> Club:
    """Returns the club of `membership`, which must be the host's."""
    if not membership.is_host:
        raise ForbiddenError("host_required", "Only the club's host may do this")
    return membership.club


def exclude_undiscoverable_clubs(clubs: QuerySet[Club], viewer: User) -> QuerySet[Club]:
    """Keeps the clubs that `viewer` may find and join."""
    open_clubs = clubs.filter(is_hidden=False, archived_at=None)
    return exclude_blocked(open_clubs, viewer, user_field="host")


def get_visible_club(viewer: User, club_id: UUID) -> Club:
    """Returns a club whose Info `viewer` may see: one they belong to or may discover."""
    clubs = Club.objects.filter(id=club_id).select_related("cover")
    clubs = clubs.defer("search_key", "search_bigrams")
    joined_club = find_first(clubs.filter(memberships__user=viewer))
    return joined_club or get_first_or_404(exclude_undiscoverable_clubs(clubs, viewer), "Club")


def list_joined_clubs(viewer: User) -> list[Club]:
    """Returns `viewer`'s clubs: those they host, then the most recently joined."""
    clubs = load_only(Club.objects.filter(memberships__user=viewer), *CLUB_SUMMARY_FIELDS)
    return list(clubs.order_by("memberships__role", "-memberships__joined_at"))


def get_roles_by_club_id(viewer: User) -> dict[UUID, str]:
    return dict(ClubMember.objects.filter(user=viewer).values_list("club_id", "role"))


def select_roster(club: Club) -> QuerySet[ClubMember]:
    """Returns every membership. It ignores blocks, so that none keeps the host from managing."""
    memberships = ClubMember.objects.filter(club=club)
    return load_only(memberships, "role", "joined_at", *prefix_fields("user", MEMBER_FIELDS))


def select_visible_members(viewer: User, club: Club) -> QuerySet[ClubMember]:
    return exclude_blocked(select_roster(club), viewer, user_field="user")


def select_removals(club: Club) -> QuerySet[ClubRemoval]:
    removals = ClubRemoval.objects.filter(club=club)
    return load_only(removals, "created_at", *prefix_fields("user", MEMBER_FIELDS))


def is_removed(user: User, club: Club) -> bool:
    return ClubRemoval.objects.filter(club=club, user=user).exists()
