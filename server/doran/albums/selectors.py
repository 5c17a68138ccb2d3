from uuid import UUID

from django.db.models import QuerySet

from doran.accounts.models import User
from doran.accounts.selectors import exclude_blocked
from doran.albums.models import AlbumPhoto
from doran.clubs.selectors import get_membership
from doran.core.selectors import get_first_or_404


def select_visible_photos(viewer: User) -> QuerySet[AlbumPhoto]:
    """Applies blocks. The caller checks the membership."""
    photos = AlbumPhoto.objects.select_related("media", "uploader__photo")
    return exclude_blocked(photos, viewer, user_field="uploader")


def select_album_photos(viewer: User, club_id: UUID) -> QuerySet[AlbumPhoto]:
    membership = get_membership(viewer, club_id)
    return select_visible_photos(viewer).filter(club=membership.club)


def get_album_photo(viewer: User, photo_id: UUID) -> AlbumPhoto:
    """Returns a photo of one of `viewer`'s clubs, unless a block hides it."""
    photos = select_visible_photos(viewer).filter(id=photo_id, club__memberships__user=viewer)
    return get_first_or_404(photos, "Photo")
