from celery import shared_task

from doran.albums.models import AlbumPhoto
from doran.albums.services import remove_album_photos
from doran.boards.models import Post
from doran.boards.services import remove_post


@shared_task
def delete_closed_club_content() -> None:
    """Erases the boards and albums of closed clubs, which nobody can open any more."""
    for post in Post.objects.filter(club__archived_at__isnull=False, is_deleted=False).iterator():
        remove_post(post=post)
    remove_album_photos(photos=AlbumPhoto.objects.filter(club__archived_at__isnull=False))
