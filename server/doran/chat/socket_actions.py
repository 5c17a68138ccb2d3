"""The blocking work behind a socket. `ChatConsumer` runs it outside the event loop."""

import time
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.cache import cache

from doran.accounts.models import User, UserStatus
from doran.chat.event_serializers import MessageSendSerializer
from doran.chat.selectors import list_open_channel_ids
from doran.chat.serializers import MessageSerializer
from doran.chat.services import send_message
from doran.core.errors import LimitReachedError, UnauthorizedError
from doran.core.validation import validate_input


def get_session_user(session_id: UUID) -> User:
    users = User.objects.filter(sessions=session_id, status=UserStatus.ACTIVE)
    user = users.select_related("photo").first()
    if user is None:
        raise UnauthorizedError("unauthorized", "The session has ended")
    return user


def list_session_channel_ids(session_id: UUID) -> list[UUID]:
    return list_open_channel_ids(get_session_user(session_id).id)


def accept_message(session_id: UUID, payload: dict[str, Any]) -> dict[str, Any]:
    """Stores the payload of a `message.send` and returns the payload of its acknowledgement."""
    sender = get_session_user(session_id)
    check_message_rate(sender)
    message = send_message(sender=sender, **validate_input(payload, MessageSendSerializer))
    return MessageSerializer(message, context={"viewer_id": sender.id}).data


def check_message_rate(sender: User) -> None:
    cache_key = f"message-count:{sender.id}:{get_current_minute()}"
    cache.add(cache_key, 0, timeout=120)
    if cache.incr(cache_key) > settings.CHAT_MESSAGES_PER_MINUTE:
        raise LimitReachedError(
            "rate_limited", f"More than {settings.CHAT_MESSAGES_PER_MINUTE} messages in a minute"
        )


def get_current_minute() -> int:
    return int(time.time() // 60)
