from datetime import timedelta
from itertools import cycle
from typing import Any

from django.utils import timezone

from dev.seed.albums import CAPTIONS_BY_ILLUSTRATION, add_illustration, list_club_users
from dev.seed.boards import seed_post
from doran.albums.models import AlbumPhoto
from doran.clubs.models import Club
from doran.uploads.models import Media, MediaKind


def create_post(*, club_id: str, photo_count: int = 0, **row: Any) -> dict[str, str]:
    """Creates a post from the keys of an entry in dev/seed/boards.yaml; by default the host's."""
    club = Club.objects.get(id=club_id)
    names = list(CAPTIONS_BY_ILLUSTRATION)
    defaults = {
        "author": str(club.host),
        "body": "오늘 둘레길 함께해 주셔서 고맙습니다. 단풍이 참 고왔지요.",
        "photos": names[photo_count : photo_count * 2],
    }
    post = seed_post(club, defaults | row)
    # Members who joined before the post see it as new.
    club.memberships.update(joined_at=timezone.now() - timedelta(hours=12))
    return {"id": str(post.id)}


def create_album_photos(*, club_id: str, count: int, days_apart: float = 0.01) -> None:
    """Fills the album from now backwards. The members take turns, starting with the host."""
    club = Club.objects.get(id=club_id)
    sources = zip(range(count), cycle(list_club_users(club)), cycle(CAPTIONS_BY_ILLUSTRATION))
    for index, user, name in sources:
        created_at = timezone.now() - timedelta(days=index * days_apart)
        add_illustration(club, user, name=name, created_at=created_at)


def create_album_rows(*, club_id: str, count: int) -> None:
    """Fills the album quickly with the host's photos, one an hour, that have no files."""
    club = Club.objects.get(id=club_id)
    media_list = Media.objects.bulk_create(
        Media(owner=club.host, kind=MediaKind.PHOTO, width=1600, height=1200) for _ in range(count)
    )
    now = timezone.now()
    AlbumPhoto.objects.bulk_create(
        AlbumPhoto(
            club=club, uploader=club.host, media=media, created_at=now - timedelta(hours=index)
        )
        for index, media in enumerate(media_list)
    )
