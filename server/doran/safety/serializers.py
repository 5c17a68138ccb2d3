from rest_framework import serializers

from doran.core.limits import LIMITS
from doran.core.serializers import ApiSerializer, TextField
from doran.profiles.serializers import MemberSerializer
from doran.safety.models import ReportContext, ReportReason, ReportState


class BlockCreateSerializer(ApiSerializer):
    user_id = serializers.UUIDField()


class BlockSerializer(ApiSerializer):
    member = MemberSerializer(source="blocked")
    created_at = serializers.DateTimeField()


class ReportCreateSerializer(ApiSerializer):
    context = serializers.ChoiceField(ReportContext.choices)  # type: ignore[assignment]
    target_ref = serializers.UUIDField(
        help_text="By `context`: the id of a user, message, post, comment, album photo or club."
    )
    reason = serializers.ChoiceField(ReportReason.choices)
    note = TextField(
        max_graphemes=LIMITS["report"]["noteMaxLength"],
        is_multiline=True,
        allow_blank=True,
        required=False,
    )


class ReportSerializer(ApiSerializer):
    id = serializers.UUIDField()
    state = serializers.ChoiceField(ReportState.choices)
    created_at = serializers.DateTimeField()


class UnlinkWebhookSerializer(serializers.Serializer):
    """Kakao's own field names."""

    user_id = serializers.CharField()
