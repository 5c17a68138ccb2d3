from uuid import UUID

from django.db.models import QuerySet

from doran.accounts.models import User
from doran.accounts.selectors import exclude_blocked
from doran.albums.models import AlbumPhoto
from doran.clubs.selectors import require_membership
from doran.core.selectors import get_first_or_404, load_only, prefix_fields
from doran.profiles.selectors import MEMBER_FIELDS
from doran.uploads.selectors import PHOTO_FIELDS

ALBUM_PHOTO_FIELDS = (
    *("caption", "created_at"),
    *prefix_fields("media", PHOTO_FIELDS),
    *prefix_fields("uploader", MEMBER_FIELDS),
)


def select_visible_photos(viewer: User) -> QuerySet[AlbumPhoto]:
    """Applies blocks. The caller checks the membership."""
    return exclude_blocked(AlbumPhoto.objects.all(), viewer, user_field="uploader")


def select_album_photos(viewer: User, club_id: UUID) -> QuerySet[AlbumPhoto]:
    require_membership(viewer, club_id)
    return load_only(select_visible_photos(viewer).filter(club_id=club_id), *ALBUM_PHOTO_FIELDS)


def get_album_photo(viewer: User, photo_id: UUID) -> AlbumPhoto:
    """Returns a photo of one of `viewer`'s clubs, unless a block hides it."""
    photos = select_visible_photos(viewer).filter(id=photo_id, club__memberships__user=viewer)
    return get_first_or_404(load_only(photos, *ALBUM_PHOTO_FIELDS, "club__host"), "Photo")
