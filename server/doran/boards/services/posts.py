from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from doran.accounts.locks import lock_caller
from doran.accounts.models import User
from doran.albums.services import add_to_album
from doran.boards.models import BoardVisit, Post, PostHeart, PostPhoto
from doran.boards.selectors import exclude_invisible_posts, lock_post
from doran.boards.services.access import require_author, require_author_or_host
from doran.boards.services.removal import detach_photos, remove_post
from doran.clubs.models import Club
from doran.clubs.selectors import get_membership
from doran.clubs.services.memberships import lock_membership
from doran.core.errors import ConflictError, ForbiddenError, IdConflictError
from doran.core.limits import LIMITS
from doran.core.text import build_search_key
from doran.uploads.models import MediaKind
from doran.uploads.selectors import list_own_media

MAX_PINNED_COUNT = LIMITS["board"]["maxPinnedCount"]


@dataclass(frozen=True)
class PostContent:
    body: str
    photo_ids: list[UUID] = field(default_factory=list)
    add_to_album: bool = False


@transaction.atomic
def create_post(*, author: User, club_id: UUID, post_id: UUID, content: PostContent) -> Post:
    """A retry with the same `post_id` makes no second post, and its `content` wins."""
    lock_caller(author)
    club = get_membership(author, club_id).club
    post, _ = Post.objects.select_for_update().get_or_create(
        id=post_id, defaults={"club": club, "author": author}
    )
    if (post.author_id, post.club_id) != (author.id, club.id) or post.is_deleted or post.is_hidden:
        raise IdConflictError("Post", post_id)
    save_content(post, author, content)
    return post


@transaction.atomic
def update_post(*, viewer: User, post_id: UUID, content: PostContent) -> None:
    lock_caller(viewer)
    post = lock_post(viewer, post_id)
    require_author(viewer, post)
    if (post.body, [photo.id for photo in post.photos]) != (content.body, content.photo_ids):
        post.edited_at = timezone.now()
    save_content(post, viewer, content)


def save_content(post: Post, author: User, content: PostContent) -> None:
    media_list = list_own_media(author, content.photo_ids, kind=MediaKind.PHOTO)
    post.body = content.body
    post.search_key = build_search_key(content.body)
    post.save(update_fields=["body", "search_key", "edited_at"])
    detach_photos(post)
    PostPhoto.objects.bulk_create(
        PostPhoto(post=post, media=media, index=index) for index, media in enumerate(media_list)
    )
    if content.add_to_album:
        add_to_album(uploader=author, club=post.club, media_list=media_list)


@transaction.atomic
def delete_post(*, viewer: User, post_id: UUID) -> None:
    post = lock_post(viewer, post_id)
    require_author_or_host(viewer, post, post.club)
    remove_post(post=post)


@transaction.atomic
def set_pin(*, viewer: User, post_id: UUID, is_pinned: bool) -> None:
    post = lock_post(viewer, post_id)
    # The lock keeps concurrent pins within the limit.
    club = Club.objects.select_for_update(no_key=True).get(id=post.club_id)
    if club.host_id != viewer.id:
        raise ForbiddenError("host_required", "Only the host may pin a post")
    if is_pinned == post.is_pinned:
        return
    if is_pinned:
        pinned_posts = club.posts.filter(pinned_at__isnull=False)
        visible_posts = exclude_invisible_posts(pinned_posts, viewer)
        if visible_posts.count() >= MAX_PINNED_COUNT:
            raise ConflictError("pin_limit_reached", f"{MAX_PINNED_COUNT} posts are already pinned")
        # The host cannot unpin a hidden or blocked post, so it must not hold a pin.
        pinned_posts.exclude(id__in=visible_posts).update(pinned_at=None)
    post.pinned_at = timezone.now() if is_pinned else None
    post.save(update_fields=["pinned_at"])


@transaction.atomic
def set_heart(*, viewer: User, post_id: UUID, has_heart: bool) -> None:
    lock_caller(viewer)
    post = lock_post(viewer, post_id)
    if has_heart:
        PostHeart.objects.get_or_create(post=post, user=viewer)
    else:
        post.hearts.filter(user=viewer).delete()


@transaction.atomic
def record_board_visit(*, viewer: User, club_id: UUID, seen_until: datetime) -> None:
    """Moves the read position to `seen_until`, but never backwards or into the future."""
    membership = lock_membership(viewer, club_id)
    seen_until = min(seen_until, timezone.now())
    BoardVisit.objects.get_or_create(
        membership=membership, defaults={"seen_until": membership.joined_at}
    )
    BoardVisit.objects.filter(membership=membership, seen_until__lt=seen_until).update(
        seen_until=seen_until
    )
