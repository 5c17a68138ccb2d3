from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts.api_view import ApiView
from doran.boards import selectors, serializers, services
from doran.core.pagination import (
    CursorQuerySerializer,
    create_page_serializer,
    get_page,
    parse_cursor,
)
from doran.core.validation import parse_body

COMMENT_PAGE_SIZE = 30

CommentPageSerializer = create_page_serializer(serializers.CommentSerializer)


class CommentListView(ApiView):
    throttle_scope = "post"

    @extend_schema(
        operation_id="list_comments",
        parameters=[CursorQuerySerializer],
        responses=CommentPageSerializer,
    )
    def get(self, request: Request, post_id: UUID) -> Response:
        """Lists comments from the oldest, each followed by its replies."""
        page = get_page(
            selectors.select_post_comments(self.viewer, post_id),
            cursor=parse_cursor(request),
            ordering=selectors.THREAD_ORDER,
            page_size=COMMENT_PAGE_SIZE,
        )
        return Response(CommentPageSerializer(page).data)

    @extend_schema(
        operation_id="create_comment",
        request=serializers.CommentCreateSerializer,
        responses={201: serializers.CommentSerializer},
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        body = parse_body(request, serializers.CommentCreateSerializer)
        comment = services.create_comment(author=self.viewer, post_id=post_id, **body)
        return Response(serializers.CommentSerializer(comment).data, status=201)


class CommentView(ApiView):
    @extend_schema(
        operation_id="update_comment",
        request=serializers.CommentBodySerializer,
        responses=serializers.CommentSerializer,
    )
    def put(self, request: Request, comment_id: UUID) -> Response:
        body = parse_body(request, serializers.CommentBodySerializer)
        comment = services.update_comment(viewer=self.viewer, comment_id=comment_id, **body)
        return Response(serializers.CommentSerializer(comment).data)

    @extend_schema(operation_id="delete_comment", responses={204: None})
    def delete(self, request: Request, comment_id: UUID) -> Response:
        services.delete_comment(viewer=self.viewer, comment_id=comment_id)
        return Response(status=204)
