from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts.api_view import ApiView
from doran.core.pagination import CursorQuerySerializer, parse_cursor
from doran.core.validation import parse_body
from doran.notifications import selectors, serializers, services


class NoticesView(ApiView):
    @extend_schema(
        operation_id="list_notices",
        parameters=[CursorQuerySerializer],
        responses=serializers.NoticePageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = selectors.get_notice_page(self.viewer, cursor=parse_cursor(request))
        return Response(serializers.NoticePageSerializer(page).data)


class NoticesReadView(ApiView):
    @extend_schema(
        operation_id="mark_notices_read",
        request=serializers.NoticesReadSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, serializers.NoticesReadSerializer)
        services.mark_notices_read(user=self.viewer, **body)
        return Response(status=204)


class NoticeReadView(ApiView):
    @extend_schema(operation_id="mark_notice_read", request=None, responses={204: None})
    def put(self, request: Request, notice_id: UUID) -> Response:
        services.mark_notice_read(user=self.viewer, notice_id=notice_id)
        return Response(status=204)


class DevicesView(ApiView):
    @extend_schema(
        operation_id="register_device", request=serializers.DeviceSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, serializers.DeviceSerializer)
        services.register_device(session=self.session, **body)
        return Response(status=204)
