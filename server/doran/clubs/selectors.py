from uuid import UUID

from doran.accounts.models import User
from doran.clubs.models import ClubMember
from doran.core.errors import NotFoundError


def get_membership(viewer: User, club_id: UUID) -> ClubMember:
    """Returns `viewer`'s membership with its club. It authorizes all that only members see."""
    memberships = ClubMember.objects.filter(user=viewer, club_id=club_id)
    membership = (
        memberships.select_related("club").defer("club__search_key", "club__search_bigrams").first()
    )
    if membership is None:
        raise NotFoundError("Club")
    return membership
