import uuid
from collections.abc import Sequence
from typing import Any

from dev.seed.chats import send_lines
from doran.accounts.models import User
from doran.chat import services
from doran.chat.models import Channel, Message, MessageKind
from doran.notifications.models import NoticeKind
from doran.notifications.services import send_notice


def send_messages(*, channel_id: str, lines: Sequence[Sequence[Any]], hours_ago: float = 0) -> None:
    """Sends each `[sender id, content]` of lines; see dev/seed/chats.yaml for the content."""
    senders_and_contents = [(User.objects.get(id=user_id), content) for user_id, content in lines]
    send_lines(Channel.objects.get(id=channel_id), senders_and_contents, hours_ago=hours_ago)


def fill_history(*, channel_id: str, sender_id: str, count: int) -> None:
    """Stores the texts "Message 1" to "Message <count>" in an empty chat, without publishing."""
    Message.objects.bulk_create(
        Message(
            channel_id=channel_id,
            sender_id=sender_id,
            sequence=sequence,
            kind=MessageKind.TEXT,
            body=f"Message {sequence}",
        )
        for sequence in range(1, count + 1)
    )
    Channel.objects.filter(id=channel_id).update(last_sequence=count)


def remove_message(*, channel_id: str, sequence: int) -> None:
    services.remove_message(message=Message.objects.get(channel_id=channel_id, sequence=sequence))


def send_notices(*, recipient_id: str, actor_id: str, kinds: Sequence[str], title: str) -> None:
    """Sends one notice of each of kinds, about subjects that do not exist."""
    for kind in kinds:
        send_notice(
            recipient_ids=[uuid.UUID(recipient_id)],
            kind=NoticeKind(kind),
            subject_id=uuid.uuid4(),
            subject_title=title,
            actor=User.objects.get(id=actor_id),
        )
