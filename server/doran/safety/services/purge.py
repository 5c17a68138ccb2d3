"""Deletes what `delete_account` leaves: the emptied `User` row, and chats without members."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from doran.accounts.models import User, UserStatus
from doran.chat.models import Channel, ChannelKind, Message
from doran.matching.models import Match
from doran.safety.models import AccountDeletion
from doran.safety.services.deletion import delete_member_data
from doran.uploads.services import release_media

# Leaves two days for a late or failed run before the 30 days of the privacy notice end.
PURGE_DELAY = timedelta(days=28)


def list_purgeable_user_ids() -> list[UUID]:
    deletions = AccountDeletion.objects.filter(user__deleted_at__lt=timezone.now() - PURGE_DELAY)
    return list(deletions.values_list("user_id", flat=True))


@transaction.atomic
def purge_account(*, user_id: UUID) -> None:
    for user in User.objects.select_for_update().filter(id=user_id, status=UserStatus.DELETED):
        # An upload, notice or card that was being stored during the deletion may be left.
        delete_member_data(user)
        user.audit_records.update(note="")
        user.delete()


@transaction.atomic
def delete_abandoned_chats() -> None:
    """Deletes the chats of deleted matches once the remaining member has left them too."""
    channels = Channel.objects.filter(kind=ChannelKind.MATCH, members=None).exclude(
        id__in=Match.objects.values("channel")
    )
    messages = Message.objects.filter(channel__in=channels)
    release_media(media_ids=messages.values_list("media_id", flat=True))
    channels.delete()
