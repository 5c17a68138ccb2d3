from typing import Any
from uuid import UUID

from django.utils.crypto import constant_time_compare
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import FormParser
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts.api_view import ApiView
from doran.accounts.models import Block, User
from doran.core.errors import UnauthorizedError
from doran.core.pagination import (
    CursorQuerySerializer,
    create_page_serializer,
    get_page,
    parse_cursor,
)
from doran.core.validation import parse_body, validate_input
from doran.core.views import PublicView
from doran.profiles.views import MeView
from doran.safety import serializers
from doran.safety.kakao import build_admin_authorization
from doran.safety.services.blocks import block_member, unblock_member
from doran.safety.services.deletion import delete_account
from doran.safety.services.reports import create_report

BlockPageSerializer = create_page_serializer(serializers.BlockSerializer)


class BlocksView(ApiView):
    @extend_schema(
        operation_id="list_blocks",
        parameters=[CursorQuerySerializer],
        responses=BlockPageSerializer,
    )
    def get(self, request: Request) -> Response:
        blocks = Block.objects.filter(blocker=self.viewer).select_related("blocked__photo")
        page = get_page(blocks, cursor=parse_cursor(request))
        return Response(BlockPageSerializer(page).data)

    @extend_schema(
        operation_id="block_member",
        request=serializers.BlockCreateSerializer,
        responses={201: serializers.BlockSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, serializers.BlockCreateSerializer)
        block = block_member(blocker=self.viewer, **body)
        return Response(serializers.BlockSerializer(block).data, status=201)


class BlockView(ApiView):
    @extend_schema(operation_id="unblock_member", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        unblock_member(blocker=self.viewer, user_id=user_id)
        return Response(status=204)


class ReportsView(ApiView):
    throttle_scope = "report"

    @extend_schema(
        operation_id="create_report",
        request=serializers.ReportCreateSerializer,
        responses={201: serializers.ReportSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, serializers.ReportCreateSerializer)
        report = create_report(reporter=self.viewer, **body)
        return Response(serializers.ReportSerializer(report).data, status=201)


class DeletableMeView(MeView):
    @extend_schema(operation_id="delete_me", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=self.viewer)
        return Response(status=204)


@extend_schema(exclude=True)
class KakaoUnlinkWebhookView(PublicView):
    """Kakao calls this when a member unlinks the app there. It expects 200 for unknown ids too."""

    parser_classes = (FormParser,)

    def get(self, request: Request) -> Response:
        return self.delete_unlinked_account(request.query_params)

    def post(self, request: Request) -> Response:
        return self.delete_unlinked_account(request.data)

    def delete_unlinked_account(self, parameters: Any) -> Response:
        authorization = self.request.headers.get("Authorization", "")
        if not constant_time_compare(authorization, build_admin_authorization()):
            raise UnauthorizedError("unauthorized", "Authorization is not the Kakao admin key")
        kakao_id = validate_input(parameters, serializers.UnlinkWebhookSerializer)["user_id"]
        for user in User.objects.filter(kakao_id=kakao_id):
            delete_account(user=user, is_unlinked=True)
        return Response(status=200)
