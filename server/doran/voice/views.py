from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts.api_view import ApiView
from doran.accounts.permissions import IsUnsuspendedMember
from doran.core.validation import parse_body
from doran.voice import selectors, serializers, services
from doran.voice.keywords import list_vocabulary

IDEAL_SUGGESTION_IDS = ("kind", "conversation", "honest", "friendship", "humorous", "health")


class VoiceView(ApiView):
    """The views of a member's own introduction. Each answers with the resulting state."""

    permission_classes = (IsUnsuspendedMember,)

    def build_state_response(self, status: int = 200) -> Response:
        state = selectors.get_voice_state(self.viewer)
        return Response(serializers.VoiceStateSerializer(state).data, status=status)


class VoiceStateView(VoiceView):
    @extend_schema(operation_id="get_voice_state", responses=serializers.VoiceStateSerializer)
    def get(self, request: Request) -> Response:
        return self.build_state_response()


class RecordingView(VoiceView):
    throttle_scope = "analysis"

    @extend_schema(
        operation_id="submit_recording",
        request=serializers.RecordingSubmissionSerializer,
        responses={202: serializers.VoiceStateSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, serializers.RecordingSubmissionSerializer)
        services.submit_recording(user=self.viewer, **body)
        return self.build_state_response(status=202)

    @extend_schema(
        operation_id="discard_recording", responses={200: serializers.VoiceStateSerializer}
    )
    def delete(self, request: Request) -> Response:
        services.discard_recording(user=self.viewer)
        return self.build_state_response()


class ConfirmationView(VoiceView):
    @extend_schema(
        operation_id="confirm_recording",
        request=serializers.RecordingConfirmationSerializer,
        responses=serializers.VoiceStateSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, serializers.RecordingConfirmationSerializer)
        services.confirm_recording(user=self.viewer, **body)
        return self.build_state_response()


class OwnKeywordsView(VoiceView):
    @extend_schema(
        operation_id="update_keywords",
        request=serializers.KeywordSelectionSerializer,
        responses=serializers.VoiceStateSerializer,
    )
    def put(self, request: Request) -> Response:
        body = parse_body(request, serializers.KeywordSelectionSerializer)
        services.update_keywords(user=self.viewer, **body)
        return self.build_state_response()


class VocabularyView(ApiView):
    permission_classes = (IsUnsuspendedMember,)

    @extend_schema(operation_id="get_vocabulary", responses=serializers.VocabularySerializer)
    def get(self, request: Request) -> Response:
        vocabulary = {
            "keywords": [keyword.id for keyword in list_vocabulary()],
            "ideal_suggestions": IDEAL_SUGGESTION_IDS,
        }
        return Response(serializers.VocabularySerializer(vocabulary).data)
