from collections.abc import Iterable
from typing import IO
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from doran.accounts.models import User
from doran.core.outages import convert_storage_errors
from doran.uploads import variants
from doran.uploads.audio import encode_audio
from doran.uploads.models import Media, MediaKind
from doran.uploads.photos import EncodedPhoto, encode_photo
from doran.uploads.selectors import select_unattached_media


def create_photo(*, owner: User, file: IO[bytes]) -> Media:
    return store_photo(owner=owner, photo=encode_photo(file))


def store_photo(*, owner: User, photo: EncodedPhoto) -> Media:
    media = Media.objects.create(
        owner=owner,
        kind=MediaKind.PHOTO,
        width=photo.width,
        height=photo.height,
        blurhash=photo.blurhash,
    )
    save_media_file(media, variants.PHOTO_VARIANT, photo.photo_bytes)
    save_media_file(media, variants.THUMBNAIL_VARIANT, photo.thumbnail_bytes)
    return media


def create_audio(*, owner: User, file: IO[bytes]) -> Media:
    audio = encode_audio(file)
    media = Media.objects.create(
        owner=owner,
        kind=MediaKind.AUDIO,
        duration_seconds=audio.duration_seconds,
        peaks=audio.peaks,
    )
    save_media_file(media, variants.AUDIO_VARIANT, audio.audio_bytes)
    return media


def save_media_file(media: Media, variant: str, content: bytes) -> None:
    """Runs after the row exists, so the sweep of unattached media also finds a partial upload."""
    with convert_storage_errors():
        default_storage.save(variants.build_storage_name(media.id, variant), ContentFile(content))


def release_media(*, media_ids: Iterable[UUID | None]) -> None:
    """After the commit, deletes those of `media_ids` that no row refers to any more.

    If the storage fails, the rows stay and the sweep of unattached media deletes them later.
    """
    present_ids = [media_id for media_id in media_ids if media_id]
    if present_ids:
        transaction.on_commit(lambda: delete_media_if_unattached(present_ids), robust=True)


def delete_media_if_unattached(media_ids: Iterable[UUID]) -> None:
    for media_id in media_ids:
        with transaction.atomic():
            # The lock waits for a transaction that is attaching this media.
            media = Media.objects.select_for_update().filter(id=media_id).first()
            if media and select_unattached_media().filter(id=media_id).exists():
                for variant in variants.VARIANTS_BY_KIND[media.kind]:
                    default_storage.delete(variants.build_storage_name(media.id, variant))
                media.delete()
