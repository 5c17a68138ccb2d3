from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from doran.accounts.models import User
from doran.clubs import interests, selectors
from doran.clubs.models import Club, ClubCategory, ClubRole
from doran.core.distance import compute_distance_km
from doran.core.limits import LIMITS
from doran.core.pagination import CursorQuerySerializer
from doran.core.serializers import ApiSerializer, ClientIdField, NeighborhoodCodeField, TextField
from doran.notifications.event_schemas import register_event
from doran.profiles.serializers import MemberSerializer
from doran.uploads.serializers import PhotoSerializer
from doran.voice.serializers import KeywordSerializer

CLUB_LIMITS = LIMITS["club"]
MEMBER_PREVIEW_COUNT = 5


def build_viewer_context(viewer: User) -> dict:
    """Returns the `context` that the club serializers need."""
    return {
        "viewer": viewer,
        "roles_by_club_id": selectors.get_roles_by_club_id(viewer),
        "interests": interests.list_interests(viewer),
    }


class ClubMemberSerializer(ApiSerializer):
    member = MemberSerializer(source="user")
    role = serializers.ChoiceField(ClubRole.choices)
    joined_at = serializers.DateTimeField()


class ClubRemovalSerializer(ApiSerializer):
    member = MemberSerializer(source="user")
    removed_at = serializers.DateTimeField(source="created_at")


class ClubSummarySerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    category = serializers.ChoiceField(ClubCategory.choices)
    neighborhood_name = serializers.CharField()
    cover = PhotoSerializer(allow_null=True, help_text="Null for the category's default cover.")
    member_count = serializers.IntegerField()
    member_limit = serializers.IntegerField()
    distance_km = serializers.SerializerMethodField()
    role = serializers.SerializerMethodField(help_text="The viewer's; null for a non-member.")
    matching_keyword = serializers.SerializerMethodField()

    def get_distance_km(self, club: Club) -> float:
        return round(compute_distance_km(self.context["viewer"].position, club.position), 1)

    @extend_schema_field(serializers.ChoiceField(ClubRole.choices, allow_null=True))
    def get_role(self, club: Club) -> str | None:
        roles_by_club_id: dict[UUID, str] = self.context["roles_by_club_id"]
        return roles_by_club_id.get(club.id)

    @extend_schema_field(KeywordSerializer(allow_null=True))
    def get_matching_keyword(self, club: Club) -> dict | None:
        keyword = interests.find_matching_keyword(club, self.context["interests"])
        return KeywordSerializer(keyword.id).data if keyword else None


class ClubSerializer(ClubSummarySerializer):
    description = serializers.CharField()
    neighborhood_code = serializers.CharField()
    lat = serializers.FloatField(help_text="Of the neighborhood's centroid.")
    lng = serializers.FloatField()
    is_hidden = serializers.BooleanField(help_text="Reported; only its members can open it.")
    created_at = serializers.DateTimeField()
    chat_channel_id = serializers.SerializerMethodField(help_text="Null for a non-member.")
    is_removed = serializers.SerializerMethodField(help_text="The viewer may not rejoin.")
    member_previews = serializers.SerializerMethodField(
        help_text="The first visible members, starting with the host."
    )

    def get_chat_channel_id(self, club: Club) -> UUID | None:
        return club.chat_channel_id if self.get_role(club) else None

    def get_is_removed(self, club: Club) -> bool:
        return not self.get_role(club) and selectors.is_removed(self.context["viewer"], club)

    @extend_schema_field(ClubMemberSerializer(many=True))
    def get_member_previews(self, club: Club) -> object:
        members = selectors.select_visible_members(self.context["viewer"], club)
        previews = members.order_by(*selectors.MEMBER_ORDERING)[:MEMBER_PREVIEW_COUNT]
        return ClubMemberSerializer(previews, many=True).data


@register_event("club.left")
class ClubEventSerializer(ApiSerializer):
    club_id = serializers.UUIDField(source="id")


class ClubSearchQuerySerializer(CursorQuerySerializer):
    radius_km = serializers.IntegerField(
        min_value=1, max_value=CLUB_LIMITS["maxRadiusKm"], default=CLUB_LIMITS["defaultRadiusKm"]
    )
    category = serializers.ChoiceField(ClubCategory.choices, required=False)
    search = TextField(
        max_graphemes=CLUB_LIMITS["searchMaxLength"], required=False, allow_blank=True
    )


class ClubUpdateSerializer(ApiSerializer):
    name = TextField(
        min_graphemes=CLUB_LIMITS["nameMinLength"], max_graphemes=CLUB_LIMITS["nameMaxLength"]
    )
    category = serializers.ChoiceField(ClubCategory.choices)
    neighborhood_code = NeighborhoodCodeField(source="neighborhood")
    description = TextField(
        max_graphemes=CLUB_LIMITS["descriptionMaxLength"],
        is_multiline=True,
        required=False,
        allow_blank=True,
    )
    cover_id = serializers.UUIDField(required=False, allow_null=True)
    member_limit = serializers.IntegerField(
        min_value=CLUB_LIMITS["minMemberLimit"], max_value=CLUB_LIMITS["maxMemberLimit"]
    )


class ClubCreateSerializer(ClubUpdateSerializer):
    id = ClientIdField(source="club_id")


class HostTransferSerializer(ApiSerializer):
    user_id = serializers.UUIDField()
