from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, Prefetch, QuerySet
from django.db.models.functions import Coalesce

from doran.accounts.models import User
from doran.accounts.selectors import exclude_blocked
from doran.boards.models import BoardVisit, Comment, Post, PostHeart, PostPhoto
from doran.clubs.models import ClubMember
from doran.clubs.selectors import get_membership, require_membership
from doran.core.selectors import (
    SubqueryCount,
    find_first,
    get_first_or_404,
    load_only,
    prefix_fields,
    require_row,
)
from doran.core.text import build_search_key
from doran.profiles.selectors import MEMBER_FIELDS
from doran.uploads.selectors import PHOTO_FIELDS

THREAD_ORDER = ("thread_started_at", "created_at", "id")
POST_FIELDS = (
    *("body", "created_at", "edited_at", "pinned_at", "club__name", "club__host"),
    *prefix_fields("author", MEMBER_FIELDS),
)
COMMENT_FIELDS = (
    *("parent", "body", "thread_started_at", "created_at", "edited_at", "is_deleted"),
    *prefix_fields("author", MEMBER_FIELDS),
)


@dataclass
class Board:
    pinned_posts: list[Post]
    seen_until: datetime


def exclude_invisible_posts(posts: QuerySet[Post], viewer: User) -> QuerySet[Post]:
    """Drops deleted, hidden and blocked posts. The caller checks the membership."""
    live_posts = posts.filter(is_deleted=False, is_hidden=False)
    return exclude_blocked(live_posts, viewer, user_field="author")


def select_visible_comments(viewer: User) -> QuerySet[Comment]:
    """A block hides a member's comments together with the replies to them."""
    comments = exclude_blocked(Comment.objects.all(), viewer, user_field="author")
    return exclude_blocked(comments, viewer, user_field="parent__author")


def select_visible_hearts(viewer: User) -> QuerySet[PostHeart]:
    return exclude_blocked(PostHeart.objects.all(), viewer, user_field="user")


def add_post_details(posts: QuerySet[Post], viewer: User) -> QuerySet[Post]:
    """Loads what `PostSerializer` renders. The counts leave out what `viewer` cannot see."""
    attachments = load_only(PostPhoto.objects.all(), "post", *prefix_fields("media", PHOTO_FIELDS))
    prefetch = Prefetch("attachments", attachments, to_attr="ordered_attachments")
    comments = select_visible_comments(viewer).filter(post=OuterRef("id"), is_deleted=False)
    hearts = select_visible_hearts(viewer).filter(post=OuterRef("id"))
    return (
        load_only(posts, *POST_FIELDS)
        .prefetch_related(prefetch)  # type: ignore[no-redef]
        .annotate(
            comment_count=SubqueryCount(comments.values("id")),
            heart_count=SubqueryCount(hearts.values("id")),
            has_heart=Exists(PostHeart.objects.filter(post=OuterRef("id"), user=viewer)),
        )
    )


def select_board_posts(viewer: User, club_id: UUID, *, search_text: str = "") -> QuerySet[Post]:
    require_membership(viewer, club_id)
    posts = exclude_invisible_posts(Post.objects.filter(club_id=club_id), viewer)
    if search_key := build_search_key(search_text):
        posts = posts.filter(search_key__contains=search_key)
    return add_post_details(posts, viewer)


def select_accessible_posts(viewer: User) -> QuerySet[Post]:
    """Returns the posts that `viewer` may see, across their clubs."""
    return exclude_invisible_posts(Post.objects.filter(club__memberships__user=viewer), viewer)


def require_post(viewer: User, post_id: UUID) -> None:
    require_row(select_accessible_posts(viewer).filter(id=post_id), "Post")


def lock_post(viewer: User, post_id: UUID) -> Post:
    """Returns an accessible post. Its row lock serializes the writes to it and its comments."""
    posts = select_accessible_posts(viewer).filter(id=post_id)
    return get_first_or_404(posts.select_for_update(of=["self"]), "Post")


def get_post_details(viewer: User, post_id: UUID) -> Post:
    posts = select_accessible_posts(viewer).filter(id=post_id)
    return get_first_or_404(add_post_details(posts, viewer), "Post")


def select_post_comments(viewer: User, post_id: UUID) -> QuerySet[Comment]:
    require_post(viewer, post_id)
    return load_only(select_visible_comments(viewer).filter(post_id=post_id), *COMMENT_FIELDS)


def select_post_hearts(viewer: User, post_id: UUID) -> QuerySet[PostHeart]:
    require_post(viewer, post_id)
    hearts = select_visible_hearts(viewer).filter(post_id=post_id)
    return load_only(hearts, "created_at", *prefix_fields("user", MEMBER_FIELDS))


def get_comment(viewer: User, comment_id: UUID) -> Comment:
    """Returns an undeleted comment that `viewer` may see, on a post that they may see."""
    comments = select_visible_comments(viewer).filter(
        id=comment_id, is_deleted=False, post__in=select_accessible_posts(viewer)
    )
    return get_first_or_404(comments, "Comment")


def get_board(viewer: User, club_id: UUID) -> Board:
    membership = get_membership(viewer, club_id)
    pinned_posts = exclude_invisible_posts(
        membership.club.posts.filter(pinned_at__isnull=False), viewer
    )
    visit = find_first(BoardVisit.objects.filter(membership=membership))
    return Board(
        pinned_posts=list(pinned_posts.order_by("-pinned_at")),
        seen_until=visit.seen_until if visit else membership.joined_at,
    )


def list_unread_club_ids(viewer: User) -> list[UUID]:
    """Returns `viewer`'s clubs in which someone else posted since `viewer` read the board."""
    new_posts = Post.objects.filter(club=OuterRef("club"), created_at__gt=OuterRef("seen_until"))
    new_posts = exclude_invisible_posts(new_posts, viewer).exclude(author=viewer)
    memberships = (
        ClubMember.objects.filter(user=viewer)
        .annotate(seen_until=Coalesce("board_visit__seen_until", "joined_at"))
        .filter(Exists(new_posts))
    )
    return list(memberships.values_list("club_id", flat=True))
