from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from doran.core.serializers import ApiSerializer
from doran.uploads import variants
from doran.uploads.models import Media, MediaKind
from doran.uploads.signed_urls import build_media_url


@extend_schema_field({"type": "string", "description": "Signed; relative to the API address."})
class MediaUrlField(serializers.Field):
    def __init__(self, variant: str) -> None:
        self.variant = variant
        super().__init__(source="*", read_only=True)

    def to_representation(self, value: Media) -> str:
        return build_media_url(value.id, self.variant)


class PhotoSerializer(ApiSerializer):
    id = serializers.UUIDField()
    url = MediaUrlField(variants.PHOTO_VARIANT)
    thumbnail_url = MediaUrlField(variants.THUMBNAIL_VARIANT)
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    blurhash = serializers.CharField()


class AudioSerializer(ApiSerializer):
    id = serializers.UUIDField()
    url = MediaUrlField(variants.AUDIO_VARIANT)
    duration_sec = serializers.FloatField(source="duration_seconds")
    peaks = serializers.ListField(child=serializers.IntegerField(min_value=0, max_value=100))


class UploadSerializer(ApiSerializer):
    file = serializers.FileField()
    kind = serializers.ChoiceField(MediaKind.choices)


class SignatureQuerySerializer(ApiSerializer):
    expires = serializers.IntegerField()
    signature = serializers.CharField()
