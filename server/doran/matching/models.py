from typing import Any
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from doran.accounts.models import User
from doran.chat.models import Channel
from doran.core.models import Entity


class BitStringField(models.Field):
    def db_type(self, connection: Any) -> str:
        return "bit varying"


class Candidate(models.Model):
    """The narrow copy of a member and their voice profile that ranking scans.

    Only the triggers of migration 0002 write it, so no write to either source can leave it stale.
    """

    # These seven fields equal the `User` fields of the same name.
    id = models.UUIDField(primary_key=True)
    lat = models.FloatField()
    lng = models.FloatField()
    is_hidden = models.BooleanField()
    status = models.TextField()
    gender = models.TextField()
    meet_preference = models.TextField()

    self_count = models.SmallIntegerField()
    ideal_count = models.SmallIntegerField()
    # One bit for each common keyword: self keywords in the first half, ideal ones in the second.
    keyword_bits = BitStringField()
    # The keywords that have no bit: free ones, and later additions to the vocabulary.
    other_self_keywords = ArrayField(models.TextField())
    other_ideal_keywords = ArrayField(models.TextField())


class RecommendationAction(models.TextChoices):
    NONE = "none"
    LIKE = "like"
    PASS = "pass"


class Recommendation(models.Model):
    """One card of a member's list for one day. Ascending ids are the order of the stack."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    candidate = models.ForeignKey(User, models.CASCADE, related_name="+")
    date = models.DateField()
    score = models.FloatField()
    action = models.TextField(choices=RecommendationAction, default=RecommendationAction.NONE)
    # The card has been on top of the stack.
    is_shown = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "date", "candidate"], name="recommendation_unique"
            )
        ]


class Like(Entity):
    sender = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    recipient = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    # The recipient has opened Hearts since it arrived. The sender never learns this.
    is_seen = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["sender", "recipient"], name="like_unique"),
            models.CheckConstraint(condition=~Q(sender=F("recipient")), name="like_not_self"),
        ]
        indexes = [
            models.Index(fields=["sender", "-created_at", "-id"], name="like_sent"),
            models.Index(fields=["recipient", "-created_at", "-id"], name="like_received"),
        ]


class LikeUsage(models.Model):
    """The number of Likes that a member sent on `date`. Deleting a Like does not lower it."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    date = models.DateField()
    like_count = models.PositiveSmallIntegerField()


class MatchState(models.TextChoices):
    ACTIVE = "active"
    ENDED = "ended"


class Match(Entity):
    """Two members who liked each other. The row outlives the match, so a pair matches only once."""

    user_a = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    user_b = models.ForeignKey(User, models.CASCADE, related_name="+")
    channel = models.OneToOneField(Channel, models.PROTECT, related_name="match")
    state = models.TextField(choices=MatchState, default=MatchState.ACTIVE)

    class Meta:
        verbose_name_plural = "matches"
        constraints = [
            models.UniqueConstraint(fields=["user_a", "user_b"], name="match_unique"),
            models.CheckConstraint(condition=Q(user_a__lt=F("user_b")), name="match_ordered_pair"),
        ]

    def get_partner(self, user: User) -> User:
        return self.user_b if self.user_a_id == user.id else self.user_a

    def get_partner_id(self, user: User) -> UUID:
        return self.user_b_id if self.user_a_id == user.id else self.user_a_id
