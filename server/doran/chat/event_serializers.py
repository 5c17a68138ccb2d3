"""Payloads of the socket's frames. `ready`, `ping` and `pong` have an empty one."""

import uuid
from typing import Any
from urllib.parse import urlsplit

from django.urls import Resolver404, resolve
from rest_framework import serializers

from doran.chat.models import MessageKind
from doran.chat.serializers import MessageSerializer
from doran.core.limits import LIMITS
from doran.core.serializers import ApiSerializer, TextField
from doran.notifications.event_schemas import register_event


class MediaIdFromUrlField(serializers.CharField):
    """Reads a URL that `POST /media` returned as the id of that upload."""

    default_error_messages = {"invalid": "Not a URL that POST /media returned."}

    def to_internal_value(self, data: Any) -> Any:
        try:
            return resolve(urlsplit(super().to_internal_value(data)).path).kwargs["media_id"]
        except (Resolver404, KeyError, ValueError):
            self.fail("invalid")


@register_event("message.send", sender="client")
class MessageSendSerializer(ApiSerializer):
    client_id = serializers.UUIDField(
        source="message_id",
        default=uuid.uuid4,
        help_text="Becomes the message's id. A repeated id is acknowledged, and stored once.",
    )
    channel_id = serializers.UUIDField()
    kind = serializers.ChoiceField(MessageKind.choices)
    body = TextField(
        max_graphemes=LIMITS["chat"]["messageMaxLength"],
        is_multiline=True,
        allow_blank=True,
        default="",
    )
    media_url = MediaIdFromUrlField(source="media_id", allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        is_text = attrs["kind"] == MessageKind.TEXT
        if bool(attrs["body"]) != is_text or bool(attrs["media_id"]) == is_text:
            raise serializers.ValidationError(
                "Kind text takes only a body; photo and voice take only a mediaUrl."
            )
        return attrs


register_event("message.ack")(MessageSerializer)


@register_event("message.new")
class NewMessageSerializer(MessageSerializer):
    should_notify = serializers.BooleanField(
        help_text="The recipient's message switch. False for the sender."
    )


@register_event("chat.changed")
@register_event("history.changed")
class ChatReferenceSerializer(ApiSerializer):
    channel_id = serializers.UUIDField()


@register_event("chat.read")
class ChatReadSerializer(ChatReferenceSerializer):
    user_id = serializers.UUIDField()
    sequence = serializers.IntegerField()


@register_event("error")
class SocketErrorSerializer(ApiSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    client_id = serializers.CharField(allow_null=True, help_text="Of the refused `message.send`.")
