from typing import Any

from rest_framework import serializers

from doran.core.limits import LIMITS
from doran.core.pagination import CursorQuerySerializer
from doran.core.serializers import (
    ApiSerializer,
    ClientIdField,
    LatitudeField,
    LongitudeField,
    TextField,
)
from doran.meetups.models import Meetup, MeetupKind, MeetupState
from doran.meetups.selectors import can_edit
from doran.notifications.event_schemas import register_event
from doran.profiles.serializers import MemberSerializer

MEETUP_LIMITS = LIMITS["meetup"]


class AttendeeSerializer(ApiSerializer):
    member = MemberSerializer(source="user")


class MeetupSerializer(ApiSerializer):
    """Needs a row of `select_meetups_for_display`, and `viewer` in its context."""

    id = serializers.UUIDField()
    club_id = serializers.UUIDField()
    club_name = serializers.CharField(source="club.name")
    kind = serializers.ChoiceField(MeetupKind.choices)
    title = serializers.CharField()
    starts_at = serializers.DateTimeField()
    place_name = serializers.CharField()
    lat = serializers.FloatField(allow_null=True, help_text="Null when no pin was placed.")
    lng = serializers.FloatField(allow_null=True)
    cost_krw = serializers.IntegerField()
    capacity = serializers.IntegerField()
    attendee_count = serializers.IntegerField()
    attendee_previews = AttendeeSerializer(many=True)
    state = serializers.ChoiceField(MeetupState.choices)
    is_attending = serializers.BooleanField()
    has_seat_request = serializers.BooleanField()
    can_edit = serializers.SerializerMethodField(help_text="The viewer is the host or creator.")

    def get_can_edit(self, meetup: Meetup) -> bool:
        return can_edit(self.context["viewer"], meetup)


@register_event("meetup.updated")
@register_event("meetup.cancelled")
class MeetupEventSerializer(ApiSerializer):
    meetup_id = serializers.UUIDField(source="id")
    club_id = serializers.UUIDField()
    title = serializers.CharField()


class MeetupListQuerySerializer(CursorQuerySerializer):
    period = serializers.ChoiceField(["upcoming", "past"], default="upcoming")


class MeetupUpdateSerializer(ApiSerializer):
    kind = serializers.ChoiceField(MeetupKind.choices)
    title = TextField(max_graphemes=MEETUP_LIMITS["titleMaxLength"])
    starts_at = serializers.DateTimeField(help_text="Without an offset, it is read as Korean time.")
    place_name = TextField(max_graphemes=MEETUP_LIMITS["placeNameMaxLength"])
    lat = LatitudeField(required=False, allow_null=True)
    lng = LongitudeField(required=False, allow_null=True)
    cost_krw = serializers.IntegerField(min_value=0, max_value=MEETUP_LIMITS["maxCostKrw"])
    capacity = serializers.IntegerField(min_value=1, max_value=LIMITS["club"]["maxMemberLimit"])

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # Each is absent, null or a number; the two must be of the same type.
        if type(attrs.get("lat", ...)) is not type(attrs.get("lng", ...)):
            raise serializers.ValidationError("lat and lng require each other.")
        return attrs


class MeetupCreateSerializer(MeetupUpdateSerializer):
    id = ClientIdField(source="meetup_id")
