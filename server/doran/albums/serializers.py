from rest_framework import serializers

from doran.core.limits import LIMITS
from doran.core.serializers import ApiSerializer, TextField
from doran.profiles.serializers import MemberSerializer
from doran.uploads.serializers import PhotoSerializer


class AlbumPhotoSerializer(ApiSerializer):
    id = serializers.UUIDField()
    photo = PhotoSerializer(source="media")
    uploader = MemberSerializer(allow_null=True, help_text="Null for a deleted member.")
    caption = serializers.CharField()
    created_at = serializers.DateTimeField()


class AlbumPhotoCreateSerializer(ApiSerializer):
    media_id = serializers.UUIDField(help_text="One of the caller's photo uploads.")


class CaptionSerializer(ApiSerializer):
    caption = TextField(max_graphemes=LIMITS["album"]["captionMaxLength"], allow_blank=True)
