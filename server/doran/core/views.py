from django.conf import settings
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from doran.core.serializers import ServiceInfoSerializer


class PublicView(APIView):
    """A view that needs no sign-in and ignores any token."""

    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(operation_id="get_health", responses={204: None})
    def get(self, request: Request) -> Response:
        """Answers while the process runs. The app also probes it to detect a connection."""
        return Response(status=204)


class ServiceInfoView(PublicView):
    @extend_schema(operation_id="get_service_info", responses=ServiceInfoSerializer)
    def get(self, request: Request) -> Response:
        info = {"operator_name": settings.OPERATOR_NAME, "contact_email": settings.OPERATOR_EMAIL}
        return Response(ServiceInfoSerializer(info).data)


def respond_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "No route matches the path"}, status=404)


def respond_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "Internal server error"}, status=500)
