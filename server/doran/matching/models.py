from typing import Any

from django.db import models
from django.db.models import F, Q

from doran.accounts.models import User
from doran.chat.models import Channel
from doran.core.models import Entity
from doran.voice.models import VoiceProfile


class BitStringField(models.Field):
    def db_type(self, connection: Any) -> str:
        return "bit varying"


class CandidateSignature(models.Model):
    """The narrow copy of a voice profile and its member's position that ranking scans.

    Database triggers write it (migration 0002), so no write to either source can leave it stale.
    """

    profile = models.OneToOneField(VoiceProfile, models.CASCADE, primary_key=True, related_name="+")
    lat = models.FloatField()
    lng = models.FloatField()
    self_count = models.SmallIntegerField()
    ideal_count = models.SmallIntegerField()
    # One set bit a keyword, at the index that `signatures.compute_bit_index` gives.
    bits = BitStringField()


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
    channel = models.OneToOneField(Channel, models.PROTECT, related_name="+")
    state = models.TextField(choices=MatchState, default=MatchState.ACTIVE)

    class Meta:
        verbose_name_plural = "matches"
        constraints = [
            models.UniqueConstraint(fields=["user_a", "user_b"], name="match_unique"),
            models.CheckConstraint(condition=Q(user_a__lt=F("user_b")), name="match_ordered_pair"),
        ]

    def get_partner(self, user: User) -> User:
        return self.user_b if self.user_a_id == user.id else self.user_a
