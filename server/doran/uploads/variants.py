"""The files that make up each kind of media, and their names in the storage."""

from uuid import UUID

from doran.uploads.models import MediaKind

PHOTO_VARIANT = "photo.jpg"
THUMBNAIL_VARIANT = "thumbnail.webp"
AUDIO_VARIANT = "audio.m4a"

CONTENT_TYPES = {
    PHOTO_VARIANT: "image/jpeg",
    THUMBNAIL_VARIANT: "image/webp",
    AUDIO_VARIANT: "audio/mp4",
}

VARIANTS_BY_KIND: dict[str, tuple[str, ...]] = {
    MediaKind.PHOTO: (PHOTO_VARIANT, THUMBNAIL_VARIANT),
    MediaKind.AUDIO: (AUDIO_VARIANT,),
}


def build_storage_name(media_id: UUID, variant: str) -> str:
    return f"{media_id.hex[:2]}/{media_id}-{variant}"
