"""Reads and access checks of chats, shared by the REST views and the socket."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import (
    Exists,
    F,
    IntegerField,
    OuterRef,
    Prefetch,
    QuerySet,
    Subquery,
    Sum,
    TextField,
)
from django.db.models.functions import Cast

from doran.accounts.models import Block, User, UserStatus
from doran.accounts.selectors import exclude_blocked, select_blocked_user_ids
from doran.chat.models import Channel, ChannelKind, ChannelMember, Message
from doran.core.errors import NotFoundError
from doran.core.pagination import build_keyset_filter, get_page
from doran.core.selectors import get_first_or_404

CHAT_PAGE_SIZE = 50
CHAT_ORDERING = ("-last_activity_at", "-id")
MESSAGE_PAGE_SIZE = 30
# Counting stops here; the app shows "99+".
MAX_UNREAD_COUNT = 100


class SubqueryCount(Subquery):
    template = "(SELECT count(*) FROM (%(subquery)s) counted_rows)"
    output_field = IntegerField()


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
    partner_blocks = Block.objects.filter(blocker=viewer, blocked=OuterRef("partner"))
    return ChannelMember.objects.filter(~Exists(partner_blocks), user=viewer)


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
    # Most members have no block, and then the subqueries of the chat list need no join.
    blocked_users = User.objects.filter(id__in=select_blocked_user_ids(viewer))
    if blocked_ids := list(blocked_users.values_list("id", flat=True)):
        return Message.objects.exclude(channel__kind=ChannelKind.CLUB, sender__in=blocked_ids)
    return Message.objects.all()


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
    senders = Prefetch("sender", User.objects.select_related("photo"))
    messages = messages.select_related("media").prefetch_related(senders)
    rows = list(
        messages.order_by("-sequence" if after is None else "sequence")[: MESSAGE_PAGE_SIZE + 1]
    )
    return MessageRange(
        results=sorted(rows[:MESSAGE_PAGE_SIZE], key=lambda message: message.sequence),
        has_more=len(rows) > MESSAGE_PAGE_SIZE,
        last_sequence=last_sequence,
    )


def select_chat_rows(viewer: User) -> QuerySet[ChannelMember]:
    messages = select_unblocked_messages(viewer).filter(channel=OuterRef("channel"))
    visible_messages = messages.filter(sequence__gt=OuterRef("joined_sequence"))
    unread_messages = messages.filter(sequence__gt=OuterRef("read_sequence")).exclude(sender=viewer)
    partner_memberships = ChannelMember.objects.filter(
        channel=OuterRef("channel"), user=OuterRef("partner")
    )
    return (
        select_memberships(viewer)
        .select_related("channel__cover", "partner__photo")
        .annotate(
            last_activity_at=F("channel__last_activity_at"),
            last_message_id=Subquery(visible_messages.order_by("-sequence").values("id")[:1]),
            unread_count=SubqueryCount(unread_messages.values("id")[:MAX_UNREAD_COUNT]),
            partner_read_sequence=Subquery(partner_memberships.values("read_sequence")),
        )
    )


def build_chats(rows: list[ChannelMember]) -> list[Chat]:
    """Turns rows of `select_chat_rows` into chats, with one query for their last messages."""
    annotations = [vars(row) for row in rows]
    message_ids = [values["last_message_id"] for values in annotations]
    last_messages = Message.objects.select_related("sender").in_bulk(message_ids)
    return [
        Chat(
            channel=row.channel,
            partner=row.partner,
            read_sequence=row.read_sequence,
            partner_read_sequence=values["partner_read_sequence"] or 0,
            unread_count=values["unread_count"],
            last_message=last_messages.get(values["last_message_id"]),
        )
        for row, values in zip(rows, annotations, strict=True)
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


def get_chats(viewer: User, channel_ids: Iterable[UUID]) -> dict[UUID, Chat]:
    """Returns those of `channel_ids` that `viewer` is in, with last message and unread count."""
    rows = select_chat_rows(viewer).filter(channel_id__in=list(channel_ids))
    return {chat.channel.id: chat for chat in build_chats(list(rows))}


def get_chat(viewer: User, channel_id: UUID) -> Chat:
    chat = get_chats(viewer, [channel_id]).get(channel_id)
    if chat is None:
        raise NotFoundError("Chat")
    return chat


def get_recipient_switches(channel: Channel, sender: User) -> dict[str, bool]:
    """Returns who may receive a message from `sender` now, with each one's notice switch."""
    members = ChannelMember.objects.filter(channel=channel, user__status=UserStatus.ACTIVE)
    recipients = exclude_blocked(members, sender, user_field="user")
    # The cast saves parsing up to 300 UUIDs only to format them again.
    return dict(recipients.values_list(Cast("user_id", TextField()), "user__notify_messages"))
