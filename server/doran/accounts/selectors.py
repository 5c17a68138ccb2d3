"""Reads of members, and the one visibility filter that every list of members' content uses."""

from uuid import UUID

from django.db.models import QuerySet
from django.db.models.expressions import RawSQL

from doran.accounts.models import Block, User, UserStatus
from doran.core.models import Row
from doran.core.selectors import get_first_or_404

# Some reads apply this four times, and the ORM takes longer to build it than PostgreSQL to run it.
BLOCKED_USER_IDS_SQL = (
    f"SELECT blocked_id FROM {Block._meta.db_table} WHERE blocker_id = %s "
    f"UNION ALL SELECT blocker_id FROM {Block._meta.db_table} WHERE blocked_id = %s"
)


def select_blocked_user_ids(viewer: User) -> RawSQL:
    """Returns a subquery of the members whom `viewer` blocked and of those who blocked `viewer`."""
    return RawSQL(BLOCKED_USER_IDS_SQL, [viewer.id, viewer.id])


def exclude_blocked(queryset: QuerySet[Row], viewer: User, *, user_field: str) -> QuerySet[Row]:
    """Drops the rows whose `user_field` is blocked in either direction. Null stays visible."""
    return queryset.exclude(**{f"{user_field}__in": select_blocked_user_ids(viewer)})


def exclude_undiscoverable(
    queryset: QuerySet[Row], viewer: User, *, user_field: str
) -> QuerySet[Row]:
    """Keeps the rows whose `user_field` may appear in `viewer`'s recommendations and Hearts."""
    prefix = "" if user_field == "id" else f"{user_field}__"
    discoverable = {f"{prefix}status": UserStatus.ACTIVE, f"{prefix}is_hidden": False}
    return exclude_blocked(queryset.filter(**discoverable), viewer, user_field=user_field)


def get_visible_user(viewer: User, user_id: UUID) -> User:
    """Returns an active member with no block between them and `viewer`."""
    users = User.objects.filter(id=user_id, status=UserStatus.ACTIVE).select_related("photo")
    return get_first_or_404(exclude_blocked(users, viewer, user_field="id"), "User")


def get_named_member(user_id: UUID) -> User:
    """Returns a member whom others can have met. New and deleted accounts have no nickname."""
    users = User.objects.filter(id=user_id).exclude(nickname="")
    return get_first_or_404(users.select_related("photo"), "User")
