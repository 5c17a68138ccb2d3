from uuid import UUID

from doran.accounts.models import User


def lock_members(*user_ids: UUID) -> None:
    """Serializes matching writes for `user_ids` until the transaction ends.

    The fixed order keeps two members who like each other at the same instant from deadlocking.
    """
    users = User.objects.filter(id__in=user_ids).order_by("id").select_for_update(no_key=True)
    list(users.values_list("id"))
