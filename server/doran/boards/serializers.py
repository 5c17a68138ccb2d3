from typing import Any

from rest_framework import serializers

from doran.core.limits import LIMITS
from doran.core.pagination import CursorQuerySerializer
from doran.core.serializers import ApiSerializer, ClientIdField, TextField
from doran.profiles.serializers import MemberSerializer
from doran.uploads.serializers import PhotoSerializer

BOARD_LIMITS = LIMITS["board"]


class PostClubSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    host_id = serializers.UUIDField(allow_null=True)


class PostSerializer(ApiSerializer):
    """A post with the counts that the viewer can see."""

    id = serializers.UUIDField()
    club = PostClubSerializer()
    author = MemberSerializer(allow_null=True, help_text="Null for a deleted member.")
    body = serializers.CharField()
    photos = PhotoSerializer(many=True)
    created_at = serializers.DateTimeField()
    edited_at = serializers.DateTimeField(allow_null=True)
    is_pinned = serializers.BooleanField()
    comment_count = serializers.IntegerField()
    heart_count = serializers.IntegerField()
    has_heart = serializers.BooleanField(help_text="Whether the viewer sent a heart.")


class PostQuerySerializer(CursorQuerySerializer):
    search = TextField(
        max_graphemes=BOARD_LIMITS["searchMaxLength"], required=False, allow_blank=True
    )


class PostContentSerializer(ApiSerializer):
    body = TextField(
        max_graphemes=BOARD_LIMITS["postMaxLength"], is_multiline=True, allow_blank=True
    )
    photo_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=BOARD_LIMITS["postMaxPhotoCount"], default=list
    )
    add_to_album = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        photo_ids = attrs["photo_ids"]
        if not attrs["body"] and not photo_ids:
            raise serializers.ValidationError({"body": "Required without photoIds."}, code="blank")
        if len(set(photo_ids)) < len(photo_ids):
            raise serializers.ValidationError({"photoIds": "Has a duplicate."}, code="duplicate")
        return attrs


class PostCreateSerializer(PostContentSerializer):
    id = ClientIdField(source="post_id")


class PinnedPostSerializer(ApiSerializer):
    id = serializers.UUIDField()
    author_id = serializers.UUIDField(allow_null=True)
    body = serializers.CharField()


class BoardSerializer(ApiSerializer):
    pinned_posts = PinnedPostSerializer(many=True)
    seen_until = serializers.DateTimeField(help_text="Other members' later posts are new.")


class BoardVisitSerializer(ApiSerializer):
    seen_until = serializers.DateTimeField(help_text="`createdAt` of the newest post shown.")


class UnreadBoardsSerializer(ApiSerializer):
    club_ids = serializers.ListField(child=serializers.UUIDField())


class PostHeartSerializer(ApiSerializer):
    id = serializers.UUIDField()
    member = MemberSerializer(source="user")


class CommentSerializer(ApiSerializer):
    id = serializers.UUIDField()
    parent_id = serializers.UUIDField(allow_null=True, help_text="Set on a reply.")
    author = MemberSerializer(allow_null=True, help_text="Null for a deleted member or comment.")
    body = serializers.CharField()
    created_at = serializers.DateTimeField()
    edited_at = serializers.DateTimeField(allow_null=True)
    is_deleted = serializers.BooleanField(help_text="An empty row that precedes its replies.")


class CommentBodySerializer(ApiSerializer):
    body = TextField(max_graphemes=BOARD_LIMITS["commentMaxLength"], is_multiline=True)


class CommentCreateSerializer(CommentBodySerializer):
    id = ClientIdField(source="comment_id")
    parent_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="The comment or reply that this one answers."
    )
