"""Removes reported content and tells its author. Content that is already gone is skipped."""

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
from doran.notifications.models import NoticeKind
from doran.notifications.services import send_notice
from doran.safety.models import ReportContext
from doran.uploads.services import release_media
from doran.voice.services import delete_voice_data


def reset_profile(user_id: UUID) -> None:
    """Deletes the photo and voice, so the member completes onboarding again."""
    for user in User.objects.filter(id=user_id).exclude(status=UserStatus.DELETED):
        # Only an active member receives notices, so this precedes the change of status.
        notify_author(user.id, NoticeKind.PROFILE_REMOVED, user.id)
        delete_voice_data(user=user)
        release_media(media_ids=[user.photo_id])
        user.photo = None
        if user.status != UserStatus.SUSPENDED:
            user.status = UserStatus.ONBOARDING
        user.save(update_fields=["photo", "status"])
        close_sockets(user_id=user.id)


def remove_reported_message(message_id: UUID) -> None:
    for message in Message.objects.filter(id=message_id, is_removed=False):
        remove_message(message=message)
        notify_author(message.sender_id, NoticeKind.MESSAGE_REMOVED, message_id)


def remove_reported_post(post_id: UUID) -> None:
    for post in Post.objects.filter(id=post_id, is_deleted=False):
        remove_post(post=post)
        notify_author(post.author_id, NoticeKind.POST_REMOVED, post_id)


def remove_reported_comment(comment_id: UUID) -> None:
    for comment in Comment.objects.filter(id=comment_id, is_deleted=False):
        remove_comment(comment=comment)
        notify_author(comment.author_id, NoticeKind.COMMENT_REMOVED, comment_id)


def remove_reported_photo(photo_id: UUID) -> None:
    photos = AlbumPhoto.objects.filter(id=photo_id)
    for photo in photos:
        notify_author(photo.uploader_id, NoticeKind.PHOTO_REMOVED, photo_id)
    remove_album_photos(photos=photos)


def close_reported_club(club_id: UUID) -> None:
    for club in Club.objects.filter(id=club_id, archived_at=None):
        dissolve_club(club_id=club_id)
        notify_author(club.host_id, NoticeKind.CLUB_REMOVED, club_id, title=club.name)


def notify_author(
    author_id: UUID | None, kind: NoticeKind, content_id: UUID, *, title: str = ""
) -> None:
    if author_id:
        send_notice(
            recipient_ids=[author_id], kind=kind, subject_id=content_id, subject_title=title
        )


REMOVERS_BY_CONTEXT: dict[str, Callable[[UUID], None]] = {
    ReportContext.PROFILE: reset_profile,
    ReportContext.CHAT: remove_reported_message,
    ReportContext.POST: remove_reported_post,
    ReportContext.COMMENT: remove_reported_comment,
    ReportContext.PHOTO: remove_reported_photo,
    ReportContext.CLUB: close_reported_club,
}
