from collections.abc import Sequence
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts.api_view import ApiView
from doran.accounts.consents import record_consents
from doran.accounts.permissions import IsUnsuspendedMember
from doran.core.validation import parse_body
from doran.profiles import serializers, services


class MeView(ApiView):
    def get_permissions(self) -> Sequence[Any]:
        """A suspended member can read and delete their account, but not change it."""
        return [IsUnsuspendedMember() if self.request.method == "PATCH" else IsAuthenticated()]

    @extend_schema(operation_id="get_me", responses=serializers.MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.MeSerializer(self.viewer).data)

    @extend_schema(
        operation_id="update_me",
        request=serializers.MeUpdateSerializer,
        responses=serializers.MeSerializer,
    )
    def patch(self, request: Request) -> Response:
        changes = parse_body(request, serializers.MeUpdateSerializer)
        user = services.update_profile(user=self.viewer, **changes)
        return Response(serializers.MeSerializer(user).data)


class ConsentsView(ApiView):
    permission_classes = (IsUnsuspendedMember,)

    @extend_schema(
        operation_id="record_consents",
        request=serializers.ConsentsSerializer,
        responses=serializers.MeSerializer,
    )
    def post(self, request: Request) -> Response:
        record_consents(user=self.viewer, **parse_body(request, serializers.ConsentsSerializer))
        return Response(serializers.MeSerializer(self.viewer).data)


class SignOutView(ApiView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.sign_out(session=self.session)
        return Response(status=204)
