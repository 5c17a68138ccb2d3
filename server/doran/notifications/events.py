"""Publishes events to members' open sockets, after the surrounding transaction commits.

Delivery is at most once. A client that missed an event finds the stored state on its next fetch.
"""

import json
from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

GroupMessage = tuple[str, dict[str, Any]]


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def encode_event(event_type: str, payload: Mapping[str, Any]) -> str:
    return json.dumps({"type": event_type, "payload": payload}, ensure_ascii=False)


def publish_event(*, user_ids: Iterable[UUID], event_type: str, payload: Mapping[str, Any]) -> None:
    """Sends the frame `{type, payload}` to every socket of `user_ids`."""
    publish_user_events(event_type=event_type, payloads=dict.fromkeys(user_ids, payload))


def publish_user_events(*, event_type: str, payloads: Mapping[UUID, Mapping[str, Any]]) -> None:
    """Sends each member in `payloads` their own payload."""
    send_on_commit(
        [
            (
                get_user_group(user_id),
                {"type": "deliver_event", "text": encode_event(event_type, payload)},
            )
            for user_id, payload in payloads.items()
        ]
    )


def close_sockets(*, user_id: UUID, session_id: UUID | None = None) -> None:
    """Closes the sockets of one session, or of all the member's sessions."""
    message = {"type": "close_session", "session_id": session_id and str(session_id)}
    send_on_commit([(get_user_group(user_id), message)])


def send_on_commit(group_messages: list[GroupMessage]) -> None:
    # `robust` logs a Redis failure instead of failing a request whose write has been committed.
    transaction.on_commit(lambda: async_to_sync(send_to_groups)(group_messages), robust=True)


async def send_to_groups(group_messages: list[GroupMessage]) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    for group, message in group_messages:
        await channel_layer.group_send(group, message)
