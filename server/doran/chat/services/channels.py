"""The life of a channel and its membership, driven by the matching and clubs apps."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from django.db import transaction

from doran.accounts.models import User
from doran.chat.events import publish_chat_change
from doran.chat.models import Channel, ChannelKind, ChannelMember
from doran.chat.selectors import get_channel_membership
from doran.core.errors import ConflictError
from doran.core.selectors import get_first_or_404
from doran.uploads.models import Media
from doran.uploads.services import release_media


@transaction.atomic
def create_channel(
    *,
    kind: ChannelKind,
    subject_id: UUID,
    members: Sequence[User] = (),
    title: str = "",
    club_category: str = "",
    cover: Media | None = None,
    shared_keywords: Sequence[Mapping[str, str]] = (),
) -> Channel:
    """Creates the channel of the match or club `subject_id`.

    A match passes its two `members` and its `shared_keywords` as `{id, label_ko, label_en}`.
    """
    channel = Channel.objects.create(
        kind=kind,
        subject_id=subject_id,
        title=title,
        club_category=club_category,
        cover=cover,
        shared_keywords=[dict(keyword) for keyword in shared_keywords],
    )
    partners = reversed(members) if kind == ChannelKind.MATCH else [None] * len(members)
    ChannelMember.objects.bulk_create(
        ChannelMember(channel=channel, user=user, partner=partner)
        for user, partner in zip(members, partners, strict=True)
    )
    publish_to_members(channel)
    return channel


@transaction.atomic
def update_channel(
    *, channel: Channel, title: str, club_category: str, cover: Media | None
) -> None:
    stored_channel = lock_channel(channel.id)
    stored_values = (stored_channel.title, stored_channel.club_category, stored_channel.cover)
    if stored_values == (title, club_category, cover):
        return
    release_media(media_ids=[stored_channel.cover_id])
    channel.title, channel.club_category, channel.cover = title, club_category, cover
    channel.save(update_fields=["title", "club_category", "cover"])
    publish_to_members(channel)


@transaction.atomic
def add_channel_member(*, channel: Channel, user: User) -> None:
    """Adds `user` to a club's channel. They see the messages sent from now on."""
    sequence = lock_channel(channel.id).last_sequence
    ChannelMember.objects.get_or_create(
        channel=channel,
        user=user,
        defaults={"joined_sequence": sequence, "read_sequence": sequence},
    )
    publish_chat_change(channel_id=channel.id, user_ids=[user.id], is_member=True)


@transaction.atomic
def remove_channel_member(*, channel: Channel, user: User) -> None:
    """Takes the chat away from `user`. The last member to go takes the messages with them."""
    lock_channel(channel.id)
    channel.members.filter(user=user).delete()
    publish_chat_change(channel_id=channel.id, user_ids=[user.id], is_member=False)
    if not channel.members.exists():
        release_media(media_ids=channel.messages.values_list("media_id", flat=True))
        channel.messages.all().delete()


@transaction.atomic
def close_channel(*, channel: Channel) -> None:
    """Refuses further messages. The members who remain see the history and that it has ended."""
    channel.is_closed = True
    channel.save(update_fields=["is_closed"])
    publish_to_members(channel)


@transaction.atomic
def dismiss_chat(*, user: User, channel_id: UUID) -> None:
    """Removes an ended chat from `user`'s list."""
    channel = get_channel_membership(user, channel_id).channel
    if not channel.is_closed:
        raise ConflictError("chat_open", "End the match or leave the club to leave an open chat")
    remove_channel_member(channel=channel, user=user)


def lock_channel(channel_id: UUID) -> Channel:
    """Serializes a channel's messages and membership changes until the transaction ends."""
    return get_first_or_404(
        Channel.objects.select_for_update(no_key=True).filter(id=channel_id), "Chat"
    )


def publish_to_members(channel: Channel) -> None:
    user_ids = channel.members.values_list("user_id", flat=True)
    publish_chat_change(channel_id=channel.id, user_ids=user_ids, is_member=True)
