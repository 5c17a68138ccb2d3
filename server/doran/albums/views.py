from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts.api_view import ApiView
from doran.albums import selectors, serializers, services
from doran.core.pagination import (
    CursorQuerySerializer,
    create_page_serializer,
    get_page,
    parse_cursor,
)
from doran.core.validation import parse_body

PHOTO_PAGE_SIZE = 30

AlbumPhotoPageSerializer = create_page_serializer(serializers.AlbumPhotoSerializer)


class AlbumPhotoListView(ApiView):
    @extend_schema(
        operation_id="list_album_photos",
        parameters=[CursorQuerySerializer],
        responses=AlbumPhotoPageSerializer,
    )
    def get(self, request: Request, club_id: UUID) -> Response:
        photos = selectors.select_album_photos(self.viewer, club_id)
        page = get_page(photos, cursor=parse_cursor(request), page_size=PHOTO_PAGE_SIZE)
        return Response(AlbumPhotoPageSerializer(page).data)

    @extend_schema(
        operation_id="create_album_photo",
        request=serializers.AlbumPhotoCreateSerializer,
        responses={201: serializers.AlbumPhotoSerializer},
    )
    def post(self, request: Request, club_id: UUID) -> Response:
        """Adds an upload to the album. Sending the same `mediaId` again adds nothing."""
        body = parse_body(request, serializers.AlbumPhotoCreateSerializer)
        photo = services.create_album_photo(uploader=self.viewer, club_id=club_id, **body)
        return Response(serializers.AlbumPhotoSerializer(photo).data, status=201)


class AlbumPhotoView(ApiView):
    @extend_schema(operation_id="delete_album_photo", responses={204: None})
    def delete(self, request: Request, photo_id: UUID) -> Response:
        services.delete_album_photo(viewer=self.viewer, photo_id=photo_id)
        return Response(status=204)


class CaptionView(ApiView):
    @extend_schema(
        operation_id="update_caption",
        request=serializers.CaptionSerializer,
        responses=serializers.AlbumPhotoSerializer,
    )
    def put(self, request: Request, photo_id: UUID) -> Response:
        body = parse_body(request, serializers.CaptionSerializer)
        photo = services.update_caption(viewer=self.viewer, photo_id=photo_id, **body)
        return Response(serializers.AlbumPhotoSerializer(photo).data)
