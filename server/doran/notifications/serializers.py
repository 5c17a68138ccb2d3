from rest_framework import serializers

from doran.core.serializers import ApiSerializer
from doran.notifications.models import NoticeKind


class NoticeActorSerializer(ApiSerializer):
    id = serializers.UUIDField()
    nickname = serializers.CharField()


class NoticeSerializer(ApiSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(NoticeKind.choices)
    actor = NoticeActorSerializer(allow_null=True)
    subject_id = serializers.UUIDField()
    subject_title = serializers.CharField()
    is_read = serializers.BooleanField()
    created_at = serializers.DateTimeField()
