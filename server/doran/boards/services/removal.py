"""Deletion without an access check, for requests, moderation and account deletion."""

from django.db import transaction

from doran.accounts.models import User
from doran.boards.models import Comment, Post, PostHeart
from doran.uploads.services import release_media


@transaction.atomic
def remove_post(*, post: Post) -> None:
    """Erases the text, photos, comments and hearts of `post`."""
    Post.objects.filter(id=post.id).update(is_deleted=True, body="", search_key="", pinned_at=None)
    detach_photos(post)
    post.comments.all().delete()
    post.hearts.all().delete()


def detach_photos(post: Post) -> None:
    """A file survives if the album refers to it or this transaction attaches it again."""
    release_media(media_ids=post.attachments.values_list("media_id", flat=True))
    post.attachments.all().delete()


@transaction.atomic
def remove_comment(*, comment: Comment) -> None:
    """Erases `comment`. Its replies stay, below an empty row."""
    # The lock waits for a reply that is being added.
    post = Post.objects.select_for_update().get(id=comment.post_id)
    post.comments.filter(id=comment.id).update(is_deleted=True, body="", author=None)
    # Deleting the last reply of a deleted comment leaves that one without replies too.
    for comment_id in filter(None, (comment.id, comment.parent_id)):
        post.comments.filter(id=comment_id, is_deleted=True, replies=None).delete()


@transaction.atomic
def delete_board_data(*, user: User) -> None:
    """Keeps `user`'s posts and comments, without an author, and deletes their hearts."""
    Post.objects.filter(author=user).update(author=None)
    Comment.objects.filter(author=user).update(author=None)
    PostHeart.objects.filter(user=user).delete()
