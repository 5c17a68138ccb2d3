"""Group messages for the sockets of a channel's members. `ChatConsumer` handles each `type`."""

from collections.abc import Iterable
from uuid import UUID

from doran.accounts.models import User
from doran.chat.event_serializers import ChatReadSerializer
from doran.chat.models import ChannelMember, Message
from doran.chat.selectors import get_recipient_switches
from doran.chat.serializers import MessageSerializer
from doran.notifications.events import encode_event, get_user_group, publish_event, send_on_commit


def get_channel_group(channel_id: UUID | str) -> str:
    return f"channel.{channel_id}"


def publish_chat_change(*, channel_id: UUID, user_ids: Iterable[UUID], is_member: bool) -> None:
    """Makes the sockets of `user_ids` join or leave the channel's group, then fetch the chat."""
    message = {"type": "sync_channel", "channel_id": str(channel_id), "is_member": is_member}
    send_on_commit([(get_user_group(user_id), message) for user_id in user_ids])


def publish_message(message: Message, *, sender: User) -> None:
    """Sends one group message, whatever the size of the channel.

    It names every recipient with the frame that they get. A socket that is still in the group
    after a removal, block or suspension is not named, and so delivers nothing.
    """
    payload = MessageSerializer(message).data
    payloads = {
        "notify": {**payload, "shouldNotify": True},
        "silent": {**payload, "shouldNotify": False},
        "own": {**payload, "shouldNotify": False, "scamWarning": None},
    }
    switches = get_recipient_switches(message.channel, sender)
    frame_names = {user_id: "notify" if is_on else "silent" for user_id, is_on in switches.items()}
    group_message = {
        "type": "deliver_message",
        "frames": {name: encode_event("message.new", value) for name, value in payloads.items()},
        "frame_names": {**frame_names, str(sender.id): "own"},
    }
    send_on_commit([(get_channel_group(message.channel_id), group_message)])


def publish_read_mark(membership: ChannelMember, *, sequence: int) -> None:
    """Tells the reader's other devices and, in an open match chat, the partner."""
    user_ids = [membership.user_id]
    if membership.partner_id and not membership.channel.is_closed:
        user_ids.append(membership.partner_id)
    mark = {
        "channel_id": membership.channel_id,
        "user_id": membership.user_id,
        "sequence": sequence,
    }
    publish_event(user_ids=user_ids, event_type="chat.read", payload=ChatReadSerializer(mark).data)
