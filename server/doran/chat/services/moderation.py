"""What blocking, moderation and account deletion do to chats."""

from django.db import transaction
from django.db.models import QuerySet

from doran.accounts.models import User
from doran.chat.models import Channel, ChannelKind, ChannelMember, Message
from doran.chat.services.channels import close_channel, remove_channel_member
from doran.notifications.events import publish_event
from doran.uploads.services import release_media


@transaction.atomic
def remove_message(*, message: Message) -> None:
    """Erases the content of `message`. Members see that a message was removed."""
    erase_content(Message.objects.filter(id=message.id))
    publish_history_change(message.channel)


def refresh_shared_chats(*, blocker: User, blocked: User) -> None:
    """Makes `blocker`'s devices reload the chats shared with `blocked`, after a block or unblock.

    Delivery needs no call, since every message looks up its recipients.
    """
    for channel in Channel.objects.filter(members__user=blocker).filter(members__user=blocked):
        publish_history_change(channel, user=blocker)


@transaction.atomic
def delete_chat_data(*, user: User) -> None:
    """Erases `user`'s photos and voice messages, unsigns their texts and ends their match chats."""
    # Memberships go first: removing one waits for a message that is being stored.
    for channel in Channel.objects.filter(members__user=user).order_by("id"):
        remove_channel_member(channel=channel, user=user)
        if channel.kind == ChannelKind.MATCH:
            close_channel(channel=channel)
    ChannelMember.objects.filter(partner=user).update(partner=None)
    messages = Message.objects.filter(sender=user)
    for channel in Channel.objects.filter(id__in=messages.values("channel_id")):
        publish_history_change(channel)
    erase_content(messages.exclude(media=None))
    messages.update(sender=None)


def erase_content(messages: QuerySet[Message]) -> None:
    release_media(media_ids=messages.values_list("media_id", flat=True))
    messages.update(is_removed=True, body="", media=None, scam_warning="")


def publish_history_change(channel: Channel, *, user: User | None = None) -> None:
    """Tells `user`, or else every member, that messages they have already loaded are stale."""
    publish_event(
        user_ids=[user.id] if user else channel.members.values_list("user_id", flat=True),
        event_type="history.changed",
        payload={"channelId": str(channel.id)},
    )
