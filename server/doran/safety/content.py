"""Finds reported content, checks that the reporter could see it, and describes its evidence.

The checks ignore blocks and auto-hiding: a member may block first and report afterwards, and a
refusal would tell a blocked member about the block.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet

from doran.accounts.models import User
from doran.accounts.selectors import get_named_member
from doran.albums.models import AlbumPhoto
from doran.boards.models import Comment, Post
from doran.chat.models import ChannelMember, Message
from doran.clubs.models import Club
from doran.core.errors import NotFoundError
from doran.core.models import Row
from doran.core.selectors import get_first_or_404
from doran.matching.selectors import select_matches
from doran.safety.models import ReportContext
from doran.voice.models import VoiceProfile

PRECEDING_MESSAGE_COUNT = 10
FOLLOWING_MESSAGE_COUNT = 5


@dataclass(frozen=True)
class Snapshot:
    author_id: UUID | None
    written_at: datetime
    title: str = ""
    body: str = ""
    media_ids: Sequence[UUID | None] = ()


@dataclass(frozen=True)
class ReportedContent:
    target: Snapshot
    preceding: Sequence[Snapshot] = ()
    following: Sequence[Snapshot] = ()


def get_reported_content(reporter: User, context: str, target_ref: UUID) -> ReportedContent:
    return READERS_BY_CONTEXT[context](reporter, target_ref)


def get_row(rows: QuerySet[Row], row_id: UUID) -> Row:
    return get_first_or_404(rows.filter(id=row_id), rows.model.__name__)


def read_profile(reporter: User, user_id: UUID) -> ReportedContent:
    user = get_named_member(user_id)
    voice = VoiceProfile.objects.filter(user=user).first()
    return ReportedContent(
        Snapshot(
            author_id=user.id,
            written_at=voice.updated_at if voice else user.created_at,
            title=user.nickname,
            body=voice.transcript if voice else "",
            media_ids=[user.photo_id, voice.audio_id if voice else None],
        )
    )


def read_message(reporter: User, message_id: UUID) -> ReportedContent:
    live_messages = Message.objects.filter(is_removed=False)
    message = get_row(live_messages, message_id)
    joined_sequence = find_joined_sequence(reporter, message.channel_id)
    if joined_sequence is None or message.sequence <= joined_sequence:
        raise NotFoundError("Message")
    history = live_messages.filter(channel_id=message.channel_id, sequence__gt=joined_sequence)
    preceding = history.filter(sequence__lt=message.sequence).order_by("-sequence")
    following = history.filter(sequence__gt=message.sequence).order_by("sequence")
    return ReportedContent(
        copy_message(message),
        preceding=[copy_message(row) for row in preceding[:PRECEDING_MESSAGE_COUNT]][::-1],
        following=[copy_message(row) for row in following[:FOLLOWING_MESSAGE_COUNT]],
    )


def find_joined_sequence(user: User, channel_id: UUID) -> int | None:
    """A block or a leave ends the membership of a match chat, so the match itself counts too."""
    if select_matches(user).filter(channel_id=channel_id).exists():
        return 0
    memberships = ChannelMember.objects.filter(user=user, channel_id=channel_id)
    return memberships.values_list("joined_sequence", flat=True).first()


def read_post(reporter: User, post_id: UUID) -> ReportedContent:
    posts = Post.objects.filter(club__memberships__user=reporter, is_deleted=False)
    return ReportedContent(copy_post(get_row(posts, post_id)))


def read_comment(reporter: User, comment_id: UUID) -> ReportedContent:
    comments = Comment.objects.filter(post__club__memberships__user=reporter, is_deleted=False)
    comment = get_row(comments, comment_id)
    preceding = [copy_post(comment.post)]
    if comment.parent and not comment.parent.is_deleted:
        preceding.append(copy_comment(comment.parent))
    return ReportedContent(copy_comment(comment), preceding=preceding)


def read_album_photo(reporter: User, photo_id: UUID) -> ReportedContent:
    photo = get_row(AlbumPhoto.objects.filter(club__memberships__user=reporter), photo_id)
    return ReportedContent(
        Snapshot(
            photo.uploader_id, photo.created_at, body=photo.caption, media_ids=[photo.media_id]
        )
    )


def read_club(reporter: User, club_id: UUID) -> ReportedContent:
    club = get_row(Club.objects.filter(archived_at=None), club_id)
    return ReportedContent(
        Snapshot(
            author_id=club.host_id,
            written_at=club.created_at,
            title=club.name,
            body=club.description,
            media_ids=[club.cover_id],
        )
    )


def copy_message(message: Message) -> Snapshot:
    return Snapshot(
        message.sender_id, message.created_at, body=message.body, media_ids=[message.media_id]
    )


def copy_post(post: Post) -> Snapshot:
    media_ids = list(post.attachments.values_list("media_id", flat=True))
    return Snapshot(post.author_id, post.created_at, body=post.body, media_ids=media_ids)


def copy_comment(comment: Comment) -> Snapshot:
    return Snapshot(comment.author_id, comment.created_at, body=comment.body)


READERS_BY_CONTEXT: dict[str, Callable[[User, UUID], ReportedContent]] = {
    ReportContext.PROFILE: read_profile,
    ReportContext.CHAT: read_message,
    ReportContext.POST: read_post,
    ReportContext.COMMENT: read_comment,
    ReportContext.PHOTO: read_album_photo,
    ReportContext.CLUB: read_club,
}
