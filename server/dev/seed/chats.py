"""Conversations in the seeded matches and clubs."""

import uuid
from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.seed.files import create_illustration_media, create_voice_media, load_seed_data
from dev.seed.members import get_member
from doran.accounts.models import User
from doran.chat.models import Channel, Message, MessageKind
from doran.chat.services import send_message

LINE_INTERVAL = timedelta(minutes=2)


def seed_chats() -> None:
    for row in load_seed_data("chats"):
        channel = find_channel(row)
        lines = [(get_member(nickname), content) for nickname, content in row["lines"]]
        send_lines(channel, lines, hours_ago=row["hours_ago"])
        channel.members.update(read_sequence=len(lines) - row.get("unread", 0))


def find_channel(row: dict[str, Any]) -> Channel:
    if "club" in row:
        return Channel.objects.get(title=row["club"])
    nickname, partner_nickname = row["pair"]
    return Channel.objects.get(
        members__user__nickname=nickname, members__partner__nickname=partner_nickname
    )


def send_lines(channel: Channel, lines: Sequence[tuple[User, Any]], *, hours_ago: float) -> None:
    """Sends each `(sender, content)`, dated so that the last one is `hours_ago` old."""
    last_time = timezone.now() - timedelta(hours=hours_ago)
    for index, (sender, content) in enumerate(lines, start=1):
        message = send_message(
            sender=sender,
            message_id=uuid.uuid4(),
            channel_id=channel.id,
            **build_message_fields(sender, content),
        )
        sent_at = last_time - (len(lines) - index) * LINE_INTERVAL
        Message.objects.filter(id=message.id).update(created_at=sent_at)
    Channel.objects.filter(id=channel.id).update(last_activity_at=last_time)


def build_message_fields(sender: User, content: str | dict[str, str]) -> dict[str, Any]:
    if isinstance(content, str):
        return {"kind": MessageKind.TEXT, "body": content}
    if "photo" in content:
        photo = create_illustration_media(sender, content["photo"])
        return {"kind": MessageKind.PHOTO, "media_id": photo.id}
    return {"kind": MessageKind.VOICE, "media_id": create_voice_media(sender, content["voice"]).id}
