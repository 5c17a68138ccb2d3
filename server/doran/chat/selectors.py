"""Reads and access checks of chats, shared by the REST views and the socket."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, OuterRef, Q, QuerySet, Subquery, Sum, TextField
from django.db.models.functions import Cast

from doran.accounts.models import User, UserStatus
from doran.accounts.selectors import HasNoBlockWith, IsNotBlockedBy, exclude_blocked
from doran.chat.models import Channel, ChannelKind, ChannelMember, Message
from doran.core.pagination import build_keyset_filter, get_page
from doran.core.selectors import SubqueryCount, get_first_or_404, load_only, prefix_fields
from doran.profiles.selectors import MEMBER_FIELDS
from doran.uploads.selectors import AUDIO_FIELDS, PHOTO_FIELDS

CHAT_PAGE_SIZE = 50
CHAT_ORDERING = ("-last_activity_at", "-id")
MESSAGE_PAGE_SIZE = 30
# Counting stops here; the app shows "99+".
MAX_UNREAD_COUNT = 100

MESSAGE_CONTENT_FIELDS = ("sequence", "kind", "body", "is_removed", "created_at")
MESSAGE_FIELDS = (
    *(*MESSAGE_CONTENT_FIELDS, "channel", "scam_warning"),
    *prefix_fields("sender", MEMBER_FIELDS),
    *prefix_fields("media", (*PHOTO_FIELDS, *AUDIO_FIELDS)),
)
CHANNEL_FIELDS = (
    *("kind", "subject_id", "title", "club_category", "shared_keywords", "is_closed"),
    *("last_activity_at", *prefix_fields("cover", PHOTO_FIELDS)),
)
CHAT_FIELDS = (
    "read_sequence",
    *prefix_fields("channel", CHANNEL_FIELDS),
    *prefix_fields("partner", MEMBER_FIELDS),
)


@dataclass(frozen=True)
class Chat:
    """A channel as one member sees it."""

    channel: Channel
    partner: User | None
    read_sequence: int
    partner_read_sequence: int
    unread_count: int
    last_message: Message | None


@dataclass(frozen=True)
class ChatPage:
    results: list[Chat]
    next_cursor: str | None
    later_unread_count: int


@dataclass(frozen=True)
class MessageRange:
    results: list[Message]
    has_more: bool
    last_sequence: int


def select_memberships(viewer: User) -> QuerySet[ChannelMember]:
    """Returns `viewer`'s memberships, without the match chats of members whom they blocked."""
    return ChannelMember.objects.filter(IsNotBlockedBy(F("partner"), viewer.id), user=viewer)


def get_channel_membership(viewer: User, channel_id: UUID) -> ChannelMember:
    memberships = select_memberships(viewer).filter(channel_id=channel_id)
    return get_first_or_404(memberships.select_related("channel"), "Chat")


def list_open_channel_ids(user_id: UUID) -> list[UUID]:
    memberships = ChannelMember.objects.filter(user_id=user_id, channel__is_closed=False)
    return list(memberships.values_list("channel_id", flat=True))


def select_unblocked_messages(viewer: User) -> QuerySet[Message]:
    """Applies blocks to club chats.

    A match chat disappears for the blocker. For the blocked member it looks like any ended match,
    since missing messages would reveal the block.
    """
    is_unblocked = Q(HasNoBlockWith(F("sender"), viewer.id))
    return Message.objects.filter(is_unblocked | Q(channel__kind=ChannelKind.MATCH))


def list_messages(
    viewer: User, channel_id: UUID, *, before: int | None = None, after: int | None = None
) -> MessageRange:
    """Returns one page in ascending order: the oldest after `after`, else the newest."""
    membership = get_channel_membership(viewer, channel_id)
    last_sequence = membership.channel.last_sequence
    messages = select_unblocked_messages(viewer).filter(
        channel_id=channel_id,
        sequence__gt=max(membership.joined_sequence, after or 0),
        sequence__lt=last_sequence + 1 if before is None else before,
    )
    messages = load_only(messages, *MESSAGE_FIELDS)
    rows = list(
        messages.order_by("-sequence" if after is None else "sequence")[: MESSAGE_PAGE_SIZE + 1]
    )
    return MessageRange(
        results=sorted(rows[:MESSAGE_PAGE_SIZE], key=lambda message: message.sequence),
        has_more=len(rows) > MESSAGE_PAGE_SIZE,
        last_sequence=last_sequence,
    )


def annotate_activity(
    memberships: QuerySet[ChannelMember], viewer: User, *, messages: QuerySet[Message]
) -> QuerySet[ChannelMember]:
    """Adds `last_message_id` and `unread_count`, among the `messages` that `viewer` may see."""
    messages = messages.filter(channel=OuterRef("channel"))
    joined_messages = messages.filter(sequence__gt=OuterRef("joined_sequence"))
    unread_messages = messages.filter(sequence__gt=OuterRef("read_sequence")).exclude(sender=viewer)
    return memberships.annotate(
        last_message_id=Subquery(joined_messages.order_by("-sequence").values("id")[:1]),
        unread_count=SubqueryCount(unread_messages.values("id")[:MAX_UNREAD_COUNT]),
    )


def get_last_messages(rows: list) -> dict[UUID, Message]:
    """Returns the messages that rows of `annotate_activity` name in `last_message_id`."""
    messages = load_only(Message.objects.all(), *MESSAGE_CONTENT_FIELDS, "sender__nickname")
    return messages.in_bulk([row.last_message_id for row in rows if row.last_message_id])


def select_chat_rows(viewer: User) -> QuerySet[ChannelMember]:
    memberships = load_only(select_memberships(viewer), *CHAT_FIELDS)
    partner_memberships = ChannelMember.objects.filter(
        channel=OuterRef("channel"), user=OuterRef("partner")
    )
    rows = annotate_activity(memberships, viewer, messages=select_unblocked_messages(viewer))
    return rows.annotate(
        last_activity_at=F("channel__last_activity_at"),
        partner_read_sequence=Subquery(partner_memberships.values("read_sequence")),
    )


def build_chats(rows: list) -> list[Chat]:
    """Turns rows of `select_chat_rows` into chats, with one query for their last messages."""
    last_messages = get_last_messages(rows)
    return [
        Chat(
            channel=row.channel,
            partner=row.partner,
            read_sequence=row.read_sequence,
            partner_read_sequence=row.partner_read_sequence or 0,
            unread_count=row.unread_count,
            last_message=last_messages.get(row.last_message_id),
        )
        for row in rows
    ]


def get_chat_page(viewer: User, *, cursor: str | None = None) -> ChatPage:
    """Returns the chats with the latest activity first."""
    page = get_page(
        select_chat_rows(viewer),
        cursor=cursor,
        ordering=CHAT_ORDERING,
        page_size=CHAT_PAGE_SIZE,
    )
    later_count = count_later_unread(viewer, page.results[-1]) if page.next_cursor else 0
    return ChatPage(build_chats(page.results), page.next_cursor, later_count)


def count_later_unread(viewer: User, last_row: ChannelMember) -> int:
    """Returns the number of unread messages in the chats that follow `last_row` in the list."""
    is_later = build_keyset_filter(CHAT_ORDERING, [last_row.channel.last_activity_at, last_row.id])
    rows = select_chat_rows(viewer).filter(is_later, channel__last_sequence__gt=F("read_sequence"))
    return rows.aggregate(total=Sum("unread_count"))["total"] or 0


def get_chat(viewer: User, channel_id: UUID) -> Chat:
    row = get_first_or_404(select_chat_rows(viewer).filter(channel_id=channel_id), "Chat")
    return build_chats([row])[0]


def get_recipient_switches(channel: Channel, sender: User) -> dict[str, bool]:
    """Returns who may receive a message from `sender` now, with each one's notice switch."""
    members = ChannelMember.objects.filter(channel=channel, user__status=UserStatus.ACTIVE)
    recipients = exclude_blocked(members, sender, user_field="user")
    # The cast saves parsing up to 300 UUIDs only to format them again.
    return dict(recipients.values_list(Cast("user_id", TextField()), "user__notify_messages"))
