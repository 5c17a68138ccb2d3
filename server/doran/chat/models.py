from django.db import models
from django.utils import timezone

from doran.accounts.models import User
from doran.core.models import Entity
from doran.uploads.models import Media


class ChannelKind(models.TextChoices):
    MATCH = "match"
    CLUB = "club"


class Channel(Entity):
    """The conversation of one match or one club."""

    kind = models.TextField(choices=ChannelKind)
    # The id of the match or club. Not a foreign key, since those apps are in a higher layer.
    subject_id = models.UUIDField(unique=True)
    # A club's name, category and cover, which the clubs app keeps current.
    title = models.TextField(blank=True)
    club_category = models.TextField(blank=True)
    cover = models.ForeignKey(Media, models.RESTRICT, null=True, related_name="+")
    # A match's shared keywords as `{id, label_ko, label_en}`, for conversation openers.
    shared_keywords = models.JSONField(default=list)
    last_sequence = models.PositiveIntegerField(default=0)
    last_activity_at = models.DateTimeField(default=timezone.now)
    is_closed = models.BooleanField(default=False)


class ChannelMember(models.Model):
    channel = models.ForeignKey(Channel, models.CASCADE, related_name="members", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    # The other side of a match. It stays after they leave, and is null after their deletion.
    partner = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    # The member sees only the messages after this one.
    joined_sequence = models.PositiveIntegerField(default=0)
    read_sequence = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["channel", "user"], name="channel_member_unique")
        ]


class MessageKind(models.TextChoices):
    TEXT = "text"
    PHOTO = "photo"
    VOICE = "voice"


class ScamWarning(models.TextChoices):
    BANK_ACCOUNT = "bank_account"
    MONEY_REQUEST = "money_request"
    LINK = "link"
    MESSENGER_ID = "messenger_id"


class Message(Entity):
    """A message. The sender generates its `id`, so a retry stores nothing new."""

    channel = models.ForeignKey(Channel, models.CASCADE, related_name="messages", db_index=False)
    # Counts from 1 within the channel, without gaps, in commit order.
    sequence = models.PositiveIntegerField()
    sender = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    kind = models.TextField(choices=MessageKind)
    body = models.TextField(blank=True)
    media = models.ForeignKey(Media, models.RESTRICT, null=True, related_name="+")
    scam_warning = models.TextField(choices=ScamWarning, blank=True)
    # The content was erased, by a moderator or with the sender's account.
    is_removed = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["channel", "sequence"], name="message_sequence_unique")
        ]

    @property
    def photo(self) -> Media | None:
        return self.media if self.kind == MessageKind.PHOTO else None

    @property
    def audio(self) -> Media | None:
        return self.media if self.kind == MessageKind.VOICE else None
