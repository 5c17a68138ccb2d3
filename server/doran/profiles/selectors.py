from collections.abc import Iterable
from uuid import UUID

from doran.accounts.models import User
from doran.core.selectors import load_only, prefix_fields
from doran.uploads.selectors import PHOTO_FIELDS

# What `MemberSerializer` reads.
MEMBER_FIELDS = (
    *("nickname", "gender", "birth_year", "neighborhood_name"),
    *prefix_fields("photo", PHOTO_FIELDS),
)


def get_members_by_id(user_ids: Iterable[UUID]) -> dict[UUID, User]:
    """Returns members for display. The caller has applied blocks to `user_ids`."""
    return load_only(User.objects.all(), *MEMBER_FIELDS).in_bulk(set(user_ids))
