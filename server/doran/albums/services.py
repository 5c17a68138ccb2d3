from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from doran.accounts.locks import lock_caller
from doran.accounts.models import User
from doran.albums.models import AlbumPhoto
from doran.albums.selectors import get_album_photo
from doran.clubs.models import Club
from doran.clubs.selectors import get_membership
from doran.core.errors import ForbiddenError
from doran.uploads.models import Media, MediaKind
from doran.uploads.selectors import get_own_media
from doran.uploads.services import release_media


@transaction.atomic
def create_album_photo(*, uploader: User, club_id: UUID, media_id: UUID) -> AlbumPhoto:
    """Adds one of `uploader`'s uploads. Repeating the call returns the same photo."""
    lock_caller(uploader)
    club = get_membership(uploader, club_id).club
    media = get_own_media(uploader, media_id, kind=MediaKind.PHOTO)
    add_to_album(uploader=uploader, club=club, media_list=[media])
    return AlbumPhoto.objects.get(club=club, media=media)


def add_to_album(*, uploader: User, club: Club, media_list: Sequence[Media]) -> None:
    """Skips media that the album holds. The first of `media_list` comes first in the grid."""
    photos = [
        AlbumPhoto(club=club, uploader=uploader, media=media) for media in reversed(media_list)
    ]
    AlbumPhoto.objects.bulk_create(photos, ignore_conflicts=True)


def update_caption(*, viewer: User, photo_id: UUID, caption: str) -> AlbumPhoto:
    photo = get_album_photo(viewer, photo_id)
    if photo.uploader_id != viewer.id:
        raise ForbiddenError("author_only", "Only the uploader may change a caption")
    photo.caption = caption
    AlbumPhoto.objects.filter(id=photo.id).update(caption=caption)
    return photo


def delete_album_photo(*, viewer: User, photo_id: UUID) -> None:
    photo = get_album_photo(viewer, photo_id)
    if viewer.id not in (photo.uploader_id, photo.club.host_id):
        raise ForbiddenError("author_only", "Only the uploader or the host may delete a photo")
    remove_album_photos(photos=AlbumPhoto.objects.filter(id=photo.id))


@transaction.atomic
def remove_album_photos(*, photos: QuerySet[AlbumPhoto]) -> None:
    """Deletes `photos` without an access check."""
    release_media(media_ids=photos.values_list("media_id", flat=True))
    photos.delete()


def delete_album_data(*, user: User) -> None:
    """Keeps `user`'s photos in their albums, without an uploader."""
    AlbumPhoto.objects.filter(uploader=user).update(uploader=None)
