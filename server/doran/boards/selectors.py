from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Exists, Func, IntegerField, OuterRef, Prefetch, QuerySet, Subquery
from django.db.models.functions import Coalesce

from doran.accounts.models import User
from doran.accounts.selectors import exclude_blocked
from doran.boards.models import BoardVisit, Comment, Post, PostHeart, PostPhoto
from doran.clubs.models import ClubMember
from doran.clubs.selectors import get_membership
from doran.core.selectors import get_first_or_404
from doran.core.text import build_search_key

THREAD_ORDER = ("thread_started_at", "created_at", "id")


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


def count_post_rows(rows: QuerySet[Comment] | QuerySet[PostHeart]) -> Subquery:
    """Returns an expression that counts the `rows` of the outer query's post."""
    row_count = Func("id", function="COUNT", output_field=IntegerField())
    return Subquery(rows.filter(post=OuterRef("id")).values(row_count=row_count))


def add_post_details(posts: QuerySet[Post], viewer: User) -> QuerySet[Post]:
    """Loads what `PostSerializer` renders. The counts leave out what `viewer` cannot see."""
    return (
        posts.defer("search_key")
        .select_related("author__photo")
        .prefetch_related(Prefetch("attachments", PostPhoto.objects.select_related("media")))
        .annotate(
            comment_count=count_post_rows(select_visible_comments(viewer).filter(is_deleted=False)),
            heart_count=count_post_rows(select_visible_hearts(viewer)),
            has_heart=Exists(PostHeart.objects.filter(post=OuterRef("id"), user=viewer)),
        )
    )


def select_board_posts(viewer: User, club_id: UUID, *, search_text: str = "") -> QuerySet[Post]:
    posts = exclude_invisible_posts(get_membership(viewer, club_id).club.posts.all(), viewer)
    if search_key := build_search_key(search_text):
        posts = posts.filter(search_key__contains=search_key)
    return add_post_details(posts, viewer)


def select_accessible_posts(viewer: User) -> QuerySet[Post]:
    """Returns the posts that `viewer` may see, across their clubs."""
    return exclude_invisible_posts(Post.objects.filter(club__memberships__user=viewer), viewer)


def get_post(viewer: User, post_id: UUID) -> Post:
    return get_first_or_404(select_accessible_posts(viewer).filter(id=post_id), "Post")


def lock_post(viewer: User, post_id: UUID) -> Post:
    """`get_post` with a row lock, which serializes the writes to a post and its comments."""
    posts = select_accessible_posts(viewer).filter(id=post_id)
    return get_first_or_404(posts.select_for_update(of=["self"]), "Post")


def get_post_details(viewer: User, post_id: UUID) -> Post:
    posts = select_accessible_posts(viewer).filter(id=post_id).select_related("club")
    return get_first_or_404(add_post_details(posts, viewer), "Post")


def select_post_comments(viewer: User, post_id: UUID) -> QuerySet[Comment]:
    post = get_post(viewer, post_id)
    return select_visible_comments(viewer).filter(post=post).select_related("author__photo")


def select_post_hearts(viewer: User, post_id: UUID) -> QuerySet[PostHeart]:
    post = get_post(viewer, post_id)
    return select_visible_hearts(viewer).filter(post=post).select_related("user__photo")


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
    visit = BoardVisit.objects.filter(membership=membership).first()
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
