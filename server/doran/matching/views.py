from typing import Literal
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts.api_view import ApiView
from doran.core.pagination import CursorQuerySerializer, create_page_serializer, parse_cursor
from doran.core.validation import parse_body
from doran.matching import selectors, serializers, services
from doran.matching.profiles import build_profile
from doran.matching.services.matches import summarize_new_match

LikePageSerializer = create_page_serializer(serializers.LikeSerializer)
MatchPageSerializer = create_page_serializer(serializers.MatchSerializer)


class RecommendationsView(ApiView):
    @extend_schema(
        operation_id="list_recommendations", responses=serializers.RecommendationListSerializer
    )
    def get(self, request: Request) -> Response:
        cards = [
            {
                "profile": build_profile(recommendation.candidate, viewer=self.viewer),
                "score": recommendation.score,
                "action": recommendation.action,
                "is_shown": recommendation.is_shown,
            }
            for recommendation in services.prepare_recommendations(user=self.viewer)
        ]
        daily_list = {
            "date": timezone.localdate(),
            "results": cards,
            "remaining_like_count": selectors.count_remaining_likes(self.viewer),
        }
        return Response(serializers.RecommendationListSerializer(daily_list).data)


class ImpressionView(ApiView):
    @extend_schema(operation_id="mark_recommendation_shown", request=None, responses={204: None})
    def post(self, request: Request, user_id: UUID) -> Response:
        """Records that the card is on top of the stack."""
        services.mark_shown(user=self.viewer, candidate_id=user_id)
        return Response(status=204)


class PassView(ApiView):
    @extend_schema(operation_id="pass_recommendation", request=None, responses={204: None})
    def post(self, request: Request, user_id: UUID) -> Response:
        services.pass_candidate(user=self.viewer, candidate_id=user_id)
        return Response(status=204)

    @extend_schema(operation_id="undo_pass", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        services.undo_pass(user=self.viewer, candidate_id=user_id)
        return Response(status=204)


class ProfileView(ApiView):
    @extend_schema(operation_id="get_profile", responses=serializers.ProfileDetailSerializer)
    def get(self, request: Request, user_id: UUID) -> Response:
        detail = selectors.get_profile_detail(self.viewer, user_id)
        return Response(serializers.ProfileDetailSerializer(detail).data)


class LikesView(ApiView):
    @extend_schema(
        operation_id="create_like",
        request=serializers.LikeCreationSerializer,
        responses={201: serializers.LikeResultSerializer},
    )
    def post(self, request: Request) -> Response:
        """Answers 429 `like_limit_reached` past the daily limit, and 409 `match_ended`."""
        recipient_id = parse_body(request, serializers.LikeCreationSerializer)["to_id"]
        match = services.create_like(sender=self.viewer, recipient_id=recipient_id)
        result = {
            "match": match and summarize_new_match(match, viewer=self.viewer),
            "remaining_like_count": selectors.count_remaining_likes(self.viewer),
        }
        return Response(serializers.LikeResultSerializer(result).data, status=201)


class LikeListView(ApiView):
    direction: Literal["received", "sent"]

    @extend_schema(parameters=[CursorQuerySerializer], responses=LikePageSerializer)
    def get(self, request: Request) -> Response:
        page = selectors.get_like_page(
            self.viewer, direction=self.direction, cursor=parse_cursor(request)
        )
        return Response(LikePageSerializer(page).data)


@extend_schema_view(get=extend_schema(operation_id="list_received_likes"))
class ReceivedLikesView(LikeListView):
    direction = "received"


@extend_schema_view(get=extend_schema(operation_id="list_sent_likes"))
class SentLikesView(LikeListView):
    direction = "sent"


class SeenLikesView(ApiView):
    @extend_schema(operation_id="mark_likes_seen", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.mark_likes_seen(user=self.viewer)
        return Response(status=204)


class MatchesView(ApiView):
    @extend_schema(
        operation_id="list_matches",
        parameters=[CursorQuerySerializer],
        responses=MatchPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = selectors.get_match_page(self.viewer, cursor=parse_cursor(request))
        return Response(MatchPageSerializer(page).data)


class MatchView(ApiView):
    @extend_schema(operation_id="leave_match", responses={204: None})
    def delete(self, request: Request, match_id: UUID) -> Response:
        """Leaves the match chat, which ends the match for good."""
        services.leave_match(user=self.viewer, match_id=match_id)
        return Response(status=204)
