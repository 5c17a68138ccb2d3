from django.contrib.postgres.fields import ArrayField
from django.db import models

from doran.core.models import Entity


class MediaKind(models.TextChoices):
    PHOTO = "photo"
    AUDIO = "audio"


class Media(Entity):
    """A re-encoded upload.

    Refer to it with `on_delete=RESTRICT`. It lives while any row refers to it, and
    `services.release_media` deletes it and its files afterwards.
    """

    owner = models.ForeignKey("accounts.User", models.SET_NULL, null=True, related_name="+")
    kind = models.TextField(choices=MediaKind)
    width = models.PositiveSmallIntegerField(default=0)
    height = models.PositiveSmallIntegerField(default=0)
    blurhash = models.TextField(blank=True)
    duration_seconds = models.FloatField(default=0)
    # Waveform heights from 0 to 100.
    peaks = ArrayField(models.PositiveSmallIntegerField(), default=list)

    class Meta:
        verbose_name_plural = "media"
