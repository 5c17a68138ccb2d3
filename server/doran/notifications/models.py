from django.db import models

from doran.accounts.models import Session, User
from doran.core.models import Entity


class NoticeKind(models.TextChoices):
    LIKE = "like"
    MATCH = "match"
    MESSAGE = "message"
    COMMENT = "comment"
    MEETUP_CANCELLED = "meetup_cancelled"
    MEETUP_CHANGED = "meetup_changed"
    MEETUP_SEAT_OPEN = "meetup_seat_open"
    CLUB_HOST = "club_host"
    REPORT_ACTIONED = "report_actioned"
    REPORT_DISMISSED = "report_dismissed"
    PROFILE_REMOVED = "profile_removed"
    MESSAGE_REMOVED = "message_removed"
    POST_REMOVED = "post_removed"
    COMMENT_REMOVED = "comment_removed"
    PHOTO_REMOVED = "photo_removed"
    CLUB_REMOVED = "club_removed"


class Notice(Entity):
    recipient = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    kind = models.TextField(choices=NoticeKind)
    actor = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    # What a tap opens. By kind: a user, channel, post, meetup, club, report or removed content.
    subject_id = models.UUIDField()
    subject_title = models.TextField(blank=True)
    is_read = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["recipient", "-created_at", "-id"], name="notice_inbox")]


class DevicePlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"
    WEB = "web"


class DeviceToken(models.Model):
    """One installation of the app. It belongs to a session, so sign-out deletes it."""

    token = models.TextField(primary_key=True)
    session = models.ForeignKey(Session, models.CASCADE, related_name="+")
    platform = models.TextField(choices=DevicePlatform)
