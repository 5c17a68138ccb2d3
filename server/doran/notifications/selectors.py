from dataclasses import dataclass

from django.db.models import QuerySet

from doran.accounts.models import User
from doran.accounts.selectors import exclude_blocked
from doran.core.pagination import Page, get_page
from doran.core.selectors import load_only
from doran.notifications.models import Notice

NOTICE_FIELDS = ("kind", "subject_id", "subject_title", "is_read", "created_at", "actor__nickname")


@dataclass
class NoticePage(Page[Notice]):
    unread_count: int


def select_notices(viewer: User) -> QuerySet[Notice]:
    return exclude_blocked(Notice.objects.filter(recipient=viewer), viewer, user_field="actor")


def get_notice_page(viewer: User, *, cursor: str | None = None) -> NoticePage:
    notices = select_notices(viewer)
    page = get_page(load_only(notices, *NOTICE_FIELDS), cursor=cursor)
    return NoticePage(page.results, page.next_cursor, notices.filter(is_read=False).count())
