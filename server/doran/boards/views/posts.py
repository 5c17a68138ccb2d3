from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts.api_view import ApiView
from doran.accounts.models import User
from doran.boards import selectors, serializers, services
from doran.core.pagination import (
    CursorQuerySerializer,
    create_page_serializer,
    get_page,
    parse_cursor,
)
from doran.core.validation import parse_body, parse_query

POST_PAGE_SIZE = 10

PostPageSerializer = create_page_serializer(serializers.PostSerializer)
PostHeartPageSerializer = create_page_serializer(serializers.PostHeartSerializer)


def respond_with_post(viewer: User, post_id: UUID, *, status: int = 200) -> Response:
    post = selectors.get_post_details(viewer, post_id)
    return Response(serializers.PostSerializer(post).data, status=status)


class BoardView(ApiView):
    @extend_schema(operation_id="get_board", responses=serializers.BoardSerializer)
    def get(self, request: Request, club_id: UUID) -> Response:
        return Response(serializers.BoardSerializer(selectors.get_board(self.viewer, club_id)).data)


class BoardVisitView(ApiView):
    @extend_schema(
        operation_id="record_board_visit",
        request=serializers.BoardVisitSerializer,
        responses={204: None},
    )
    def put(self, request: Request, club_id: UUID) -> Response:
        body = parse_body(request, serializers.BoardVisitSerializer)
        services.record_board_visit(viewer=self.viewer, club_id=club_id, **body)
        return Response(status=204)


class UnreadBoardsView(ApiView):
    @extend_schema(operation_id="list_unread_boards", responses=serializers.UnreadBoardsSerializer)
    def get(self, request: Request) -> Response:
        club_ids = selectors.list_unread_club_ids(self.viewer)
        return Response(serializers.UnreadBoardsSerializer({"club_ids": club_ids}).data)


class PostListView(ApiView):
    throttle_scope = "post"

    @extend_schema(
        operation_id="list_posts",
        parameters=[serializers.PostQuerySerializer],
        responses=PostPageSerializer,
    )
    def get(self, request: Request, club_id: UUID) -> Response:
        query = parse_query(request, serializers.PostQuerySerializer)
        posts = selectors.select_board_posts(
            self.viewer, club_id, search_text=query.get("search", "")
        )
        page = get_page(posts, cursor=query.get("cursor"), page_size=POST_PAGE_SIZE)
        return Response(PostPageSerializer(page).data)

    @extend_schema(
        operation_id="create_post",
        request=serializers.PostCreateSerializer,
        responses={201: serializers.PostSerializer},
    )
    def post(self, request: Request, club_id: UUID) -> Response:
        body = parse_body(request, serializers.PostCreateSerializer)
        post_id = body.pop("post_id")
        content = services.PostContent(**body)
        services.create_post(author=self.viewer, club_id=club_id, post_id=post_id, content=content)
        return respond_with_post(self.viewer, post_id, status=201)


class PostView(ApiView):
    @extend_schema(operation_id="get_post", responses=serializers.PostSerializer)
    def get(self, request: Request, post_id: UUID) -> Response:
        return respond_with_post(self.viewer, post_id)

    @extend_schema(
        operation_id="update_post",
        request=serializers.PostContentSerializer,
        responses=serializers.PostSerializer,
    )
    def put(self, request: Request, post_id: UUID) -> Response:
        content = services.PostContent(**parse_body(request, serializers.PostContentSerializer))
        services.update_post(viewer=self.viewer, post_id=post_id, content=content)
        return respond_with_post(self.viewer, post_id)

    @extend_schema(operation_id="delete_post", responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        services.delete_post(viewer=self.viewer, post_id=post_id)
        return Response(status=204)


class PinView(ApiView):
    @extend_schema(operation_id="pin_post", request=None, responses={204: None})
    def put(self, request: Request, post_id: UUID) -> Response:
        services.set_pin(viewer=self.viewer, post_id=post_id, is_pinned=True)
        return Response(status=204)

    @extend_schema(operation_id="unpin_post", responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        services.set_pin(viewer=self.viewer, post_id=post_id, is_pinned=False)
        return Response(status=204)


class HeartView(ApiView):
    @extend_schema(operation_id="send_post_heart", request=None, responses={204: None})
    def put(self, request: Request, post_id: UUID) -> Response:
        services.set_heart(viewer=self.viewer, post_id=post_id, has_heart=True)
        return Response(status=204)

    @extend_schema(operation_id="withdraw_post_heart", responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        services.set_heart(viewer=self.viewer, post_id=post_id, has_heart=False)
        return Response(status=204)


class HeartListView(ApiView):
    @extend_schema(
        operation_id="list_post_hearts",
        parameters=[CursorQuerySerializer],
        responses=PostHeartPageSerializer,
    )
    def get(self, request: Request, post_id: UUID) -> Response:
        page = get_page(
            selectors.select_post_hearts(self.viewer, post_id), cursor=parse_cursor(request)
        )
        return Response(PostHeartPageSerializer(page).data)
