from rest_framework import serializers

from doran.core.serializers import ApiSerializer
from doran.notifications.event_schemas import register_event
from doran.notifications.models import DevicePlatform, NoticeKind


class NoticeActorSerializer(ApiSerializer):
    id = serializers.UUIDField()
    nickname = serializers.CharField()


@register_event("notice.new")
class NoticeSerializer(ApiSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(NoticeKind.choices)
    actor = NoticeActorSerializer(allow_null=True)
    subject_id = serializers.UUIDField()
    subject_title = serializers.CharField()
    is_read = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class NoticePageSerializer(ApiSerializer):
    results = NoticeSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
    unread_count = serializers.IntegerField(help_text="Over all pages.")


class NoticesReadSerializer(ApiSerializer):
    until = serializers.DateTimeField(help_text="`createdAt` of the newest notice that was seen.")


class DeviceSerializer(ApiSerializer):
    token = serializers.CharField(max_length=255)
    platform = serializers.ChoiceField(DevicePlatform.choices)
