"""The club routes that end a membership. They are in this app since each also frees seats."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts.api_view import ApiView
from doran.meetups import services


class LeaveClubView(ApiView):
    @extend_schema(operation_id="leave_club", request=None, responses={204: None})
    def post(self, request: Request, club_id: UUID) -> Response:
        services.leave_club(user=self.viewer, club_id=club_id)
        return Response(status=204)


class CloseClubView(ApiView):
    @extend_schema(operation_id="close_club", request=None, responses={204: None})
    def post(self, request: Request, club_id: UUID) -> Response:
        services.close_club(host=self.viewer, club_id=club_id)
        return Response(status=204)


class ClubMemberView(ApiView):
    @extend_schema(operation_id="remove_club_member", responses={204: None})
    def delete(self, request: Request, club_id: UUID, user_id: UUID) -> Response:
        services.remove_member(host=self.viewer, club_id=club_id, user_id=user_id)
        return Response(status=204)
