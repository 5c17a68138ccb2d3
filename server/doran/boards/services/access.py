"""Who may change a post or comment that they can see."""

from doran.accounts.models import User
from doran.boards.models import Comment, Post
from doran.clubs.models import Club
from doran.core.errors import ForbiddenError


def require_author(viewer: User, content: Post | Comment) -> None:
    if content.author_id != viewer.id:
        raise ForbiddenError("author_only", f"The caller is not the author of {content.id}")


def require_author_or_host(viewer: User, content: Post | Comment, club: Club) -> None:
    if club.host_id != viewer.id:
        require_author(viewer, content)
