from typing import Any
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from werkzeug.http import parse_range_header

from doran.accounts.api_view import ApiView
from doran.accounts.permissions import IsUnsuspendedMember
from doran.core.errors import NotFoundError, TooLargeError
from doran.core.limits import LIMITS
from doran.core.outages import convert_storage_errors
from doran.core.validation import parse_body, parse_query
from doran.core.views import PublicView
from doran.uploads import selectors, serializers, services, signed_urls, variants
from doran.uploads.models import MediaKind

MAX_BYTES = LIMITS["media"]["maxBytes"]


class UploadView(ApiView):
    permission_classes = (IsUnsuspendedMember,)
    parser_classes = (MultiPartParser,)
    throttle_scope = "upload"

    @extend_schema(
        operation_id="upload_media",
        request=serializers.UploadSerializer,
        responses={
            201: PolymorphicProxySerializer(
                "UploadedMedia",
                [serializers.PhotoSerializer, serializers.AudioSerializer],
                resource_type_field_name=None,
            )
        },
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, serializers.UploadSerializer)
        if body["file"].size > MAX_BYTES:
            raise TooLargeError("file_too_large", f"file is larger than {MAX_BYTES} bytes")
        if body["kind"] == MediaKind.PHOTO:
            photo = services.create_photo(owner=self.viewer, file=body["file"])
            return Response(serializers.PhotoSerializer(photo).data, status=201)
        audio = services.create_audio(owner=self.viewer, file=body["file"])
        return Response(serializers.AudioSerializer(audio).data, status=201)


class MediaFileView(PublicView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        """Never answers 406: image loaders send `Accept: image/*`, which no renderer matches."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="download_media",
        parameters=[serializers.SignatureQuerySerializer],
        responses={(200, "*/*"): OpenApiTypes.BINARY, (206, "*/*"): OpenApiTypes.BINARY, 416: None},
    )
    def get(self, request: Request, media_id: UUID, variant: str) -> HttpResponse:
        """Serves a file to whoever holds its signed URL. Answers `Range` requests."""
        query = parse_query(request, serializers.SignatureQuerySerializer)
        signed_urls.verify_media_url(media_id, variant, **query)
        with convert_storage_errors():
            try:
                with selectors.open_media_file(media_id, variant) as file:
                    content = file.read()
            except FileNotFoundError as error:
                raise NotFoundError("Media") from error
        response = build_range_response(content, request.headers.get("Range"))
        response["Content-Type"] = variants.CONTENT_TYPES[variant]
        response["Cache-Control"] = f"private, max-age={signed_urls.EXPIRY_WINDOW_SECONDS}"
        return response


def build_range_response(content: bytes, range_header: str | None) -> HttpResponse:
    response = HttpResponse(content, headers={"Accept-Ranges": "bytes"})
    if requested_range := parse_range_header(range_header):
        if bounds := requested_range.range_for_length(len(content)):
            response.status_code = 206
            response.content = content[slice(*bounds)]
            response["Content-Range"] = str(requested_range.to_content_range_header(len(content)))
        else:
            response.status_code = 416
            response.content = b""
            response["Content-Range"] = f"bytes */{len(content)}"
    response["Content-Length"] = len(response.content)
    return response
