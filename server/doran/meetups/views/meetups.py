from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts.api_view import ApiView
from doran.core.pagination import CursorQuerySerializer, create_page_serializer, parse_cursor
from doran.core.validation import parse_body, parse_query
from doran.meetups import selectors, serializers, services
from doran.meetups.serializers import MeetupSerializer

MeetupPageSerializer = create_page_serializer(MeetupSerializer)
AttendeePageSerializer = create_page_serializer(serializers.AttendeeSerializer)


class BaseMeetupView(ApiView):
    def respond_with_meetup(self, meetup_id: UUID, *, status: int = 200) -> Response:
        meetup = selectors.get_meetup_for_display(self.viewer, meetup_id)
        serializer = MeetupSerializer(meetup, context={"viewer": self.viewer})
        return Response(serializer.data, status=status)


class ClubMeetupsView(BaseMeetupView):
    throttle_scope = "meetup"

    @extend_schema(
        operation_id="list_club_meetups",
        parameters=[serializers.MeetupListQuerySerializer],
        responses=MeetupPageSerializer,
    )
    def get(self, request: Request, club_id: UUID) -> Response:
        """Upcoming meetups soonest first, or past ones latest first."""
        query = parse_query(request, serializers.MeetupListQuerySerializer)
        page = selectors.get_club_meetup_page(self.viewer, club_id, **query)
        return Response(MeetupPageSerializer(page, context={"viewer": self.viewer}).data)

    @extend_schema(
        operation_id="create_meetup",
        request=serializers.MeetupCreateSerializer,
        responses={201: MeetupSerializer},
    )
    def post(self, request: Request, club_id: UUID) -> Response:
        fields = parse_body(request, serializers.MeetupCreateSerializer)
        meetup = services.create_meetup(creator=self.viewer, club_id=club_id, **fields)
        return self.respond_with_meetup(meetup.id, status=201)


class AttendingMeetupsView(ApiView):
    @extend_schema(
        operation_id="list_attending_meetups",
        parameters=[CursorQuerySerializer],
        responses=MeetupPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """The open and full meetups that the caller attends, soonest first."""
        page = selectors.get_attending_meetup_page(self.viewer, cursor=parse_cursor(request))
        return Response(MeetupPageSerializer(page, context={"viewer": self.viewer}).data)


class MeetupView(BaseMeetupView):
    throttle_scope = "meetup"

    @extend_schema(operation_id="get_meetup", responses=MeetupSerializer)
    def get(self, request: Request, meetup_id: UUID) -> Response:
        return self.respond_with_meetup(meetup_id)

    @extend_schema(
        operation_id="update_meetup",
        request=serializers.MeetupUpdateSerializer,
        responses=MeetupSerializer,
    )
    def patch(self, request: Request, meetup_id: UUID) -> Response:
        changes = parse_body(request, serializers.MeetupUpdateSerializer)
        services.update_meetup(user=self.viewer, meetup_id=meetup_id, **changes)
        return self.respond_with_meetup(meetup_id)


class CancelMeetupView(BaseMeetupView):
    @extend_schema(operation_id="cancel_meetup", request=None, responses=MeetupSerializer)
    def post(self, request: Request, meetup_id: UUID) -> Response:
        services.cancel_meetup(user=self.viewer, meetup_id=meetup_id)
        return self.respond_with_meetup(meetup_id)


class AttendView(BaseMeetupView):
    @extend_schema(operation_id="attend_meetup", request=None, responses=MeetupSerializer)
    def post(self, request: Request, meetup_id: UUID) -> Response:
        """Refuses with 409 `meetup_full`, `meetup_past` or `meetup_cancelled`."""
        services.attend_meetup(user=self.viewer, meetup_id=meetup_id)
        return self.respond_with_meetup(meetup_id)

    @extend_schema(operation_id="cancel_attendance", responses={200: MeetupSerializer})
    def delete(self, request: Request, meetup_id: UUID) -> Response:
        services.cancel_attendance(user=self.viewer, meetup_id=meetup_id)
        return self.respond_with_meetup(meetup_id)


class SeatRequestView(BaseMeetupView):
    @extend_schema(operation_id="request_seat", request=None, responses=MeetupSerializer)
    def post(self, request: Request, meetup_id: UUID) -> Response:
        services.request_seat(user=self.viewer, meetup_id=meetup_id)
        return self.respond_with_meetup(meetup_id)

    @extend_schema(operation_id="withdraw_seat_request", responses={200: MeetupSerializer})
    def delete(self, request: Request, meetup_id: UUID) -> Response:
        services.withdraw_seat_request(user=self.viewer, meetup_id=meetup_id)
        return self.respond_with_meetup(meetup_id)


class AttendeesView(ApiView):
    @extend_schema(
        operation_id="list_meetup_attendees",
        parameters=[CursorQuerySerializer],
        responses=AttendeePageSerializer,
    )
    def get(self, request: Request, meetup_id: UUID) -> Response:
        page = selectors.get_attendee_page(self.viewer, meetup_id, cursor=parse_cursor(request))
        return Response(AttendeePageSerializer(page).data)
