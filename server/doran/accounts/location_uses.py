"""The record of location use that Korea's Location Information Act requires.

A stored device position serves every distance from or to its member until it is replaced, so one
row covers that whole period. Callers hold the member's lock.
"""

from django.utils import timezone

from doran.accounts.models import LocationUse, User


def start_location_use(*, user: User) -> None:
    """Records that a device position of `user` was received, which replaces any earlier one."""
    end_location_use(user=user)
    LocationUse.objects.create(user=user)


def end_location_use(*, user: User) -> None:
    """Records that the device position of `user`, if there was one, is no longer stored."""
    user.location_uses.filter(ended_at=None).update(ended_at=timezone.now())
