from django.contrib.auth.models import AbstractUser
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from doran.core.models import Entity, Located


class Moderator(AbstractUser):
    """A staff login for the moderator console. Members are `User` rows and have no password."""


class UserStatus(models.TextChoices):
    ONBOARDING = "onboarding"
    ANALYZING = "analyzing"
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class Gender(models.TextChoices):
    FEMALE = "female"
    MALE = "male"


class MeetPreference(models.TextChoices):
    EVERYONE = "everyone"
    FEMALE = "female"
    MALE = "male"


class FontScale(models.TextChoices):
    LARGE = "large"
    EXTRA_LARGE = "extra_large"


class Language(models.TextChoices):
    KOREAN = "ko"
    ENGLISH = "en"


class User(Entity, Located):
    """A member."""

    # Null after deletion, so that the same Kakao account can join again.
    kakao_id = models.TextField(unique=True, null=True, blank=True)
    birth_year = models.PositiveSmallIntegerField()
    status = models.TextField(choices=UserStatus, default=UserStatus.ONBOARDING)
    nickname = models.TextField(blank=True)
    gender = models.TextField(choices=Gender, blank=True)
    photo = models.ForeignKey("uploads.Media", models.RESTRICT, null=True, related_name="+")
    meet_preference = models.TextField(choices=MeetPreference, default=MeetPreference.EVERYONE)
    font_scale = models.TextField(choices=FontScale, default=FontScale.LARGE)
    language = models.TextField(choices=Language, default=Language.KOREAN)
    notify_likes = models.BooleanField(default=True)
    notify_matches = models.BooleanField(default=True)
    notify_messages = models.BooleanField(default=True)
    notify_comments = models.BooleanField(default=True)
    notify_meetups = models.BooleanField(default=True)
    # Set by open reports; keeps the member out of recommendations and Hearts.
    is_hidden = models.BooleanField(default=False)
    suspension_reason = models.TextField(blank=True)
    deleted_at = models.DateTimeField(null=True)

    # DRF's throttles read this attribute of `request.user`.
    is_authenticated = True

    def __str__(self) -> str:
        return self.nickname or str(self.id)

    @property
    def has_basic_info(self) -> bool:
        return bool(self.nickname and self.gender and self.photo_id and self.neighborhood_code)


class Session(Entity):
    """One sign-in on one device. Deleting the row revokes its tokens at once."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    refreshed_at = models.DateTimeField(default=timezone.now)


class ConsentKind(models.TextChoices):
    TERMS = "terms"
    PRIVACY = "privacy"
    VOICE = "voice"
    LOCATION = "location"


class Consent(models.Model):
    user = models.ForeignKey(User, models.CASCADE, related_name="consents")
    kind = models.TextField(choices=ConsentKind)
    version = models.TextField()
    accepted_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "kind", "version"], name="consent_unique")
        ]


class LocationUse(models.Model):
    """The period in which one device position was stored and used. It holds no coordinates."""

    user = models.ForeignKey(User, models.CASCADE, related_name="location_uses")
    started_at = models.DateTimeField(default=timezone.now)
    ended_at = models.DateTimeField(null=True)


class AgeRejection(models.Model):
    """All that is stored of someone under the minimum age."""

    kakao_id = models.TextField(primary_key=True)
    is_rejected = models.BooleanField(default=True)


class SuspendedIdentity(models.Model):
    """Keeps a suspension in force after its account is deleted."""

    kakao_id_hash = models.TextField(primary_key=True)
    suspension_reason = models.TextField()


class Block(Entity):
    blocker = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    blocked = models.ForeignKey(User, models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="block_unique"),
            models.CheckConstraint(condition=~Q(blocker=F("blocked")), name="block_not_self"),
        ]
