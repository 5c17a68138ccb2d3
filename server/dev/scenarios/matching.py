from django.utils import timezone

from doran.matching.models import LikeUsage
from doran.matching.selectors import DAILY_LIKE_COUNT


def use_all_likes(*, user_id: str) -> None:
    """Puts the member at today's limit of Likes."""
    LikeUsage(user_id=user_id, date=timezone.localdate(), like_count=DAILY_LIKE_COUNT).save()
