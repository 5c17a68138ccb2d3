from typing import Any

from rest_framework import serializers

from doran.accounts.models import Language
from doran.core.limits import LIMITS
from doran.core.serializers import ApiSerializer
from doran.uploads.serializers import AudioSerializer
from doran.voice.keywords import MAX_KEYWORD_ID_LENGTH, get_keyword
from doran.voice.models import AnalysisStage, FailureReason, RecordingState

MAX_KEYWORD_COUNT = LIMITS["voice"]["maxKeywordCount"]


class KeywordSerializer(ApiSerializer):
    """A keyword with its labels. The instance is a keyword id."""

    id = serializers.CharField()
    label_ko = serializers.CharField()
    label_en = serializers.CharField()

    def to_representation(self, instance: str) -> dict[str, Any]:
        return super().to_representation(get_keyword(instance))


class VocabularyKeywordSerializer(KeywordSerializer):
    group = serializers.CharField()


class VocabularySerializer(ApiSerializer):
    keywords = VocabularyKeywordSerializer(many=True)
    ideal_suggestions = KeywordSerializer(
        many=True, help_text="Offered to a member who said nothing about whom they hope to meet."
    )


class VoiceProfileSerializer(ApiSerializer):
    audio = AudioSerializer()
    self_keywords = KeywordSerializer(many=True)
    ideal_keywords = KeywordSerializer(many=True)


class ExtractedKeywordSerializer(ApiSerializer):
    keyword = KeywordSerializer(source="id")
    side = serializers.ChoiceField(["self", "ideal"])
    start = serializers.IntegerField(help_text="Index of the first code point in the transcript.")
    end = serializers.IntegerField(help_text="Index after the last code point.")


class VoiceRecordingSerializer(ApiSerializer):
    audio = AudioSerializer()
    state = serializers.ChoiceField(RecordingState.choices)
    stage = serializers.ChoiceField(AnalysisStage.choices)
    failure_reason = serializers.ChoiceField(FailureReason.choices, allow_blank=True)
    can_pick_keywords = serializers.BooleanField(
        help_text="The analysis failed, but the recording may be confirmed with picked keywords."
    )
    transcript = serializers.CharField()
    keywords = ExtractedKeywordSerializer(many=True)


class VoiceStateSerializer(ApiSerializer):
    profile = VoiceProfileSerializer(allow_null=True, help_text="What other members see and hear.")
    recording = VoiceRecordingSerializer(allow_null=True, help_text="Submitted, not confirmed.")


class RecordingSubmissionSerializer(ApiSerializer):
    audio_id = serializers.UUIDField()
    language = serializers.ChoiceField(Language.choices)


class KeywordIdListField(serializers.ListField):
    child = serializers.CharField(max_length=MAX_KEYWORD_ID_LENGTH)

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_KEYWORD_COUNT, **kwargs)

    def to_internal_value(self, data: Any) -> list[str]:
        return list(dict.fromkeys(super().to_internal_value(data)))


class KeywordSelectionSerializer(ApiSerializer):
    self_keywords = KeywordIdListField()
    ideal_keywords = KeywordIdListField()


class RecordingConfirmationSerializer(KeywordSelectionSerializer):
    audio_id = serializers.UUIDField(help_text="The audio of the recording that was reviewed.")
