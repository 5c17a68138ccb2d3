from django.db import models

from doran.accounts.models import User
from doran.clubs.models import Club
from doran.core.models import Entity
from doran.uploads.models import Media


class AlbumPhoto(Entity):
    club = models.ForeignKey(Club, models.CASCADE, related_name="album_photos", db_index=False)
    # Null after the uploader deleted their account.
    uploader = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    media = models.ForeignKey(Media, models.RESTRICT, related_name="+", db_index=False)
    caption = models.TextField(blank=True)

    class Meta:
        constraints = [
            # Makes a retry idempotent. `media` comes first to serve lookups by upload.
            models.UniqueConstraint(fields=["media", "club"], name="album_photo_unique")
        ]
        indexes = [models.Index(fields=["club", "-created_at", "-id"], name="album_photo_grid")]
