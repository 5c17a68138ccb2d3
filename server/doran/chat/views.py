from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts.api_view import ApiView
from doran.chat import selectors, serializers, services
from doran.chat.tickets import issue_ticket
from doran.core.pagination import CursorQuerySerializer, parse_cursor
from doran.core.validation import parse_body, parse_query


class ChatsView(ApiView):
    @extend_schema(
        operation_id="list_chats",
        parameters=[CursorQuerySerializer],
        responses=serializers.ChatPageSerializer,
    )
    def get(self, request: Request) -> Response:
        page = selectors.get_chat_page(self.viewer, cursor=parse_cursor(request))
        return Response(serializers.ChatPageSerializer(page).data)


class ChatView(ApiView):
    @extend_schema(operation_id="get_chat", responses=serializers.ChatSerializer)
    def get(self, request: Request, channel_id: UUID) -> Response:
        chat = selectors.get_chat(self.viewer, channel_id)
        return Response(serializers.ChatSerializer(chat).data)

    @extend_schema(operation_id="dismiss_chat", responses={204: None})
    def delete(self, request: Request, channel_id: UUID) -> Response:
        """Removes an ended chat from the caller's list."""
        services.dismiss_chat(user=self.viewer, channel_id=channel_id)
        return Response(status=204)


class MessagesView(ApiView):
    @extend_schema(
        operation_id="list_messages",
        parameters=[serializers.MessageRangeQuerySerializer],
        responses=serializers.MessageRangeSerializer,
    )
    def get(self, request: Request, channel_id: UUID) -> Response:
        """Returns the newest messages, older ones with `before`, or missed ones with `after`."""
        query = parse_query(request, serializers.MessageRangeQuerySerializer)
        messages = selectors.list_messages(self.viewer, channel_id, **query)
        context = {"viewer_id": self.viewer.id}
        return Response(serializers.MessageRangeSerializer(messages, context=context).data)


class ReadMarkView(ApiView):
    @extend_schema(
        operation_id="mark_chat_read", request=serializers.ReadMarkSerializer, responses={204: None}
    )
    def put(self, request: Request, channel_id: UUID) -> Response:
        body = parse_body(request, serializers.ReadMarkSerializer)
        services.mark_chat_read(user=self.viewer, channel_id=channel_id, **body)
        return Response(status=204)


class SocketTicketsView(ApiView):
    throttle_scope = "socket_ticket"

    @extend_schema(
        operation_id="create_socket_ticket",
        request=None,
        responses={201: serializers.SocketTicketSerializer},
    )
    def post(self, request: Request) -> Response:
        ticket = {"token": issue_ticket(self.session)}
        return Response(serializers.SocketTicketSerializer(ticket).data, status=201)
