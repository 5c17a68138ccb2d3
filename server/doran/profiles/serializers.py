from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from doran.accounts.consents import get_consent_kinds
from doran.accounts.models import (
    ConsentKind,
    FontScale,
    Gender,
    Language,
    MeetPreference,
    User,
    UserStatus,
)
from doran.accounts.services import compute_age
from doran.core.limits import LIMITS
from doran.core.serializers import (
    ApiSerializer,
    LatitudeField,
    LongitudeField,
    NeighborhoodCodeField,
    TextField,
)
from doran.uploads.serializers import PhotoSerializer


class AgeBandSerializer(ApiSerializer):
    decade = serializers.IntegerField(help_text="50, 60, 70 ...")
    part = serializers.ChoiceField(["early", "late"])


@extend_schema_field(AgeBandSerializer)
class AgeBandField(serializers.Field):
    """Renders a birth year as the half of a decade that the age falls in."""

    def to_representation(self, value: int) -> dict[str, Any]:
        age = compute_age(value)
        return {"decade": age // 10 * 10, "part": "early" if age % 10 < 5 else "late"}


class MemberSerializer(ApiSerializer):
    """All that other members learn of a member. Needs `select_related("photo")`."""

    id = serializers.UUIDField()
    nickname = serializers.CharField()
    gender = serializers.ChoiceField(Gender.choices)
    age_band = AgeBandField(source="birth_year")
    neighborhood_name = serializers.CharField()
    photo = PhotoSerializer(allow_null=True)


class SettingsSerializer(ApiSerializer):
    meet_preference = serializers.ChoiceField(MeetPreference.choices)
    font_scale = serializers.ChoiceField(FontScale.choices)
    language = serializers.ChoiceField(Language.choices)
    notify_likes = serializers.BooleanField()
    notify_matches = serializers.BooleanField()
    notify_messages = serializers.BooleanField()
    notify_comments = serializers.BooleanField()
    notify_meetups = serializers.BooleanField()


class MeSerializer(MemberSerializer, SettingsSerializer):
    """The signed-in member. Basic info is blank until `hasBasicInfo`."""

    status = serializers.ChoiceField(UserStatus.choices)
    birth_year = serializers.IntegerField()
    gender = serializers.ChoiceField(Gender.choices, allow_blank=True)
    neighborhood_code = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    has_basic_info = serializers.BooleanField()
    consents = serializers.SerializerMethodField()
    suspension_reason = serializers.CharField()

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(ConsentKind.choices)))
    def get_consents(self, user: User) -> list[str]:
        return get_consent_kinds(user)


class MeUpdateSerializer(SettingsSerializer):
    nickname = TextField(
        min_graphemes=LIMITS["account"]["nicknameMinLength"],
        max_graphemes=LIMITS["account"]["nicknameMaxLength"],
    )
    gender = serializers.ChoiceField(Gender.choices)
    photo_id = serializers.UUIDField()
    neighborhood_code = NeighborhoodCodeField(source="neighborhood")
    lat = LatitudeField(help_text="The device position; without it, the neighborhood's centroid.")
    lng = LongitudeField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        position_names = {"lat", "lng", "neighborhood"}
        if attrs.keys() & {"lat", "lng"} and not position_names <= attrs.keys():
            raise serializers.ValidationError(
                "lat and lng require each other and neighborhoodCode."
            )
        return attrs


class ConsentsSerializer(ApiSerializer):
    kinds = serializers.ListField(
        child=serializers.ChoiceField(ConsentKind.choices), max_length=len(ConsentKind)
    )
