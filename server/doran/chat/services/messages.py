from uuid import UUID

from django.db import transaction

from doran.accounts.models import User
from doran.chat.events import publish_message, publish_read_mark
from doran.chat.models import ChannelKind, ChannelMember, Message, MessageKind
from doran.chat.scam_warnings import detect_scam_warning
from doran.chat.selectors import get_channel_membership
from doran.chat.services.channels import lock_channel
from doran.core.errors import ConflictError, IdConflictError
from doran.uploads.models import MediaKind
from doran.uploads.selectors import get_own_media

MEDIA_KINDS = {MessageKind.PHOTO: MediaKind.PHOTO, MessageKind.VOICE: MediaKind.AUDIO}


@transaction.atomic
def send_message(
    *,
    sender: User,
    message_id: UUID,
    channel_id: UUID,
    kind: MessageKind,
    body: str = "",
    media_id: UUID | None = None,
) -> Message:
    """Stores a message and publishes it after the commit. A retry returns the stored message."""
    # The lock comes first, so the membership cannot change between its check and the commit.
    channel = lock_channel(channel_id)
    get_channel_membership(sender, channel_id)
    if stored_message := Message.objects.filter(id=message_id).first():
        if (stored_message.sender_id, stored_message.channel_id) != (sender.id, channel_id):
            raise IdConflictError("Message", message_id)
        return stored_message
    if channel.is_closed:
        raise ConflictError("chat_closed", f"Chat {channel_id} has ended")

    message = Message.objects.create(
        id=message_id,
        channel=channel,
        sequence=channel.last_sequence + 1,
        sender=sender,
        kind=kind,
        body=body,
        media=get_own_media(sender, media_id, kind=MEDIA_KINDS[kind]) if media_id else None,
        scam_warning=detect_scam_warning(body) if channel.kind == ChannelKind.MATCH else "",
    )
    channel.last_sequence = message.sequence
    channel.last_activity_at = message.created_at
    channel.save(update_fields=["last_sequence", "last_activity_at"])
    publish_message(message, sender=sender)
    return message


@transaction.atomic
def mark_chat_read(*, user: User, channel_id: UUID, sequence: int) -> None:
    """Moves `user`'s read mark forward to `sequence`, at most to the last message."""
    membership = get_channel_membership(user, channel_id)
    sequence = min(sequence, membership.channel.last_sequence)
    earlier_marks = ChannelMember.objects.filter(id=membership.id, read_sequence__lt=sequence)
    if earlier_marks.update(read_sequence=sequence):
        publish_read_mark(membership, sequence=sequence)
