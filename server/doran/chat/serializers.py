from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from doran.chat.models import ChannelKind, Message, MessageKind, ScamWarning
from doran.core.serializers import ApiSerializer
from doran.profiles.serializers import MemberSerializer
from doran.uploads.serializers import AudioSerializer, PhotoSerializer

MAX_SEQUENCE = 2**31 - 1


class SequenceField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=MAX_SEQUENCE, **kwargs)


class MessageContentSerializer(ApiSerializer):
    id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    sender_id = serializers.UUIDField(allow_null=True)
    kind = serializers.ChoiceField(MessageKind.choices)
    body = serializers.CharField()
    is_removed = serializers.BooleanField()
    sent_at = serializers.DateTimeField(source="created_at")


class MessagePreviewSerializer(MessageContentSerializer):
    """The last message of a chat."""

    sender_nickname = serializers.CharField(source="sender.nickname", allow_null=True)


class MessageSerializer(MessageContentSerializer):
    """A message. Its sender never receives its `scamWarning`."""

    channel_id = serializers.UUIDField()
    sender = MemberSerializer(allow_null=True)
    photo = PhotoSerializer(allow_null=True)
    audio = AudioSerializer(allow_null=True)
    scam_warning = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(ScamWarning.choices, allow_null=True))
    def get_scam_warning(self, message: Message) -> str | None:
        if message.sender_id == self.context.get("viewer_id"):
            return None
        return message.scam_warning or None


class MessageRangeQuerySerializer(ApiSerializer):
    before = SequenceField(required=False, help_text="Returns the newest messages before this one.")
    after = SequenceField(required=False, help_text="Returns the oldest messages after this one.")


class MessageRangeSerializer(ApiSerializer):
    results = MessageSerializer(many=True, help_text="In ascending order of `sequence`.")
    has_more = serializers.BooleanField(help_text="More messages lie in the direction of paging.")
    last_sequence = serializers.IntegerField(help_text="Of the channel, hidden messages included.")


class SharedKeywordSerializer(ApiSerializer):
    id = serializers.CharField()
    label_ko = serializers.CharField()
    label_en = serializers.CharField()


class ChatSerializer(ApiSerializer):
    id = serializers.UUIDField(source="channel.id")
    kind = serializers.ChoiceField(ChannelKind.choices, source="channel.kind")
    subject_id = serializers.UUIDField(source="channel.subject_id", help_text="The match or club.")
    title = serializers.CharField(source="channel.title", help_text="The club's name.")
    club_category = serializers.CharField(source="channel.club_category")
    cover = PhotoSerializer(source="channel.cover", allow_null=True)
    partner = MemberSerializer(allow_null=True)
    shared_keywords = SharedKeywordSerializer(source="channel.shared_keywords", many=True)
    is_closed = serializers.BooleanField(source="channel.is_closed")
    last_activity_at = serializers.DateTimeField(source="channel.last_activity_at")
    last_message = MessagePreviewSerializer(allow_null=True)
    unread_count = serializers.IntegerField(help_text="At most 100.")
    read_sequence = serializers.IntegerField()
    partner_read_sequence = serializers.IntegerField()


class ChatPageSerializer(ApiSerializer):
    results = ChatSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
    later_unread_count = serializers.IntegerField(help_text="Unread messages on the later pages.")


class ReadMarkSerializer(ApiSerializer):
    sequence = SequenceField()


class SocketTicketSerializer(ApiSerializer):
    token = serializers.CharField(help_text="Opens `/ws?token=` once, within 30 seconds.")
