from django.conf import settings
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from doran.core.errors import UnavailableError
from doran.core.readiness import list_unavailable_services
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


class ReadinessView(PublicView):
    @extend_schema(operation_id="get_readiness", responses={204: None})
    def get(self, request: Request) -> Response:
        """Answers 204 while PostgreSQL and Redis answer, and 503 otherwise."""
        if service_names := list_unavailable_services():
            raise UnavailableError("not_ready", f"Unavailable: {', '.join(service_names)}")
        return Response(status=204)


class ServiceInfoView(PublicView):
    @extend_schema(operation_id="get_service_info", responses=ServiceInfoSerializer)
    def get(self, request: Request) -> Response:
        info = {"operator_name": settings.OPERATOR_NAME, "contact_email": settings.OPERATOR_EMAIL}
        return Response(ServiceInfoSerializer(info).data)


def respond_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = "The Host header, the body size or the number of parameters is not accepted"
    return JsonResponse({"code": "invalid_input", "message": message}, status=400)


def respond_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "No route matches the path"}, status=404)


def respond_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "Internal server error"}, status=500)
