from doran.chat.services.channels import (
    add_channel_member,
    close_channel,
    create_channel,
    dismiss_chat,
    remove_channel_member,
    update_channel,
)
from doran.chat.services.messages import mark_chat_read, send_message
from doran.chat.services.moderation import delete_chat_data, refresh_shared_chats, remove_message

__all__ = [
    "add_channel_member",
    "close_channel",
    "create_channel",
    "delete_chat_data",
    "dismiss_chat",
    "mark_chat_read",
    "refresh_shared_chats",
    "remove_channel_member",
    "remove_message",
    "send_message",
    "update_channel",
]
