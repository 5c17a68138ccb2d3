from collections.abc import Sequence
from typing import IO
from uuid import UUID

from django.core.files.storage import default_storage
from django.db.models import Exists, ManyToOneRel, OuterRef, QuerySet

from doran.accounts.models import User
from doran.core.errors import InvalidInputError
from doran.uploads.models import Media, MediaKind
from doran.uploads.variants import build_storage_name

# What `PhotoSerializer` and `AudioSerializer` read.
PHOTO_FIELDS = ("width", "height", "blurhash")
AUDIO_FIELDS = ("duration_seconds", "peaks")


def get_own_media(owner: User, media_id: UUID, *, kind: MediaKind) -> Media:
    return list_own_media(owner, [media_id], kind=kind)[0]


def list_own_media(owner: User, media_ids: Sequence[UUID], *, kind: MediaKind) -> list[Media]:
    """Returns `owner`'s uploads in the order of `media_ids`; members attach no one else's.

    Locks them against deletion, since a foreign key is checked only at the commit.
    """
    own_media = Media.objects.filter(owner=owner, kind=kind).select_for_update(no_key=True)
    media_by_id = own_media.order_by("id").in_bulk(media_ids)
    for media_id in media_ids:
        if media_id not in media_by_id:
            raise InvalidInputError(
                "media_not_found", f"Media {media_id} is not one of the caller's {kind} uploads"
            )
    return [media_by_id[media_id] for media_id in media_ids]


def select_unattached_media() -> QuerySet[Media]:
    """Returns the media that no row of any model refers to."""
    media = Media.objects.all()
    for relation in Media._meta.get_fields(include_hidden=True):
        if isinstance(relation, ManyToOneRel):
            rows = relation.field.model._base_manager.filter(
                **{relation.field.name: OuterRef("id")}
            )
            media = media.filter(~Exists(rows))
    return media


def open_media_file(media_id: UUID, variant: str) -> IO[bytes]:
    return default_storage.open(build_storage_name(media_id, variant))
