from functools import lru_cache
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from doran.chat.serializers import MessagePreviewSerializer
from doran.core.serializers import ApiSerializer
from doran.matching.models import RecommendationAction
from doran.matching.profiles import ReasonKind
from doran.matching.selectors import Relation
from doran.notifications.event_schemas import register_event
from doran.profiles.serializers import MemberSerializer
from doran.uploads.serializers import AudioSerializer
from doran.voice.serializers import KeywordSerializer


@lru_cache(maxsize=1024)
def render_keyword(keyword_id: str) -> dict[str, Any]:
    return KeywordSerializer().to_representation(keyword_id)


@extend_schema_field(KeywordSerializer(many=True))
class KeywordListField(serializers.Field):
    """Renders each keyword once, since a page of profiles repeats a few of them."""

    def to_representation(self, value: list[str]) -> list[dict[str, Any]]:
        return [render_keyword(keyword_id) for keyword_id in value]


class ProfileSummarySerializer(ApiSerializer):
    member = MemberSerializer()
    self_keywords = KeywordListField()
    ideal_keywords = KeywordListField()
    shared_keyword_ids = serializers.ListField(
        child=serializers.CharField(), help_text="Named by the viewer too, on either side."
    )


class ProfileSerializer(ProfileSummarySerializer):
    audio = AudioSerializer()


class ReasonSerializer(ApiSerializer):
    kind = serializers.ChoiceField(ReasonKind.choices)
    keywords = KeywordListField()


class ProfileDetailSerializer(ApiSerializer):
    profile = ProfileSerializer()
    reasons = ReasonSerializer(many=True, source="profile.reasons")
    relation = serializers.ChoiceField(Relation.choices)
    channel_id = serializers.UUIDField(allow_null=True, help_text="Set while the two are matched.")


class RecommendationSerializer(ApiSerializer):
    profile = ProfileSerializer()
    score = serializers.FloatField()
    action = serializers.ChoiceField(RecommendationAction.choices)
    is_shown = serializers.BooleanField()


class RecommendationListSerializer(ApiSerializer):
    date = serializers.DateField(help_text="In Asia/Seoul.")
    results = RecommendationSerializer(many=True, help_text="In stack order, decided cards too.")
    remaining_like_count = serializers.IntegerField()


class LikeSerializer(ApiSerializer):
    profile = ProfileSummarySerializer(help_text="The other member.")
    created_at = serializers.DateTimeField()
    is_new = serializers.BooleanField(help_text="Received and not seen yet.")


class LikeCreationSerializer(ApiSerializer):
    to_id = serializers.UUIDField()


@register_event("match.created")
class MatchSerializer(ApiSerializer):
    id = serializers.UUIDField(source="match.id")
    channel_id = serializers.UUIDField(source="match.channel_id")
    created_at = serializers.DateTimeField(source="match.created_at")
    profile = ProfileSummarySerializer(help_text="The other member.")
    last_message = MessagePreviewSerializer(allow_null=True)
    unread_count = serializers.IntegerField()


class LikeResultSerializer(ApiSerializer):
    match = MatchSerializer(allow_null=True, help_text="Set when the Like is mutual.")
    remaining_like_count = serializers.IntegerField()


@register_event("like.received")
@register_event("match.ended")
class MemberEventSerializer(ApiSerializer):
    user_id = serializers.UUIDField(help_text="The other member.")
