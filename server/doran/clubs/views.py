from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts.api_view import ApiView
from doran.clubs import selectors, serializers, services
from doran.clubs.models import Club, ClubMember
from doran.clubs.search import search_clubs
from doran.core.pagination import (
    CursorQuerySerializer,
    create_page_serializer,
    get_page,
    parse_cursor,
)
from doran.core.validation import parse_body, parse_query

ClubPageSerializer = create_page_serializer(serializers.ClubSummarySerializer)
MemberPageSerializer = create_page_serializer(serializers.ClubMemberSerializer)
RemovalPageSerializer = create_page_serializer(serializers.ClubRemovalSerializer)


class BaseClubView(ApiView):
    def respond_with_club(self, club: Club, *, status: int = 200) -> Response:
        context = serializers.build_viewer_context(self.viewer)
        return Response(serializers.ClubSerializer(club, context=context).data, status=status)

    def respond_with_members(self, members: QuerySet[ClubMember]) -> Response:
        page = get_page(
            members, cursor=parse_cursor(self.request), ordering=selectors.MEMBER_ORDERING
        )
        return Response(MemberPageSerializer(page).data)


class ClubsView(BaseClubView):
    throttle_scope = "club"

    @extend_schema(
        operation_id="search_clubs",
        parameters=[serializers.ClubSearchQuerySerializer],
        responses=ClubPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """Nearest first. `search` matches the name, neighborhood and description."""
        query = parse_query(request, serializers.ClubSearchQuerySerializer)
        page = search_clubs(self.viewer, **query)
        context = serializers.build_viewer_context(self.viewer)
        return Response(ClubPageSerializer(page, context=context).data)

    @extend_schema(
        operation_id="create_club",
        request=serializers.ClubCreateSerializer,
        responses={201: serializers.ClubSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = parse_body(request, serializers.ClubCreateSerializer)
        return self.respond_with_club(services.create_club(host=self.viewer, **fields), status=201)


class JoinedClubsView(ApiView):
    @extend_schema(
        operation_id="list_joined_clubs", responses=serializers.ClubSummarySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        clubs = selectors.list_joined_clubs(self.viewer)
        context = serializers.build_viewer_context(self.viewer)
        return Response(serializers.ClubSummarySerializer(clubs, many=True, context=context).data)


class ClubView(BaseClubView):
    @extend_schema(operation_id="get_club", responses=serializers.ClubSerializer)
    def get(self, request: Request, club_id: UUID) -> Response:
        return self.respond_with_club(selectors.get_visible_club(self.viewer, club_id))

    @extend_schema(
        operation_id="update_club",
        request=serializers.ClubUpdateSerializer,
        responses=serializers.ClubSerializer,
    )
    def patch(self, request: Request, club_id: UUID) -> Response:
        changes = parse_body(request, serializers.ClubUpdateSerializer)
        club = services.update_club(host=self.viewer, club_id=club_id, **changes)
        return self.respond_with_club(club)


class JoinView(BaseClubView):
    @extend_schema(operation_id="join_club", request=None, responses=serializers.ClubSerializer)
    def post(self, request: Request, club_id: UUID) -> Response:
        """Refuses with 409 `club_full`, 409 `club_limit_reached` or 403 `removed_from_club`."""
        return self.respond_with_club(services.join_club(user=self.viewer, club_id=club_id))


class HostView(BaseClubView):
    @extend_schema(
        operation_id="transfer_club_host",
        request=serializers.HostTransferSerializer,
        responses=serializers.ClubSerializer,
    )
    def post(self, request: Request, club_id: UUID) -> Response:
        fields = parse_body(request, serializers.HostTransferSerializer)
        club = services.transfer_host_role(host=self.viewer, club_id=club_id, **fields)
        return self.respond_with_club(club)


class MembersView(BaseClubView):
    @extend_schema(
        operation_id="list_club_members",
        parameters=[CursorQuerySerializer],
        responses=MemberPageSerializer,
    )
    def get(self, request: Request, club_id: UUID) -> Response:
        club = selectors.get_visible_club(self.viewer, club_id)
        return self.respond_with_members(selectors.select_visible_members(self.viewer, club))


class RosterView(BaseClubView):
    @extend_schema(
        operation_id="list_club_roster",
        parameters=[CursorQuerySerializer],
        responses=MemberPageSerializer,
    )
    def get(self, request: Request, club_id: UUID) -> Response:
        """For the host. It includes blocked members, so that they can be removed."""
        club = selectors.require_host(selectors.get_membership(self.viewer, club_id))
        return self.respond_with_members(selectors.select_roster(club))


class RemovalsView(ApiView):
    @extend_schema(
        operation_id="list_club_removals",
        parameters=[CursorQuerySerializer],
        responses=RemovalPageSerializer,
    )
    def get(self, request: Request, club_id: UUID) -> Response:
        club = selectors.require_host(selectors.get_membership(self.viewer, club_id))
        page = get_page(selectors.select_removals(club), cursor=parse_cursor(request))
        return Response(RemovalPageSerializer(page).data)


class RemovalView(ApiView):
    @extend_schema(operation_id="allow_club_rejoin", responses={204: None})
    def delete(self, request: Request, club_id: UUID, user_id: UUID) -> Response:
        services.allow_rejoin(host=self.viewer, club_id=club_id, user_id=user_id)
        return Response(status=204)
