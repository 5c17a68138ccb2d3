from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from doran.accounts.models import User
from doran.chat.models import Channel
from doran.core.models import Entity, Located
from doran.core.text import build_search_key
from doran.uploads.models import Media


class ClubCategory(models.TextChoices):
    HIKING = "hiking"
    EXERCISE = "exercise"
    VOLUNTEERING = "volunteering"
    SELF_DEVELOPMENT = "self_development"
    HOBBY = "hobby"
    SOCIAL = "social"


class ClubRole(models.TextChoices):
    HOST = "host"
    MEMBER = "member"


def list_bigrams(text: str) -> list[str]:
    """Returns the distinct pairs of adjacent characters in `text`."""
    return sorted({text[index : index + 2] for index in range(len(text) - 1)})


class Club(Entity, Located):
    """A club at its neighborhood's centroid. A closed one is archived: no host and no members."""

    host = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    name = models.TextField()
    category = models.TextField(choices=ClubCategory)
    description = models.TextField(blank=True)
    # Without one, the app shows the category's default cover.
    cover = models.ForeignKey(Media, models.RESTRICT, null=True, related_name="+")
    member_limit = models.PositiveSmallIntegerField()
    member_count = models.PositiveSmallIntegerField(default=0)
    chat_channel = models.OneToOneField(Channel, models.RESTRICT, related_name="+")
    # Set by open reports; keeps the club from everyone but its members.
    is_hidden = models.BooleanField(default=False)
    archived_at = models.DateTimeField(null=True)
    search_key = models.TextField()
    # A trigram index cannot serve a two-syllable word such as 등산.
    search_bigrams = ArrayField(models.TextField())

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(member_count__lte=F("member_limit")), name="club_within_limit"
            )
        ]
        indexes = [
            models.Index(fields=["lat", "lng"], name="club_position"),
            models.Index(fields=["category", "lat", "lng"], name="club_category_position"),
            GinIndex(fields=["search_bigrams"], name="club_search_bigrams", fastupdate=False),
        ]

    def __str__(self) -> str:
        return self.name

    def refresh_search_fields(self) -> None:
        """Derives the search columns from the club's text, without saving."""
        texts = (self.name, self.neighborhood_name, self.description)
        self.search_key = " ".join(build_search_key(text) for text in texts)
        self.search_bigrams = list_bigrams(self.search_key)


class ClubMember(models.Model):
    club = models.ForeignKey(Club, models.CASCADE, related_name="memberships", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    role = models.TextField(choices=ClubRole, default=ClubRole.MEMBER)
    joined_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["club", "user"], name="club_member_unique"),
            models.UniqueConstraint(
                fields=["club"], condition=Q(role=ClubRole.HOST), name="club_one_host"
            ),
        ]
        indexes = [models.Index(fields=["club", "role", "joined_at", "id"], name="club_roster")]

    @property
    def is_host(self) -> bool:
        return self.role == ClubRole.HOST


class ClubRemoval(Entity):
    """Keeps a removed member from rejoining until the host allows it."""

    club = models.ForeignKey(Club, models.CASCADE, related_name="removals", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["club", "user"], name="club_removal_unique")]
