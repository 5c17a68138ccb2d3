from uuid import UUID

from django.db import transaction
from django.utils import timezone

from doran.accounts.locks import lock_caller
from doran.accounts.models import User
from doran.boards.models import Comment, Post
from doran.boards.selectors import get_comment, lock_post
from doran.boards.services.access import require_author, require_author_or_host
from doran.boards.services.removal import remove_comment
from doran.core.errors import IdConflictError, NotFoundError
from doran.notifications.models import NoticeKind
from doran.notifications.services import send_notice


@transaction.atomic
def create_comment(
    *, author: User, post_id: UUID, comment_id: UUID, body: str, parent_id: UUID | None = None
) -> Comment:
    """A retry with the same `comment_id` makes no second comment, and its `body` wins.

    A reply to a reply joins the thread of the top-level comment.
    """
    lock_caller(author)
    post = lock_post(author, post_id)
    target = get_comment(author, parent_id) if parent_id else None
    if target and target.post_id != post.id:
        raise NotFoundError("Comment")
    now = timezone.now()
    comment, is_created = Comment.objects.get_or_create(
        id=comment_id,
        defaults={
            "post": post,
            "author": author,
            "body": body,
            "created_at": now,
            "parent_id": (target.parent_id or target.id) if target else None,
            "thread_started_at": target.thread_started_at if target else now,
        },
    )
    if is_created:
        send_comment_notice(author, post, target)
    elif (comment.author_id, comment.post_id) == (author.id, post.id):
        comment.body = body
        comment.save(update_fields=["body"])
    else:
        raise IdConflictError("Comment", comment_id)
    return comment


def send_comment_notice(author: User, post: Post, target: Comment | None) -> None:
    """Notifies the authors of `post` and of the answered comment, if they are still members."""
    author_ids = [content.author_id for content in (post, target) if content and content.author_id]
    recipients = post.club.memberships.filter(user__in=author_ids)
    send_notice(
        recipient_ids=recipients.values_list("user_id", flat=True),
        kind=NoticeKind.COMMENT,
        subject_id=post.id,
        subject_title=post.club.name,
        actor=author,
    )


def update_comment(*, viewer: User, comment_id: UUID, body: str) -> Comment:
    comment = get_comment(viewer, comment_id)
    require_author(viewer, comment)
    if body != comment.body:
        comment.body = body
        comment.edited_at = timezone.now()
        # The filter keeps a concurrent deletion in force.
        Comment.objects.filter(id=comment.id, is_deleted=False).update(
            body=body, edited_at=comment.edited_at
        )
    return comment


def delete_comment(*, viewer: User, comment_id: UUID) -> None:
    comment = get_comment(viewer, comment_id)
    require_author_or_host(viewer, comment, comment.post.club)
    remove_comment(comment=comment)
