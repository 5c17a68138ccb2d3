"""Posts, comments and hearts on every club's board."""

from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

from dev.seed.albums import list_club_users
from dev.seed.clubs import get_club
from dev.seed.files import create_illustration_media, load_seed_data
from dev.seed.members import get_member
from doran.boards.models import BoardVisit, Comment, Post, PostHeart, PostPhoto
from doran.clubs.models import Club, ClubMember
from doran.core.text import build_search_key

LAST_VISIT_AGE = timedelta(hours=12)
COMMENT_INTERVAL = timedelta(minutes=11)


def seed_boards() -> None:
    boards = load_seed_data("boards")
    for club_name, rows in boards.items():
        club = get_club(club_name)
        for row in rows:
            seed_post(club, row)
    seen_until = timezone.now() - LAST_VISIT_AGE
    BoardVisit.objects.bulk_create(
        BoardVisit(membership=membership, seen_until=seen_until)
        for membership in ClubMember.objects.all()
    )


def seed_post(club: Club, row: dict[str, Any]) -> Post:
    """Creates one entry of `boards.yaml`."""
    author = get_member(row["author"])
    created_at = timezone.now() - timedelta(hours=row.get("hours_ago", 0))
    post = Post.objects.create(
        club=club,
        author=author,
        body=row["body"],
        search_key=build_search_key(row["body"]),
        created_at=created_at,
        pinned_at=created_at if row.get("is_pinned") else None,
    )
    PostPhoto.objects.bulk_create(
        PostPhoto(post=post, media=create_illustration_media(author, name), index=index)
        for index, name in enumerate(row.get("photos", []))
    )
    other_users = [user for user in list_club_users(club) if user != author]
    PostHeart.objects.bulk_create(
        PostHeart(post=post, user=user) for user in other_users[::-1][: row.get("hearts", 0)]
    )
    for index, (comment_row, *reply_rows) in enumerate(row.get("threads", []), start=1):
        parent = seed_comment(post, comment_row, created_at=created_at + index * COMMENT_INTERVAL)
        for reply_index, reply_row in enumerate(reply_rows, start=1):
            replied_at = parent.created_at + reply_index * COMMENT_INTERVAL
            seed_comment(post, reply_row, created_at=replied_at, parent=parent)
    return post


def seed_comment(
    post: Post, row: dict[str, str], *, created_at: datetime, parent: Comment | None = None
) -> Comment:
    [(nickname, body)] = row.items()
    return Comment.objects.create(
        post=post,
        parent=parent,
        author=get_member(nickname),
        body=body,
        created_at=created_at,
        thread_started_at=parent.created_at if parent else created_at,
    )
