"""Group messages for the sockets of a channel's members. `ChatConsumer` handles each `type`."""

from collections.abc import Iterable
from uuid import UUID

from doran.notifications.events import get_user_group, send_on_commit


def get_channel_group(channel_id: UUID | str) -> str:
    return f"channel.{channel_id}"


def publish_chat_change(*, channel_id: UUID, user_ids: Iterable[UUID], is_member: bool) -> None:
    """Makes the sockets of `user_ids` join or leave the channel's group, then fetch the chat."""
    message = {"type": "sync_channel", "channel_id": str(channel_id), "is_member": is_member}
    send_on_commit([(get_user_group(user_id), message) for user_id in user_ids])
