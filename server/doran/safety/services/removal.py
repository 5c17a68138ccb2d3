"""Removes reported content. Content that is already gone is skipped."""

from collections.abc import Callable
from uuid import UUID

from doran.accounts.models import User, UserStatus
from doran.albums.models import AlbumPhoto
from doran.albums.services import remove_album_photos
from doran.boards.models import Comment, Post
from doran.boards.services import remove_comment, remove_post
from doran.chat.models import Message
from doran.chat.services import remove_message
from doran.clubs.models import Club
from doran.meetups.services import dissolve_club
from doran.notifications.events import close_sockets
from doran.safety.models import ReportContext
from doran.uploads.services import release_media
from doran.voice.services import delete_voice_data


def reset_profile(user_id: UUID) -> None:
    """Deletes the photo and voice, so the member completes onboarding again."""
    for user in User.objects.filter(id=user_id).exclude(status=UserStatus.DELETED):
        delete_voice_data(user=user)
        release_media(media_ids=[user.photo_id])
        user.photo = None
        if user.status != UserStatus.SUSPENDED:
            user.status = UserStatus.ONBOARDING
        user.save(update_fields=["photo", "status"])
        close_sockets(user_id=user.id)


def remove_reported_message(message_id: UUID) -> None:
    for message in Message.objects.filter(id=message_id):
        remove_message(message=message)


def remove_reported_post(post_id: UUID) -> None:
    for post in Post.objects.filter(id=post_id):
        remove_post(post=post)


def remove_reported_comment(comment_id: UUID) -> None:
    for comment in Comment.objects.filter(id=comment_id):
        remove_comment(comment=comment)


def remove_reported_photo(photo_id: UUID) -> None:
    remove_album_photos(photos=AlbumPhoto.objects.filter(id=photo_id))


def close_reported_club(club_id: UUID) -> None:
    if Club.objects.filter(id=club_id, archived_at=None).exists():
        dissolve_club(club_id=club_id)


REMOVERS_BY_CONTEXT: dict[str, Callable[[UUID], None]] = {
    ReportContext.PROFILE: reset_profile,
    ReportContext.CHAT: remove_reported_message,
    ReportContext.POST: remove_reported_post,
    ReportContext.COMMENT: remove_reported_comment,
    ReportContext.PHOTO: remove_reported_photo,
    ReportContext.CLUB: close_reported_club,
}
