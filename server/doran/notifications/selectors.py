from django.db.models import QuerySet

from doran.accounts.models import User
from doran.accounts.selectors import exclude_blocked
from doran.notifications.models import Notice


def select_notices(viewer: User) -> QuerySet[Notice]:
    return exclude_blocked(Notice.objects.filter(recipient=viewer), viewer, user_field="actor")
