"""Row locks on members. A transaction takes them before any other lock."""

from uuid import UUID

from doran.accounts.models import User, UserStatus
from doran.core.errors import NotFoundError


def lock_members(*user_ids: UUID) -> dict[UUID, User]:
    """Locks the rows of `user_ids` until the transaction ends, and returns them by id.

    The fixed order keeps two members who like each other at the same instant from deadlocking.
    """
    return User.objects.select_for_update(no_key=True).order_by("id").in_bulk(user_ids)


def lock_caller(user: User, *other_user_ids: UUID) -> User:
    """Locks `user` and `other_user_ids`, and returns `user` as it is under that lock.

    Raises `NotFoundError` if the account was deleted after the request was authenticated.
    """
    user = lock_members(user.id, *other_user_ids)[user.id]
    if user.status == UserStatus.DELETED:
        raise NotFoundError("User")
    return user
