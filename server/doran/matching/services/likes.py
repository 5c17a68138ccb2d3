from uuid import UUID

from django.db import transaction
from django.utils import timezone

from doran.accounts.locks import lock_caller
from doran.accounts.models import User
from doran.accounts.selectors import exclude_undiscoverable
from doran.core.errors import ConflictError, LimitReachedError, NotFoundError
from doran.core.selectors import get_first_or_404
from doran.matching import selectors
from doran.matching.models import Like, LikeUsage, Match, MatchState, RecommendationAction
from doran.matching.serializers import MemberEventSerializer
from doran.matching.services.matches import create_match
from doran.notifications.events import publish_event
from doran.notifications.models import NoticeKind
from doran.notifications.services import send_notice


@transaction.atomic
def create_like(*, sender: User, recipient_id: UUID) -> Match | None:
    """Returns the match when the Like is mutual. Repeating a Like changes and costs nothing."""
    sender = lock_caller(sender, recipient_id)
    recipient = get_recipient(sender, recipient_id)
    match = selectors.find_match(sender, recipient)
    if match and match.state == MatchState.ENDED:
        raise ConflictError("match_ended", "The match of these members has ended")
    sender_ids = set(
        selectors.select_likes_between(sender, recipient).values_list("sender_id", flat=True)
    )
    if sender.id in sender_ids:
        return match
    if sender.is_hidden and recipient.id in sender_ids:
        # A match would put `sender` in front of the recipient. The received Like stays open.
        raise NotFoundError("User")

    use_daily_like(sender)
    Like.objects.create(sender=sender, recipient=recipient)
    selectors.select_daily_recommendations(sender).filter(candidate=recipient).update(
        action=RecommendationAction.LIKE, is_shown=True
    )
    if recipient.id in sender_ids:
        return create_match(sender, recipient)
    if not sender.is_hidden:
        announce_like(sender, recipient)
    return None


def mark_likes_seen(*, user: User) -> None:
    Like.objects.filter(recipient=user, is_seen=False).update(is_seen=True)


def get_recipient(sender: User, recipient_id: UUID) -> User:
    users = User.objects.filter(id=recipient_id).exclude(id=sender.id)
    return get_first_or_404(exclude_undiscoverable(users, sender, user_field="id"), "User")


def use_daily_like(user: User) -> None:
    # Read once, so that a Like at midnight cannot carry yesterday's count into today.
    today = timezone.localdate()
    like_count = selectors.count_sent_likes(user, today)
    if like_count >= selectors.DAILY_LIKE_COUNT:
        raise LimitReachedError(
            "like_limit_reached", f"At most {selectors.DAILY_LIKE_COUNT} Likes a day"
        )
    LikeUsage(user=user, date=today, like_count=like_count + 1).save()


def announce_like(sender: User, recipient: User) -> None:
    """The event refreshes Hearts, also for a recipient who switched the notice off."""
    publish_event(
        user_ids=[recipient.id],
        event_type="like.received",
        payload=MemberEventSerializer({"user_id": sender.id}).data,
    )
    send_notice(
        recipient_ids=[recipient.id], kind=NoticeKind.LIKE, subject_id=sender.id, actor=sender
    )
