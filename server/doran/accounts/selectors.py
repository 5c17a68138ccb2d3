"""Reads of members, and the one visibility filter that every list of members' content uses."""

from typing import Any
from uuid import UUID

from django.db.models import F, Lookup, QuerySet

from doran.accounts.models import Block, User, UserStatus
from doran.core.models import Row
from doran.core.selectors import get_first_or_404


class IsNotBlockedBy(Lookup):
    """True unless the member id `rhs` has blocked the member in the column `lhs`. Null passes.

    It is SQL because a read has up to four block filters, and ORM subqueries are slow to build.
    """

    prepare_rhs = False
    subqueries = [f"SELECT blocked_id FROM {Block._meta.db_table} WHERE blocker_id = %s"]

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        column, column_parameters = compiler.compile(self.lhs)
        sql = f"({column} IN ({' UNION ALL '.join(self.subqueries)})) IS NOT TRUE"
        return sql, (*column_parameters, *[self.rhs] * len(self.subqueries))


class HasNoBlockWith(IsNotBlockedBy):
    """`IsNotBlockedBy` in both directions."""

    subqueries = [
        *IsNotBlockedBy.subqueries,
        f"SELECT blocker_id FROM {Block._meta.db_table} WHERE blocked_id = %s",
    ]


def exclude_blocked(queryset: QuerySet[Row], viewer: User, *, user_field: str) -> QuerySet[Row]:
    """Drops the rows whose `user_field` is blocked in either direction. Null stays visible."""
    return queryset.filter(HasNoBlockWith(F(user_field), viewer.id))


def exclude_undiscoverable(
    queryset: QuerySet[Row], viewer: User, *, user_field: str
) -> QuerySet[Row]:
    """Keeps the rows whose `user_field` may appear in `viewer`'s recommendations and Hearts."""
    prefix = "" if user_field == "id" else f"{user_field}__"
    discoverable = {f"{prefix}status": UserStatus.ACTIVE, f"{prefix}is_hidden": False}
    return exclude_blocked(queryset.filter(**discoverable), viewer, user_field=user_field)


def select_visible_users(viewer: User) -> QuerySet[User]:
    """Returns the active members with no block between them and `viewer`."""
    return exclude_blocked(User.objects.filter(status=UserStatus.ACTIVE), viewer, user_field="id")


def get_named_member(user_id: UUID) -> User:
    """Returns a member whom others can have met. New and deleted accounts have no nickname."""
    users = User.objects.filter(id=user_id).exclude(nickname="")
    return get_first_or_404(users.select_related("photo"), "User")
