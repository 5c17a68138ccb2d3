from django.db import models
from django.db.models import Q
from django.utils.functional import cached_property

from doran.accounts.models import User
from doran.clubs.models import Club, ClubMember
from doran.core.models import Entity
from doran.uploads.models import Media


class Post(Entity):
    """A deleted post keeps an empty row, so that a late retry cannot publish it again."""

    club = models.ForeignKey(Club, models.CASCADE, related_name="posts", db_index=False)
    # Null after the author deleted their account.
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    body = models.TextField(blank=True)
    search_key = models.TextField(blank=True)
    edited_at = models.DateTimeField(null=True)
    pinned_at = models.DateTimeField(null=True)
    # Set by open reports; hides the post until a moderator decides.
    is_hidden = models.BooleanField(default=False)
    is_deleted = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["club", "-created_at", "-id"], name="post_board"),
            models.Index(fields=["club"], condition=Q(pinned_at__isnull=False), name="post_pinned"),
        ]

    @property
    def is_pinned(self) -> bool:
        return self.pinned_at is not None

    @cached_property
    def ordered_attachments(self) -> list["PostPhoto"]:
        """`add_post_details` prefetches into this attribute."""
        return list(self.attachments.select_related("media"))

    @property
    def photos(self) -> list[Media]:
        return [attachment.media for attachment in self.ordered_attachments]


class PostPhoto(models.Model):
    post = models.ForeignKey(Post, models.CASCADE, related_name="attachments", db_index=False)
    media = models.ForeignKey(Media, models.RESTRICT, related_name="+")
    index = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["index"]
        constraints = [models.UniqueConstraint(fields=["post", "index"], name="post_photo_unique")]


class PostHeart(Entity):
    post = models.ForeignKey(Post, models.CASCADE, related_name="hearts", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["post", "user"], name="post_heart_unique")]


class Comment(Entity):
    """A top-level comment, or a reply to the top-level comment `parent`."""

    post = models.ForeignKey(Post, models.CASCADE, related_name="comments", db_index=False)
    parent = models.ForeignKey("self", models.CASCADE, null=True, related_name="replies")
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    body = models.TextField(blank=True)
    # `created_at` of the top-level comment. Sorting by it puts replies below their parent.
    thread_started_at = models.DateTimeField()
    edited_at = models.DateTimeField(null=True)
    # A deleted comment keeps an empty row for as long as it has replies.
    is_deleted = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["post", "thread_started_at", "created_at", "id"], name="comment_thread"
            )
        ]


class BoardVisit(models.Model):
    """How far a member has read a board. Without a row, posts since they joined are new."""

    membership = models.OneToOneField(
        ClubMember, models.CASCADE, primary_key=True, related_name="board_visit"
    )
    seen_until = models.DateTimeField()
